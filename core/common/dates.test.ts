import { expect, test } from 'vitest';

import { isTimeZone, wallClock } from './dates';

test('the date is the school’s, whatever the machine’s zone', () => {
  expect(wallClock(new Date('2026-11-09T23:30:00Z'), 'Asia/Manila')).toEqual({
    date: '2026-11-10',
    time: '07:30:00',
  });
  expect(wallClock(new Date('2026-11-10T15:59:59Z'), 'Asia/Manila').date).toBe('2026-11-10');
  expect(wallClock(new Date('2026-11-10T16:00:00Z'), 'Asia/Manila')).toEqual({
    date: '2026-11-11',
    time: '00:00:00',
  });
});

test('only named time zones are accepted', () => {
  expect(['Asia/Manila', 'Asia/Nowhere', '+08:00', 'PST'].map(isTimeZone)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});
