// What a batch of readings may hold: a table of temperatures, or the figures of a paper chart.
import { z } from 'zod';
import { heatLabels as label, heatRuleWords as says } from '../../locales/heatFields.js';
import { problemWords } from '../../locales/fields.js';
import { quantity, text, textSchema, whole } from '../fields.js';
import { LIMITS } from '../limits.js';
import { mostOf, timeProblem } from '../ranges.js';
import { fromCelsius, isTemperature } from './units.js';

const LAST_INSTANT = Date.UTC(9999, 0);

export const nameSchema = textSchema().min(1, problemWords.required);

/** A short list of named things. Its length is checked before its items are read. */
export function namedList(item, nameOf, least = 1) {
  const message = says.badNames(LIMITS.cycleChannels);
  const list = z.array(z.unknown(), message).min(least, message).max(LIMITS.cycleChannels, message);
  return list
    .pipe(z.array(item))
    .refine((items) => new Set(items.map(nameOf)).size === items.length, message);
}

export const valueCountOf = ({ channels }) =>
  channels.reduce((sum, { values }) => values.reduce((n, value) => n + (value !== null), sum), 0);

function problemIn(readings) {
  const { times, channels } = readings;
  if (channels.some(({ values }) => values.length !== times.length)) return says.badReadings;
  const count = valueCountOf(readings);
  if (Math.max(count, times.length) > LIMITS.cycleValues) return says.tooManyValues;
  const inOrder = (time, at) => Number.isInteger(time) && time > (times[at - 1] ?? 0);
  if (!times.every(inOrder) || times.at(-1) > LAST_INSTANT) return says.badReadings;
  const sound = (value) => value === null || (typeof value === 'number' && isTemperature(value));
  if (!channels.every(({ values }) => values.every(sound))) return says.notATemperature;
  return count ? null : says.noValues;
}

// Checked in plain loops: a schema for each of 500,000 values would take seconds on a phone.
const longList = z.custom(Array.isArray, says.badReadings).meta({ type: 'array' });
const channel = z.object({ name: nameSchema, heading: textSchema().optional(), values: longList });

export const readingsSchema = z
  .object({ times: longList, channels: namedList(channel, ({ name }) => name) }, says.badReadings)
  .superRefine((readings, context) => {
    const problem = problemIn(readings);
    if (problem) context.addIssue(problem);
  });

/** A recorder's log may hold a spike that no furnace reaches: that is a deviation, not a slip. */
export function impossibleReadings({ times, channels }, { values: { kind, unit } }) {
  const hottest = kind === 'typed' ? fromCelsius(mostOf('°C'), unit) : Infinity;
  const tooHot = channels.some(({ values }) => values.some((value) => value > hottest));
  if (tooHot) return problemWords.atMost(hottest, `°${unit}`);
  return timeProblem(times[0]);
}

const timeSchema = z.int().min(0).max(LAST_INSTANT);
const cutSide = z.object({
  count: z.int().positive(),
  from: timeSchema,
  to: timeSchema,
  peak: z.number().refine(isTemperature, says.notATemperature),
  channel: nameSchema,
  at: timeSchema,
});

export const cutSchema = z.object({
  before: cutSide.nullish(),
  after: cutSide.nullish(),
  reason: textSchema().optional(),
});

const optional = true;

export const chartFigures = {
  fields: {
    number: text(label.chartNumber),
    soakTempC: quantity(label.chartTemp, '°C'),
    soakMin: whole(label.chartSoak, 0, LIMITS.quantity, { unit: 'min' }),
    peakC: quantity(label.chartPeak, '°C', { optional }),
    heatRateCH: quantity(label.chartHeatRate, '°C/h', { optional }),
    coolRateCH: quantity(label.chartCoolRate, '°C/h', { optional }),
    spreadC: quantity(label.chartSpread, '°C', { optional, zero: true }),
  },
};

export const impossibleChart = (chart) =>
  Object.entries(chartFigures.fields)
    .map(([name, field]) => field.impossible?.(chart[name]))
    .find(Boolean);

export const chartSchema = z.object(
  Object.fromEntries(
    Object.entries(chartFigures.fields).map(([name, field]) => [
      name,
      field.optional ? field.schema.nullish() : field.schema,
    ]),
  ),
);
