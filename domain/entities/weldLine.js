// One run of weld metal: who laid it, where, and from how much wire.
import {
  doubtWords,
  entityNames,
  fieldWords as label,
  problemWords,
} from '../../locales/fields.js';
import { instant, quantity, reference, text, whole } from '../fields.js';
import { exactDifference } from '../numbers.js';
import { ROLES } from '../roles.js';

// Flux and powder add metal, and spatter and stubs waste it, but neither by this much.
const FURTHEST_RATIO = 3;
// What a coil's scale may not show.
const UNWEIGHED_KG = 1;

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
    layer: whole(label.layer, 1, 99),
    location: text(label.location),
    machineId: reference(label.machine, 'machine'),
    welderId: reference(label.welder, 'welder'),
    weightKg: quantity(label.weight, 'kg'),
    coilStartKg: quantity(label.coilStart, 'kg'),
    coilEndKg: quantity(label.coilEnd, 'kg', { zero: true }),
    loggedAt: instant(label.loggedAt, { optional: true }),
  },
  check: ({ coilStartKg, coilEndKg }) => ({
    coilEndKg: coilEndKg > coilStartKg && problemWords.coil,
  }),
  unlikely: (values) => ({ weightKg: weightDoubt(values) }),
  derive: (context, record) => ({
    consumedKg: exactDifference(record.coilStartKg, record.coilEndKg),
    loggedAt: record.loggedAt ?? record.createdAt,
  }),
};
