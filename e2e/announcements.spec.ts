import { accountsApi } from '@talaan/core/accounts/api';
import { announcementsApi } from '@talaan/core/announcements/api';
import { paymentsApi } from '@talaan/core/fees/records';

import { startBuiltServer } from '../dev/server/builtServer';
import { button, confirm, field, fill, openModule, press, shown, signIn, title } from './support/actions';
import { expect, phone, test } from './support/test';

/** A signed-in student whose browser allows notifications. */
async function openListening(open, student, options) {
  const page = await open(null, {
    ...phone,
    permissions: ['notifications'],
    serviceWorkers: 'allow',
    ...options,
  });
  await page.getByRole('checkbox', { name: 'Keep me signed in' }).click();
  await Promise.all([page.waitForResponse('**/device'), signIn(page, student.credentials)]);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await workerOf(page).evaluate(() => {
    const show = self.registration.showNotification.bind(self.registration);
    // Listing them while one is being shown can make Chromium drop it, so the two take turns.
    let last = Promise.resolve();
    self.inTurn = (task) => (last = last.then(task));
    self.registration.showNotification = (...details) => self.inTurn(() => show(...details));
  });
  return page;
}

const setHidden = (page, hidden) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    },
    hidden ? 'hidden' : 'visible',
  );

const workerOf = (page) => page.context().serviceWorkers()[0];

const trayOf = (page) =>
  workerOf(page).evaluate(async () => {
    const tray = await self.inTurn(() => self.registration.getNotifications());
    return tray.map(({ title, body }) => `${title}: ${body}`);
  });

/** Gives the address of any window that the tap opens, which only a real tap is allowed to do. */
const tapNotification = (page) =>
  workerOf(page).evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.clients.openWindow = async (path) => path;
    const tap = new NotificationEvent('notificationclick', { notification });
    return new Promise((resolve) => self.dispatchEvent(Object.assign(tap, { waitUntil: resolve }))).catch(
      () => {},
    );
  });

test('acceptance 10: a published announcement notifies an app in the background, and a tap opens it', async ({
  talaan,
  school,
  open,
}) => {
  const otherProcess = await startBuiltServer(talaan.settings);
  try {
    const page = await openListening(open, school.student, { baseURL: otherProcess.origin });
    await setHidden(page, true);

    const desk = await open(school.teacher);
    await openModule(desk, 'Announcements');
    await press(desk, 'New announcement');
    await fill(desk, { Title: 'Field trip', Message: 'Bring <b>water</b> & a hat.', Audience: 'Grade 10' });
    await desk.context().setOffline(true);
    await press(desk, 'Publish');
    await expect(shown(desk, /^No connection\. Changes need one/)).toBeVisible();
    await expect(field(desk, 'Message')).toHaveValue('Bring <b>water</b> & a hat.');
    await desk.context().setOffline(false);
    await press(desk, 'Publish');
    await expect(shown(desk, 'Read by 0')).toBeVisible();

    await expect.poll(() => trayOf(page)).toEqual(['New announcement: Field trip']);
    await expect(shown(page, 'Field trip')).toHaveCSS('font-weight', '700');
    await Promise.all([page.waitForResponse('**/announcements/read'), tapNotification(page)]);
    await expect(shown(page, 'Bring <b>water</b> & a hat.')).toBeVisible();
    await press(page, 'Back');
    await expect(title(page)).toHaveText(/^Good /);
    await expect(shown(page, 'Field trip')).toHaveCSS('font-weight', '400');

    await press(desk, /^Field trip/);
    await expect(desk.getByRole('article')).toContainText('Read by 1');
    await press(desk, 'Edit');
    await fill(desk, { Title: 'Field trip moved' });
    await press(desk, 'Save');
    await expect(desk.getByRole('article')).toContainText('Field trip moved');
    await press(desk, 'Edit');
    await press(desk, 'Delete');
    await confirm(desk, 'Delete');
    await expect(shown(desk, 'No announcements for this school year yet')).toBeVisible();
    await press(page, /^Field trip/);
    await expect(shown(page, 'This record doesn’t exist, or was deleted')).toBeVisible();
  } finally {
    await otherProcess.stop();
  }
});

test('news updates the open screen, a backlog is one notification, and the toggle silences it', async ({
  school,
  open,
}) => {
  const { admin, student, cashier } = school;
  const post = (title) => admin.call(announcementsApi.create, { title, body: 'Details' });
  const first = await openListening(open, student);
  const context = first.context();

  await school.enterScores(school.mathClass, student, [87]);
  await expect(shown(first, '87.00')).toBeVisible();
  await setHidden(first, true);
  await cashier.call(paymentsApi.create, { studentId: student.id, amount: 123_400 });
  await expect.poll(() => trayOf(first)).toEqual(['Payment recorded: Your balance is up to date.']);
  await tapNotification(first);
  await expect(title(first)).toHaveText('Fees');
  await expect(shown(first, /₱1,234\.00/).first()).toBeVisible();

  // Chromium's offline mode spares an open stream, so the app is made to open it anew.
  await context.setOffline(true);
  await setHidden(first, false);
  await setHidden(first, true);
  await post('One');
  await post('Two');
  await context.setOffline(false);
  await expect.poll(() => trayOf(first)).toEqual(['2 new announcements: Two']);

  await first.close();
  const openTabs = async () => (await self.clients.matchAll({ includeUncontrolled: true })).length;
  await expect.poll(() => workerOf(first).evaluate(openTabs)).toBe(0);
  const path = await tapNotification(first);
  const page = await context.newPage();
  await page.goto(path);
  await expect(page.getByRole('listitem')).toHaveText([/^Two/, /^One/]);

  await page.goto('/settings');
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await page.evaluate(() => (document.hasFocus = () => false));
  const lastHeard = () => page.evaluate(() => localStorage.getItem('talaan.newsCursor'));
  const heardBefore = await lastHeard();
  await post('Three');
  await expect.poll(lastHeard).not.toBe(heardBefore);
  await page.getByRole('switch', { name: 'Notifications', checked: false }).click();
  await post('Four');
  await expect.poll(() => trayOf(page)).toEqual(['New announcement: Four']);

  await admin.call(accountsApi.setActive, { id: student.user.id, active: false });
  await setHidden(page, false);
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => trayOf(page)).toEqual([]);
});

test('news that overtakes a screen’s first read still updates it', async ({ school, open }) => {
  const page = await open(null, phone);
  // The first read is never answered, and the timeout that would end it never comes.
  await page.evaluate(() => Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }));
  await page.route('**/api/v1/dashboard*', () => {}, { times: 1 });
  await Promise.all([page.waitForResponse('**/device'), signIn(page, school.student.credentials)]);
  await school.admin.call(announcementsApi.create, { title: 'Field trip', body: 'Details' });
  await expect(shown(page, 'Field trip')).toBeVisible();
});
