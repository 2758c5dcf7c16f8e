import { useTranslation } from 'react-i18next';

import { mapRead } from '../../../hooks/useRead';
import { useFeeAccount, useYearLabel, type FeeFormParams } from '../useFeeAccount';

/** What `RecordScreen` needs for a record of one student's year. */
export function useFeeForm(
  { studentId, yearId, id }: FeeFormParams,
  list: 'invoices' | 'adjustments' | 'notes',
) {
  const { t } = useTranslation();
  const own = { studentId, yearId };
  const account = useFeeAccount(own);
  const records = mapRead(account, (all) => all[list].map((record) => ({ ...record, ...own })));
  const title = `${t(`fees.one_${list}`)}, ${useYearLabel()(yearId)}`;
  return { screen: { title, id, records }, own, account };
}
