// Actual welding parameters, held against the WPS that the reading names, or else the job's.
import { entityNames, fieldWords as label, problemWords } from '../../locales/fields.js';
import { lines, quantity, reference, whole } from '../fields.js';
import { ROLES } from '../roles.js';
import { HEAT_INPUT, judgeReading, rangesOf, READ_PARAMETERS } from '../wpsRanges.js';
import { LAST_LAYER } from './weldLine.js';

async function wpsOf(reader, { wpsId, jobId }) {
  const id = wpsId ?? (await reader.get('job', jobId))?.wpsId;
  return id ? reader.get('wps', id) : null;
}

// An edit is judged against the reading's own copy, since the WPS may have been revised, unless it
// names another WPS.
async function copyOfWps(context, record, before) {
  if (before?.ranges && record.wpsId === before.wpsId) {
    return { wpsVersion: before.wpsVersion, ranges: before.ranges };
  }
  const wps = await wpsOf(context, record);
  if (!wps) return { wpsVersion: null, ranges: null };
  // An unsent edit may be refused, and its version number then belongs to someone else's.
  context.reliedOn.add(wps.id);
  const seen = !before && wps.revisions?.find(({ version }) => version === record.wpsVersion);
  const { version: wpsVersion, ranges } = seen || { ...wps, ranges: rangesOf(wps) };
  return { wpsId: wps.id, wpsVersion, ranges };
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
    layer: whole(label.layer, 1, LAST_LAYER),
    wpsId: reference(label.wps, 'wps', { optional: true, inactiveToo: true }),
    ...Object.fromEntries(
      READ_PARAMETERS.map(({ name, reading, unit, zero, signed }) => [
        reading,
        quantity(label[name], unit, { optional: true, zero, signed }),
      ]),
    ),
    wpsVersion: whole(label.version, 1, 2 ** 31 - 1, { optional: true, hidden: true, pin: true }),
  },
  computed: {
    heatInputKjMm: quantity(label.heatInput, HEAT_INPUT.unit),
    outOfRange: lines(label.outOfRange),
  },
  check: (values) => ({
    ampsA:
      READ_PARAMETERS.every(({ reading }) => values[reading] === null) && problemWords.noParameter,
  }),
  flagged: (record) => record.outOfRange.length > 0,

  async asSeen(reader, payload) {
    const wps = await wpsOf(reader, payload);
    return wps && { wpsId: wps.id, wpsVersion: payload.wpsVersion ?? wps.version };
  },

  async derive(context, record, before) {
    const copy = await copyOfWps(context, record, before);
    return { ...copy, ...judgeReading(record, copy.ranges) };
  },
};
