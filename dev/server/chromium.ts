import { existsSync } from 'node:fs';

import { SetupError } from '@talaan/server/settings';
import which from 'which';

const names = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ?? names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path || !existsSync(path))
    throw new SetupError('Can’t find Chromium: install it, or set CHROMIUM_PATH to its program.');
  return path;
}
