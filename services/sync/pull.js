// Fetches one page of what changed on the server.
import { readCursor } from '../../domain/cursor.js';
import { Unreachable } from '../api/client.js';
import { hasSent, readSince, startOver, takePage } from '../store/inbox.js';

// Answers the share of the server's changes now held: 1 when there is nothing more to fetch.
export async function pullPage({ store, api, onUser }) {
  const { read, write } = store.connection;
  const since = await read(readSince);
  const page = await api.get('/jobs', { params: { since } });
  if (!Array.isArray(page.jobs) || !readCursor(page.cursor)) throw new Unreachable();
  onUser?.(page.user);
  if (page.reset) {
    await write((tx) => startOver(tx, page.cursor, store.now()));
    return 0;
  }
  // An idle pull writes nothing to the phone's disk.
  if (page.cursor !== since || (await read(hasSent))) {
    await write((tx) => takePage(tx, page, store.now()));
  }
  return page.more ? readCursor(page.cursor).seq / readCursor(page.head).seq : 1;
}
