// Puts a judged cycle into words, in the cycle's unit and the device's time zone.
import { format } from 'date-fns/format';
import { recordWords } from '../../locales/heatRecord.js';
import { verdictWords } from '../../locales/heatVerdict.js';
import { limitsOf } from './procedure.js';
import { HOUR, above, below, fromCelsius, stepFromCelsius } from './units.js';

/** To one decimal, or as many more as keep it on its own side of each limit. */
export function figure(value, ...limits) {
  const side = (of) => limits.map((limit) => above(of, limit) - below(of, limit)).join();
  const rounded = [1, 2, 3, 4, 5, 6].map((decimals) => Number(value.toFixed(decimals)));
  return String(rounded.find((shown) => side(shown) === side(value)) ?? value);
}

const exactly = (value) => String(Number(value.toFixed(4)));

/** Writes °C quantities in `unit`. Limits are written in full, and readings against them. */
export function scaleOf(unit) {
  const sign = `°${unit}`;
  const level = (celsius) => fromCelsius(celsius, unit);
  const step = (celsius) => stepFromCelsius(celsius, unit);
  const against =
    (convert) =>
    (value, ...limits) =>
      `${figure(convert(value), ...limits.filter(Number.isFinite).map(convert))} ${sign}`;
  return {
    sign,
    reading: against(level),
    step: against(step),
    limit: (celsius) => exactly(level(celsius)),
    stepLimit: (celsius) => exactly(step(celsius)),
  };
}

const clockOf = (time) => format(time, 'HH:mm');

export const dayAndClockOf = (time) => format(time, 'd MMM HH:mm');

export function durationOf(minutes) {
  const whole = Math.max(0, Math.floor(minutes + 1e-6));
  return verdictWords.duration(Math.floor(whole / 60), whole % 60);
}

/** The deviations, then the holes, each with its `text`. Pass `showTime` to add the day. */
export function findingsOf(outcome, procedure, unit, showTime = clockOf) {
  const { deviations, outside, thermocoupleCount } = outcome;
  // Nobody claims that an aborted cycle met its procedure, so nothing is missing from its proof.
  const holes = outcome.verdict === 'aborted' ? [] : outcome.holes;
  const limits = limitsOf(procedure);
  const scale = scaleOf(unit);
  const level = (celsius) => `${scale.limit(celsius)} ${scale.sign}`;
  return [...deviations, ...holes].map((finding) => {
    const { kind, cause, channel, value = 0, limit = 0, soakMin = 0, from = 0, at = 0 } = finding;
    const { stepC, coldC = limits.controlAboveC, missing } = finding;
    const allowedC = (limit * limits.rateWindowMin) / 60;
    const facts = {
      channel,
      other: finding.other,
      jump: stepC && scale.step(stepC, allowedC),
      allowed: scale.step(allowedC, stepC),
      window: limits.rateWindowMin,
      cold: level(coldC),
      missing: missing?.map((check) => recordWords.checks[check].toLowerCase()),
      allLeftOut: thermocoupleCount === 0,
      allOutside: Boolean(outside),
      from: showTime(from),
      at: showTime(at),
      soak: figure(soakMin, limits.soakMin),
      required: limits.soakMin,
      reading: scale.reading(value, limits.soakLowC, limits.soakHighC, coldC),
      step: scale.step(value, limit),
      limit: scale.stepLimit(limit),
      low: level(limits.soakLowC),
      high: scale.limit(limits.soakHighC),
      control: level(limits.controlAboveC),
      maxGap: limits.maxGapMin,
    };
    const text = cause
      ? `${verdictWords.soak(facts)}: ${verdictWords.causes[cause](facts)}`
      : verdictWords.findings[kind](facts);
    return { ...finding, text, isDeviation: deviations.includes(finding) };
  });
}

/** The findings of a job's cycle, be it a load or a quick entry. A clock alone suits up to a day. */
export function findingsOfCycle({ entry, load }, showTime) {
  if (!load) {
    const text = verdictWords.findings.no_readings({});
    return entry.verdict === 'unverified' ? [{ kind: 'no_readings', text }] : [];
  }
  const start = Date.parse(load.startAt);
  const brief = (time) =>
    (time >= start && time < start + 24 * HOUR ? clockOf : dayAndClockOf)(time);
  return findingsOf(load.outcome, load.procedure, load.unit, showTime ?? brief);
}

export const totalNote = ({ cycles, statedMin }) =>
  [recordWords.totalOver(cycles), statedMin > 0 && recordWords.totalStated(durationOf(statedMin))]
    .filter(Boolean)
    .join(', ');
