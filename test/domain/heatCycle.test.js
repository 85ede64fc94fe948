// Judging a cycle, following a running one, and thinning it for drawing.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { judgeCycle } from '../../domain/heat/cycle.js';
import { judgeLoad } from '../../domain/heat/outcome.js';
import { startingValues } from '../../domain/heat/procedure.js';
import { cycleProgress } from '../../domain/heat/progress.js';
import { thinTrace } from '../../domain/heat/thinning.js';
import { stepToCelsius, toCelsius } from '../../domain/heat/units.js';
import { findingsOf } from '../../domain/heat/wording.js';
import { GOOD, PWHT, logOf, minutesIn } from '../support/cycles.js';

process.env.TZ = 'UTC';
const seeded = { seed: 595, numRuns: 400 };
const kinds = (found) => found.map(({ kind }) => kind);
const words = (traces, procedure = PWHT, unit = 'C') =>
  findingsOf(judgeCycle(logOf(traces), procedure), procedure, unit).map(({ text }) => text);

test('a cycle on all of its limits passes', () => {
  const limits = { soakLowC: 600, soakHighC: 620, maxHeatRateCH: 100, maxCoolRateCH: 120 };
  const judged = judgeCycle(logOf([GOOD]), { ...PWHT, ...limits });
  assert.deepEqual([judged.verdict, judged.soakLongestMin], ['pass', 120]);
});

test('the verdict names the thermocouple and the moment', () => {
  assert.deepEqual(words([GOOD, GOOD.with(5, 590)]), [
    'Soak 90 min of 120 required: TC2 reached 595 °C at 00:00',
  ]);
  assert.deepEqual(words([GOOD.with(7, 590)]), [
    'Soak 30 min of 120 required: TC1 left the band at 00:30, reading 590 °C',
  ]);
  assert.deepEqual(words([[300, 400, 450, 400]]), [
    'Soak 0 min of 120 required: TC1 never reached 595 °C. Its highest reading was 450 °C',
  ]);
  assert.deepEqual(words([GOOD.slice(0, 11)]), [
    'The readings end with TC1 at 540 °C, so cooling to 425 °C is not shown',
  ]);
  assert.deepEqual(words([GOOD], { ...PWHT, maxCoolRateCH: 100 }, 'F').slice(0, 1), [
    'Cooled at 216 °F/h, limit 180: TC1 from 01:30 to 02:00',
  ]);
});

test('a value just past its limit is never shown rounded onto it', () => {
  assert.match(words([GOOD.with(7, 650.004)]).join(), /650\.004 °C at 00:30, limit 650/);
});

test('each hole in the evidence leaves a cycle unverified', () => {
  const hole = (log, procedure = PWHT) => {
    const judged = judgeCycle(log, procedure);
    assert.equal(judged.verdict, 'unverified');
    return kinds(judged.holes);
  };
  assert.deepEqual(hole(logOf([[null, null]])), ['no_readings']);
  assert.deepEqual(hole(logOf([[600, 600]], 120), { soakLowC: 595, soakMin: 120 }), ['soak_gap']);
  assert.deepEqual(hole(logOf([GOOD.slice(2)])), ['starts_hot']);
  assert.deepEqual(hole(logOf([GOOD.with(2, null).with(3, null)])), ['rate_gap']);
  assert.deepEqual(hole(logOf([GOOD.with(1, 300)])), ['steep_crossing']);
  const inTurns = logOf([
    [600, null, 600, null],
    [null, 600, null, 600],
  ]);
  assert.deepEqual(hole(inTurns, { soakLowC: 595, soakMin: 30, maxSpreadC: 9 }), [
    'never_together',
  ]);
});

