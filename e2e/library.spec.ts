import { shiftDate } from '@talaan/core/common/calendar';
import { libraryApi } from '@talaan/core/library/api';

import { button, field, fill, openModule, openStudent, press, shown } from './support/actions';
import { expect, test } from './support/test';

test('acceptance 7: a loan due yesterday shows the overdue badge, and 1 on the Dashboard', async ({
  school,
  open,
}) => {
  const librarian = await open(school.librarian);
  await openStudent(librarian, 'nina');
  await press(librarian, 'Add: On loan');
  await fill(librarian, {
    'Accession number': '00123',
    'Book title': 'Noli Me Tangere',
    'Borrowed on': shiftDate(school.today, -8),
    'Due on': shiftDate(school.today, -1),
  });
  await press(librarian, 'Save');
  await expect(button(librarian, /^Noli Me Tangere/)).toBeVisible();
  await openModule(librarian, 'Home');
  await press(librarian, /^Overdue books/);
  await expect(librarian.getByRole('main')).toContainText(
    /Grade 10, Narra.*Dela Cruz, Niña.*Noli Me Tangere/,
  );

  const student = await open(school.student);
  await press(student, 'Library 1 overdue 1 book on loan');
  await expect(shown(student, 'Noli Me Tangere')).toBeVisible();
  await expect(shown(student, 'Overdue')).toHaveCSS('color', 'rgb(179, 38, 30)');
});

test('the desk lends, renews and returns by number, and remembers a title', async ({ school, open }) => {
  const page = await open(school.librarian);
  const choose = (name) => page.getByRole('radio', { name }).click();
  async function scan(input, text) {
    await expect(input).toBeFocused();
    await page.keyboard.type(`${text}\n`);
  }
  const [borrower, book] = [page.getByRole('searchbox'), field(page, 'Accession number')];

  await openModule(page, 'Lending desk');
  await scan(borrower, school.student.studentNo);
  await scan(book, 'fil-042');
  await scan(field(page, 'Book title'), 'Ibong Adarna');
  await expect(button(page, /^Ibong Adarna Dela Cruz, Niña.*Lent$/)).toBeVisible();
  await scan(book, '');
  await expect(borrower).toBeFocused();

  await choose('Return');
  await scan(book, 'FIL-042\n999');
  await expect(button(page, /^Ibong Adarna Dela Cruz, Niña.*Returned$/)).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'No. 999' })).toContainText(
    'No book with this number is on loan',
  );

  await choose('Lend');
  await scan(borrower, 'abad');
  await scan(book, 'FIL-042');
  await expect(button(page, /^Ibong Adarna Abad, Paolo.*Lent$/)).toBeVisible();

  const dueAt = shiftDate(school.today, 20);
  await choose('Renew');
  await fill(page, { 'Due on': dueAt, 'Accession number': 'FIL-042' });
  await page.keyboard.press('Enter');
  await expect(button(page, /Renewed$/)).toBeVisible();
  expect(await school.classmate.call(libraryApi.loans)).toMatchObject([{ dueAt, returnedAt: null }]);

  await page.goto(`/students/${school.student.id}/loan`);
  await fill(page, { 'Accession number': 'fil-042' });
  await expect(field(page, 'Book title')).toHaveValue('Ibong Adarna');
  await press(page, 'Save');
  await expect(shown(page, 'This book is already on loan. Return it first.')).toBeVisible();
});
