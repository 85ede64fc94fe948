// The rows and counts of the Jobs list, read further as it is scrolled.
import { useState } from 'react';
import { useIsFocused } from 'expo-router';
import { useLive } from '../../hooks/useLive.js';
import { useQueue } from '../../stores/queueStore.js';
import { dayOf } from '../../utils/dates.js';

const PAGE = 30;

const USUAL_SORTS = {
  waiting: { by: 'readyAt' },
  overdue: { by: 'dueDate' },
  week: { by: 'dueDate' },
};

export const sortOf = ({ sort, show }) => sort ?? USUAL_SORTS[show];

/** The filters as the store takes them. */
export const askedOf = (filters, now) => ({ ...filters, sort: sortOf(filters), today: dayOf(now) });

export const isNarrowed = ({ search, show, stage }) =>
  Boolean(search || stage) || show !== 'active';

// Going on into the closed jobs keeps the place in the list. Any other change starts from the top.
const placeOf = (filters) =>
  JSON.stringify({ ...filters, show: filters.show === 'all' ? 'active' : filters.show });

/** As useLive. `data` also has the `filters` that it answers, and their `place`. */
export function useJobList(filters, now) {
  const paused = !useIsFocused();
  const place = placeOf(filters);
  const [read, setRead] = useState({});
  const limit = read.place === place ? read.limit : PAGE;
  const asked = askedOf(filters, now);

  const arriving = useQueue(({ progress }) => progress !== null) && !isNarrowed(filters);
  const hasActive = useQueue((queue) => queue.hasActive);
  const { data: soFar } = useLive((store) => store.countJobs(asked), [asked.today], {
    paused: paused || !arriving,
    patient: true,
  });
  // Each page of a long sync brings other jobs, which would replace the rows under a finger.
  const still = arriving && soFar?.total >= PAGE;
  const list = useLive(
    async (store) => ({ filters, place, limit, ...(await store.jobList({ ...asked, limit })) }),
    [asked, limit, hasActive],
    { paused, still, patient: arriving },
  );
  const { data } = list;
  const isWhole = Boolean(data) && data.jobs.length < data.limit;
  return {
    ...list,
    data: data && { ...data, isWhole, ...(still && { counts: soFar }) },
    readMore: () => !list.loading && !isWhole && setRead({ place, limit: 2 * limit }),
  };
}
