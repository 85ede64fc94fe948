// One valid record of every entity that people write, made from the entities' own descriptions.
import { ENTITIES } from '../../domain/entities/index.js';
import { creation, send } from './quickChanges.js';

// Setup comes first and the job next, because entries refer to both.
const rank = ({ setup, belongsTo }) => (setup ? 0 : ({ site: 2, job: 3 }[belongsTo] ?? 1));
export const WRITTEN = [...ENTITIES.values()]
  .filter(({ writers }) => writers)
  .sort((a, b) => rank(a) - rank(b));

const BY_KIND = {
  text: ({ field, words }) => words.slice(0, field.max).trim(),
  lines: ({ words }) => [words],
  number: () => 12.5,
  integer: () => 1,
  boolean: () => false,
  choice: ({ field }) => field.options[0].value,
  reference: ({ field, made }) => made[field.entity].id,
  day: () => '2027-06-30',
  instant: () => '2027-01-04T08:00:00.000Z',
};

// What a field's kind alone cannot supply.
const PARTICULAR = {
  dimension: () => ({
    nominalMm: 12.5,
    tolPlusMm: 0.1,
    tolMinusMm: 0,
    callout: null,
    planFeatureId: null,
    supersedesId: null,
  }),
  planFeature: () => ({ callout: '50 H7', finishCallout: null }),
  heatLoad: () => ({ thermocouples: ['TC1'], abortReason: null }),
  heatBatch: () => ({
    struckReason: null,
    readings: { times: [Date.UTC(2027, 0, 4, 9)], channels: [{ name: 'TC1', values: [412.5] }] },
  }),
  wpsReading: () => ({ ampsA: 140 }),
  dispatchChecklist: ({ words }) => ({ items: [{ label: words, checked: false }] }),
};

/** `made` holds the records made so far, by entity. `words` goes into every free text field. */
export function validPayload(entity, made, words = 'Sample') {
  const wanted = Object.entries(entity.fields).filter(
    ([, { optional, kind }]) => !optional || kind === 'text',
  );
  return {
    ...Object.fromEntries(
      wanted.map(([name, field]) => [name, BY_KIND[field.kind]?.({ field, made, words })]),
    ),
    ...(entity.belongsTo === 'job' && { jobId: made.job.id }),
    ...PARTICULAR[entity.name]?.({ made, words }),
  };
}

/** Makes them all as `supervisor`, and answers with the records by entity. */
export async function fillShop(supervisor, words) {
  const made = {};
  for (const entity of WRITTEN) {
    const change = creation(entity.name, validPayload(entity, made, words));
    [made[entity.name]] = await send(supervisor, change);
  }
  return made;
}
