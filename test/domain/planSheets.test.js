// Inspection sheets as shops keep them. Each is read rightly, or asked about and then read rightly.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readPlanRows } from '../../domain/dimensions/planRows.js';
import { limitsOf, tabbed } from '../support/pastes.js';

// With a general class chosen, a tolerance that is passed over gives wrong limits and no error.
const GENERAL = { generalTolerance: 'm' };

// The limits, then the sheet's rows.
const CLEAN = [
  ['59.9..60.2', 'Name|Actual|Nominal|+Tol|-Tol|Deviation +/-', 'Neck|60.01|60|0.2|-0.1|0.01'],
  ['59.9..60.1', 'Name|Nominal|± Deviation', 'Neck|60|0.1'],
  ['59.9..60.2', 'Feature|Min / Max|Actual', 'Neck|59.9 / 60.2|60.01'],
  ['59.9..60.2', 'Feature|Spec limits', 'Neck|59.9 - 60.2'],
  ['59.9..60.2', 'Feature|Nominal|Limits', 'Neck|60|59.9 - 60.2'],
  ['59.9..60.2', 'No|Feature|Size|Tol', 'DRIVE END|||', "1|Neck|60|'+0.2/-0.1"],
  ['38.0492..38.1508', 'Feature|Nominal|Tol', 'Pin (in)|1.500|0.002'],
  [
    '59.9..60.2',
    'No.|Measurement item|Mes. value|Units|Design val.|Upper limit|Lower limit',
    '1|Neck|60.004|mm|60|0.2|-0.1',
  ],
  [
    '59.9..60.2',
    'Name|Measured value|Nominal value|+Tol|-Tol|Deviation|+/-',
    'Dia1|60.004|60.000|0.200|-0.100|0.004|--',
  ],
  ['59.9..60.2', 'Tolerances in µm', 'Name|Size|ES|EI', 'Neck|60|200|-100'],
  ['59.9..60.2', 'Name|Size|Tol', 'Total length|6.0E+01|0.2/-0.1', 'Total||'],
  [
    '59.9..60.2',
    'S.No|Parameter|Nominal Value|Tolerance (+)|Tolerance (-)|Observed',
    '1|Neck|60|0.2|0.1|60.05',
  ],
  [
    '59.9..60.2',
    'Sr. No.|Description|Drg. Dim.|Plus|Minus|1|2|3',
    '1|Neck|60|0.2|0.1|60.1|60.0|60.1',
  ],
  [
    '59.9..60.2',
    'Pos.;Merkmal;Nennmaß;Oberes Abmaß;Unteres Abmaß;Istmaß',
    '1;Hals;60;0,2;-0,1;60,05',
  ],
  ['59.9..60.2', 'Characteristic|Target|USL|LSL|Cpk', 'Neck|60|60.2|59.9|1.41'],
  ['59.9..60.2', 'Feature|Lower Spec Limit|Upper Spec Limit', 'Neck|59.9|60.2'],
  ['59.9..60.2', 'Feature|Nominal|Upper|Lower', 'Neck|60|60.2|59.9'],
  ['59.9..60.2', 'Feature|Nominal|Upper|Lower', 'Neck|60|+0.2|-0.1'],
  ['59.9..60.2', 'Feature|Nominal|Upper tol|Lower tol', 'Neck|60|60.2|59.9'],
  ['59.9..60.2', 'Feature|Nominal|Tol. min|Tol. max', 'Neck|60|-0.1|0.2'],
  ['59.9..60.2', 'Feature|Nominal|+Tol|-Tol|Min|Max', 'Neck|60|0.2|0.1|59.9|60.2'],
  ['59.9..60.2', 'Feature|Specification|Nominal|LSL|USL', 'Neck|Ø60 +0.2/-0.1|60|59.9|60.2'],
  ['59.9..60.2', 'Feature|Nominal|Tolerance', 'Neck|Ø60|+0.2/-0.1'],
  ['59.9..60.2', 'Feature|Nominal|Tolerance', 'Neck|60|59.9 - 60.2'],
  ['59.9..60.2', 'Feature|Nominal|Tolerance', 'Neck|60|"+0.2\n-0.1"'],
  ['59.9..60.2', 'Feature|"Nominal\n(mm)"|"Upper\ntol."|"Lower\ntol."', 'Neck|60|0.2|−0.1'],
  ['59.9..60.2', 'Feature|Nominal|Tolerance||Actual', '||+|-|', 'Neck|60|0.2|0.1|60.1'],
  ['59.9..60.2', 'Feature|Specification||Actual|', '|Min|Max|Min|Max', 'Neck|59.9|60.2|60.0|60.1'],
  [
    '59.9..60.2',
    'No|Feature|Nominal|Tolerance||Sample||',
    '|||Upper|Lower|1|2|3',
    '1|Neck|60|0.2|-0.1|60|60|60',
  ],
  ['59.9..60.2', 'Merkmal / Feature|Nennmaß / Nominal|Toleranz / Tolerance', 'Hals|60|+0,2 -0,1'],
  ['59.9..60.2', 'feature_name,nominal_mm,tol_plus_mm,tol_minus_mm', 'Neck,60,0.2,0.1'],
  ['59.9..60.2', 'feature,nominalMm,tolPlusMm,tolMinusMm,measuredMm', 'Neck,60,0.2,0.1,60'],
  [
    '59.9..60.2',
    'Dimension|Axis|Nominal|+TOL|-TOL|MEAS|DEV|OUTTOL',
    'LOC1|D|60.000|0.200|0.100|60.031|0.031|0.000',
  ],
  [
    '59.9..60.2',
    'Item|Dimension & Tolerance|Method|Result',
    'Neck|60 +0.2 -0.1|Micrometer 50-75|OK',
  ],
  ['59.9..60.2', 'Item|Check point|Standard|Min.|Max.', '4|Neck|Drawing|59.9|60.2'],
  [
    '59.9..60.2',
    'Part|Roll 7|Size|300',
    'Date|04.01.2027',
    '',
    'Feature|Size|Tol',
    'Neck|60|+0.2/-0.1',
    'Inspected by:||',
    'Date: 4/1/27',
  ],
  ['59.9..60.2', 'Char No.|Requirement|Results|Tooling', '7|60 +0.2/-0.1|60.1|MIC-04'],
  ['59.9..60.2', 'Feature|Nominal|+ Tol (µm)|- Tol (µm)', 'Neck|60|200|100'],
  ['59.9..60.2', 'Feature|Nominal|+Tol|-Tol', '|mm|µm|µm', 'Neck|60|200|100'],
  ['59.9..60.1', 'Feature|Nominal|+Tol|-Tol', 'Neck|60|±0.1|'],
  ['59.9..60.1', 'Feature|Nominal|Tol ± mm|Finish', 'Neck|60|0.1 mm|Ra 1.6'],
  ['59.9..60.1', 'Feature|Size|Tolerance|Min|Max', 'Neck|60|0.1|59.9|60.1'],
  ['59.9..60', 'Feature|Size|Tolerance', 'Neck|60|0/-0.1'],
  ['59.7..60.3', 'Feature|Size|Tolerance|Op|Remarks', 'Neck|60|-|20|After turning'],
  ['60..60.03', 'Feature|Size|Fit|Tolerance', 'Bore|60|H7|+0.03/0'],
  ['60..60.03', 'Feature|Size|Min|Max', 'Bore|Ø60 H7|60.000|60.030'],
  ['60..60.03', 'Feature|Nominal|Min|Max', 'Bore|60|0|0.03'],
  ['59.971..59.99', 'Feature|Size|Fit|+Tol|-Tol', 'Seat|60|g6|0.010|0.029'],
  ['59.971..59.99', 'Feature|Size|+Tol|-Tol', 'Seat|60|-0.010|0.029'],
  ['59.971..59.99', 'Feature|Size|Min|Max', 'Seat|60|59.971|59.990'],
  ['60.032..60.051', 'Feature|Size|+Tol|-Tol', 'Seat|60 p6|0.051|0.032'],
  ['60.032..60.051', 'Feature|Size|+Tol|-Tol', 'Seat|60|+0.051|+0.032'],
  [
    '60.032..60.051 9.9..10.1',
    'Name|Nominal|Upper Tol|Lower Tol',
    'Seat|60|0.051|0.032',
    'Step|10|0.1|-0.1',
  ],
  [
    '59.9..60.2 9.9..10.1',
    'Name|Nominal|Upper Tol|Lower Tol',
    'Neck|60|0.2|0.1',
    'Step|10|0.1|0.1',
  ],
  ['50.673..50.927', 'Feature|Nominal (in)|Tol', 'Pin|2.000|.005'],
  ['50.673..50.927', 'Feature|Nominal|Tol|Units', 'Pin|2.000|0.005|inch'],
  ['50.673..50.927', 'Feature|Nominal|Tol', 'Pin|2"|0.005'],
  ['50.673..50.927', 'Feature|Nominal, in|Tol (thou)', 'Pin|2|5'],
  ['50.673..50.927', 'All dimensions in inches', 'Feature|Nominal|Tol', 'Pin|2.000|0.005'],
  ['50.673..50.927', 'Units:|inch', 'Feature|Nominal|Tol', 'Pin|2.000|0.005'],
  ['50.673..50.927', 'Feature|Nominal|Tol', 'Pin|2.000|0.005', 'Note: dimensions are in inches'],
  ['50.673..50.927', 'Feature|Min (in)|Max (in)', 'Pin|1.995|2.005'],
  ['50.673..50.927', 'Feature|Nominal (mm)|Min (in)|Max (in)', 'Pin|50.8|1.995|2.005'],
  ['50.673..50.927', 'Feature|Nominal (mm)|Tol (in)', 'Pin|50.8|0.005'],
  ['50.673..50.927', 'Feature|Nominal (mm)|Nominal (in)|Tol (in)', 'Pin|50.8|2.000|0.005'],
  ['50.673..50.927', 'Feature|Requirement', 'Pin|2.000" ±.005 [50.80 ±0.13]'],
  ['50.7..50.9', 'Feature|Nominal (mm)|Tol (mm)', 'Pin|2"|0.1'],
  ['50.7..50.9', 'Feature|Nominal (in)|Tol', 'Pin|2|±0.1 mm'],
  ['50.7..50.9', 'Feature|Size|Tol', 'Pin|50.8 [2.000]|0.1'],
  ['50.7..50.9', '6 inch roll', 'Feature|Size|Tol', 'Pin|50.8|0.1'],
  ['31.353125..32.146875', 'Feature|Size (inches)|Tolerance', 'Pin|1-1/4|1/64'],
  ['..0.03', 'Feature|Nominal|Tolerance', 'Runout|0|0.03'],
  ['..0.03', 'Feature|Nominal|Tolerance', 'Flatness||0.03'],
  ['..0.03', 'Feature|Nominal|Tolerance', 'Step|-|0.03 max'],
  ['..0.03', 'Feature|Nominal|Min|Max', 'Runout|0|0|0.03'],
  ['..0.03', 'Feature|Nominal|+Tol|-Tol', 'Roundness|0.000|0.030|'],
  ['12..', 'Feature|Nominal|Min|Max', 'Wall|12|12|n/a'],
  ['12..', 'Feature|Nominal|Tolerance', 'Wall|12|MIN'],
  ['..', 'Feature|Nominal|Tolerance', 'Length|120|REF'],
  ['1849.5..1850.5', 'Feature|Nominal|Tol', 'Barrel|1,850.0|0.5'],
  ['1849.5..1850.5', 'Feature;Nominal;Tol', 'Barrel;1.850,0;0,5'],
  ['1849.5..1850.5', 'Feature|Nominal|Tol', 'Barrel|1\u00a0850|0,5'],
  ['1849.5..1850.5', 'Feature|Nominal|Tol', "Barrel|1'850|0.5"],
  ['12.45..12.55', 'Feature|Nominal|Tol', 'Slot|12,500|0,050'],
  ['12.45..12.55 19.95..20.05', 'Feature|Nominal|Tol', '"|12.5|0.05', '"|20|0.05'],
  ['59.9..60.1', 'Neck|60 ±0.1'],
  ['59.9..60.1', 'Roll 7, second check', '', '4|Neck|60 ±0.1'],
];

