// One measured size, before welding or after final machining.
import Big from 'big.js';
import { choiceWords, entityNames, fieldWords as label } from '../../locales/fields.js';
import { choice, quantity, text } from '../fields.js';
import { ROLES } from '../roles.js';

export const dimension = {
  name: 'dimension',
  label: entityNames.dimension,
  table: 'dimensions',
  route: 'dimensions',
  scope: 'job',
  stages: { pre_machining: { phase: 'pre' }, post_machining: { phase: 'post' } },
  writers: ROLES,
  fields: {
    phase: choice(label.phase, choiceWords.phase),
    feature: text(label.feature),
    nominalMm: quantity(label.nominal, 'mm'),
    tolPlusMm: quantity(label.tolPlus, 'mm', { zero: true }),
    tolMinusMm: quantity(label.tolMinus, 'mm', { zero: true }),
    measuredMm: quantity(label.measured, 'mm'),
  },
  fixed: ['phase'],
  flagged: (record) => record.inTolerance === false,
  derive: (work, { nominalMm, tolPlusMm, tolMinusMm, measuredMm }) => ({
    inTolerance:
      new Big(nominalMm).minus(tolMinusMm).lte(measuredMm) &&
      new Big(nominalMm).plus(tolPlusMm).gte(measuredMm),
  }),
};
