// Known jobs, written as a list in any dress, are read right or asked about, and never wrong.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, differenceInCalendarDays, format } from 'date-fns';
import fc from 'fast-check';
import Papa from 'papaparse';
import { readJobRows } from '../../domain/jobs/jobRows.js';
import { PasteError } from '../../domain/paste/pasteError.js';

const HEADINGS = {
  jobNumber: ['Job', 'Job No.', 'WO #', 'Work order', 'Auftragsnummer'],
  partDescription: ['Part', 'Description', 'Part name', 'Bezeichnung'],
  material: ['Material', 'Grade', 'Werkstoff'],
  customer: ['Customer', 'Client', 'Kunde'],
  customerRef: ['PO', 'Customer ref', 'Your order no'],
  serialNumber: ['Serial', 'Roll no', 'S/N'],
  drawing: ['Drawing', 'Dwg no'],
  wpsCode: ['WPS', 'Weld procedure'],
  dueDate: ['Due', 'Delivery date', 'Required by', 'Date'],
  qty: ['Qty', 'Bin'],
  ordered: ['Order date', 'Received'],
};
const NEEDED = ['jobNumber', 'partDescription'];
const UNUSED = ['qty', 'ordered'];
const DATES = {
  dmy: ['dd/MM/yyyy', 'd.M.yy', 'dd-MM-yy', 'dd/MM/yyyy HH:mm', 'd-MMM-yy', 'EEE d MMMM yyyy'],
  mdy: ['MM/dd/yyyy', 'M/d/yy', 'M/d/yyyy h:mm:ss a', 'MMM d, yyyy', 'yyyy-MM-dd', 'day number'],
};

const anyOf = (...values) => fc.constantFrom(...values);
const orEmpty = (...values) => anyOf(...values, '');
const dayIn = (first) => fc.nat(700).map((days) => addDays(first, days));
const job = fc.record({
  partDescription: anyOf(
    'Caster roll',
    'Roll, 12" face',
    'Führungsrolle; links',
    '=1+1 pin',
    'Pin | bush',
  ),
  material: orEmpty('42CrMo4', '1.7225', '4140', 'Steel'),
  customer: orEmpty('Nordstahl AG', 'Total', 'Smith, Jones & "Sons"'),
  customerRef: orEmpty('PO 7741', '004500', '4500001234567891', '12/03/27', '1,150'),
  serialNumber: orEmpty('R-93', '0007', '46453'),
  drawing: orEmpty('D-4471/B', '1.250'),
  wpsCode: orEmpty('WPS-114', '007'),
  dueDate: fc.option(dayIn(new Date(2026, 0, 1))),
  qty: anyOf('1', '24'),
  ordered: dayIn(new Date(2025, 0, 1)),
});
const dress = fc.record({
  fields: fc
    .subarray(Object.keys(HEADINGS).slice(NEEDED.length))
    .chain((some) => fc.shuffledSubarray([...NEEDED, ...some], { minLength: 2 + some.length })),
  spelling: fc.nat(59),
  recase: anyOf(String, (text) => text.toUpperCase()),
  prefix: anyOf('J-10', '004', 'RW 27/'),
  date: anyOf(...Object.entries(DATES).flatMap(([order, all]) => all.map((as) => ({ order, as })))),
  csv: fc.record({
    delimiter: anyOf('\t', ';', ','),
    newline: anyOf('\n', '\r\n'),
    quotes: fc.boolean(),
  }),
  titles: anyOf([], [['Open orders, week 2'], []], [['Printed', '10/01/2027']]),
  feet: anyOf([], [[], ['Total']]),
});

const writeDay = (day, as) =>
  as === 'day number'
    ? `${differenceInCalendarDays(day, new Date(1899, 11, 30))}`
    : format(day, as);

function written(jobs, { fields, spelling, recase, date, csv, titles, feet }) {
  const headings = fields.map((name) => recase(HEADINGS[name][spelling % HEADINGS[name].length]));
  const cellOf = (value) => (value instanceof Date ? writeDay(value, date.as) : (value ?? ''));
  const rows = jobs.map((each) => fields.map((name) => cellOf(each[name])));
  return [...titles, headings, ...rows, ...feet]
    .map((row) => Papa.unparse([row], csv))
    .join(csv.newline);
}

function expected(each, fields) {
  const kept = fields.filter((name) => !UNUSED.includes(name) && each[name]);
  const dueDate = kept.includes('dueDate') ? format(each.dueDate, 'yyyy-MM-dd') : null;
  return { ...Object.fromEntries(kept.map((name) => [name, each[name]])), dueDate };
}

const roleOf = (name) => (UNUSED.includes(name) ? null : name.replace('wpsCode', 'wpsId'));

test('a list in any order of columns, separator and spelling of dates', () => {
  const tally = { read: 0, asked: 0 };
  const property = fc.property(
    fc.array(job, { minLength: 1, maxLength: 6 }),
    dress,
    (some, how) => {
      const jobs = some.map((each, n) => ({ ...each, jobNumber: `${how.prefix}${17 + n}` }));
      const text = written(jobs, how);
      const answers = { columns: how.fields.map(roleOf), dateOrder: how.date.order };
      const options = {};
      function read() {
        try {
          return readJobRows(text, options).map((row) => row.job ?? row.problem);
        } catch (error) {
          if (!(error instanceof PasteError) || !answers[error.needs] || options[error.needs])
            throw error;
          options[error.needs] = answers[error.needs];
          return read();
        }
      }
      assert.deepEqual(
        read(),
        jobs.map((each) => expected(each, how.fields)),
        text,
      );
      tally[Object.keys(options).length > 0 ? 'asked' : 'read'] += 1;
    },
  );
  fc.assert(property, { seed: 15, numRuns: Number(process.env.RUNS ?? 500) });
  assert.ok(tally.asked > 0 && tally.read > 3 * tally.asked, JSON.stringify(tally));
});
