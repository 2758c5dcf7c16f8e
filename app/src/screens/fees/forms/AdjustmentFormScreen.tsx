import { adjustmentsApi } from '@talaan/core/fees/records';

import { RecordScreen } from '../../../components/editor/RecordScreen';
import { dotted } from '../../../hooks/useFormat';
import type { FeeFormParams } from '../useFeeAccount';
import { GrantFields } from './GrantFields';
import { useFeeForm } from './useFeeForm';

export function AdjustmentFormScreen(params: FeeFormParams) {
  const { screen, own, account } = useFeeForm(params, 'adjustments');
  const invoices = account.data?.invoices.map(({ id, description, number }) => ({
    value: id,
    label: dotted(description, number),
  }));
  return (
    <RecordScreen {...screen} api={adjustmentsApi} blank={{ ...own, kind: 'discount' }}>
      <GrantFields tiedBy="invoiceId" invoices={invoices} />
    </RecordScreen>
  );
}
