// Says what an action on many jobs came to: how many it changed, and which it skipped and why.
import { StyleSheet, View } from 'react-native';
import { Button, Inline, openSheet, Row, showToast, Type } from '../../components/kit/index.js';
import { selectionWords as words } from '../../locales/orders.js';
import { selectJobs } from '../../stores/selectionStore.js';

const MOST_NAMED = 30;

// Each is a text of its own, or a line would break at the hyphen of a number.
function Names({ jobs }) {
  const numbers = jobs.map(({ jobNumber }) => jobNumber).filter(Boolean);
  const more = numbers.length - MOST_NAMED;
  const names = [...numbers.slice(0, MOST_NAMED), ...(more > 0 ? [words.andMore(more)] : [])];
  return (
    <Inline wrap style={styles.names}>
      {names.map((name, index) => (
        <Type key={index} variant="note" tone="muted">
          {name}
        </Type>
      ))}
    </Inline>
  );
}

function Skipped({ skipped, onSelect }) {
  const reasons = [...new Set(skipped.map(({ reason }) => reason))];
  return (
    <>
      <View>
        {reasons.map((reason) => {
          const jobs = skipped.filter((each) => each.reason === reason).map(({ job }) => job);
          return (
            <Row key={reason} title={reason} below={<Names jobs={jobs} />} value={jobs.length} />
          );
        })}
      </View>
      {onSelect && <Button variant="secondary" title={words.selectSkipped} onPress={onSelect} />}
    </>
  );
}

/** `sayDone(count)` words what was done. */
export function tellOutcome({ done, skipped }, sayDone) {
  if (skipped.length === 0) return showToast(sayDone(done.length));
  const left = skipped.filter(({ job }) => job.status).map(({ job }) => job.id);
  const canNarrow = done.length > 0 && left.length > 0;
  return void openSheet({
    title: done.length > 0 ? sayDone(done.length) : words.unchanged,
    message: words.skipped(skipped.length),
    cancelLabel: words.close,
    render: (close) => (
      <Skipped skipped={skipped} onSelect={canNarrow && (() => (close(), selectJobs(left)))} />
    ),
  });
}

const styles = StyleSheet.create({
  names: { columnGap: 12, rowGap: 0, maxWidth: '100%' },
});
