// Taking in what the server sends: a page and its cursor commit together.
import { readCursor } from '../../domain/cursor.js';
import { ENTITIES, JOB_ENTITIES, SITE_ENTITIES } from '../../domain/entities/index.js';
import { EVERYTHING } from './connection.js';
import { QUEUE_TOPIC } from './pending.js';
import { earlierOf, hearOf, movePlace, NOWHERE, readPlace } from './place.js';
import { layAllAgain, underPredictions } from './prediction.js';
import { keysIn, writeRows, writeTable } from './tables.js';

const KEPT_FOR_RESEND_MS = 30 * 24 * 60 * 60 * 1000;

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
        `UPDATE savedChanges SET state = 'done'
         WHERE state = 'sent' AND visibleAt <= ? RETURNING lane`,
        readCursor(page.cursor).seq,
      );
  await takeRows(
    tx,
    page,
    seen.map(({ lane }) => lane),
  );
  const whole = !page.more && !(await readPlace(tx)).copy;
  const caughtUp = whole && { syncedAt: new Date(now).toISOString(), hasActive: true };
  await hearOf(tx, page.head, { since: page.cursor, ...caughtUp });
}

export async function takeCopy(tx, page) {
  await takeRows(tx, page);
  const { since, aheadFrom, hasActive } = await readPlace(tx);
  await hearOf(tx, page.head, {
    // A copy removes nothing, so deletions must be followed from the oldest rows that are here.
    since: since || earlierOf(page.head, aheadFrom),
    copy: page.copy,
    hasActive: hasActive || page.hasActive,
  });
}

/**
 * A job or a load fetched ahead of the pull, by a request that named the cursor `asked`. False if the
 * pull has passed it, or if the server may have been restored.
 */
export async function takeAhead(tx, answer, asked) {
  const { since, newest, aheadFrom } = await readPlace(tx);
  const [theirs, mine] = [answer.cursor, newest].map(readCursor);
  const unchecked = newest !== asked && mine?.epoch !== theirs.epoch;
  if (answer.reset || unchecked || readCursor(since)?.seq > theirs.seq) return false;
  await takeRows(tx, answer);
  await hearOf(tx, answer.cursor, !since && { aheadFrom: earlierOf(answer.cursor, aheadFrom) });
  return true;
}

/** Empties the record tables. The queue and drafts stay. */
export async function forgetRecords(tx) {
  const tables = [...ENTITIES.values()].map(({ table }) => table);
  for (const table of [...tables, 'touches', 'serverCopies'])
    await tx.run(`DELETE FROM "${table}"`);
  await movePlace(tx, NOWHERE);
  tx.changed.add(EVERYTHING);
}

// The server was restored: forget its rows, and queue again all that it may have lost.
export async function startOver(tx, cursor, now) {
  await forgetRecords(tx);
  await tx.run(
    `UPDATE savedChanges SET state = 'queued', tries = 0, resentAt = ? WHERE state != 'review'`,
    now,
  );
  await movePlace(tx, { newest: cursor });
  await layAllAgain(tx);
  tx.changed.add(QUEUE_TOPIC);
}

export const forgetOldChanges = (tx, now) =>
  tx.run(
    `DELETE FROM savedChanges WHERE state = 'done' AND settledAt < ?`,
    now - KEPT_FOR_RESEND_MS,
  );

export const hasSent = async (tx) =>
  (await tx.all(`SELECT 1 FROM savedChanges WHERE state = 'sent' LIMIT 1`)).length > 0;