test('a clean sheet is read with no question', () => {
  const wrong = CLEAN.map(([limits, ...rows]) => [
    limits,
    limitsOf(tabbed(rows), GENERAL).join(' '),
    rows[0],
  ]);
  assert.deepEqual(
    wrong.filter(([limits, read]) => limits !== read),
    [],
  );
});

// The question, its answer and the limits that follow, then the sheet's rows.
const UNCLEAR = [
  [
    /under Column 4/,
    { columns: { 2: 'plus', 3: 'minus' } },
    '59.9..60.2',
    'Name|Size|Tolerance|',
    'Neck|60|+0.2|-0.1',
  ],
  [
    /under Deviation/,
    { columns: { 2: 'tolerance' } },
    '59.9..60.1',
    'Name|Size|Deviation',
    'Neck|60|0.1',
  ],
  [
    /under Notes/,
    { columns: { 3: 'unit' } },
    '50.673..50.927',
    'Name|Size|Tol|Notes',
    'Pin|2|0.005|inches',
  ],
  [/under Class/, null, null, 'Name|Size|Class', 'Neck|60|f'],
  [
    /The sheet says/,
    { generalTolerance: 'f' },
    '59.85..60.15',
    'Tolerances to ISO 2768-f',
    'Name|Size',
    'Neck|60',
  ],
  [/The sheet says/, null, null, 'Unless stated ±0.5', 'Name|Size', 'Neck|60'],
  [/another table/, null, null, 'Name|Size|Tol', 'Neck|60|0.1', 'Inch sizes:', 'Pin|2|0.005'],
  [/disagree/, null, null, 'Name|Size|Min|Max', 'Seat|35|26|42'],
  [/Write "max"/, null, null, 'Name|Size|Tol', 'Runout|120|0.05'],
  [/not a length/, null, null, 'Name|Size|Tol', 'Hardness (HRC)|45|3'],
  [
    /Which column/,
    { columns: ['name', 'callout'] },
    '59.9..60.1',
    'Pièce|Exigence|Mesuré',
    'Col|60 ±0.1|60.21',
  ],
  [/Which column/, { columns: { 1: 'callout' } }, '59.7..60.3', 'Feature|Actual', 'Neck|60'],
  [/Which column/, { columns: ['name', 'callout', null] }, '59.9..60.1', 'Neck|60 ±0.1|60.21'],
  [/Which column/, { columns: ['name', 'callout', 'tolerance'] }, '59.9..60.1', 'Neck|60|0.1'],
  [/under Band/, { columns: { 2: 'tolerance' } }, '59.9..60.1', 'Feature|Size|Band', 'Neck|60|0.1'],
  [/under Column 3/, { columns: { 2: 'tolerance' } }, '59.9..60.1', 'Feature|Size', 'Neck|60|±0.1'],
  [/under Notes/, { columns: { 2: 'tolerance' } }, '60..60.03', 'Feature|Size|Notes', 'Bore|60|H7'],
  [
    /under Total tol/,
    { columns: { 2: null } },
    '59.9..60.1',
    'Feature|Size|Total tol',
    'Neck|60 ±0.1|0.2',
  ],
  [/under No-go/, { columns: { 2: 'max' } }, '59.9..60.1', 'Feature|Min|No-go', 'Neck|59.9|60.1'],
  [/under Tol \(%\)/, null, null, 'Feature|Size|Tol (%)', 'Neck|60|1'],
  [/under Feature/, null, null, 'Feature|Size', 'Bore Ø60 H7|60'],
  [/under Feature/, null, null, 'Feature|Size', 'Min wall|12'],
  [
    /names its unit/,
    { units: { 1: 'in' } },
    '50.673..50.927',
    'Feature|Size|Tol|Actual (in)',
    'Pin|2|0.005|2.001',
  ],
  [/names its unit/, { unit: 'in' }, '50.673..50.927', 'Feature|Size|Tol (thou)', 'Pin|2|5'],
  [/disagree/, null, null, 'Feature|Size (mm)|Tol|Unit', 'Pin|2|0.005|in'],
  [/disagree/, null, null, 'Feature|Size|Tol|Unit', 'Pin|2 mm|0.005|in'],
  [/not a unit/, null, null, 'Feature|Size (cm)|Tol', 'Pin|2|0.1'],
  [/not a unit/, null, null, 'Feature|Size|Tol|Unit', 'Chamfer|45|1|deg'],
  [/not a length/, null, null, 'Feature|Type|Nominal|Tol', 'Cone|Angle|45|0.5'],
  [/disagree/, null, null, 'Feature|Requirement', 'Pin|50.8 mm (2.5 in) max'],
  [/disagree/, { columns: { 2: null } }, '60..60.03', 'Feature|Size|Tol', 'Bore|60 H7|0.1'],
  [/disagree/, null, null, 'Feature|Size|Fit|+Tol|-Tol', 'Seat|60|p6|0.05|0.03'],
  [/disagree/, null, null, 'Feature|Nominal|Min|Max', 'Neck|60|64.9|65.1'],
  [/disagree/, null, null, 'Feature|Nominal|Size|Tol', 'Neck|60|62|0.1'],
  [/disagree/, null, null, 'Feature|Requirement|Nominal', 'Neck|60 ±0.1|62'],
  [
    /disagree/,
    { columns: { 5: null, 6: null } },
    '59.9..60.1',
    'Name|NOMINAL|+TOL|-TOL|MEAS|MAX|MIN',
    'CIR1|60|0.1|0.1|60.02|60.03|60.01',
  ],
  [
    /mean the same/,
    { columns: { 1: 'min', 2: 'max' } },
    '59.9..60.1',
    'Name|Min|Max|Min|Max',
    'Neck|59.9|60.1|60|60.05',
  ],
  [
    /above or below/,
    { minusSign: 'signed' },
    '60.032..60.051',
    'Name|Size|Upper dev|Lower dev',
    'Seat|60|0.051|0.032',
  ],
  [
    /above or below/,
    { minusSign: 'below' },
    '59.9..60.2',
    'Name|Nominal|Min|Max',
    'Neck|60|0.1|0.2',
  ],
  [
    /above or below/,
    { minusSign: 'signed' },
    '60.032..60.051 9.9..10.1',
    'Name|Size|+Tol|-Tol',
    'Seat|60|0.051|0.032',
    'Step|10|0.1|-0.1',
  ],
  [/not above the lower/, null, null, 'Name|Size|+Tol|-Tol', 'Neck|60|-0.1|+0.2'],
  [/Only one tolerance/, null, null, 'Name|Size|+Tol|-Tol', 'Neck|60|0.1|'],
  [/Only one tolerance/, null, null, 'Name|Size|Min|Max', 'Neck|60||0.1'],
  [
    /large tolerance/,
    { units: { 2: 'um', 3: 'um' } },
    '60..60.03',
    'Name|Size|Upper dev|Lower dev',
    'Bore|60|30|0',
  ],
  [/large tolerance/, { units: { 2: 'um' } }, '60..60.03', 'Name|Size|Tolerance', 'Bore|60|+30/0'],
  [/1850 or 1.85/, { decimalMark: '.' }, '1849.5..1850.5', 'Name|Size|Tol', 'Barrel|1,850|0.5'],
  [/1850 or 1.85/, { decimalMark: ',' }, '1849.5..1850.5', 'Name|Size|Tol', 'Barrel|1.850|0,5'],
  [/1850 or 1.85/, { decimalMark: ',' }, '1849..1851', 'Name;Size;Tol', 'Barrel;1.850;1'],
  [/12500 or 12.5/, { decimalMark: ',' }, '12.45..12.55', 'Name|Size|Tol', 'Slot|12,500|0.05'],
  [/Write "max"/, null, null, 'Name|Size', 'Flatness|0.5'],
  [/size is missing/, null, null, 'Name|Nominal|+Tol|-Tol', 'X offset|0|0.1|0.1'],
  [/row below/, null, null, 'Name|Size|Tol', 'Neck|60|+0.2', '||-0.1'],
  [
    /another table/,
    null,
    null,
    'Name|Size (mm)|Tol',
    'Neck|60|0.1',
    'Name|Size (in)|Tol',
    'Pin|2|0.005',
  ],
  [/another table/, null, null, 'Name|Size', 'Neck|60 ±0.1', 'No|Name|Min|Max', '1|Pin|9|10'],
  [/more cells/, null, null, 'Name,Nominal,Tol', 'Neck,60,5,0,1'],
];

