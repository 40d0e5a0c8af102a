import { test as base, expect } from '@playwright/test';
import { HOST } from '../../shop/processes';
import { startShop } from '../../shop/shop';
import { SAMPLE_CATALOG } from './stocked-template';

export { expect };

const LOOPBACK = [HOST, 'localhost'];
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
      const shop = await startShop({
        catalog: SAMPLE_CATALOG,
        template: process.env.STOCKED_TEMPLATE,
      });
      await use(shop);
      await shop.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  /** Pauses a province with a notice, until the test ends. */
  pauseProvince: async ({ shop }, use) => {
    const paused = [];
    const edit = (id, changes) => shop.staff.patch(`/staff/provinces/${id}`, changes);
    await use(async (id, notice) => paused.push(await edit(id, { active: false, notice })));
    for (const { id } of paused) await edit(id, { active: true, notice: null });
  },

  /**
   * Fails a test in which a page logs an error or asks anything of an outside address.
   * `expectFailedRequests` excuses only Chromium's own word of a failed request.
   */
  pageLog: async ({}, use) => {
    const errors = [];
    let excused = false;
    function watch(phone) {
      phone.on('weberror', (thrown) => errors.push(String(thrown.error())));
      phone.on('console', (line) => line.type() === 'error' && errors.push(line.text()));
      phone.on('request', (request) => {
        const { hostname } = new URL(request.url());
        if (hostname && !LOOPBACK.includes(hostname)) errors.push(`Asked for ${request.url()}`);
      });
    }
    await use({ watch, expectFailedRequests: () => (excused = true) });
    expect(errors.filter((error) => !(excused && NETWORK_NOISE.test(error)))).toEqual([]);
  },

  /** Opens a page on a new phone. `prepare` gets it first, and the rest are Playwright's options. */
  openPhone: async ({ browser, pageLog }, use) => {
    const phones = [];
    await use(async (address, { prepare, ...options } = {}) => {
      const phone = await browser.newContext(options);
      phones.push(phone);
      pageLog.watch(phone);
      const page = await phone.newPage();
      await prepare?.(page);
      await page.goto(address);
      return page;
    });
    await Promise.all(phones.map((phone) => phone.close()));
  },

  /** Opens a path of the shop's app, as one of its people or, with null, a visitor. */
  openApp: async ({ openPhone, shop }, use) => {
    await use(async (person, path = '', options) => {
      const secret = person && `${(await person.get('/me')).id} ${person.token}`;
      const localStorage = [{ name: 'jabita.session', value: secret }];
      return openPhone(path, {
        baseURL: `${shop.url}/app/`,
        storageState: { cookies: [], origins: secret ? [{ origin: shop.url, localStorage }] : [] },
        ...options,
      });
    });
  },
});
