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
// Hard-facing reads from about this many HRC, and is seldom this many millimetres thick.
const LIKE_A_HARDNESS = 30;

function thicknessDoubt({ thicknessMm, requiredMinMm }) {
  if (typeof requiredMinMm !== 'number')
    return thicknessMm >= LIKE_A_HARDNESS && doubtWords.likeHardness(thicknessMm);
  return (
    thicknessMm > TIMES_THE_MINIMUM * requiredMinMm &&
    doubtWords.thickness(thicknessMm, requiredMinMm)
  );
}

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
  unlikely: (values) => ({ thicknessMm: thicknessDoubt(values) }),
  flagged: (record) => record.belowMinimum === true,
  derive: (context, record) => ({ belowMinimum: isBelowMinimum(record) }),
};
