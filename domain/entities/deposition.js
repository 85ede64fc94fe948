// The thickness of weld metal at one point.
import { doubtWords, entityNames, fieldWords as label } from '../../locales/fields.js';
import { quantity, text, yesOrNo } from '../fields.js';
import { INSPECTORS } from '../roles.js';

// Null when there is no minimum: such a point has no verdict.
export const isBelowMinimum = ({ thicknessMm, requiredMinMm }) =>
  typeof requiredMinMm === 'number' ? thicknessMm < requiredMinMm : null;

const most = 1000;
// A dropped decimal mark would pass a thin point.
const TIMES_THE_MINIMUM = 5;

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
    thicknessMm: quantity(label.thickness, 'mm', { most }),
    requiredMinMm: quantity(label.requiredMin, 'mm', { optional: true, most }),
  },
  computed: { belowMinimum: yesOrNo(label.belowMinimum) },
  unlikely: ({ thicknessMm, requiredMinMm }) => ({
    thicknessMm:
      thicknessMm > TIMES_THE_MINIMUM * (requiredMinMm ?? Infinity) &&
      doubtWords.thickness(thicknessMm, requiredMinMm),
  }),
  flagged: (record) => record.belowMinimum === true,
  derive: (context, record) => ({ belowMinimum: isBelowMinimum(record) }),
};
