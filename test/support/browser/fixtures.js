// What every browser test gets: a fresh shop, and phones that fail the test if they misbehave.
import { test as base, expect } from '@playwright/test';
import { openPhone } from './phone.js';
import { openRealShop } from './realShop.js';

export { expect };

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from here
  shop: async ({}, provide) => {
    const shop = await openRealShop();
    await provide(shop);
    await shop.close();
  },

  openPhone: async ({ browser, shop }, provide, info) => {
    const faults = [];
    const pages = [];
    await provide(async (who, options) => {
      pages.push(await openPhone({ browser, shop, faults }, who, options));
      return pages.at(-1);
    });
    for (const [n, page] of pages.entries()) {
      if (info.status !== info.expectedStatus && !page.isClosed()) {
        await page.screenshot({ path: info.outputPath(`phone-${n + 1}.png`) });
      }
      await page.context().close();
    }
    expect(faults).toEqual([]);
  },
});
