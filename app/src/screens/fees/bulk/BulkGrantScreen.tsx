import { bulkFeesApi, grant } from '@talaan/core/fees/bulk';
import { useTranslation } from 'react-i18next';

import { dotted } from '../../../hooks/useFormat';
import { useRead } from '../../../hooks/useRead';
import { useYear } from '../../../hooks/useYear';
import { GrantFields } from '../forms/GrantFields';
import { BulkScreen } from './BulkScreen';

export function BulkGrantScreen() {
  const { t } = useTranslation();
  const descriptions = useRead(bulkFeesApi.descriptions, { yearId: useYear().yearId }).data;
  return (
    <BulkScreen
      work="granting"
      api={{ preview: bulkFeesApi.previewGrant, save: bulkFeesApi.grant }}
      schema={grant}
      blank={{ kind: 'subsidy' }}
      planOf={({ kind, label, amount, invoiceDescription }) => ({
        asked: { label, invoiceDescription: invoiceDescription ?? undefined },
        name: label,
        detail: dotted(t(`fees.kind_${kind}`), invoiceDescription ?? t('fees.earliestDue')),
        amount,
      })}
    >
      <GrantFields
        tiedBy="invoiceDescription"
        invoices={descriptions?.map((value) => ({ value, label: value }))}
      />
    </BulkScreen>
  );
}
