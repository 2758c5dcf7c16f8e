import { useNavigation } from '@react-navigation/native';
import { subjectsApi } from '@talaan/core/school/api';
import { useTranslation } from 'react-i18next';

import { RecordListScreen } from '../../components/editor/RecordListScreen';
import { dotted } from '../../hooks/useFormat';
import { useRead } from '../../hooks/useRead';

export function SubjectListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RecordListScreen
      title={t('school.subjects')}
      read={useRead(subjectsApi.list, {})}
      empty={{ icon: 'book', title: t('school.noSubjects'), hint: t('school.noSubjectsHint') }}
      addLabel={t('school.addSubject')}
      onEdit={(id) => navigation.navigate('SubjectForm', { id })}
      rowOf={({ name, code, units }) => ({
        title: name,
        detail: dotted(code, t('school.units', { count: units / 100 })),
      })}
    />
  );
}
