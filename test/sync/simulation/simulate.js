// One seeded day in a shop: four phones on the real sync code and the real server, and bad luck.
import assert from 'node:assert/strict';
import { Refusal } from '../../../domain/refusal.js';
import { renewEpochs } from '../../../server/accounts/sites.js';
import { insertRows } from '../../../server/records/insertRows.js';
import { openStandIn, STAFF } from '../../support/standIn.js';
import { ACTIONS } from './actions.js';
import { audit } from './audit.js';
import { createDice } from './dice.js';
import { Killed, openPhone } from './phone.js';

const FIRST_USERS = ['supervisor', 'inspector', 'operator', 'supervisor2'];
const STEPS = 160;
const DAY = 86_400_000;

// A save is whatever reached the phone's queue, even if the app died before it could say so.
function trackSaves(world, phone) {
  for (const change of phone.changes()) {
    if (!world.saved.has(change.id)) {
      world.saved.set(change.id, { ...change, payload: JSON.parse(change.payload) });
    }
  }
}

// A refusal on the spot is an honest answer. Anything else is a fault.
async function attempt(world, phone, action) {
  try {
    await action();
  } catch (error) {
    if (!(error instanceof Refusal || error instanceof Killed)) throw error;
  } finally {
    trackSaves(world, phone);
  }
}

const work = (world, phone) =>
  attempt(world, phone, async () => {
    const { dice } = world;
    const { store, user } = phone;
    if (!user) return;
    async function save(entity, op, payload) {
      const before = phone.changes().length;
      const record = await store.save(user, { entity, op, payload });
      assert.equal(phone.changes().length, before + 1, 'a save that returned is in the queue');
      assert.equal(phone.changes().at(-1).authorId, user.id);
      return record;
    }
    const job = dice.pick(await store.find('job'));
    await dice.weighted(ACTIONS)({ dice, store, user, job, save });
  });

async function goThroughReview(world, phone) {
  const inReview = () => phone.changes().filter(({ state }) => state === 'review');
  const before = inReview();
  const change = world.dice.pick(before.filter(({ authorId }) => authorId === phone.user.id));
  if (!change) return;
  const edits = change.code === 'duplicate_job_number' && { jobNumber: world.dice.id() };
  await attempt(world, phone, () =>
    world.dice.chance(75)
      ? phone.store.applyAgain(phone.user, change.id, edits)
      : phone.store.discard(change.id),
  );
  const left = new Set(inReview().map(({ id }) => id));
  for (const { id } of before) if (!left.has(id)) world.reviewed.add(id);
}

async function sync(phone, how) {
  await phone.sync(how);
  const { error } = phone.state;
  if (error && !(error instanceof Refusal || error instanceof Killed)) throw error;
}

async function backUp(world) {
  const { db } = world.server;
  world.backup = { applied: [...world.applied], tables: [] };
  world.tables ??= (await db.introspection.getTables())
    .filter(({ columns }) => columns.some(({ name }) => name === 'siteId' || name === 'epoch'))
    .map(({ name }) => name)
    .filter((name) => !['users', 'accountEvents'].includes(name));
  for (const table of new Set(world.tables)) {
    world.backup.tables.push([table, await db.selectFrom(table).selectAll().execute()]);
  }
}

async function restore(world) {
  const { db } = world.server;
  for (const [table, rows] of world.backup.tables) {
    if (table === 'sites') await db.updateTable(table).set({ seq: rows[0].seq }).execute();
    else
      await db
        .deleteFrom(table)
        .execute()
        .then(() =>
          insertRows(db, { table, columns: Object.keys(rows[0] ?? {}) }, rows.map(Object.values)),
        );
  }
  await renewEpochs(db);
  Object.assign(world, { applied: new Set(world.backup.applied), stragglers: [] });
}

const someone = ({ dice }) => dice.pick(STAFF).who;

