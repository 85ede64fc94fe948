// Jobs on a phone or a narrow window: filters over a list of cards.
import { FlatList } from 'react-native';
import { Button, LIST_PROPS } from '../../components/kit/index.js';
import { jobsWords as words } from '../../locales/jobs.js';
import { selectMore, toggleJob } from '../../stores/selectionStore.js';
import { Arrival } from './Arrival.js';
import { ClosedInstead, ClosedToo, offersClosed } from './ClosedJobs.js';
import { JobFilters, SortLine } from './JobFilters.js';
import { JobItem } from './JobItem.js';
import { NoMatch } from './NoJobs.js';

export function JobCards({ list, filters, now, search, selection, onPress, readMore }) {
  const { ids, allowed, selectAll } = selection;
  const select = ids
    ? { title: words.selectAll, onPress: selectAll }
    : { title: words.select, label: words.selectJobs, onPress: () => selectMore() };
  const head = list.jobs.length > 0 && (
    <>
      <SortLine filters={filters}>
        {allowed && <Button compact variant="plain" {...select} />}
      </SortLine>
      <ClosedInstead list={list} />
    </>
  );
  return (
    <>
      <JobFilters {...{ filters, search }} counts={list.counts} />
      <Arrival />
      <FlatList
        {...LIST_PROPS}
        key={list.place}
        data={list.jobs}
        renderItem={({ item }) => (
          <JobItem
            {...{ now, onPress }}
            job={item}
            chosen={ids?.has(item.id)}
            onLongPress={allowed ? toggleJob : undefined}
          />
        )}
        initialNumToRender={6}
        // Rows are drawn two at a time and often, so that a slow phone keeps answering a finger.
        maxToRenderPerBatch={2}
        updateCellsBatchingPeriod={16}
        scrollEventThrottle={16}
        windowSize={5}
        onEndReached={readMore}
        ListHeaderComponent={head || null}
        ListFooterComponent={offersClosed(list) ? <ClosedToo list={list} /> : null}
        ListEmptyComponent={NoMatch}
      />
    </>
  );
}
