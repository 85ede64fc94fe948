// How sync stands: what is waiting, and whether the server answers.
import { create } from 'zustand';

export const IDLE_QUEUE = {
  // The signed-in person's changes, and those that colleagues left on this phone.
  queued: 0,
  stuck: 0,
  review: 0,
  others: 0,
  reachable: true,
  syncing: false,
  // From 0 to 1 while a sync takes several pages; otherwise null.
  progress: null,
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
