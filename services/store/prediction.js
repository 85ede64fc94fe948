// Lays unsent changes over the server's rows, and lifts them off again when those rows change.
// `serverCopies` holds what each predicted row covers; `touches` says which change wrote it.
import { ENTITIES } from '../../domain/entities/index.js';
import { isDecision } from '../../domain/rules/changes.js';
import { startSeries } from '../../domain/rules/decide.js';
import { withSharedReads } from '../../domain/rules/sharedReads.js';
import { WriteBuffer } from '../../domain/rules/WriteBuffer.js';
import { asList, IN_LIST, insertAll } from './connection.js';
import { readChanges, UNDERSTOOD } from './pending.js';
import { tableReader, writeRows } from './tables.js';

function effectOf({ before, after }) {
  if (!before) return 'created';
  return before.version === after?.version ? 'followed' : 'versioned';
}

export const touchesOf = (change, writes) =>
  writes.map((write) => [
    change.id,
    change.lane,
    write.entity,
    write.id,
    write.effect ?? effectOf(write),
  ]);

export async function storePrediction(tx, writes, touches) {
  const copies = writes.map(({ entity, id, before }) => [entity, id, JSON.stringify(before)]);
  // An older copy of the same row is the server's, and stays.
  await insertAll(tx, 'INSERT OR IGNORE', 'serverCopies', ['entity', 'recordId', 'copy'], copies);
  const columns = ['changeId', 'lane', 'entity', 'recordId', 'effect'];
  await insertAll(tx, 'INSERT', 'touches', columns, touches);
  await writeRows(tx, writes);
}

// The rules now refuse this change, or the pull already holds it. Only the server can say which,
// so until it does, what was typed stays on the screen.
async function keepTyped(buffer, change) {
  if (isDecision(change)) return [];
  const { entity, op, recordId: id, payload, patch } = change;
  const stored = await buffer.get(entity, id);
  const draft = new WriteBuffer(buffer);
  if (op === 'delete') await draft.remove(entity, id);
  else if (op === 'update' ? stored : !stored) {
    await draft.put(entity, { ...(op === 'create' && payload), ...patch, id });
  }
  // Whatever version the server has, the next edit builds on this change.
  return draft.writes.map((write) => ({
    ...write,
    effect: op === 'create' ? 'created' : 'versioned',
  }));
}

// The lanes that `ids` (of lanes or records) concern, with every lane that shares a row with those.
async function lanesAround(tx, ids) {
  const links = await tx.all(`
    SELECT lane, recordId FROM touches UNION
    SELECT lane, recordId FROM savedChanges WHERE state IN ('queued', 'sent')`);
  const reached = new Set(links.length > 0 ? ids() : []);
  const lanes = new Set();
  for (let size = -1; size < reached.size;) {
    size = reached.size;
    for (const { lane, recordId } of links) {
      if (!reached.has(lane) && !reached.has(recordId)) continue;
      reached.add(lane).add(recordId);
      lanes.add(lane);
    }
  }
  return lanes;
}

async function lift(tx, lanes) {
  const rows = await tx.all(
    `DELETE FROM serverCopies WHERE recordId IN (SELECT recordId FROM touches WHERE lane ${IN_LIST})
     RETURNING entity, recordId AS id, copy`,
    lanes,
  );
  await tx.run(`DELETE FROM touches WHERE lane ${IN_LIST}`, lanes);
  await writeRows(
    tx,
    rows
      .filter(({ entity }) => ENTITIES.has(entity))
      .map(({ entity, id, copy }) => ({ entity, id, after: JSON.parse(copy) })),
  );
}

// A pull can bring a change's rows before its reply does. They are the server's, and must outlive
// the prediction, although the rules took them for new.
async function withStoredRows(reader, writes) {
  const added = writes.filter(({ before }) => !before);
  const stored = new Map();
  for (const entity of new Set(added.map((write) => write.entity))) {
    const id = added.filter((write) => write.entity === entity).map((write) => write.id);
    for (const row of await reader.find(entity, { id }, { bulky: true })) stored.set(row.id, row);
  }
  return writes.map((write) => ({
    ...write,
    before: write.before ?? stored.get(write.id) ?? null,
  }));
}

async function layAgain(tx, lanes) {
  const where = `state IN ('queued', 'sent') AND lane ${IN_LIST} AND ${UNDERSTOOD}`;
  const changes = await readChanges(tx, { where }, lanes);
  const buffer = new WriteBuffer(withSharedReads(tableReader(tx), changes));
  const touches = [];
  function keep(writes, change) {
    for (const write of writes) buffer.keep(write);
    touches.push(...touchesOf(change, writes));
  }
  const series = startSeries(buffer, keep);
  for (const change of changes) {
    const actor = { id: change.authorId, role: change.authorRole };
    // Between pages a job may lack a stage, or a reading its gauge. Failing here would undo the
    // page, and the next pull would fail on it again. A database fault still does undo it.
    await series
      .decide(change, { actor, replaying: true })
      .catch(async () => keep(await keepTyped(buffer, change), change));
  }
  await series.finish();
  await storePrediction(tx, await withStoredRows(buffer.reader, buffer.writes), touches);
}

// Runs `action` on the server's bare rows, wherever unsent work covers one of `ids()`.
export async function underPredictions(tx, ids, action) {
  const lanes = await lanesAround(tx, ids);
  if (lanes.size > 0) await lift(tx, asList(lanes));
  await action?.();
  if (lanes.size > 0) await layAgain(tx, asList(lanes));
}

export async function layAllAgain(tx) {
  const rows = await tx.all(`SELECT lane FROM savedChanges WHERE state IN ('queued', 'sent')
    UNION SELECT lane FROM touches`);
  await underPredictions(tx, () => rows.map(({ lane }) => lane));
}
