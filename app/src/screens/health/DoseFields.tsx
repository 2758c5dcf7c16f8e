import type { Dose } from '@talaan/core/health/api';
import { useTranslation } from 'react-i18next';

import { Choices } from '../../components/Choices';
import { FieldPair, useField } from '../../components/form/Field';
import { ChoiceField } from '../../components/form/pickedFields';
import { NumberField, TextField } from '../../components/form/typedFields';
import { doseStatusName } from './words';

interface Props {
  statuses: readonly Dose['status'][];
  /** Their vaccines are offered, so that one vaccine keeps one spelling. */
  known?: Dose[];
}

export function DoseFields({ statuses, known = [] }: Props) {
  const { t } = useTranslation();
  const vaccine = useField<string>('vaccine', String);
  const names = [...new Set(known.map((dose) => dose.vaccine))];
  return (
    <>
      {names.length > 0 && (
        <Choices
          label={t('health.immunizations')}
          options={names.map((name) => ({ value: name, label: name }))}
          chosen={vaccine.value}
          onPress={vaccine.onChange}
        />
      )}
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
