import type { Phrases } from '@talaan/core/common/phrases';

export const health = {
  title: ['Health', 'Kalusugan'],
  empty: ['No clinic records for this school year yet', 'Wala pang rekord sa klinika sa taong panuruang ito'],
  ownCaption: ['Vitals, vaccines and findings', 'Vitals, bakuna at resulta ng pagsusuri'],
} satisfies Phrases;
