// Order lists as offices keep them. Each is read right, or the reader says why not.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readJobRows } from '../../domain/jobs/jobRows.js';
import { PasteError } from '../../domain/paste/pasteError.js';
import { tabbed } from '../support/pastes.js';

const read = (rows, options) =>
  readJobRows(Array.isArray(rows) ? tabbed(rows) : rows, options).map(
    ({ job, problem }) => job ?? `? ${problem}`,
  );
const asks = (rows, needs, message, options) =>
  assert.throws(
    () => read(rows, options),
    (error) => error instanceof PasteError && error.needs === needs && message.test(error.message),
  );
const only = (name, rows, options) => read(rows, options).map((job) => job[name] ?? job);

const VALUES = {
  jobNumber: '00417',
  partDescription: 'Caster roll',
  material: '1.7225',
  customer: 'Nordstahl AG',
  customerRef: '0045001',
  serialNumber: 'R-0093',
  drawing: 'D-4471 B',
  wpsCode: 'WPS-114',
  dueDate: '2027-03-05',
};

for (const headings of [
  'Job number|Part description|Material|Customer|Customer reference|Serial number|Drawing|WPS|Due date',
  'jobNumber|partDescription|material|customer|customerRef|serialNumber|drawing|wpsCode|dueDate',
  'W/O #|Item Description|Grade|Client|P.O. No.|S/N|Dwg No.|WPS No.|Req’d Date',
  'JOB CARD NO|COMPONENT|BASE METAL|CUSTOMER NAME|CUST. PO|ROLL NO|DRG. NO.|WELD PROCEDURE|DELIVERY',
  'Auftrag|Bezeichnung|Werkstoff|Kunde|Bestellnummer|Seriennr.|Zeichnungsnummer|WPS|Liefertermin',
  'Our ref|Item|Mat.|Company|Your ref|Serial #|Drawing / Rev|WPS ref|Promised',
  'Order No|Product|Alloy|Sold-to party|Purchase order|Roll ID|Drawing ref|Procedure|Need by',
  'Job *|Part *|Material (optional)|Customer|Order no|Part serial no.|Dwg|WPS|Due (yyyy-mm-dd)',
  'Works order|Description|Steel grade|Customer|Customer’s order no|Ser. No|Drg|WPS|Date required',
]) {
  test(`headed ${headings}`, () => {
    assert.deepEqual(read([headings, Object.values(VALUES).join('|')]), [VALUES]);
  });
}

const SHAFT = { jobNumber: 'J-1', partDescription: 'Shaft', dueDate: null };

for (const [kind, rows, extra] of [
  ['a count of rows', ['No.|Job no|Part', '1|J-1|Shaft']],
  ['a count of rows headed as a serial', ['S/N|Job no|Part', '1|J-1|Shaft']],
  ['a part’s code beside its name', ['Job|Part|Description', 'J-1|PN-4471|Shaft']],
  ['a part number and a customer number', ['Job|Part No|Cust No|Part', 'J-1|44|7|Shaft']],
  ['a material that is a number', ['Order|Material|Material description', 'J-1|10004471|Shaft']],
  ['dates that are not due', ['Job|Order date|Part|Date received', 'J-1|1/2/27|Shaft|3/2/27']],
  ['a way of delivery', ['Job|Part|Delivery', 'J-1|Shaft|Collect']],
  ['notes with no heading', ['Job|Part', 'J-1|Shaft|urgent']],
  ['a dash for nothing', ['Job|Part|Material|Due', 'J-1|Shaft|-|–']],
  ['totals and page feet', ['Job|Part|Qty', 'J-1|Shaft|1', 'Total|1 part|1', 'Page 1 of 2|Acme']],
  ['a total under the parts', ['Job|Part|Qty', 'J-1|Shaft|1', '|Total:|1', 'Printed by|Office']],
  ['headings again on the next page', ['Job|Part', 'J-1|Shaft', '', 'JOB|PART']],
  ['titles of two cells', ['Customer:|Acme', 'Date:|10/01/2027', '', 'Job|Part', 'J-1|Shaft']],
  ['an empty first column', ['|Job|Part', '|J-1|Shaft']],
  ['an empty twin of a column', ['Job|Part|Part name', 'J-1|Shaft|']],
  ['a Markdown table', '| Job | Part |\n|:--|---|\n| J-1 | Shaft |'],
  ['a spreadsheet’s hint', '\ufeffsep=;\r\n"Job";"Part";\r\n"J-1";"Shaft";\r\n'],
  ['unseen marks and spaces', ['Job|Part', '\u200eJ-1\u00a0| Shaft ']],
  ['two rows of headings', ['Job|Part|Due', 'No.|Description|Date', 'J-1|Shaft|']],
  [
    'guarded zeros',
    'Job,Part,PO,Serial\nJ-1,Shaft,="007",\'08',
    { customerRef: '007', serialNumber: '08' },
  ],
  ['a customer called Total', ['Client|Job|Part', 'Total|J-1|Shaft'], { customer: 'Total' }],
  [
    'a cell of two lines',
    'Job\tPart\tMaterial\nJ-1\tShaft\t"C45\nforged"',
    { material: 'C45 forged' },
  ],
  ['an inch mark', ['Job|Part|Drawing', 'J-1|Shaft|12" x 4"'], { drawing: '12" x 4"' }],
  ['a reference like a number', ['Job|Part|PO', 'J-1|Shaft|12E4'], { customerRef: '12E4' }],
]) {
  test(`reads past ${kind}`, () => assert.deepEqual(read(rows), [{ ...SHAFT, ...extra }]));
}

