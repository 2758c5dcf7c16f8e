import type { Phrases } from '@talaan/core/common/phrases';

export const guidance = {
  title: ['Guidance', 'Guidance'],
  empty: [
    'No guidance sessions for this school year yet',
    'Wala pang sesyon sa guidance sa taong panuruang ito',
  ],
  ownCaption: ['Sessions and appointments', 'Mga sesyon at appointment'],
} satisfies Phrases;
