// What the app's frame shows of sync.
import { useQueue } from '../stores/queueStore.js';
import { useSession } from '../stores/sessionStore.js';

export function useOutOfReach() {
  const working = useSession(({ shift }) => Boolean(shift));
  return useQueue(({ reachable }) => !reachable) && working;
}

/** From 0 to 1 while the phone holds only part of the shop, and otherwise null. */
export const useShareArrived = () =>
  useQueue(({ progress, lastSyncAt }) => progress ?? (lastSyncAt ? null : 0));

/** The count for the Profile tab's badge, or undefined when nothing needs attention. */
export const useAttentionBadge = () => useQueue(({ review, stuck }) => review + stuck) || undefined;
