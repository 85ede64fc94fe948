// Logs that are not one plain row for each time. Each is read rightly, or refused with its cause.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { format } from 'date-fns';
import fc from 'fast-check';
import { parseRecorderLog } from '../../domain/heat/recorderLog.js';

process.env.TZ = 'Europe/Berlin';
const START = Date.parse('2027-01-16T21:00:00Z');
const ON_THE_DAY = { startDate: '2027-01-16' };
const at = (minute, pattern = 'yyyy-MM-dd HH:mm:ss') => format(START + minute * 60_000, pattern);
const read = (lines, options) => parseRecorderLog(lines.flat(2).join('\n'), options);
const upTo = (count) => [...Array(count).keys()];

/** Each channel's readings as "minute:value". */
const pointsOf = ({ times, channels }) =>
  channels.map(({ values }) =>
    values
      .flatMap((value, row) => (value === null ? [] : `${(times[row] - START) / 60_000}:${value}`))
      .join(' '),
  );
const namesOf = ({ channels }) => channels.map(({ name }) => name);

const spelling = fc.constantFrom(
  ...['yyyy-MM-dd HH:mm:ss', 'dd.MM.yyyy;HH:mm', 'M/d/yy h:mm a', 'HH:mm:ss', 't', 'T'],
);
const sensors = fc.array(
  fc.record({
    late: fc.integer({ min: 0, max: 4 }),
    count: fc.integer({ min: 6, max: 30 }),
  }),
  { minLength: 2, maxLength: 4 },
);
const tracesOf = (list, every = 10) =>
  list.map(({ late, count }, sensor) =>
    upTo(count).map((row) => [late + row * every, 610.5 - sensor * 30 + (row % 3)]),
  );
const expected = (traces) => traces.map((trace) => trace.map((point) => point.join(':')).join(' '));

test('each channel keeps its own time column', () => {
  const property = (pattern, list, header, valueFirst) => {
    const traces = tracesOf(list);
    const pair = (time, value) => (valueFirst ? `${value};${time}` : `${time};${value}`);
    const blank = pattern.replace(/[^;]/g, '');
    const rows = upTo(30).map((row) =>
      traces
        .map((trace) =>
          trace[row] ? pair(at(trace[row][0], pattern), trace[row][1]) : pair(blank, ''),
        )
        .join(';'),
    );
    const heading = traces.map((_, n) => pair(blank ? 'Date;Time' : 'Time', `TC${n}`)).join(';');
    const log = read([header ? heading : [], rows], ON_THE_DAY);
    assert.deepEqual(pointsOf(log), expected(traces));
    if (header)
      assert.deepEqual(
        namesOf(log),
        upTo(traces.length).map((n) => `TC${n}`),
      );
  };
  fc.assert(fc.property(spelling, sensors, fc.boolean(), fc.boolean(), property), {
    seed: 1,
    numRuns: 300,
  });
});

test('time columns may share a date, or begin on either side of midnight', () => {
  const shared = read([
    'Date,Time,Top,Time,End',
    '2027-01-16,22:00,610,22:05,540',
    '2027-01-16,22:10,611,22:15,541',
  ]);
  assert.deepEqual(pointsOf(shared), ['0:610 10:611', '5:540 15:541']);
  const late = read(['23:55,610,00:05,540', '00:15,611,00:25,541'], ON_THE_DAY);
  assert.deepEqual(pointsOf(late), ['115:610 135:611', '125:540 145:541']);
});

test('a second time that times no readings moves none', () => {
  for (const [heading, second] of [
    ['Started', () => at(-30)],
    ['Time UTC', (n) => at(n * 10 - 60)],
    ['Remaining', (n) => `01:${5 - n}0:00`],
    ['Programme', (n) => `05:${n}0:00`],
  ]) {
    const rows = upTo(3).map(
      (n) => `${at(n * 10, heading.length === 9 ? 'HH:mm' : undefined)},61${n},${second(n)},54${n}`,
    );
    const log = read([`Time,Top,${heading},End`, rows], ON_THE_DAY);
    assert.deepEqual(pointsOf(log), ['0:610 10:611 20:612', '0:540 10:541 20:542'], heading);
  }
  const numbered = read(upTo(3).map((n) => `${n + 1},${at(n * 10)},61${n},${at(n * 10 + 7)}`));
  assert.equal(pointsOf(numbered)[1], '0:610 10:611 20:612');
  const started = read(upTo(3).map((n) => `${at(-30)},${at(n * 10)},61${n}`));
  assert.deepEqual(pointsOf(started), ['0:610 10:611 20:612']);
});

test('one row for each sensor gives a channel for each, whatever names them and in any order', () => {
  const naming = fc.constantFrom(
    (n) => `${n + 1}`,
    (n) => `${101 + n}`,
    (n) => `TC${n}`,
    (n) => `#${n}`,
  );
  const heading = fc.constantFrom(null, 'Channel', 'Where');
  const property = (pattern, list, nameOf, over, inBlocks, together) => {
    const traces = tracesOf(list.map((each) => (together ? { ...each, late: 0 } : each)));
    const points = traces.flatMap((trace, n) => trace.map((point) => [...point, n]));
    if (!inBlocks) points.sort((a, b) => a[0] - b[0]);
    const rows = points.map(([minute, value, n]) => `${at(minute, pattern)};${nameOf(n)};${value}`);
    const header = `${pattern.includes(';') ? 'Date;' : ''}Time;${over};Value`;
    const log = read([over ? header : [], rows], ON_THE_DAY);
    assert.deepEqual(pointsOf(log).sort(), expected(traces).sort());
  };
  fc.assert(fc.property(spelling, sensors, naming, heading, fc.boolean(), fc.boolean(), property), {
    seed: 2,
    numRuns: 400,
  });
});

