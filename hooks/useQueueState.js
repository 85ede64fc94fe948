// What the app's frame shows of sync.
import { activeArrived, allArrived, shareArrived, useQueue } from '../stores/queueStore.js';
import { useSession } from '../stores/sessionStore.js';

export function useOutOfReach() {
  const working = useSession(({ shift }) => Boolean(shift));
  return useQueue(({ reachable }) => !reachable) && working;
}

export const useShareArrived = () => useQueue(shareArrived);

export const useAllArrived = () => useQueue(allArrived);

export const useActiveArrived = () => useQueue(activeArrived);

/** The count for the Profile tab's badge, or undefined when nothing needs attention. */
export const useAttentionBadge = () =>
  useQueue(
    ({ review, stuck, blocked, release }) => review + stuck + blocked + Number(release === 'ahead'),
  ) || undefined;
