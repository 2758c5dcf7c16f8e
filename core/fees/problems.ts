import type { Phrases } from '../common/phrases';

export const feeProblems = {
  badAmount: [
    'An amount is above 0 and at most ₱10,000,000',
    'Dapat higit sa 0 at hanggang ₱10,000,000 ang halaga',
  ],
  installmentsDiffer: [
    'The installments must add up to this amount',
    'Dapat katumbas ng halagang ito ang kabuuan ng mga hulog',
  ],
  installmentTooEarly: [
    'This can’t be before the previous installment',
    'Hindi ito puwedeng mauna sa naunang hulog',
  ],
  invoiceNumberTaken: ['Another invoice has this number', 'May ibang singil na may ganitong numero'],
  receiptNumberTaken: ['Another receipt has this number', 'May ibang resibo na may ganitong numero'],
  notTheirInvoice: [
    'Choose one of this student’s invoices for the year',
    'Pumili ng singil ng mag-aaral na ito sa taong iyon',
  ],
  paymentVoided: [
    'This payment was voided, so it can’t be changed',
    'Pinawalang-bisa na ang bayad na ito, kaya hindi na mababago',
  ],
  sameYear: ['Choose another school year', 'Pumili ng ibang taong panuruan'],
  moreThanCredit: [
    'That year’s credit is only {{credit}}',
    '{{credit}} lang ang sobrang bayad sa taong iyon',
  ],
  creditWasMoved: [
    'This money was moved to another year as a credit. Delete that move first.',
    'Nailipat na sa ibang taon ang perang ito bilang sobrang bayad. Burahin muna ang paglipat na iyon.',
  ],
} satisfies Phrases;
