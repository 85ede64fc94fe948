// Field labels of furnaces, procedures, loads and readings, and why the rules refuse one.
const cycles = (count) => (count === 1 ? 'cycle' : 'cycles');

export const heatNames = {
  furnace: 'Furnace',
  heatProcedure: 'Heat procedure',
  heatLoad: 'Furnace cycle',
  heatBatch: 'Temperature readings',
};

export const heatLabels = {
  calibrationDue: 'Calibration due',
  unit: 'Unit',
  soakLow: 'Soak, lowest',
  soakHigh: 'Soak, highest',
  soakMin: 'Least soak time',
  cumulativeSoak: 'Broken soak time adds up',
  controlAbove: 'Control rates and spread above',
  maxHeatRate: 'Fastest heating',
  maxCoolRate: 'Fastest cooling',
  maxSpread: 'Largest spread',
  rateWindow: 'Measure rates over',
  maxGap: 'Longest gap between readings',
  procedure: 'Procedure',
  procedureVersion: 'Procedure revision',
  thermocouples: 'Thermocouples',
  leftOut: 'Thermocouples left out',
  abortReason: 'Reason for aborting',
  kind: 'Source',
  readings: 'Readings',
  chart: 'Paper chart',
  chartNumber: 'Chart number',
  chartTemp: 'Actual soak temperature',
  chartSoak: 'Actual soak time',
  chartPeak: 'Highest temperature on the chart',
  chartHeatRate: 'Fastest heating on the chart',
  chartCoolRate: 'Fastest cooling on the chart',
  chartSpread: 'Largest spread on the chart',
  cut: 'Cut off the log',
  lateReason: 'Reason for joining late',
  struckReason: 'Reason for striking out',
};

export const heatChoices = {
  unit: { C: '°C', F: '°F' },
  kind: { typed: 'Typed round', pasted: 'Recorder log', chart: 'Paper chart' },
};

export const heatRuleWords = {
  soakTooLong: (minutes) => `The soak is longer than the cycle, which lasts ${minutes} min`,
  bandReversed: 'Must be above the lowest soak temperature',
  abortNeedsEnd: 'An aborted cycle needs an end',
  badNames: (most) => `Must be from 1 to ${most} different names`,
  badReadings: 'Must be ascending times, with a list of as many values for each thermocouple',
  notATemperature: 'A temperature must be above −200 and at most 4,000',
  noValues: 'Enter at least one reading',
  wrongContent: 'A paper chart has chart figures, and any other source has readings',
  tooManyValues:
    'A cycle holds at most 500,000 temperatures. Choose fewer channels or a shorter span.',
  tooManyChannels: (most) => `A cycle holds at most ${most} thermocouples`,
  tooManyBatches: (most) => `A cycle holds at most ${most} sets of readings`,
  unknownRevision: 'This procedure has no such revision',
  cutNeedsReason: 'A log that is cut while it is hot needs a reason',
  alreadyStruck: 'These readings are already struck out',
  lateNeedsReason: 'This cycle has ended. A job that joins it now needs a reason.',
  leavingNeedsReason: 'This cycle has not passed. Taking a job out of it needs a reason.',
  noReasonGiven: 'No reason was given',
  controlTooHigh: 'Must be below the soak, or no rate or spread would be checked',
  outsideBand: (set, band) => `${set} is outside the procedure’s band, ${band}.`,
  farAboveBand: (set, band) => `${set} is far above what the procedure asks for, ${band}.`,
  controlNeeded: 'Say above what temperature the rates count. With 0, they always do.',
  alreadyInLoad: 'This job is already in the cycle',
  editTheLoad: 'This entry follows its furnace cycle. Change the cycle instead.',
  stillRunning: 'A cycle is still running. Finish or abort it first.',
  concerns: {
    fail: (count) => `${count} failed ${cycles(count)}`,
    unverified: (count) => `${count} ${cycles(count)} not verified`,
    lapsed: (count) => `${count} ${cycles(count)} passed under older rules, but not under today’s`,
    overSet: (count) =>
      `${count} ${cycles(count)} far over the set temperature, with no upper limit`,
    left: (count) => `Taken out of ${count} ${cycles(count)} that had not passed`,
    aborted: (count) => `${count} aborted ${cycles(count)}`,
  },
};
