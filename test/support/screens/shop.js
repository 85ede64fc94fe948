// The stand-in that the phone under test talks to. Every test gets a fresh one.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { publicApiAt, signInColleague } from '../colleague.js';

let child;

export const shop = {
  url: null,
  /** 'operator', 'inspector' or 'supervisor', or a second one such as 'operator2'. */
  as: (who) => signInColleague(shop.url, `${who}@shop.test`, '000000'),
  addJob: async (fields) => (await shop.as('supervisor')).addJob(fields),
  /** Any of { offline, fail, conflict, expire }. */
  set: (switches) => publicApiAt(shop.url).post('/stand-in', switches),
};

export async function openFreshShop() {
  child ??= fork(require.resolve('./standInProcess.js'), { execArgv: [] });
  child.send('open');
  [shop.url] = await once(child, 'message');
}

// A jest worker cannot end while its child lives.
export async function closeShop() {
  if (!child) return;
  child.disconnect();
  await once(child, 'exit');
}
