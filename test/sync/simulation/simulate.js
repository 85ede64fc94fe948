// One seeded day in a shop: four phones on the real sync code and the real server, and bad luck.
import assert from 'node:assert/strict';
import { ENTITIES } from '../../../domain/entities/index.js';
import { firstRelease } from '../../support/releases.js';
import { emailOf, STAFF } from '../../support/standIn.js';
import { ACTIONS } from './actions.js';
import { audit } from './audit.js';
import { createDice } from './dice.js';
import { Killed, openPhone } from './phone.js';
import { backUp, openServer, restore, upgradeServer } from './server.js';

const FIRST_USERS = ['supervisor', 'inspector', 'operator', 'supervisor2'];
const STEPS = 180;
const AHEAD_AT_MOST = 9 * 60_000;
const DAY = 86_400_000;

// By name, since each release has its own class.
const isExpected = (error) => error.name === 'Refusal' || error instanceof Killed;

// A save is whatever reached the phone's queue, even if the app died before it could say so.
function trackSaves(world, phone) {
  for (const change of phone.changes()) {
    if (!world.saved.has(change.id)) {
      world.saved.set(change.id, {
        ...change,
        payload: JSON.parse(change.payload),
        saw: JSON.parse(change.saw ?? null),
      });
    }
  }
}

// A refusal on the spot is an honest answer. Anything else is a fault.
async function attempt(world, phone, action) {
  const inReview = phone.changes().filter(({ state }) => state === 'review');
  try {
    await action();
  } catch (error) {
    if (!isExpected(error)) throw error;
  } finally {
    trackSaves(world, phone);
    const left = new Set(phone.changes().map(({ id }) => id));
    for (const { id } of inReview) if (!left.has(id)) world.reviewed.add(id);
  }
}

// An old app has no screen for a newer entity or field.
const asOldStore = (store) => ({
  ...store,
  find: async (entity, ...rest) =>
    firstRelease.ENTITIES.has(entity) ? store.find(entity, ...rest) : [],
});

function oldFields(entity, payload) {
  const [old, current] = [firstRelease.ENTITIES, ENTITIES].map(
    (all) => all.get(entity)?.fields ?? {},
  );
  return Object.fromEntries(
    Object.entries(payload).filter(([name]) => name in old || !(name in current)),
  );
}

const work = (world, phone) =>
  attempt(world, phone, async () => {
    const { dice } = world;
    const { user, isOld } = phone;
    if (!user || phone.accessEnded) return;
    const store = isOld ? asOldStore(phone.store) : phone.store;
    async function save(entity, op, payload) {
      const before = phone.changes().at(-1)?.position ?? 0;
      const record = await store.save(user, {
        entity,
        op,
        payload: isOld ? oldFields(entity, payload) : payload,
      });
      assert.ok(phone.changes().at(-1).position > before, 'a save that returned is in the queue');
      assert.equal(phone.changes().at(-1).authorId, user.id);
      return record;
    }
    const job = dice.pick(await store.find('job'));
    await dice.weighted(ACTIONS)({ dice, store, user, job, save });
  });

async function goThroughReview(world, phone) {
  const isTheirs = ({ state, authorId, senderId }) =>
    state === 'review' && [authorId, senderId].includes(phone.user.id);
  const change = world.dice.pick(phone.changes().filter(isTheirs));
  if (!change) return;
  const edits = change.code === 'duplicate_job_number' && { jobNumber: world.dice.id() };
  await attempt(world, phone, () =>
    world.dice.chance(75)
      ? phone.store.applyAgain(phone.user, change.id, edits)
      : phone.store.discard(change.id),
  );
}

const unsent = (phone) => phone.changes().filter(({ state }) => ['queued', 'sent'].includes(state));

async function actForAbsent(world, phone) {
  const { dice } = world;
  const { authorId } =
    dice.pick(unsent(phone).filter((one) => one.authorId !== phone.user.id)) ?? {};
  if (!authorId || phone.isOld) return;
  const theirs = unsent(phone).filter((one) => one.authorId === authorId);
  const how = dice.chance(80) ? 'sendFor' : 'discardFor';
  await attempt(world, phone, async () => {
    await phone.store[how](phone.user, authorId);
    world.happened.add(how);
    if (how === 'discardFor') for (const { id } of theirs) world.discarded.add(id);
  });
}

// The first supervisor keeps their role, as a site always has one.
async function setAccess(world, { who, role }, given) {
  const user = world.server.db.updateTable('users').where('email', '=', emailOf(who));
  await user.set({ role: given || who === 'supervisor' ? role : null }).execute();
}

async function signIn(world, phone) {
  const shared = !phone.isOld && world.dice.chance(50);
  await phone.signIn(world.dice.pick(STAFF).who, { shared });
  if (shared) world.happened.add('severalSessions');
  // With no role there is nothing to do but to hand the phone on.
  if (!phone.user.role) phone.user = null;
}

