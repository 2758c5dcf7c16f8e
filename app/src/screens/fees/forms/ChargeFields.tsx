import { MOST_INSTALLMENTS } from '@talaan/core/fees/records';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Choices } from '../../../components/Choices';
import { Field, FieldPair, useFieldValue } from '../../../components/form/Field';
import { DateField } from '../../../components/form/pickedFields';
import { NumberField, TextField } from '../../../components/form/typedFields';
import { Select } from '../../../components/Select';
import { spacing } from '../../../theme/tokens';
import { AmountLine } from '../Amounts';
import { useSchedule } from './useSchedule';

/** One installment, whose amount follows the invoice's. */
export const blankCharge = (dueDate: string) => ({ installments: [{ dueDate, amount: 0 }] });

export function ChargeFields() {
  const { t } = useTranslation();
  const { rows, monthsApart, split, total } = useSchedule();
  const addsUp = (useFieldValue('amount') ?? 0) === total;
  const terms = Array.from({ length: MOST_INSTALLMENTS }, (_, index) => ({
    value: String(index + 1),
    label: index === 0 ? t('fees.atOnce') : t('fees.inInstallments', { number: index + 1 }),
  }));

  return (
    <>
      <TextField
        name="description"
        kind="sentences"
        label={t('fees.description')}
        hint={t('fees.descriptionHint')}
      />
      <FieldPair>
        <NumberField name="amount" label={t('fees.amount')} />
        <Field label={t('fees.terms')}>
          <Select
            label={t('fees.terms')}
            options={terms}
            value={String(rows.length)}
            onChange={(count) => split(Number(count))}
          />
        </Field>
      </FieldPair>
      {rows.length === 1 && <DateField name="installments.0.dueDate" label={t('fees.dueDate')} />}
      {rows.length > 1 && (
        <>
          <Field label={t('fees.interval')}>
            <Choices
              label={t('fees.interval')}
              options={[1, 2, 3, 5].map((count) => ({ value: count, label: t('fees.months', { count }) }))}
              chosen={monthsApart}
              onPress={(months) => split(rows.length, months)}
            />
          </Field>
          {rows.map((_, index) => (
            <View key={index} style={styles.installment}>
              <View style={styles.date}>
                <DateField
                  name={`installments.${index}.dueDate`}
                  label={t('fees.nthDueDate', { seq: index + 1 })}
                />
              </View>
              <View style={styles.amount}>
                <NumberField
                  name={`installments.${index}.amount`}
                  label={t('fees.nthAmount', { seq: index + 1 })}
                />
              </View>
            </View>
          ))}
          <AmountLine
            strong
            tone={addsUp ? undefined : 'danger'}
            label={t('fees.installmentsTotal')}
            amount={total}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  installment: { flexDirection: 'row', gap: spacing.sm },
  date: { flex: 3 },
  amount: { flex: 2 },
});
