// One save, of any number of changes: run the rules, show their result, and queue the changes.
// Each statement is a trip to SQLite's thread, so they are decided in memory and written together.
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
import { withSharedReads } from '../../domain/rules/sharedReads.js';
import { WriteBuffer } from '../../domain/rules/WriteBuffer.js';
import { ruleWords } from '../../locales/workflow.js';
import { asList, IN_LIST } from './connection.js';
import { earlierChanges } from './earlierChanges.js';
import { queueChanges } from './pending.js';
import { storePrediction, touchesOf } from './prediction.js';
import { tableReader } from './tables.js';

// Room in a request for the envelope and the longest `after`.
const MOST_BYTES = LIMITS.bodyBytes - 1024 * 1024;
// Roughly how much of a long save has passed by then. The commit is the rest.
const [DECIDING, STORED] = [0.6, 0.9];

// The record as the person saw it, or null if that is not known.
async function baseOf(reader, change) {
  if (change.seen?.updatedAt) return change.seen;
  const { entity, id } = targetOf(change);
  const stored = await reader.get(entity, id);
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

// What the change does to its own record. The payload already holds any bulky part.
function patchOf({ entity, before, after }) {
  const bulky = before ? [] : (entityNamed(entity).bulky ?? []);
  const changed = Object.entries(after ?? {}).filter(
    ([name, value]) => !bulky.includes(name) && !dequal(value, before?.[name] ?? null),
  );
  return Object.fromEntries(changed);
}

async function decide(buffer, author, given) {
  const { id, at, entity, op, seen, senderId = null, lapsed = null } = given;
  const { payload, saw, base } = await shapeChange(buffer, given);
  const text = JSON.stringify(payload);
  const size = new TextEncoder().encode(text).length;
  if (size > MOST_BYTES) throw new Refusal(413, 'too_large', ruleWords.tooLarge);
  // The rules see exactly what the server will.
  const change = { id, at, entity, op, payload: JSON.parse(text), seenAt: seen?.updatedAt, saw };
  const target = targetOf(change);
  const { writes, ...decision } = await decideChange(buffer, change, { actor: author });
  for (const write of writes) buffer.keep(write);
  const own = writes.find((write) => write.id === target.id);
  const row = {
    ...{ id, entity, op, at, lane: laneOf(change), size, payload: text, recordId: target.id },
    ...{ authorId: author.id, authorRole: author.role, senderId, lapsed },
    urgent: Number(isUrgent(change)),
    seenAt: own?.before?.updatedAt ?? null,
    saw: saw ? JSON.stringify(saw) : null,
    base: base ? JSON.stringify(withoutBulk(target.entity, base)) : null,
    patch: JSON.stringify(own ? patchOf(own) : {}),
  };
  return { ...decision, row, saw, touches: touchesOf(row, writes) };
}

// Someone who has looked and decided again has no use for the decision that was refused.
async function dropRefusedDecisions(tx, author, rows) {
  const decided = rows.filter(isDecision).map(({ entity, recordId }) => `${entity}/${recordId}`);
  if (decided.length === 0) return;
  const same = `authorId = ? AND entity || '/' || recordId ${IN_LIST}`;
  await tx.run(
    `DELETE FROM savedChanges WHERE state = 'review' AND ${same}`,
    author.id,
    asList(decided),
  );
}

/**
 * Answers each change's record. A Refusal is thrown before anything is written. `onProgress` is
 * given the share that is done, and is awaited, so that it can let the screen draw.
 */
export async function saveChanges(tx, author, changes, onProgress) {
  if (changes.length === 0) return [];
  const buffer = new WriteBuffer(withSharedReads(tableReader(tx), changes));
  const decided = [];
  for (const change of changes) {
    decided.push(await decide(buffer, author, change));
    await onProgress?.((DECIDING * decided.length) / changes.length);
  }
  const earlier = await earlierChanges(tx, decided, buffer.writes);
  const rows = decided.map(({ row }, n) => ({ ...row, after: asList(earlier[n]) }));
  await queueChanges(tx, rows);
  await dropRefusedDecisions(tx, author, rows);
  await storePrediction(
    tx,
    buffer.writes,
    decided.flatMap(({ touches }) => touches),
  );
  await onProgress?.(STORED);
  return decided.map(({ record }) => record);
}

export const saveChange = async (tx, author, change) =>
  (await saveChanges(tx, author, [change]))[0];
