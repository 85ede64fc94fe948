// Only this part's readings, in this cycle, are proof, and what is said about them is true.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { paperDashes, screenDashes, traceColour } from '../../constants/traceColours.js';
import { comparisonOf, isDoubtfulPass, passNote, remarksOn } from '../../domain/heat/comparison.js';
import { judgeCycle } from '../../domain/heat/cycle.js';
import { drawingOf, outcomeOf, timeAtTemperature } from '../../domain/heat/outcome.js';
import { usualSetTemp } from '../../domain/heat/procedure.js';
import { fromCelsius, toCelsius } from '../../domain/heat/units.js';
import { findingsOf } from '../../domain/heat/wording.js';
import { LIMITS } from '../../domain/limits.js';
import { recordWords } from '../../locales/heatRecord.js';
import { GOOD, PWHT, logOf, minutesIn } from '../support/cycles.js';
import { isoAt } from '../support/heatShop.js';

process.env.TZ = 'UTC';

const batchOf = (readings, more) => ({
  id: 'log',
  readings,
  names: readings.channels.map(({ name }) => name),
  ...more,
});
const chartOf = (figures) => ({
  id: 'chart',
  names: [],
  chart: { number: 'C-114', soakTempC: 610, soakMin: 120, ...figures },
});
const BOTH = batchOf(logOf([GOOD, GOOD]));
const RATES = { heatRateCH: 100, coolRateCH: 100, spreadC: 10 };
const leaving = (...names) => ({ leftOut: names.map((name) => ({ name, reason: 'Came off' })) });

function judged(batches, values) {
  const load = { procedure: PWHT, unit: 'C', thermocouples: ['TC1', 'TC2'], leftOut: [] };
  Object.assign(load, { startAt: isoAt(0), endAt: isoAt(390) }, values);
  load.outcome = outcomeOf(load, batches);
  const entry = { ...load, cycle: 'pwht', soakMin: 120, verdict: load.outcome.verdict };
  return {
    ...load.outcome,
    load,
    findings: findingsOf(load.outcome, load.procedure, 'C').map(({ text }) => text),
    rows: comparisonOf(load).map(
      ({ label, actual, state }) => `${label} ${actual}: ${recordWords.states[state]}`,
    ),
    remarks: remarksOn({ entry, load, batches }),
    credited: timeAtTemperature([{ entry, load }]).minutes,
  };
}

test('rounds after the end or before the start prove nothing', () => {
  assert.equal(judged([BOTH]).verdict, 'pass');
  const early = judged([BOTH], { endAt: isoAt(270) });
  assert.equal(early.verdict, 'unverified');
  assert.deepEqual(early.findings, [
    'The readings end with TC1 at 600 °C, so cooling to 425 °C is not shown',
  ]);
  assert.deepEqual(early.remarks, [
    'Dated outside the cycle, and so no proof: 8 readings from 6 Jan 02:00 to 6 Jan 03:30',
  ]);
  assert.equal(judged([BOTH], { startAt: isoAt(60) }).holes[0].kind, 'starts_hot');

  const midSoak = judged([BOTH], { endAt: isoAt(210) });
  assert.deepEqual([midSoak.verdict, midSoak.soakCountedMin, midSoak.credited], ['fail', 60, 60]);
  assert.match(midSoak.findings[1], /^The soak from 23:30 to 01:30 is not within/);
  const before = judged([BOTH], { startAt: isoAt(-90), endAt: isoAt(-30) });
  assert.deepEqual([before.verdict, before.soakCountedMin, before.credited], ['unverified', 0, 0]);
  assert.ok(before.rows.every((row) => row.endsWith('Not shown')));
});

test('the first and last minute of a cycle count in full', () => {
  const readings = logOf([GOOD, GOOD], 30, minutesIn(0.5));
  assert.equal(judged([batchOf(readings)], { startAt: isoAt(0.9) }).outside, null);
  assert.equal(judged([batchOf(readings)], { endAt: isoAt(389.9) }).outside.count, 2);
});

test('a deviation outside the cycle still fails it', () => {
  const after = batchOf(logOf([[700]], 30, minutesIn(600)), { id: 'after' });
  assert.deepEqual(judged([BOTH, after]).findings, [
    'Too hot: TC1 read 700 °C at 07:00, limit 650',
  ]);
});

test('readings that were dated ahead never count, even once their time has come', () => {
  const typedAt = (minutes) => ({ createdAt: isoAt(minutes), receivedAt: isoAt(minutes) });
  const ahead = { ...BOTH, ...typedAt(170) };
  assert.equal(judged([ahead], { endAt: null }).progress.soakedMin, 30);
  assert.equal(judged([ahead]).verdict, 'fail');
  assert.equal(judged([{ ...BOTH, ...typedAt(380) }]).verdict, 'pass');
  assert.equal(judged([{ ...ahead, receivedAt: isoAt(400) }]).verdict, 'pass');
});

