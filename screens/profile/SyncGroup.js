// The sync queue's count, the last sync, and "Sync now".
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Group,
  Inline,
  Notice,
  ProgressBar,
  Row,
  showToast,
  Type,
} from '../../components/kit/index.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { profileWords as words } from '../../locales/profile.js';
import { ruleWords } from '../../locales/workflow.js';
import { useQueue } from '../../stores/queueStore.js';
import { syncNow } from '../../stores/fetching.js';
import { showWhen } from '../../utils/dates.js';

async function syncAndTell() {
  await syncNow();
  const { reachable, error, queued, review } = useQueue.getState();
  if (!reachable) showToast(ruleWords.unreachable, { tone: 'warning' });
  else if (!error && queued + review === 0) showToast(words.allSent);
}

export function SyncGroup() {
  const { queued, progress, lastSyncAt, error } = useQueue();
  const { attempt, busy } = useAttempt();
  return (
    <Group title={words.sync}>
      <Row
        icon={queued > 0 ? 'cloud-upload-outline' : 'cloud-done-outline'}
        tone={queued > 0 ? 'warning' : 'success'}
        title={words.queue}
        detail={queued > 0 ? words.waiting(queued) : words.noneWaiting}
        trailing={
          <Type testID="queue-count" variant="heading" figures>
            {queued}
          </Type>
        }
      />
      <Row
        icon="time-outline"
        tone="neutral"
        title={words.lastSync}
        value={lastSyncAt ? showWhen(lastSyncAt) : words.never}
      />
      <View style={styles.foot}>
        {progress !== null && (
          <>
            <Inline spread>
              <Type variant="label">{words.downloading}</Type>
              <Type tone="muted" figures>
                {words.percent(progress)}
              </Type>
            </Inline>
            <ProgressBar label={words.downloading} fraction={progress} />
          </>
        )}
        {error && <Notice tone="danger" message={error.message} />}
        <Button
          icon="sync"
          title={words.syncNow}
          busy={Boolean(busy)}
          onPress={() => attempt('sync', syncAndTell)}
        />
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  foot: { gap: 10, paddingVertical: 14 },
});
