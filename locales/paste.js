// The words of the column step, which every paste shares.
const MOST_NAMED = 12;

export const pasteWords = {
  fromClipboard: 'Paste from the clipboard',
  long: 'A long list is pasted',
  clear: 'Clear the list',
  columns: 'Columns',
  column: (number) => `Column ${number}`,
  whatIs: (heading) => `What is in “${heading}”?`,
  unit: 'Unit',
  unused: 'Not used',
  unusedColumns: (names) =>
    `Not used: ${names.slice(0, MOST_NAMED).join(', ')}${names.length > MOST_NAMED ? ` and ${names.length - MOST_NAMED} more` : ''}`,
  headings: 'Headings',
  whichHeadings: 'Which row holds the headings?',
  row: (line) => `Row ${line}`,
  none: 'None',
  noHeadings: 'There are no headings',
  asLastTime: 'Read as last time, since the headings are the same.',
  forget: 'Reset',
  tooWide: (most) => `The table has over ${most} columns. Copy only those that are needed`,
  twoColumns: (first, second) =>
    `The columns "${first}" and "${second}" mean the same. Set one to Not used`,
  secondTable: (line) =>
    `Row ${line} begins another table, with other headings. Paste one table at a time`,
  needs: {
    decimalMark: (number) =>
      `${number} may be ${number.replace(/[.,]/, '')} or ${Number(number.replace(',', '.'))}. Choose the decimal mark`,
    dateOrder: (line, text) =>
      `Line ${line}: in "${text}" the day and the month cannot be told apart. Choose the date order (dateOrder).`,
  },
};

/** The questions that several readers ask, by the option that answers each. */
export const pasteQuestions = {
  decimalMark: {
    label: 'Decimal mark',
    options: [
      { value: '.', label: 'Point: 1,250.5' },
      { value: ',', label: 'Comma: 1.250,5' },
    ],
  },
  dateOrder: {
    label: 'Date order',
    options: [
      { value: 'dmy', label: 'Day first' },
      { value: 'mdy', label: 'Month first' },
      { value: 'ymd', label: 'Year first' },
    ],
  },
};
