import type { Dose } from '@talaan/core/health/api';
import { useTranslation } from 'react-i18next';

import { FieldPair } from '../../components/form/Field';
import { ChoiceField } from '../../components/form/pickedFields';
import { NumberField, TextField } from '../../components/form/typedFields';
import { doseStatusName } from './words';

export function DoseFields({ statuses }: { statuses: readonly Dose['status'][] }) {
  const { t } = useTranslation();
  return (
    <>
      <FieldPair>
        <TextField name="vaccine" label={t('health.vaccine')} />
        <NumberField name="dose" decimals={0} label={t('health.dose')} />
      </FieldPair>
      <ChoiceField
        name="status"
        label={t('common.status')}
        hint={t('health.statusHint')}
        options={statuses.map((value) => ({ value, label: doseStatusName(value) }))}
      />
    </>
  );
}
