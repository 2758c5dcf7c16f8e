import type { PhraseValues } from '../common/phrases';
import type { ProblemCode } from '../problems';
import type { RowReader } from './rowReader';

/** A row has at least one of the two. */
export interface StudentIds {
  studentNo: string | null;
  lrn: string | null;
}

type IdField = keyof StudentIds;

export const studentIdColumn = {
  anyOf: ['studentNo', 'lrn'] as IdField[],
  name: ['“LRN” or “Student ID”', '“LRN” o “Student ID”'] as const,
};

export function readStudentIds<Field extends string>(row: RowReader<Field | IdField>): StudentIds {
  const studentNo = row.digits('studentNo');
  let lrn = row.digits('lrn')?.replace(/[ ,.–-]/g, '') ?? null;
  if (lrn && !/^\d{12}$/.test(lrn)) lrn = row.reject(['lrn'], 'badLrn');
  else if (!studentNo && !lrn && row.badCells.length === 0) row.reject(['studentNo', 'lrn'], 'noStudentId');
  return { studentNo, lrn };
}

export interface Account {
  login: string;
  name: string;
  /** Null for staff. */
  studentId: string | null;
  lrn: string | null;
}

type Match =
  | { student: Account | undefined; problem?: undefined }
  | { problem: [code: ProblemCode, values?: PhraseValues] };

const withoutZeros = (id: string) => id.replace(/^0+(?=\d+$)/, '');

/** Whether a file's ID is the stored one, but for its case or the zeros that a spreadsheet dropped. */
export function isSameId(typed: string, stored: string): boolean {
  return typed.toLowerCase() === stored.toLowerCase() || typed === withoutZeros(stored);
}

/** Matches by LRN, then by student ID, and never by name. */
export function studentMatcher(accounts: Account[]) {
  const byLrn = new Map(accounts.map((account) => [account.lrn, account]));
  const byLogin = new Map(accounts.map((account) => [account.login.toLowerCase(), account]));
  const byBareNumber = new Map(accounts.map((account) => [withoutZeros(account.login), account]));

  return ({ studentNo, lrn }: StudentIds): Match => {
    const ofLrn = lrn ? byLrn.get(lrn) : undefined;
    if (ofLrn && !studentNo) return { student: ofLrn };

    const id = studentNo ?? lrn!;
    const ofId = byLogin.get(id.toLowerCase());
    if (ofId && !ofId.studentId) return { problem: ['loginTaken'] };
    if (ofId && ofLrn && ofId !== ofLrn)
      return { problem: ['twoStudents', { ofId: ofId.name, ofLrn: ofLrn.name }] };
    if (ofId?.lrn && lrn && ofId.lrn !== lrn)
      return { problem: ['otherLrn', { name: ofId.name, lrn: ofId.lrn }] };

    const student = ofLrn ?? ofId;
    const padded = byBareNumber.get(id);
    if (!student && padded?.studentId && !(padded.lrn && lrn))
      return { problem: ['lostZeros', { name: padded.name, id: padded.login }] };
    return { student };
  };
}
