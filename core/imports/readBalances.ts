import { parseDecimal } from '../common/numbers';
import { MOST_CENTAVOS } from '../fees/records';
import { nameHeadings, studentIdHeadings, studentNameHeadings, type Layout } from './headings';
import { FileReader, type Reading, type ReadOptions } from './reading';
import { readStudentIds, studentIdColumn, type StudentIds } from './studentIds';
import type { Sheet } from './table';

const headings = {
  ...studentIdHeadings,
  name: studentNameHeadings,
  lastName: nameHeadings.lastName,
  firstName: nameHeadings.firstName,
  balance: `openingbalance panimulangbalanse outstandingbalance remainingbalance endingbalance unpaidbalance
    totalbalance balancedue balance balanse amountdue outstanding arrears backaccount oldaccount bal amount halaga`,
};

export const balancesLayout: Layout<keyof typeof headings> = {
  headings,
  required: [studentIdColumn, { anyOf: ['balance'], name: ['“Balance”', '“Balanse”'] }],
};

interface Balance {
  ids: StudentIds;
  /** Only to catch a mistyped ID. */
  name: string;
  /** Centavos owed, or below zero in credit. Null for an empty cell. */
  amount: number | null;
}

/** A credit is "-200", "(200.00)" or "200 CR". "1.250" could be either of two amounts, so it is neither. */
function readAmount(text: string): number | null {
  const bare = text.replace(/₱|\bP(HP)?\.?/gi, '').trim();
  const owed = bare.replace(/^[-−]|\s*CR$|^\((.*)\)$/i, '$1');
  const amount = /\.\d{3}$/.test(owed) ? null : parseDecimal(owed);
  if (amount === null || amount < 0 || amount > MOST_CENTAVOS) return null;
  return owed === bare ? amount : 0 - amount;
}

export function readBalances(sheets: Sheet[], options: ReadOptions): Reading<Balance> {
  return new FileReader(sheets, balancesLayout, options).read((row) => {
    const ids = readStudentIds(row);
    const { name, lastName, firstName } = row.line.cells;
    const balance = row.text('balance');
    const problem = /,\d\d?\D*$/.test(balance ?? '') ? 'decimalComma' : 'notABalance';
    return {
      ids,
      name: [name, firstName, lastName].filter(Boolean).join(' '),
      amount: balance ? (readAmount(balance) ?? row.reject(['balance'], problem)) : null,
    };
  });
}
