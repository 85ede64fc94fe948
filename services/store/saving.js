// One save: run the rules, show their result, and queue the change, in one transaction.
import { dequal } from 'dequal/lite';
import { entityNamed, withoutBulk } from '../../domain/entities/index.js';
import { LIMITS } from '../../domain/limits.js';
import { Refusal } from '../../domain/refusal.js';
import {
  describeChange,
  isDecision,
  isUrgent,
  laneOf,
  targetOf,
} from '../../domain/rules/changes.js';
import { decideChange } from '../../domain/rules/decide.js';
import { ruleWords } from '../../locales/workflow.js';
import { asList, IN_LIST } from './connection.js';
import { queueChange } from './pending.js';
import { storePrediction, touchesOf } from './prediction.js';
import { tableReader } from './tables.js';

// Room in a request for the envelope and the longest `after`.
const MOST_BYTES = LIMITS.bodyBytes - 1024 * 1024;

// The record as the person saw it, or null if that is not known.
async function baseOf(reader, change) {
  if (change.seen?.updatedAt) return change.seen;
  const { entity, id } = targetOf(change);
  const [stored] = await reader.find(entity, { id });
  return stored && stored.version === change.payload.version ? stored : null;
}

// A form hands over every field. Those that were left alone may hold, on the server, a value that
// this phone has yet to fetch. A link that cannot change stays, since it says where the record belongs.
function onlyChanged({ fields, fixed = [] }, payload, base) {
  const isSent = ([name, value]) =>
    !(name in fields) ||
    (fields[name].kind === 'reference' && fixed.includes(name)) ||
    !dequal(value ?? fields[name].blank, base[name] ?? fields[name].blank);
  return Object.fromEntries(Object.entries(payload).filter(isSent));
}

// What goes to the server: { payload, saw }, with the `base` that it was made on.
async function shapeChange(reader, change) {
  const described = describeChange(change);
  let { payload } = change;
  if (!described || change.op === 'delete') return { payload };
  if (change.op === 'create')
    return { payload: { ...payload, ...(await described.asSeen?.(reader, payload, change.at)) } };
  const base = await baseOf(reader, change);
  if (base && !isDecision(change)) payload = onlyChanged(described, payload, base);
  const names = described.countsOn?.(payload);
  const known = names && (base || names.length === 0);
  const saw = known ? Object.fromEntries(names.map((name) => [name, base[name] ?? null])) : null;
  return { payload, saw, base };
}

// An action whose values are the server's own needs none of the unsent changes to its record.
async function standsAlone(tx, target, saw) {
  const [row] = await tx.all('SELECT copy FROM serverCopies WHERE recordId = ?', target.id);
  const copy = JSON.parse(row?.copy ?? null);
  return Object.entries(saw).every(([name, value]) => dequal(copy?.[name] ?? null, value));
}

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

export async function saveChange(tx, author, given) {
  const { id, at, entity, op, seen, senderId = null, lapsed = null } = given;
  const reader = tableReader(tx);
  const { payload, saw, base } = await shapeChange(reader, given);
  const text = JSON.stringify(payload);
  const size = new TextEncoder().encode(text).length;
  if (size > MOST_BYTES) throw new Refusal(413, 'too_large', ruleWords.tooLarge);
  // The rules see exactly what the server will.
  const change = { id, at, entity, op, payload: JSON.parse(text), seenAt: seen?.updatedAt, saw };
  const target = targetOf(change);
  const decision = await decideChange(reader, change, { actor: author });
  if (saw && (await standsAlone(tx, target, saw))) decision.reliedOn.delete(target.id);
  const own = decision.writes.find((write) => write.id === target.id);
  const lane = laneOf(change);
  await queueChange(tx, {
    ...{ id, entity, op, at, lane, size, payload: text, recordId: target.id },
    ...{ authorId: author.id, authorRole: author.role, senderId, lapsed },
    urgent: Number(isUrgent(change)),
    seenAt: own?.before?.updatedAt ?? null,
    saw: saw ? JSON.stringify(saw) : null,
    base: base ? JSON.stringify(withoutBulk(target.entity, base)) : null,
    after: asList(await earlierChanges(tx, decision)),
    patch: JSON.stringify(own ? patchOf(own) : {}),
  });
  // Someone who has looked and decided again has no use for the decision that was refused.
  if (isDecision(change)) {
    const same = `entity = ? AND recordId = ? AND authorId = ?`;
    await tx.run(
      `DELETE FROM savedChanges WHERE state = 'review' AND ${same}`,
      entity,
      target.id,
      author.id,
    );
  }
  await storePrediction(tx, decision.writes, touchesOf({ id, lane }, decision.writes));
  return decision.record;
}
