// A phone's filters: search, stage and a row of pills, and the line that counts and sorts the list.
import { StyleSheet } from 'react-native';
import { askToChoose, Button, Inline, Pills, Type } from '../../components/kit/index.js';
import { useUser } from '../../hooks/useShop.js';
import { jobsWords as words } from '../../locales/jobs.js';
import { stageNames } from '../../locales/workflow.js';
import { filterJobs } from '../../stores/selectionStore.js';
import { chooseShow, shownOption, showOptions, stageOptions } from './filterOptions.js';
import { sortOf } from './useJobList.js';

const SORTS = ['createdAt', 'dueDate', 'atStageSince', 'jobNumber'];

const placeOf = ({ value }) => ({ active: 0, waiting: 1 })[value] ?? 2;

export function JobFilters({ filters, counts, search }) {
  const chosen = shownOption(filters);
  const shows = showOptions(filters, counts).filter(
    ({ value, count, always }) => always || count !== 0 || value === chosen,
  );
  // A small phone has room for two pills, and an inspector's morning starts with what waits.
  if (useUser().role === 'inspector') shows.sort((a, b) => placeOf(a) - placeOf(b));

  async function chooseStage() {
    const options = stageOptions(counts).map((one) => ({ ...one, detail: words.jobs(one.count) }));
    const stage = await askToChoose({ title: words.stage, selected: filters.stage, options });
    if (stage !== null) filterJobs({ stage });
  }

  return (
    <>
      <Inline>
        {search}
        <Button
          compact
          icon="filter"
          title={words.stage}
          variant={filters.stage ? 'primary' : 'neutral'}
          onPress={chooseStage}
          style={styles.stage}
        />
      </Inline>
      <Pills label={words.show} options={shows} value={chosen} onChange={chooseShow} />
      {filters.stage ? (
        <Inline style={styles.atStage}>
          <Type variant="label" tone="muted" style={styles.grow}>
            {words.atStage(counts.total, stageNames[filters.stage])}
          </Type>
          <Button
            compact
            variant="plain"
            title={words.clear}
            onPress={() => filterJobs({ stage: '' })}
          />
        </Inline>
      ) : null}
    </>
  );
}

/** Heads the list, and scrolls away with it. `children` go at its end. */
export function SortLine({ filters, children }) {
  const by = sortOf(filters)?.by ?? SORTS[0];
  async function chooseSort() {
    const sorts = filters.show === 'waiting' ? ['readyAt', ...SORTS] : SORTS;
    const options = sorts.map((value) => ({ value, label: words.sorts[value] }));
    const wanted = await askToChoose({ title: words.sortBy, selected: by, options });
    if (wanted)
      filterJobs({ sort: wanted === 'readyAt' ? null : { by: wanted, down: wanted === SORTS[0] } });
  }
  const name = words.sorts[by] ?? words.columns[by];
  return (
    <Inline spread style={styles.sortLine}>
      <Button
        compact
        variant="plain"
        icon="swap-vertical"
        title={name}
        label={words.sortedBy(name)}
        onPress={chooseSort}
        style={styles.sort}
      />
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  stage: { alignSelf: 'stretch' },
  atStage: { marginVertical: -10, marginLeft: 4 },
  sortLine: { marginTop: -4, marginBottom: -8, marginHorizontal: -10 },
  sort: { flexShrink: 1 },
});
