// What the record routes answer, for the API reference. Nothing is checked against these.
import { z } from 'zod';
import {
  entityNamed,
  JOB_ENTITIES,
  SETUP_ENTITIES,
  SITE_ENTITIES,
} from '../../domain/entities/index.js';
import { columnsOf } from '../../domain/tables/index.js';

const BY_TYPE = {
  text: z.string(),
  integer: z.int(),
  number: z.number(),
  boolean: z.boolean(),
  json: z.unknown(),
};

export function recordAnswer(entity) {
  const columns = Object.entries(columnsOf(entityNamed(entity).table));
  const shape = Object.fromEntries(columns.map(([name, type]) => [name, BY_TYPE[type].nullish()]));
  return z.object({ ...shape, id: z.string() });
}

const listsOf = (entities) =>
  Object.fromEntries(entities.map(({ name, table }) => [table, z.array(recordAnswer(name))]));

const job = recordAnswer('job').extend(listsOf(JOB_ENTITIES));
const cursor = z.string();
const reset = z.boolean().optional().describe('The server was restored since the cursor given');
const about = {
  step: z.int().describe("The server's table step"),
  now: z.string().describe("The server's time"),
};

export const wholeJobAnswer = job.extend({ cursor, reset });

export const setupAnswer = z.object(listsOf(SETUP_ENTITIES));

export const pageAnswer = z
  .looseObject({
    jobs: z.array(job),
    deleted: z.array(
      z.object({ entity: z.string(), id: z.string(), jobId: z.string().nullable() }),
    ),
    ...listsOf(SITE_ENTITIES),
    tables: z.array(
      z.object({
        entity: z.string(),
        columns: z.array(z.string()),
        rows: z.array(z.array(z.union([z.string(), z.number(), z.null()]))),
      }),
    ),
    cursor,
    more: z.boolean(),
    copy: z.string().nullable(),
    reset,
    ...about,
  })
  .partial()
  .required({ cursor: true });

const result = z.looseObject({
  id: z.string(),
  status: z.int().describe('What the change’s own route would answer'),
  record: z.looseObject({ id: z.string() }).optional(),
  code: z.string().optional(),
  message: z.string().optional(),
});

export const appliedAnswer = z.object({ applied: z.array(z.string()), cursor, reset });

export const batchAnswer = z.object({ results: z.array(result), cursor, reset, ...about });