async function sync(phone, how) {
  await phone.sync(how).catch((error) => isExpected(error) || Promise.reject(error));
  const { error } = phone.state;
  if (error && !isExpected(error)) throw error;
}

const EVENTS = [
  [90, work],
  [50, (world, phone) => sync(phone, { force: world.dice.chance(40) })],
  [8, goThroughReview],
  [6, (world, phone) => phone.killDuring(() => work(world, phone))],
  [8, (world, phone) => phone.killDuring(() => sync(phone))],
  [8, (world, phone) => (phone.online = world.dice.chance(60))],
  [8, (world, phone) => phone.online && signIn(world, phone)],
  [8, actForAbsent],
  [3, (world) => setAccess(world, world.dice.pick(STAFF), world.dice.chance(60))],
  [3, (world, phone) => phone.isOld && phone.upgrade()],
  [3, upgradeServer],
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
  [1, (world) => world.backup && restore(world)],
];

// The network heals and all is upgraded. Everyone returns to each phone that they used, or a
// supervisor sends their work for them.
async function calmDown(world) {
  world.calm = true;
  for (const deliver of world.stragglers) await deliver();
  await upgradeServer(world);
  for (const phone of world.phones.filter(({ isOld }) => isOld)) await phone.upgrade();
  for (const person of STAFF) await setAccess(world, person, true);
  for (const phone of world.phones) {
    phone.online = true;
    await sync(await phone.signIn('supervisor'));
  }
  for (let round = 0; world.phones.some((phone) => unsent(phone).length > 0); round += 1) {
    assert.ok(round < 60, 'the queues never emptied');
    if (round > 5) world.time += 2 * DAY;
    for (const phone of world.phones) {
      for (const authorId of new Set(unsent(phone).map((change) => change.authorId))) {
        const absent = world.dice.chance(30);
        await phone.signIn(absent ? 'supervisor' : world.staff.get(authorId));
        if (absent) await phone.store.sendFor(phone.user, authorId);
        await sync(phone);
      }
    }
  }
  for (const phone of world.phones) await sync(phone);
}

async function openWorld(seed, idempotent) {
  const dice = createDice(seed);
  const world = {
    dice,
    time: Date.UTC(2027, 0, 6),
    saved: new Map(),
    applied: new Set(),
    reviewed: new Set(),
    discarded: new Set(),
    // Changes that a wrong clock dated ahead of the server's.
    early: new Set(),
    happened: new Set(),
    stragglers: [],
    phones: [],
    // Errors thrown inside a request would look like a lost connection, so they are collected.
    faults: [],
    meanwhile: () =>
      work(world, world.dice.pick(world.phones)).catch((error) => world.faults.push(error)),
    async observe(deliver, { url, payload }) {
      const changes = url === '/changes' ? JSON.parse(payload).changes : [];
      const isAhead = (instant) => Date.parse(instant) > world.time + AHEAD_AT_MOST;
      for (const { id, at, seenAt } of changes)
        if (isAhead(at) || isAhead(seenAt)) world.early.add(id);
      if (changes.length > 0 && !idempotent) {
        const ids = changes.map(({ id }) => id);
        await world.server.db.deleteFrom('outcomes').where('id', 'in', ids).execute();
      }
      const reply = await deliver();
      if (reply.status === 403) world.happened.add('noAccess');
      if (reply.status >= 500) world.faults.push(reply.data);
      const results = (url === '/changes' && JSON.parse(reply.data).results) || [];
      for (const { id, status } of results) if (status < 300) world.applied.add(id);
      return reply;
    },
  };
  const mixed = dice.chance(50) && Boolean(firstRelease);
  if (mixed) world.happened.add('mixedReleases');
  world.server = await openServer(world, mixed && dice.chance(50));
  const people = await world.server.db.selectFrom('users').select(['id', 'email']).execute();
  world.staff = new Map(people.map(({ id, email }) => [id, email.split('@')[0]]));
  for (const who of FIRST_USERS) {
    const phone = await openPhone(world, { isOld: mixed && dice.chance(60) });
    world.phones.push(await phone.signIn(who));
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
      if (phone.user && !phone.accessEnded) await dice.weighted(EVENTS)(world, phone);
      else await signIn(world, Object.assign(phone, { online: true }));
    }
    await calmDown(world);
    assert.deepEqual(world.faults, []);
    await audit(world);
    const applied = [...world.applied].map((id) => world.saved.get(id));
    return { saved: world.saved.size, applied, happened: world.happened };
  } catch (error) {
    error.message = `Seed ${seed}: ${error.message}`;
    throw error;
  } finally {
    await world.server.close();
    await world.server.db.destroy();
    for (const { sqlite } of world.phones) sqlite.database.close();
  }
}
