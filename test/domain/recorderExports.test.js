// Loggers' exports: which channels count as the part's, what they hold and what they are called.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assignNames, likelyChannels } from '../../domain/heat/paste.js';
import { parseRecorderLog } from '../../domain/heat/recorderLog.js';
import { PasteError } from '../../domain/paste/pasteError.js';
import { tabbed } from '../support/pastes.js';
import { at, START, upTo } from '../support/recorderLogs.js';

const [T0, T1] = [at(0), at(30)];

function tickedIn(text, options, thermocouples = 3) {
  const log = parseRecorderLog(text, options);
  const likely = likelyChannels(log, thermocouples);
  return { ...log, channels: log.channels.filter(({ name }) => likely.includes(name)) };
}

/** The minutes from the start, then each ticked channel; or "?" and the question. */
function shown(rows, options) {
  try {
    const { times, channels } = tickedIn(tabbed(rows), options);
    const traces = channels.map(({ name, unit, values }) => `${name} ${unit ?? '-'} ${values}`);
    return [times.map((time) => (time - START) / 60_000), ...traces].join('; ');
  } catch (error) {
    if (error instanceof PasteError) return `? ${error.message}`;
    throw error;
  }
}

const OFF_THE_PART =
  `Furnace|Furnace TC|FurnaceTemp|FURNACE_TEMP|Oven 2|Kiln|Chamber|Air|Air temp|Zone 1|Zone1 PV|Z2
Control TC|Ctrl|Overtemp TC|Over-temp|Hi limit|SP|SP1|S.P.|Set point|Setpoint|SetPt|Set temp|SV|WSP|Target|Program
Ambient|Amb|Tamb|T_amb|Room|RT|CJ|CJC|Cold junction|Cold-Junction Temp|Ref junction|Internal|Int. temp|Flue
Ofen|Ofentemperatur|Sollwert|Umgebung|Raumtemp.|Horno|Four|Consigne|Average|Max|Mean TC|Spread|Delta T|ΔT|TC1-TC2
TC1 rate|Output|TC4 (air)|TC5 furnace|TC Avg|Exhaust|Heater 1|Inlet|Return`.split(/[|\n]/);

test('air, zone, set point, room and cold junction are never ticked, even alone', () => {
  const ticked = (...names) =>
    likelyChannels({ channels: names.map((name) => ({ name: `${name} (°C)`, unit: 'C' })) }, 3);
  assert.deepEqual(
    OFF_THE_PART.filter((name) => ticked(name).length || ticked(name, 'TC1').length !== 1),
    [],
  );
  const onThePart = `TC1|T/C 2|tc_3|TC-04|Thermocouple 5|T1|Temp 2|CH3|Channel 1 Ave.|#2|Probe A|Load TC 1|Job 2
Part top|Workpiece|Weld 12 o'clock|Drive end|AI0|101|TC1 Type K|TC2 (Ch 2)|Bauteil 1|TC1 PV|TC3 outside|TC 1 internal bore`;
  assert.deepEqual(
    onThePart.split(/[|\n]/).filter((name) => ticked(name, 'TC9').length !== 2),
    [],
  );
});