test('numbered sensors are named by their heading, and each has its own unit', () => {
  const log = read([
    'Time,Ch,Value,Unit',
    upTo(2).map((n) => [`${at(n)},1,610,C`, `${at(n)},2,1100,F`]),
  ]);
  assert.deepEqual(log.channels, [
    { name: 'Ch 1 Value', unit: 'C', values: [610, 610] },
    { name: 'Ch 2 Value', unit: 'F', values: [1100, 1100] },
  ]);
  assert.deepEqual(namesOf(read(upTo(3).map((n) => [`${at(n)},1,610`, `${at(n)},2,610`]))), [
    'Sensor 1 Column 3',
    'Sensor 2 Column 3',
  ]);
});

test('a logger and its channel together name a sensor', () => {
  const round = (n) => ['A,1,610', 'A,2,590', 'B,1,570', 'B,2,550'].map((row) => `${at(n)},${row}`);
  const log = read(['Time,Logger,Channel,Value', upTo(3).map(round)]);
  assert.deepEqual(
    log.channels.map(({ values }) => values.join()).sort(),
    [550, 570, 590, 610].map((value) => Array(3).fill(value).join()),
  );
});

test('phases, relays, milliseconds and steady temperatures are not sensors', () => {
  for (const [heading, cell, every = 1] of [
    ['Phase', (n) => ['Ramp', 'Soak', 'Cool'][n >> 2]],
    ['Segment', (n) => 1 + (n >> 2)],
    ['Relay', (n) => n % 2],
    ['Thermocouple', (n) => 600 + (n % 2)],
    ['ms', (n) => (n % 2) * 500, 2],
  ]) {
    const rows = upTo(12).map((n) => `${at(Math.floor(n / every))},${cell(n)},${590 + n}`);
    assert.equal(namesOf(read([`Time,${heading},Top`, rows])).at(-1), 'Top', heading);
  }
});

test('sensors that nothing names are refused', () => {
  const rows = upTo(4).map((n) => [`${at(n)},61${n}`, `${at(n)},54${n}`]);
  assert.throws(() => read(rows), /From line 2 rows share a time/);
});

test('a second table below the first is refused, and an overlapping export is not', () => {
  const table = (base, late = 0, pattern = undefined, every = 10) =>
    upTo(5).map((n) => `${at(late + n * every, pattern)},${base + n}`);
  const refused = (lines, line) =>
    assert.throws(() => read(lines, ON_THE_DAY), new RegExp(`Line ${line} begins another table`));
  refused(['Time,Top', table(610), 'Time,End', table(540, 50)], 7);
  refused(['Time,Top', ',°C', table(610), 'Time,Top', ',°F', table(1100, 50)], 9);
  refused([table(610), 'Sensor 2', table(609)], 7);
  refused([table(610), table(540, 1)], 6);
  refused(
    [table(610, 0, 'HH:mm', 240), 'Sensor 2', table(540, 0, 'HH:mm', 180)].map((part, n) =>
      n ? part : part.slice(0, 4),
    ),
    6,
  );
  assert.equal(read(['Time,Top', table(610), 'Time,Top', table(611, 10)]).times.length, 6);
});

test('readings that would land in the wrong column or unit are refused', () => {
  const around = (line) => () =>
    read([`${at(0)} 600 601 602`, `${at(1)} ${line}`, `${at(2)} 600 601 602`]);
  assert.throws(around('600     602'), /Line 2 has more or fewer cells/);
  assert.throws(around('OVER RANGE 601 602'), /Line 2 has more or fewer cells/);
  assert.equal(around('600 601 602 door 2 opened')().times.length, 3);
  assert.throws(
    () => read(['Time,A,B', `${at(0)},612,610`, `${at(1)},612,5,610`]),
    /Line 3 has more numbers/,
  );
  assert.throws(() => read([`${at(0)},600,C`, `${at(1)},1112,F`]), /unit changes at line 2/);
  assert.throws(() => read([`${at(0)},600°C`, `${at(1)},1112°F`]), /unit changes at line 2/);
});

test('headings between spaces stay over their own columns, or name none', () => {
  const under = (heading) => read([heading, `${at(0)} 1100 1000`, `${at(1)} 1101 1001`]).channels;
  assert.deepEqual(
    under('Time Top (°F) End (°F)').map(({ name }) => name),
    ['Top (°F)', 'End (°F)'],
  );
  assert.deepEqual(
    under('Time Top left Far end °F').map(({ name, unit }) => name + unit),
    ['Column 3F', 'Column 4F'],
  );
});

test('several rows together that lack their time are refused, as one is', () => {
  const [first, last] = [`${at(0)},600`, `${at(30)},600`];
  assert.throws(() => read([first, ',500', ',501', last]), /Line 2 has readings but no time/);
  assert.throws(() => read([first, '####,500', '####,501', last]), /Line 2: "####"/);
  assert.throws(() => read([first, last, ',700']), /Line 3 has readings but no time/);
  assert.equal(read([first, 'Min,500', 'Max,601', last]).times.length, 2);
});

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
