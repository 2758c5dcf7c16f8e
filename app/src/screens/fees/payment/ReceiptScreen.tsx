import { CommonActions, useNavigation } from '@react-navigation/native';
import { feesApi } from '@talaan/core/fees/api';
import { paymentsApi, type Receipt } from '@talaan/core/fees/records';
import { studentsApi } from '@talaan/core/students/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ReasonDialog } from '../../../components/form/ReasonDialog';
import { Screen } from '../../../components/frame/Screen';
import { Row } from '../../../components/Row';
import { allOf, mapRead, useRead } from '../../../hooks/useRead';
import { useMay } from '../../../hooks/useSession';
import { useWrite } from '../../../hooks/useWrite';
import { useYear } from '../../../hooks/useYear';
import { PrintedPage, usePrint } from '../../../platform/print';
import { useYearBalances } from '../useFeeAccount';
import { Acknowledgment } from './Acknowledgment';

function Corrections({ receipt: { id, studentId, shares } }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const write = useWrite();
  const [voiding, setVoiding] = useState(false);
  const yearId = shares.at(-1)?.yearId;
  if (!yearId) return null;

  return (
    <Row align="end">
      <Button kind="danger" label={t('fees.void')} onPress={() => setVoiding(true)} />
      <Button
        kind="soft"
        label={t('fees.correct')}
        onPress={() => navigation.navigate('PaymentForm', { studentId, yearId, id })}
      />
      {voiding && (
        <ReasonDialog
          title={t('fees.voidTitle')}
          message={t('fees.voidMessage')}
          confirmLabel={t('fees.void')}
          onConfirm={(reason) => write(paymentsApi.void, { id, reason })}
          onClose={() => setVoiding(false)}
        />
      )}
    </Row>
  );
}

export function ReceiptScreen({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const print = usePrint();
  const mayWrite = useMay('fees.write');
  const { yearId } = useYear();
  const receipt = useRead(paymentsApi.read, { id });
  const studentId = receipt.data?.studentId ?? '';
  const student = useRead(studentsApi.identity, { id: studentId, yearId }, { enabled: !!studentId });
  const balancesOf = useYearBalances();
  const balances = mapRead(
    useRead(feesApi.account, { studentId, yearId }, { enabled: !!studentId }),
    (account) => balancesOf(account, yearId).filter(({ active, balance }) => active || balance !== 0),
  );
  const startOver = () =>
    navigation.dispatch(
      CommonActions.reset({ index: 1, routes: [{ name: 'StaffHome' }, { name: 'FeesHub' }] }),
    );

  return (
    <Screen
      title={t('fees.one_payments')}
      subtitle={receipt.data && t('fees.receiptOf', { receiptNo: receipt.data.receiptNo })}
      read={allOf({ receipt, student, balances })}
      footer={
        <Row align="end">
          <Button autoFocus icon="print" label={t('fees.print')} onPress={print} />
          {mayWrite && <Button kind="soft" label={t('fees.nextStudent')} onPress={startOver} />}
        </Row>
      }
    >
      {(loaded) => (
        <>
          <Card>
            <Acknowledgment {...loaded} />
          </Card>
          {mayWrite && <Corrections receipt={loaded.receipt} />}
          <PrintedPage>
            <Acknowledgment {...loaded} />
          </PrintedPage>
        </>
      )}
    </Screen>
  );
}
