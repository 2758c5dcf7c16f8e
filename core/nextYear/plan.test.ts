import fc from 'fast-check';
import { expect, test } from 'vitest';

import { decisionsOf, missingLevels, noAdjustments, planOf } from './plan';
import { carriedQuarters, failedCountOf, yearAfter } from './rules';

/** Each section, such as "7 Narra", with the number of subjects that each of its students failed. */
function yearEndOf(failures, rolledOver = false) {
  const sections = Object.keys(failures).map((id) => ({
    id,
    gradeLevel: `Grade ${parseInt(id)}`,
    sectionName: id.split(' ')[1],
  }));
  return {
    nextYear: { rolledOver },
    sections,
    nextSections: sections.map((section) => ({ ...section, exists: false, studentCount: 0 })),
    students: sections.flatMap(({ id }) =>
      failures[id].map((failedCount, index) => ({
        studentId: `${id} ${index}`,
        sectionId: id,
        failedCount,
        placedIn: null,
      })),
    ),
  };
}

const destinationsIn = (failures, adjustments) =>
  planOf(yearEndOf(failures), { ...noAdjustments, ...adjustments }).students.map(
    ({ destination }) => destination,
  );

test('two failed subjects move up, three stay, and the last level completes', () => {
  expect(destinationsIn({ '9 Ipil': [0, 2, 3], '10 Narra': [0, 3] })).toEqual([
    '10 Narra',
    '10 Narra',
    '9 Ipil',
    'completes',
    '10 Narra',
  ]);
  expect(destinationsIn({ '10 Narra': [0], '11 STEM': [], '12 STEM': [0] })).toEqual([
    '11 STEM',
    'completes',
  ]);
});

test('classmates stay together, in the section of the same name where there is one', () => {
  expect(destinationsIn({ '11 ABM': [0, 0], '11 GAS': [0], '12 GAS': [], '12 STEM': [] })).toEqual([
    '12 STEM',
    '12 STEM',
    '12 GAS',
  ]);
});

test('a section with none to go to is spread over the others, whichever comes first', () => {
  const { sections } = planOf(
    yearEndOf({ '9 A': [0, 0, 0, 0], '9 B': [0, 0, 0], '9 C': [0], '10 B': [], '10 C': [] }),
    noAdjustments,
  );
  expect(sections.map(({ studentCount }) => studentCount)).toEqual([0, 0, 0, 4, 4]);
});

test('a missing level in mid-stage completes nobody, and is named', () => {
  const plan = planOf(yearEndOf({ '7 Ipil': [0] }), noAdjustments);
  expect(decisionsOf(plan)).toEqual({ copies: ['7 Ipil'], moves: [], completers: [] });
  expect(missingLevels(plan)).toEqual(['Grade 8']);
});

test('a choice stands until its section is unticked', () => {
  const failures = { '9 A': [0], '10 A': [], '10 B': [] };
  const destinations = { '9 A 0': '10 B' };
  expect(destinationsIn(failures, { destinations })).toEqual(['10 B']);
  expect(destinationsIn(failures, { destinations, copied: { '10 B': false } })).toEqual(['10 A']);
});

test('after the first run, nothing is added unless the registrar chooses it', () => {
  const plan = planOf(yearEndOf({ '9 A': [0], '10 A': [0] }, true), {
    destinations: {},
    copied: { '10 A': true },
  });
  expect(decisionsOf(plan)).toEqual({ copies: ['10 A'], moves: [], completers: [] });
});

test('changing one student moves no other, and the sections count everyone who is placed', () => {
  const names = fc
    .tuple(fc.integer({ min: 7, max: 12 }), fc.constantFrom('A', 'B', 'C'))
    .map((parts) => parts.join(' '));
  fc.assert(
    fc.property(
      fc.dictionary(names, fc.array(fc.nat(4), { minLength: 1, maxLength: 3 }), { minKeys: 1, maxKeys: 6 }),
      (failures) => {
        const plan = planOf(yearEndOf(failures), noAdjustments);
        const destinations = { [plan.students[0].studentId]: 'undecided' };
        expect(destinationsIn(failures, { destinations })).toEqual([
          'undecided',
          ...destinationsIn(failures).slice(1),
        ]);
        expect(decisionsOf(plan).moves.map(({ studentIds }) => studentIds.length)).toEqual(
          plan.sections.map(({ studentCount }) => studentCount).filter(Boolean),
        );
      },
    ),
  );
});

test('the failed parts of MAPEH count as one subject', () => {
  const failed = (...units) => units.map((one) => ({ units: one, remark: 'failed' }));
  expect(failedCountOf([...failed(25, 25, 25, 300), { units: 100, remark: 'incomplete' }])).toBe(2);
});

test.each([
  [[1, 2, 3, 4], 4, 3, [1, 2, 3]],
  [[1, 2, 3], 3, 4, [1, 2, 3, 4]],
  [[3, 4], 4, 3, [3]],
  [[3, 4], 4, 4, [3, 4]],
])('quarters %j of %i become, of %i, %j', (quarters, from, to, carried) => {
  expect(carriedQuarters(quarters, { quarterCount: from }, { quarterCount: to })).toEqual(carried);
});

test('the year after has the next name and dates', () => {
  const year = { label: '2027-2028', startsOn: '2027-06-07', endsOn: '2028-02-29' };
  expect(yearAfter(year)).toEqual({ label: '2028-2029', startsOn: '2028-06-07', endsOn: '2029-02-28' });
  expect(yearAfter({ ...year, label: 'SY 2027-28' }).label).toBe('SY 2028-29');
});
