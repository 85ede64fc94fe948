// Reading pasted recorder logs, however they are spelled.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { format } from 'date-fns';
import fc from 'fast-check';
import { PasteError } from '../../domain/paste/pasteError.js';
import { parseRecorderLog } from '../../domain/heat/recorderLog.js';
import { recorderText } from '../support/cycles.js';
import { read } from '../support/recorderLogs.js';

process.env.TZ = 'Europe/Berlin';
const seeded = { seed: 425, numRuns: 500 };
const isoTimes = (log) => log.times.map((time) => new Date(time).toISOString().slice(0, 19));
const steps = ({ times }) => times.slice(1).map((time, index) => (time - times[index]) / 60_000);

const dayNumber = (time) => ((time + 3_600_000) / 86_400_000 + 25_569).toFixed(6);
const SPELLINGS = [
  ...[
    'yyyy-MM-dd HH:mm:ss',
    "yyyy-MM-dd'T'HH:mm:ss.SSS",
    "yyyy-MM-dd'T'HH:mm:ssXXX",
    'yyyy/MM/dd_HH:mm:ss',
    'yyyy.MM.dd HH.mm.ss',
    'yyyyMMdd HHmmss',
    'yyyyMMddHHmmss',
    'dd.MM.yyyy HH:mm:ss',
    'd/M/yy H:mm:ss',
    'M/d/yyyy h:mm:ss a',
    'MM/dd/yy hh:mm:ss aaaa',
    'dd-MMM-yy HH:mm:ss',
    'dd/MMM/yyyy:HH:mm:ss xx',
    'MMMM do, yyyy h:mm:ss aaa',
    'EEE MMM d HH:mm:ss yyyy',
    "EEE, d MMM yyyy HH:mm:ss 'GMT'xx",
    'HH:mm:ss dd/MM/yyyy',
    'dd.MM.yyyy|HH:mm:ss',
    'HH:mm:ss|yyyy-MM-dd',
    'MM/dd/yyyy|h:mm:ss|a',
    'yyyyMMdd|HH:mm:ss',
    'MMM d|yyyy h:mm:ss a',
    'MMM d HH:mm:ss',
    'MM/dd HH:mm:ss',
    'dd-MMM|HH:mm:ss',
    'dd.MM.yyyy|HH.mm.ss',
    'yyyyMMdd|HHmmss',
    'yyyy-MM-dd-HH-mm-ss',
    'yyyy_MM_dd_HH_mm_ss',
    'yyyy-MM-dd a h:mm:ss',
    "EEE MMM d yyyy HH:mm:ss 'GMT'xx '(Central European Standard Time)'",
    'HH:mm:ss',
    'h:mm:ss a',
    't',
    'T',
  ].map((pattern) => (time) => format(time, pattern).split('|')),
  (time) => [new Date(time).toISOString()],
  (time) => [dayNumber(time)],
];

