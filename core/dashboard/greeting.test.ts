import { expect, test } from 'vitest';

import { partOfDay } from './greeting';

test('the greeting changes at 05:00, 12:00 and 18:00', () => {
  expect([4, 5, 11, 12, 17, 18].map(partOfDay)).toEqual([
    'evening',
    'morning',
    'morning',
    'afternoon',
    'afternoon',
    'evening',
  ]);
});
