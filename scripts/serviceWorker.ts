import { hash } from 'node:crypto';
import { readFile, rename, writeFile } from 'node:fs/promises';

import { generateSW } from 'workbox-build';

/** Has the web app's service worker store the app. It has no rule for the API, so it stores no record. */
export async function addPrecaching(folder: string): Promise<void> {
  // Under a name of its own, the page can't be fetched from a server process that runs another release.
  const page = await readFile(`${folder}/index.html`);
  const pageName = `index-${hash('md5', page)}.html`;
  await writeFile(`${folder}/${pageName}`, page);
  await rename(`${folder}/sw.js`, `${folder}/sw-notifications.js`);

  const { warnings } = await generateSW({
    swDest: `${folder}/sw.js`,
    globDirectory: folder,
    // Staff screens need a connection, so their code is left out. Only the solid icon font is ever drawn.
    globPatterns: [pageName, '_expo/**/index-*.js', 'assets/**/*_Solid.*.ttf'],
    maximumFileSizeToCacheInBytes: 5_000_000,
    // Every name holds a hash, so the worker takes the copy that the page has just downloaded.
    dontCacheBustURLsMatching: /./,
    navigateFallback: pageName,
    navigateFallbackDenylist: [/^\/(api\/|healthz)/, /^[^?]*\.\w+$/],
    importScripts: ['sw-notifications.js'],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
