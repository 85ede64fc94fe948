// Every job in the shop, with search and filters. A supervisor creates jobs and picks labels here.
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { router, useIsFocused } from 'expo-router';
import {
  Button,
  ErrorState,
  IconButton,
  Inline,
  LIST_PROPS,
  LoadingState,
  Screen,
} from '../../components/kit/index.js';
import { MOST_LABELS } from '../../constants/label.js';
import { SUPERVISORS } from '../../domain/roles.js';
import { useLive } from '../../hooks/useLive.js';
import { useStore, useUser } from '../../hooks/useShop.js';
import { jobsWords as words } from '../../locales/jobs.js';
import { useQueue } from '../../stores/queueStore.js';
import { jobPath } from '../job/paths.js';
import { Arrival } from './Arrival.js';
import { JobFilters, NO_FILTERS } from './JobFilters.js';
import { JobItem } from './JobItem.js';
import { NoJobs, NoMatch } from './NoJobs.js';
import { useLabelChoice } from './useLabelChoice.js';

const PAGE = 30;

const isNarrowed = (filters) => Object.values(filters).some(Boolean);
const open = (id) => router.navigate(jobPath(id));
const create = () => router.navigate('/job/new');

function LabelActions({ choice, filters }) {
  const store = useStore();
  const selectAll = async () => {
    // One past the limit, so that too many are refused and not cut short.
    const jobs = await store.listJobs({ ...filters, limit: MOST_LABELS + 1 });
    choice.add(jobs.map(({ id }) => id));
  };
  return (
    <Inline>
      <Button variant="secondary" title={words.selectAll} onPress={selectAll} style={styles.half} />
      <Button
        icon="qr-code-outline"
        title={words.labels(choice.ids.length)}
        disabled={choice.ids.length === 0}
        onPress={choice.show}
        style={styles.half}
      />
    </Inline>
  );
}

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
  const supervisor = SUPERVISORS.includes(useUser().role);
  const [{ filters, limit }, setView] = useState({ filters: NO_FILTERS, limit: PAGE });
  const filter = (wanted) => setView({ filters: wanted, limit: PAGE });
  const choice = useLabelChoice();

  const list = useJobList(filters, limit);
  const { jobs = [], counts, filters: shown = NO_FILTERS } = list.data ?? {};
  const hasList = [filters, shown].some(isNarrowed) || jobs.length > 0;

  const renderItem = ({ item }) => (
    <JobItem
      job={item}
      chosen={choice.ids?.includes(item.id)}
      onPress={choice.ids ? choice.toggle : open}
      onLongPress={supervisor ? choice.toggle : undefined}
    />
  );

  function body() {
    if (list.error) return <ErrorState error={list.error} onRetry={list.retry} />;
    if (!list.data) return <LoadingState />;
    if (!hasList) return <NoJobs onCreate={supervisor ? create : undefined} />;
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

  const actions = choice.ids ? (
    <Button compact variant="neutral" title={words.cancel} onPress={choice.cancel} />
  ) : (
    <>
      <IconButton icon="print-outline" label={words.select} onPress={() => choice.add([])} />
      <Button compact icon="add" title={words.create} onPress={create} />
    </>
  );

  return (
    <Screen
      tab
      scroll={false}
      title={choice.ids ? words.selected(choice.ids.length) : words.title}
      actions={supervisor && (hasList || choice.ids) && actions}
      footer={choice.ids && <LabelActions choice={choice} filters={filters} />}
    >
      {body()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
