// The SQL of the Jobs list: which jobs a filter shows, their orders, and how each one stands.
// A test is [sql, ...values].
import { weekFrom } from '../../domain/dueDate.js';
import { wordsOf } from '../../domain/jobSearch.js';
import { STAGES } from '../../domain/stages.js';
import { STATUSES } from '../../domain/status.js';

// As the indexes have it. It leads them, so active jobs are read without passing a closed one.
const CLOSED = `(status IN ('dispatched', 'cancelled'))`;
export const [IS_ACTIVE, IS_CLOSED] = [[`${CLOSED} = 0`], [`${CLOSED} = 1`]];

const MARKED = 'stages INDEXED BY stages_marked WHERE readyAt IS NOT NULL';

/** The filters that are not a status. Each holds only active jobs. */
export const CONDITIONS = {
  waiting: () => [`id IN (SELECT jobId FROM ${MARKED})`],
  overdue: (today) => ['dueDate < ?', today],
  week: (today) => ['dueDate BETWEEN ? AND ?', today, weekFrom(today)],
  running: () => [`id IN (SELECT jobId FROM heatTreatments WHERE verdict = 'running')`],
};

// A word holds only letters and digits, so it needs no escaping.
export const searchTests = (search = '') =>
  wordsOf(search).map((spellings) => [
    `(${spellings.map(() => 'searchText GLOB ?').join(' OR ')})`,
    ...spellings.map((spelling) => `*${spelling}*`),
  ]);

export const allOf = (tests, joint = 'AND') => [
  tests.map(([sql]) => sql).join(` ${joint} `),
  ...tests.flatMap(([, ...values]) => values),
];

const placeIn = (names, value) => `instr('${names}', ${value})`;

// Time at stage and the reason for a hold are read from the history, which every job already has.
// A job comes to its stage when that or an earlier one is decided, or when its rework is closed.
const AT_STAGE_SINCE = `coalesce(
  CASE currentStage
    WHEN 'rework' THEN (SELECT min(createdAt) FROM reworks WHERE jobId = jobs.id AND NOT closed)
    ELSE (SELECT max(at) FROM history WHERE jobId = jobs.id AND action = 'stage_changed'
      AND (detail ->> 'fromState' = 'rejected'
        OR ${placeIn(STAGES, `detail ->> 'stage'`)} <= ${placeIn(STAGES, 'currentStage')}))
  END, createdAt)`;

// A second hold that gives no reason leaves the first one's standing.
const HELD_FOR = `(SELECT detail ->> 'note' FROM history
  WHERE jobId = jobs.id AND toStatus = 'on_hold'
    AND (fromStatus != 'on_hold' OR detail ->> 'note' IS NOT NULL)
  ORDER BY position DESC LIMIT 1)`;

export const STANDING = `
  iif(${CLOSED}, NULL, ${AT_STAGE_SINCE}) AS atStageSince,
  iif(status = 'on_hold', ${HELD_FOR}, NULL) AS heldFor,
  (SELECT group_concat(stage) FROM ${MARKED} AND jobId = jobs.id AND NOT ${CLOSED}) AS waiting`;

const asText = (name) => [`nullif(${name}, '') COLLATE NOCASE`];
// J-9 comes before J-10.
const asNumbered = (name) => [
  `rtrim(nullif(${name}, ''), '0123456789') COLLATE NOCASE`,
  `length(${name})`,
  name,
];

const ORDERS = {
  createdAt: ['createdAt'],
  dueDate: ['dueDate'],
  jobNumber: asNumbered('jobKey'),
  serialNumber: asNumbered('serialNumber'),
  partDescription: asText('partDescription'),
  customer: asText('customer'),
  customerRef: asText('customerRef'),
  drawing: asText('drawing'),
  currentStage: [placeIn(STAGES, 'currentStage')],
  status: [placeIn(STATUSES, 'status')],
  atStageSince: [`iif(${CLOSED}, createdAt, ${AT_STAGE_SINCE})`],
  readyAt: [`(SELECT min(readyAt) FROM ${MARKED} AND jobId = jobs.id)`],
};

/** Blanks come last either way. Ties go by age, so that rows keep their places. */
export function orderBy({ by, down }) {
  const terms = ORDERS[by].map((term) => `${term} ${down ? 'DESC' : 'NULLS LAST'}`);
  return (by === 'createdAt' ? terms : [...terms, 'createdAt']).join(', ');
}
