// One person's time at the phone: their site's store, and the sync that runs in their name.
import { router } from 'expo-router';
import { showToast } from './promptStore.js';
import { reviewWords } from '../locales/profile.js';
import { openSiteStore } from '../services/sqlite/siteStore.js';
import { readLastSync } from '../services/store/inbox.js';
import { watchDevice } from '../services/sync/triggers.js';
import { createSync } from '../services/sync/worker.js';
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

export async function startShift({ user, api, onUser }) {
  const store = await openSiteStore(user.siteId);
  let ended = false;
  const report = (state) => ended || useQueue.setState(state);
  report({ ...IDLE_QUEUE, lastSyncAt: await store.connection.read(readLastSync) });

  const worker = createSync({
    store,
    api,
    userId: user.id,
    isOnline: () => device.isOnline(),
    onState: report,
    onUser: (current) => ended || onUser(current),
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
      lastShiftEnded = Promise.all([turn, worker.stop()]);
    },
  };
}
