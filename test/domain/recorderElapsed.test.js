// Logs that count the time from their own start.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at, pointsOf, read, START, upTo } from '../support/recorderLogs.js';

const FROM_START = { startAt: new Date(START).toISOString() };
const timed = (heading, times) => [
  heading ?? [],
  times.split('|').map((time, n) => `${time};60${n}`),
];

test('elapsed time counts from a start that is asked for', () => {
  for (const [heading, times] of [
    ['Time (s);TC1', '0|1800|5400'],
    ['elapsed_ms;TC1', '0|1800000|5400000'],
    ['Minutes;TC1', '0|30|90'],
    ['Zeit [h];TC1', '0|0,5|1,5'],
    ['Time;TC1\nmin;°C', '0.0|30.0|90.0'],
    ['Time (mm:ss);TC1', '00:00|30:00|90:00'],
    ['Elapsed (h:mm);TC1', '0:00|0:30|1:30'],
    ['Time;TC1', '0:00:00|0:30:00|1:30:00'],
    [null, '00:00|30:00|1:30:00'],
    [null, '0 min|30 min|90 min'],
  ]) {
    assert.throws(() => read(timed(heading, times)), { needs: 'startAt' }, times);
    assert.deepEqual(
      pointsOf(read(timed(heading, times), FROM_START)),
      ['0:600 30:601 90:602'],
      times,
    );
  }
  const long = (times) => pointsOf(read(timed('Elapsed;TC1', times), FROM_START))[0];
  assert.equal(long('23:00:00|23:30:00|24:30:00'), '1380:600 1410:601 1470:602');
  assert.equal(long('23:00:00|23:30:00|00:00:00'), '1380:600 1410:601 1440:602');
  assert.equal(long('1:00:00|0:30:00|0:00:00'), '0:602 30:601 60:600');
});

test('a unit of elapsed time that the log does not state is asked for', () => {
  for (const [lines, needs, answer, points] of [
    [timed('Time;TC1', '0|60|120'), 'elapsedUnit', 's', '0:600 1:601 2:602'],
    [timed(null, '0|60|120'), 'elapsedUnit', 'min', '0:600 60:601 120:602'],
    [timed(null, '00:00|00:30|01:00'), 'faceUnit', 'min', '0:600 0.5:601 1:602'],
    [timed(null, '00:00|00:30|01:00'), 'faceUnit', 'h', '0:600 30:601 60:602'],
  ]) {
    assert.throws(() => read(lines, FROM_START), { needs });
    assert.deepEqual(pointsOf(read(lines, { ...FROM_START, [needs]: answer })), [points]);
  }
  const fromMidnight = read(timed(null, '00:00|00:30'), { startDate: '2027-01-17' });
  assert.deepEqual(pointsOf(fromMidnight), ['120:600 150:601']);
});

test('elapsed time serves beside a date or a fixed start, for each channel and for each sensor', () => {
  const cases = [
    ['Date,Elapsed,A,B', (n) => `2027-01-16,0:0${n}:00,61${n},54${n}`],
    ['Started,Time (s),A,B', (n) => `${at(-5)},${n * 60},61${n},54${n}`],
    ['Time (s),A,Time (s),B', (n) => `${n * 60},61${n},${n * 60},54${n}`],
    ['Time (s),Ch,Value', (n) => [`${n * 60},1,61${n}`, `${n * 60},2,54${n}`]],
  ];
  for (const [heading, row] of cases) {
    const log = read([heading, upTo(3).map(row)], FROM_START);
    assert.deepEqual(pointsOf(log), ['0:610 1:611 2:612', '0:540 1:541 2:542'], heading);
  }
});

test('a timer that restarts or counts down is refused, and a long count is no day number', () => {
  const restarted = timed('Time (s);TC1', '0|60|120|180|0|60');
  assert.throws(() => read(restarted, FROM_START), /Line 6: the timer goes back/);
  assert.throws(() => read(timed('Time left (s);TC1', '120|60|0'), FROM_START), /No column holds/);
  const log = read(['Time (s),TC1', upTo(2000).map((n) => `${n * 40}.5,600`)], FROM_START);
  assert.deepEqual([log.times.length, log.times.at(-1) - START], [2000, 79_960_500]);
});
