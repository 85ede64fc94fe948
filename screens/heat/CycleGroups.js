// The lists under a cycle's curve: figures, readings, jobs, thermocouples and details.
import { useState } from 'react';
import { useIsFocused } from 'expo-router';
import { SyncMark } from '../../components/job/SyncMark.js';
import { Badge, Group, Row, Type } from '../../components/kit/index.js';
import { batchText, comparisonOf, inTimeOrder, timeOfBatch } from '../../domain/heat/comparison.js';
import { thermocouplesOf } from '../../domain/heat/loadLog.js';
import { minutesOf } from '../../domain/heat/outcome.js';
import { dayAndClockOf, durationOf, scaleOf } from '../../domain/heat/wording.js';
import { useSyncMarks } from '../../hooks/useShop.js';
import { fieldWords } from '../../locales/fields.js';
import { heatWords as words } from '../../locales/heat.js';
import { heatLabels, heatNames } from '../../locales/heatFields.js';
import { recordWords } from '../../locales/heatRecord.js';
import { calibrationOf } from '../../services/heat/furnaceState.js';
import { showWhen } from '../../utils/dates.js';
import { SOURCES, flipThermocouple, openPage, strike } from './cycleActions.js';

const FIRST_SHOWN = 4;
const STATES = {
  met: { icon: 'checkmark-circle', tone: 'success' },
  missed: { icon: 'close-circle', tone: 'danger' },
  unknown: { icon: 'help-circle', tone: 'warning' },
  partly: { icon: 'help-circle', tone: 'warning' },
};

export const Figures = ({ load }) => (
  <Group title={recordWords.figures}>
    {comparisonOf(load).map(({ kind, label, required, actual, state }) => (
      <Row
        key={kind}
        title={`${label} ${actual}`}
        detail={required}
        badge={<Badge label={recordWords.states[state]} {...STATES[state]} />}
      />
    ))}
  </Group>
);

export function Readings({ cycle }) {
  const { batches, refusal, nameOf } = cycle;
  const [all, setAll] = useState(false);
  const markOf = useSyncMarks({ paused: !useIsFocused() });
  if (refusal && batches.length === 0) return null;
  const shown = inTimeOrder(batches)
    .reverse()
    .slice(0, all ? undefined : FIRST_SHOWN);
  return (
    <Group title={heatLabels.readings}>
      {shown.map((batch) => {
        const { id, struckReason, struckBy, createdBy } = batch;
        const text = batchText(batch, dayAndClockOf);
        const byline = `${showWhen(timeOfBatch(batch))} · ${nameOf(createdBy)}`;
        return (
          <Row
            key={id}
            title={
              struckReason ? (
                <Type tone="muted" style={{ textDecorationLine: 'line-through' }}>
                  {text}
                </Type>
              ) : (
                text
              )
            }
            detail={
              struckReason
                ? `${byline}\n${recordWords.struck(nameOf(struckBy), struckReason)}`
                : byline
            }
            {...{
              [markOf(id) === 'synced' ? 'trailing' : 'below']: <SyncMark mark={markOf(id)} />,
            }}
            chevron={false}
            onPress={refusal || struckReason ? undefined : () => strike(cycle, batch, text)}
          />
        );
      })}
      {shown.length < batches.length && (
        <Row title={words.showAll(batches.length)} onPress={() => setAll(true)} />
      )}
      {!refusal &&
        SOURCES.slice(cycle.load.endAt ? 0 : 1).map(({ page, label, icon }) => (
          <Row
            key={page}
            {...{ icon, label }}
            title={label}
            onPress={() => openPage(cycle, page)}
          />
        ))}
    </Group>
  );
}

export const Jobs = ({ cycle }) => (
  <Group title={words.jobs}>
    {cycle.jobs.map(({ id, jobNumber, partDescription }) => (
      <Row key={id} title={jobNumber} detail={partDescription} />
    ))}
    {!cycle.refusal && (
      <Row
        icon="qr-code-outline"
        title={words.addJobs}
        label={words.addJobs}
        onPress={() => openPage(cycle, 'jobs')}
      />
    )}
  </Group>
);

export const Thermocouples = ({ cycle }) => (
  <Group title={heatLabels.thermocouples}>
    {thermocouplesOf(cycle.load, cycle.batches).map((name) => {
      const left = cycle.load.leftOut.find((each) => each.name === name);
      const value = left ? words.leftOut : words.counted;
      const press = { label: `${name}, ${value}`, onPress: () => flipThermocouple(cycle, name) };
      return (
        <Row
          key={name}
          title={name}
          detail={left?.reason}
          value={value}
          {...(!cycle.refusal && press)}
        />
      );
    })}
  </Group>
);

export function Details({ cycle: { entry, load, nameOf } }) {
  const { limit, sign } = scaleOf(load?.unit ?? 'C');
  const calibration = calibrationOf(load?.furnace, entry.startAt);
  const by = (words, id) => `${words} ${nameOf(id)}`;
  return (
    <Group title={words.details}>
      {load && <Row title={heatLabels.procedure} detail={recordWords.revision(load.procedure)} />}
      {load?.furnace && (
        <Row
          title={heatNames.furnace}
          detail={[load.furnace.name, calibration?.text].filter(Boolean).join(' · ')}
          badge={
            calibration?.overdue && (
              <Badge label={words.calibrationOverdue} icon="warning" tone="danger" />
            )
          }
        />
      )}
      <Row title={fieldWords.setTemp} value={`${limit(entry.setTempC)} ${sign}`} />
      {!load && <Row title={fieldWords.soak} value={recordWords.minutes(entry.soakMin)} />}
      <Row
        title={fieldWords.startAt}
        detail={by(recordWords.startedBy, (load ?? entry).createdBy)}
        value={showWhen(entry.startAt)}
      />
      {entry.endAt && (
        <Row
          title={fieldWords.endAt}
          detail={by(
            load?.abortReason ? recordWords.abortedBy : recordWords.finishedBy,
            entry.finishedBy,
          )}
          value={showWhen(entry.endAt)}
        />
      )}
      {entry.endAt && <Row title={recordWords.duration} value={durationOf(minutesOf(entry))} />}
      {load?.note ? <Row title={fieldWords.note} detail={load.note} /> : null}
    </Group>
  );
}
