// One person's time at the phone: how their own work stands, shown from their site's sync.
import { deviceWords } from '../locales/profile.js';
import { RESCUE_REPORT } from '../services/store/rescue.js';
import { followClock } from '../utils/shopClock.js';
import { IDLE_QUEUE, useQueue } from './queueStore.js';
import { warn, warnOfNews, warnOfRefusal } from './queueToasts.js';

/** It waits for nothing, so that changing person is instant. */
export function startShift(site, { user, api }) {
  const { store, sync, state, refusals } = site;
  let ended = false;
  followClock(store.now);
  useQueue.setState({ ...IDLE_QUEUE, ...state.getState() });

  function tellOfRefusals({ [user.id]: refused }) {
    if (!refused) return;
    refusals.setState({ [user.id]: null });
    warnOfRefusal(refused);
  }
  tellOfRefusals(refusals.getState());
  store.recall(RESCUE_REPORT).then(
    (rescue) => rescue && !ended && warn(deviceWords.rebuilt),
    () => {},
  );

  async function count(reader) {
    const counts = await reader.countUnsent(user.id);
    const mixed = counts.queued > 0 && counts.others > 0;
    const present = site.people().map(({ userId }) => userId);
    return { ...counts, blocked: mixed ? await reader.countBlocked(user.id, present) : 0 };
  }
  const startCounting = () => store.watch(count, ({ data }) => useQueue.setState({ ...data }));
  let stopCounting = startCounting();
  const stops = [
    useQueue.subscribe(warnOfNews),
    state.subscribe((news) => useQueue.setState(news)),
    refusals.subscribe(tellOfRefusals),
    () => stopCounting(),
  ];

  return {
    site,
    store,
    api,
    sync,
    // Work that builds on a colleague's is held up from the moment that their session ends.
    recount() {
      stopCounting();
      stopCounting = startCounting();
    },
    end() {
      ended = true;
      stops.forEach((stop) => stop());
    },
  };
}
