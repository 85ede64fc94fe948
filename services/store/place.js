// How far this phone has come in the server's sequence of changes, and what it knows of that server.
//   since       the cursor at which its rows end
//   aheadFrom   until there is a `since`, the cursor of the first job that was fetched on its own
//   copy        where its fetch of everything has got to; null once that has ended
//   hasActive   whether that fetch has brought Setup and every open job
//   newest      the furthest cursor in any answer. If a restore undoes that, work must be sent again
//   step        the table step of the app that pulled those rows
//   serverStep  the server's table step
//   syncedAt    when a pull last reached the end
import { readCursor } from '../../domain/cursor.js';
import { readValue, writeValue } from './keyValues.js';

export const COPY_START = 'start';

/** For a phone that holds no records. */
export const NOWHERE = {
  since: '',
  aheadFrom: null,
  copy: COPY_START,
  hasActive: false,
  syncedAt: null,
};

export const readPlace = async (tx) => ({
  since: '',
  newest: '',
  copy: COPY_START,
  ...(await readValue(tx, 'place')),
});

export const movePlace = async (tx, values) =>
  writeValue(tx, 'place', { ...(await readPlace(tx)), ...values });

export const earlierOf = (cursor, other) =>
  other && readCursor(other).seq < readCursor(cursor).seq ? other : cursor;

/** For the cursor of an answer that reported no restore. Answers can overtake each other. */
export async function hearOf(tx, cursor, values) {
  const { newest } = await readPlace(tx);
  const overtaken = newest && readCursor(cursor).seq < readCursor(newest).seq;
  await movePlace(tx, { newest: overtaken ? newest : cursor, ...values });
}
