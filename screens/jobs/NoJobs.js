// An empty Jobs list. It says that there are none only once the server has said so.
import { StyleSheet } from 'react-native';
import { Button, EmptyState, ErrorState } from '../../components/kit/index.js';
import { useAllArrived } from '../../hooks/useQueueState.js';
import { jobsWords as words } from '../../locales/jobs.js';
import { useQueue } from '../../stores/queueStore.js';
import { syncNow } from '../../stores/fetching.js';
import { filterJobs, NO_FILTERS, useSelection } from '../../stores/selectionStore.js';
import { Arrival } from './Arrival.js';

/** `actions` are a supervisor's, who can add jobs even before the first sync. */
export function NoJobs({ actions }) {
  const { reachable, error } = useQueue();
  const whole = useAllArrived();
  const buttons = actions.map(({ name, icon, run }, n) => (
    <Button
      key={name}
      title={name}
      icon={icon}
      variant={n === 0 ? 'primary' : 'secondary'}
      onPress={() => run()}
      style={[styles.action, n === 0 && styles.first]}
    />
  ));
  if (whole) {
    const message = words.noneHelp[actions.length > 0 ? 'supervisor' : 'others'];
    return (
      <EmptyState icon="albums-outline" title={words.none} message={message}>
        {buttons}
      </EmptyState>
    );
  }
  if (error) return <ErrorState title={words.neverSynced} error={error} onRetry={syncNow} />;
  if (reachable) {
    return (
      <EmptyState icon="cloud-download-outline" title={words.onTheWay} message={words.onTheWayHelp}>
        <Arrival style={styles.arrival} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={words.neverSynced}
      message={words.neverSyncedHelp}
    >
      {buttons}
    </EmptyState>
  );
}

export function NoMatch() {
  const onClear = () => filterJobs(NO_FILTERS);
  const { search, show, stage } = useSelection((state) => state.filters);
  const whole = useAllArrived();
  if (whole && !search && !stage && show in words.allClear) {
    return <EmptyState icon="checkmark-done-circle-outline" title={words.allClear[show]} />;
  }
  return (
    <EmptyState
      icon="search-outline"
      title={whole ? words.noMatch : words.noMatchYet}
      message={whole ? words.noMatchHelp : words.noMatchYetHelp}
      action={{ title: words.clearFilters, variant: 'secondary', onPress: onClear }}
    />
  );
}

const styles = StyleSheet.create({
  action: { minWidth: 220 },
  first: { marginTop: 12 },
  arrival: { width: '100%', maxWidth: 340, marginTop: 12 },
});