test('every spelling of a log reads the same', () => {
  const tenth = fc.integer({ min: -1999, max: 13_000 }).map((value) => value / 10);
  const dress = fc.record({
    spelling: fc.constantFrom(...SPELLINGS),
    separator: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    missing: fc.constantFrom('', 'BURNOUT', '-270', '999999999', '---', '-200'),
    title: fc.constantFrom([], ['Furnace 2, 24" bay'], ['Printed 2027-01-20 08:00', '', '"Load 7']),
    ...Object.fromEntries(
      ['header', 'comma', 'quoted', 'index', 'blankRows', 'reversed'].map((flag) => [
        flag,
        fc.boolean(),
      ]),
    ),
  });
  const readings = fc.array(fc.tuple(tenth, fc.option(tenth)), { minLength: 3, maxLength: 12 });
  const property = (style, rows) => {
    fc.pre(rows.some(([, second]) => second !== null));
    const times = rows.map((_, index) => Date.parse('2027-01-14T22:10:07Z') + index * 1_500_000);
    const number = (value) => String(value ?? style.missing).replace('.', style.comma ? ',' : '.');
    const line = (cells) =>
      cells
        .map((cell) => (style.quoted || cell.includes(style.separator) ? `"${cell}"` : cell))
        .join(style.separator);
    const lead = (cells) => (style.index ? cells : []);
    const body = rows.map((values, index) =>
      line([...lead([`${index + 1}`]), ...style.spelling(times[index]), ...values.map(number)]),
    );
    const header = [
      ...lead(['No.']),
      ...style.spelling(0).map(() => 'Time'),
      'Top (°F)',
      'End (°F)',
    ];
    const text = [
      ...style.title,
      ...(style.header ? [line(header)] : []),
      ...(style.reversed ? body.reverse() : body),
    ].join(style.blankRows ? `${style.newline}${style.separator}${style.newline}` : style.newline);

    const log = parseRecorderLog(text, { startDate: '2027-01-14' });
    const channels = log.channels.slice(style.index ? 1 : 0);
    assert.deepEqual(log.times, times);
    assert.deepEqual(
      channels.map(({ values }) => values),
      [0, 1].map((at) => rows.map((row) => row[at])),
    );
    if (style.header) {
      assert.deepEqual(
        channels.map(({ name, unit }) => name + unit),
        ['Top (°F)F', 'End (°F)F'],
      );
    }
  };
  fc.assert(fc.property(dress, readings, property), seeded);
});

test('it asks where the day and the month cannot be told apart, or there is no date', () => {
  const lines = ['Time,TC1', '06/01/2027 10:00,600', '06/01/2027 10:30,601'];
  assert.throws(() => read(lines), { needs: 'dateOrder', message: /Line 2.*06\/01\/2027/ });
  assert.equal(isoTimes(read(lines, { dateOrder: 'dmy' }))[0], '2027-01-06T09:00:00');
  assert.equal(isoTimes(read(lines, { dateOrder: 'mdy' }))[0], '2027-06-01T08:00:00');
  assert.throws(() => read(['23:30,600', '00:10,601']), { needs: 'startDate' });
});

test('a short year may come first', () => {
  const log = read(['27/01/06 23:50,600', '27/01/07 00:10,601']);
  assert.deepEqual(isoTimes(log), ['2027-01-06T22:50:00', '2027-01-06T23:10:00']);
});

test('a clock change neither invents nor loses an hour', () => {
  const on = (day, clocks) => steps(read(clocks.split(' ').map((clock) => `${day} ${clock},600`)));
  assert.deepEqual(on('2027-03-28', '01:30 03:00 03:30'), [30, 30]);
  assert.deepEqual(on('2027-10-31', '01:45 02:15 02:45 02:15 02:45 03:15'), [30, 30, 30, 30, 30]);
  // These recorders kept their own clocks.
  assert.deepEqual(on('2027-03-28', '01:30 02:00 02:30 03:00'), [30, 30, 30]);
  assert.deepEqual(on('2027-10-31', '02:40 02:50 03:00 03:10'), [10, 10, 10]);
});

test('rows out of order are sorted, and a repeated time keeps its spike', () => {
  const log = read(
    ['10:10', '10:00', '10:20', '10:10'].map(
      (at, row) => `2027-01-06 ${at},${[661, 600, 602, 601][row]}`,
    ),
  );
  assert.deepEqual(log.channels[0].values, [600, 661, 602]);
});

test('dated titles, notes, repeated headers and totals are not readings', () => {
  const log = read([
    '2027-01-05 08:00;Report;3',
    'Date;Time;A;B;C',
    ';;°C;°C;°F',
    '2027-01-06;23:00;600;601,5;1100',
    'Door opened',
    'Date;Time;A;B;C',
    ';23:30;602;603',
    '2027-01-07;00:00;604;605;1.102,5;',
    'Average;;602;603;1101',
  ]);
  assert.deepEqual(steps(log), [30, 30]);
  assert.deepEqual(log.channels, [
    { name: 'A', unit: 'C', values: [600, 602, 604] },
    { name: 'B', unit: 'C', values: [601.5, 603, 605] },
    { name: 'C', unit: 'F', values: [1100, null, 1102.5] },
  ]);
});

