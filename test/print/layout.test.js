// Whatever the text, every page holds what it is given and nothing is lost between pages.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { frameOf, HEIGHT, paginate } from '../../services/print/layout/pages.js';
import {
  groupedTable,
  heightOf,
  INSET,
  section,
  textColumns,
  WIDTH,
} from '../../services/print/layout/rows.js';
import { linesOf, widthOf } from '../../services/print/layout/type.js';

const unit = fc.constantFrom(...'WWmi07 -  \n\t溶ж<😀', 'e\u0301');
const textUpTo = (maxLength) => fc.string({ unit, maxLength, size: 'max' });
const bare = (text) => text.replace(/\s/g, '');

test('rows fit their pages and their columns, under their heading, with every character', () => {
  const cells = fc.tuple(textUpTo(20), textUpTo(200), fc.oneof(textUpTo(30), textUpTo(2000)));
  const group = fc.record({ title: textUpTo(200), lines: fc.array(cells, { minLength: 1 }) });
  const groups = fc.array(group, { minLength: 1, maxLength: 3 });
  const property = fc.property(textUpTo(40), groups, (jobNumber, given) => {
    const frame = { jobNumber, title: 'Job dossier', marks: ['Not complete'] };
    const columns = textColumns('A', 'B', 'C').map((column) => ({ ...column, least: 20 }));
    const pages = paginate(frame, section('Sizes', groupedTable(columns, given)));
    for (const [at, rows] of pages.entries()) {
      assert.ok(heightOf([frameOf(frame, at + 1, pages.length), ...rows]) <= HEIGHT);
      assert.deepEqual([rows[0].kind, rows[1].kind, rows.at(-1).kind], ['heading', 'head', 'line']);
    }
    const lines = pages.flat().filter(({ kind }) => kind === 'line');
    assert.ok(lines[0].cells.reduce((sum, { width }) => sum + width, 0) <= WIDTH);
    columns.forEach((_, at) => {
      const printed = lines.flatMap((row) => row.cells[at].lines);
      const room = lines[0].cells[at].width - 2 * INSET;
      assert.ok(printed.every(({ text, style }) => widthOf(text, style) <= room + 1e-6));
      const typed = given.flatMap((each) => each.lines.map((line) => line[at]));
      assert.equal(bare(printed.map(({ text }) => text).join('')), bare(typed.join('')));
    });
  });
  fc.assert(property, { seed: 1, numRuns: 40, endOnFailure: true });
});

test('a line breaks between words, and never inside an accented letter or a joined emoji', () => {
  const broken = (text, width) => linesOf({ text, style: 'plain' }, width).map((line) => line.text);
  assert.deepEqual(broken('Ground out and rewelded', 90), ['Ground out and', 'rewelded']);
  for (const letter of ['e\u0301', '👩\u200D🏭'])
    assert.deepEqual(broken(letter.repeat(3), widthOf(letter, 'plain') + 1), Array(3).fill(letter));
});
