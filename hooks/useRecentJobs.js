// The jobs that the signed-in person opened last on this phone.
import { useEffect } from 'react';
import { refreshJob, remember } from '../stores/saving.js';
import { useLive } from './useLive.js';
import { useStore, useUser } from './useShop.js';

const MOST_RECENT = 6;
// Job Detail draws first, since it waits in the same queue for the store.
const SETTLE_MS = 300;

const keyOf = (userId) => `recent-jobs/${userId}`;

export function useRecentJobs() {
  const key = keyOf(useUser().id);
  const { data } = useLive(
    async (store) => {
      const ids = (await store.recall(key)) ?? [];
      return (await Promise.all(ids.map((id) => store.get('job', id)))).filter(Boolean);
    },
    [key],
  );
  return data ?? [];
}

/** For Job Detail: lists the job as recent, and asks the server what is new. */
export function useJobVisit(jobId) {
  const store = useStore();
  const key = keyOf(useUser().id);
  useEffect(() => {
    if (!store || !jobId) return undefined;
    const timer = setTimeout(async () => {
      refreshJob(jobId);
      try {
        const others = ((await store.recall(key)) ?? []).filter((id) => id !== jobId);
        await remember(key, [jobId, ...others].slice(0, MOST_RECENT));
      } catch {
        // A shortcut that could not be kept is no reason to interrupt the work.
      }
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [store, key, jobId]);
}
