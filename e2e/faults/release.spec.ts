import { exec } from 'node:child_process';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';

import { gradesApi } from '@talaan/core/grades/api';
import { importsApi } from '@talaan/core/imports/api';
import { printingApi } from '@talaan/core/printing/api';

import { signedInClient } from '../../dev/server/apiClient';
import { pagesOf } from '../../server/test/support/files';
import { expect, test } from './support/test';

async function lockedPackages(file) {
  const { packages } = JSON.parse(await readFile(file, 'utf8'));
  return Object.entries(packages)
    .filter(([, { dev }]) => !dev)
    .map(([path, { version }]) => `${path.split('node_modules/').at(-1)}@${version}`);
}

test('dist/, outside the checkout and with production packages alone, serves the main job', async ({
  site,
  afterwards,
}) => {
  const folder = await mkdtemp(`${tmpdir()}/talaan-`);
  afterwards(() => rm(folder, { recursive: true }));
  await cp('dist', folder, { recursive: true });
  const run = (command) =>
    promisify(exec)(command, { cwd: folder, env: { ...process.env, DATABASE_URL: site.url } });

  await run('npm ci --prefer-offline --no-audit');
  const locked = await lockedPackages('package-lock.json');
  const installed = await lockedPackages(`${folder}/node_modules/.package-lock.json`);
  expect(installed.filter((name) => !locked.includes(name) || /^(react|expo|tsx)@/.test(name))).toEqual([]);

  const { stdout } = await run(
    'npm run admin -- create-school --code RIZAL --name "Rizal High" --admin jose',
  );
  const password = stdout.trim().split('\n').at(-1);
  const server = await site.start({}, ['server/main.js'], folder);
  const admin = await signedInClient(server.origin, { schoolCode: 'RIZAL', login: 'jose', password });
  expect(admin.user.school.name).toBe('Rizal High');

  const page = await (await fetch(`${server.origin}/grades`)).text();
  const [, script] = /<script src="([^"]+)"/.exec(page);
  expect((await fetch(server.origin + script)).headers.get('content-type')).toContain('javascript');

  const { student, registrar, narra, mathClass, musicClass, enterScores } = await site.addSchool(server);
  await enterScores(mathClass, student, [80, 80, 80, 80]);
  await enterScores(musicClass, student, [90, 90, 90, 90]);
  expect(await student.call(gradesApi.report)).toMatchObject({ gpa: 8250, complete: true });

  // Files are read and written on other threads, which load their own packages and fonts.
  expect(String(await pagesOf(await student.call(printingApi.reportCard)))).toContain('82.50');
  const { name, content } = await registrar.call(printingApi.roster, { sectionId: narra.id });
  const { rows } = await registrar.call(importsApi.students.preview, { file: new File([content], name) });
  expect(rows).toHaveLength(2);
  expect(await server.stop()).toBe(0);
});
