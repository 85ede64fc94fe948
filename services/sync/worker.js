// The one sync worker of a site's store. It pushes for each person, pulls, and goes round again if asked meanwhile.
import { Unreachable } from '../api/client.js';
import { createBackOff } from './backOff.js';
import { createLeftWorkCheck } from './leftWork.js';
import { pullPage } from './pull.js';
import { push } from './push.js';

// `people()` answers the { userId, api } of everyone whose queue may go out. The first one pulls.
// `onState` is given any of { syncing, reachable, progress, lastSyncAt, error, release, clockError }.
// `onUser` is given a user as the server now has them, and `onAccessEnded` a user's id.
export function createSync({
  people,
  isOnline = () => true,
  onState = () => {},
  ticks = () => performance.now(),
  ...session
}) {
  const link = { ...session, isOnline, onState, ticks, stopped: false };
  // One each, so that nobody waits out a colleague's failures.
  const backOffs = new Map();
  const checkLeftWork = createLeftWorkCheck();
  let running = null;
  let again = false;
  let reachable = true;

  function speakFor({ userId, api }) {
    if (!backOffs.has(userId)) backOffs.set(userId, createBackOff(ticks));
    return Object.assign(link, { userId, api, backOff: backOffs.get(userId) });
  }
  const endBackOffs = () => backOffs.forEach((backOff) => backOff.reset());

  async function pushForAll() {
    let anySent = false;
    for (const person of people()) {
      const { ready, sent } = await push(speakFor(person));
      if (!ready) return false;
      anySent ||= sent;
    }
    // One person's change may have been waiting for another's.
    return anySent && people().length > 1 ? pushForAll() : true;
  }

  async function round() {
    const stepBefore = link.serverStep;
    const present = people();
    if (present.length > 0) {
      await checkLeftWork(
        speakFor(present[0]),
        present.map(({ userId }) => userId),
      );
    }
    const pushed = await pushForAll();
    const [puller] = people();
    if (link.stopped || !puller) return;
    const progress = await pullPage(speakFor(puller));
    if (!pushed && link.serverStep !== stepBefore) again = true;
    // Pushing between pages lets a save through during a long first sync.
    if (progress < 1) again = true;
    if (!reachable) {
      endBackOffs();
      again = true;
    }
    reachable = true;
    const caughtUp = progress === 1 && { lastSyncAt: new Date(link.store.now()).toISOString() };
    onState({ reachable, error: null, progress: caughtUp ? null : progress, ...caughtUp });
  }

  function onFailure(error) {
    if (error.code === 'no_role') link.onAccessEnded?.(link.userId);
    // Someone who was turned away has left the list, and the others carry on.
    if (link.api && !people().some(({ api }) => api === link.api)) {
      link.api = null;
      again = true;
      return;
    }
    reachable = !(error instanceof Unreachable);
    onState({ reachable, error: reachable ? error : null });
  }

  async function work() {
    onState({ syncing: true });
    while (again && !link.stopped) {
      again = false;
      try {
        await round();
      } catch (error) {
        onFailure(error);
      }
    }
    running = null;
    onState({ syncing: false });
  }

  return {
    // Never rejects. `force` ends every back-off, as "Sync now" and a reconnection do.
    run({ force = false } = {}) {
      if (link.stopped) return Promise.resolve();
      if (force) endBackOffs();
      again = true;
      return (running ??= work());
    },
    stop() {
      link.stopped = true;
      return running;
    },
  };
}
