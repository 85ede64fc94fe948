// What every browser test gets: a fresh shop, and phones that fail the test if they misbehave.
import { test as base, expect } from '@playwright/test';
import { openDemoShop } from './demoShop.js';
import { openPhone } from './phone.js';
import { openRealShop } from './realShop.js';

export { expect };

const shopFrom =
  (open) =>
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from here
  async ({}, provide) => {
    const shop = await open();
    await provide(shop);
    await shop.close();
  };

export const test = base.extend({
  shop: shopFrom(openRealShop),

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

/** The same, in the demo's stocked shop. */
export const demoTest = test.extend({ shop: shopFrom(openDemoShop) });
