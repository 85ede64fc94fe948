// Finds a scanned or typed job: on this phone first, and only on a miss from the server.
import { jobKeyOf } from '../../domain/jobNumber.js';
import { jobIdTyped, looksScanned } from '../../domain/qrPayload.js';
import { Refusal } from '../../domain/refusal.js';
import { noJob } from '../../domain/rules/guards.js';
import { ruleWords } from '../../locales/workflow.js';
import { takeAhead } from '../store/inbox.js';

// Someone is standing there with the card in their hand.
const timeout = 5000;

const offline = () => new Refusal(503, 'offline', ruleWords.jobOffline);

async function fromServer(api, { id, number }) {
  if (!id) return api.get('/jobs', { params: { number }, timeout });
  const { cursor, ...job } = await api.get(`/jobs/${id}`, { timeout });
  return { jobs: [job], cursor };
}

// Brings a whole job to the phone, ahead of the pull.
export async function fetchJob({ store, api, sync }, wanted) {
  let answer;
  try {
    answer = await fromServer(api, wanted);
  } catch (error) {
    throw error.status === 404 ? noJob() : offline();
  }
  if (answer.jobs.length === 0) return;
  if (!(await store.connection.write((tx) => takeAhead(tx, answer)))) await sync.run();
}

// Takes { id } or { number }, which may be a whole code from a keyboard-style scanner. Answers
// its card, or throws a Refusal whose message is the one to show.
export async function lookUpCard(shop, { number, id = jobIdTyped(number) }) {
  const cached = () => shop.store.card(id ? { id } : { jobKey: jobKeyOf(number) });
  const fetched = () =>
    id || !looksScanned(number) ? fetchJob(shop, { id, number }).then(cached) : null;
  const card = (await cached()) ?? (await fetched());
  if (!card) throw noJob();
  return card;
}

// Brings a load's readings to the phone. An answer that the pull overtook is asked for again.
export async function fetchLoad({ store, api }, id, triesLeft = 3) {
  const answer = await api.get(`/heat-loads/${id}`);
  if (await store.connection.write((tx) => takeAhead(tx, answer))) return;
  if (triesLeft <= 1) throw offline();
  await fetchLoad({ store, api }, id, triesLeft - 1);
}
