import { defineConfig } from '@playwright/test';

import baseConfig from '../../test/e2e/playwright.config';

const SMALL_PHONE = { viewport: { width: 360, height: 640 }, locale: 'id-ID' };

export default defineConfig(baseConfig, {
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'en-390x844' },
    { name: 'id-360x640', use: SMALL_PHONE },
    { name: 'large-text-360x640', use: SMALL_PHONE, metadata: { fontScale: 1.3 } },
  ],
});
