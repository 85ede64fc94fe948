// A site's store on this device, and the sync that runs for all its people, whoever holds the phone.
import { createStore } from 'zustand';
import { deviceId, deviceName, RELEASE } from '../services/device/thisDevice.js';
import { openSiteStore } from '../services/sqlite/siteStore.js';
import { readPlace } from '../services/store/place.js';
import { releaseAgainst } from '../services/sync/contact.js';
import { createReporter } from '../services/sync/deviceReport.js';
import { watchDevice } from '../services/sync/triggers.js';
import { createSync } from '../services/sync/worker.js';

// By site. The last worker's final request must land before the next one starts.
const lastStopped = new Map();

async function firstState(store) {
  const { syncedAt = null, serverStep, hasActive } = await store.connection.read(readPlace);
  return {
    lastSyncAt: syncedAt,
    hasActive: Boolean(hasActive || syncedAt),
    release: releaseAgainst(serverStep),
    clockError: store.clock.error(),
  };
}

/** `people` and the other handlers are createSync's. `state` holds what the worker last said. */
export async function startSiteSync(siteId, { people, onDamage, ...handlers }) {
  let stopped = false;
  const store = await openSiteStore(siteId, () => stopped || onDamage());
  const state = createStore(() => ({}));
  state.setState(await firstState(store));
  // By user, the refusals that they have not been told of.
  const refusals = createStore(() => ({}));

  const report = createReporter({
    people,
    deviceId,
    async describe() {
      const { others: unsent } = await store.countUnsent('nobody');
      return { name: deviceName(), release: RELEASE, unsent };
    },
  });
  const worker = createSync({
    ...handlers,
    store,
    people,
    isOnline: () => device.isOnline(),
    onState(news) {
      state.setState(news);
      if (news.reachable && !news.error && !stopped) report();
    },
    onRefused: (refused, userId) => refusals.setState({ [userId]: refused }),
  });
  const turn = lastStopped.get(siteId) ?? Promise.resolve();
  const sync = { run: (options) => turn.then(() => worker.run(options)) };
  const device = watchDevice(sync.run);

  return {
    store,
    sync,
    state,
    refusals,
    people,
    stop() {
      stopped = true;
      device.stop();
      lastStopped.set(siteId, Promise.all([turn, worker.stop()]));
    },
  };
}

/** For someone whose role was taken away, unless `isBack()` by the time that the store is free. */
export async function endAccess({ id, siteId }, isBack) {
  await lastStopped.get(siteId);
  const store = await openSiteStore(siteId);
  if (!isBack()) await store.endAccess(id);
}
