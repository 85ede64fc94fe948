// A simulated phone: a real device with a wrong clock, a bad network, and an app that gets killed.
import { openDevice } from '../../support/device.js';
import { openNodeSqlite } from '../../support/nodeSqlite.js';
import { firstRelease } from '../../support/releases.js';

const HOUR = 3_600_000;

export class Killed extends Error {}

// After `fuse` more statements the app is dead: nothing further reaches the database.
function mortalSqlite() {
  const sqlite = openNodeSqlite();
  const mortal = { database: sqlite.database, fuse: Infinity };
  function burn() {
    if (mortal.fuse-- > 0) return;
    if (sqlite.database.inTransaction) sqlite.database.exec('ROLLBACK');
    throw new Killed();
  }
  for (const method of ['execAsync', 'runAsync', 'getAllAsync']) {
    mortal[method] = async (...args) => {
      burn();
      const result = await sqlite[method](...args);
      burn();
      return result;
    };
  }
  return mortal;
}

const forged = (status, data) => () => ({ status, data, headers: {} });
const FAULT = JSON.stringify({ code: 'server_error', message: 'Injected' });

async function lost() {
  throw new Error('lost');
}

function faultyWire(world) {
  const { dice } = world;
  const thenDo = (next) => async (deliver) => next(await deliver());
  const faults = [
    [60, (deliver) => deliver()],
    [6, lost],
    [10, thenDo(lost)],
    [4, forged(500, FAULT)],
    [3, thenDo(forged(503, FAULT))],
    [2, forged(429, FAULT)],
    [3, forged(200, '<html>Sign in to the guest Wi-Fi</html>')],
    [5, async (deliver) => (await Promise.all([deliver(), deliver()]))[1]],
    // Arrives long after the phone gave up on it.
    [3, (deliver) => lost(world.stragglers.push(deliver))],
    // Life goes on while the reply is on its way.
    [12, thenDo(async (reply) => (await world.meanwhile(), reply))],
  ];
  return (deliver, request) => {
    const observed = () => world.observe(deliver, request);
    return world.calm || request.url === '/auth/verify'
      ? observed()
      : dice.weighted(faults)(observed);
  };
}

const QUEUE = (isOld) => `SELECT * FROM ${isOld ? 'pendingChanges' : 'savedChanges'}`;

/** An `isOld` phone runs release 0.1.0, until `upgrade` puts another in its place. */
export async function openPhone(world, { isOld, sqlite = mortalSqlite(), clock = { skew: 0 } }) {
  const { dice } = world;
  const server = {
    get app() {
      return world.server.app;
    },
  };
  const phone = await (isOld ? firstRelease.openDevice : openDevice)(server, {
    sqlite,
    newId: dice.id,
    now: () => (world.time += 1) + clock.skew,
    ticks: () => world.time,
  });
  return Object.assign(phone, {
    isOld,
    wire: faultyWire(world),
    // Release 0.1.0 forgets what it sent when its clock is weeks out.
    setClockWrong() {
      const hours = dice.below(96) - 48;
      clock.skew = (isOld ? hours : dice.pick([hours, hours, 40 * 24, -7 * 365 * 24])) * HOUR;
    },
    async killDuring(action) {
      sqlite.fuse = dice.below(60);
      await action();
      sqlite.fuse = Infinity;
      await phone.restart();
    },
    changes: () => sqlite.database.prepare(QUEUE(isOld)).all(),
    async upgrade() {
      const next = await openPhone(world, { isOld: false, sqlite, clock });
      if (phone.user) await next.signIn({ user: phone.user, ...phone.tokens });
      return (world.phones[world.phones.indexOf(phone)] = next);
    },
  });
}