// What is read, then the log's rows.
const CLEAN = [
  [
    '0,30; Sensor 1 C 601,604',
    'Time|Sensor 1|Unit|Sensor 2|Unit',
    `${T0}|601|C|45|%RH`,
    `${T1}|604|C|44|%RH`,
  ],
  ['0,30; TC1 - 601,604', 'Time,TC1', `${T0},601`, `${T1},604`, 'Printed,Jan 18,2027 13:05'],
  [
    '0,30; TC1 - 601,604',
    'Time|TC1|Gas flow|Damper|Retort|Xyz',
    `${T0}|601|12|35|640|7`,
    `${T1}|604|13|40|641|8`,
  ],
  [
    '0,30; TC1 C 601,604; TC2 C 602,605',
    'Time|TC1|TC2|Load',
    '|°C||kW',
    `${T0}|601|602|35`,
    `${T1}|604|605|40`,
  ],
  [
    '0,30; CH1 C 601,604',
    'Time|CH1|CH2|CH3',
    '|degC|mV|%',
    `${T0}|601|24.9|35`,
    `${T1}|604|25.1|40`,
  ],
  [
    '0,30; CH2 C 601,604',
    'Time|CH1|CH2',
    'Tag|Furnace|Part',
    'Unit|°C|°C',
    `${T0}|640|601`,
    `${T1}|641|604`,
  ],
  [
    '0,30; CH2 - 601,604; CH3 - 602,605',
    'Time|CH1|CH2|CH3',
    '|Furnace|Part|Part',
    `${T0}|640|601|602`,
    `${T1}|641|604|605`,
  ],
  [
    '0,30; TC3 - 601,604; TC4 - 602,605',
    '|Furnace||Load|',
    'Time|TC1|TC2|TC3|TC4',
    `${T0}|640|639|601|602`,
    `${T1}|641|640|604|605`,
  ],
  ['0,30; TC1 - 601,604', 'Location|Furnace 2', 'Time|TC1', `${T0}|601`, `${T1}|604`],
  [
    '0,30; TC1 - 601,604; TC2 - 602,605',
    'Job 7|Furnace 2|Night shift',
    'Time|TC1|TC2',
    `${T0}|601|602`,
    `${T1}|604|605`,
  ],
  [
    '0,30; CH2 C 601.5,604',
    'Model,GL240',
    'CH,Signal name,Input',
    'CH1,Furnace,TEMP',
    'CH2,Roll,TEMP',
    'Number,Date&Time,ms,CH1,CH2,Alarm1',
    'NO.,Time,ms,degC,degC,A1234',
    `1,${T0},0,+640.0,+601.5,LLLL`,
    `2,${T1},0,+641.0,+604.0,LLLL`,
  ],
  [
    '0,30; 101 <Top> (C) C 601.5,604',
    'Scan,Time,101 <Top> (C),Alarm 101',
    `1,${T0}:000,6.015E+02,0`,
    `2,${T1}:000,6.04E+02,0`,
  ],
  [
    '0,30; Temperature - 601,604',
    'Time|Temperature|Pressure|Batch',
    `${T0}|601|1.013|7`,
    `${T1}|604|1.015|7`,
  ],
  ['0,30; PV - 601,604', 'Time|PV|SP|OP', `${T0}|601|600|40`, `${T1}|604|600|38`],
  ['0,30; TC1 - 601,604', 'Time|PV|SP|TC1', `${T0}|640|620|601`, `${T1}|641|620|604`],
  ['0,30; Column 3 - 601,604', `1|${T0}|601`, `2|${T1}|604`],
  ['0,30; TC1 F 980,1120', 'Time|TC1', '|°F', `${T0}|980`, `${T1}|1,120`],
  ['0,30; TC1 - 980,1120', 'Time;TC1', `${T0};980`, `${T1};1.120`],
  ['0,30; TC1 - 1105.5,1120', 'Time|TC1', `${T0}|1,105.5`, `${T1}|1,120`],
  [
    '0,30; TC1 - 1105,1120; TC2 - 998.5,999',
    'Time|TC1|TC2',
    `${T0}|1,105|998.5`,
    `${T1}|1,120|999.0`,
  ],
  ['0,30; TC1 - 1105.5,1120', 'Time|TC1', `${T0}|1 105,5`, `${T1}|1 120,0`],
  ['0,30; TC1 - 2.125,601.25', 'Time|TC1', `${T0}|2,125`, `${T1}|601,250`],
  ['0,30; TC1 - 20.125,21.25', 'Time|TC1', `${T0}|20,125`, `${T1}|21,250`],
  ['0,30; TC1 - 601,668', 'Time|TC1', `${T0}|601`, `${T1}|668 H`],
  ['0,30; TC1 - 601,', 'Time|TC1|TC2', `${T0}|601|OPEN`, `${T1}|Err 3|OPEN`],
  ['60,90; TC1 - 601,604', 'Time (UTC)|TC1', `${T0}|601`, `${T1}|604`],
  ['60,90; TC1 - 601,604', 'timestamp_utc,TC1', `${T0},601`, `${T1},604`],
  ['-270,-240; TC1 - 601,604', 'Time zone|UTC+05:30', 'Time|TC1', `${T0}|601`, `${T1}|604`],
  ['0,30; TC1 - 601,604', 'Date|Time (GMT+1)|TC1', '16.01.2027|22:00|601', '|22:30|604'],
  [
    '-14400,-14370; TC1 - 601,604',
    'Date (dd/mm/yyyy)|Time|TC1',
    '06/01/2027|22:00|601',
    '06/01/2027|22:30|604',
  ],
  ['0,30; TC1 - 601,604', 'Day|Time|TC1', '46403|22:00|601', '46403|22:30|604'],
  ['0,30; TC1 - 601,604', 'Date|Time|TC1', '46403|0.916666667|601', '46403|0.9375|604'],
  [
    '0,30; TC1 - 601,604',
    'Date|Time|Elapsed (min)|TC1',
    '2027-01-16|22:00|0|601',
    '2027-01-16|22:30|30|604',
  ],
  [
    '0,30; Top - 601,604; End - 602,605',
    'Top time|Top|End time|End',
    `${T0}|601|${T0}|602`,
    `${T1}|604|${T1}|605`,
  ],
  [
    '0,30; TC1 Value - 601,604',
    'Time|Tag|Value',
    `${T0}|Furnace|640`,
    `${T0}|TC1|601`,
    `${T1}|Furnace|641`,
    `${T1}|TC1|604`,
  ],
];

