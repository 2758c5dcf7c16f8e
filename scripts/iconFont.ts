import { readFile, rm, writeFile } from 'node:fs/promises';

import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome5Free.json' with { type: 'json' };
import subsetFont from 'subset-font';

import { filesIn } from './filesIn';

const hashIn = (file: string) => /[0-9a-f]{32}/.exec(file)![0];

/** Cuts the web app's icon font down to the icons that the source names, which saves a first visit about 80 KB. */
export async function trimIconFont(folder: string): Promise<void> {
  const source = (await Promise.all((await filesIn('app/src')).map((file) => readFile(file)))).join();
  const quoted = new Set(source.match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
  const codePoints = Object.entries(glyphs).flatMap(([name, code]) => (quoted.has(name) ? [code] : []));

  const built = await filesIn(folder);
  const font = built.find((file) => file.includes('_Solid.'))!;
  const bundle = built.find((file) => /_expo.*\.js$/.test(file))!;
  // Browsers keep the font by its name, so it takes the hash of the bundle whose icons it holds.
  const renamed = (text: string) => text.replaceAll(hashIn(font), hashIn(bundle));
  await writeFile(renamed(font), await subsetFont(await readFile(font), String.fromCodePoint(...codePoints)));
  await writeFile(bundle, renamed(await readFile(bundle, 'utf8')));
  await rm(font);
}
