// Chooses the channels, the unit and the span of a pasted log, over a preview of its curve.
import { useMemo } from 'react';
import {
  askToChoose,
  Button,
  Card,
  ChoiceField,
  FieldMessage,
  goBack,
  Group,
  InstantField,
  Notice,
  Row,
  Screen,
  showToast,
  TickRow,
  ToggleRow,
} from '../../components/kit/index.js';
import { entityNamed } from '../../domain/entities/index.js';
import { valueCountOf } from '../../domain/heat/batchShapes.js';
import { batchInto, editOfLoad } from '../../domain/heat/changes.js';
import { judgeCycle } from '../../domain/heat/cycle.js';
import { logOfBatches, thermocouplesOf } from '../../domain/heat/loadLog.js';
import { assignNames, likelyChannels, likelySpan, readingsFrom } from '../../domain/heat/paste.js';
import { figure } from '../../domain/heat/wording.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { heatWords as words } from '../../locales/heat.js';
import { isWithin } from './clockCheck.js';
import { Curve } from './Curve.js';

const UNIT = entityNamed('heatBatch').fields.unit;
const iso = (time) => new Date(time).toISOString();

function rangeOf({ values, unit }) {
  const extreme = (pick) =>
    figure(values.reduce((a, b) => (a === null || b === null ? (a ?? b) : pick(a, b))));
  return words.range(extreme(Math.min), extreme(Math.max), unit);
}

export function LogPreview({ cycle, log, top, draft, choices, onChoose }) {
  const { load, batches, frame } = cycle;
  const thermocouples = useMemo(() => thermocouplesOf(load, batches), [load, batches]);
  const likely = useMemo(
    () => ({
      ticked: likelyChannels(log, thermocouples.length),
      span: likelySpan(log, load),
      picked: [],
    }),
    [log, load, thermocouples],
  );
  const { ticked = likely.ticked, span = likely.span, picked = likely.picked } = choices;
  const { unit: pickedUnit, moving = false } = choices;
  const { attempt, busy, error } = useAttempt();

  const units = new Set(
    log.channels.filter(({ name, unit }) => unit && ticked.includes(name)).map(({ unit }) => unit),
  );
  const unit = pickedUnit ?? [...units][0] ?? load.unit;
  const ranges = useMemo(() => log.channels.map(rangeOf), [log]);
  const { names, readings, count, drawn } = useMemo(() => {
    const assigned = assignNames(ticked, thermocouples, new Map(picked));
    const chosen = readingsFrom(log, assigned, span);
    const shown = logOfBatches(
      [{ readings: chosen, unit }],
      chosen.channels.map(({ name }) => name),
    );
    // A part of the readings has no verdict of its own.
    const judged = { ...judgeCycle(shown, load.procedure), deviations: [] };
    return {
      names: assigned,
      readings: chosen,
      count: valueCountOf(chosen),
      drawn: { log: shown, judged },
    };
  }, [log, ticked, thermocouples, picked, span, unit, load.procedure]);

  const [first, last] = [readings.times[0], readings.times.at(-1)];
  const outside = count > 0 && !(isWithin(first, load) && isWithin(last, load));
  const problem =
    (ticked.length === 0 && words.chooseChannel) ||
    (units.size > 1 && words.mixedUnits) ||
    (count === 0 && words.emptySpan);

  async function rename(heading) {
    const options = [...new Set([...thermocouples, heading])].map((name) => ({
      value: name,
      label: name,
      detail: thermocouples.includes(name) ? undefined : words.newThermocouple,
    }));
    const name = await askToChoose({
      title: words.countsAs(heading),
      options,
      selected: names.get(heading),
    });
    if (!name) return;
    const others = picked.filter((pair) => pair[0] !== heading && pair[1] !== name);
    onChoose({ picked: [...others, [heading, name]] });
  }

  async function store() {
    if (!(await cycle.mayChange())) return;
    const times = editOfLoad(load, { startAt: iso(first), endAt: load.endAt && iso(last) });
    await draft.saveAll([
      batchInto(load.id, { kind: 'pasted', unit, readings }),
      ...(outside && moving ? [times] : []),
    ]);
    showToast(words.readingsSaved);
    goBack(frame.backTo);
  }

  const edge = (name) => ({
    label: words[name],
    value: iso(span[name]),
    onChange: (instant) => instant && onChoose({ span: { ...span, [name]: Date.parse(instant) } }),
  });
  const footer = (
    <>
      <FieldMessage error={error?.message} hint={problem || undefined} />
      <Button
        title={problem ? words.addReadings : words.saveReadings(count)}
        disabled={Boolean(problem)}
        busy={Boolean(busy)}
        onPress={() => attempt('save', store)}
      />
    </>
  );
  return (
    <Screen {...frame} footer={footer}>
      {top}
      {count > 0 && <Curve drawn={drawn} procedure={load.procedure} unit={unit} />}
      {outside && (
        <>
          <Notice tone="warning" message={words.spanOutside} />
          <Card style={{ paddingVertical: 0 }}>
            <ToggleRow
              title={words.moveTimes}
              value={moving}
              onChange={(on) => onChoose({ moving: on })}
            />
          </Card>
        </>
      )}
      <Group title={words.channels} footnote={words.channelsHelp}>
        {log.channels.map(({ name }, index) => (
          <TickRow
            key={name}
            title={name}
            detail={ranges[index]}
            value={names.has(name)}
            onChange={(on) =>
              onChoose({ ticked: on ? [...ticked, name] : ticked.filter((each) => each !== name) })
            }
          />
        ))}
      </Group>
      {ticked.length > 0 && (
        <Group>
          {ticked.map((heading) => (
            <Row
              key={heading}
              title={words.countsAs(heading)}
              value={names.get(heading)}
              onPress={() => rename(heading)}
            />
          ))}
        </Group>
      )}
      <ChoiceField
        label={UNIT.label}
        options={UNIT.options}
        value={unit}
        onChange={(chosen) => onChoose({ unit: chosen })}
      />
      <InstantField {...edge('from')} />
      <InstantField {...edge('to')} />
    </Screen>
  );
}
