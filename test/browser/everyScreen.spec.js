// Walks every screen of the demo shop on a small phone, light and dark, and audits each.
import { readdirSync } from 'node:fs';
import { kitWords } from '../../locales/kit.js';
import { expectAccessible } from '../support/browser/audit.js';
import { demoTest as test, expect } from '../support/browser/fixtures.js';
import { addressOf, TOURS } from '../support/browser/tour.js';

test('the tours leave out no route', () => {
  const visited = Object.values(TOURS).flatMap(({ stops }) =>
    stops.map(([, route]) => route.split('?')[0]),
  );
  const routes = readdirSync(new URL('../../app', import.meta.url), { recursive: true })
    .filter((file) => /^[^_+]*\.js$/.test(file))
    .map((file) => `/${file}`.replace(/\/\(tabs\)|(\/index)?\.js$/g, '') || '/');
  const isVisited = (route) =>
    visited.some((path) => new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(path));
  expect(routes).toContain('/job/[id]');
  expect(routes.filter((route) => !isVisited(route))).toEqual([]);
});

for (const [tour, { who, stops }] of Object.entries(TOURS)) {
  test(`every screen is accessible: ${tour}`, async ({ shop, openPhone }) => {
    test.slow();
    const page = await openPhone(who, { at: '/jobs', size: 'small' });
    if (who) await expect(page.text('J-1011')).toBeVisible({ timeout: 60_000 });
    for (const [name, route, shows, ...presses] of stops) {
      await test.step(name, async () => {
        await page.open(addressOf(route, shop.jobs));
        await expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible();
        await expect(page.getByLabel(kitWords.loading, { exact: true })).toHaveCount(0);
        for (const button of presses) await page.press(button);
        for (const colorScheme of ['dark', 'light']) {
          await page.emulateMedia({ colorScheme });
          await expectAccessible(page, `${name}, ${colorScheme}`);
        }
        await page.shots(`${tour}-${name}`, ['small', 'phone', 'desk']);
      });
    }
  });
}
