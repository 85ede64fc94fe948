// Plan rows as spreadsheets put them on the clipboard.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readPlanRows } from '../../domain/dimensions/planRows.js';
import { PasteError } from '../../domain/paste/pasteError.js';

const HEADER = [
  'Balloon',
  'Name',
  'Kind',
  'Requirement',
  'Stations',
  'Directions',
  'Finish size',
  'Allowance',
];
const ROWS = [
  ['1', 'Barrel', 'OD', 'Ø296 ±0.5', '5', '2', '300 h9', '1.5'],
  ['2', 'Seal bore', 'Bore', '2.500" ±.005', '', '', '', '0.05'],
];
const sheet = (rows, mark = '\t') => rows.map((row) => row.join(mark)).join('\n');
const features = (text) => readPlanRows(text).map((row) => row.feature ?? row.problem);
const callouts = (...rows) => features(sheet(rows)).map((feature) => feature.callout ?? feature);

test('a row becomes a feature, with its allowance in the unit of its requirement', () => {
  const [barrel, bore] = features(sheet([HEADER, ...ROWS]));
  assert.deepEqual(barrel, {
    balloon: '1',
    name: 'Barrel',
    kind: 'outside',
    callout: 'Ø296 ±0.5',
    unit: 'mm',
    generalTolerance: null,
    decimalMark: '.',
    stations: 5,
    directions: 2,
    finishCallout: '300 h9',
    allowanceMm: 1.5,
  });
  assert.deepEqual([bore.kind, bore.stations, bore.allowanceMm], ['bore', 1, 1.27]);
});

test('separators, titles, empty rows, case and column order change nothing', () => {
  const all = [HEADER, ...ROWS];
  for (const text of [
    sheet(ROWS),
    sheet(all, ';'),
    sheet([...all, HEADER, ['Total', '', '', '5 ±1']]),
    sheet(all, ', '),
    `\ufeffRoll 7, drawing; rev B\r\n\r\n${sheet(all).replaceAll('\n', '\r\n\t\t\r\n')}\r\n`,
    sheet([HEADER.map((cell) => cell.toUpperCase()), ...ROWS]),
    sheet(all.map((row) => ['', ...row.toReversed(), 'note'])),
    sheet(
      all.map((row) => row.map((cell) => `"${cell.replaceAll('"', '""')}"`)),
      ',',
    ),
  ]) {
    assert.deepEqual(features(text), features(sheet(all)), text);
  }
});

test('tolerances and limits may have columns of their own', () => {
  assert.deepEqual(
    callouts(
      ['Feature', 'Nominal', '+ Tol', '- Tol'],
      ['A', '50', '0.2', '0.1'],
      ['B', '50', '0', '0.1'],
    ),
    ['50 +0.2/-0.1', '50 +0/-0.1'],
  );
  assert.deepEqual(
    callouts(['Dimension', 'Nominal', 'Tol'], ['A', '50', '0,1'], ['B', '35', 'p6']),
    ['50 ±0,1', '35 p6'],
  );
  assert.deepEqual(callouts(['Name', 'Min', 'Max'], ['A', '49.9', '50.1'], ['B', '', '0.05']), [
    '49.9 min 50.1 max',
    '0.05 max',
  ]);
  assert.equal(features('Name\tSize\n\t[in]\nA\t2 ±.01')[0].unit, 'in');
  assert.equal(features('Name\tSize (in)\nA\t2 ±.01')[0].unit, 'in');
  assert.match(
    callouts(['Name', 'Nominal', 'Upper tol', 'Lower tol'], ['A', '35', '0.042', '0.026'])[0],
    /above or below/,
  );
});

test('each bad row is named by its line, and the good ones are kept', () => {
  const rows = readPlanRows(
    sheet([
      HEADER,
      ['1', '', '', '5 ±1'],
      [],
      ['2', 'A', '', '5'],
      ['3', 'B', '', '5 ±1', '0'],
      ['4', 'C', '', '5 ±1', '', '', '6 q6'],
      ROWS[0],
    ]),
  );
  assert.deepEqual(
    rows.map((row) => row.line),
    [2, 4, 5, 6, 7],
  );
  [/no name/, /No tolerance/, /Stations must be/, /Finish size: q6/].forEach((cause, index) =>
    assert.match(rows[index].problem, cause),
  );
  assert.equal(rows[4].feature.name, 'Barrel');
  assert.match(features('Name,Requirement\nA,50 ±0,1')[0], /more cells/);
});

test('too much, or nothing, is refused', () => {
  assert.throws(() => readPlanRows('x'.repeat(10_000_000)), /too much text/);
  assert.throws(() => readPlanRows('A\t5 ±1\n'.repeat(201)), /at most 200/);
  assert.throws(() => readPlanRows('a,'.repeat(90_000)), /over 100 columns/);
  assert.throws(() => readPlanRows(' \n'), /Paste rows/);
  assert.throws(() => readPlanRows('Name\tMin\tMax\tMaximum\nA\t5\t6\t7'), /mean the same/);
});

test('any text gives features or worded problems', () => {
  const piece = fc.constantFrom(
    ...HEADER,
    ...ROWS.flat(),
    'Min',
    'Tol',
    '\t',
    '\t',
    '\n',
    ',',
    ';',
    '"',
  );
  const check = (text) => {
    let problems;
    try {
      problems = readPlanRows(text).map((row) => row.problem ?? '');
    } catch (error) {
      assert.ok(error instanceof PasteError, error.stack);
      problems = [error.message];
    }
    assert.doesNotMatch(problems.join(), /undefined|of null|big\.js|not a function|not iterable/);
  };
  fc.assert(fc.property(fc.string({ unit: piece, maxLength: 40, size: 'max' }), check), {
    seed: 2768,
    numRuns: 2000,
  });
});

test('a row of units may have dashes under the columns that have none', () => {
  const rows = readPlanRows('No,Name,Size\n-,-,in\n1,Stem,2 ±0.01');
  assert.deepEqual(
    rows.map(({ feature }) => [feature.name, feature.unit]),
    [['Stem', 'in']],
  );
});

test('a tolerance under an unknown heading is not replaced by the general class', () => {
  const text = 'Name;Nominal;Tol A;Tol B\nSeat;120;0.035;0\nLength;300;;';
  const [seat, length] = readPlanRows(text, { generalTolerance: 'm' });
  assert.match(seat.problem, /"0.035" under Tol A may bear on the limits/);
  assert.equal(length.feature.callout, '300');
});
