// Logs that are not one plain row for each time. Each is read rightly, or refused with its cause.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { at, namesOf, ON_THE_DAY, pointsOf, read, upTo } from '../support/recorderLogs.js';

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

test('a time column is followed for one reading or beside a dead channel, or else refused', () => {
  const under = (heading, row) => () => pointsOf(read([heading, upTo(2).map(row)]));
  const once = under('Time,Top,Time,End', (n) => `${at(n)},610,${n ? ',' : `${at(30)},540`}`);
  assert.deepEqual(once(), ['0:610 1:610', '30:540']);
  const dead = under('Time,Top,Time,End', (n) => `${at(n)},OPEN,${at(n + 5)},540`);
  assert.deepEqual(dead(), ['5:540 6:540']);
  const clock = under('Time,Top,Time,End', (n) => `${at(n)},610,${at(n + 5, 'HH:mm')},540`);
  assert.throws(clock, /Column 3 is another time column/);
  const together = under('Time 1,Time 2,Top,End', (n) => `${at(n)},${at(n + 5)},610,540`);
  assert.throws(together, /Column 2 is another time column/);
});

test('one heading may stand over a date and a time', () => {
  const rows = upTo(2).map((n) => `${at(n, 'yyyy-MM-dd,HH:mm')},610,540`);
  assert.deepEqual(namesOf(read(['Time,Top,End', rows])), ['Top', 'End']);
});

test('numbers that take turns from 1 are sensors, however close their readings', () => {
  const round = (n) =>
    [1, 2].map((place) => `${at(n * 10 + place)},${place},${500 + n * 20 - place}`);
  assert.deepEqual(namesOf(read(['Time,Pos,Value', upTo(3).map(round)])), [
    'Pos 1 Value',
    'Pos 2 Value',
  ]);
});

test('a second time that times no readings moves none', () => {
  for (const [heading, second, pattern] of [
    ['Started', () => at(-30)],
    ['Time UTC', (n) => at(n * 10 - 60)],
    ['Remaining', (n) => `01:${5 - n}0:00`, 'HH:mm'],
    ['Programme', (n) => `05:${n}0:00`, 'HH:mm'],
  ]) {
    const rows = upTo(3).map((n) => `${at(n * 10, pattern)},61${n},${second(n)},54${n}`);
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
  assert.throws(() => read(rows), /From line 2 the rows look like several sensors/);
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

test('unnamed sensors that take turns are refused, though each row has its own time', () => {
  const rows = (apart, count) =>
    upTo(60).map((row) => `${at(row)};${300 + row / 4 - apart * (row % count)}`);
  for (const count of [2, 3, 4]) assert.throws(() => read(rows(40, count)), /From line 2 the rows/);
  assert.equal(read(rows(1, 2)).channels.length, 1);
});

test('a row of names and readings that leaves a sensor out is refused', () => {
  const row = (minute) => `${at(minute)},TC1,${600 + minute},TC2,${560 + minute}`;
  const around = (odd) => [upTo(4).map(row), odd, row(5)];
  assert.throws(() => read(around(`${at(4)},TC2,564`)), /Line 5 leaves a sensor out/);
  assert.deepEqual(pointsOf(read(around(`${at(4)},TC1,604`))), [
    '0:600 1:601 2:602 3:603 4:604 5:605',
    '0:560 1:561 2:562 3:563 5:565',
  ]);
});

test('kelvin and tenths are refused, and a type K thermocouple is not', () => {
  const under = (heading) => read([`Time;${heading}`, upTo(4).map((row) => `${at(row)};893`)]);
  for (const heading of ['TC1 (Kelvin)', 'TC1 °K', 'TC1 (°C x10)', 'TC1 [1/10 °C]']) {
    assert.throws(() => under(heading), /Line 1: ".*" is not in plain °C or °F/, heading);
  }
  for (const heading of ['TC1 (K)', 'Box10', 'Max 10', 'TC1 (0.1 °C)']) {
    assert.deepEqual(namesOf(under(heading)), [heading]);
  }
});

test('dates on lines of their own must run on, as the times under them are taken to', () => {
  const evening = ['16.01.2027', '22:00;600', '23:00;605', '23:30;606'];
  const withNext = (date, hour = '00') => [evening, date, `${hour}:40;610`, `${hour}:50;611`];
  assert.deepEqual(pointsOf(read(withNext('17.01.2027'), ON_THE_DAY)), [
    '0:600 60:605 90:606 160:610 170:611',
  ]);
  for (const lines of [withNext('18.01.2027'), withNext('17.01.2027', '23')]) {
    assert.throws(() => read(lines, ON_THE_DAY), /Line 5: the rows under/);
  }
});
