// Fetches one page: of what changed on the server, or of everything, for a phone that lacks it.
import { readCursor } from '../../domain/cursor.js';
import { readTablePage } from '../../domain/tablePage.js';
import { Unreachable } from '../api/client.js';
import { hasSent, startOver, takeCopy, takePage } from '../store/inbox.js';
import { movePlace, readPlace } from '../store/place.js';
import { contact } from './contact.js';

// A page fetched ahead may be older than what was since pushed, so one more pull follows it.
const NEARLY_DONE = 0.99;
// A long copy breaks off this often for what colleagues have just saved.
const NEWS_EVERY_MS = 4000;

async function fetchPage(link, { since, newest, copy }) {
  const params = {
    since,
    form: 'tables',
    ...(newest !== since && { newest }),
    ...(copy && { copy }),
  };
  const page = await contact(link, async () => {
    const answer = await link.api.get('/jobs', { params, transformResponse: readTablePage });
    if (!Array.isArray(answer.tables) || !readCursor(answer.cursor)) throw new Unreachable();
    return answer;
  });
  link.onUser?.(page.user);
  return { since, copy, page };
}

// The server makes the `next` page while the phone stores this one.
async function storeAndFetchAhead(link, next, take) {
  const ahead = next && fetchPage(link, next).catch(() => null);
  // Lets the request leave first.
  await new Promise((resolve) => setTimeout(resolve));
  try {
    await link.store.giveWay();
    await take();
  } finally {
    link.ahead = await ahead;
  }
}

async function storeCopy(link, page, since) {
  async function take() {
    await link.store.connection.write((tx) => takeCopy(tx, page), { flush: false });
    if (page.hasActive) link.onState({ hasActive: true });
  }
  if (!since) link.newsAt = link.ticks();
  const goesOn = page.copy && link.ticks() - link.newsAt < NEWS_EVERY_MS;
  const next = { since: since || page.head, newest: page.head, copy: page.copy };
  await (page.copy ? storeAndFetchAhead(link, goesOn && next, take) : take());
  return (link.share = page.share * NEARLY_DONE);
}

async function storeChanges(link, page, since) {
  const { store } = link;
  const { read, write } = store.connection;
  async function keep(tx) {
    await takePage(tx, page, store.now());
    if (!page.more) await store.clock.keep(tx);
  }
  const take = () => write(keep, { flush: !page.more });
  if (page.more) {
    await storeAndFetchAhead(link, { since: page.cursor, newest: page.head }, take);
    return readCursor(page.cursor).seq / readCursor(page.head).seq;
  }
  link.newsAt = link.ticks();
  // An idle pull writes nothing to the phone's disk.
  const { syncedAt } = await read(readPlace);
  if (page.cursor !== since || !syncedAt || (await read(hasSent))) await take();
  return 1;
}

// Answers the share of the server's records now held: 1 when there is nothing more to fetch.
export async function pullPage(link) {
  const { store, ahead } = link;
  const { read, write } = store.connection;
  const { since, newest, copy } = await read(readPlace);
  // A page that was fetched before later changes were stored would undo them, so `since` must match.
  const isAhead =
    ahead && ahead.since === since && [undefined, copy].includes(ahead.copy) && !ahead.page.reset;
  const wantsNews = since && !(link.ticks() - link.newsAt < NEWS_EVERY_MS);
  link.ahead = null;
  const asked = isAhead
    ? ahead
    : await fetchPage(link, { since, newest, copy: wantsNews ? null : copy });
  const { page } = asked;
  if (page.reset) {
    await write((tx) => startOver(tx, page.head, store.now()));
    link.onState({ hasActive: false });
    return (link.share = 0);
  }
  if ('copy' in page) return storeCopy(link, page, since);
  // Release 0.1.0 answers with changes instead, which from no cursor is everything too.
  if (asked.copy) await write((tx) => movePlace(tx, { copy: null }));
  const share = await storeChanges(link, page, since);
  if ((await read(readPlace)).copy) return link.share ?? 0;
  return share === 1 && isAhead ? NEARLY_DONE : share;
}
