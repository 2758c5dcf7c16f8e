import { daysBetween, shiftDate } from '../common/calendar';
import { gradeLevels } from '../school/levels';
import type { StudentIdentity } from '../students/api';

const USUAL_LOAN_DAYS = 7;

interface Dates {
  dueAt: string;
  returnedAt: string | null;
}

/** 0 for a loan that is not overdue. */
export function daysOverdue({ dueAt, returnedAt }: Dates, today: string): number {
  return returnedAt === null && today > dueAt ? daysBetween(dueAt, today) : 0;
}

export function withDaysOverdue<Loan extends Dates>(loans: Loan[], today: string) {
  return loans.map((loan) => ({ ...loan, daysOverdue: daysOverdue(loan, today) }));
}

export function libraryGlanceOf(openLoans: Dates[], today: string) {
  return {
    onLoan: openLoans.length,
    overdue: openLoans.filter((loan) => daysOverdue(loan, today) > 0).length,
  };
}

export function usualDueDate(today: string): string {
  return shiftDate(today, USUAL_LOAN_DAYS);
}

/** By grade level and section, with students who are not enrolled last. */
export function bySection<Loan extends { student: StudentIdentity }>(loans: Loan[]) {
  const groups = new Map<string, { placement: StudentIdentity['placement']; loans: Loan[] }>();
  for (const loan of loans) {
    const { placement } = loan.student;
    const rank = placement ? gradeLevels.indexOf(placement.gradeLevel) : gradeLevels.length;
    const key = `${String(rank).padStart(2, '0')} ${placement?.sectionName}`;
    const group = groups.get(key) ?? { placement, loans: [] };
    group.loans.push(loan);
    groups.set(key, group);
  }
  return [...groups].sort(([one], [other]) => one.localeCompare(other)).map(([, group]) => group);
}
