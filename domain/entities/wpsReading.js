// Actual welding parameters, held against the job's WPS.
import { entityNames, fieldWords as label, problemWords } from '../../locales/fields.js';
import { quantity, reference, whole } from '../fields.js';
import { ROLES } from '../roles.js';
import { outOfRange, rangesOf, WPS_PARAMETERS } from '../wpsRanges.js';

const unasked = { optional: true, hidden: true };

async function wpsOf(reader, { wpsId, jobId }) {
  const id = wpsId ?? (await reader.get('job', jobId))?.wpsId;
  return id ? reader.get('wps', id) : null;
}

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
      WPS_PARAMETERS.map(({ name, reading, unit, zero, signed }) => [
        reading,
        quantity(label[name], unit, { optional: true, zero, signed }),
      ]),
    ),
    wpsId: reference(label.wps, 'wps', { ...unasked, inactiveToo: true }),
    wpsVersion: whole(label.version, 1, 2 ** 31 - 1, unasked),
  },
  fixed: ['wpsId', 'wpsVersion'],
  check: (values) => ({
    ampsA:
      WPS_PARAMETERS.every(({ reading }) => values[reading] === null) && problemWords.noParameter,
  }),
  flagged: (record) => record.outOfRange.length > 0,

  async asSeen(reader, payload) {
    const wps = await wpsOf(reader, payload);
    return wps && { wpsId: wps.id, wpsVersion: wps.version };
  },

  // An edit is judged against the reading's own copy: the WPS may have been revised since.
  async derive(context, record) {
    const wps = !record.ranges && (await wpsOf(context, record));
    if (!wps) return { outOfRange: outOfRange(record, record.ranges) };
    // An unsent edit may be refused, and its version number then belongs to someone else's.
    context.reliedOn.add(wps.id);
    const seen = wps.revisions?.find(({ version }) => version === record.wpsVersion);
    const { version: wpsVersion, ranges } = seen ?? { ...wps, ranges: rangesOf(wps) };
    return { wpsId: wps.id, wpsVersion, ranges, outOfRange: outOfRange(record, ranges) };
  },
};
