// Why a pasted job list, or one of its rows, cannot be read.
const ORDERS = { dmy: 'day first', mdy: 'month first', ymd: 'year first' };
const SHOWN = 40;

const quoted = (text) => `“${text.length > SHOWN ? `${text.slice(0, SHOWN)}…` : text}”`;

export const jobRowWords = {
  empty: 'There are no rows under the headings',
  tooMany: (most) =>
    `The list is too long. Paste at most ${most.toLocaleString('en')} jobs at a time`,
  oneColumn:
    'The list has one column. Copy at least the job number and the part from the spreadsheet, or part the cells with tabs, semicolons or commas',
  noSuchField: (name, names) => `A job has no field ${quoted(name)}. Use ${names.join(', ')}`,
  noNumberColumn: 'Which column holds the job numbers? Tap it, and choose Job number',
  noPartColumn: 'Which column describes the part? Tap it, and choose Part description',
  mayBeDue: (heading) => `The column ${quoted(heading)} holds dates. Are they the due dates?`,
  eitherOrder: ({ line, text }) =>
    `Row ${line}: in ${quoted(text)} the day and the month cannot be told apart. Choose the date order`,
  bothOrders: (dayFirst, monthFirst) =>
    `Row ${dayFirst.line} has the day first in ${quoted(dayFirst.text)}, and row ${monthFirst.line} has the month first in ${quoted(monthFirst.text)}. Choose the date order`,
  mayBeYearFirst: ({ line, text }) =>
    `Row ${line}: ${quoted(text)} may have its year first. Choose the date order`,

  noDate: (text) => `The due date ${quoted(text)} is not a date. Write a day, or leave it empty`,
  noSuchDay: (text, order) =>
    `There is no such day as ${quoted(text)}${order ? `, read with the ${ORDERS[order]}` : ''}`,
  wholeYear: (text) => `Write the due date ${quoted(text)} with its day, month and whole year`,
  inField: (label, text, problem) =>
    text ? `${label} ${quoted(text)}: ${problem}` : `The row has no ${label.toLowerCase()}`,
  twice: (jobNumber, line) => `${jobNumber} is already in row ${line}`,
  notANumber: (text) => `${quoted(text)} does not look like a job number`,
  ruined: (label, text) =>
    `${label}: the spreadsheet has turned it into ${quoted(text)}. Format the column as text, and type it again`,
  sheetError: (label, text) => `${label}: the spreadsheet shows ${quoted(text)} in its place`,
  openQuote: (label) => `${label}: a quotation mark is never closed`,
  nothingAbove: (label) => `${label}: there is nothing above it to repeat`,
  extraCells: (separator) =>
    `It has more cells than there are headings. Put quotes round text that holds “${separator}”`,
};
