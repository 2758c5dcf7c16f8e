import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fullName, listName } from './names';
import { placePaste } from './paste';

const roster = [
  ['Abad', 'Paolo', 'Ramos'],
  ['Dizon', 'Carlo', 'Mendoza', 'Jr.'],
  ['Santos', 'Juan', 'Aquino'],
  ['Santos', 'Juan', 'Bautista'],
  ['Dela Cruz', 'Ma. Niña', null],
].map(([lastName, firstName, middleName, suffix = null], index) => ({
  studentId: `s${index}`,
  studentNo: `0041${index}`,
  lrn: null,
  lastName,
  firstName,
  middleName,
  suffix,
}));

function paste(text, row = 0, columns = 2) {
  const { placed, unplaced } = placePaste(text, roster, { row, columns });
  return [
    ...placed.map((cell) => `${cell.studentId}.${cell.column}=${cell.text}`),
    ...unplaced.map(({ why }) => why),
  ];
}

test('a column fills down from the chosen cell, and an empty line keeps its place', () => {
  expect(paste('80\r\n\r\n8o\r\n', 1)).toEqual(['s1.0=80', 's3.0=8o']);
});

test('lines and columns past the sheet are reported', () => {
  expect(paste('80\n81', 4)).toEqual(['s4.0=80', 'pastEnd']);
  expect(paste('80\t81\n80\t81\t82')).toEqual(['s0.0=80', 's0.1=81', 'tooWide']);
});

test.each([
  ['DELACRUZ, MA. NINA\t91', 's4.0=91'],
  ['Niña Dela Cruz\t91', 's4.0=91'],
  ['2\tDizon Jr., Carlo M.\t91', 's1.0=91'],
  ['2. Dizon, Carlo\tINC', 's1.0=INC'],
  ['Santos\tJuan\tB.\t91', 's3.0=91'],
  ['00412\t91', 's2.0=91'],
  ['00412\tSantos, Juan\t91', 's2.0=91'],
  ['Abad, Paolo\t\t91', 's0.1=91'],
])('%j goes to its student', (line, cell) => {
  expect(paste(line)).toEqual([cell]);
});

test('a missing middle name shifts no score', () => {
  expect(paste('Dela Cruz\tNiña\t\t90\nAbad\tPaolo\tR.\t80')).toEqual(['s4.0=90', 's0.0=80']);
});

test('a line that fits two students or none is marked, never guessed', () => {
  expect(paste('Santos, Juan\t80\nAbad, Pedro\t81\nAbad\t82\n00412\tAbad, Paolo\t83')).toEqual([
    'ambiguous',
    'noMatch',
    'noMatch',
    'noMatch',
  ]);
  expect(paste('Abad, Paolo\t80\nPaolo Abad\t81')).toEqual(['repeated', 'repeated']);
});

test('named lines reach the same students in any order', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(roster), fc.constantFrom(listName, fullName), (pupils, nameOf) => {
      const text = pupils.map((pupil) => `${nameOf(pupil)}\t8${pupil.studentId[1]}`).join('\n');
      expect(paste(text)).toEqual(pupils.map(({ studentId }) => `${studentId}.0=8${studentId[1]}`));
    }),
  );
});
