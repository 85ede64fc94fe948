// One save: run the rules, show their result, and queue the change, in one transaction.
import { dequal } from 'dequal/lite';
import { entityNamed } from '../../domain/entities/index.js';
import { LIMITS } from '../../domain/limits.js';
import { Refusal } from '../../domain/refusal.js';
import { decideChange, laneOf, targetOf } from '../../domain/rules/decide.js';
import { ruleWords } from '../../locales/workflow.js';
import { asList, IN_LIST } from './connection.js';
import { queueChange } from './pending.js';
import { storePrediction, touchesOf } from './prediction.js';
import { tableReader } from './tables.js';

// Room in a request for the envelope and the longest `after`.
const MOST_BYTES = LIMITS.bodyBytes - 1024 * 1024;

// Unsent changes that made a record this one uses, or raised a version that it counts on.
async function earlierChanges(tx, { used, reliedOn }) {
  const rows = await tx.all(
    `SELECT changeId FROM touches WHERE recordId ${IN_LIST} AND effect = 'created'
     UNION SELECT changeId FROM touches WHERE recordId ${IN_LIST} AND effect != 'followed'`,
    asList(used),
    asList(reliedOn),
  );
  return rows.map(({ changeId }) => changeId);
}

// What the change does to its own record. The payload already holds any bulky part.
function patchOf({ entity, before, after }) {
  const bulky = before ? [] : (entityNamed(entity).bulky ?? []);
  const changed = Object.entries(after ?? {}).filter(
    ([name, value]) => !bulky.includes(name) && !dequal(value, before?.[name] ?? null),
  );
  return Object.fromEntries(changed);
}

export async function saveChange(tx, author, { id, at, entity, op, payload, seen }) {
  const text = JSON.stringify(payload);
  const size = new TextEncoder().encode(text).length;
  if (size > MOST_BYTES) throw new Refusal(413, 'too_large', ruleWords.tooLarge);
  // The rules see exactly what the server will.
  const change = { id, at, entity, op, payload: JSON.parse(text), seenAt: seen?.updatedAt };
  const target = targetOf(change);
  const decision = await decideChange(tableReader(tx), change, { actor: author });
  const own = decision.writes.find((write) => write.id === target.id);
  const lane = laneOf(change);
  await queueChange(tx, {
    ...{ id, entity, op, at, lane, size, payload: text, recordId: target.id },
    ...{ authorId: author.id, authorRole: author.role, seenAt: own?.before?.updatedAt ?? null },
    after: asList(await earlierChanges(tx, decision)),
    patch: JSON.stringify(own ? patchOf(own) : {}),
  });
  await storePrediction(tx, decision.writes, touchesOf({ id, lane }, decision.writes));
  return decision.record;
}
