// How much of the shop has reached this phone, while some of it has not.
import { StyleSheet, View } from 'react-native';
import { Inline, ProgressBar, Type } from '../../components/kit/index.js';
import { useShareArrived } from '../../hooks/useQueueState.js';
import { jobsWords as words } from '../../locales/jobs.js';
import { profileWords } from '../../locales/profile.js';
import { useQueue } from '../../stores/queueStore.js';

export function Arrival({ style }) {
  const share = useShareArrived();
  const stalled = useQueue(({ reachable, error }) => !reachable || Boolean(error));
  const hasActive = useQueue((queue) => queue.hasActive);
  if (share === null) return null;
  // After a restart, only the server's next answer says how much is left.
  const measured = share > 0 || !stalled;
  const label = hasActive
    ? profileWords.closedJobs[stalled ? 'missing' : 'getting']
    : words[stalled ? 'someMissing' : 'getting'];
  return (
    <View style={[styles.arrival, style]}>
      <Inline spread>
        <Type variant="note" tone="muted" style={styles.words}>
          {label}
        </Type>
        {measured && (
          <Type variant="note" tone="muted" figures>
            {profileWords.percent(share)}
          </Type>
        )}
      </Inline>
      {measured && (
        <ProgressBar label={label} fraction={share} tone={stalled ? 'warning' : 'primary'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  arrival: { gap: 4 },
  words: { flexShrink: 1 },
});
