// Taking in what the server sends: a page and its cursor commit together.
import { readCursor, writeCursor } from '../../domain/cursor.js';
import { ENTITIES, JOB_ENTITIES, SITE_ENTITIES } from '../../domain/entities/index.js';
import { EVERYTHING } from './connection.js';
import { readValue, writeValue } from './keyValues.js';
import { QUEUE_TOPIC } from './pending.js';
import { underPredictions } from './prediction.js';
import { keysIn, writeRows, writeTable } from './tables.js';

const KEPT_FOR_RESEND_MS = 30 * 24 * 60 * 60 * 1000;

export const readSince = async (tx) => (await readValue(tx, 'cursor')) ?? '';

const startOf = (cursor) => writeCursor({ ...readCursor(cursor), seq: 0 });

// A phone that has not pulled yet must still notice a restore.
export async function adoptEpoch(tx, cursor) {
  if (!(await readSince(tx))) await writeValue(tx, 'cursor', startOf(cursor));
}

// A newer server may send entities that this release has no table for.
const known = (list = []) => list.filter(({ entity }) => ENTITIES.has(entity));

// A pull brings `tables`. A job or a load that is fetched ahead of it comes as records.
function writesIn(page) {
  const writes = known(page.deleted);
  const add = (entity, records = []) => {
    for (const after of records) writes.push({ entity, id: after.id, after });
  };
  add('job', page.jobs);
  for (const job of page.jobs ?? []) {
    for (const { name, table } of JOB_ENTITIES) add(name, job[table]);
  }
  for (const { name, table } of SITE_ENTITIES) add(name, page[table]);
  return writes;
}

function takeRows(tx, page, lanes = []) {
  const [writes, tables] = [writesIn(page), known(page.tables)];
  const ids = () => [
    ...lanes,
    ...writes.concat(tables.flatMap(keysIn)).flatMap(({ id, jobId }) => (jobId ? [id, jobId] : id)),
  ];
  return underPredictions(tx, ids, async () => {
    await writeRows(tx, writes);
    for (const table of tables) await writeTable(tx, table);
  });
}

export async function takePage(tx, page, now) {
  // Only the last page is sure to hold an accepted change's rows: a later edit moves them on.
  const seen = page.more
    ? []
    : await tx.all(
        `UPDATE pendingChanges SET state = 'done'
         WHERE state = 'sent' AND visibleAt <= ? RETURNING lane`,
        readCursor(page.cursor).seq,
      );
  await takeRows(
    tx,
    page,
    seen.map(({ lane }) => lane),
  );
  await writeValue(tx, 'cursor', page.cursor);
  if (!page.more) await writeValue(tx, 'lastSyncAt', new Date(now).toISOString());
}

// Jobs fetched ahead of the pull. False if the pull has passed them, or the epoch has changed.
export async function takeAhead(tx, answer) {
  await adoptEpoch(tx, answer.cursor);
  const [mine, theirs] = [readCursor(await readSince(tx)), readCursor(answer.cursor)];
  if (mine.epoch !== theirs.epoch || mine.seq > theirs.seq) return false;
  await takeRows(tx, answer);
  return true;
}

// The server was restored: forget its rows, and queue again all that it may have lost.
export async function startOver(tx, cursor, now) {
  const tables = [...ENTITIES.values()].map(({ table }) => table);
  for (const table of [...tables, 'touches', 'serverCopies'])
    await tx.run(`DELETE FROM "${table}"`);
  await tx.run(
    `UPDATE pendingChanges SET state = 'queued', tries = 0, resentAt = ? WHERE state != 'review'`,
    now,
  );
  await writeValue(tx, 'cursor', startOf(cursor));
  const queued = await tx.all(`SELECT DISTINCT lane FROM pendingChanges WHERE state = 'queued'`);
  await underPredictions(tx, () => queued.map(({ lane }) => lane));
  tx.changed.add(EVERYTHING).add(QUEUE_TOPIC);
}

export const forgetOldChanges = (tx, now) =>
  tx.run(
    `DELETE FROM pendingChanges WHERE state = 'done' AND settledAt < ?`,
    now - KEPT_FOR_RESEND_MS,
  );

export const hasSent = async (tx) =>
  (await tx.all(`SELECT 1 FROM pendingChanges WHERE state = 'sent' LIMIT 1`)).length > 0;

export const readLastSync = (tx) => readValue(tx, 'lastSyncAt');
