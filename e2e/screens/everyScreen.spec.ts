import { randomUUID } from 'node:crypto';

import { wallClock } from '@talaan/core/common/dates';
import { problems } from '@talaan/core/problems';

import { DEMO_PASSWORD, seedSchool } from '../../dev/demo/school';
import { prepareTour } from '../../dev/demo/tour';
import { field, fill, title } from '../support/actions';
import { seriousViolations } from '../support/axe';
import { expect, test } from '../support/test';
import { layoutFlaws } from './layoutFlaws';
import { declaredScreens, stretch } from './tour';

const SMALL_PHONE = { width: 320, height: 640 };
const DESK = { width: 1280, height: 800 };

/** A translation's key or placeholder, an id, or a value that was never put into words. */
const RAW_TEXT =
  /(?<!\S)[a-z]\w+\.[a-z]\w+(?!\S)|{{|\b[a-z]+_[a-z]+|[\da-f]{8}-[\da-f]{4}-|\b(undefined|null|NaN)\b|\[object|\d{4}-\d\d-\d\d/g;

async function demoSchool({ database }) {
  const { id, code, featured } = await seedSchool(database, {
    code: randomUUID().slice(0, 8).toUpperCase(),
    name: 'Mataas na Paaralang Pambansa ng Sampaguita at Ilang-ilang',
    partner: true,
    studentCount: 10,
    yearCount: 2,
    today: wallClock(new Date(), 'Asia/Manila').date,
  });
  await database.write(id, null, (db) => stretch(db, featured.id));
  const addresses = await database.write(id, null, (db) => prepareTour(db, featured.id));
  return { code, addresses, logins: { student: featured.studentNo, office: 'admin', desks: 'admin' } };
}

function watchRequests(context) {
  const seen = { origins: new Set(), open: new Set(), errors: [] };
  context.on('request', (request) => {
    seen.origins.add(new URL(request.url()).origin);
    if (request.resourceType() === 'xhr') seen.open.add(request);
  });
  for (const end of ['requestfinished', 'requestfailed'])
    context.on(end, (request) => seen.open.delete(request));
  // A refused request, a screen that throws, and a call that the page's policy stops are each logged.
  context.on('console', (line) => line.type() === 'error' && seen.errors.push(line.text()));
  return seen;
}

const painted = (page) =>
  page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(done)))),
  );

/** Opens an address as the browser's Back does, which spares a reload. */
async function visit(page, address, requests) {
  await page.evaluate((path) => {
    history.replaceState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
  await expect(async () => {
    await painted(page);
    expect(requests.open.size + (await field(page, 'Naglo-load').count())).toBe(0);
  }, address).toPass({ intervals: [20], timeout: 20_000 });
  expect(new URL(page.url()).pathname).toBe(address.split('?')[0]);
}

async function show(page, viewport, colorScheme) {
  await Promise.all([page.setViewportSize(viewport), page.emulateMedia({ colorScheme })]);
  await painted(page);
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
}

async function checkAtDesk(page, screen) {
  await show(page, DESK, 'light');
  const text = await page.locator('body').innerText();
  expect.soft(text, screen).not.toContain(problems.notFound[1]);
  expect.soft(text.match(RAW_TEXT), screen).toBeNull();
  expect.soft(await seriousViolations(page), screen).toEqual([]);
}

async function checkOnPhone(page, screen) {
  await show(page, SMALL_PHONE, 'dark');
  await expect.poll(() => page.evaluate(layoutFlaws), screen).toEqual([]);
  expect.soft(await seriousViolations(page), screen).toEqual([]);
}

for (const who of ['office', 'desks', 'student', 'visitor']) {
  test(`every screen is accessible, fits a small phone and calls only its own server: ${who}`, async ({
    talaan,
    open,
  }) => {
    const { code, addresses, logins } = await demoSchool(talaan);
    expect(Object.values(addresses).flatMap(Object.keys).sort()).toEqual((await declaredScreens()).sort());

    const page = await open(null, { viewport: DESK });
    const requests = watchRequests(page.context());
    await page.reload();
    if (logins[who])
      await fill(page, {
        'School code': code,
        'Username or student ID': logins[who],
        Password: DEMO_PASSWORD,
      });
    await fill(page, { Language: 'Filipino' });
    if (logins[who]) {
      await field(page, 'Password').press('Enter');
      await expect(title(page)).toHaveText(/^Magandang /);
    }

    const checks = [checkOnPhone, checkAtDesk];
    for (const [screen, address] of Object.entries(addresses[who])) {
      await visit(page, address, requests);
      // Each screen starts at the size where the last one ended.
      for (const check of checks.reverse()) await check(page, screen);
    }

    expect(requests.errors).toEqual([]);
    expect([...requests.origins]).toEqual([talaan.origin]);
  });
}
