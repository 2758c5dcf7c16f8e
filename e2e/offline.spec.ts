import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { text } from 'node:stream/consumers';

import { accountsApi } from '@talaan/core/accounts/api';
import { announcementsApi } from '@talaan/core/announcements/api';

import { DEMO_PASSWORD, seedSchool } from '../dev/demo/school';
import { signedInClient } from '../dev/server/apiClient';
import { startByteMeter } from '../dev/server/byteMeter';
import {
  openModule,
  openTab,
  press,
  shown,
  signIn,
  storedText,
  submitSignIn,
  title,
} from './support/actions';
import { expect, phone, test } from './support/test';

const offlineBar = /^Offline — last updated \d\d:\d\d/;
const untilStored = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
const storedFiles = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return stores.flat().map(({ url }) => url);
  });

test('after a first visit within 650 KB, the app starts with no signal and every student screen reads', async ({
  talaan,
  open,
}) => {
  const code = `OFF${test.info().repeatEachIndex}`;
  const plan = {
    code,
    name: 'Mabini Academy',
    partner: true,
    studentCount: 5,
    yearCount: 1,
    today: '2026-11-27',
  };
  await seedSchool(talaan.database, plan);
  const student = await signedInClient(talaan.origin, {
    schoolCode: code,
    login: '2023-00417',
    password: DEMO_PASSWORD,
  });
  const { baseURL, bytes } = await startByteMeter(talaan.origin);
  const page = await open(student, { ...phone, baseURL, serviceWorkers: 'allow' });
  await untilStored(page);
  for (const path of [
    'grades',
    'attendance',
    'fees',
    'health',
    'library',
    'guidance',
    'announcements',
    'profile',
  ])
    await expect.poll(() => storedText(page)).toContain(`/${path}`);
  expect((await storedFiles(page)).map((url) => url.split('.').at(-1)).sort()).toEqual(['html', 'js', 'ttf']);
  expect(bytes()).toBeLessThan(650_000);
  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await page.context().setOffline(true);
  await page.reload();
  async function expectScreen(heading, content) {
    await expect(title(page)).toHaveText(heading);
    await expect(shown(page, content).first()).toBeVisible();
    await expect(shown(page, offlineBar)).toBeVisible();
  }
  await expectScreen(/^Good /, 'Library open until 6 PM');
  for (const [tab, content] of Object.entries({
    Grades: 'Mathematics',
    Attendance: 'Late hours',
    Fees: /^₱[\d,]+\.\d\d$/,
  })) {
    await openTab(page, tab);
    await expectScreen(tab, content);
  }
  await openTab(page, 'More');
  for (const [entry, content] of Object.entries({
    Health: /^Hepatitis B/,
    Library: /overdue/i,
    Guidance: 'Completed',
    Profile: '2023-00417',
  })) {
    await press(page, new RegExp(`^${entry}`));
    await expectScreen(entry, content);
    await press(page, 'Back');
  }
  await press(page, /^Announcements/);
  await expectScreen('Announcements', 'Welcome back to school');
  await press(page, /^Report card day.* Unread$/);
  await expectScreen('Announcement', /^Parents and guardians may claim/);

  await page.reload();
  await press(page, 'Back');
  await expect(shown(page, /^Report card day/)).toHaveCSS('font-weight', '400');
  const isUnread = async () => (await student.call(announcementsApi.list)).announcements[0].unread;
  expect(await isUnread()).toBe(true);
  // Not the Dashboard, which the read mark changes if it arrives first.
  const revalidated = page.waitForResponse('**/api/v1/me');
  await page.context().setOffline(false);
  await page.reload();
  expect((await revalidated).status()).toBe(304);
  await expect.poll(isUnread).toBe(false);
});

