import { defineConfig } from '@playwright/test';
import which from 'which';

const onPath = name => which.sync(name, { nothrow: true });
const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome'].map(onPath).find(Boolean);
if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'build/browser-tests',
  globalSetup: './test/support/buildHost.js',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 15000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20000,
    launchOptions: { executablePath },
  },
});
