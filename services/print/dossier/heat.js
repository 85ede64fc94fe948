// A job's heat treatment: each cycle with its figures, its curve and the readings that prove it.
import {
  batchText,
  comparisonOf,
  inTimeOrder,
  isDoubtfulPass,
  passNote,
  remarksOn,
  timeOfBatch,
} from '../../../domain/heat/comparison.js';
import { loadsLeft, lostText } from '../../../domain/heat/leaving.js';
import {
  countsOnlyItsOwnTimes,
  drawingOf,
  minutesOf,
  timeAtTemperature,
} from '../../../domain/heat/outcome.js';
import { limitsOf } from '../../../domain/heat/procedure.js';
import {
  dayAndClockOf,
  durationOf,
  findingsOfCycle,
  scaleOf,
  totalNote,
} from '../../../domain/heat/wording.js';
import { sectionWords } from '../../../locales/dossier.js';
import { choiceWords, fieldWords } from '../../../locales/fields.js';
import { heatChoices, heatLabels, heatNames, heatRuleWords } from '../../../locales/heatFields.js';
import { recordWords as words } from '../../../locales/heatRecord.js';
import { verdictWords } from '../../../locales/heatVerdict.js';
import { showInstant } from '../../../utils/dates.js';
import { aroundSoak } from '../../heat/curve.js';
import { calibrationOf } from '../../heat/furnaceState.js';
import { heatFigure, heatKey } from '../heatFigure.js';
import {
  facts,
  figure,
  gap,
  inGroupsOf,
  notice,
  paragraph,
  row,
  subsection,
  table,
  textColumns,
  together,
} from '../layout/rows.js';
import { styled } from '../layout/type.js';
import { badIf } from './cells.js';

const { small, strong, struck } = styled;

const CURVE_HEIGHT = 230;
const SOAK_HEIGHT = 140;
const KEY = { across: 6, mark: 32, name: 84 };

const verdictOf = ({ entry }) => verdictWords.verdicts[entry.verdict];
const furnaceOf = ({ entry, load }) => calibrationOf(load?.furnace, entry.startAt);

function factsOf(cycle, nameOf) {
  const { entry, load } = cycle;
  const { limit, sign } = scaleOf(load?.unit ?? 'C');
  const calibration = furnaceOf(cycle);
  const checked = calibration && (calibration.overdue ? styled.bad : small)(calibration.text);
  return facts([
    load
      ? [heatLabels.procedure, words.revision(load.procedure)]
      : [fieldWords.soak, words.minutes(entry.soakMin)],
    [fieldWords.setTemp, `${limit(entry.setTempC)} ${sign}`],
    [heatNames.furnace, load && [load.furnace?.name ?? words.noFurnace, checked]],
    [words.duration, entry.endAt && durationOf(minutesOf(entry))],
    [fieldWords.startAt, showInstant(entry.startAt)],
    [words.startedBy, nameOf((load ?? entry).createdBy)],
    [fieldWords.endAt, entry.endAt && showInstant(entry.endAt)],
    [load?.abortReason ? words.abortedBy : words.finishedBy, nameOf(entry.finishedBy)],
  ]);
}

function figuresOf(load) {
  const lines = comparisonOf(load).map(({ label, required, actual, state }) => [
    label,
    required,
    ...[actual, words.states[state]].map((text) => badIf(state === 'missed', text)),
  ]);
  return together(table(textColumns(...Object.values(words.columns)), lines));
}

const caption = (text) => [gap, { ...paragraph(strong(text)), keep: true }];

const keyOf = (drawn) =>
  inGroupsOf(KEY.across, heatKey(drawn)).map((items) =>
    row(
      'text',
      items.flatMap(({ mark, name }) => [
        { mark, width: KEY.mark },
        { text: small(name), width: KEY.name },
      ]),
    ),
  );

function curvesOf({ load, batches }) {
  const drawn = { ...drawingOf(load, batches), procedure: load.procedure, unit: load.unit };
  if (drawn.log.times.length === 0) return null;
  const soak = aroundSoak(drawn.log, load.procedure);
  const curve = (log, height) => figure(heatFigure({ ...drawn, log }, height), height);
  const [key, ...restOfKey] = keyOf(drawn);
  return [
    together(caption(words.curve), curve(drawn.log, CURVE_HEIGHT), key),
    restOfKey,
    soak && [caption(words.soakCurve), curve(soak, SOAK_HEIGHT)],
  ];
}

