import { useNavigation } from '@react-navigation/native';
import { guidanceApi } from '@talaan/core/guidance/api';
import { useTranslation } from 'react-i18next';

import { RecordList } from '../../components/editor/RecordList';
import { StudentScreen } from '../../components/editor/StudentScreen';
import { dotted } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';
import { useYear } from '../../hooks/useYear';
import { useSessionRow } from './sessionRow';

export function StudentGuidanceScreen({ studentId }: { studentId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rowOf = useSessionRow();
  const read = useRead(guidanceApi.ofStudent, { studentId, yearId: useYear().yearId });
  return (
    <StudentScreen studentId={studentId} yearPicker read={read}>
      {(sessions) => (
        <RecordList
          title={t('guidance.sessions')}
          records={sessions}
          emptyText={t('guidance.empty')}
          onEdit={(id) => navigation.navigate('SessionForm', { studentId, id })}
          rowOf={(session) => ({
            ...rowOf(session),
            detail: dotted(
              session.counselorName,
              session.hasNotes &&
                t(session.sharedWithStudent ? 'guidance.notesShared' : 'guidance.notesPrivate'),
            ),
          })}
        />
      )}
    </StudentScreen>
  );
}
