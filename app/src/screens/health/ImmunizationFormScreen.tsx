import { doseStatuses, immunizationsApi } from '@talaan/core/health/api';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '../../components/editor/RecordScreen';
import { DateField } from '../../components/form/pickedFields';
import { useFormat } from '../../hooks/useFormat';
import { mapRead } from '../../hooks/useRead';
import type { HealthRoutes } from './area';
import { DoseFields } from './DoseFields';
import { useHealthRecord } from './useHealthRecord';

export function ImmunizationFormScreen({ studentId, id }: HealthRoutes['ImmunizationForm']) {
  const { t } = useTranslation();
  return (
    <RecordScreen
      api={immunizationsApi}
      title={t('health.immunization')}
      id={id}
      records={mapRead(useHealthRecord(studentId, !!id), ({ immunizations }) => immunizations)}
      blank={{ studentId, dose: 1, status: 'complete', date: useFormat().today() }}
    >
      <DoseFields statuses={doseStatuses} />
      <DateField name="date" optional label={t('common.date')} hint={t('health.doseDateHint')} />
    </RecordScreen>
  );
}
