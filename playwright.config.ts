import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { CHROMIUM } from './test/chromium';

const ON_DEV_COMMAND = '07-push.test.ts';

const UNWANTED_FEATURES = [
  // Each new window would build its address bar's pop-ups, which costs as much as starting the app.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,SpareRendererForSitePerProcess',
  // This list replaces Playwright's own. Of that, these call outside addresses,
  'AimEnabled,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch',
  // and these get in the way of automation.
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,HttpsUpgrades,PaintHolding',
];

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/stocked-template.ts',
  // In this order, so that Metro bundles while the other workers run the rest.
  projects: [
    { name: 'dev', testMatch: ON_DEV_COMMAND },
    { name: 'release', testIgnore: ON_DEV_COMMAND },
  ],
  fullyParallel: true,
  forbidOnly: true,
  // Each worker's server can hold 17 connections, and PostgreSQL allows 100 by default.
  workers: Math.min(availableParallelism(), 4),
  timeout: 120_000,
  expect: { timeout: 30_000, toPass: { timeout: 30_000 } },
  reporter: 'list',
  use: {
    launchOptions: {
      ...CHROMIUM,
      args: [...CHROMIUM.args, `--disable-features=${UNWANTED_FEATURES.join()}`],
    },
    viewport: { width: 390, height: 844 },
    locale: 'es-ES',
    timezoneId: 'Europe/Madrid',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