test('an unclear sheet is asked about, and the answer gives its limits', () => {
  const wrong = UNCLEAR.flatMap(([question, answer, limits, ...rows]) => {
    const [asked] = limitsOf(tabbed(rows), GENERAL);
    const read = answer && limitsOf(tabbed(rows), { ...GENERAL, ...answer }).join(' ');
    return question.test(asked) && read === limits ? [] : [[...rows, asked, read]];
  });
  assert.deepEqual(wrong, []);
});

test('a column that is seen to group its thousands is not asked about', () => {
  const sheet = tabbed(['Feature|Nominal|Tol', 'Length|2,450|1', 'Barrel|1,800.0|0.5']);
  assert.deepEqual(limitsOf(sheet), ['2449..2451', '1799.5..1800.5']);
});

test('names, balloons and kinds come from the columns that hold them', () => {
  const first = (...rows) => {
    const { balloon, name, kind, finishCallout } = readPlanRows(tabbed(rows), GENERAL)[0].feature;
    return [balloon, name, kind, finishCallout].filter(Boolean).join(', ');
  };
  assert.equal(first('Item|Dimension|Nominal', '3|Neck|60'), '3, Neck, other');
  assert.equal(first('Feature|Description|Size', '3|Neck|60'), '3, Neck, other');
  assert.equal(first('Feature|Description|Size', '|Neck|60'), 'Neck, other');
  assert.equal(first('ID|Type|Size|Finish', 'Seat|Diameter|60 H7|3.2'), 'Seat, bore');
  assert.equal(first('Char #|Requirement|Finish size', '7|60|62 h9'), '7, Feature 7, other, 62 h9');
});