test('spaces separate too, and units may stand beside the readings', () => {
  const spaced = read([
    'Time  Top  End',
    '2027-01-06 10:00  +600.0  21C',
    '2027-01-06 10:05  601.0  22C',
  ]);
  assert.deepEqual(
    spaced.channels.map(({ name, unit }) => [name, unit]),
    [
      ['Top', null],
      ['End', 'C'],
    ],
  );
  const grouped = read(['2027-01-06 10:00,998,F', '2027-01-06 10:05,"1,150",F']);
  assert.deepEqual(grouped.channels, [{ name: 'Column 2', unit: 'F', values: [998, 1150] }]);
});

test('a date is not lost to spaces, to another language or to a short year', () => {
  for (const stamp of [
    '16 Oct 2027 13:05:00 ',
    '16 Oct 27 1:05 PM ',
    'Sat Oct 16 13:05:00 2027 ',
    'Oct 16 13:05:00 ',
    '16-Okt-27 13:05;',
    '2027-10-16 오후 1:05:00,',
    '2027/10/16,下午 01:05:00,',
    '27/10/16 13:05,',
  ]) {
    const log = read([`${stamp}1050`], { startDate: '2027-10-14' });
    const found = [isoTimes(log), log.channels.map(({ values }) => values)];
    assert.deepEqual(found, [['2027-10-16T11:05:00'], [[1050]]], stamp);
  }
  assert.equal(
    isoTimes(read(['27/10/16 13:05,600'], { nearDate: '2027-10-15' }))[0],
    '2027-10-16T11:05:00',
  );
  assert.throws(() => read(['Oct 16 13:05,600']), { needs: 'startDate', message: /no year/ });
});

test('counters, pressures, stopwatches and labels are not taken for the time', () => {
  for (const row of [
    (n) => `${40_000 + n * 1000},10:${n}0,600`,
    (n) => `10:${n}0,600,5000${n}.5`,
    (n) => `10:${n}0,600,${1_073_741_824 + n * 4}`,
    (n) => `2027-01-06,00:${n}0:00,10:${n}0,600`,
    (n) => `${Date.parse('2027-01-06T09:00Z') / 1000 + n * 600},01:${5 - n}0:00,600`,
    (n) => `Output 1,10:${n}0,600`,
  ]) {
    const log = read([0, 1, 2, 3].map(row), { startDate: '2027-01-06' });
    assert.deepEqual([isoTimes(log)[0], steps(log)], ['2027-01-06T09:00:00', [10, 10, 10]], row(0));
  }
  assert.throws(() => read(['40000.5,600', '40010.5,601', '40020.5,602']), /No column holds/);
});

test('a 12-hour clock with no AM or PM is refused, not sorted', () => {
  for (const date of ['', '2027-01-06 ']) {
    const lines = ['11:30', '12:30', '1:30', '2:30'].map((clock) => `${date}${clock},600`);
    assert.throws(() => read(lines, { startDate: '2027-01-06' }), /Line 3.*AM and PM/);
  }
});

test('one row for each sensor gives one channel for each', () => {
  const rows = ['00,Top,610', '00,End,540', '10,Top,611', '10,End,541'];
  const log = read(['Time,Sensor,Value', ...rows.map((row) => `2027-01-06 10:${row}`)]);
  assert.deepEqual(log.channels, [
    { name: 'Top Value', unit: null, values: [610, 611] },
    { name: 'End Value', unit: null, values: [540, 541] },
  ]);
});

test('a heading with a time stamp is a heading, and degree signs may be spelled out', () => {
  const log = read([
    ...[0, 1, 2].map((n) => `2027-01-06 10:${n}0,600*C,601 degC,602Â°C`),
    '2010-00-10 05:55,Top,Side,End,1.20',
  ]);
  assert.deepEqual(
    log.channels.map(({ name, unit, values }) => `${name} ${unit} ${values}`),
    ['Top C 600,600,600', 'Side C 601,601,601', 'End C 602,602,602'],
  );
});

