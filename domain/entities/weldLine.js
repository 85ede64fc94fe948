// One run of weld metal: who laid it, where, and from how much wire.
import {
  doubtWords,
  entityNames,
  fieldWords as label,
  flagWords,
  problemWords,
} from '../../locales/fields.js';
import { day, instant, quantity, reference, text, whole, yesOrNo } from '../fields.js';
import { exactDifference } from '../numbers.js';
import { judgeWelder } from '../qualification.js';
import { ROLES } from '../roles.js';

export const LAST_LAYER = 99;
// Flux and powder add metal, and spatter and stubs waste it, but neither by this much.
const FURTHEST_RATIO = 3;
// What a coil's scale may not show.
const UNWEIGHED_KG = 1;
const FURTHEST_ZONE_MIN = 14 * 60;

const pin = { optional: true, hidden: true, pin: true };

function weightDoubt({ weightKg, coilStartKg, coilEndKg }) {
  const wireKg = exactDifference(coilStartKg, coilEndKg);
  const [less, more] = [Math.min(weightKg, wireKg), Math.max(weightKg, wireKg)];
  return more > FURTHEST_RATIO * less + UNWEIGHED_KG && doubtWords.fromWire(weightKg, wireKg);
}

export const weldLine = {
  name: 'weldLine',
  label: entityNames.weldLine,
  table: 'weldLines',
  route: 'weld-lines',
  belongsTo: 'job',
  stage: 'welding_line',
  writers: ROLES,
  fields: {
    layer: whole(label.layer, 1, LAST_LAYER),
    location: text(label.location),
    machineId: reference(label.machine, 'machine'),
    welderId: reference(label.welder, 'welder'),
    consumableId: reference(label.wire, 'consumable', { optional: true }),
    fluxId: reference(label.flux, 'consumable', { optional: true }),
    weightKg: quantity(label.weight, 'kg'),
    coilStartKg: quantity(label.coilStart, 'kg'),
    coilEndKg: quantity(label.coilEnd, 'kg', { zero: true }),
    loggedAt: instant(label.loggedAt, { optional: true }),
    utcOffsetMin: whole(label.utcOffset, -FURTHEST_ZONE_MIN, FURTHEST_ZONE_MIN, pin),
    welderQualifiedUntil: day(label.qualifiedUntil, pin),
  },
  computed: {
    consumedKg: quantity(label.consumed, 'kg'),
    welderLapsed: yesOrNo(label.welderLapsed),
  },
  check: ({ coilStartKg, coilEndKg }) => ({
    coilEndKg: coilEndKg > coilStartKg && problemWords.coil,
  }),
  unlikely: (values) => ({
    weightKg: weightDoubt(values),
    fluxId: values.fluxId && values.fluxId === values.consumableId && doubtWords.wireAsFlux,
  }),
  flagged: (record) => record.welderLapsed === true,
  concern: flagWords.welderLapsed,

  asSeen: async (reader, { welderId }, at) => ({
    utcOffsetMin: 0 - new Date(at).getTimezoneOffset(),
    welderQualifiedUntil: (await reader.get('welder', welderId))?.qualifiedUntil ?? null,
  }),

  async derive(context, record, before, payload) {
    const loggedAt = record.loggedAt ?? record.createdAt;
    return {
      consumedKg: exactDifference(record.coilStartKg, record.coilEndKg),
      loggedAt,
      ...(await judgeWelder(context, { ...record, loggedAt }, before, payload)),
    };
  },
};
