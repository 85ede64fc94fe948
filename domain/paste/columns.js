// What each column of a pasted table is for: as the person chose, or else as its heading says.
import { pasteWords as words } from '../../locales/paste.js';
import { refuse } from './pasteError.js';
import { filled, linesOf, splitTable, TITLE_ROWS, upTo, widthOf } from './table.js';

const MOST_COLUMNS = 100;

/**
 * Lays the person's `columns` and `units`, both by column number, over what was found. A unit from
 * an earlier paste, in `lastUnits`, gives way to one that this paste states.
 */
export const asChosen = (found, { columns, units, lastUnits }) =>
  found.map((column, at) => ({
    ...column,
    ...(columns?.[at] !== undefined && { role: columns[at], chosen: true }),
    at,
    unit: units?.[at] ?? column.unit ?? lastUnits?.[at] ?? null,
  }));

export const plainName = (text) =>
  text
    .slice(0, 80)
    .toLowerCase()
    .normalize('NFD')
    .replace(/^\d+[a-z]?[.)]\s*/, '')
    .replace(/[−–]/g, '-')
    .replace(/\+ ?\/? ?-/, '±')
    .replace(/([a-z]) ?- ?(?=[a-z])/g, '$1')
    .replaceAll('ß', 'ss')
    .replace(/[\s_.,:*&/()[\]\u0300-\u036f\u200b\ufeff]/g, '');

/** A merged cell arrives as its text and then empty cells. */
export const unmerged = (cells, width) =>
  upTo(width).map((at) => cells.findLast((cell, before) => cell && before <= at) ?? '');

/**
 * The `split` and `arrange` of a table whose columns are told by their headings.
 * - `headings` lists `[role, pattern, { loose, holds }]`, strongest first. The pattern is matched
 *   with the whole `plainName`, and a role of null is known to be of no use. A `loose` heading
 *   counts only while its role is free, and most of the column's cells must pass `holds`.
 * - A row of headings has one of the roles in `needed`.
 * - `unitIn(heading)` gives `{ name, unit }`, and `withoutHeadings(rows)` roles by position.
 */