CLEAN.push(
  ...[
    ['TC1,Furnace', `${T0},601,640`, `${T1},604,641`],
    ['TC2: Furnace air', 'Time|TC1|TC2', `${T0}|601|640`, `${T1}|604|641`],
    ['Time|TC1|O/T TC|TC1 Quality', `${T0}|601|655|192`, `${T1}|604|656|192`],
    ['Date|Time (hrs)|TC1', '2027-01-16|2200|601', '2027-01-16|2230|604'],
    ['Job|Date|Time|TC1', '45120|16.01.2027|22:00|601', '45120|16.01.2027|22:30|604'],
    ['Cal due|Date|Time|TC1', '2027-06-30|16.01.2027|22:00|601', '2027-06-30|16.01.2027|22:30|604'],
  ].map((rows) => ['0,30; TC1 - 601,604', ...rows]),
  ['-840,-810; TC1 - 601,604', 'Date|Time|TC1', '16.01.2027|08.00|601', '16.01.2027|08.30|604'],
  ['0,30; TC1 - 601,', 'Time|TC1', `${T0}|601`, `${T1}|3276.7`],
  ['0,30; TC1 (C) C 600,605', 'Time|TC1 (C)|TC1 (F)', `${T0}|600|1112`, `${T1}|605|1121`],
  ['0,30; TC1 - 649,651', 'Time|TC1', `${T0}|649`, `${T1}|651`, `${T1}|646`],
);

test('a clean export is read with no question', () => {
  const all = CLEAN.map(([right, ...rows]) => [right, shown(rows), rows[0]]);
  assert.deepEqual(
    all.filter(([right, read]) => right !== read),
    [],
  );
});

const FROM_START = { startAt: new Date(START).toISOString() };

