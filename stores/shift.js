// One person's time at the phone: their site's store, and the sync that runs in their name.
import { deviceWords } from '../locales/profile.js';
import { openSiteStore } from '../services/sqlite/siteStore.js';
import { readPlace } from '../services/store/place.js';
import { RESCUE_REPORT } from '../services/store/rescue.js';
import { releaseAgainst } from '../services/sync/contact.js';
import { watchDevice } from '../services/sync/triggers.js';
import { createSync } from '../services/sync/worker.js';
import { followClock } from '../utils/shopClock.js';
import { IDLE_QUEUE, useQueue } from './queueStore.js';
import { warn, warnOfNews, warnOfRefusal } from './queueToasts.js';

// The last shift's final request must land before the next worker starts.
let lastShiftEnded = Promise.resolve();

export async function startShift({ user, api, onUser, onDamage }) {
  let ended = false;
  const store = await openSiteStore(user.siteId, () => ended || onDamage());
  // On a full device this fails, and the records can still be read.
  await store.admit(user.id).catch(() => {});
  followClock(store.now);
  const report = (state) => ended || useQueue.setState(state);
  const { syncedAt = null, serverStep, hasActive } = await store.connection.read(readPlace);
  report({
    ...IDLE_QUEUE,
    lastSyncAt: syncedAt,
    hasActive: Boolean(hasActive || syncedAt),
    release: releaseAgainst(serverStep),
    clockError: store.clock.error(),
  });

  const stopWarning = useQueue.subscribe(warnOfNews);
  if (await store.recall(RESCUE_REPORT)) warn(deviceWords.rebuilt);

  const worker = createSync({
    store,
    api,
    userId: user.id,
    isOnline: () => device.isOnline(),
    onState: report,
    onUser: (current) => ended || onUser(current),
    onAccessEnded: () => ended || onUser({ ...user, role: null }),
    onRefused: warnOfRefusal,
  });
  const turn = lastShiftEnded;
  const sync = { run: (options) => turn.then(() => worker.run(options)) };
  const device = watchDevice(sync.run);
  const stopCounting = store.watch(
    async (reader) => {
      const counts = await reader.countUnsent(user.id);
      const mixed = counts.queued > 0 && counts.others > 0;
      return { ...counts, blocked: mixed ? await reader.countBlocked(user.id) : 0 };
    },
    ({ data }) => report({ ...data }),
  );
  sync.run();

  return {
    store,
    api,
    sync,
    end() {
      ended = true;
      device.stop();
      stopCounting();
      stopWarning();
      return (lastShiftEnded = Promise.all([turn, worker.stop()]));
    },
  };
}

/** For someone whose role was taken away. `ended` is their last shift's end, if they had one open. */
export async function endAccess(user, ended) {
  await ended;
  await (await openSiteStore(user.siteId)).endAccess(user.id);
}
