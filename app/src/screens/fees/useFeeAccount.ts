import { feesApi, type FeesGlance } from '@talaan/core/fees/api';

import { useRead } from '../../hooks/useRead';
import { useMe } from '../../hooks/useSession';
import { useYear } from '../../hooks/useYear';

/** A form's address names the year, so that reloading it can't put a record into another. */
export interface FeeFormParams {
  studentId: string;
  yearId: string;
  id?: string;
}

/** By default the signed-in student's, in the chosen year. */
export function useFeeAccount({ studentId, yearId }: Partial<FeeFormParams> = {}) {
  const chosen = useYear();
  return useRead(feesApi.account, { studentId, yearId: yearId ?? chosen.yearId });
}

export function useYearLabel() {
  const { years } = useMe();
  return (yearId: string) => years.find(({ id }) => id === yearId)?.label ?? '';
}

/** Gives every year's balance, oldest first, from the account of one. */
export function useYearBalances() {
  const { years } = useMe();
  return ({ balance, otherYears }: FeesGlance, yearId: string | undefined) =>
    years
      .map(({ id, label, active }) => ({
        yearId: id,
        label,
        active,
        balance: id === yearId ? balance : (otherYears.find((other) => other.yearId === id)?.balance ?? 0),
      }))
      .reverse();
}
