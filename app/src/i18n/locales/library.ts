import type { Phrases } from '@talaan/core/common/phrases';

export const library = {
  title: ['Library', 'Aklatan'],
  empty: ['No loans for this school year yet', 'Wala pang hiniram sa taong panuruang ito'],
  ownCaption: ['Loans and due dates', 'Mga hiniram at petsa ng pagsasauli'],
  noneYet: ['No books on loan', 'Walang hiniram na aklat'],
} satisfies Phrases;
