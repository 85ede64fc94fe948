// The shop's jobs: cards on a phone, a table on a wide screen. Both have the same filters and actions.
import { StyleSheet } from 'react-native';
import {
  Button,
  ErrorState,
  IconButton,
  Inline,
  LoadingState,
  Screen,
  SearchField,
} from '../../components/kit/index.js';
import { LIMITS } from '../../domain/limits.js';
import { useNow } from '../../hooks/useNow.js';
import { useRoom } from '../../hooks/useRoom.js';
import { useStore, useUser } from '../../hooks/useShop.js';
import { jobsWords as words } from '../../locales/jobs.js';
import {
  endSelection,
  filterJobs,
  MOST_SELECTED,
  selectMore,
  useSelection,
} from '../../stores/selectionStore.js';
import { NEW_JOB_ACTIONS, openTo, SELECTION_ACTIONS } from './jobActions.js';
import { JobBoard } from './JobBoard.js';
import { JobCards } from './JobCards.js';
import { NoJobs } from './NoJobs.js';
import { SelectionBar } from './SelectionBar.js';
import { askedOf, isNarrowed, useJobList } from './useJobList.js';
import { useOpening } from './useOpening.js';

// The main one comes last, at the edge. A phone's header has room to name only that one.
function NewJobButtons({ actions, desk }) {
  const buttons = actions.map(({ name, icon, run }, n) =>
    n === 0 || desk ? (
      <Button
        key={name}
        compact
        variant={n === 0 ? 'primary' : 'secondary'}
        icon={icon}
        title={name}
        onPress={() => run()}
      />
    ) : (
      <IconButton key={name} icon={icon} label={name} onPress={() => run()} />
    ),
  );
  return buttons.reverse();
}

export function JobsTab() {
  const [store, user, now] = [useStore(), useUser(), useNow()];
  const { desk } = useRoom();
  const { filters, ids } = useSelection();
  const { data: list, error, retry, readMore } = useJobList(filters, now);
  const { search: field, submit, press, close, openId, cursor } = useOpening(list, desk);
  const [adding, tools] = [NEW_JOB_ACTIONS, SELECTION_ACTIONS].map((all) => openTo(user, all));
  const hasList =
    Boolean(list) && (list.jobs.length > 0 || [filters, list.filters].some(isNarrowed));

  async function selectAll() {
    // One past the limit, so that too many are refused and not cut short.
    const asked = { ...askedOf(list.filters, now), show: list.show, limit: MOST_SELECTED + 1 };
    selectMore((await store.listJobs(asked)).map(({ id }) => id));
  }

  const search = (
    <SearchField
      ref={field}
      label={words.search}
      value={filters.search}
      maxLength={LIMITS.shortText}
      onChangeText={(text) => filterJobs({ search: text })}
      // A scanner types faster than the screen draws, so the field's own text is the true one.
      onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
      blurOnSubmit={!desk}
      style={desk ? styles.deskSearch : styles.search}
    />
  );

  function body() {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (!list) return <LoadingState />;
    if (!hasList) return <NoJobs actions={adding} />;
    const selection = { ids, allowed: tools.length > 0, selectAll };
    const shared = { list, filters, now, selection, readMore, onPress: press };
    if (!desk) return <JobCards {...shared} search={search} />;
    return <JobBoard {...shared} {...{ openId, cursor }} onClose={close} />;
  }

  const actions = (
    <Inline gap={desk ? 8 : 4}>
      {desk && hasList && search}
      {ids ? (
        <Button
          compact
          variant="neutral"
          title={words.done}
          label={words.endSelection}
          onPress={endSelection}
        />
      ) : (
        hasList && <NewJobButtons actions={adding} desk={desk} />
      )}
    </Inline>
  );

  return (
    <Screen
      tab
      wide={desk}
      scroll={false}
      title={ids ? words.selected(ids.size) : words.title}
      actions={actions}
      footer={ids && <SelectionBar actions={tools} ids={ids} />}
    >
      {body()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  deskSearch: { width: 340 },
});
