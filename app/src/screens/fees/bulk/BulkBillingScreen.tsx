import { bulkFeesApi } from '@talaan/core/fees/bulk';
import { charge } from '@talaan/core/fees/records';
import { useTranslation } from 'react-i18next';

import { dotted, useFormat } from '../../../hooks/useFormat';
import { blankCharge, ChargeFields } from '../forms/ChargeFields';
import { BulkScreen } from './BulkScreen';

export function BulkBillingScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <BulkScreen
      work="billing"
      api={{ preview: bulkFeesApi.previewBilling, save: bulkFeesApi.bill }}
      schema={charge}
      blank={blankCharge(format.today())}
      planOf={({ description, amount, installments }) => {
        const [first, ...later] = installments.map(({ dueDate }) => format.date(dueDate));
        const detail = dotted(
          later.length > 0 && t('fees.inInstallments', { number: installments.length }),
          t('fees.dueOn', { date: [first, ...later.slice(-1)].join(' – ') }),
        );
        return { asked: { description }, name: description, detail, amount };
      }}
    >
      <ChargeFields />
    </BulkScreen>
  );
}
