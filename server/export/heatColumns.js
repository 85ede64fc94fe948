// The columns of heat treatments, their loads and their readings, with what each was judged to be.
import { heatProcedure } from '../../domain/entities/heatSetup.js';
import { choice, day, instant, quantity, text } from '../../domain/fields.js';
import { batchText, remarksOn } from '../../domain/heat/comparison.js';
import { cutLines } from '../../domain/heat/cut.js';
import { findingsOfCycle } from '../../domain/heat/wording.js';
import { fieldWords } from '../../locales/fields.js';
import { heatLabels } from '../../locales/heatFields.js';
import { recordWords } from '../../locales/heatRecord.js';
import { verdictWords } from '../../locales/heatVerdict.js';
import { cellWords, headings as own } from '../../locales/workbook.js';
import { valueLines } from './values.js';

const LIMITS = Object.entries(heatProcedure.fields)
  .filter(([name]) => !['name', 'unit', 'active'].includes(name))
  .map(([name, field]) => ({ name, ...field }));

const FIGURES = {
  soakCountedMin: quantity(own.soakCounted, 'min'),
  soakLongestMin: quantity(own.soakLongest, 'min'),
  atTemperatureMin: quantity(recordWords.total, 'min'),
  peakC: quantity(recordWords.checks.over_temperature, '°C'),
  heatRateCH: quantity(recordWords.checks.heating_rate, '°C/h'),
  coolRateCH: quantity(recordWords.checks.cooling_rate, '°C/h'),
  spreadC: quantity(recordWords.checks.spread, '°C'),
};

// A rate of 98.4 is stored as 98.40000000000008.
const withoutNoise = (value) => value && Number(value.toFixed(8));

// `cycleOf(record, seen)` gives the { entry, load } that a row stands for.
function judgedColumns(cycleOf) {
  const lines = (label, linesOf) =>
    text(label, {
      multiline: true,
      read: (record, seen) => linesOf(cycleOf(record, seen), seen.clock.show).join('\n'),
    });
  const figure = ([name, field]) => [
    name,
    { ...field, read: (record, seen) => withoutNoise(cycleOf(record, seen).load?.outcome[name]) },
  ];
  return {
    findings: lines(recordWords.findings, (cycle, showTime) =>
      findingsOfCycle(cycle, showTime).map((finding) => finding.text),
    ),
    remarks: lines(fieldWords.remarks, remarksOn),
    ...Object.fromEntries(Object.entries(FIGURES).map(figure)),
  };
}

// A closed job keeps its load as it then stood.
const cycleOfEntry = (entry, seen) => ({
  entry,
  load: entry.frozen?.load ?? (entry.loadId && seen.get('heatLoad', entry.loadId)),
});

const verdict = choice(own.verdict, verdictWords.verdicts);

export const HEAT_COLUMNS = {
  heatTreatment: {
    loadId: { width: 44 },
    verdict: { ...verdict, after: 'endAt' },
    procedureName: text(heatLabels.procedure, {
      after: 'loadId',
      read: (entry, seen) => cycleOfEntry(entry, seen).load?.procedure,
      show: recordWords.revision,
    }),
    ...judgedColumns(cycleOfEntry),
  },
  heatLoad: {
    procedureId: { show: (id, { procedure }) => recordWords.revision(procedure) },
    procedureVersion: { label: own.procedureVersion },
    furnaceId: { show: (id, { furnace }) => furnace.name },
    calibrationDue: day(heatLabels.calibrationDue, {
      after: 'furnaceId',
      read: ({ furnace }) => furnace?.calibrationDue,
    }),
    thermocouples: { show: (names) => names.join(', '), width: 20 },
    verdict: { ...verdict, after: 'endAt', read: ({ outcome }) => outcome.verdict },
    jobNumbers: text(own.jobs, { after: 'verdict' }),
    ...judgedColumns((load) => ({ entry: {}, load })),
    limits: text(own.limits, {
      width: 60,
      read: ({ procedure }, seen) => valueLines(LIMITS, procedure, null, seen).join('; '),
    }),
  },
  heatBatch: {
    loadId: { width: 44 },
    readings: { read: ({ summary }) => summary?.text, show: String },
    firstAt: instant(own.firstAt, { after: 'kind', read: ({ summary }) => summary?.firstAt }),
    lastAt: instant(own.lastAt, { after: 'firstAt', read: ({ summary }) => summary?.lastAt }),
    extremes: text(own.extremes, { after: 'readings', read: ({ summary }) => summary?.extremes }),
    cut: { show: (cut, { unit }, { clock }) => cutLines({ cut, unit }, clock.show).join('\n') },
  },
};

/** What the sheet says of a batch in place of its readings, which may be half a million. */
export function summaryOf(batch, clock) {
  const { times, channels } = batch.readings;
  const extremes = channels.flatMap(({ name, values }) => {
    const read = values.filter((value) => value !== null);
    if (read.length === 0) return [];
    const [low, high] = [Math.min, Math.max].map((pick) => read.reduce((a, b) => pick(a, b)));
    return `${name} ${cellWords.range(low, high)} °${batch.unit}`;
  });
  return {
    text: batchText(batch, clock.show),
    firstAt: times[0],
    lastAt: times.at(-1),
    extremes: times.length > 1 ? extremes.join('; ') : '',
  };
}
