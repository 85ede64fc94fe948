// One person's time at the phone: their site's store, and the sync that runs in their name.
import { router } from 'expo-router';
import { showToast } from './promptStore.js';
import { reviewWords } from '../locales/profile.js';
import { openSiteStore } from '../services/sqlite/siteStore.js';
import { readPlace } from '../services/store/place.js';
import { releaseAgainst } from '../services/sync/contact.js';
import { watchDevice } from '../services/sync/triggers.js';
import { createSync } from '../services/sync/worker.js';
import { followClock } from '../utils/shopClock.js';
import { IDLE_QUEUE, useQueue } from './queueStore.js';

const REVIEW = {
  label: reviewWords.review,
  onPress: () => {
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/profile');
  },
};

// The last shift's final request must land before the next worker starts.
let lastShiftEnded = Promise.resolve();

export async function startShift({ user, api, onUser, onDamage }) {
  let ended = false;
  const store = await openSiteStore(user.siteId, () => ended || onDamage());
  // On a full device this fails, and the records can still be read.
  await store.admit(user.id).catch(() => {});
  followClock(store.now);
  const report = (state) => ended || useQueue.setState(state);
  const { syncedAt = null, serverStep } = await store.connection.read(readPlace);
  report({
    ...IDLE_QUEUE,
    lastSyncAt: syncedAt,
    release: releaseAgainst(serverStep),
    clockError: store.clock.error(),
  });

  const worker = createSync({
    store,
    api,
    userId: user.id,
    isOnline: () => device.isOnline(),
    onState: report,
    onUser: (current) => ended || onUser(current),
    onAccessEnded: () => ended || onUser({ ...user, role: null }),
    onRefused: ([{ message }]) => showToast(message, { tone: 'warning', action: REVIEW }),
  });
  const turn = lastShiftEnded;
  const sync = { run: (options) => turn.then(() => worker.run(options)) };
  const device = watchDevice(sync.run);
  const stopCounting = store.watch(
    (reader) => reader.countUnsent(user.id),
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
      return (lastShiftEnded = Promise.all([turn, worker.stop()]));
    },
  };
}

/** For someone whose role was taken away. `ended` is their last shift's end, if they had one open. */
export async function endAccess(user, ended) {
  await ended;
  await (await openSiteStore(user.siteId)).endAccess(user.id);
}