test('a second student finds nothing of the first, whose replies were still in flight', async ({
  school,
  open,
}) => {
  const { student, classmate } = school;
  await school.enterScores(school.mathClass, student, [63.21]);
  const page = await open(student);
  await expect.poll(() => storedText(page)).toContain('/profile');
  const held = [];
  await page.route(/\/api\/v1\/(me|dashboard|grades|profile)/, async (route) => {
    // Without its ETag, an unchanged reply comes whole.
    const { 'if-none-match': etag, ...headers } = route.request().headers();
    const response = await route.fetch({ headers });
    const isFirst = /Niña|:6321\b/.test(await response.text());
    if (isFirst) held.push(() => route.fulfill({ response }));
    else await route.fulfill({ response });
  });
  await openTab(page, 'Grades');
  await openTab(page, 'More');
  await press(page, /^Profile/);
  await expect.poll(() => held.length).toBeGreaterThanOrEqual(2);
  await press(page, 'Back');
  await press(page, /^Settings/);
  await press(page, 'Sign out');
  await signIn(page, classmate.credentials);
  for (const release of held) await release();

  await openTab(page, 'Grades');
  await expect(shown(page, 'No grades for this school year yet')).toBeVisible();
  await openTab(page, 'More');
  await press(page, /^Profile/);
  await expect(shown(page, classmate.studentNo)).toBeVisible();
  await expect.poll(() => storedText(page)).toContain('/profile');
  expect((await page.locator('body').textContent()) + (await storedText(page))).not.toMatch(
    new RegExp(`Niña|63\\.21|:6321\\b|${student.id}`),
  );
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

/** Stands before the server. After `release()`, the app's files come under new names, as a new build's do. */
async function startReleaseProxy(origin) {
  let released = false;
  const proxy = createServer((request, response) => {
    const { method, url, headers } = request;
    const isApp = !/^\/(api|assets)\/|\.(png|ico)$/.test(url);
    if (isApp)
      for (const name of ['accept-encoding', 'if-none-match', 'if-modified-since']) delete headers[name];
    const upstream = forward(
      origin + url.replace('index-next-', 'index-'),
      { method, headers },
      async (reply) => {
        delete reply.headers['content-length'];
        response.writeHead(reply.statusCode, reply.headers);
        if (released && isApp)
          response.end((await text(reply)).replace(/index-(?=[0-9a-f]{32})/g, 'index-next-'));
        else reply.pipe(response);
      },
    );
    request.pipe(upstream);
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  return { baseURL: `http://127.0.0.1:${proxy.address().port}`, release: () => (released = true) };
}

test('a new release replaces the old, and never shows the old one’s copy', async ({
  talaan,
  school,
  open,
}) => {
  const { baseURL, release } = await startReleaseProxy(talaan.origin);
  const page = await open(school.student, { ...phone, baseURL, serviceWorkers: 'allow' });
  await untilStored(page);
  await expect.poll(() => storedText(page)).toContain('/dashboard');

  release();
  await page.route('**/api/**', (route) => route.abort());
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(shown(page, 'There is no copy of this screen on your device yet.')).toBeVisible();
  await expect(page.locator('script[src]')).toHaveAttribute('src', /index-next-/);
  expect((await storedFiles(page)).filter((url) => /index-(?!next)/.test(url))).toEqual([]);

  await page.unrouteAll();
  await press(page, 'Retry');
  await expect(title(page)).toHaveText(/^Good /);
});

test('staff whose screens fail to download get them with a reload', async ({ school, open }) => {
  const page = await open();
  await page.route('**/StaffStack-*.js', (route) => route.fulfill({ status: 404 }), { times: 1 });
  await submitSignIn(page, school.nurse.credentials);
  await press(page, 'Reload');
  await expect(title(page)).toHaveText(/^Good /);
});

test('a 403 takes away a screen that the account may no longer read', async ({ school, open }) => {
  const { admin, nurse } = school;
  await admin.call(announcementsApi.create, { title: 'Fire drill', body: 'Details' });
  const page = await open(nurse);
  await openModule(page, 'Announcements');
  await expect(shown(page, 'Fire drill')).toBeVisible();
  const account = (await admin.call(accountsApi.list)).find(({ id }) => id === nurse.user.id);
  await admin.call(accountsApi.update, { ...account, roles: ['gate'] });
  await press(page, 'Refresh');
  await expect(title(page)).toHaveText(/^Good /);
  await expect(page.getByText(/Fire drill|Announcements/)).toHaveCount(0);
});
