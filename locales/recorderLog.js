// Why a pasted recorder log could not be read.
const count = (number) => number.toLocaleString('en-US');

export const logWords = {
  empty: 'There is nothing to read. Copy the rows of the log, then paste them here.',
  tooLong: 'The text is over 10 MB. Paste one firing at a time.',
  tooManyRows: (limit) => `The log has over ${count(limit)} rows. Paste one firing at a time.`,
  tooManyCells: 'The log has too many readings. Paste fewer columns, or one firing at a time.',
  tooWide: (line) => `Line ${line} is too long to be a row of readings.`,
  noTime: (line, text) =>
    `No column holds a time beside readings. Line ${line} reads "${text}". Each row needs a date and time, or a time of day, and a temperature.`,
  noReadings: (line) => `The log has times from line ${line} on, but no temperatures.`,
  badTime: (line, text) => `Line ${line}: "${text}" is not a date and time that exists.`,
  splitDecimals: (line) =>
    `Line ${line} has two numbers for each heading, as if commas both separate cells and mark decimals. Export it with semicolons or tabs.`,
  blankTime: (line) => `Line ${line} has readings but no time.`,
  needsDateOrder: (line, text) =>
    `Line ${line}: in "${text}" the day and the month cannot be told apart. Choose the date order (dateOrder).`,
  needsStartDate: (line) =>
    `Line ${line} has a time of day but no date. Choose the start date (startDate).`,
  needsYear: (line) => `Line ${line} has a date but no year. Choose the start date (startDate).`,
  goesBack: (line, text) =>
    `Line ${line}: "${text}" is hours before the row above it. If it is the afternoon or the next day, add AM and PM or the dates. Otherwise sort the rows.`,
  column: (number) => `Column ${number}`,
};
