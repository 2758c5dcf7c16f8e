import { dashboardApi } from '@talaan/core/dashboard/api';
import { libraryApi, loansApi } from '@talaan/core/library/api';
import { beforeAll, expect, test } from 'vitest';

import { workingSchool } from './support/school';
import { testServer } from './support/server';

const talaan = testServer();
let school, librarian;
beforeAll(async () => {
  school = await workingSchool(talaan);
  librarian = school.librarian;
});

const lend = ({ id: studentId }, accessionNo, fields) =>
  librarian.send(loansApi.create, {
    studentId,
    accessionNo,
    bookTitle: 'Ibong Adarna',
    borrowedAt: '2026-11-03',
    dueAt: '2026-11-10',
    ...fields,
  });

test('a loan due Nov 10 is not overdue at 23:59 in Manila, and is at 00:00', async () => {
  await lend(school.student, '0001');
  async function standingAt(instant) {
    talaan.now = new Date(instant);
    const [{ daysOverdue }] = await school.student.call(libraryApi.loans);
    const { library } = await school.student.call(dashboardApi.read);
    return { daysOverdue, library, listed: await librarian.call(libraryApi.overdue) };
  }
  expect(await standingAt('2026-11-10T23:59:59+08:00')).toEqual({
    daysOverdue: 0,
    library: { onLoan: 1, overdue: 0 },
    listed: [],
  });
  expect(await standingAt('2026-11-11T00:00:00+08:00')).toMatchObject({
    daysOverdue: 1,
    library: { onLoan: 1, overdue: 1 },
    listed: [{ accessionNo: '0001', student: { firstName: 'Niña', placement: { sectionName: 'Narra' } } }],
  });
});

test('an open loan shows in every year, and a returned one in the year it was borrowed', async () => {
  const lastYear = { borrowedAt: '2026-03-02', dueAt: '2026-03-09' };
  await lend(school.outsider, 'OPEN', lastYear);
  await lend(school.outsider, 'OLD', { ...lastYear, returnedAt: '2026-06-15' });
  await lend(school.outsider, 'NEW', { returnedAt: '2026-11-20' });
  const shownIn = async ({ id }) =>
    (await school.outsider.call(libraryApi.loans, { yearId: id })).map(
      (loan) => `${loan.accessionNo} ${loan.daysOverdue}`,
    );
  expect(await shownIn(school.year)).toEqual(['OPEN 263', 'NEW 0']);
  expect(await shownIn(school.lastYear)).toEqual(['OPEN 263', 'OLD 0']);
});

test('an accession number has one open loan, which is renewed and returned by that number', async () => {
  const rivals = await Promise.all([lend(school.classmate, 'fil-7'), lend(school.classmate, ' FIL-7 ')]);
  expect(rivals.map(({ body }) => body.fields?.accessionNo).sort()).toEqual([
    'This book is already on loan. Return it first.',
    undefined,
  ]);

  const book = { accessionNo: 'Fil-7' };
  const renewTo = async (dueAt) => (await librarian.send(libraryApi.renew, { ...book, dueAt })).body;
  expect(await renewTo('2026-11-26')).toMatchObject({ code: 'dayHasPassed' });
  expect(await renewTo('2026-12-04')).toMatchObject({ dueAt: '2026-12-04', daysOverdue: 0 });
  expect(await renewTo('2026-12-03')).toMatchObject({ code: 'dueLater' });

  expect(await librarian.call(libraryApi.takeBack, book)).toMatchObject({
    returnedAt: school.today,
    student: { lastName: 'Abad' },
  });
  expect((await librarian.send(libraryApi.takeBack, book)).body.code).toBe('notOnLoan');
  expect(await librarian.call(libraryApi.title, book)).toEqual({ bookTitle: 'Ibong Adarna' });
  expect(await librarian.call(libraryApi.title, { accessionNo: 'FIL-8' })).toEqual({ bookTitle: null });
  expect((await lend(school.classmate, 'FIL-7')).status).toBe(200);
});

test.each([
  [{ dueAt: '2026-11-02' }, { dueAt: 'This can’t be before the book was borrowed' }],
  [{ returnedAt: '2026-11-02' }, { returnedAt: 'This can’t be before the book was borrowed' }],
  [{ returnedAt: '2026-11-28' }, { returnedAt: 'This day hasn’t come yet' }],
  [{ borrowedAt: '2026-11-28', dueAt: '2026-12-05' }, { borrowedAt: 'This day hasn’t come yet' }],
])('a loan with %j is refused', async (dates, fields) => {
  expect((await lend(school.classmate, '0002', dates)).body.fields).toEqual(fields);
});
