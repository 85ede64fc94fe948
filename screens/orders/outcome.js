// Says what an action on many jobs came to: how many it changed, and which it skipped and why.
import { View } from 'react-native';
import { Button, openSheet, Row, showToast } from '../../components/kit/index.js';
import { selectionWords as words } from '../../locales/orders.js';
import { selectJobs } from '../../stores/selectionStore.js';

const MOST_NAMED = 30;

function namesOf(jobs) {
  const numbers = jobs.map(({ jobNumber }) => jobNumber).filter(Boolean);
  const more = numbers.length - MOST_NAMED;
  return [numbers.slice(0, MOST_NAMED).join(', '), more > 0 ? words.andMore(more) : '']
    .join(' ')
    .trim();
}

function Skipped({ skipped, onSelect }) {
  const reasons = [...new Set(skipped.map(({ reason }) => reason))];
  return (
    <>
      <View>
        {reasons.map((reason) => {
          const jobs = skipped.filter((each) => each.reason === reason).map(({ job }) => job);
          return <Row key={reason} title={reason} detail={namesOf(jobs)} value={jobs.length} />;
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
