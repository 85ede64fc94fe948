// The jobs that the signed-in person opened last on this phone.
import { useEffect } from 'react';
import { useIsFocused } from 'expo-router';
import { refreshJob } from '../stores/fetching.js';
import { useLive } from './useLive.js';
import { useStore, useUser } from './useShop.js';

const MOST_RECENT = 6;
// Lets the screen read and draw before a write to disk and a request.
const VISIT_DELAY_MS = 250;

const keyOf = (userId) => `recent-jobs/${userId}`;

async function putFirst(store, key, jobId) {
  const others = ((await store.recall(key)) ?? []).filter((id) => id !== jobId);
  await store.remember(key, [jobId, ...others].slice(0, MOST_RECENT));
}

/** As useLive, with the jobs as `data`. */
export function useRecentJobs() {
  const key = keyOf(useUser().id);
  return useLive(
    async (store) => {
      const ids = (await store.recall(key)) ?? [];
      const jobs = await store.find('job', { id: ids });
      return ids.flatMap((id) => jobs.filter((job) => job.id === id));
    },
    [key],
    { paused: !useIsFocused() },
  );
}

/** For Job Detail: lists the job as recent, and asks the server what is new. */
export function useJobVisit(jobId) {
  const store = useStore();
  const key = keyOf(useUser().id);
  useEffect(() => {
    if (!store) return undefined;
    let listing = null;
    // A shortcut that could not be kept is no reason to interrupt the work.
    const list = () => (listing ??= putFirst(store, key, jobId).catch(() => {}));
    const timer = setTimeout(() => {
      refreshJob(jobId);
      list();
    }, VISIT_DELAY_MS);
    return () => {
      clearTimeout(timer);
      list();
    };
  }, [store, key, jobId]);
}
