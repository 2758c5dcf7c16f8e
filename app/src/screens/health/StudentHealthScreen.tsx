import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { StudentScreen } from '../../components/editor/StudentScreen';
import { Row } from '../../components/Row';
import { HealthSections } from './HealthSections';
import { useHealthRecord } from './useHealthRecord';

export function StudentHealthScreen({ studentId }: { studentId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addVisit = (
    <Row align="end">
      <Button
        icon="plus"
        label={t('health.addVisit')}
        onPress={() => navigation.navigate('VisitForm', { studentId })}
      />
    </Row>
  );
  return (
    <StudentScreen studentId={studentId} top={addVisit} yearPicker read={useHealthRecord(studentId)}>
      {(record) => (
        <HealthSections
          record={record}
          editIn={(form) => (id) => navigation.navigate(form, { studentId, id })}
        />
      )}
    </StudentScreen>
  );
}
