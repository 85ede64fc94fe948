// Why a pasted recorder log could not be read.
const count = (number) => number.toLocaleString('en-US');

export const logWords = {
  empty: 'There is nothing to read. Copy the rows of the log, then paste them here.',
  tooLong: 'The text is over 10 MB. Paste one firing at a time.',
  tooManyRows: (limit) => `The log has over ${count(limit)} rows. Paste one firing at a time.`,
  tooManyCells: 'The log has too many readings. Paste fewer columns, or one firing at a time.',
  tooWide: (line) => `Line ${line} is too long to be a row of readings.`,
  noTime: (line, text) =>
    `No column holds a time beside readings. Line ${line} reads "${text}". Each row needs a temperature and a date and time, a time of day, or a time from the start under a heading such as "Time (s)".`,
  noReadings: (line) =>
    `The log has times from line ${line} on, but no temperatures beside them. Each time needs a row of its own.`,
  badTime: (line, text) => `Line ${line}: "${text}" is not a date and time that exists.`,
  splitDecimals: (line) =>
    `Line ${line} has more numbers than headings, as if commas both separate cells and mark decimals. Export it with semicolons or tabs.`,
  blankTime: (line) => `Line ${line} has readings but no time.`,
  needs: {
    dateOrder: (line, text) =>
      `Line ${line}: in "${text}" the day and the month cannot be told apart. Choose the date order (dateOrder).`,
    startDate: (line) =>
      `Line ${line} has a time of day but no date. Choose the start date (startDate).`,
    year: (line) => `Line ${line} has a date but no year. Choose the start date (startDate).`,
    startAt: (line) =>
      `From line ${line} the log counts time from zero. Choose when its timer was at zero (startAt).`,
    elapsedUnit: (line, text) =>
      `Line ${line}: the log does not say what its time "${text}" is counted in. Choose the unit (elapsedUnit).`,
    faceUnit: (line, text) =>
      `Line ${line}: "${text}" may be hours and minutes, or minutes and seconds. Choose which (faceUnit).`,
  },
  overAYear: (line, text) => `Line ${line}: "${text}" is over a year from the start of the log.`,
  restarts: (line, text) =>
    `Line ${line}: the timer goes back to "${text}". Paste each run on its own, with its own start.`,
  secondTable: (line) =>
    `Line ${line} begins another table, with other headings or the same times again. Paste one table at a time.`,
  oddTimeColumn: (column) =>
    `Column ${column} is another time column, and which readings it times is unclear. Paste each time column with its own readings.`,
  unnamedSensors: (line) =>
    `From line ${line} the rows look like several sensors in turn, but no column says which. Export the sensor's name too, or a column for each.`,
  shifted: (line) =>
    `Line ${line} has more or fewer cells than the other rows, and spaces do not show which reading is which. Export it with tabs, semicolons or commas.`,
  shiftedNames: (line) =>
    `Line ${line} leaves a sensor out, and the next one stands in its place. Export a column for each sensor, or delete the row.`,
  otherScale: (line, text) =>
    `Line ${line}: "${text}" is not in plain °C or °F. Export it in one of those, or leave that column out.`,
  skippedDay: (line, text) =>
    `Line ${line}: the rows under "${text}" do not run on from those above. Put the date beside the time, or paste each day on its own.`,
  changedUnit: (line) =>
    `The unit changes at line ${line}. Paste the rows in each unit on their own.`,
  goesBack: (line, text) =>
    `Line ${line}: "${text}" is hours before the row above it. If it is the afternoon or the next day, add AM and PM or the dates. Otherwise sort the rows.`,
  sensor: 'Sensor',
  column: (number) => `Column ${number}`,
};
