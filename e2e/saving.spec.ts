import { subjectsApi, yearsApi } from '@talaan/core/school/api';

import { button, confirm, field, fill, press, shown, title } from './support/actions';
import { expect, test } from './support/test';

/** Saves, and the server takes it, but its reply never arrives. */
async function saveUnanswered(page, path) {
  await page.route(`**/api/v1${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Save');
  await expect(shown(page, /^No connection. Changes need one/)).toBeVisible();
}

test('a new student whose first reply is lost is saved once, and the registrar is told of the password', async ({
  school,
  open,
}) => {
  const page = await open(school.registrar);
  await page.goto('/student');
  await fill(page, { 'Student ID': '007', 'Last name': 'Reyes', 'First name': 'Ana' });
  await saveUnanswered(page, '/students');
  await fill(page, { Section: 'Grade 9, Molave' });
  await press(page, 'Save');
  await expect(shown(page, /^Your first save went through, with the section chosen then/)).toBeVisible();
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('Saved, but the password didn’t arrive');
});

test('a new year waits for the list that it follows, and “Set active” is no conflict with an edit', async ({
  school,
  open,
}) => {
  const page = await open(school.registrar);
  let holdList;
  const list = new Promise((resolve) => (holdList = resolve));
  await page.route(`**/api/v1${yearsApi.list.path}`, holdList, { times: 1 });
  await page.goto('/school/year');
  await expect(title(page)).toHaveText('School year');
  await expect(button(page, 'Save')).toBeHidden();
  await (await list).continue();
  await expect(field(page, 'Name')).toHaveValue(new RegExp(`^${school.year.label.slice(5)}-`));

  await page.goto(`/school/year/${school.lastYear.id}`);
  await fill(page, { Name: 'Last year' });
  await press(page, 'Set active');
  await confirm(page, 'Set active');
  await expect(button(page, 'Set active')).toHaveCount(0);
  await press(page, 'Save');
  await expect(title(page)).toHaveText(/^Good /);
  expect((await school.admin.call(yearsApi.list))[1]).toMatchObject({ label: 'Last year', active: true });
});

test('a save that meets the same change by someone else doesn’t fall back to an older read', async ({
  school,
  open,
}) => {
  const page = await open(school.registrar);
  const listAddress = `**/api/v1${subjectsApi.list.path}`;
  await page.goto(`/school/subject/${school.music.id}`);
  await fill(page, { Name: 'Music and Arts' });
  const renamed = await school.admin.call(subjectsApi.update, { ...school.music, name: 'Musika' });
  await Promise.all([page.waitForResponse(listAddress), press(page, 'Refresh')]);
  await school.admin.call(subjectsApi.update, { ...renamed, name: 'Music and Arts' });

  await page.route(listAddress, (route) => route.abort());
  await press(page, 'Save');
  await expect(shown(page, /^Offline — last updated/)).toBeVisible();
  await expect(shown(page, 'Now saved: Music and Arts')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Music and Arts');
});
