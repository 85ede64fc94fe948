// Chooses the channels, the unit and the span of a pasted log, over a preview of its curve.
import { useMemo } from 'react';
import {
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
import { ColumnStep } from '../../components/paste/ColumnStep.js';
import { entityNamed } from '../../domain/entities/index.js';
import { valueCountOf } from '../../domain/heat/batchShapes.js';
import { batchInto, editOfLoad } from '../../domain/heat/changes.js';
import { cutOf } from '../../domain/heat/cut.js';
import { judgeCycle } from '../../domain/heat/cycle.js';
import { lastingChoices } from '../../domain/heat/filing.js';
import { logOfBatches } from '../../domain/heat/loadLog.js';
import { assignNames, likelySpan, readingsFrom } from '../../domain/heat/paste.js';
import { figure } from '../../domain/heat/wording.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { heatWords as words } from '../../locales/heat.js';
import { filingWords, logRoles } from '../../locales/recorderLog.js';
import { askForName, askIfOnThePart, askToFile } from './askToFile.js';
import { isWithin } from './clockCheck.js';
import { Curve } from './Curve.js';
import { CutNotice, withCutReason } from './LogCut.js';
import { useChannels } from './useChannels.js';

const UNIT = entityNamed('heatBatch').fields.unit;
const iso = (time) => new Date(time).toISOString();

function rangeOf({ values, unit }) {
  const read = values.filter((value) => value !== null);
  const extreme = (pick) => figure(read.reduce((a, b) => pick(a, b)));
  const range = words.range(extreme(Math.min), extreme(Math.max), unit);
  return read.length < values.length
    ? `${range} · ${filingWords.blanks(values.length - read.length)}`
    : range;
}

function batchOf(log, names, span, unit) {
  const readings = readingsFrom(log, names, span);
  return { kind: 'pasted', unit, readings, cut: cutOf(log, names, readings) };
}

export function LogPreview({ cycle, log, top, draft, step, choices, onChoose, onSaved }) {
  const { load, frame } = cycle;
  const channels = useChannels(log, cycle, step.choices, choices);
  const { names, unit, thermocouples, picked, passedOver } = channels;
  const { ticks } = step.choices;
  const { moving = false } = choices;
  const span = useMemo(() => choices.span ?? likelySpan(log, load), [choices.span, log, load]);
  const { attempt, busy, error } = useAttempt();
  const ranges = useMemo(() => log.channels.map(rangeOf), [log]);
  const { batch, count, drawn } = useMemo(() => {
    const kept = batchOf(log, channels.names, span, channels.unit);
    const shown = logOfBatches(
      [kept],
      kept.readings.channels.map(({ name }) => name),
    );
    // A part of the readings has no verdict of its own.
    const judged = { ...judgeCycle(shown, load.procedure), deviations: [] };
    return { batch: kept, count: valueCountOf(kept.readings), drawn: { log: shown, judged } };
  }, [log, channels, span, load.procedure]);

  const ticked = log.channels.map(({ name }) => name).filter((name) => names.has(name));
  const [first, last] = [batch.readings.times[0], batch.readings.times.at(-1)];
  const outside = count > 0 && !(isWithin(first, load) && isWithin(last, load));
  const problem =
    (ticked.length === 0 && words.chooseChannel) ||
    (channels.mixedUnits && words.mixedUnits) ||
    (count === 0 && words.emptySpan);

  const withPicks = (pairs) => [
    ...picked.filter(
      (old) => !pairs.some(([heading, name]) => old[0] === heading || old[1] === name),
    ),
    ...pairs,
  ];
  async function rename(heading) {
    const name = await askForName(heading, names.get(heading), thermocouples);
    if (name) step.choose({ picked: withPicks([[heading, name]]) });
  }

  async function store() {
    if (!(await cycle.mayChange())) return;
    const wereOn = passedOver.length > 0 && (await askIfOnThePart(passedOver));
    if (wereOn === null) return;
    const told = { ...ticks, ...Object.fromEntries(passedOver.map((name) => [name, wereOn])) };
    // More channels change the curve, which should be seen before they are added.
    if (wereOn) return step.choose({ ticks: told });
    const pairs = await askToFile(batch, channels, cycle);
    if (!pairs) return;
    const filed = assignNames(ticked, thermocouples, new Map([...names, ...pairs]));
    const saved = await withCutReason(batchOf(log, filed, span, unit), load.procedure);
    if (!saved) return;
    const times = editOfLoad(load, { startAt: iso(first), endAt: load.endAt && iso(last) });
    await draft.saveAll([batchInto(load.id, saved), ...(outside && moving ? [times] : [])]);
    await onSaved();
    const lasting = lastingChoices(
      { ...step.choices, ticks: told, picked: withPicks(pairs) },
      step.layout,
    );
    await step.remember({ ...lasting, unit: step.choices.unit });
    showToast(words.readingsSaved);
    goBack(frame.backTo);
  }

  const namesIn = (at) =>
    log.channels.filter((_, n) => log.sources[n] === at).map(({ name }) => name);
  const asUsed = (column) =>
    column.role === 'reading'
      ? {
          ...column,
          role: namesIn(column.at).some((name) => names.has(name)) ? 'reading' : null,
          unit: column.unit ?? unit,
        }
      : column;
  const untouched = (at) => ({
    ticks: { ...ticks, ...Object.fromEntries(namesIn(at).map((name) => [name, undefined])) },
  });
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
      {count > 0 && <CutNotice batch={batch} procedure={load.procedure} />}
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
      <ColumnStep {...{ step, asUsed }} roles={logRoles} alsoOnRole={untouched} />
      <Group title={words.channels} footnote={words.channelsHelp}>
        {log.channels.map(({ name }, index) => (
          <TickRow
            key={name}
            title={name}
            detail={ranges[index]}
            value={names.has(name)}
            onChange={(on) => step.choose({ ticks: { ...ticks, [name]: on } })}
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
              detail={
                thermocouples.includes(names.get(heading)) ? undefined : words.newThermocouple
              }
              onPress={() => rename(heading)}
            />
          ))}
        </Group>
      )}
      {channels.lacksUnit && (
        <ChoiceField
          label={UNIT.label}
          options={UNIT.options}
          value={step.choices.unit ?? unit}
          onChange={(chosen) => step.choose({ unit: chosen })}
        />
      )}
      <InstantField {...edge('from')} />
      <InstantField {...edge('to')} />
    </Screen>
  );
}
