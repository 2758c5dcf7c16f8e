import { sumOf } from '@talaan/core/common/numbers';
import type { FeeAccount } from '@talaan/core/fees/api';
import { shareOldestFirst } from '@talaan/core/fees/rules';
import { formatBalance, formatPesos } from '@talaan/core/fees/words';
import { useTranslation } from 'react-i18next';

import { Choices } from '../../../components/Choices';
import { Field, useField, useFieldValue, useOwnForm } from '../../../components/form/Field';
import { Select } from '../../../components/Select';
import { dotted, useFormat } from '../../../hooks/useFormat';
import { useMe } from '../../../hooks/useSession';
import { AmountLine } from '../Amounts';
import { useYearBalances } from '../useFeeAccount';

interface Props {
  account: FeeAccount;
  /** The account's year. */
  yearId: string;
}

/** Each includes what earlier years owe, since that is paid first. */
export function SuggestedAmounts(props: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { fields } = useOwnForm();
  const typed = useFieldValue<number | null>('amount');
  const { overdue, nextDue } = props.account;
  const years = useYearBalances()(props.account, props.yearId);
  const debtOf = (some: typeof years) => sumOf(some, ({ balance }) => Math.max(0, balance));
  const late =
    overdue +
    debtOf(
      years.slice(
        0,
        years.findIndex(({ yearId }) => yearId === props.yearId),
      ),
    );

  const names = new Map<number, string>([[late, t('fees.status_overdue')]]);
  if (nextDue) names.set(late + nextDue.amount, t('fees.dueOn', { date: format.day(nextDue.dueDate) }));
  names.set(debtOf(years), t('fees.allOwed')).delete(0);
  if (names.size === 0) return null;

  function choose(amount: number) {
    fields.setValue('amount', amount, { shouldDirty: true, shouldValidate: true });
    fields.setFocus('amount');
  }
  const options = [...names].map(([value, name]) => ({ value, label: dotted(name, formatPesos(value)) }));
  return <Choices label={t('fees.left')} options={options} chosen={typed} onPress={choose} />;
}

/** One choice for two fields: the oldest debt, a year, or an invoice. */
export function TargetField({ account, yearId }: Props) {
  const { t } = useTranslation();
  const years = useMe().years.map(({ id, label }) => ({
    value: id,
    label: t('fees.schoolYearOf', { year: label }),
  }));
  const invoices = account.invoices.map(({ id, description, left }) => ({
    value: id,
    label: dotted(description, t('fees.leftOf', { amount: formatPesos(left) })),
  }));
  const options = [{ value: '', label: t('fees.oldestFirst') }, ...invoices, ...years];
  const describe = (chosen: string) => options.find(({ value }) => value === chosen)?.label ?? '';
  const year = useField('yearId', describe);
  const invoice = useField('invoiceId', describe);

  function choose(chosen: string) {
    const isInvoice = invoices.some(({ value }) => value === chosen);
    invoice.onChange(isInvoice ? chosen : null);
    year.onChange(isInvoice ? yearId : chosen || null);
  }
  const { value, notes, invalid } = invoice.value ? invoice : year;
  return (
    <Field label={t('fees.appliesTo')} {...notes}>
      <Select
        label={t('fees.appliesTo')}
        options={options}
        value={value ?? ''}
        onChange={choose}
        invalid={invalid}
      />
    </Field>
  );
}

/** Where the typed amount will go, by the rule that the server uses. */
export function PaymentShares(props: Props) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const amount = useFieldValue('amount');
  const chosenId = useFieldValue<string | null>('yearId');
  const years = useYearBalances()(props.account, props.yearId).filter(
    ({ yearId }) => !chosenId || yearId === chosenId,
  );
  if (typeof amount !== 'number') return null;

  const creditYearId = chosenId ?? years.find(({ active }) => active)?.yearId ?? props.yearId;
  return shareOldestFirst(amount, years, creditYearId).map((share) => {
    const { label, balance } = years.find(({ yearId }) => yearId === share.yearId)!;
    const after = { year: label, balance: formatBalance(balance - share.amount, language) };
    return <AmountLine key={label} label={t('fees.leaves', after)} amount={share.amount} />;
  });
}
