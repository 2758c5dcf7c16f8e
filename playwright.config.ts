import { defineConfig } from '@playwright/test';
import { stopOnSetupError } from '@talaan/server/settings';

import { findChromium } from './dev/server/chromium';

function chromiumOrStop() {
  try {
    return findChromium();
  } catch (error) {
    return stopOnSetupError(error);
  }
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: chromiumOrStop() },
    actionTimeout: 20_000,
    viewport: { width: 1280, height: 800 },
    // The school is in Manila and the server in Los Angeles, so a date from the wrong clock shows.
    timezoneId: 'Asia/Dubai',
  },
});