test('readings outside the cycle never improve its verdict', () => {
  const trace = fc.array(fc.constantFrom(null, 20, 420, 470, 540, 600, 610, 660), { maxLength: 8 });
  const RANK = ['fail', 'unverified', 'pass'];
  const property = (first, last, extra, side) => {
    const kept = GOOD.map((value, at) => (at >= first && at <= last ? value : null));
    const own = batchOf(logOf([kept, kept]));
    const stray = batchOf(logOf([extra, extra], 30, minutesIn(side)), { id: 'stray' });
    const [alone, together] = [judged([own]), judged([own, stray])];
    assert.ok(RANK.indexOf(together.verdict) <= RANK.indexOf(alone.verdict));
    assert.equal(together.credited, alone.credited);
  };
  const [first, last] = [fc.nat(6), fc.integer({ min: 7, max: 13 })];
  fc.assert(fc.property(first, last, trace, fc.constantFrom(-240, 420), property), { seed: 13 });
});

test('under rate limits with no control temperature, a log’s end at 50 °C or less is cold', () => {
  const procedure = { soakLowC: 200, soakMin: 30, maxHeatRateCH: 200, maxCoolRateCH: 200 };
  const judge = (values) => judgeCycle(logOf([values]), procedure);
  assert.equal(judge([20, 110, 200, 200, 120, 50]).verdict, 'pass');
  assert.equal(judge([20, null, null, 20, 110, 200, 200, 120, 50]).verdict, 'pass');
  assert.deepEqual(
    findingsOf(judge([20, 110, 200, 200, 120, 51]), procedure, 'C').map(({ text }) => text),
    ['The readings end with TC1 at 51 °C, so cooling to 50 °C is not shown'],
  );
  assert.equal(judge([20, 130, 200, 200, 120, 50]).verdict, 'fail');
});

test('a quench between two close readings does not pass for want of a window', () => {
  const quenched = logOf([GOOD.slice(0, 10), GOOD.slice(0, 10)]);
  const out = batchOf(logOf([[300], [300]], 30, minutesIn(280)), { id: 'out' });
  const { verdict, findings } = judged([batchOf(quenched), out]);
  assert.equal(verdict, 'unverified');
  assert.deepEqual(findings, [
    'TC1 moved 175 °C from 01:30 to 01:40. That is too brief to give a rate, but more than the 70 °C allowed in 30 min',
  ]);
  assert.equal(judged([batchOf(quenched), out, chartOf(RATES)]).verdict, 'unverified');
});

test('two recorders that never read at one time do not show the spread between them', () => {
  const hotter = GOOD.map((value) => value + 25);
  const second = logOf([hotter, hotter], 30, minutesIn(0.25));
  second.channels.forEach((channel, at) => (channel.name = `TC${at + 3}`));
  const procedure = { soakLowC: 595, soakMin: 60, maxSpreadC: 20 };
  const { verdict, holes } = judged([BOTH, batchOf(second, { id: 'second' })], { procedure });
  assert.deepEqual([verdict, holes], ['unverified', [{ kind: 'never_together' }]]);
});

test('with every thermocouple left out, or every reading struck out, no soak is credited', () => {
  for (const batches of [[], [BOTH], [BOTH, chartOf(RATES)]]) {
    const { verdict, credited, findings } = judged(batches, leaving('TC1', 'TC2'));
    assert.deepEqual([verdict, credited], ['unverified', 0]);
    assert.deepEqual(findings, ['Every thermocouple is left out, so nothing verifies the soak']);
  }
  assert.equal(judged([{ ...BOTH, struckReason: 'Wrong log' }]).credited, 0);
  assert.equal(judged([]).credited, 120);
});

test('a thermocouple that is left out still shows how hot it read', () => {
  const { verdict, remarks } = judged([batchOf(logOf([GOOD, GOOD.with(7, 700)]))], leaving('TC2'));
  assert.equal(verdict, 'pass');
  assert.deepEqual(remarks, ['TC2 left out: Came off (its highest reading was 700 °C)']);
});

test('a paper chart shows the figures that were read from it, and only lacks the others', () => {
  const { rows, findings } = judged([chartOf({ heatRateCH: 100, spreadC: 10 })]);
  assert.deepEqual(rows, [
    'Soak 120 min: Met',
    'Soak temperature 610 °C: Met',
    'Heating rate 100 °C/h: Met',
    'Cooling rate —: Not shown',
    'Spread 10 °C: Met',
  ]);
  assert.deepEqual(findings, ['Not read from the chart: cooling rate']);
  const overshot = judged([chartOf({ ...RATES, peakC: 680 })]);
  assert.deepEqual(
    [overshot.verdict, overshot.rows[1]],
    ['fail', 'Highest reading 680 °C: Not met'],
  );
});

