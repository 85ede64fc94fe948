// One heating cycle of a job.
import { isAfter } from 'date-fns/isAfter';
import {
  choiceWords,
  entityNames,
  fieldWords as label,
  problemWords,
} from '../../locales/fields.js';
import { choice, instant, quantity, whole } from '../fields.js';
import { LIMITS } from '../limits.js';
import { INSPECTORS } from '../roles.js';

export const heatTreatment = {
  name: 'heatTreatment',
  label: entityNames.heatTreatment,
  table: 'heatTreatments',
  route: 'heat-treatments',
  scope: 'job',
  stage: 'heat_treatment',
  writers: INSPECTORS,
  fields: {
    cycle: choice(label.cycle, choiceWords.cycle),
    setTempC: quantity(label.setTemp, '°C'),
    soakMin: whole(label.soak, 1, LIMITS.quantity, { unit: 'min' }),
    startAt: instant(label.startAt),
    endAt: instant(label.endAt, { optional: true }),
  },
  check: ({ startAt, endAt }) => ({
    endAt: startAt && endAt && !isAfter(endAt, startAt) && problemWords.endBeforeStart,
  }),
};
