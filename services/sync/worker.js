// The one sync worker of a session. It pushes, pulls, and goes round again if asked meanwhile.
import { Unreachable } from '../api/client.js';
import { createBackOff } from './backOff.js';
import { pullPage } from './pull.js';
import { push } from './push.js';

// `onState` is given any of { syncing, reachable, progress, lastSyncAt, error, release, clockError }.
// `onUser` is given the user as the server now has them.
export function createSync({
  isOnline = () => true,
  onState = () => {},
  ticks = () => performance.now(),
  ...session
}) {
  const link = {
    ...session,
    isOnline,
    onState,
    ticks,
    backOff: createBackOff(ticks),
    stopped: false,
  };
  let running = null;
  let again = false;
  let reachable = true;

  async function round() {
    const stepBefore = link.serverStep;
    const pushed = await push(link);
    if (link.stopped) return;
    const progress = await pullPage(link);
    if (!pushed && link.serverStep !== stepBefore) again = true;
    // Pushing between pages lets a save through during a long first sync.
    if (progress < 1) again = true;
    if (!reachable) {
      link.backOff.reset();
      again = true;
    }
    reachable = true;
    const caughtUp = progress === 1 && { lastSyncAt: new Date(link.store.now()).toISOString() };
    onState({ reachable, error: null, progress: caughtUp ? null : progress, ...caughtUp });
  }

  async function work() {
    onState({ syncing: true });
    while (again && !link.stopped) {
      again = false;
      try {
        await round();
      } catch (error) {
        if (error.code === 'no_role') link.onAccessEnded?.();
        reachable = !(error instanceof Unreachable);
        onState({ reachable, error: reachable ? error : null });
      }
    }
    running = null;
    onState({ syncing: false });
  }

  return {
    // Never rejects. `force` ends every back-off, as "Sync now" and a reconnection do.
    run({ force = false } = {}) {
      if (link.stopped) return Promise.resolve();
      if (force) link.backOff.reset();
      again = true;
      return (running ??= work());
    },
    stop() {
      link.stopped = true;
      return running;
    },
  };
}
