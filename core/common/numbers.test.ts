import fc from 'fast-check';
import { expect, test } from 'vitest';

import { divideHalfUp, formatDecimal, formatShort, parseDecimal } from './numbers';

test.each([
  ['1,250.50', 125_050],
  ['₱1,250.5', 125_050],
  [' 85 ', 8500],
  ['0', 0],
  ['.5', 50],
  ['85.500', 8550],
])('%j is read as %d', (typed, value) => {
  expect(parseDecimal(typed)).toBe(value);
});

test.each(['8o', '85,5', '', '.', '1e2', '0x10', '8 5', '85.555', '0,250', '9'.repeat(30)])(
  '%j is refused',
  (typed) => {
    expect(parseDecimal(typed)).toBeNull();
  },
);

test('what is shown reads back the same', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e11 }), (value) => {
      expect([parseDecimal(formatDecimal(value)), parseDecimal(formatShort(value))]).toEqual([value, value]);
    }),
  );
});

test('division rounds half up, exactly', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), fc.integer({ min: 1, max: 1000 }), (dividend, divisor) => {
      const exact = (2n * BigInt(dividend) + BigInt(divisor)) / (2n * BigInt(divisor));
      expect(divideHalfUp(dividend, divisor)).toBe(Number(exact));
    }),
  );
});
