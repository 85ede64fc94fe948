// One request past each stated limit, and some that are as awkward as 10 MB of JSON can be.
import { LIMITS } from '../../domain/limits.js';
import { fillShop } from './everyEntity.js';
import { newJob, newPoint, send } from './quickChanges.js';

export const CAPPED_MEMORY = { NODE_OPTIONS: '--max-old-space-size=256' };

const letters = (count) => 'x'.repeat(count);
const many = (count, make) => Array.from({ length: count }, (_, n) => make(n));
const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

export async function oversizedRequests(boss) {
  const [job, full] = await send(boss, newJob('J-1'), newJob('J-2'));
  const batchFor = ({ id }, size) => many(size, (n) => newPoint(id, `P${n}`));
  for (let n = 0; n < LIMITS.entriesPerType; n += LIMITS.changesPerBatch) {
    await send(boss, ...batchFor(full, LIMITS.changesPerBatch));
  }
  const point = { point: 'P1', thicknessMm: 3 };
  const entries = `/jobs/${job.id}`;
  const change = (parts) => ({ changes: [{ ...newPoint(job.id, 'P1'), ...parts }] });
  const { heatLoad } = await fillShop(boss);
  const log = (channels, rows) => ({
    loadId: heatLoad.id,
    kind: 'pasted',
    readings: {
      times: many(rows, (n) => Date.UTC(2027, 0, 5) + n * 1000),
      channels: many(channels, (n) => ({ name: `TC${n + 1}`, values: many(rows, () => 600) })),
    },
  });
  const email = 'a@shop.example';
  return [
    ['job number', 422, '/jobs', newJob(letters(LIMITS.jobNumber + 1)).payload],
    [
      'short text',
      422,
      `${entries}/depositions`,
      { ...point, point: letters(LIMITS.shortText + 1) },
    ],
    ['remarks', 422, `${entries}/reworks`, { stage: 'dp', reason: letters(LIMITS.remarks + 1) }],
    ['9 MB of text', 422, `${entries}/reworks`, { stage: 'dp', reason: letters(9e6) }],
    ['quantity', 422, `${entries}/depositions`, { ...point, thicknessMm: LIMITS.quantity + 0.001 }],
    ['entries on a job', 422, `/jobs/${full.id}/depositions`, point],
    ['values in a cycle', 422, '/heat-batches', log(10, LIMITS.cycleValues / 10 + 1)],
    ['channels in a cycle', 422, '/heat-batches', log(LIMITS.cycleChannels + 1, 2)],
    ['changes in a batch', 413, '/changes', { changes: batchFor(job, LIMITS.changesPerBatch + 1) }],
    ['request body', 413, '/changes', change({ padding: letters(LIMITS.bodyBytes) })],
    [
      'body before sign-in',
      413,
      '/auth/code',
      { email, padding: letters(LIMITS.signedOutBodyBytes) },
    ],
    ['a million empty changes', 413, '/changes', { changes: many(1e6, () => ({})) }],
    [
      'a million checklist items',
      422,
      `${entries}/dispatch-checklists`,
      { items: many(1e6, () => 0) },
    ],
    ['a million earlier changes', 422, '/changes', change({ after: many(1e6, () => 0) })],
    [
      'four million bad ids',
      422,
      '/changes',
      { changes: many(200, () => change({ after: many(20_000, () => 0) }).changes[0]) },
    ],
    ['deep nesting', 422, `${entries}/depositions`, `{"thicknessMm":3,"point":${nested(1e6)}}`],
  ].map(([name, status, route, body]) => ({
    name,
    status,
    route,
    token: boss.token,
    text: typeof body === 'string' ? body : JSON.stringify(body),
  }));
}

export async function sendOversized({ url }, { route, text, token }) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const reply = await fetch(url + route, { method: 'POST', headers, body: text });
  return {
    status: reply.status,
    connection: reply.headers.get('connection'),
    ...(await reply.json()),
  };
}
