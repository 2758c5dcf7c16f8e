import { useNavigation } from '@react-navigation/native';
import type { FeeAccount } from '@talaan/core/fees/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RecordList } from '../../components/editor/RecordList';
import { StudentScreen } from '../../components/editor/StudentScreen';
import { NoYearNotice } from '../../components/frame/NoYearNotice';
import { Row } from '../../components/Row';
import { useMay } from '../../hooks/useSession';
import { useYear } from '../../hooks/useYear';
import { StatementButton } from '../printing/StatementButton';
import { BalanceCard } from './account/BalanceCard';
import { useFeeItems, type FeeList } from './account/feeItems';
import { FeeListChoices, rowOfItem } from './account/FeeLists';
import { OtherYears } from './account/OtherYears';
import { useFeeAccount } from './useFeeAccount';

const forms = {
  invoices: 'InvoiceForm',
  payments: 'PaymentForm',
  adjustments: 'AdjustmentForm',
  notes: 'PromissoryNoteForm',
} as const;

export function StudentFeesScreen({ studentId }: { studentId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { yearId } = useYear();
  const editing = useMay('fees.write') && yearId ? { studentId, yearId } : undefined;
  const itemsOf = useFeeItems();
  const [list, setList] = useState<FeeList>('invoices');
  const edit =
    editing && list !== 'installments'
      ? (id?: string) => navigation.navigate(forms[list], { ...editing, id })
      : undefined;

  function open({ payments }: FeeAccount, id: string) {
    if (payments.some((payment) => payment.id === id)) navigation.navigate('Receipt', { id });
    else if (editing && list === 'payments') navigation.navigate('CreditMoveForm', { ...editing, id });
    else if (edit) edit(id);
    else navigation.navigate('StudentFeeDetail', { studentId, id });
  }

  return (
    <StudentScreen
      studentId={studentId}
      top={<NoYearNotice />}
      yearPicker
      read={useFeeAccount({ studentId })}
    >
      {(account) => (
        <>
          <OtherYears glance={account} />
          <BalanceCard account={account} />
          {editing && (
            <Row>
              <Button
                autoFocus
                icon="cash-register"
                label={t('fees.takePayment')}
                onPress={() => navigation.navigate('PaymentForm', editing)}
              />
              {account.balance < 0 && (
                <Button
                  kind="soft"
                  icon="exchange-alt"
                  label={t('fees.moveCredit')}
                  onPress={() => navigation.navigate('CreditMoveForm', editing)}
                />
              )}
            </Row>
          )}
          <FeeListChoices chosen={list} onChoose={setList} />
          <RecordList
            title={t(`fees.${list}`)}
            records={itemsOf(account)[list]}
            rowOf={(item) => ({ ...rowOfItem(item), onPress: () => open(account, item.id) })}
            emptyText={t(`fees.none_${list}`)}
            onEdit={edit}
          />
          <StatementButton studentId={studentId} />
        </>
      )}
    </StudentScreen>
  );
}
