// A stand-in server with the heat shop on it, and the requests that tests of a load make.
import { randomUUID } from 'node:crypto';
import { heatShop, isoAt } from './heatShop.js';
import { openStandIn } from './standIn.js';

export async function openFurnace(t) {
  const server = await openStandIn();
  t.after(server.close);
  const shop = heatShop();
  const boss = await server.signIn('supervisor');
  const inspector = await server.signIn('inspector');
  async function send(changes, by = inspector) {
    const body = { changes: [changes].flat().map((change) => ({ id: randomUUID(), ...change })) };
    return (await by.call('POST', '/changes', body)).body.results.at(-1);
  }
  await send(shop.changes, boss);
  const job = async (at = 0) => (await boss.call('GET', `/jobs/${shop.jobIds[at]}`)).body;
  const stage = async (at) =>
    (await job(at)).stages.find((each) => each.stage === 'heat_treatment');
  const load = async () => (await boss.call('GET', `/heat-loads/${shop.loadId}`)).body.heatLoads[0];
  const edit = async (values, by = inspector) =>
    by.call('PUT', `/heat-loads/${shop.loadId}`, { version: (await load()).version, ...values });
  return {
    ...{ ...shop, server, boss, inspector, send, job, stage, load, edit },
    finish: (by) => edit({ endAt: isoAt(400) }, by),
    verdicts: async () =>
      [await job(0), await job(1)].map((each) => each.heatTreatments[0].verdict),
    approve: async (note, at = 0) =>
      inspector.call('PUT', `/jobs/${shop.jobIds[at]}/stages/heat_treatment`, {
        state: 'done',
        version: (await stage(at)).version,
        note,
      }),
    cancel: async (at) =>
      boss.call('POST', `/jobs/${shop.jobIds[at]}/status`, {
        status: 'cancelled',
        version: (await job(at)).version,
      }),
  };
}