test('values on their limits pass in °F, and a tenth past them fails', () => {
  const tenths = (min, max) => fc.integer({ min, max });
  const property = (low, step, spread) => {
    const celsius = (value) => toCelsius(value / 10, 'F');
    const procedure = {
      soakLowC: celsius(low),
      soakHighC: celsius(low + step + spread),
      soakMin: 120,
      maxHeatRateCH: stepToCelsius(step / 10, 'F'),
      maxCoolRateCH: stepToCelsius(step / 10, 'F'),
      maxSpreadC: stepToCelsius(spread / 10, 'F'),
    };
    const found = (extra) => {
      const hot = [low + spread, low + step + spread + extra, low + spread];
      const log = logOf([[low, low + step, low].map(celsius), hot.map(celsius)], 60);
      return kinds(judgeCycle(log, procedure).deviations);
    };
    assert.deepEqual(found(0), []);
    assert.equal(found(1).length, 5);
  };
  fc.assert(fc.property(tenths(2000, 19000), tenths(1, 4000), tenths(1, 2500), property), seeded);
});

const reading = fc.option(fc.constantFrom(20, 420, 425, 500, 594, 595, 600, 610, 620, 650, 651));
const anyLog = fc
  .array(fc.tuple(fc.constantFrom(1, 10, 30, 75, 76), reading, reading), { maxLength: 14 })
  .map((rows) => {
    let minute = 0;
    return {
      times: rows.map(([step]) => minutesIn((minute += step))),
      channels: [1, 2].map((at) => ({ name: `TC${at}`, values: rows.map((row) => row[at]) })),
    };
  });
const pointsOf = (log, { values }) =>
  log.times.map((time, index) => [time, values[index]]).filter(([, value]) => value !== null);

test('soak and rates agree with a minute-by-minute reading of the definitions', () => {
  const property = (log) => {
    const traces = log.channels.map((channel) => pointsOf(log, channel));
    const good = (value) => value >= 595 && value <= 650;
    const covers = (time) => (points) =>
      points.slice(1).some(([to, value], index) => {
        const [from, before] = points[index];
        return from < time && time < to && to - from <= 75 * 60_000 && good(before) && good(value);
      });
    let [total, run, longest] = [0, 0, 0];
    for (let time = minutesIn(0.5); time < log.times.at(-1); time += 60_000) {
      run = traces.every(covers(time)) ? run + 1 : 0;
      total += Math.sign(run);
      longest = Math.max(longest, run);
    }
    const rates = traces.flatMap((points) =>
      points.map(([from, value]) => {
        const [to, later] = points.find(([time]) => time >= from + 30 * 60_000) ?? [Infinity, 0];
        return ((Math.max(later, 425) - Math.max(value, 425)) * 3_600_000) / (to - from);
      }),
    );
    const judged = judgeCycle(log, PWHT);
    assert.deepEqual([judged.soakTotalMin, judged.soakLongestMin], [total, longest]);
    assert.equal(judged.heatRateCH, Math.max(0, ...rates));
    assert.equal(judged.coolRateCH, Math.max(0, ...rates.map((rate) => -rate)));
    if (judged.verdict === 'pass') assert.ok(longest >= 120);
    for (const { text } of findingsOf(judged, PWHT, 'C'))
      assert.doesNotMatch(text, /undefined|NaN/);
  };
  fc.assert(fc.property(anyLog, property), seeded);
});

test('the order of thermocouples and the hour of the day change no verdict', () => {
  const property = (log, shift) => {
    const moved = {
      times: log.times.map((time) => time + shift),
      channels: log.channels.toReversed(),
    };
    const [first, second] = [log, moved].map((each) => judgeCycle(each, PWHT));
    assert.equal(first.verdict, second.verdict);
    assert.deepEqual(kinds(first.deviations), kinds(second.deviations));
  };
  fc.assert(fc.property(anyLog, fc.integer(), property), seeded);
});

