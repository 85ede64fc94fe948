// Why a pasted recorder log could not be read.
const count = (number) => number.toLocaleString('en-US');

export const logWords = {
  empty: 'There is nothing to read. Copy the rows of the log, then paste them here.',
  tooLong: 'The text is over 10 MB. Paste one firing at a time.',
  tooManyRows: (limit) => `The log has over ${count(limit)} rows. Paste one firing at a time.`,
  tooManyCells: 'The log has too many readings. Paste fewer columns, or one firing at a time.',
  tooWide: (line) => `Line ${line} is too long to be a row of readings.`,
  noTime: (line, text) =>
    `No column holds a time beside readings. Line ${line} reads "${text}". If one does, tap it and say so.`,
  noReadings: (line) =>
    `The log has times from line ${line} on, but no temperatures beside them. Each time needs a row of its own.`,
  badTime: (line, text) => `Line ${line}: "${text}" is not a date and time that exists.`,
  badReading: (line, text, heading) =>
    `Line ${line}: "${text}" under ${heading} is not a number. Correct it, or set the column to Not used.`,
  splitDecimals: (line) =>
    `Line ${line} has more numbers than headings, as if commas both separate cells and mark decimals. Export it with semicolons or tabs.`,
  blankTime: (line) => `Line ${line} has readings but no time.`,
  needs: {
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
    `Column ${column} is another time column, and which readings it times is unclear. Set one of them to Not used.`,
  unnamedSensors: (line) =>
    `From line ${line} the rows look like several sensors in turn, but no column says which. Tap the one that does, or export a column for each.`,
  shifted: (line) =>
    `Line ${line} has more or fewer cells than the other rows, and spaces do not show which reading is which. Export it with tabs, semicolons or commas.`,
  shiftedNames: (line) =>
    `Line ${line} leaves a sensor out, and the next one stands in its place. Export a column for each sensor, or delete the row.`,
  otherScale: (line, text) =>
    `Line ${line}: "${text}" is not in plain °C or °F. Export it in one of those, or set the column to Not used.`,
  skippedDay: (line, text) =>
    `Line ${line}: the rows under "${text}" do not run on from those above. Put the date beside the time, or paste each day on its own.`,
  changedUnit: (line) =>
    `The unit changes at line ${line}. Paste the rows in each unit on their own.`,
  goesBack: (line, text) =>
    `Line ${line}: "${text}" is hours before the row above it. If it is the afternoon or the next day, add AM and PM or the dates. Otherwise sort the rows.`,
  sensor: 'Sensor',
};

const TIME_UNITS = [
  { value: 's', label: 'Seconds' },
  { value: 'min', label: 'Minutes' },
  { value: 'h', label: 'Hours' },
  { value: 'ms', label: 'Milliseconds' },
];

export const logRoles = {
  time: { label: 'Date or time' },
  elapsed: { label: 'Time from the start', units: TIME_UNITS },
  reading: {
    label: 'Temperature',
    units: [
      { value: 'C', label: '°C' },
      { value: 'F', label: '°F' },
    ],
  },
  sensor: { label: 'Sensor’s name' },
};

export const logQuestions = {
  elapsedUnit: { label: 'Time is counted in', options: TIME_UNITS },
  faceUnit: {
    label: 'Time is written as',
    options: [
      { value: 'h', label: 'Hours:minutes' },
      { value: 'min', label: 'Min:seconds' },
    ],
  },
};

export const filingWords = {
  passedOver: (many) => (many > 1 ? 'Were these on the part too?' : 'Was this on the part too?'),
  wereOn: (many) => (many > 1 ? 'Yes, tick them' : 'Yes, tick it'),
  wereNotOn: 'No, go on without',
  blanks: (blank) => `${count(blank)} ${blank === 1 ? 'row has' : 'rows have'} no reading`,
  whichTitle: 'Which thermocouples are these?',
  whichHelp: (names) => `The log does not name ${names.join(', ')}.`,
  fileAs: (names) => `Count as ${names.join(', ')}`,
  pairs: (pairs) => pairs.map(([heading, name]) => `${heading} is ${name}`).join(', '),
  keepApart: 'Add as more thermocouples',
  stillWanted: (names) => `${names.join(', ')} will still need readings`,
  clashTitle: (names) => `${names.join(', ')}: other readings for the same time`,
  clashHelp: 'An earlier log covers this time with different temperatures.',
  secondRecorder: 'They are from another recorder',
  same: 'They are the same thermocouples',
  bothCount: 'Both sets of readings will count',
};