// The question, its answer and what is then read, and the log's rows.
const UNCLEAR = [
  [
    /">650" under TC1/,
    { columns: { 1: null } },
    '0,30',
    'Time|TC1|SP',
    `${T0}|601|620`,
    `${T1}|>650|620`,
  ],
  [/^0,30$/, {}, '0,30', 'Time|Weight|Cost', `${T0}|601|12`, `${T1}|604|15`],
  [
    /No column holds/,
    { columns: { 2: 'elapsed' }, ...FROM_START },
    '0,60; TC1 - 601,604',
    'Year|Day|Hour|TC1',
    '2027|16|0|601',
    '2027|16|1|604',
  ],
  [
    /1105 or 1.105/,
    { decimalMark: '.' },
    '0,30; TC1 - 1105,1120',
    'Time|TC1',
    `${T0}|1,105`,
    `${T1}|1,120`,
  ],
  [
    /1105 or 1.105/,
    { decimalMark: ',' },
    '0,30; TC1 - 1105,1120',
    'Time;TC1',
    `${T0};1.105`,
    `${T1};1.120`,
  ],
  [
    /"66O" under TC1/,
    { columns: { 1: null } },
    '0,30; TC2 - 602,605',
    'Time|TC1|TC2',
    `${T0}|601|602`,
    `${T1}|66O|605`,
  ],
  [
    /not in plain/,
    { columns: { 2: null } },
    '0,30; TC1 - 601,604',
    'Time|TC1|TC2 Kelvin',
    `${T0}|601|874`,
    `${T1}|604|877`,
  ],
  [
    /No column holds/,
    { columns: { 1: 'elapsed' }, units: { 1: 'min' }, ...FROM_START },
    '5,30; TC1 - 601,604',
    'TC1|Doba',
    '601|5',
    '604|30',
  ],
  [
    /counted in/,
    { elapsedUnit: 's', ...FROM_START },
    '0,30; TC1 - 601,604',
    'X|TC1',
    '0|601',
    '1800|604',
  ],
  [
    /1800 or 1.8/,
    { decimalMark: '.', ...FROM_START },
    '0,30; TC1 - 601,604',
    'Time (s)|TC1',
    '0|601',
    '1,800|604',
  ],
  [
    /another time column/,
    { columns: { 0: null } },
    '0,30; TC1 - 601,604',
    'Time 1|Time 2|TC1',
    `${at(-9)}|${T0}|601`,
    `${at(-8)}|${T1}|604`,
  ],
  [/^0,30$/, { units: { 1: 'C' } }, '0,30', 'Time|Temperature (K)', `${T0}|874`, `${T1}|877`],
];

test('an unclear export is asked about, and the answer reads it', () => {
  const wrong = UNCLEAR.flatMap(([question, answer, right, ...rows]) => {
    const [asked, read] = [shown(rows, FROM_START), shown(rows, answer)];
    return question.test(asked) && read === right ? [] : [[...rows, asked, read]];
  });
  assert.deepEqual(wrong, []);
});

test('the person may choose the headings, the sensor column and a unit', () => {
  const rows = ['|Top|End', 'Time|A7|B9', `${T0}|601|602`, `${T1}|604|605`];
  assert.equal(
    shown(rows, { headerLine: 1, units: { 1: 'F', 2: 'F' } }),
    '0,30; Top F 601,604; End F 602,605',
  );
  const turns = ['Time|Where|Value', `${T0}|7|601`, `${T1}|9|560`];
  assert.equal(
    shown(turns, { columns: { 1: 'sensor' } }),
    '0,30; Where 7 Value - 601,; Where 9 Value - ,560',
  );
});

test('a heading is filed under the thermocouple that it names, and under no other unless picked', () => {
  const names = (headings, picked = []) => {
    const assigned = assignNames(headings, ['TC1', 'TC2'], new Map(picked));
    return headings.map((heading) => assigned.get(heading)).join();
  };
  assert.equal(names(['TC3 (°C)', 'TC4 (°C)']), 'TC3,TC4');
  assert.equal(names(['tc 02', 'T/C-1 [degF]', 'TC10', 'TC1.2']), 'TC2,TC1,TC10,TC1.2');
  assert.equal(
    names(['Furnace (°C)', 'Furnace TC1', 'Top, °F', 'CH2']),
    'Furnace,Furnace TC1,Top,CH2',
  );
  assert.equal(names(['T/C No. 2']), 'TC2');
  assert.equal(names(['A TC1 Value', 'B TC1 Value']), 'TC1,B TC1 Value');
  assert.equal(names(['Top', 'TC1'], [['Top', 'TC2']]), 'TC2,TC1');
  assert.equal(names(['Top', 'TC1'], [['Top', 'TC1']]), 'TC1,TC1 (2)');
});

