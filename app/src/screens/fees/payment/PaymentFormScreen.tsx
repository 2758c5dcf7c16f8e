import { useNavigation } from '@react-navigation/native';
import { paymentMethods, paymentsApi } from '@talaan/core/fees/records';
import { listName } from '@talaan/core/students/names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { useStudentIdentity } from '../../../components/editor/StudentScreen';
import { FieldPair } from '../../../components/form/Field';
import { FormScreen } from '../../../components/form/FormScreen';
import { ChoiceField, DateField } from '../../../components/form/pickedFields';
import { NumberField, TextField } from '../../../components/form/typedFields';
import { useScreenForm } from '../../../components/form/useScreenForm';
import { dotted, useFormat } from '../../../hooks/useFormat';
import { allOf, useRead } from '../../../hooks/useRead';
import { useWrite } from '../../../hooks/useWrite';
import { replaceWith } from '../../../navigation/routes';
import { newId } from '../../../platform/newId';
import { useFeeAccount, type FeeFormParams } from '../useFeeAccount';
import { PaymentShares, SuggestedAmounts, TargetField } from './paymentFields';

export function PaymentFormScreen({ studentId, yearId, id }: FeeFormParams) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const write = useWrite();
  const today = useFormat().today();
  const student = useStudentIdentity(studentId);
  const account = useFeeAccount({ studentId, yearId });
  const receipt = useRead(paymentsApi.read, { id: id ?? '' }, { enabled: !!id });
  // Chosen once, so that a save that times out and is sent again makes one payment.
  const [paymentId] = useState(id ?? newId);

  const form = useScreenForm({
    schema: (id ? paymentsApi.update : paymentsApi.create).input,
    values: id ? receipt.data : { studentId, method: 'cash', paidOn: today },
    save(checked, { version }) {
      const sent = { ...checked, id: paymentId };
      if (version) return write(paymentsApi.update, { reason: t('fees.sentAgain'), ...sent, version });
      // The server says what today is, since an office computer's clock can be wrong.
      return write(paymentsApi.create, { ...sent, paidOn: sent.paidOn === today ? null : sent.paidOn });
    },
    afterSave: () => (id ? undefined : () => navigation.dispatch(replaceWith('Receipt', { id: paymentId }))),
  });

  return (
    <FormScreen
      form={form}
      title={t(id ? 'fees.correctPayment' : 'fees.takePayment')}
      subtitle={student && dotted(listName(student), student.studentNo)}
      submitLabel={t('fees.savePayment')}
      read={id ? allOf({ account, receipt }) : allOf({ account })}
    >
      {(loaded) => (
        <>
          <Card>
            <NumberField name="amount" label={t('fees.amount')} autoFocus={!id} />
            {!id && <SuggestedAmounts account={loaded.account} yearId={yearId} />}
            <TargetField account={loaded.account} yearId={yearId} />
            {!id && <PaymentShares account={loaded.account} yearId={yearId} />}
          </Card>
          <Card>
            <ChoiceField
              name="method"
              label={t('fees.method')}
              options={paymentMethods.map((value) => ({ value, label: t(`fees.method_${value}`) }))}
            />
            <FieldPair>
              <TextField
                name="receiptNo"
                kind="code"
                label={t('fees.receiptNo')}
                {...(!id && { optional: true, hint: t('fees.numberHint') })}
              />
              <TextField
                name="reference"
                kind="code"
                optional
                label={t('fees.reference')}
                hint={t('fees.referenceHint')}
              />
            </FieldPair>
            <DateField name="paidOn" label={t('fees.paidOn')} />
            {!!id && (
              <TextField
                name="reason"
                kind="sentences"
                label={t('common.reason')}
                hint={t('common.reasonHint')}
              />
            )}
          </Card>
        </>
      )}
    </FormScreen>
  );
}