const EVENTS = [
  [90, work],
  [50, (world, phone) => sync(phone, { force: world.dice.chance(40) })],
  [8, goThroughReview],
  [6, (world, phone) => phone.killDuring(() => work(world, phone))],
  [8, (world, phone) => phone.killDuring(() => sync(phone))],
  [8, (world, phone) => (phone.online = world.dice.chance(60))],
  [5, (world, phone) => phone.online && phone.signIn(someone(world))],
  [3, (world, phone) => phone.setClockWrong()],
  [3, (world) => world.stragglers.shift()?.()],
  [2, (world) => world.server.expireSessions()],
  [2, ({ server }) => server.db.deleteFrom('tokens').where('kind', '=', 'access').execute()],
  [
    4,
    (world, phone) =>
      attempt(world, phone, () => phone.findJob({ number: `j-${world.dice.below(12)}` })),
  ],
  [2, backUp],
  [1, (world) => world.backup && world.dice.chance(50) && restore(world)],
];

// The network heals, and everyone returns to each phone that they used.
async function calmDown(world) {
  world.calm = true;
  for (const deliver of world.stragglers) await deliver();
  const unsent = (phone) =>
    phone.changes().filter(({ state }) => ['queued', 'sent'].includes(state));
  for (const phone of world.phones) {
    phone.online = true;
    await sync(await phone.signIn('supervisor'));
  }
  for (let round = 0; world.phones.some((phone) => unsent(phone).length > 0); round += 1) {
    assert.ok(round < 60, 'the queues never emptied');
    if (round > 5) world.time += 2 * DAY;
    for (const phone of world.phones) {
      for (const authorId of new Set(unsent(phone).map((change) => change.authorId))) {
        await sync(await phone.signIn(world.staff.get(authorId)));
      }
    }
  }
  for (const phone of world.phones) await sync(phone);
}

async function openWorld(seed, idempotent) {
  const server = await openStandIn();
  const people = await server.db.selectFrom('users').select(['id', 'email']).execute();
  const world = {
    server,
    dice: createDice(seed),
    time: Date.UTC(2027, 0, 6),
    staff: new Map(people.map(({ id, email }) => [id, email.split('@')[0]])),
    saved: new Map(),
    applied: new Set(),
    reviewed: new Set(),
    stragglers: [],
    phones: [],
    // Errors thrown inside a request would look like a lost connection, so they are collected.
    faults: [],
    meanwhile: () =>
      work(world, world.dice.pick(world.phones)).catch((error) => world.faults.push(error)),
    async observe(deliver, { url, payload }) {
      if (url === '/changes' && !idempotent) {
        const ids = JSON.parse(payload).changes.map(({ id }) => id);
        await server.db.deleteFrom('outcomes').where('id', 'in', ids).execute();
      }
      const reply = await deliver();
      if (reply.status >= 500) world.faults.push(reply.data);
      const results = (url === '/changes' && JSON.parse(reply.data).results) || [];
      for (const { id, status } of results) if (status < 300) world.applied.add(id);
      return reply;
    },
  };
  for (const who of FIRST_USERS) {
    world.phones.push(await (await openPhone(world)).signIn(who));
  }
  return world;
}

// `idempotent: false` makes the server forget a change's outcome before each delivery.
export async function simulate(seed, { idempotent = true } = {}) {
  const world = await openWorld(seed, idempotent);
  const { dice } = world;
  try {
    for (let step = 0; step < STEPS; step += 1) {
      const phone = dice.pick(world.phones);
      world.time += dice.below(5000);
      if (phone.user) await dice.weighted(EVENTS)(world, phone);
      else await Object.assign(phone, { online: true }).signIn(someone(world));
    }
    await calmDown(world);
    assert.deepEqual(world.faults, []);
    await audit(world);
    const applied = [...world.applied].map((id) => world.saved.get(id));
    return { saved: world.saved.size, applied };
  } catch (error) {
    error.message = `Seed ${seed}: ${error.message}`;
    throw error;
  } finally {
    await world.server.close();
    for (const { sqlite } of world.phones) sqlite.database.close();
  }
}
