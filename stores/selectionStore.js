// Which jobs the Jobs list shows, and which are ticked. Both stay while other screens come and go.
import { create } from 'zustand';
import { jobsWords } from '../locales/jobs.js';
import { showToast } from './promptStore.js';
import { useSession } from './sessionStore.js';

export const MOST_SELECTED = 2000;

/** With no `sort`, each filter has the order that suits it. */
export const NO_FILTERS = { search: '', show: 'active', stage: '', sort: null };

/** `ids` is a Set, or null while nobody is selecting. */
export const useSelection = create(() => ({ filters: NO_FILTERS, ids: null }));

export const filterJobs = (part) =>
  useSelection.setState(({ filters }) => ({ filters: { ...filters, ...part } }));

export const endSelection = () => useSelection.setState({ ids: null });

function tick(jobIds) {
  const ids = new Set(jobIds);
  if (ids.size <= MOST_SELECTED) useSelection.setState({ ids });
  else showToast(jobsWords.tooMany(MOST_SELECTED), { tone: 'warning' });
}

/** Ticks just these, and clears the filters that could hide them. */
export function selectJobs(jobIds) {
  filterJobs(NO_FILTERS);
  tick(jobIds);
}

const selected = () => [...(useSelection.getState().ids ?? [])];

/** With none, it only begins selecting. */
export const selectMore = (jobIds = []) => tick([...selected(), ...jobIds]);

export function toggleJob(id) {
  const ids = selected();
  tick(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
}

useSession.subscribe(({ user }, before) => {
  if (user?.id === before.user?.id && user?.role === before.user?.role) return;
  useSelection.setState(useSelection.getInitialState());
});
