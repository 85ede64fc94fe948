// Every job in the shop, with search and filters. A supervisor creates jobs and picks labels here.
import { useState } from 'react';
import { FlatList } from 'react-native';
import { router, useIsFocused } from 'expo-router';
import {
  Button,
  ErrorState,
  IconButton,
  LIST_PROPS,
  LoadingState,
  Screen,
} from '../../components/kit/index.js';
import { useLive } from '../../hooks/useLive.js';
import { useStore, useUser } from '../../hooks/useShop.js';
import { jobsWords as words } from '../../locales/jobs.js';
import { useQueue } from '../../stores/queueStore.js';
import {
  endSelection,
  MOST_SELECTED,
  selectJobs,
  selectMore,
  toggleJob,
  useSelection,
} from '../../stores/selectionStore.js';
import { jobPath } from '../job/paths.js';
import { Arrival } from './Arrival.js';
import { NEW_JOB_ACTIONS, openTo, SELECTION_ACTIONS } from './jobActions.js';
import { JobFilters, NO_FILTERS } from './JobFilters.js';
import { JobItem } from './JobItem.js';
import { NoJobs, NoMatch } from './NoJobs.js';
import { SelectionBar } from './SelectionBar.js';

const PAGE = 30;

const isNarrowed = (filters) => Object.values(filters).some(Boolean);
const open = (id) => router.navigate(jobPath(id));

function useJobList(filters, limit) {
  const paused = !useIsFocused();
  const arriving = useQueue(({ progress }) => progress !== null) && !isNarrowed(filters);
  const { data: soFar } = useLive((store) => store.countJobs(), [], {
    paused: paused || !arriving,
  });
  // Each page of a long sync brings newer jobs, which would replace the rows under a finger.
  const still = arriving && soFar?.total >= PAGE;
  const list = useLive(
    async (store) => ({ filters, ...(await store.jobList({ ...filters, limit })) }),
    [filters, limit],
    { paused, still },
  );
  return still && list.data ? { ...list, data: { ...list.data, counts: soFar } } : list;
}

export function JobsTab() {
  const [store, user] = [useStore(), useUser()];
  const [adding, tools] = [NEW_JOB_ACTIONS, SELECTION_ACTIONS].map((all) => openTo(user, all));
  const [{ filters, limit }, setView] = useState({ filters: NO_FILTERS, limit: PAGE });
  const filter = (wanted) => setView({ filters: wanted, limit: PAGE });
  const { ids } = useSelection();

  const list = useJobList(filters, limit);
  const { jobs = [], counts, filters: shown = NO_FILTERS } = list.data ?? {};
  const hasList = [filters, shown].some(isNarrowed) || jobs.length > 0;

  const renderItem = ({ item }) => (
    <JobItem
      job={item}
      chosen={ids?.has(item.id)}
      onPress={ids ? toggleJob : open}
      onLongPress={tools.length > 0 ? toggleJob : undefined}
    />
  );

  function body() {
    if (list.error) return <ErrorState error={list.error} onRetry={list.retry} />;
    if (!list.data) return <LoadingState />;
    if (!hasList) return <NoJobs actions={adding} />;
    return (
      <>
        <JobFilters filters={filters} counts={counts} onChange={filter} />
        <Arrival />
        <FlatList
          {...LIST_PROPS}
          // A new filter starts again from the top.
          key={JSON.stringify(shown)}
          data={jobs}
          renderItem={renderItem}
          initialNumToRender={6}
          // Rows are drawn a few at a time, so that a slow phone keeps answering a finger.
          maxToRenderPerBatch={4}
          windowSize={7}
          onEndReached={() => jobs.length === limit && setView({ filters, limit: limit + PAGE })}
          ListEmptyComponent={<NoMatch onClear={() => filter(NO_FILTERS)} />}
        />
      </>
    );
  }

  async function selectAll() {
    // One past the limit, so that too many are refused and not cut short.
    const all = await store.listJobs({ ...filters, limit: MOST_SELECTED + 1 });
    selectMore(all.map(({ id }) => id));
  }

  const [main, ...others] = adding;
  const actions = ids ? (
    <>
      <Button compact variant="secondary" title={words.selectAll} onPress={selectAll} />
      <IconButton icon="close" label={words.endSelection} onPress={endSelection} />
    </>
  ) : (
    <>
      {tools.length > 0 && (
        <IconButton
          icon="checkmark-circle-outline"
          label={words.select}
          onPress={() => selectJobs()}
        />
      )}
      {others.map(({ name, icon, run }) => (
        <IconButton key={name} icon={icon} label={name} onPress={() => run()} />
      ))}
      {main && <Button compact icon={main.icon} title={main.name} onPress={() => main.run()} />}
    </>
  );

  return (
    <Screen
      tab
      scroll={false}
      title={ids ? words.selected(ids.size) : words.title}
      actions={(hasList || ids) && actions}
      footer={ids && <SelectionBar actions={tools} ids={ids} />}
    >
      {body()}
    </Screen>
  );
}
