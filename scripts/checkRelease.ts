import assert from 'node:assert';
import { readdir, readFile } from 'node:fs/promises';

import logins from '../dev/logins.json' with { type: 'json' };

async function filesIn(folder: string) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => `${entry.parentPath}/${entry.name}`);
}

const devMarks = [
  ...logins.flatMap(({ schoolCode, password }) => [schoolCode, password]),
  'local-push-token',
  'nina@example.com',
];

const phoneFiles = await filesIn('app/dist/phones');
const maps = phoneFiles.filter((file) => file.endsWith('.map'));
assert.equal(maps.length, 2, 'Expected an Android and an iOS bundle. Run npm run build:phones first.');

for (const map of maps) {
  const { sources }: { sources: string[] } = JSON.parse(await readFile(map, 'utf8'));
  const strays = sources.filter(
    (source) => !source.includes('node_modules') && /(^|\/)(dev|server)\//.test(source),
  );
  assert.deepEqual(strays, [], `${map} has code from outside app/ and core/`);
}
for (const file of [...(await filesIn('dist')), ...phoneFiles]) {
  const content = await readFile(file);
  assert.deepEqual(
    devMarks.filter((mark) => content.includes(mark)),
    [],
    `${file} has something from dev/`,
  );
}
console.log('Nothing from dev/ is in dist/ or the phone bundles.');
