import type { Phrases } from '../common/phrases';

export const gradeProblems = {
  badScore: ['A score is from 0 to 100', 'Ang marka ay mula 0 hanggang 100'],
  gradeLocked: [
    'This grade is locked. The registrar can unlock it.',
    'Naka-lock ang markang ito. Ang registrar ang makakapag-unlock nito.',
  ],
  notInClass: ['This student is no longer in the class', 'Wala na sa klase ang mag-aaral na ito'],
  quarterNotRun: ['The class doesn’t run in this quarter', 'Walang klase nito sa markahang ito'],
  nothingToLock: ['There is no draft score to lock', 'Walang draft na markang maila-lock'],
  nothingToUnlock: ['There is no locked score to unlock', 'Walang naka-lock na markang maa-unlock'],
} satisfies Phrases;
