// An empty Jobs list. It says that there are none only once the server has said so.
import { StyleSheet } from 'react-native';
import { EmptyState, ErrorState } from '../../components/kit/index.js';
import { useAllArrived } from '../../hooks/useQueueState.js';
import { jobsWords as words } from '../../locales/jobs.js';
import { useQueue } from '../../stores/queueStore.js';
import { syncNow } from '../../stores/fetching.js';
import { Arrival } from './Arrival.js';

/** `onCreate` is given for a supervisor, who can create a job even before the first sync. */
export function NoJobs({ onCreate }) {
  const { reachable, error } = useQueue();
  const whole = useAllArrived();
  const action = onCreate && { title: words.create, icon: 'add', onPress: onCreate };
  if (whole) {
    const message = words.noneHelp[onCreate ? 'supervisor' : 'others'];
    return <EmptyState icon="albums-outline" title={words.none} {...{ message, action }} />;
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
      action={action}
    />
  );
}

export function NoMatch({ onClear }) {
  const whole = useAllArrived();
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
  arrival: { width: '100%', maxWidth: 340, marginTop: 12 },
});
