import { adjustmentKinds } from '@talaan/core/fees/records';
import { useTranslation } from 'react-i18next';

import type { Option } from '../../../components/Choices';
import { ChoiceField, SelectField } from '../../../components/form/pickedFields';
import { NumberField, TextField } from '../../../components/form/typedFields';

interface Props {
  tiedBy: 'invoiceId' | 'invoiceDescription';
  invoices?: Option<string>[];
}

export function GrantFields({ tiedBy, invoices = [] }: Props) {
  const { t } = useTranslation();
  const kinds = adjustmentKinds.map((value) => ({ value, label: t(`fees.kind_${value}`) }));
  return (
    <>
      <ChoiceField name="kind" label={t('fees.kind')} options={kinds} />
      <TextField name="label" kind="sentences" label={t('common.name')} hint={t('fees.labelHint')} />
      <NumberField name="amount" label={t('fees.amount')} />
      <SelectField
        name={tiedBy}
        label={t('fees.appliesTo')}
        hint={t('fees.tiedHint')}
        none={t('fees.earliestDue')}
        options={invoices}
      />
    </>
  );
}
