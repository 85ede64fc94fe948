// The thickness of weld metal at one point.
import { entityNames, fieldWords as label } from '../../locales/fields.js';
import { quantity, text } from '../fields.js';
import { INSPECTORS } from '../roles.js';

// Null when there is no minimum: such a point has no verdict.
export const isBelowMinimum = ({ thicknessMm, requiredMinMm }) =>
  typeof requiredMinMm === 'number' ? thicknessMm < requiredMinMm : null;

export const deposition = {
  name: 'deposition',
  label: entityNames.deposition,
  table: 'depositions',
  route: 'depositions',
  belongsTo: 'job',
  stage: 'deposition',
  writers: INSPECTORS,
  fields: {
    point: text(label.point),
    thicknessMm: quantity(label.thickness, 'mm'),
    requiredMinMm: quantity(label.requiredMin, 'mm', { optional: true }),
  },
  flagged: (record) => record.belowMinimum === true,
  derive: (context, record) => ({ belowMinimum: isBelowMinimum(record) }),
};
