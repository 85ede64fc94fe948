// The head of the job card: what the part is, and how the job stands.
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from 'expo-router';
import { DueBadge, StatusBadge } from '../../components/job/StatusBadge.js';
import { SyncMark } from '../../components/job/SyncMark.js';
import { Card, Figure, Inline, Notice, Type, usePalette } from '../../components/kit/index.js';
import { isClosed } from '../../domain/status.js';
import { useLive } from '../../hooks/useLive.js';
import { fieldWords } from '../../locales/fields.js';
import { formWords } from '../../locales/form.js';
import { detailWords } from '../../locales/jobDetail.js';
import { showDay } from '../../utils/dates.js';

const FACTS = ['customer', 'customerRef', 'serialNumber', 'drawing', 'material'];
// Many shops keep none of the others, and blanks would push the stages down.
const ALWAYS = ['customerRef', 'material'];
const FACT = { variant: 'label', figures: false, selectable: true };

const Fact = ({ label, value }) => (
  <Figure label={label} look={FACT} style={styles.fact}>
    {value || formWords.blank}
  </Figure>
);

function useMark({ id }) {
  const paused = !useIsFocused();
  return useLive((store) => store.jobMark(id), [id], { paused }).data ?? 'synced';
}

function UnsentMark({ job }) {
  const mark = useMark(job);
  return mark !== 'synced' && <SyncMark mark={mark === 'local' ? 'waiting' : mark} />;
}

// Whoever picks up a held or cancelled part wants to know why.
const Held = ({ reason }) => (
  <Notice tone="warning" icon="pause-circle" title={detailWords.held} message={reason} />
);

function Closed({ job }) {
  const mark = useMark(job);
  const where = { jobId: job.id, toStatus: job.status };
  const { data: events } = useLive((store) => store.find('historyEvent', where), [where]);
  const reason = events?.at(-1)?.detail?.note;
  const message = ['local', 'stuck'].includes(mark) ? detailWords.closingUnsent : reason;
  const title = detailWords.closed(job.status);
  return <Notice tone="neutral" icon="lock-closed" {...{ title, message }} />;
}

export function JobSummary({ job, wpsCode, standing }) {
  const borderColor = usePalette().border;
  return (
    <>
      <Card>
        <View style={styles.names}>
          <Type
            role="heading"
            variant="title"
            selectable
            style={job.jobNumber.length > 14 && styles.long}
          >
            {job.jobNumber}
          </Type>
          <Type selectable>{job.partDescription}</Type>
        </View>
        <Inline wrap>
          <StatusBadge status={job.status} />
          <DueBadge job={job} />
          <UnsentMark job={job} />
        </Inline>
        <View style={[styles.facts, { borderColor }]}>
          {FACTS.filter((name) => job[name] || ALWAYS.includes(name)).map((name) => (
            <Fact key={name} label={fieldWords[name]} value={job[name]} />
          ))}
          <Fact label={fieldWords.wps} value={wpsCode} />
          <Fact label={fieldWords.dueDate} value={job.dueDate && showDay(job.dueDate)} />
        </View>
      </Card>
      {job.status === 'on_hold' && <Held reason={standing?.heldFor} />}
      {isClosed(job) && <Closed job={job} />}
    </>
  );
}

const styles = StyleSheet.create({
  names: { gap: 2 },
  long: { fontSize: 22, lineHeight: 28 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 8,
    marginTop: 4,
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  // A long value takes a row of its own, so that a grade or an order number is not split.
  fact: { minWidth: '50%', maxWidth: '100%', paddingRight: 8 },
});
