// The shapes of the record routes, for checking envelopes and for the API reference.
import { z } from 'zod';
import { readCursor } from '../../domain/cursor.js';
import { idSchema, instantSchema, textSchema } from '../../domain/fields.js';
import { LIMITS } from '../../domain/limits.js';
import { ROLES } from '../../domain/roles.js';
import { ruleWords } from '../../locales/workflow.js';

// An approval lists every unsent change to its stage.
const MOST_AFTER = 4 * LIMITS.entriesPerType;

export const changeId = textSchema().min(1);
// One verdict for the whole list: an error for each of millions of items would exhaust memory.
const isIdList = (ids) =>
  Array.isArray(ids) &&
  ids.length <= MOST_AFTER &&
  ids.every((id) => changeId.safeParse(id).success);
const changeIds = z
  .custom(isIdList, ruleWords.badKey)
  .meta({ type: 'array', items: { type: 'string' }, maxItems: MOST_AFTER });
export const anyObject = z.record(z.string(), z.unknown());
export const since = textSchema().refine((text) => !text || readCursor(text), ruleWords.badCursor);
export const newest = since.optional().describe('The newest cursor in any answer so far');

export const appliedBody = z.object({ ids: changeIds, newest });

const batch = z.object({
  step: z
    .int()
    .optional()
    .describe("The sender's table step. A server that is behind it takes nothing"),
  since: since.optional().describe('The last cursor, so that a restore is noticed before writing'),
  brief: z.boolean().optional().describe('Leave `record` out of the results'),
  changes: z
    .array(
      z.object({
        id: changeId.describe('The idempotency key'),
        entity: z.string(),
        op: z.string().describe('create, update or delete'),
        payload: anyObject,
        after: changeIds.optional(),
        at: instantSchema.optional().describe('When it was recorded'),
        seenAt: instantSchema.optional().describe('The `updatedAt` that an edit was made on'),
        saw: anyObject
          .optional()
          .describe('The values that an action counts on, whatever the version'),
        author: z
          .object({ id: idSchema, role: z.enum(ROLES) })
          .optional()
          .describe('Whose work it is, when a supervisor sends it for them'),
        lapsed: z
          .boolean()
          .optional()
          .describe("Its author's access ended before it could be sent"),
        resent: z.boolean().optional().describe('Sent again after a restore'),
      }),
    )
    .max(LIMITS.changesPerBatch),
});

// Compiled, since it runs for each of 500 changes.
export const batchBody = z.compile(batch);

// For the reference only: the rules check these bodies, so that both doors answer alike.
export function describedBody({ fields }, op, without = []) {
  const shape = Object.entries(fields)
    .filter(([name]) => !without.includes(name))
    .map(([name, { schema, optional, label }]) => {
      const documented = schema.describe(label);
      if (optional) return [name, documented.nullish()];
      return [name, op === 'update' ? documented.optional() : documented];
    });
  const address = op === 'create' ? { id: idSchema.optional() } : { version: z.int() };
  return z.object({ ...address, ...Object.fromEntries(shape) });
}
