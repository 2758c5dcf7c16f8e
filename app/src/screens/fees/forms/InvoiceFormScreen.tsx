import { invoicesApi } from '@talaan/core/fees/records';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '../../../components/editor/RecordScreen';
import { FieldPair } from '../../../components/form/Field';
import { DateField } from '../../../components/form/pickedFields';
import { TextField } from '../../../components/form/typedFields';
import { useFormat } from '../../../hooks/useFormat';
import type { FeeFormParams } from '../useFeeAccount';
import { blankCharge, ChargeFields } from './ChargeFields';
import { useFeeForm } from './useFeeForm';

export function InvoiceFormScreen(params: FeeFormParams) {
  const { t } = useTranslation();
  const today = useFormat().today();
  const { screen, own } = useFeeForm(params, 'invoices');
  return (
    <RecordScreen {...screen} api={invoicesApi} blank={{ ...own, ...blankCharge(today), issuedOn: today }}>
      <ChargeFields />
      <FieldPair>
        <DateField name="issuedOn" label={t('fees.issuedOn')} />
        <TextField
          name="number"
          kind="code"
          label={t('fees.invoiceNo')}
          {...(!params.id && { optional: true, hint: t('fees.numberHint') })}
        />
      </FieldPair>
    </RecordScreen>
  );
}
