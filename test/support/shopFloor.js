// The stand-in with one person of each role signed in, and short ways to work on a job over HTTP.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { WORK_STAGES } from '../../domain/stages.js';
import { openStandIn, STAFF } from './standIn.js';

export async function openShopFloor(t, options) {
  const floor = await openStandIn(options);
  t.after(() => floor.close());
  for (const { who } of STAFF) floor[who] = await floor.signIn(who);

  async function must(request) {
    const { status, body } = await request;
    assert.ok(status < 300, JSON.stringify(body));
    return body;
  }

  async function newJob(fields) {
    const sent = { id: randomUUID(), jobNumber: randomUUID(), partDescription: 'Roll', ...fields };
    const { id } = await must(floor.supervisor.call('POST', '/jobs', sent));
    const url = `/jobs/${id}`;
    const read = () => must(floor.supervisor.call('GET', url));
    const stage = async (name) => (await read()).stages.find((one) => one.stage === name);
    const job = {
      id,
      url,
      read,
      stage,
      add: (who, route, values) => floor[who].call('POST', `${url}/${route}`, values),
      edit: (who, route, { id: entryId, version }, values) =>
        floor[who].call('PUT', `${url}/${route}/${entryId}`, { version, ...values }),
      remove: (who, route, { id: entryId, version }) =>
        floor[who].call('DELETE', `${url}/${route}/${entryId}?version=${version}`),
      move: async (who, status) =>
        floor[who].call('POST', `${url}/status`, { status, version: (await read()).version }),
      async decide(who, name, state, note) {
        const { version } = await stage(name);
        return floor[who].call('PUT', `${url}/stages/${name}`, { state, version, note });
      },
      async approveAll() {
        for (const name of WORK_STAGES)
          await must(job.decide('inspector', name, 'done', 'On paper'));
      },
      tick: (...checks) =>
        must(
          job.add('supervisor', 'dispatch-checklists', {
            items: checks.map((checked) => ({ label: 'Packed', checked })),
          }),
        ),
      moves: async () =>
        (await read()).history.filter((event) => event.toStatus).map((event) => event.toStatus),
    };
    return job;
  }

  return Object.assign(floor, { must, newJob });
}
