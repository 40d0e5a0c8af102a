import { test as base, expect } from '@playwright/test';
import { startShop } from '../../shop/shop';

export { expect };

export const DESKTOP = { viewport: { width: 1280, height: 800 } };

// What Chromium itself logs of a refused or cut request.
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

export const test = base.extend({
  /**
   * The production build on PostgreSQL, opened as an operator would, with the sample catalog.
   * A worker's tests share it in turn: each makes its own people and products, and puts back
   * any province or sample product that it changes.
   */
  shop: [
    async ({}, use) => {
      const shop = await startShop({ catalog: 'dev/catalog' });
      await use(shop);
      await shop.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** Fails a test in which a page logs an error. `expectFailedRequests` excuses only those. */
  pageLog: async ({}, use) => {
    const errors = [];
    let excused = false;
    await use({ errors, expectFailedRequests: () => (excused = true) });
    expect(errors.filter((error) => !(excused && NETWORK_NOISE.test(error)))).toEqual([]);
  },

  /** Opens a path of the app on a new phone, as a person from the shop or, with null, a visitor. */
  openApp: async ({ browser, shop, pageLog }, use) => {
    const phones = [];
    await use(async (person, path = '', { url = shop.url, prepare, ...options } = {}) => {
      const secret = person && `${(await person.get('/me')).id} ${person.token}`;
      const localStorage = secret ? [{ name: 'jabita.session', value: secret }] : [];
      const phone = await browser.newContext({
        baseURL: `${url}/app/`,
        storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
        ...options,
      });
      phones.push(phone);
      phone.on('weberror', (thrown) => pageLog.errors.push(String(thrown.error())));
      phone.on('console', (line) => line.type() === 'error' && pageLog.errors.push(line.text()));

      const page = await phone.newPage();
      await prepare?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },
});
