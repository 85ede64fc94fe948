// A dossier is whole, or says on every page that it may not be.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR } from '../../domain/heat/units.js';
import { COPY_START, movePlace } from '../../services/store/place.js';
import { heatShop } from '../support/heatShop.js';
import { approve } from '../support/jobWork.js';
import { openPrintShop, printFrom } from '../support/printShop.js';

const marksOf = ({ dossiers: [{ warnings }], pages }) => {
  for (const { mark } of warnings) assert.ok(pages.every((page) => page.includes(mark)));
  return warnings.map(({ name }) => name);
};

async function firedJob(t) {
  const shop = await openPrintShop(t);
  const heat = heatShop();
  const start = Date.now() - 24 * HOUR;
  const changes = [...heat.changes, ...heat.start(start), ...heat.rounds(undefined, start)];
  await (await shop.as('supervisor')).send([...changes, heat.end(start)]);
  const [jobId] = heat.jobIds;
  const phone = await shop.phoneOf('inspector');
  await phone.sync();
  return { shop, heat, phone, jobId, print: (which) => printFrom(phone, [jobId], which) };
}

test('it is not complete until stages 1 to 7 are done, and a stage until it is approved', async (t) => {
  const { shop, jobId, print } = await firedJob(t);
  assert.deepEqual(marksOf(await print()), ['incomplete']);
  assert.deepEqual(marksOf(await print({ stage: 'heat_treatment' })), ['unapproved']);
  await approve(shop, { id: jobId });
  assert.deepEqual(marksOf(await print()), []);
});

test('changes to the job or to its load are sent first, or else it says so', async (t) => {
  const { shop, heat, phone, jobId, print } = await firedJob(t);
  await approve(shop, { id: jobId });
  const changes = [
    ['dpReport', 'create', { jobId, area: 'Seat', indications: false, result: 'accept' }],
    ['heatLoad', 'update', { id: heat.loadId, version: 2, note: 'Door opened' }],
  ];
  for (const change of changes) {
    phone.online = false;
    await phone.save(...change);
    const offline = await print();
    assert.ok(marksOf(offline).includes('unsent'));
    assert.match(offline.text, /The device was offline, and had last synced on/);
    phone.online = true;
    await phone.sync();
    assert.ok(!marksOf(await print()).includes('unsent'));
  }
});

test('readings that the phone lacks are fetched, and offline it draws no curve from a part', async (t) => {
  const { phone, print } = await firedJob(t);
  await phone.sqlite.execAsync('DELETE FROM heatBatches WHERE rowid % 2 = 0');
  phone.online = false;
  const offline = await print();
  assert.ok(marksOf(offline).includes('partial'));
  assert.doesNotMatch(offline.text, /Temperature curve|Typed round/);
  phone.online = true;
  const online = await print();
  assert.ok(!marksOf(online).includes('partial'));
  assert.equal(online.text.match(/Typed round/g).length, 14);
});

test('a first sync that broke off is finished first, or else it says so', async (t) => {
  const { phone, print } = await firedJob(t);
  await phone.store.connection.write((tx) => movePlace(tx, { copy: COPY_START }));
  await phone.sqlite.execAsync('DELETE FROM heatLoads');
  phone.online = false;
  assert.ok(marksOf(await print({ stage: 'dp' })).includes('partial'));
  phone.online = true;
  await phone.restart();
  assert.ok(!marksOf(await print()).includes('partial'));
});
