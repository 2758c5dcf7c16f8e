import { spawnSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';

import { yearsApi } from '@talaan/core/school/api';

import { rosterRows, workbookOf } from '../dev/demo/rosterFile';
import { pagesOf } from '../server/test/support/files';
import { emptySchool } from '../server/test/support/school';
import { button, confirm, openModule, press, shown } from './support/actions';
import { expect, phone, test } from './support/test';

async function choose(page, label, name, buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, label)]);
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

test('an empty school goes from a file of 2,000 to a student who signs in with a slip', async ({
  talaan,
  open,
}) => {
  const school = await emptySchool(talaan);
  await school.admin.call(yearsApi.create, {
    label: '2026-2027',
    startsOn: '2026-06-08',
    endsOn: '2027-03-31',
  });
  const admin = await open(school.admin);
  await openModule(admin, 'Students');
  await press(admin, 'Import');

  await choose(
    admin,
    'Choose a file',
    'draft.csv',
    Buffer.from('LRN;Name;Birthday\n1.36512E+11;Go, Al;3/4/2011'),
  );
  await expect(shown(admin, 'Row 2, column A (LRN)')).toBeVisible();
  await choose(
    admin,
    'Choose the corrected file',
    'draft.csv',
    Buffer.from('ID;Name;Birthday\n1;Go, Al;3/4/2011'),
  );
  await expect(button(admin, 'Import 1 row')).toBeDisabled();
  await admin.getByRole('radio', { name: 'Apr 3, 2011 (day first)' }).click();
  await expect(shown(admin, '1 · Apr 3, 2011')).toBeVisible();

  await choose(admin, 'Change', 'master list.xlsx', workbookOf({ List: rosterRows(2000) }));
  await press(admin, 'Import 2,000 rows');
  await expect(shown(admin, '2,000 new, 0 changed')).toBeVisible({ timeout: 90_000 });

  await press(admin, 'Issue sign-in slips');
  await expect(button(admin, 'Issue 2,000 passwords')).toBeVisible();
  await press(admin, /^For, /);
  await confirm(admin, 'Grade 7, Section 1');
  await press(admin, 'Issue 40 passwords');
  await expect(shown(admin, '40 passwords issued')).toBeVisible();
  await press(admin, 'Back');
  await confirm(admin, 'Stay');
  const [download] = await Promise.all([admin.waitForEvent('download'), press(admin, 'Save the slips')]);

  const pages = await pagesOf({ content: await readFile(await download.path()) });
  expect(pages).toHaveLength(4);
  const [, schoolCode, login, password] = /School code (\S+)\s+Username or ID (\S+)\s+Password (\S+)/.exec(
    pages[3],
  );
  const student = await open({ credentials: { schoolCode, login, password } }, phone);
  await expect(shown(student, /Grade 7, Section 1/)).toBeVisible();
});

test('check-roster prints the learners, or the bad rows, with no database', async ({}, testInfo) => {
  async function check(csv) {
    const file = testInfo.outputPath('roster.csv');
    await writeFile(file, `LRN;Name;Sex;Birth date\n${csv}`);
    const env = { DATABASE_URL: 'none' };
    return spawnSync(process.execPath, ['dist/server/admin.js', 'check-roster', file], {
      env,
      encoding: 'utf8',
    });
  }
  const lrn = '404834170001';
  expect(JSON.parse((await check(`${lrn};PEÑA, JOSÉ JR.;M;2011-03-04`)).stdout)).toEqual([
    {
      lrn,
      studentNo: lrn,
      lastName: 'PEÑA',
      firstName: 'JOSÉ',
      middleName: '',
      suffix: 'JR.',
      sex: 'M',
      birthDate: '2011-03-04',
    },
  ]);
  expect(await check(`${lrn};GO, AL;M;2011-02-30`)).toMatchObject({
    status: 1,
    stderr: 'Row 2, column D (Birth date): “2011-02-30” is not a real date\n',
  });
});
