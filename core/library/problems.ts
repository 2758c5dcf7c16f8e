import type { Phrases } from '../common/phrases';

export const libraryProblems = {
  beforeBorrowing: [
    'This can’t be before the book was borrowed',
    'Hindi ito puwedeng mauna sa paghiram ng aklat',
  ],
  alreadyOnLoan: [
    'This book is already on loan. Return it first.',
    'May humihiram na ng aklat na ito. Isauli muna.',
  ],
  notOnLoan: ['No book with this number is on loan', 'Walang hiniram na aklat na may ganitong numero'],
  dueLater: ['This book is already due later than that', 'Mas huli pa riyan ang takdang pagsasauli nito'],
} satisfies Phrases;
