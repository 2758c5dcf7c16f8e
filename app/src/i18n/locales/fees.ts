import type { Phrases } from '@talaan/core/common/phrases';

export const fees = {
  title: ['Fees', 'Bayarin'],
  empty: ['No fees for this school year yet', 'Wala pang bayarin sa taong panuruang ito'],
  noneYet: ['No fees yet', 'Wala pang bayarin'],
} satisfies Phrases;
