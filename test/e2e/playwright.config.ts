import { execSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { defineConfig } from '@playwright/test';

const executablePath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

export default defineConfig({
  globalSetup: fileURLToPath(new URL('globalSetup.ts', import.meta.url)),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Jakarta',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    // The maps need WebGL, which a machine without a GPU provides in software.
    launchOptions: { executablePath, args: ['--enable-unsafe-swiftshader'] },
  },
});
