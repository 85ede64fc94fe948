// The jobs ticked in the Jobs list. They stay ticked while other screens open and close.
import { create } from 'zustand';
import { jobsWords } from '../locales/jobs.js';
import { showToast } from './promptStore.js';
import { useSession } from './sessionStore.js';

export const MOST_SELECTED = 2000;

/** `ids` is a Set, or null while nobody is selecting. */
export const useSelection = create(() => ({ ids: null }));

export const endSelection = () => useSelection.setState({ ids: null });

/** Ticks just these. With none, it only begins selecting. */
export function selectJobs(jobIds = []) {
  const ids = new Set(jobIds);
  if (ids.size <= MOST_SELECTED) useSelection.setState({ ids });
  else showToast(jobsWords.tooMany(MOST_SELECTED), { tone: 'warning' });
}

const selected = () => [...(useSelection.getState().ids ?? [])];

export const selectMore = (jobIds) => selectJobs([...selected(), ...jobIds]);

export function toggleJob(id) {
  const ids = selected();
  selectJobs(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
}

useSession.subscribe(({ user }, before) => {
  if (user?.id !== before.user?.id || user?.role !== before.user?.role) endSelection();
});
