import type { Phrases } from '../common/phrases';

export const printingProblems = {
  badMonth: ['Enter a month such as 2026-11', 'Maglagay ng buwan gaya ng 2026-11'],
  nobodyToPrint: [
    'There is nothing to print: no student is enrolled for that time',
    'Walang maipi-print: walang naka-enroll na mag-aaral sa panahong iyon',
  ],
} satisfies Phrases;
