// Where a cycle stands: its progress while it runs, and its verdict with the findings after.
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Figure,
  IconDisc,
  Inline,
  Notice,
  ProgressBar,
  Type,
} from '../../components/kit/index.js';
import { passNote, remarksOn, soakRequiredBy } from '../../domain/heat/comparison.js';
import { MINUTE } from '../../domain/heat/units.js';
import { durationOf, findingsOfCycle } from '../../domain/heat/wording.js';
import { useNow } from '../../hooks/useNow.js';
import { heatWords as words } from '../../locales/heat.js';
import { recordWords } from '../../locales/heatRecord.js';
import { showTime, showWhen } from '../../utils/dates.js';
import { offerRework } from './offerRework.js';
import { phaseLook, verdictLook } from './looks.js';

const TICK_MS = 15_000;

// A time to wait for is rounded up, so that acting on it is never too early.
const wholeMinuteAfter = (time) => Math.ceil((time - 1000) / MINUTE) * MINUTE;

const Span = ({ label, value }) => (
  <Figure
    accessible
    role="group"
    aria-label={`${label}: ${value}`}
    label={label}
    look={{ style: styles.value }}
    style={styles.figure}
  >
    {value}
  </Figure>
);

function Progress({ load: { startAt, procedure, outcome } }) {
  const now = useNow(TICK_MS);
  const { soakedMin, remainingMin, coolFrom, readBy } = outcome.progress;
  const overdue = readBy !== null && now > readBy;
  const cooling = coolFrom && !overdue ? showTime(wholeMinuteAfter(coolFrom)) : recordWords.none;
  return (
    <>
      <ProgressBar
        label={words.soaked}
        fraction={soakedMin / procedure.soakMin}
        tone={remainingMin ? 'primary' : 'success'}
      />
      <Inline wrap gap={0}>
        <Span label={words.soaked} value={durationOf(soakedMin)} />
        <Span label={words.remaining} value={durationOf(Math.ceil(remainingMin - 1e-3))} />
        <Span label={words.elapsed} value={durationOf((now - Date.parse(startAt)) / MINUTE)} />
        <Span label={words.coolFrom} value={remainingMin ? cooling : words.coolNow} />
      </Inline>
      {overdue && <Notice tone="warning" message={words.overdue(showWhen(readBy))} />}
      {readBy !== null && !overdue && (
        <Notice
          icon="alarm-outline"
          title={
            coolFrom && coolFrom <= readBy
              ? words.readThenCool(cooling, showTime(readBy))
              : words.readBy(showTime(readBy))
          }
        />
      )}
    </>
  );
}

export function Findings({ findings }) {
  return findings.map(({ kind, text, isDeviation }, index) => (
    <Inline key={kind} style={styles.finding}>
      {(isDeviation || findings.length > 1) && (
        <Type variant="strong" tone={isDeviation ? 'danger' : 'warning'} figures>
          {index + 1}
        </Type>
      )}
      <Type style={styles.words}>{text}</Type>
    </Inline>
  ));
}

export function Standing({ cycle }) {
  const { entry, load, reworkable, refusal } = cycle;
  const phase = phaseLook(cycle);
  const { label, icon, tone } = phase ?? verdictLook(entry.verdict);
  const failed = load && ['fail', 'aborted'].includes(entry.verdict);
  return (
    <Card style={styles.card}>
      <Inline gap={12}>
        <IconDisc name={icon} tone={tone} size={48} />
        <View style={styles.words}>
          <Type role="heading" aria-level={2} variant="heading" tone={tone}>
            {label}
          </Type>
          {load && (
            <Type variant="note" tone="muted">
              {soakRequiredBy(load.procedure, load.unit)}
            </Type>
          )}
        </View>
      </Inline>
      {phase && <Progress load={load} />}
      {entry.verdict === 'pass' && <Type>{load ? passNote(load) : recordWords.allMet}</Type>}
      <Findings findings={findingsOfCycle(cycle)} />
      {remarksOn(cycle).map((remark) => (
        <Type key={remark} tone="neutral">
          {remark}
        </Type>
      ))}
      {failed && !refusal && reworkable.length > 0 && (
        <Button
          variant="danger"
          icon="construct-outline"
          title={words.raiseRework}
          onPress={() => offerRework(cycle)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  words: { flex: 1 },
  finding: { alignItems: 'flex-start' },
  figure: { minWidth: '50%', paddingVertical: 4, paddingRight: 8 },
  value: { fontSize: 21 },
});
