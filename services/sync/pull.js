// Fetches one page of what changed on the server.
import { readCursor } from '../../domain/cursor.js';
import { readTablePage } from '../../domain/tablePage.js';
import { Unreachable } from '../api/client.js';
import { hasSent, readSince, startOver, takePage } from '../store/inbox.js';

// A page fetched ahead may be older than what was since pushed, so one more pull follows it.
const NEARLY_DONE = 0.99;

async function fetchPage({ api, onUser }, since) {
  const params = { since, form: 'tables' };
  const page = await api.get('/jobs', { params, transformResponse: readTablePage });
  if (!Array.isArray(page.tables) || !readCursor(page.cursor)) throw new Unreachable();
  onUser?.(page.user);
  return { since, page };
}

// The server makes the next page while the phone stores this one.
async function storeAndFetchAhead(link, page, take) {
  const ahead = fetchPage(link, page.cursor).catch(() => null);
  // Lets the request leave first.
  await new Promise((resolve) => setTimeout(resolve));
  try {
    await link.store.giveWay();
    await take();
  } finally {
    link.ahead = await ahead;
  }
}

// Answers the share of the server's changes now held: 1 when there is nothing more to fetch.
export async function pullPage(link) {
  const { store, ahead } = link;
  const { read, write } = store.connection;
  const since = await read(readSince);
  const isAhead = ahead?.since === since;
  link.ahead = null;
  const { page } = isAhead ? ahead : await fetchPage(link, since);
  if (page.reset) {
    await write((tx) => startOver(tx, page.cursor, store.now()));
    return 0;
  }
  const take = () => write((tx) => takePage(tx, page, store.now()), { flush: !page.more });
  if (page.more) {
    await storeAndFetchAhead(link, page, take);
    return readCursor(page.cursor).seq / readCursor(page.head).seq;
  }
  // An idle pull writes nothing to the phone's disk.
  if (page.cursor !== since || (await read(hasSent))) await take();
  return isAhead ? NEARLY_DONE : 1;
}