test('a log that cannot be read names the line and the cause', () => {
  const around = (line) => () => read(['2027-01-06 10:00,600', line, '2027-01-06 10:20,602']);
  assert.throws(around('2027-02-30 10:10,601'), /Line 2: "2027-02-30 10:10" is not a date/);
  assert.throws(around('2027-01-06 10:70,601'), /Line 2: "2027-01-06 10:70" is not a date/);
  assert.throws(around('########,601'), /Line 2: "########" is not a date/);
  assert.throws(around(',601'), /Line 2 has readings but no time/);
  assert.throws(() => read(['', ' ']), /nothing to read/);
  assert.throws(() => read(['TC1,TC2', '600,601', '602,603']), /No column holds a time.*Line 2/);
  assert.throws(() => read(['1.61289E+12,600', '1.61289E+12,601']), /No column holds a time/);
  assert.throws(() => read(Array(20).fill('2027-01-06 10:00,600')), /No column holds a time/);
  assert.throws(() => read(['2027-01-06 10:00,OPEN']), /no temperatures/);
});

test('past its limits a log is refused', () => {
  assert.throws(() => parseRecorderLog('x'.repeat(10 * 1024 * 1024 + 1)), /over 10 MB/);
  assert.throws(() => parseRecorderLog('1\n'.repeat(600_000)), /over 500,000 rows/);
  assert.throws(() => parseRecorderLog(`10:00${',1'.repeat(9000)}`), /Line 1 is too long/);
});

test('a damaged log is read into a sound shape, or refused in words', () => {
  const clean = recorderText({ rows: 8, channels: 2 });
  const junk = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constantFrom(
      ...'"\n\t;,:-/ .',
      '99',
      'PM',
      'Jan',
      '45000.5',
      '1612886460',
      '10:00',
      '1/2/27',
    ),
  );
  const edits = fc.array(fc.tuple(fc.nat(clean.length), fc.nat(40), junk), {
    maxLength: 25,
    size: 'max',
  });
  const property = (list, options) => {
    const text = list.reduce(
      (was, [at, cut, put]) => was.slice(0, at) + put + was.slice(at + cut),
      clean,
    );
    let log;
    try {
      log = parseRecorderLog(text, options);
    } catch (error) {
      return assert.ok(error instanceof PasteError, error);
    }
    assert.ok(log.times.every((time, at) => Number.isFinite(time) && !(time <= log.times[at - 1])));
    assert.equal(new Set(log.channels.map(({ name }) => name)).size, log.channels.length);
    for (const { values } of log.channels) {
      assert.equal(values.length, log.times.length);
      assert.ok(values.every((value) => value === null || (value > -200 && value <= 4000)));
    }
  };
  const options = fc.constantFrom({}, { dateOrder: 'mdy', startDate: '2027-01-06' });
  fc.assert(fc.property(edits, options, property), { ...seeded, numRuns: 1500 });
});

test('a dated total is no reading, but a last reading with a MAX alarm is', () => {
  const table = 'Time;TC1;Note\n2027-01-05 22:00;600;\n2027-01-05 22:10;400;\n';
  const valuesWith = (last) => parseRecorderLog(table + last).channels[0].values;
  assert.deepEqual(
    valuesWith('2027-01-05 22:10;500;Average\n2027-01-05 22:00;400;Min'),
    [600, 400],
  );
  assert.deepEqual(valuesWith('2027-01-05 22:20;700;MAX'), [600, 400, 700]);
});

test('decimal commas among separating commas are refused, not read as more channels', () => {
  const rows = '2027-01-05 22:00,612,5,610,0\n2027-01-05 22:10,613,1,611,9';
  assert.throws(
    () => parseRecorderLog(`Time,TC1,TC2\n${rows}`),
    /Line 2 has more numbers than headings/,
  );
  assert.equal(parseRecorderLog(`Time,A,B,C,D\n${rows}`).channels.length, 4);
  assert.equal(parseRecorderLog(`Furnace 2,Bay A,Night\n${rows}`).channels.length, 4);
});