test('a known log in any order of columns, units, signs and marks is read rightly or asked about', () => {
  const trace = fc.record({
    from: fc.integer({ min: -30, max: 2000 }),
    step: fc.integer({ min: -2, max: 90 }),
  });
  const dress = fc.record({
    time: fc.constantFrom('yyyy-MM-dd HH:mm', 'dd.MM.yyyy|HH:mm:ss', 'M/d/yy h:mm a', 't'),
    others: fc.subarray(['Furnace', 'SP', 'Ambient', 'CJC', 'Output']),
    unit: fc.constantFrom('C', 'F'),
    unitIn: fc.constantFrom('heading', 'row', 'cell', 'title'),
    separator: fc.constantFrom('\t', ';', ','),
    decimals: fc.constantFrom(0, 1, 3),
    order: fc.array(fc.nat(), { minLength: 9, maxLength: 9 }),
    count: fc.integer({ min: 2, max: 9 }),
    ...{ comma: fc.boolean(), grouped: fc.boolean(), plus: fc.boolean() },
  });
  let asked = 0;
  const property = (traces, style) => {
    const { unit, unitIn, separator, comma, decimals } = style;
    const valueOf = ({ from, step }, row) => from + step * row + (decimals ? 0.5 : 0);
    const write = (value) =>
      value.toLocaleString(comma ? 'de' : 'en', {
        minimumFractionDigits: decimals,
        useGrouping: style.grouped,
        signDisplay: style.plus ? 'always' : 'auto',
      }) + (unitIn === 'cell' ? ` °${unit}` : '');
    const column = (name, own) => (row) => [
      row === 'name'
        ? name + (unitIn === 'heading' ? ` (°${unit})` : '')
        : row === 'unit'
          ? `°${unit}`
          : write(valueOf(own, row)),
    ];
    const timeCells = (row) => at(row * 10, style.time).split('|');
    const columns = [
      (row) => (row >= 0 ? timeCells(row) : timeCells(0).map(() => (row === 'name' ? 'Time' : ''))),
      ...traces.map((own, n) => column(`TC${n + 1}`, own)),
      ...style.others.map((name, n) => column(name, { from: 20 + 200 * n, step: n })),
    ]
      .map((each, n) => [style.order[n], each])
      .sort(([a], [b]) => a - b);
    const quoted = (cell) => (cell.includes(separator) ? `"${cell}"` : cell);
    const text = [
      unitIn === 'title' ? `Furnace 2, in °${unit}` : '',
      ...['name', ...(unitIn === 'row' ? ['unit'] : []), ...upTo(style.count)].map((row) =>
        columns
          .flatMap(([, cells]) => cells(row))
          .map(quoted)
          .join(separator),
      ),
    ].join('\n');
    let log;
    try {
      log = tickedIn(text);
    } catch (error) {
      assert.equal(error.needs, 'decimalMark', `${error.stack}\n${text}`);
      assert.ok(decimals === 3 || (style.grouped && decimals === 0), text);
      asked += 1;
      log = tickedIn(text, { decimalMark: comma ? ',' : '.' });
    }
    assert.deepEqual(
      log.times,
      upTo(style.count).map((row) => START + row * 600_000),
      text,
    );
    assert.deepEqual(
      log.channels.map((each) => `${each.name.slice(0, 3)} ${each.unit} ${each.values}`).sort(),
      traces.map(
        (own, n) => `TC${n + 1} ${unit} ${upTo(style.count).map((row) => valueOf(own, row))}`,
      ),
      text,
    );
  };
  const numRuns = 500;
  fc.assert(fc.property(fc.array(trace, { minLength: 1, maxLength: 3 }), dress, property), {
    seed: 620,
    numRuns,
  });
  assert.ok(asked < numRuns / 5, `${asked} logs were asked about`);
});
