// One save: run the rules, show their result, and queue the change, in one transaction.
import { entityNamed } from '../../domain/entities/index.js';
import { LIMITS } from '../../domain/limits.js';
import { Refusal } from '../../domain/refusal.js';
import { decideChange, laneOf, targetOf } from '../../domain/rules/decide.js';
import { conflict } from '../../domain/rules/guards.js';
import { ruleWords } from '../../locales/workflow.js';
import { asList, IN_LIST } from './connection.js';
import { QUEUE_TOPIC } from './pending.js';
import { storePrediction, touchesOf } from './prediction.js';
import { phoneBooks } from './tables.js';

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
    ([name, value]) =>
      !bulky.includes(name) && JSON.stringify(value) !== JSON.stringify(before?.[name] ?? null),
  );
  return Object.fromEntries(changed);
}

// A predicted version can match someone else's edit by chance, so the edit's time is compared too.
async function requireUnchanged(books, target, seen) {
  const current = await books.get(target.entity, target.id);
  if (current && current.updatedAt !== seen.updatedAt) throw conflict(current);
}

export async function saveChange(tx, author, { id, at, entity, op, payload, seen }) {
  const text = JSON.stringify(payload);
  const size = new TextEncoder().encode(text).length;
  if (size > MOST_BYTES) throw new Refusal(413, 'too_large', ruleWords.tooLarge);
  // The rules see exactly what the server will.
  const change = { id, at, entity, op, payload: JSON.parse(text) };
  const target = targetOf(change);
  const books = phoneBooks(tx);
  if (seen) await requireUnchanged(books, target, seen);

  const decision = await decideChange(books, change, { actor: author });
  const own = decision.writes.find((write) => write.id === target.id);
  const lane = laneOf(change);
  await tx.run(
    `INSERT INTO pendingChanges (id, state, entity, op, payload, "after", patch, at, lane, recordId,
       authorId, authorEmail, authorRole, size) VALUES (?, 'queued', ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    ...[id, entity, op, text, asList(await earlierChanges(tx, decision))],
    ...[JSON.stringify(own ? patchOf(own) : {}), at, lane, target.id],
    ...[author.id, author.email, author.role, size],
  );
  await storePrediction(tx, decision.writes, touchesOf({ id, lane }, decision.writes));
  tx.changed.add(QUEUE_TOPIC);
  return decision.record;
}
