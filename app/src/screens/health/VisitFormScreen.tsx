import { visitsApi } from '@talaan/core/health/api';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '../../components/editor/RecordScreen';
import { FieldPair } from '../../components/form/Field';
import { DateField } from '../../components/form/pickedFields';
import { NumberField, TextField } from '../../components/form/typedFields';
import { useFormat } from '../../hooks/useFormat';
import { mapRead } from '../../hooks/useRead';
import type { HealthRoutes } from './area';
import { useHealthRecord } from './useHealthRecord';

export function VisitFormScreen({ studentId, id }: HealthRoutes['VisitForm']) {
  const { t } = useTranslation();
  return (
    <RecordScreen
      api={visitsApi}
      title={t('health.visit')}
      id={id}
      records={mapRead(useHealthRecord(studentId, !!id), ({ visits }) => visits)}
      blank={{ studentId, date: useFormat().today() }}
    >
      <DateField name="date" label={t('common.date')} hint={t('health.visitHint')} />
      <FieldPair>
        <NumberField name="height" label={t('health.field_height')} />
        <NumberField name="weight" label={t('health.field_weight')} />
      </FieldPair>
      <FieldPair>
        <NumberField name="temperature" label={t('health.field_temperature')} />
        <NumberField name="pulse" decimals={0} label={t('health.field_pulse')} />
      </FieldPair>
      <FieldPair>
        <NumberField name="bpSystolic" decimals={0} label={t('health.field_bpSystolic')} />
        <NumberField name="bpDiastolic" decimals={0} label={t('health.field_bpDiastolic')} />
      </FieldPair>
      <TextField
        name="findings"
        kind="sentences"
        multiline
        label={t('health.findings')}
        hint={t('health.findingsHint')}
      />
    </RecordScreen>
  );
}
