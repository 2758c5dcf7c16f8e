import { expect, test } from 'vitest';

import { problems } from './problems';

test('every area’s problems are listed, and no two share a code or a message', () => {
  const ofAreas = Object.values(import.meta.glob('./*/problems.ts', { eager: true })).flatMap(Object.values);
  expect(ofAreas.flatMap(Object.keys).sort()).toEqual(Object.keys(problems).sort());

  const messages = Object.values(problems).map(([english]) => english);
  expect(messages).toEqual([...new Set(messages)]);
});
