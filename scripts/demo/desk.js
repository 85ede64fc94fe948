// Records the demo's work through the server's own rules, as the person who would have done it.
import { randomUUID } from 'node:crypto';
import { ROLES } from '../../domain/roles.js';
import { stageId } from '../../domain/stages.js';
import { inTurn } from '../../server/accounts/inTurn.js';
import { addSite } from '../../server/accounts/sites.js';
import { addUser } from '../../server/accounts/users.js';
import { createWriter } from '../../server/records/writer.js';
import { dayOf } from '../../utils/dates.js';

const MINUTES_A_STEP = 7;

const personIn = (role) => ({ email: `${role}@demo.test`, name: `Demo ${role}` });

function hire(db, siteId) {
  return inTurn(db, async (trx) => {
    const staff = {};
    if (!siteId) staff.supervisor = await addSite(trx, 'Demo shop', personIn('supervisor'));
    const site = { siteId: siteId ?? staff.supervisor.siteId };
    for (const role of ROLES) {
      staff[role] ??= await addUser(trx, { ...personIn(role), role, ...site });
    }
    return staff;
  });
}

export async function openDesk(db, siteId) {
  const staff = await hire(db, siteId);
  const write = createWriter(db);
  let clock = Date.now();

  /** Answers the last record saved. */
  async function send(role, changes) {
    const stamped = changes.map((change) => {
      clock = Math.min(clock + MINUTES_A_STEP * 60_000, Date.now());
      return { ...change, id: randomUUID(), at: new Date(clock).toISOString() };
    });
    const { results } = await write({ user: staff[role], changes: stamped });
    const refused = results.find(({ status }) => status >= 300);
    if (refused) throw new Error(`The demo shop was refused: ${refused.message}`);
    return results.at(-1).record;
  }

  async function ask(role, entity, [table, id], payload) {
    const row = db.selectFrom(table).select('version').where('id', '=', id);
    const { version } = await row.executeTakeFirst();
    return send(role, [{ entity, op: 'update', payload: { ...payload, version } }]);
  }

  return {
    staff,
    send,
    today: () => dayOf(new Date(clock)),
    rewind: (hours) => (clock = Date.now() - hours * 3_600_000),
    add: (role, entity, ...payloads) =>
      send(
        role,
        payloads.map((payload) => ({ entity, op: 'create', payload })),
      ),
    approve: (jobId, stage, note) =>
      ask('inspector', 'stage', ['stages', stageId(jobId, stage)], {
        jobId,
        stage,
        state: 'done',
        note,
      }),
    markReady: (jobId, stage) =>
      ask('operator', 'readyMark', ['stages', stageId(jobId, stage)], {
        jobId,
        stage,
        ready: true,
      }),
    move: (jobId, status, note) =>
      ask('supervisor', 'jobStatus', ['jobs', jobId], { jobId, status, note }),
  };
}
