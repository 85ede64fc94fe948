// The hardness of weld metal at one point.
import {
  choiceWords,
  doubtWords,
  entityNames,
  fieldWords as label,
  flagWords,
  problemWords,
} from '../../locales/fields.js';
import { choice, quantity, text, yesOrNo } from '../fields.js';
import { INSPECTORS } from '../roles.js';

// Nothing reads past `most`. Weld metal below `soft` is more likely a number from another scale.
const SCALES = {
  HRC: { soft: 10, most: 80 },
  HB: { soft: 75, most: 1000 },
  HV: { soft: 75, most: 3000 },
};

const onScale = (name, options) => quantity(name, undefined, { most: SCALES.HV.most, ...options });

// Null when there is no limit: such a point has no verdict.
export const isInRange = ({ value, least, most }) =>
  least || most ? value >= (least ?? 0) && value <= (most ?? Infinity) : null;

function offScale({ scale, ...values }, name) {
  const most = SCALES[scale]?.most;
  return values[name] > most && problemWords.atMost(most, scale);
}

export const hardness = {
  name: 'hardness',
  label: entityNames.hardness,
  table: 'hardnessReadings',
  route: 'hardness-readings',
  belongsTo: 'job',
  stage: 'deposition',
  writers: INSPECTORS,
  fields: {
    point: text(label.point),
    value: onScale(label.hardness),
    scale: choice(label.scale, choiceWords.scale),
    least: onScale(label.requiredMin, { optional: true }),
    most: onScale(label.allowedMax, { optional: true }),
  },
  computed: { inRange: yesOrNo(label.inRange) },
  check: (values) => ({
    value: offScale(values, 'value'),
    least:
      offScale(values, 'least') ||
      (values.least > (values.most ?? Infinity) && problemWords.minAboveMax),
    most: offScale(values, 'most'),
  }),
  unlikely: ({ value, scale }) => ({
    value: value < SCALES[scale].soft && doubtWords.soft(value, scale),
  }),
  flagged: (record) => record.inRange === false,
  concern: flagWords.hardness,
  derive: (context, record) => ({ inRange: isInRange(record) }),
};