test('one thermocouple has no spread', () => {
  for (const batch of [BOTH, chartOf({ ...RATES, spreadC: null })]) {
    const { verdict, rows, load } = judged([batch], leaving('TC2'));
    assert.deepEqual([verdict, rows.at(-1)], ['pass', 'Spread —: One thermocouple']);
    assert.match(passNote(load), /could not be checked/);
  }
  assert.equal(judged([BOTH]).rows.at(-1), 'Spread 0 °C: Met');
});

test('a pass says what its procedure left unchecked', () => {
  const hot = batchOf(logOf([GOOD.with(7, 665), GOOD]));
  const under = (values, setTempC = 610) =>
    judged([hot], { procedure: { ...PWHT, soakHighC: null, ...values }, setTempC });
  const { verdict, rows, load } = under({});
  assert.deepEqual([verdict, rows[1]], ['pass', 'Highest reading 665 °C: Not checked']);
  assert.match(passNote(load), /no upper limit.*665 °C.*55 °C over the set temperature/);
  assert.deepEqual(
    [load, under({}, 615).load, under({ cycle: 'preheat' }).load].map(isDoubtfulPass),
    [true, false, false],
  );
  assert.match(passNote(judged([chartOf(RATES)]).load), /highest temperature was not read/);
  const uncontrolled = under({ soakHighC: 700, controlAboveC: 700 });
  assert.equal(uncontrolled.rows[2], 'Heating rate —: Not checked');
  assert.match(passNote(uncontrolled.load), /only above 700 °C, which was never reached/);
});

test('one even round does not pass a spread that two recorders show between their readings', () => {
  const procedure = { soakLowC: 595, soakHighC: 650, soakMin: 120, maxSpreadC: 20 };
  const recorder = (name, value, late) =>
    batchOf(
      {
        times: [60, 120, 180, 240].map((at) => minutesIn(at + late)),
        channels: [{ name, values: Array(4).fill(value) }],
      },
      { id: name },
    );
  const round = batchOf(logOf([[430], [432]]));
  const apartBy = (step, ...more) =>
    judged([round, recorder('TC1', 600, 0), recorder('TC2', 600 + step, 1), ...more], {
      procedure,
    });
  assert.equal(apartBy(20).verdict, 'pass');
  assert.equal(apartBy(45).verdict, 'unverified');
  assert.match(apartBy(45).findings[0], /^TC1 at 23:00 is 45 °C from TC2’s readings/);
  assert.equal(apartBy(45, chartOf({ spreadC: 5 })).verdict, 'unverified');
});

test('an aborted cycle meets nothing, and lacks no proof', () => {
  const aborted = { abortReason: 'Power cut', endAt: isoAt(70) };
  assert.deepEqual(judged([], aborted).findings, []);
  const { rows, findings } = judged(
    [batchOf(logOf([GOOD.slice(0, 3), GOOD.slice(0, 3)]))],
    aborted,
  );
  assert.deepEqual(rows.slice(1, 4), [
    'Highest reading 470 °C: Until aborted',
    'Heating rate 90 °C/h: Until aborted',
    'Cooling rate —: Not shown',
  ]);
  assert.deepEqual(findings, [
    'Soak 0 min of 120 required: TC1 never reached 595 °C. Its highest reading was 470 °C',
  ]);
});

test('the curve of a verdict from 0.1.0 marks what that verdict counted', () => {
  const { load } = judged([BOTH], { endAt: isoAt(210) });
  const marked = (outcome) => drawingOf({ ...load, outcome }, [BOTH]).judged;
  const { outside, ...older } = load.outcome;
  assert.deepEqual(marked(older).soakSpans, [{ from: minutesIn(150), to: minutesIn(270) }]);
  assert.deepEqual(marked(older).deviations, []);
  assert.deepEqual(marked(load.outcome).soakSpans, [{ from: minutesIn(150), to: minutesIn(210) }]);
});

test('the usual set temperature is whole in the procedure’s own unit, and in its band', () => {
  const usual = (low, high) => {
    const [soakLowC, soakHighC] = [low, high].map((value) => value && toCelsius(value, 'F'));
    return Number(fromCelsius(usualSetTemp({ unit: 'F', soakLowC, soakHighC }), 'F').toFixed(6));
  };
  assert.deepEqual([usual(1100, 1200), usual(1150, null), usual(300.2, null)], [1150, 1150, 301]);
});

test('no two thermocouples are drawn alike, and the first twelve differ in colour', () => {
  const kinds = (count, look) => new Set(Array.from({ length: count }, (_, at) => look(at))).size;
  const most = LIMITS.cycleChannels;
  for (const dark of [false, true]) {
    assert.equal(
      kinds(12, (at) => traceColour(at, dark)),
      12,
    );
    assert.equal(
      kinds(most, (at) => traceColour(at, dark) + screenDashes(at)),
      most,
    );
  }
  assert.equal(
    kinds(most, (at) => traceColour(at) + paperDashes(at)),
    most,
  );
});
