import { date } from '@talaan/core/common/fields';
import { sumOf } from '@talaan/core/common/numbers';
import { monthsAfter, splitEvenly } from '@talaan/core/fees/schedule';
import { useEffect, useState } from 'react';

import { useFieldValue, useOwnForm } from '../../../components/form/Field';

interface TypedInstallment {
  dueDate: string | null;
  amount: number | string | null;
}

const totalOf = (rows: TypedInstallment[]) =>
  sumOf(rows, ({ amount }) => (typeof amount === 'number' ? amount : 0));

const amountsFor = (total: unknown, count: number) =>
  typeof total === 'number' ? splitEvenly(total, count) : Array<null>(count).fill(null);

const dateAfter = (first: string, months: number) =>
  date.safeParse(first).success ? monthsAfter(first, months) : null;

/** Keeps a form's installments following its amount and first due date, until the user types their own. */
export function useSchedule() {
  const { fields, shown } = useOwnForm();
  const rows = useFieldValue<TypedInstallment[] | undefined>('installments') ?? [];
  const [monthsApart, setMonthsApart] = useState(1);
  const [datesFollow, setDatesFollow] = useState(false);

  useEffect(() => {
    const put = (name: string, value: unknown) =>
      fields.setValue(name, value, { shouldDirty: true, shouldValidate: fields.getFieldState(name).invalid });

    return fields.watch(({ amount, installments }, { name, type }) => {
      if (type !== 'change') return;
      const typed: TypedInstallment[] = installments;
      if (name === 'amount') {
        const even = splitEvenly(totalOf(typed), typed.length);
        if (typed.some((row, index) => (row.amount ?? 0) !== even[index])) return;
        amountsFor(amount, typed.length).forEach((part, index) => put(`installments.${index}.amount`, part));
      } else if (name === 'installments.0.dueDate') {
        for (let index = 1; datesFollow && index < typed.length; index += 1)
          put(`installments.${index}.dueDate`, dateAfter(installments[0].dueDate, index * monthsApart));
      } else if (name?.endsWith('.dueDate')) setDatesFollow(false);
    }).unsubscribe;
  }, [fields, monthsApart, datesFollow]);

  // The list has no input of its own, yet must be kept whole when a save meets someone else's change.
  useEffect(() => {
    shown.add('installments');
    return () => void shown.delete('installments');
  }, [shown]);

  const invoiced = useFieldValue('amount');
  const onlyOneDiffers = rows.length === 1 && typeof invoiced === 'number' && invoiced !== totalOf(rows);
  useEffect(() => {
    if (onlyOneDiffers) fields.setValue('installments.0.amount', invoiced);
  }, [fields, onlyOneDiffers, invoiced]);

  function split(count: number, months = monthsApart) {
    const { amount, installments } = fields.getValues();
    setMonthsApart(months);
    setDatesFollow(true);
    const schedule = amountsFor(amount, count).map((part, index) => ({
      dueDate: dateAfter(installments[0].dueDate, index * months),
      amount: count === rows.length ? installments[index].amount : part,
    }));
    fields.clearErrors('installments');
    fields.setValue('installments', schedule, { shouldDirty: true });
  }

  return {
    rows,
    monthsApart: datesFollow ? monthsApart : null,
    split,
    total: totalOf(rows),
  };
}
