// The refused change that a form was opened to put right, if any.
import { useLocalSearchParams } from 'expo-router';
import { targetOf } from '../domain/rules/changes.js';
import { isHandledBy } from '../services/store/pending.js';
import { intendedRecord } from '../services/store/review.js';
import { applyAgain } from '../stores/saving.js';
import { useLive } from './useLive.js';
import { useUser } from './useShop.js';

export const REVIEW_PARAM = 'refused';

async function readRefused(store, changeId, userId) {
  const change = (await store.unsent()).find(({ ids }) => ids?.includes(changeId));
  // A browser's Back button can lead the next person on a shared phone here.
  if (!change || !isHandledBy(change, userId)) return null;
  const { entity, id } = targetOf(change);
  const [current = null] = await store.find(entity, { id });
  return {
    ...change,
    current,
    record: intendedRecord(change, current),
    apply: (edits) => applyAgain(changeId, edits),
  };
}

/** Undefined while it loads, and null if there is none. `record` is what its author wanted. */
export function useRefusedChange() {
  const changeId = useLocalSearchParams()[REVIEW_PARAM];
  const { id } = useUser();
  const { data, loading } = useLive((store) => readRefused(store, changeId, id), [changeId, id], {
    paused: !changeId,
    still: true,
  });
  if (!changeId) return null;
  return loading ? undefined : (data ?? null);
}
