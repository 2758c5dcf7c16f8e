import {
  button,
  fill,
  openModule,
  press,
  shown,
  signIn,
  storedText,
  submitSignIn,
  title,
} from './support/actions';
import { expect, phone, test } from './support/test';

test('sign-in gives its three messages', async ({ school, open }) => {
  const page = await open(null, phone);
  const { credentials } = school.student;
  await submitSignIn(page, { ...credentials, password: 'wrong' });
  await expect(shown(page, 'Incorrect ID or password')).toBeVisible();
  await submitSignIn(page, { ...credentials, schoolCode: 'NOWHERE' });
  await expect(shown(page, 'Your school is not on the portal')).toBeVisible();
  await page.context().setOffline(true);
  await submitSignIn(page, credentials);
  await expect(shown(page, 'No connection')).toBeVisible();
});

test('a forgotten password is reset with a code sent over SMTP', async ({ talaan, school, open }) => {
  const page = await open(null, phone);
  await press(page, 'Forgot password?');
  await fill(page, { 'School code': school.code, 'Username or student ID': school.student.studentNo });
  await press(page, 'Send code');
  await expect.poll(() => talaan.mails).toMatchObject([{ to: 'nina@example.com' }]);

  await fill(page, {
    'Reset code': talaan.mails.pop().raw.match(/^\w{5}-\w{5}$/m)[0],
    'New password': 'my own words',
  });
  await press(page, 'Set password');
  await expect(page).toHaveURL('/sign-in');
  await signIn(page, { ...school.student.credentials, password: 'my own words' });
});

test('a card asks for a password of one’s own until it is chosen', async ({ school, open }) => {
  const page = await open(school.student);
  await press(page, /^Choose your own password/);
  await fill(page, {
    'Current password': school.student.credentials.password,
    'New password': 'my own words',
  });
  await press(page, 'Save');
  await expect(title(page)).toHaveText(/^Good /);
  await expect(shown(page, 'Choose your own password')).toBeHidden();
});

for (const [who, keep, outlivesTab] of [
  ['student', true, true],
  ['student', false, false],
  ['registrar', true, false],
]) {
  test(`a ${who} who ${keep ? 'ticks' : 'leaves'} “Keep me signed in” is ${outlivesTab ? 'still' : 'not'} signed in in a new tab`, async ({
    school,
    open,
  }) => {
    const page = await open();
    await page.getByRole('checkbox').setChecked(keep);
    await signIn(page, school[who].credentials);
    const newTab = await page.context().newPage();
    await newTab.goto('/');
    await expect(title(newTab)).toHaveText(outlivesTab ? /^Good / : 'Talaan');
  });
}

test('what staff see is not stored, and sign-out leaves no token', async ({ school, open }) => {
  const page = await open(school.registrar);
  await openModule(page, 'Students');
  await press(page, /^Dela Cruz/);
  await expect(shown(page, 'nina@example.com')).toBeVisible();
  await openModule(page, 'Settings');
  expect(await storedText(page)).not.toMatch(/Niña|nina@/);
  await press(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await storedText(page)).not.toContain('token');
});