test('a ditto repeats the row above, and an empty cell does not', () => {
  const rows = ['Job|Part|Material', 'A1|Roll|C45', 'A2|"|"', 'A3|ditto|', 'A4|Pin|〃'];
  assert.deepEqual(
    read(rows).map((job) => [job.partDescription ?? job, job.material]),
    [
      ['Roll', 'C45'],
      ['Roll', 'C45'],
      ['Roll', undefined],
      ['? Material: there is nothing above it to repeat', undefined],
    ],
  );
});

test('jobs above the next page’s headings are not lost', () => {
  const rows = ['Open orders', 'J-1|Pin', 'J-2|Pin', 'Job|Part', 'J-3|Pin'];
  assert.deepEqual(only('jobNumber', rows), ['J-1', 'J-2', 'J-3']);
});

for (const [row, problem] of [
  ['|Shaft|', /no job number/],
  ['J-2||', /no part description/],
  ['j – 1|Shaft|', /already in row 2/],
  ['4,50001E+15|Shaft|', /Job number: the spreadsheet has turned it/],
  ['J-2|Shaft|4.5E+09', /Customer reference: the spreadsheet has turned it/],
  ['3-Mar|Shaft|', /has turned it into “3-Mar”/],
  ['J-2|#N/A|', /shows “#N\/A”/],
  ['J-2|Shaft|#######', /shows “#######”/],
  ['J-2|"Shaft|', /never closed/],
  ['Checked by|Office|', /not look like a job number/],
  [`${'9'.repeat(41)}|Shaft|`, /At most 40 characters/],
  ['J-2|Sha\0ft|', /cannot be stored/],
]) {
  test(`names the row ${JSON.stringify(row)}`, () => {
    const [, second, third] = readJobRows(tabbed(['Job|Part|PO', 'J-1|Pin|', row, 'J-3|Pin|']));
    assert.equal(second.line, 3);
    assert.match(second.problem, problem);
    assert.equal(third.job.jobNumber, 'J-3');
  });
}

test('a comma inside an unquoted cell shifts nothing', () => {
  const text =
    'Job,Part,Material,PO\nA1,Roll, worn,C45,7\nA2,Roll, worn,C45,\nA3,Pin,C45,\nA4,Pin,C45,';
  const [first, second, third] = read(text);
  for (const row of [first, second]) assert.match(row, /more cells than there are headings/);
  assert.equal(third.material, 'C45');
});

const dues = (cells, options, heading = 'Due') =>
  only('dueDate', [`Job|Part|${heading}`, ...cells.map((due, n) => `J-${n}|Pin|${due}`)], options);

test('a date is read however it is spelled', () => {
  const spellings = (
    '2027-03-05|2027/3/5|2027.03.05|20270305|2027-03-05 00:00:00|2027-03-05T23:30:00-05:00|' +
    '2027-03-05T00:00:00.000Z|5 March 2027|05-MAR-27|05Mar2027|March 5th, 2027|Fri 5 Mar 27|' +
    'Friday, March 5, 2027 2:00 PM|5th of March 2027|5. März 2027|5 de marzo de 2027|' +
    'by 5 Mar 2027|2027-Mar-05|2027年3月5日|46451|46451.0|46451,75|46,451'
  ).split('|');
  assert.deepEqual(
    dues(spellings),
    spellings.map(() => '2027-03-05'),
  );
});

test('what is no day is named', () => {
  const cells = (
    'TBC|n/a|KW 12|wk 12 2027|March 2027|Mar-27|Q1 2027|5-7 Mar 2027|w/c 5 Mar 2027|> 5 Mar 2027|' +
    '5 Mar 2027?|3/4|2027-03|2027|14|0|31/02/2027|13/13/2027|31/12/9999|00/01/1900|0000-00-00|' +
    '27-Mar-05|1/1/1999|5 Mar 2027 or 9 Mar 2027|14:30'
  ).split('|');
  const found = dues(cells, { today: '2027-01-10' });
  cells.forEach((cell, n) => assert.ok(found[n].startsWith('? ') && found[n].includes(cell), cell));
});

test('a day with no year takes the next one, and only when today is known', () => {
  const options = { today: '2026-11-20' };
  assert.deepEqual(dues(['5-Mar', '2 Nov', 'Dec 3'], options), [
    '2027-03-05',
    '2026-11-02',
    '2026-12-03',
  ]);
  assert.match(dues(['5-Mar'])[0], /whole year/);
});

test('the order of day and month is one for the column', () => {
  const [april, march] = ['2027-04-03', '2027-03-04'];
  assert.equal(dues(['3/4/27', '25/4/27'])[0], april);
  assert.equal(dues(['3/4/2027 12:00:00 AM', '4/25/2027 12:00:00 AM'])[0], march);
  assert.equal(dues(['03.04.2027'], {}, 'Due (mm.dd.yyyy)')[0], march);
  assert.equal(dues(['4/4/2027'])[0], '2027-04-04');
  assert.equal(dues(['27-04-03'], { dateOrder: 'ymd' })[0], april);
  assert.deepEqual(dues(['3/4/27', '4/25/27'], { dateOrder: 'dmy' }), [
    april,
    '? There is no such day as “4/25/27”, read with the day first',
  ]);
  assert.equal(dues(['3/4/27'], { lastDateOrder: 'dmy' })[0], april);
  assert.equal(dues(['3/4/27', '4/25/27'], { lastDateOrder: 'dmy' })[0], march);
});

for (const [cells, message] of [
  [['3/4/27', '2027-04-25', '25 Apr 2027'], /Row 2: in “3\/4\/27”/],
  [['3/4/2027', '31/02/2027', '13/13/2027'], /cannot be told apart/],
  [['3/4/27', '25/4/27', '4/25/27'], /Row 3 has the day first.*row 4 has the month first/],
  [['27-03-05', '27-03-26'], /year first/],
]) {
  test(`asks the order of ${cells.join(', ')}`, () => {
    asks(['Job|Part|Due', ...cells.map((due, n) => `J-${n}|Pin|${due}`)], 'dateOrder', message);
  });
}

test('columns that cannot be told are asked about, and the answer settles them', () => {
  for (const [rows, message, columns, extra] of [
    [['J-1|Shaft'], /job numbers/, ['jobNumber', 'partDescription']],
    [['Laufzettel|Ding', 'J-1|Shaft'], /job numbers/, ['jobNumber', 'partDescription']],
    [['#|Part|Tag', '1|Shaft|J-1'], /job numbers/, { 2: 'jobNumber' }],
    [['Job|Part no|What', 'J-1|44|Shaft'], /describes the part/, { 2: 'partDescription' }],
    [['Job|Part|Description', 'J-1|Shaft|Rebuild'], /mean the same/, { 2: null }],
    [['Job|WO|Part', 'J-1|77|Shaft'], /mean the same/, { 1: null }],
    [['Job|Part|Date', 'J-1|Shaft|2027-03-05'], /“Date” holds dates/, { 2: null }],
    [
      ['Job|Part|Requested|Promised', 'J-1|Shaft|2027-03-01|2027-03-05'],
      /mean the same/,
      { 2: null },
      { dueDate: '2027-03-05' },
    ],
  ]) {
    asks(rows, 'columns', message);
    assert.deepEqual(read(rows, { columns }), [{ ...SHAFT, ...extra }]);
  }
});

test('chosen columns override the headings', () => {
  const columns = ['customerRef', 'partDescription', 'jobNumber', null, 'wpsId'];
  assert.deepEqual(read(['Job|Part|PO|Due|Material', '7|Shaft|J-1|ASAP|W1'], { columns }), [
    { ...SHAFT, customerRef: '7', wpsCode: 'W1' },
  ]);
  asks(['Job|Part', 'J-1|Shaft'], 'columns', /no field “part”/, { columns: ['jobNumber', 'part'] });
});

test('what is no list, or too long a one, is refused with the cause', () => {
  const listOf = (count) => ['Job|Part', ...Array.from({ length: count }, (_, n) => `J-${n}|Pin`)];
  assert.equal(read([...listOf(2000), 'Total|2000']).length, 2000);
  asks(listOf(2001), null, /at most 2,000 jobs/);
  asks('x'.repeat(4_000_000), null, /at most 2,000 jobs/);
  for (const text of ['', ' \n\n', 'Job\tPart\n']) asks(text, null, /no rows/);
  asks('Job   Part\nJ-1   Shaft', null, /one column/);
  asks(['Job|Part', 'J-1|Pin', 'Part|Job|PO', 'Pin|J-2|7'], null, /Row 3 begins another table/);
});
