import { nextYearApi } from '@talaan/core/nextYear/api';
import { decisionsOf, noAdjustments, planOf } from '@talaan/core/nextYear/plan';
import type { SchoolYear } from '@talaan/core/school/api';
import { useMemo, useState } from 'react';

import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRead } from '../../hooks/useRead';
import { useWrite } from '../../hooks/useWrite';

/** The plan for the year after this one, and the ways to change it. There is none until that year exists. */
export function useRollover(year: SchoolYear | undefined) {
  const write = useWrite();
  const yearId = year?.id ?? '';
  const read = useRead(nextYearApi.read, { yearId }, { enabled: !!year });
  const [adjustments, setAdjustments] = useState(noAdjustments);
  const [useSubjectUnits, setUseSubjectUnits] = useState(false);
  const adjusted = adjustments !== noAdjustments;
  useLeaveGuard(adjusted);

  const yearEnd = read.data;
  const plan = useMemo(() => yearEnd && planOf(yearEnd, adjustments), [yearEnd, adjustments]);
  if (!plan || !yearEnd?.nextYear) return { read };

  const { nextYear } = yearEnd;
  const decisions = decisionsOf(plan);
  const rollover = {
    yearEnd,
    nextYear,
    plan,
    decisions,
    adjusted,
    finished: nextYear.rolledOver && Object.values(decisions).every((list) => list.length === 0),
    useSubjectUnits,
    setUseSubjectUnits,
    copy(sectionId: string, wanted: boolean) {
      setAdjustments({ ...adjustments, copied: { ...adjustments.copied, [sectionId]: wanted } });
    },
    send(students: { studentId: string }[], destination: string) {
      const chosen = Object.fromEntries(students.map(({ studentId }) => [studentId, destination]));
      setAdjustments({ ...adjustments, destinations: { ...adjustments.destinations, ...chosen } });
    },
    async confirm() {
      await write(nextYearApi.confirm, { yearId, nextYearId: nextYear.id, useSubjectUnits, ...decisions });
      setAdjustments(noAdjustments);
    },
  };
  return { read, rollover };
}

export type Rollover = NonNullable<ReturnType<typeof useRollover>['rollover']>;