function batchesOf({ batches }, nameOf) {
  const lines = inTimeOrder(batches).map((batch) => {
    const text = batchText(batch, dayAndClockOf);
    const why = batch.struckReason && words.struck(nameOf(batch.struckBy), batch.struckReason);
    return [
      dayAndClockOf(timeOfBatch(batch)),
      heatChoices.kind[batch.kind],
      why ? [struck(text), why] : text,
      nameOf(batch.createdBy),
    ];
  });
  const columns = textColumns(words.when, heatLabels.kind, heatLabels.readings, words.recordedBy);
  return lines.length > 0 && [gap, table(columns, lines)];
}

function rowsOf(cycle, nameOf) {
  const { entry, load, complete } = cycle;
  const findings = findingsOfCycle(cycle, dayAndClockOf);
  const remarks = [...remarksOn(cycle), load?.note].filter(Boolean);
  return [
    factsOf(cycle, nameOf),
    load && figuresOf(load),
    load && entry.verdict === 'pass' && paragraph(passNote(load)),
    findings.length > 0 && caption(words.findings),
    findings.map(({ text }, at) => paragraph(`${at + 1}. ${text}`)),
    remarks.length > 0 && caption(fieldWords.remarks),
    remarks.map(paragraph),
    complete ? [load && curvesOf(cycle), batchesOf(cycle, nameOf)] : notice(words.readingsAway),
  ];
}

function methodsOf({ procedure, unit, outcome }) {
  const limits = limitsOf(procedure);
  const { limit, sign } = scaleOf(unit);
  const control = `${limit(limits.controlAboveC)} ${sign}`;
  const readings = words.methodText({
    ...limits,
    control,
    ownTimes: countsOnlyItsOwnTimes(outcome),
  });
  return outcome.chartNumber ? [words.chartMethod, readings] : [readings];
}

function flagOf(cycle) {
  const { entry, load, batches, lapsed, title } = cycle;
  const passed = entry.verdict === 'pass';
  const calibration = furnaceOf(cycle);
  const reasons = batches.map(({ struckReason }) => struckReason).filter(Boolean);
  const lines = [
    ...findingsOfCycle(cycle, dayAndClockOf).map(({ text }) => text),
    ...remarksOn(cycle),
    passed && load && isDoubtfulPass(load) && passNote(load),
    lapsed && heatRuleWords.concerns.lapsed(1),
    calibration?.overdue && sectionWords.labelled(load.furnace.name, calibration.text),
    reasons.length > 0 && words.struckOut(reasons.length, [...new Set(reasons)]),
  ].filter(Boolean);
  return (!passed || lines.length > 0) && [strong(words.outcome(title, verdictOf(cycle))), lines];
}

function leftFlag({ detail: { old, lost, note }, userId, at }, nameOf) {
  const title = words.leftLoad(choiceWords.cycle[old.cycle], showInstant(old.startAt));
  return [strong(title), [lostText(lost), words.leftBy(nameOf(userId), showInstant(at), note)]];
}

/** With an `entryId`, that cycle alone. */
export function heat({ cycles: all, names, history, heatTreatments }, { entryId }) {
  const nameOf = (id) => names.title('person', id);
  const total = timeAtTemperature(all);
  const cycles = all
    .map((cycle, at) => ({
      ...cycle,
      title: words.cycle(at + 1, all.length, choiceWords.cycle[cycle.entry.cycle]),
    }))
    .filter(({ entry }) => !entryId || entry.id === entryId);
  const left = loadsLeft(history, heatTreatments);
  const methods = new Set(cycles.flatMap(({ load }) => (load ? methodsOf(load) : [])));
  const stampOf = (cycle) =>
    styled[cycle.entry.verdict === 'pass' ? 'subheading' : 'alarm'](verdictOf(cycle));
  return {
    result: [
      ...cycles.map((cycle) => words.outcome(cycle.title, verdictOf(cycle))),
      ...(left.length > 0 ? [words.leftLoads(left.length)] : []),
    ],
    flags: [...cycles.map(flagOf), ...left.map((event) => leftFlag(event, nameOf))],
    notes: cycles.map(({ title, load }) => load?.note && sectionWords.labelled(title, load.note)),
    rows: cycles.length > 0 && [
      cycles.map((cycle) => subsection(cycle.title, rowsOf(cycle, nameOf), stampOf(cycle))),
      total.cycles > 0 &&
        subsection(words.total, paragraph(`${durationOf(total.minutes)}. ${totalNote(total)}.`)),
      subsection(words.method, [...methods].map(small).map(paragraph)),
    ],
  };
}
