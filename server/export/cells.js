// Rows as a sheet's XML. A cell's type is its column's, so no text is ever read as a number or formula.
import { cellWords } from '../../locales/workbook.js';

const MOST_CHARACTERS = 32_767;
// Leaves room to say where the text goes on.
const PIECE = MOST_CHARACTERS - 60;
const DAY = 86_400_000;
const DAY_ZERO = Date.UTC(1899, 11, 30);
const FONT = { size: 10, fontName: 'Arial' };
const [LINE_POINTS, TALLEST_POINTS] = [13, 409];
const HEADING_LINES = 3;
const DATE_FORMATS = { day: 'yyyy-mm-dd', instant: 'yyyy-mm-dd hh:mm:ss' };

// Some readers cut a day's fraction short, and would make 02:30 into 02:29:59.999.
const NUDGE_MS = 0.002;
const serialOf = (time) => (time - DAY_ZERO + (time % DAY ? NUDGE_MS : 0)) / DAY;

export const columnLetters = (n) =>
  (n < 26 ? '' : columnLetters(Math.floor(n / 26) - 1)) + String.fromCharCode(65 + (n % 26));

const linesOf = (text, { width }) =>
  text.split('\n').reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / width)), 0);

// LibreOffice would show only a cell's first line.
function rowOf(line, cells, lines) {
  const height = Math.min(lines * LINE_POINTS + 2, TALLEST_POINTS);
  return `<row r="${line}"${lines > 1 ? ` ht="${height}" customHeight="1"` : ''}>${cells}</row>`;
}

// What XML forbids or would change is written _x000B_, as is the start of text that looks like that.
const UNSAFE = /[&<>\0-\x08\x0B-\x1F\uFFFE\uFFFF]|_(?=x[\dA-Fa-f]{4})/g;
const MARKUP = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
const escapeOne = (found) =>
  MARKUP[found] ?? `_x${found.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;

/**
 * A value is null, text, a number, or { value, decimals }. In a column of days or instants, a
 * number is what the clock on the wall read, in milliseconds from 1970.
 */
export function cellWriter(styleSheet) {
  // The library leaves these two empty, which some readers refuse.
  styleSheet.fonts[0] = FONT;
  styleSheet.fills[0] = { type: 'pattern', patternType: 'none', fgColor: 'FFFFFFFF' };
  const style = (options, alignment) =>
    styleSheet.createFormat({ ...options, alignment: { vertical: 'top', ...alignment } }).id;
  const heading = style({ font: { bold: true, ...FONT } }, { wrapText: true, vertical: 'bottom' });
  const oneLine = style({ format: '@' });
  const severalLines = style({ format: '@' }, { wrapText: true });
  const numberStyles = { General: style({}) };

  function textCell(place, text, id = text.includes('\n') ? severalLines : oneLine) {
    const keep = text === text.trim() && id !== severalLines ? '' : ' xml:space="preserve"';
    const escaped = text.replace(UNSAFE, escapeOne);
    return `<c r="${place}" s="${id}" t="inlineStr"><is><t${keep}>${escaped}</t></is></c>`;
  }

  const numberCell = (place, value, format = 'General') =>
    `<c r="${place}" s="${(numberStyles[format] ??= style({ format }))}"><v>${value}</v></c>`;

  function row(columns, values, line) {
    let [xml, lines] = ['', 1];
    // What a cell cannot hold goes on to the right of the row.
    const rest = [];
    function fitted(text) {
      if (text.length <= MOST_CHARACTERS) return text;
      const end = text.codePointAt(PIECE - 1) > 0xffff ? PIECE - 1 : PIECE;
      const next = columnLetters(columns.length + rest.push(text.slice(end)) - 1);
      return text.slice(0, end) + cellWords.goesOn(next);
    }
    values.forEach((value, n) => {
      if (value === null || value === undefined || value === '') return;
      const { type, letters } = columns[n];
      const place = letters + line;
      if (value.includes?.('\n')) lines = Math.max(lines, linesOf(value, columns[n]));
      if (typeof value === 'string') xml += textCell(place, fitted(value));
      else if (DATE_FORMATS[type]) xml += numberCell(place, serialOf(value), DATE_FORMATS[type]);
      else if (typeof value === 'number') xml += numberCell(place, value);
      else xml += numberCell(place, value.value, `0.${'0'.repeat(value.decimals)}`);
    });
    for (const [n, text] of rest.entries()) {
      xml += textCell(columnLetters(columns.length + n) + line, fitted(text));
    }
    return rowOf(line, xml, lines);
  }

  function headings(columns) {
    const cells = columns.map((column, n) =>
      textCell(`${columnLetters(n)}1`, column.heading, heading),
    );
    return rowOf(1, cells.join(''), HEADING_LINES);
  }

  return { row, headings };
}
