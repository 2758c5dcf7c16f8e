import { useNavigation } from '@react-navigation/native';
import { date as realDate } from '@talaan/core/common/fields';
import { feesApi, type Takings } from '@talaan/core/fees/api';
import { paymentMethods } from '@talaan/core/fees/records';
import { formatPesos } from '@talaan/core/fees/words';
import { printingApi } from '@talaan/core/printing/api';
import { listName } from '@talaan/core/students/names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '../../../components/Card';
import { DownloadButton } from '../../../components/DownloadButton';
import { Field } from '../../../components/form/Field';
import { Screen } from '../../../components/frame/Screen';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { dotted, useFormat } from '../../../hooks/useFormat';
import { useRead } from '../../../hooks/useRead';
import { DateTimeInput } from '../../../platform/DateTimeInput';
import { AmountLine, LeadFigure, RowAmount } from '../Amounts';

export function CollectionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [typed, setTyped] = useState<string | null>(format.today);
  const date = realDate.safeParse(typed).data ?? format.today();
  const methodsOf = ({ byMethod }: Takings) =>
    paymentMethods.map(
      (method) => byMethod[method] > 0 && `${t(`fees.method_${method}`)} ${formatPesos(byMethod[method])}`,
    );

  return (
    <Screen
      title={t('fees.collections')}
      subtitle={format.date(date)}
      read={useRead(feesApi.collections, { date })}
      top={
        <Field label={t('fees.date')}>
          <DateTimeInput
            mode="date"
            label={t('fees.date')}
            value={typed}
            shown={format.date(date)}
            onChange={setTyped}
          />
        </Field>
      }
      empty={{
        when: ({ receipts }) => receipts.length === 0,
        icon: 'cash-register',
        title: t('fees.noCollections'),
      }}
    >
      {({ total, count, byMethod, cashiers, receipts }) => (
        <>
          <Card>
            <LeadFigure
              label={dotted(t('fees.collected'), t('fees.receiptCount', { count }))}
              figure={formatPesos(total)}
            />
            {paymentMethods.map((method) => (
              <AmountLine key={method} label={t(`fees.method_${method}`)} amount={byMethod[method]} />
            ))}
          </Card>
          <Section title={t('fees.byCashier')}>
            <ListCard>
              {cashiers.map((cashier) => (
                <ListRow
                  key={cashier.id}
                  title={cashier.name}
                  detail={dotted(t('fees.receiptCount', { count: cashier.count }), ...methodsOf(cashier))}
                  trailing={<RowAmount amount={cashier.total} />}
                />
              ))}
            </ListCard>
          </Section>
          <Section
            title={t('fees.receipts')}
            action={
              <DownloadButton
                kind="plain"
                label={t('printing.saveSheet')}
                endpoint={printingApi.collections}
                sent={{ date }}
              />
            }
          >
            <ListCard>
              {receipts.map(({ id, student, receiptNo, method, cashierName, amount, voidReason }) => (
                <ListRow
                  key={id}
                  title={listName(student)}
                  detail={dotted(
                    receiptNo,
                    t(`fees.method_${method}`),
                    cashiers.length > 1 && cashierName,
                    voidReason,
                  )}
                  trailing={
                    <RowAmount
                      amount={amount}
                      chip={voidReason ? { label: t('fees.voided'), tone: 'danger' } : undefined}
                    />
                  }
                  onPress={() => navigation.navigate('Receipt', { id })}
                />
              ))}
            </ListCard>
          </Section>
        </>
      )}
    </Screen>
  );
}