export function headedTable({ headings, needed, unitIn = (name) => ({ name }), withoutHeadings }) {
  const rules = headings.map(([role, pattern, rest]) => ({
    ...rest,
    role,
    pattern: new RegExp(`^(?:${pattern})s?$`),
  }));
  function rulesOf(name) {
    const plain = plainName(name);
    return rules.filter(({ pattern }) => pattern.test(plain));
  }
  // A heading may say one thing twice, as in two languages.
  function rulesFor(heading) {
    const { name } = unitIn(heading);
    const [first = [], ...rest] = filled(name.split(/\s*[/(\n]\s*/)).map(rulesOf);
    const shared = first.filter(({ role }) =>
      rest.every((own) => own.some((r) => r.role === role)),
    );
    return [...rulesOf(name), ...shared];
  }
  function scoreOf(cells) {
    const roles = new Set(filled(cells.map((cell) => rulesFor(cell)[0]?.role)));
    return needed.some((role) => roles.has(role)) ? roles.size : 0;
  }

  /** A second row of headings holds units, or the halves of a merged heading. */
  function headerAt(rows, at) {
    const [top, under = []] = [rows[at].cells, rows[at + 1]?.cells];
    const one = { at, end: at + 1, cells: top, score: scoreOf(top) };
    const numbers = under.filter((cell) => /\d/.test(cell));
    const numbered = numbers.every((cell, n) => cell.match(/\d+/g).join() === `${n + 1}`);
    const isKnown = (cell) => rulesFor(cell).length || !unitIn(cell).name;
    if (filled(top).length < 2 || !numbered || numbers.length === 1 || !filled(under).some(isKnown))
      return one;
    const over = unmerged(top, Math.max(top.length, under.length));
    const cells = over.map((cell, n) =>
      under[n] && !(top[n] && /^[-–]$/.test(under[n]) && !under.includes('+'))
        ? `${cell} ${under[n]}`.trim()
        : (top[n] ?? ''),
    );
    const two = { at, end: at + 2, cells, score: scoreOf(cells) };
    return two.score >= Math.max(one.score, scoreOf(under)) ? two : one;
  }

  function findHeader(rows) {
    if (widthOf(rows) > MOST_COLUMNS) return null;
    const best = upTo(Math.min(rows.length, TITLE_ROWS))
      .map((at) => headerAt(rows, at))
      .reduce((a, b) => (b.score > a.score ? b : a), { score: 1 });
    if (best.cells) return best;
    // A first row of words is no data, even if they are not known.
    const at = rows.findIndex(({ cells }) => filled(cells).length > 1);
    const isWords = (cell) => !/\d/.test(cell.replace(/^\d+[.)] ?(?=\D{3})|(?<=\D{4})\d$/g, ''));
    return rows[at]?.cells.every(isWords) ? headerAt(rows, at) : null;
  }

  function rolesUnder(cells, body, chosen) {
    const columns = upTo(Math.max(cells.length, widthOf(body))).map((at) => {
      const heading = cells[at] ?? '';
      const own = rulesFor(heading);
      const below = filled(body.map((row) => row.cells[at]));
      return { heading, unit: unitIn(heading).unit, role: null, own, below, known: false };
    });
    for (const rule of rules) {
      const { role, loose, holds = Boolean } = rule;
      for (const column of columns.filter(({ own, known }) => !known && own.includes(rule))) {
        const taken = loose && columns.some((other) => other.role === role && other.below.length);
        if (taken || column.below.filter(holds).length < column.below.length / 2) continue;
        Object.assign(column, { known: true, role: chosen.includes(role) ? null : role });
      }
    }
    return columns.map(({ own, below, ...column }) => column);
  }

  /** `{ rows, separator, headerLine, titles, body, columns: [{ at, heading, role, unit, known }] }` */
  function arrange(table, choices = {}) {
    const { rows } = table;
    const chosenAt = rows.findIndex(({ line }) => line === choices.headerLine);
    const header =
      chosenAt >= 0 ? headerAt(rows, chosenAt) : choices.headerLine === 0 ? null : findHeader(rows);
    const textOf = ({ cells }) => filled(cells).join().toLowerCase();
    const firstRow = Math.max(
      0,
      rows.findIndex(({ cells }) => filled(cells).length > 1),
    );
    const titles = rows.slice(0, header?.end ?? firstRow);
    const repeats = new Set(titles.map(textOf));
    const body = rows.slice(titles.length).filter((row) => !repeats.has(textOf(row)));
    const columns = rolesUnder(header?.cells ?? [], body, Object.values(choices.columns ?? {}));
    const placed = header || !withoutHeadings ? [] : withoutHeadings(body);
    const found = columns.map((column, at) => ({ ...column, role: placed[at] ?? column.role }));
    const isHeader = ({ cells }) => !cells.some((cell) => /^\d/.test(cell)) && scoreOf(cells) > 1;
    const apart = chosenAt < 0 ? titles.slice(0, Math.max(0, header?.at - 1)) : [];
    const rival = header && (body.find(isHeader) ?? (apart.some(isHeader) && rows[header.at]));
    return {
      ...table,
      ...{ titles, body, headerLine: header ? rows[header.at].line : 0, rivalLine: rival?.line },
      columns: asChosen(found, choices),
    };
  }

  const fit = (rows) =>
    rows.length * (findHeader(rows)?.score ?? 0) +
    rows.filter(({ cells }) => filled(cells).length > 1).length;
  function split(text) {
    const table = splitTable(linesOf(text), fit);
    return widthOf(table.rows) > MOST_COLUMNS ? refuse(words.tooWide(MOST_COLUMNS)) : table;
  }
  return { split, arrange };
}

/** Asks about a second table, or two columns in one role, unless that role is one of `repeatable`. */
export function refuseRivals({ columns, body, rivalLine }, repeatable = []) {
  if (rivalLine) refuse(words.secondTable(rivalLine));
  const used = columns.filter(({ role, at }) => role && body.some(({ cells }) => cells[at]));
  for (const second of used.filter(({ role }) => !repeatable.includes(role))) {
    const first = used.find(({ role }) => role === second.role);
    if (first !== second) refuse(words.twoColumns(nameOf(first), nameOf(second)), 'columns');
  }
}

export const nameOf = ({ heading, at }) => heading || words.column(at + 1);
