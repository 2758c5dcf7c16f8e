import { gradesApi } from '@talaan/core/grades/api';
import { studentsApi } from '@talaan/core/students/api';

import { button, confirm, field, fill, openModule, press, shown, title } from './support/actions';
import { expect, test } from './support/test';

let page;
test.beforeEach(async ({ school, open }) => {
  page = await open(school.registrar);
  await openModule(page, 'Students');
  await page.getByRole('searchbox').fill('cruz nina');
  await press(page, /^Dela Cruz/);
});

test('a guardian is added once though the first reply is lost, then deleted after a question', async () => {
  await press(page, 'Add: Guardians');
  await fill(page, { Name: 'Rosario Dela Cruz', Relation: 'Mother', Phone: 'none' });
  await press(page, 'Save');
  await expect(shown(page, 'Enter a number such as 0917 123 4567')).toBeVisible();

  await fill(page, { Phone: '0917 555 0177' });
  await page.route('**/guardians', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Save');
  await expect(shown(page, /^No connection. Changes need one/)).toBeVisible();
  await press(page, 'Save');

  await press(page, /^Rosario Dela Cruz/);
  await press(page, 'Delete');
  await confirm(page, 'Delete');
  await expect(shown(page, 'No guardian on file yet')).toBeVisible();
});

test('a save over a newer change shows it, and saving again keeps what the other person changed elsewhere', async ({
  school,
}) => {
  await press(page, 'Edit');
  await fill(page, { Address: '18 Mabini St.' });
  const stored = () => school.student.call(studentsApi.profile);
  await school.admin.call(studentsApi.update, {
    ...(await stored()),
    address: '7 Luna St.',
    phone: '0917 555 0100',
  });

  await press(page, 'Save');
  await expect(shown(page, 'Now saved: 7 Luna St.')).toBeVisible();
  await expect(field(page, 'Address')).toHaveValue('18 Mabini St.');
  await press(page, 'Save');
  await expect.poll(stored).toMatchObject({ address: '18 Mabini St.', phone: '0917 555 0100' });
});

test('a half-typed date is refused, and the browser’s Back asks before a changed form is left', async () => {
  await press(page, 'Edit');
  await field(page, 'Birth date').press('Backspace');
  await press(page, 'Save');
  await expect(shown(page, 'Enter a real date')).toBeVisible();

  await page.goBack();
  await confirm(page, 'Keep editing');
  await expect(page).toHaveURL(/\/student\//);
  await press(page, 'Back');
  await confirm(page, 'Discard');
  await expect(title(page)).toHaveText('Dela Cruz, Niña');
});

test('the registrar removes a class, changes the section and resets the password', async ({ school }) => {
  await press(page, new RegExp(`^${school.year.label}`));
  await press(page, /^Classes/);
  await page.getByRole('checkbox', { name: 'Music' }).press('Space');
  await press(page, 'Save');
  await expect(title(page)).toHaveText('Enrollment');
  expect((await school.student.call(gradesApi.report)).subjects).toMatchObject([
    { subjectName: 'Mathematics' },
  ]);

  await fill(page, { Section: 'Grade 9, Molave' });
  await press(page, 'Save');
  await expect(button(page, /Grade 9, Molave Enrolled$/)).toBeVisible();

  await press(page, 'Reset password');
  await confirm(page, 'Reset password');
  const password = await page.getByTestId('issued-password').textContent();
  expect((await school.signIn({ login: school.student.studentNo, password })).user.notices).toHaveLength(1);
});
