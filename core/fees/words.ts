import { formatDecimal } from '../common/numbers';
import { say, type Language, type Phrases } from '../common/phrases';

/** What both the screens and the server's files say. */
export const feeWords = {
  credit: ['Credit', 'Sobrang bayad'],
  openingBalance: ['Opening balance', 'Panimulang balanse'],
  method_cash: ['Cash', 'Cash'],
  method_bank: ['Bank', 'Bangko'],
  method_online: ['Online', 'Online'],
  kind_subsidy: ['Subsidy', 'Subsidiya'],
  kind_discount: ['Discount', 'Diskuwento'],
  status_pending: ['Pending', 'Nakabinbin'],
  status_paid: ['Paid', 'Bayad na'],
  status_overdue: ['Overdue', 'Lampas na sa takda'],
  status_approved: ['Approved', 'Aprubado'],
  status_settled: ['Settled', 'Nabayaran na'],
  status_defaulted: ['Defaulted', 'Hindi natupad'],
} satisfies Phrases;

/** 125050 is "₱1,250.50". */
export function formatPesos(centavos: number): string {
  const grouped = formatDecimal(Math.abs(centavos)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${centavos < 0 ? '−' : ''}₱${grouped}`;
}

/** A negative balance is "Credit ₱200.00". */
export function formatBalance(balance: number, language: Language): string {
  return balance < 0 ? `${say(feeWords.credit, language)} ${formatPesos(-balance)}` : formatPesos(balance);
}
