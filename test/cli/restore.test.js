// After a restore, phones put back everything that the backup missed.
import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { openDevice } from '../support/device.js';
import { newJob, pointsOf, send } from '../support/quickChanges.js';
import { runCommand, scratchFolder, startServer } from '../support/serverProcess.js';

const [BOSS, INSPECTOR, HIRED_LATER] = ['boss', 'qc', 'new'].map((name) => `${name}@shop.example`);

async function hire(server, boss, email) {
  await boss.call('POST', '/users', { email, role: 'inspector' });
  return server.signIn(email);
}

async function backUpShop(t) {
  const env = { DATA_DIR: scratchFolder() };
  const backup = path.join(env.DATA_DIR, 'morning.sqlite');
  const server = await startServer(t, env);
  const boss = await server.signIn(BOSS);
  const inspector = await hire(server, boss, INSPECTOR);
  const [oldJob] = await send(boss, newJob('J-1'));
  assert.equal((await runCommand(['backup', backup], env)).status, 0);
  const phoneOf = async (session) =>
    (await openDevice(null, { serverUrl: server.url })).signIn(session);

  async function restore() {
    assert.match((await runCommand(['restore', backup], env)).stderr, /Stop the server first/);
    await server.stop();
    assert.equal((await runCommand(['restore', backup], env)).status, 0);
    return startServer(t, { ...env, PORT: new URL(server.url).port });
  }
  return { server, boss, inspector, oldJob, phoneOf, restore };
}

async function addPoint(phone, jobId, point) {
  await phone.sync();
  const saved = await phone.save('deposition', 'create', { jobId, point, thicknessMm: 3.1 });
  await phone.sync();
  return saved;
}

for (const order of ['office first', 'floor first']) {
  test(`nothing is missing after a restore, ${order}`, async (t) => {
    const { boss, inspector, oldJob, phoneOf, restore } = await backUpShop(t);
    const [office, floor] = [await phoneOf(boss), await phoneOf(inspector)];
    await addPoint(floor, oldJob.id, 'old job');
    const job = await office.save('job', 'create', { jobNumber: 'J-2', partDescription: 'Shaft' });
    await addPoint(office, job.id, 'office');
    const point = await addPoint(floor, job.id, 'floor');
    await floor.save('deposition', 'update', { ...point, thicknessMm: 3.4 });
    await floor.sync();
    await floor.save('deposition', 'create', { jobId: job.id, point: 'unsent', thicknessMm: 3 });

    await restore();
    assert.equal((await boss.call('GET', `/jobs/${job.id}`)).status, 404);
    const phones = order === 'office first' ? [office, floor] : [floor, office];
    for (const phone of [...phones, ...phones]) await phone.sync();

    assert.deepEqual(await pointsOf(boss, oldJob.id), ['old job']);
    assert.deepEqual(await pointsOf(boss, job.id), ['floor', 'office', 'unsent']);
    for (const phone of phones) {
      assert.deepEqual(await phone.store.unsent(), []);
      assert.equal(await phone.store.count('deposition', {}), 4);
      const { thicknessMm, createdBy } = await phone.store.get('deposition', point.id);
      assert.deepEqual([thicknessMm, createdBy], [3.4, inspector.user.id]);
    }
  });
}

test('someone hired after the backup is added again, and their work comes back as theirs', async (t) => {
  const { server, boss, oldJob, phoneOf, restore } = await backUpShop(t);
  const hired = await hire(server, boss, HIRED_LATER);
  const phone = await phoneOf(hired);
  await addPoint(phone, oldJob.id, 'first day');

  const restored = await restore();
  await phone.sync();
  assert.equal(phone.user, null);
  await phone.signIn(await hire(restored, boss, HIRED_LATER));
  await phone.sync();
  const { depositions } = (await boss.call('GET', `/jobs/${oldJob.id}`)).body;
  assert.deepEqual(
    depositions.map(({ point, createdBy }) => [point, createdBy]),
    [['first day', hired.user.id]],
  );
});
