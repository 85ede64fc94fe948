// A phone with no screen: the real store, API client and sync worker, on Node's SQLite.
import { v7 } from 'uuid';
import { createApi } from '../../services/api/client.js';
import { openStore } from '../../services/store/openStore.js';
import { lookUpCard } from '../../services/sync/lookUp.js';
import { createSync } from '../../services/sync/worker.js';
import { openNodeSqlite } from './nodeSqlite.js';
import { emailOf } from './standIn.js';

export const NOTHING_WAITS = { queued: 0, stuck: 0, review: 0, others: 0 };

// Requests go into `device.server.app`, or over HTTP to `serverUrl`. Set `device.wire` to
// (deliver, request) => reply to lose, repeat or forge them, and `device.online` for airplane mode.
export async function openDevice(server, options = {}) {
  const { sqlite = openNodeSqlite(), newId = v7, now, ticks, serverUrl } = options;
  const device = { server, sqlite, online: true, wire: null, state: {}, refusals: [], user: null };
  let worker;
  // Each { userId, api } who is signed in. The one who holds the phone is first.
  let people = [];

  async function adapter({ method, url, params, data, headers }) {
    if (!device.online) throw new Error('offline');
    const request = { method, url, query: params, payload: data, headers: { ...headers } };
    async function deliver() {
      const reply = await device.server.app.inject(request);
      return { status: reply.statusCode, data: reply.body, headers: {} };
    }
    return device.wire ? device.wire(deliver, request) : deliver();
  }
  const apiWith = (session) =>
    createApi({ ...(serverUrl ? { serverUrl } : { adapter }), ...session });

  const leave = (id) => (people = people.filter(({ userId }) => userId !== id));

  function startWorker() {
    const { id } = device.user;
    const holds = () => device.api === api;
    const api = apiWith({
      tokens: device.tokens,
      onTokens: (tokens) => void (holds() && (device.tokens = tokens)),
      onExpired: () => void (holds() ? (device.user = null) : leave(id)),
    });
    device.api = api;
    people = [{ userId: id, api }, ...leave(id)];
    worker = createSync({
      store: device.store,
      people: () => people,
      ticks,
      isOnline: () => device.online,
      onState: (state) => Object.assign(device.state, state),
      onAccessEnded(userId) {
        if (userId === id) return void (device.accessEnded = device.store.endAccess(id));
        leave(userId);
        // A test may kill the app in the middle of this.
        device.store.endAccess(userId).catch(() => {});
      },
      onRefused: (results) => device.refusals.push(...results),
    });
  }

  return Object.assign(device, {
    store: await openStore(sqlite, { newId, now, ticks }),
    // `who` is a member of the stand-in's staff, or a session from POST /auth/verify.
    // If `shared`, those before them stay signed in.
    async signIn(who, { shared } = {}) {
      await worker?.stop();
      const { user, ...tokens } = who.token
        ? who
        : await apiWith().post('/auth/verify', { email: emailOf(who), code: '000000' });
      if (!shared) people = [];
      Object.assign(device, { user, tokens, accessEnded: null });
      if (user.role) await device.store.admit(user.id);
      startWorker();
      return device;
    },
    async restart() {
      await worker?.stop();
      device.store = await openStore(sqlite, { newId, now, ticks });
      if (device.user) startWorker();
    },
    sync: (how = { force: true }) => worker.run(how).then(() => device.accessEnded),
    save: (entity, op, payload) => device.store.save(device.user, { entity, op, payload }),
    findJob: async (wanted) =>
      (await lookUpCard({ store: device.store, api: device.api, sync: worker }, wanted)).job,
    counts: () => device.store.countUnsent(device.user.id),
  });
}
