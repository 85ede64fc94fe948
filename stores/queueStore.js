// How sync stands: what is waiting, and whether the server answers.
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { create } from 'zustand';
import { deviceWords } from '../locales/profile.js';

const CLOCK_SLACK_MS = 5 * 60 * 1000;

export const IDLE_QUEUE = {
  // The signed-in person's changes, and those that colleagues left on this phone.
  queued: 0,
  stuck: 0,
  review: 0,
  others: 0,
  // Those of the queued that build on a colleague's unsent work.
  blocked: 0,
  reachable: true,
  syncing: false,
  // From 0 to 1 while a sync takes several pages; otherwise null.
  progress: null,
  // Whether Setup and every open job are here. Closed jobs follow them.
  hasActive: false,
  lastSyncAt: null,
  error: null,
  // 'ahead' of the server's release or 'behind' it; otherwise null.
  release: null,
  // How far this device's clock is ahead of the server's, in milliseconds.
  clockError: 0,
};

export const useQueue = create(() => IDLE_QUEUE);

/** From 0 to 1 while the phone holds only part of the shop, and otherwise null. */
export const shareArrived = ({ progress, lastSyncAt }) => progress ?? (lastSyncAt ? null : 0);

/** Until then, finding none of a thing on the phone does not show that the shop has none. */
export const allArrived = (queue) => shareArrived(queue) === null;

export const activeArrived = (queue) => queue.hasActive || allArrived(queue);

export const clockWarning = ({ clockError }) =>
  Math.abs(clockError) > CLOCK_SLACK_MS
    ? deviceWords.clock(formatDistanceStrict(0, clockError), clockError > 0)
    : null;
