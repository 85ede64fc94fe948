// What a printed record is made of. Each part is a list of rows whose heights are known.
import { printWords } from '../../../locales/print.js';
import { linesOf, paragraphsOf, styled, TYPE, widthOf } from './type.js';

export const WIDTH = 700;
export const INSET = 5;
// Between a column of figures and the text to its right.
const AFTER_FIGURES = 10;

// Room above and below a row's text, with its rule.
export const KINDS = {
  text: [2, 2],
  fact: [3, 3],
  head: [4, 4],
  band: [3, 3],
  line: [3, 4],
  total: [3, 4],
  notice: [6, 6],
  heading: [18, 5],
  subheading: [10, 3],
  frame: [0, 6],
  gap: [4, 4],
};

// These are repeated on new pages, so they must leave room there, whatever was typed.
export const REPEATED = ['frame', 'band'];

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const heightOf = (rows) => sum(rows.map(({ height }) => height));

/** `cells` hold their `lines`. `keep` holds a row to the next; `again` are rows to repeat above it. */
export function fitted({ kind, cells, least = 0, ...rest }) {
  const tallest = Math.max(
    0,
    ...cells.map(({ lines }) => sum(lines.map(({ style }) => TYPE[style].height))),
  );
  const height = Math.max(least, tallest + sum(KINDS[kind]));
  return { again: [], ...rest, kind, cells, height };
}

/** Each of `cells` is `{ text, width, right, after, mark }`. A `mark` is a drawing with no text. */
export const row = (kind, cells, options) =>
  fitted({
    ...options,
    kind,
    cells: cells.map(({ text, width = WIDTH, after = 0, right, mark }) => {
      const lines = paragraphsOf(text, { runOn: REPEATED.includes(kind) }).flatMap((each) =>
        linesOf(each, width - after - 2 * INSET),
      );
      return { width: width - after, after, right, mark, lines };
    }),
  });

/** Leaves out the parts that are absent. */
export const stack = (...parts) => parts.flat(Infinity).filter(Boolean);

export const together = (...parts) =>
  stack(parts).map((each, at, all) => ({ ...each, keep: at < all.length - 1 }));

export const gap = row('gap', [], { keep: true });
export const paragraph = (text) => text && row('text', [{ text }]);
export const notice = (text) => text && [gap, row('notice', [{ text }])];
export const figure = (mark, height) =>
  row('text', [{ mark }], { least: height + sum(KINDS.text) });

const ASIDE = 170;
const titleRow = (kind, title, aside) =>
  row(
    kind,
    [
      { text: styled[kind](title), width: WIDTH - ASIDE },
      { text: aside, width: ASIDE, right: true },
    ],
    { keep: true },
  );

function titled(kind, title, aside, parts) {
  const rows = stack(parts);
  const continued = titleRow(kind, printWords.continued(title));
  const under = (each) => ({ ...each, again: [continued, ...each.again] });
  return rows.length > 0 ? [titleRow(kind, title, aside), ...rows.map(under)] : [];
}

/** The title is repeated on each page that the rows run on to, and left out if there are none. */
export const section = (title, parts, aside) => titled('heading', title, aside, parts);
export const subsection = (title, parts, aside) => titled('subheading', title, aside, parts);

export const inGroupsOf = (size, list) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, at) =>
    list.slice(at * size, (at + 1) * size),
  );

/** `[label, value]` pairs, with each label above its value. Those with no value are left out. */
export function facts(pairs, across = 4) {
  const width = Math.floor(WIDTH / across);
  const cells = pairs
    .filter(([, value]) => paragraphsOf(value).length > 0)
    .map(([label, value]) => ({ text: [styled.small(label), value], width }));
  return inGroupsOf(across, cells).map((group) => row('fact', group));
}

// Narrow columns get what they need, so that figures never break. Wide ones share the rest.
function shareWidth(needs) {
  let [left, sharers] = [WIDTH, needs.length];
  for (const need of [...needs].sort((a, b) => a - b)) {
    if (need * sharers > left)
      return needs.map((each) => Math.min(each, Math.floor(left / sharers)));
    [left, sharers] = [left - need, sharers - 1];
  }
  return needs.map((need) => need + Math.floor(left / needs.length));
}

function needOf({ name, of, after, least = 0 }, items) {
  let widest = Math.max(least, ...name.split(' ').map((word) => widthOf(word, 'column')));
  for (const { text, style } of items.flatMap((item) => paragraphsOf(of(item))))
    widest = Math.max(widest, widthOf(text, style));
  return Math.ceil(widest) + 2 * INSET + after;
}

/**
 * `columns` are `{ name, right, least }`; one that no row fills is left out, unless it has a `least`
 * width. `groups` are `{ title, lead, lines, total, least }`, where `lead`, `total` and each of `lines`
 * are lists of cells. The heads, a title and a lead are repeated on a new page.
 */
export function groupedTable(columns, groups) {
  const lines = groups.flatMap((group) => group.lines);
  if (lines.length === 0) return [];
  const all = [...lines, ...groups.flatMap(({ lead, total }) => [lead, total].filter(Boolean))];
  const shown = columns
    .map((column, at) => ({ ...column, of: (cells) => cells[at] }))
    .filter(({ of, least }) => least || all.some((cells) => paragraphsOf(of(cells)).length > 0))
    .map((column, at, kept) => ({
      ...column,
      after: column.right && kept[at + 1] && !kept[at + 1].right ? AFTER_FIGURES : 0,
    }));
  const widths = shareWidth(shown.map((column) => needOf(column, all)));
  const across = (kind, cells, options) =>
    row(
      kind,
      shown.map(({ of, right, after }, at) => ({
        text: of(cells),
        width: widths[at],
        right,
        after,
      })),
      options,
    );
  const names = columns.map(({ name }) => styled.column(name));
  const head = across('head', names, { keep: true });

  function rowsOf({ title, lead, lines: own, total, least }) {
    const held = { keep: true, again: [head] };
    const bands = stack(
      title && row('band', [{ text: title }], held),
      lead && across('band', lead, held),
    );
    const again = [head, ...bands];
    const rows = own.map((cells) => across('line', cells, { again, least }));
    if (total) rows.push(...together(rows.pop(), across('total', total, { again })));
    return [...bands, ...rows];
  }
  return [head, ...groups.flatMap(rowsOf)];
}

export const table = (columns, lines, options) => groupedTable(columns, [{ ...options, lines }]);

export const textColumns = (...names) => names.map((name) => ({ name }));
export const figureColumns = (...names) => names.map((name) => ({ name, right: true }));
