import { accountsApi } from '@talaan/core/accounts/api';
import { gradesApi } from '@talaan/core/grades/api';

import {
  button,
  field,
  fill,
  openTab,
  press,
  pullDown,
  shown,
  signIn,
  storedText,
  swipeLeft,
  swipeRight,
  title,
} from './support/actions';
import { expect, phone, test } from './support/test';

const offlineBar = /^Offline — last updated \d\d:\d\d/;

test('acceptance 2: at 14:00 the Dashboard says “Good afternoon”', async ({ school, open }) => {
  const page = await open(null, phone);
  await page.clock.setSystemTime('2026-11-27T14:00:00+04:00');
  await signIn(page, school.student.credentials);
  await expect(title(page)).toHaveText('Good afternoon');
});

test.describe('with grades on screen', () => {
  let page;
  test.beforeEach(async ({ school, open }) => {
    await school.enterScores(school.mathClass, school.student, [70, 72, 74]);
    page = await open(school.student);
    await openTab(page, 'Grades');
    await expect(shown(page, '84 in Q4 to pass')).toBeVisible();
  });

  test('acceptance 11: pulling to refresh offline keeps them, under the offline bar', async () => {
    await page.context().setOffline(true);
    await pullDown(page);
    await expect(shown(page, 'Can’t refresh while offline')).toBeVisible();
    await expect(shown(page, offlineBar)).toBeVisible();
    await expect(page.getByTestId('gpa')).toHaveText('72.00');
    await page.context().setOffline(false);
    await expect(shown(page, offlineBar)).toBeHidden();
  });

  test('a reload paints them from the cache, and a silent server counts as offline after 15 seconds', async () => {
    await expect.poll(() => storedText(page)).toContain('Mathematics');
    await page.route('**/api/**', () => {});
    await page.reload();
    await expect(page.getByTestId('gpa')).toHaveText('72.00');
    await expect(shown(page, offlineBar)).toBeVisible({ timeout: 40_000 });
  });

  test('a server fault keeps them and offers a retry', async ({ school }) => {
    await page.route('**/api/v1/grades*', (route) => route.fulfill({ status: 502, body: 'Bad gateway' }), {
      times: 1,
    });
    await school.registrar.call(gradesApi.unlock, {
      classId: school.mathClass.id,
      quarter: 3,
      reason: 'A slip',
    });
    await pullDown(page);
    await expect(button(page, 'Retry')).toBeVisible();
    await expect(page.getByTestId('gpa')).toBeVisible();
    await press(page, 'Retry');
    await expect(page.getByTestId('gpa')).toHaveText('71.00');
  });

  test('a deactivated student is signed out at the next refresh, and nothing of theirs stays', async ({
    school,
  }) => {
    await school.admin.call(accountsApi.setActive, { id: school.student.user.id, active: false });
    await page.reload();
    await expect(button(page, 'Sign in')).toBeVisible();
    await expect.poll(() => storedText(page)).not.toMatch(/Mathematics|Niña|token/);
  });

  test('tabs swipe both ways, share the year, and have addresses that reload and go Back', async ({
    school,
  }) => {
    await fill(page, { 'School year': school.lastYear.label });
    await expect(shown(page, 'No grades for this school year yet')).toBeVisible();
    await swipeLeft(page);
    await expect(page).toHaveURL('/attendance');
    await swipeRight(page);
    await expect(page).toHaveURL('/grades');
    await page.goBack();
    await expect(title(page)).toHaveText('Attendance');

    await openTab(page, 'More');
    await press(page, /^Profile/);
    await expect(page).toHaveURL('/profile');
    await page.reload();
    await expect(shown(page, 'Mar 4, 2011')).toBeVisible();
    await expect(field(page, 'School year')).toHaveValue(school.lastYear.id);
    await page.goBack();
    await expect(title(page)).toHaveText('More');
  });
});

test('the accent, theme and language outlast a reload', async ({ school, open }) => {
  const page = await open(school.student);
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'dagat' }).click();
  await fill(page, { Theme: 'Dark', Language: 'Filipino' });
  await page.reload();
  await expect(title(page)).toHaveText('Mga Setting');
  await expect(page.getByRole('banner')).toHaveCSS('background-color', 'rgb(29, 85, 207)');
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(19, 17, 24)');
});

test('a screen that throws says so, leaves the other tabs working, and recovers on Retry', async ({
  school,
  open,
}) => {
  const page = await open(school.student);
  await page.route('**/api/v1/grades*', (route) => route.fulfill({ json: {} }));
  await page.goto('/grades');
  await expect(shown(page, 'This screen couldn’t be shown')).toBeVisible();
  await openTab(page, 'Fees');
  await expect(shown(page, 'No fees for this school year yet')).toBeVisible();

  await page.unrouteAll();
  await openTab(page, 'Grades');
  await press(page, 'Retry');
  await expect(title(page)).toHaveText('Grades');
  await expect(shown(page, 'No grades for this school year yet')).toBeVisible();
});
