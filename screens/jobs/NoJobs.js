// An empty Jobs list. It says "No job cards yet" only once the server has said so.
import { EmptyState, ErrorState, LoadingState } from '../../components/kit/index.js';
import { jobsWords as words } from '../../locales/jobs.js';
import { useQueue } from '../../stores/queueStore.js';
import { syncNow } from '../../stores/saving.js';

/** `onCreate` is given for a supervisor, who can create a job even before the first sync. */
export function NoJobs({ onCreate }) {
  const { lastSyncAt, reachable, error } = useQueue();
  const action = onCreate && { title: words.create, icon: 'add', onPress: onCreate };
  if (lastSyncAt) {
    const message = words.noneHelp[onCreate ? 'supervisor' : 'others'];
    return <EmptyState icon="albums-outline" title={words.none} {...{ message, action }} />;
  }
  if (error) return <ErrorState title={words.neverSynced} error={error} onRetry={syncNow} />;
  if (reachable) return <LoadingState label={words.getting} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={words.neverSynced}
      message={words.neverSyncedHelp}
      action={action}
    />
  );
}
