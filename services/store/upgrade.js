// Makes a store that another release has used fit for this one.
import { TABLE_STEP } from '../../domain/tables/index.js';
import { readValue, writeValue } from './keyValues.js';
import { COPY_START, movePlace, readPlace } from './place.js';
import { layAllAgain } from './prediction.js';

// No server knows this cursor, so a 0.1.0 app that gets the store back starts from nothing.
const HANDED_OVER = 'handed-over.0';
const FIRST_QUEUE = `id, state, entity, op, "after", at, tries, lane, recordId, authorId, authorRole,
  size, code, message, visibleAt, settledAt, resentAt, seenAt, patch, payload`;

async function takeOverFirstRelease(tx) {
  const cursor = await readValue(tx, 'cursor');
  const [queued] = await tx.all('SELECT 1 FROM pendingChanges LIMIT 1');
  if (cursor === HANDED_OVER && !queued) return;
  // Its cursor does not cover these, so only sending them again shows that the server still has them.
  await tx.run(`UPDATE pendingChanges SET state = 'queued' WHERE state = 'sent'`);
  await tx.run(`INSERT OR IGNORE INTO savedChanges (${FIRST_QUEUE})
    SELECT ${FIRST_QUEUE} FROM pendingChanges ORDER BY position`);
  await tx.run('DELETE FROM pendingChanges');
  await writeValue(tx, 'cursor', HANDED_OVER);
  // After a rollback, the older mark is the one that shows what the server has lost.
  const { newest } = await readPlace(tx);
  const heard = cursor === HANDED_OVER ? '' : (cursor ?? '');
  await movePlace(tx, {
    since: heard,
    newest: newest || heard,
    syncedAt: await readValue(tx, 'lastSyncAt'),
    step: null,
    serverStep: null,
  });
}

export async function upgradeStore(tx) {
  await takeOverFirstRelease(tx);
  const { step } = await readPlace(tx);
  if (step === TABLE_STEP) return;
  // An older app passed over the tables and columns that it did not know. Its rows stay in use
  // while they are all fetched again.
  await movePlace(tx, { step: TABLE_STEP, ...(!(step > TABLE_STEP) && { copy: COPY_START }) });
  await layAllAgain(tx);
}
