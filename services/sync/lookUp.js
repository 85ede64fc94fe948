// Finds a scanned or typed job: on this phone first, and only on a miss from the server.
import { jobKeyOf } from '../../domain/jobNumber.js';
import { spellsNumber } from '../../domain/jobSearch.js';
import { jobIdTyped, looksScanned } from '../../domain/qrPayload.js';
import { Refusal } from '../../domain/refusal.js';
import { noJob } from '../../domain/rules/guards.js';
import { ruleWords } from '../../locales/workflow.js';
import { takeAhead } from '../store/inbox.js';
import { readPlace } from '../store/place.js';

// Someone is standing there with the card in their hand.
const timeout = 5000;

const offline = () => new Refusal(503, 'offline', ruleWords.jobOffline);

async function fromServer(api, { id, number }, newest) {
  if (!id) return api.get('/jobs', { params: { number, newest }, timeout });
  const { cursor, reset, ...job } = await api.get(`/jobs/${id}`, { params: { newest }, timeout });
  return { jobs: [job], cursor, reset };
}

// Whether the answer to `ask(newest)` could be taken.
async function fetchAhead({ connection }, ask) {
  const { newest } = await connection.read(readPlace);
  const answer = await ask(newest);
  return connection.write((tx) => takeAhead(tx, answer, newest));
}

// Brings a whole job to the phone, ahead of the pull.
export async function fetchJob({ store, api, sync }, wanted) {
  const ask = (newest) =>
    fromServer(api, wanted, newest).catch((error) => {
      throw error.status === 404 ? noJob() : offline();
    });
  if (!(await fetchAhead(store, ask))) await sync.run();
}

// Two numbers may differ only in their signs. Then it is for the person to choose.
async function cardNumbered(store, number) {
  const card = await store.card({ jobKey: jobKeyOf(number) });
  const alike = card ? [] : await store.listJobs({ search: number, limit: 10 });
  const spelt = alike.filter(({ jobNumber }) => spellsNumber(number, jobNumber));
  return spelt.length === 1 ? store.card({ id: spelt[0].id }) : card;
}

// Takes { id } or { number }, which may be a whole code from a keyboard-style scanner. Answers
// its card, or throws a Refusal whose message is the one to show.
export async function lookUpCard(shop, { number, id = jobIdTyped(number) }) {
  const cached = () => (id ? shop.store.card({ id }) : cardNumbered(shop.store, number));
  const fetched = () =>
    id || !looksScanned(number) ? fetchJob(shop, { id, number }).then(cached) : null;
  const card = (await cached()) ?? (await fetched());
  if (!card) throw noJob();
  return card;
}

// Brings a load's readings to the phone. An answer that the pull overtook is asked for again.
export async function fetchLoad({ store, api }, id, triesLeft = 3) {
  const ask = (newest) => api.get(`/heat-loads/${id}`, { params: { newest } });
  if (await fetchAhead(store, ask)) return;
  if (triesLeft <= 1) throw offline();
  await fetchLoad({ store, api }, id, triesLeft - 1);
}
