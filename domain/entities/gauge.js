// A micrometer, bore gauge or caliper, with its calibration dates.
import { dimensionLabels as own, dimensionProblems } from '../../locales/dimensions.js';
import { fieldWords as label } from '../../locales/fields.js';
import { day, text } from '../fields.js';
import { setupList } from './setup.js';

// A gauge may still be used on its due date.
export const isOverdue = (dueOn, onDay) => onDay > dueOn;

export const gaugeTitle = ({ name, serial }) => (serial ? `${name} (${serial})` : name);

export const gauge = setupList({
  name: 'gauge',
  label: own.gauge,
  table: 'gauges',
  route: 'gauges',
  uniqueBy: 'name',
  fields: {
    name: text(label.name),
    serial: text(own.serial, { optional: true }),
    calibratedOn: day(own.calibratedOn, { optional: true, past: true }),
    dueOn: day(own.dueOn),
  },
  check: ({ calibratedOn, dueOn }) => ({
    dueOn: calibratedOn && dueOn <= calibratedOn && dimensionProblems.dueBeforeCalibration,
  }),
});
