// Asks whether the server already has what absent people left in the queue. A restore queues their
// last 30 days again, and until sent those would cover newer values and hold up colleagues' work.
import { readCursor } from '../../domain/cursor.js';
import { LIMITS } from '../../domain/limits.js';
import { leftBehind, settleBatch } from '../store/outbox.js';
import { readPlace } from '../store/place.js';

const keyOf = ({ id, resentAt }) => `${id}/${resentAt}`;

/** Answers a function of the link and the ids of those present. It asks about each change once. */
export function createLeftWorkCheck() {
  const asked = new Set();

  return async ({ store, api }, present) => {
    const { read, write } = store.connection;
    const left = (await read((tx) => leftBehind(tx, present))).filter(
      (one) => !asked.has(keyOf(one)),
    );
    while (left.length > 0) {
      const changes = left.splice(0, LIMITS.changesPerBatch);
      const { newest } = await read(readPlace);
      const question = { ids: changes.map(({ id }) => id), newest };
      // The push and the pull that follow meet the same failure or restore, and deal with it.
      const answer = await api.post('/changes/applied', question).catch(() => null);
      if (!answer || answer.reset || !readCursor(answer.cursor)) return;
      const { applied: accepted, cursor } = answer;
      const now = store.clock.latest();
      await write((tx) => settleBatch(tx, { accepted, refused: [], cursor, now }));
      for (const change of changes) asked.add(keyOf(change));
    }
  };
}
