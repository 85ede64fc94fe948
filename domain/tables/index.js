// The record tables, as numbered steps that the phone's and the server's migrations both apply.
// A step may `create` tables, `add` columns to them, and list `indexes` as [table, ...columns].
// Every table also gets an `id`, and an index on `jobId` if it has one.
import { jobCardTables } from './001-jobCard.js';
import { dimensionTables } from './002-dimensions.js';
import { heatTables } from './003-heat.js';
import { jobSearchStep } from './004-jobSearch.js';
import { safeSyncStep } from './005-safeSync.js';
import { heatProofStep } from './006-heatProof.js';
import { readingMarksStep } from './007-readingMarks.js';
import { ordersStep } from './008-orders.js';
import { boardStep } from './009-board.js';
import { traceabilityStep } from './010-traceability.js';
import { stageTimeStep } from './011-stageTime.js';

export const TABLE_STEPS = [
  jobCardTables,
  dimensionTables,
  heatTables,
  jobSearchStep,
  safeSyncStep,
  heatProofStep,
  readingMarksStep,
  ordersStep,
  boardStep,
  traceabilityStep,
  stageTimeStep,
];

// Phone and server tell each other this, since they are upgraded on different days.
export const TABLE_STEP = TABLE_STEPS.length;

const columns = {};
for (const step of TABLE_STEPS) {
  for (const [table, added] of Object.entries({ ...step.create, ...step.add })) {
    columns[table] = { id: 'text', ...columns[table], ...added };
  }
}

export const columnsOf = (table) => columns[table];

export const indexesOf = (step) => [
  ...Object.entries(step.create ?? {})
    .filter(([, created]) => 'jobId' in created)
    .map(([table]) => [table, 'jobId']),
  ...(step.indexes ?? []),
];