test('the person may choose the row of headings, or say that there is none', () => {
  const text = tabbed(['Size|Name', 'Quoi|Combien', 'Col|60 ±0.1']);
  assert.deepEqual(limitsOf(text, { headerLine: 2, columns: ['name', 'callout'] }), ['59.9..60.1']);
  assert.equal(readPlanRows(text, { headerLine: 0, columns: ['name', 'callout'] }).length, 3);
});

test('a known plan in any order of columns, units, signs and marks is read rightly or asked about', () => {
  // In steps of 0.0254 mm, so that every figure is exact in both units.
  const feature = fc.record({
    size: fc.oneof(
      fc.integer({ min: 400, max: 90_000 }),
      fc.integer({ min: 1, max: 60 }).map((n) => n * 1000),
    ),
    lower: fc.integer({ min: -9, max: 5 }),
    width: fc.integer({ min: 1, max: 12 }),
  });
  const unit = fc.constantFrom('mm', 'in');
  const dress = fc.record({
    form: fc.constantFrom(
      'callout',
      'tolerance',
      'minus',
      'signed',
      'limits',
      'deviations',
      'both',
    ),
    ...{ sizeUnit: unit, tolUnit: unit },
    separator: fc.constantFrom('\t', ';', ','),
    order: fc.array(fc.nat(), { minLength: 8, maxLength: 8 }),
    ...Object.fromEntries(
      ['comma', 'grouped', 'dropsPlus', 'unitRow', 'title'].map((flag) => [flag, fc.boolean()]),
    ),
  });
  let asked = 0;
  const property = (features, style) => {
    const { form, sizeUnit, tolUnit, separator, comma } = style;
    const number = (steps, inUnit) =>
      (inUnit === 'in' ? steps / 1000 : (steps * 254) / 10_000).toLocaleString(
        comma ? 'de' : 'en',
        {
          maximumFractionDigits: 4,
          useGrouping: style.grouped,
        },
      );
    const signed = (steps, inUnit, plus = style.dropsPlus ? '' : '+') =>
      (steps < 0 ? '' : plus) + number(steps, inUnit);
    const both = ({ lower, upper }, inUnit) =>
      `${signed(upper, inUnit, '+')}/${signed(lower, inUnit, '+')}`;
    const size = ['Nominal', sizeUnit, (row) => number(row.size, sizeUnit)];
    const pair = (headings, cell) =>
      ['upper', 'lower'].map((side, at) => [headings[at], tolUnit, (row) => cell(row, side)]);
    const deviation = (row, side) => signed(row[side], tolUnit);
    const limits = pair(['Max', 'Min'], (row, side) => number(row.size + row[side], tolUnit));
    const columns = [
      ['Feature', '', () => 'Seat'],
      ['Actual', sizeUnit, (row) => number(row.size + 20, sizeUnit)],
      ...{
        callout: [['Requirement', sizeUnit, (row) => `${size[2](row)} ${both(row, sizeUnit)}`]],
        tolerance: [size, ['Tolerance', tolUnit, (row) => both(row, tolUnit)]],
        minus: [
          size,
          ...pair(['+ Tol', '- Tol'], (row, side) =>
            side === 'upper'
              ? deviation(row, side)
              : signed(-row.lower, tolUnit, '').replace('-', '+'),
          ),
        ],
        signed: [size, ...pair(['Upper tol', 'Lower tol'], deviation)],
        deviations: [size, ...pair(['Max', 'Min'], deviation)],
        limits,
        both: [size, ...limits, ...pair(['Upper tol', 'Lower tol'], deviation)],
      }[form],
    ]
      .map((column, at) => [style.order[at], column])
      .sort(([a], [b]) => a - b)
      .map(([, column]) => column);
    const rows = features.map((row) => ({ ...row, upper: row.lower + row.width }));
    const text = [
      ...(style.title ? [['Roll 7, rev. B'], []] : []),
      columns.map(([heading, own]) => (own && !style.unitRow ? `${heading} (${own})` : heading)),
      ...(style.unitRow ? [columns.map(([, own]) => own)] : []),
      ...rows.map((row) => columns.map(([, , cell]) => cell(row))),
    ]
      .map((cells) =>
        cells.map((cell) => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator),
      )
      .join('\n');
    const mm = (steps) => (steps * 254) / 10_000;
    const right = rows.map((row) => `${mm(row.size + row.lower)}..${mm(row.size + row.upper)}`);
    const read = limitsOf(text, GENERAL);
    if (read.some((each) => each.startsWith('?'))) asked += 1;
    read.forEach((each, at) =>
      assert.ok(each.startsWith('?') || each === right[at], `${each}\n${text}`),
    );
    const answers = {
      decimalMark: comma ? ',' : '.',
      minusSign: form === 'minus' ? 'below' : 'signed',
    };
    assert.deepEqual(limitsOf(text, answers), right, text);
  };
  const numRuns = 600;
  fc.assert(fc.property(fc.array(feature, { minLength: 1, maxLength: 4 }), dress, property), {
    seed: 286,
    numRuns,
  });
  assert.ok(asked < numRuns / 10, `${asked} sheets were asked about`);
});