test('a running cycle moves through its phases', () => {
  const after = (rounds, values = GOOD, procedure = PWHT) =>
    cycleProgress(logOf([values.slice(0, rounds)]), procedure);
  assert.deepEqual(
    [0, 3, 6, 10, 12].map((rounds) => after(rounds).phase),
    ['waiting', 'heating', 'soaking', 'soaked', 'cooling'],
  );
  const { soakedMin, remainingMin, coolFrom, readBy } = after(7);
  assert.deepEqual(
    [soakedMin, remainingMin, coolFrom, readBy],
    [30, 90, minutesIn(270), minutesIn(255)],
  );

  const dipped = [600, 600, 590, 600];
  assert.equal(after(3, dipped).phase, 'interrupted');
  assert.equal(after(4, dipped).coolFrom, minutesIn(210));
  assert.equal(after(4, dipped, { ...PWHT, cumulativeSoak: true }).coolFrom, minutesIn(180));
});

test('a round in the band at the earliest time to cool completes the soak', () => {
  const property = (log, cumulativeSoak) => {
    const procedure = { ...PWHT, soakMin: 40, cumulativeSoak };
    const { coolFrom, readBy } = cycleProgress(log, procedure);
    fc.pre(coolFrom !== null && coolFrom <= readBy && coolFrom - 1000 > log.times.at(-1));
    const phaseAt = (time) => {
      const channels = log.channels.map(({ name, values }) => ({ name, values: [...values, 600] }));
      return cycleProgress({ times: [...log.times, time], channels }, procedure).phase;
    };
    assert.deepEqual([phaseAt(coolFrom - 1000), phaseAt(coolFrom)], ['soaking', 'soaked']);
  };
  fc.assert(fc.property(anyLog, fc.boolean(), property), seeded);
});

test('starting values follow the thickness', () => {
  const figures = (mm) => {
    const { soakMin, maxHeatRateCH, maxCoolRateCH } = startingValues(mm);
    return [soakMin, maxHeatRateCH, maxCoolRateCH];
  };
  assert.deepEqual(figures(5), [15, 222, 280]);
  assert.deepEqual(figures(25), [60, 222, 280]);
  assert.deepEqual(figures(50.8), [121, 111, 140]);
  assert.deepEqual(figures(150), [180, 56, 56]);
});

test('thinning keeps the ends and the extremes, and only real readings', () => {
  const property = (values) => {
    const times = values.map((_, index) => index * 1000);
    const points = thinTrace({ times, values }, { columns: 8 });
    const kept = points.map(([, value]) => value);
    assert.ok(points.length <= 18);
    assert.ok(points.every(([time, value]) => values[time / 1000] === value));
    assert.deepEqual([points[0][0], points.at(-1)[0]], [0, times.at(-1)]);
    assert.deepEqual(
      [Math.min(...kept), Math.max(...kept)],
      [Math.min(...values), Math.max(...values)],
    );
  };
  fc.assert(fc.property(fc.array(fc.nat(900), { minLength: 1, size: 'large' }), property), seeded);
});

test('where soak adds up, a paper chart still cannot claim time that the readings rule out', () => {
  const procedure = { soakLowC: 595, soakMin: 120, cumulativeSoak: true };
  const [startAt, endAt] = [0, 180].map((minute) => new Date(minutesIn(minute)).toISOString());
  const judged = (...traces) => {
    const readings = logOf(traces);
    const names = readings.channels.map(({ name }) => name);
    const load = { procedure, startAt, endAt, thermocouples: names, leftOut: [] };
    const chart = { number: 'C-114', soakTempC: 610, soakMin: 120 };
    const batches = [
      { id: 'a', readings, names },
      { id: 'b', chart, names: [] },
    ];
    const { verdict, soakCountedMin } = judgeLoad(load, batches).judged;
    return [verdict, soakCountedMin];
  };
  const cold = Array(7).fill(500);
  assert.deepEqual(judged(cold, cold), ['fail', 0]);
  assert.deepEqual(judged([500, 500, 500, 500, 600, 600, 600]), ['fail', 90]);
  assert.deepEqual(judged([500, 500, 600, 590, 600, 500, 500]), ['pass', 120]);
  assert.deepEqual(judged([500, null, null, null, null, null, 500]), ['pass', 120]);
});
