// Actual welding parameters, held against the job's WPS.
import { entityNames, fieldWords as label, problemWords } from '../../locales/fields.js';
import { quantity, whole } from '../fields.js';
import { ROLES } from '../roles.js';
import { outOfRange, rangesOf, WPS_PARAMETERS } from '../wpsRanges.js';

export const wpsReading = {
  name: 'wpsReading',
  label: entityNames.wpsReading,
  table: 'wpsReadings',
  route: 'wps-readings',
  belongsTo: 'job',
  stage: 'wps_readings',
  writers: ROLES,
  fields: {
    layer: whole(label.layer, 1, 99),
    ...Object.fromEntries(
      WPS_PARAMETERS.map(({ name, reading, unit, zero }) => [
        reading,
        quantity(label[name], unit, { optional: true, zero }),
      ]),
    ),
  },
  check: (values) => ({
    ampsA:
      WPS_PARAMETERS.every(({ reading }) => values[reading] === null) && problemWords.noParameter,
  }),
  flagged: (record) => record.outOfRange.length > 0,

  // An edit is judged against the reading's own copy: the WPS may have been revised since.
  async derive(context, record) {
    const { wpsId } = await context.get('job', record.jobId);
    const wps = !record.ranges && wpsId && (await context.get('wps', wpsId));
    const ranges = wps ? rangesOf(wps) : (record.ranges ?? null);
    return { ranges, outOfRange: outOfRange(record, ranges) };
  },
};
