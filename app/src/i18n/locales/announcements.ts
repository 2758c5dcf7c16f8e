import type { Phrases } from '@talaan/core/common/phrases';

export const announcements = {
  title: ['Announcements', 'Mga Anunsyo'],
  empty: ['No announcements for this school year yet', 'Wala pang anunsyo sa taong panuruang ito'],
  ownCaption: ['News from your school', 'Mga balita mula sa paaralan'],
} satisfies Phrases;
