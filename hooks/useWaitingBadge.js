// How many jobs wait for inspection, for the Jobs tab of those who can inspect.
import { useIsFocused } from 'expo-router';
import { INSPECTORS } from '../domain/roles.js';
import { useQueue } from '../stores/queueStore.js';
import { useLive } from './useLive.js';
import { useUser } from './useShop.js';

export function useWaitingBadge() {
  const inspects = INSPECTORS.includes(useUser().role);
  const syncing = useQueue(({ progress }) => progress !== null);
  const paused = !useIsFocused() || !inspects || syncing;
  const { data } = useLive((store) => store.countWaiting(), [], { paused });
  return (inspects && data) || undefined;
}
