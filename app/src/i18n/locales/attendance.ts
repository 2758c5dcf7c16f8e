import type { Phrases } from '@talaan/core/common/phrases';

export const attendance = {
  title: ['Attendance', 'Pagpasok'],
  empty: ['No attendance for this school year yet', 'Wala pang tala ng pagpasok sa taong panuruang ito'],
  noneYet: ['No days marked yet', 'Wala pang naitalang araw'],
} satisfies Phrases;
