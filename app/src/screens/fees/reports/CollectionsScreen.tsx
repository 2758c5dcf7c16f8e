import { useNavigation } from '@react-navigation/native';
import { feesApi, type Takings } from '@talaan/core/fees/api';
import { paymentMethods } from '@talaan/core/fees/records';
import { formatPesos } from '@talaan/core/fees/words';
import { printingApi } from '@talaan/core/printing/api';
import { listName } from '@talaan/core/students/names';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DayPicker } from '../../../components/calendar/DayPicker';
import { Card, ListCard } from '../../../components/Card';
import { DownloadButton } from '../../../components/DownloadButton';
import { Screen } from '../../../components/frame/Screen';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { dotted, useFormat } from '../../../hooks/useFormat';
import { useRead } from '../../../hooks/useRead';
import { AmountLine, LeadFigure, RowAmount } from '../Amounts';

export function CollectionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [date, setDate] = useState(format.today);
  const methodsOf = ({ byMethod }: Takings) =>
    paymentMethods
      .filter((method) => byMethod[method] > 0)
      .map((method) => `${t(`fees.method_${method}`)} ${formatPesos(byMethod[method])}`);

  return (
    <Screen
      title={t('fees.collections')}
      headerAction={<DayPicker date={date} onChange={setDate} />}
      read={useRead(feesApi.collections, { date })}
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
                  detail={[t('fees.receiptCount', { count: cashier.count }), ...methodsOf(cashier)].join(
                    '\n',
                  )}
                  trailing={<RowAmount amount={cashier.total} />}
                />
              ))}
            </ListCard>
          </Section>
          <Section
            title={t('fees.receipts')}
            action={
              <DownloadButton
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
