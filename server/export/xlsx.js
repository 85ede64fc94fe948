// An .xlsx file as a stream. The library holds a sheet whole in memory, so it writes every part of
// the file but the sheets' rows.
import { createWorkbook } from 'excel-builder-vanilla';
import { Zip, ZipDeflate } from 'fflate';
import { cellWords } from '../../locales/workbook.js';
import { cellWriter, columnLetters } from './cells.js';

const MOST_ROWS = 1_048_576;
// Higher levels take much longer, and gain little on rows that are all alike.
const COMPRESSION = { level: 2 };
const SHEET_FILE = /^\/xl\/worksheets\/[^/]+$/;

const sheetStart = (columns) =>
  '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n' +
  '<worksheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">' +
  '<sheetViews><sheetView workbookViewId="0">' +
  '<pane xSplit="1" ySplit="1" topLeftCell="B2" activePane="bottomRight" state="frozen"/>' +
  '</sheetView></sheetViews><sheetFormatPr defaultRowHeight="15"/><cols>' +
  columns
    .map(({ width }, n) => `<col min="${n + 1}" max="${n + 1}" width="${width}" customWidth="1"/>`)
    .join('') +
  '</cols><sheetData>';
const SHEET_END = '</sheetData></worksheet>';

/**
 * The file's bytes, made only as fast as they are read. A sheet is { name, columns, pages }, and a
 * column { heading, type, width }. `pages` yields lists of rows. A full sheet goes on in another.
 */
export async function* xlsxBytes(sheets, { mostRows = MOST_ROWS } = {}) {
  const book = createWorkbook();
  const cells = cellWriter(book.getStyleSheet());
  const zipped = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    zipped.push(bytes);
  });

  function openFile(path) {
    const file = new ZipDeflate(path.slice(1), COMPRESSION);
    zip.add(file);
    return (text, isLast) => file.push(Buffer.from(text), isLast);
  }

  function openSheet(name, columns) {
    book.addWorksheet(book.createWorksheet({ name }));
    const write = openFile(`/xl/worksheets/sheet${book.worksheets.length}.xml`);
    const laidOut = columns.map((column, n) => ({ ...column, letters: columnLetters(n) }));
    let rows = 1;
    write(sheetStart(columns) + cells.headings(columns));
    return {
      room: () => mostRows - rows,
      add: (page) => write(page.map((row) => cells.row(laidOut, row, ++rows)).join('')),
      close: () => write(SHEET_END, true),
    };
  }

  for (const { name, columns, pages } of sheets) {
    let [sheet, parts] = [openSheet(name, columns), 1];
    for await (const page of pages) {
      while (page.length > sheet.room()) {
        sheet.add(page.splice(0, sheet.room()));
        sheet.close();
        sheet = openSheet(cellWords.part(name, ++parts), columns);
      }
      sheet.add(page);
      if (zipped.length > 0) yield Buffer.concat(zipped.splice(0));
    }
    sheet.close();
  }
  for (const [path, text] of Object.entries(await book.generateFiles())) {
    if (!SHEET_FILE.test(path)) openFile(path)(text, true);
  }
  zip.end();
  yield Buffer.concat(zipped);
}
