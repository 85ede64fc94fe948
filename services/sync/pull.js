// Fetches one page of what changed on the server.
import { readCursor } from '../../domain/cursor.js';
import { readTablePage } from '../../domain/tablePage.js';
import { Unreachable } from '../api/client.js';
import { hasSent, startOver, takePage } from '../store/inbox.js';
import { readPlace } from '../store/place.js';
import { contact } from './contact.js';

// A page fetched ahead may be older than what was since pushed, so one more pull follows it.
const NEARLY_DONE = 0.99;

async function fetchPage(link, since, newest) {
  const params = { since, form: 'tables', ...(newest !== since && { newest }) };
  const page = await contact(link, async () => {
    const answer = await link.api.get('/jobs', { params, transformResponse: readTablePage });
    if (!Array.isArray(answer.tables) || !readCursor(answer.cursor)) throw new Unreachable();
    return answer;
  });
  link.onUser?.(page.user);
  return { since, page };
}

// The server makes the next page while the phone stores this one.
async function storeAndFetchAhead(link, page, take) {
  const ahead = fetchPage(link, page.cursor, page.head).catch(() => null);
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
  const { since, newest } = await read(readPlace);
  const isAhead = ahead?.since === since && !ahead.page.reset;
  link.ahead = null;
  const { page } = isAhead ? ahead : await fetchPage(link, since, newest);
  if (page.reset) {
    await write((tx) => startOver(tx, page.head, store.now()));
    return 0;
  }
  async function keep(tx) {
    await takePage(tx, page, store.now());
    if (!page.more) await store.clock.keep(tx);
  }
  const take = () => write(keep, { flush: !page.more });
  if (page.more) {
    await storeAndFetchAhead(link, page, take);
    return readCursor(page.cursor).seq / readCursor(page.head).seq;
  }
  // An idle pull writes nothing to the phone's disk.
  if (page.cursor !== since || (await read(hasSent))) await take();
  return isAhead ? NEARLY_DONE : 1;
}
