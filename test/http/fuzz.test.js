// Seeded fuzzing: valid requests with parts swapped for anything at all never cause a fault.
// FUZZ_RUNS and FUZZ_SEED make a longer or a different run.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { fillShop, validPayload, WRITTEN } from '../support/everyEntity.js';
import { creation } from '../support/quickChanges.js';
import { entityOfRoute, openListedShop, requestFor, withJobAndUser } from '../support/routeWalk.js';

const RUNS = {
  numRuns: Number(process.env.FUZZ_RUNS ?? 1200),
  seed: Number(process.env.FUZZ_SEED ?? 7),
  endOnFailure: true,
};
const RUNS_PER_JOB = 60;

const AWKWARD = [
  ...[
    null,
    true,
    0,
    -0,
    -1,
    0.5,
    1e-320,
    1e21,
    1e308,
    2 ** 31,
    2 ** 53,
    [],
    {},
    [[]],
    [null],
    [{}],
  ],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\uD800',
    '1',
    'NaN',
    'x'.repeat(3000),
    '__proto__',
    'constructor',
    'toString',
  ],
  ...['0000-01-01', '0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59', '2027-02-30'],
  ...[
    { toString: 1, valueOf: 1 },
    { length: 1e9 },
    { id: {} },
    'done',
    'dispatched',
    'delete',
    'update',
  ],
];
const anything = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  { weight: 1, arbitrary: fc.double({ noNaN: true, noDefaultInfinity: true }) },
);
const pick = fc.noBias(fc.nat());
const swaps = fc.array(fc.tuple(pick, anything), { minLength: 1, maxLength: 3 });

function placesIn(value) {
  if (value === null || typeof value !== 'object') return [];
  return Object.keys(value).flatMap((key) => [[value, key], ...placesIn(value[key])]);
}

function spoil(body, wanted) {
  const holder = { body: structuredClone(body) };
  for (const [n, value] of wanted) {
    const places = placesIn(holder);
    const [parent, key] = places[n % places.length];
    parent[key] = structuredClone(value);
  }
  return holder.body;
}

// Optional fields are present, as null, so that they get their turn.
const withEveryField = (entity, body) => ({
  ...Object.fromEntries(['decimals', ...Object.keys(entity.fields)].map((name) => [name, null])),
  ...body,
});

/** Runs `request(made, routes, ...generated)` many times, on a job that is renewed as it wears. */
async function fuzz(t, arbitraries, request) {
  const shop = await openListedShop(t);
  const boss = await shop.signIn('boss@shop.example');
  const statuses = new Set();
  let [made, runs] = [null, 0];
  const property = fc.asyncProperty(...arbitraries, async (...generated) => {
    if (runs++ % RUNS_PER_JOB === 0)
      made = await withJobAndUser(boss, await fillShop(boss, randomUUID()));
    const [method, url, body] = request(made, shop.routes, ...generated);
    const headers = body === undefined ? {} : { 'content-type': 'application/json' };
    const reply = await boss.call(method, url, JSON.stringify(body), { headers });
    statuses.add(reply.body.results?.[0]?.status ?? reply.status);
    assert.ok(reply.status < 500, `${method} ${url} ${JSON.stringify(body)}\n${shop.faults}`);
  });
  await fc.assert(property, RUNS);
  assert.equal((await boss.call('GET', '/jobs')).status, 200, 'what was stored can be read');
  assert.ok(statuses.has(200) && statuses.has(422), 'both good and bad requests were made');
}

test('the body of every route', (t) =>
  fuzz(t, [pick, swaps], (made, routes, n, wanted) => {
    const writing = routes.filter((route) => /^P/.test(route));
    const route = writing[n % writing.length];
    const [method, url, body = {}] = requestFor(route, made);
    const entity = entityOfRoute(route);
    return [method, url, spoil(entity ? withEveryField(entity, body) : body, wanted)];
  }));

test('the changes in a batch', (t) =>
  fuzz(
    t,
    [pick, fc.constantFrom('create', 'update', 'delete'), swaps],
    (made, _, n, op, wanted) => {
      const { id: jobId, version } = made.job;
      const entity = WRITTEN[n % (WRITTEN.length + 2)];
      const address = entity && op !== 'create' && { id: made[entity.name].id, version: 1 };
      const decision = {
        jobId,
        version,
        status: 'on_hold',
        stage: 'dp',
        state: 'done',
        note: 'Paper',
      };
      const change = entity
        ? creation(
            entity.name,
            withEveryField(entity, { ...validPayload(entity, made, randomUUID()), ...address }),
          )
        : creation(n % 2 ? 'stage' : 'jobStatus', decision);
      const envelope = {
        op,
        after: n % 7 ? [] : ['never-sent'],
        at: '2027-01-04T08:00:00Z',
        resent: n % 3 === 0,
      };
      const spoilt =
        n % 5 < 3
          ? { payload: spoil(change.payload, wanted) }
          : spoil({ ...change, ...envelope }, wanted);
      return ['POST', '/changes', { changes: [{ ...change, ...envelope, ...spoilt }] }];
    },
  ));

test('the address of every route', (t) =>
  fuzz(t, [pick, pick, anything], (made, routes, n, part, value) => {
    const [method, url, body] = requestFor(routes[n % routes.length], made);
    const text = encodeURIComponent(
      (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
    );
    const [path] = url.split('?');
    const spoilt = [
      ...['since', 'number', 'version'].map((name) => `${path}?${name}=${text}`),
      `${path}?version=1&version=${text}&since=&since=`,
      url.replace(/[0-9a-f-]{36}/, text),
      url.replace(/[^/?]+(?=\?|$)/, text),
    ];
    return [method, spoilt[part % spoilt.length], body];
  }));

test('every awkward address on a change that builds on a refused one', async (t) => {
  const boss = await (await openListedShop(t)).signIn('boss@shop.example');
  for (const entity of ['stage', 'jobStatus', 'job', 'heatBatch']) {
    const changes = ['id', 'jobId', 'stage', 'loadId'].flatMap((part) =>
      AWKWARD.map((value) => ({ ...creation(entity, { [part]: value }), after: ['never-sent'] })),
    );
    const { body } = await boss.call('POST', '/changes', { changes });
    assert.deepEqual(new Set(body.results.map(({ status }) => status)), new Set([409]));
  }
});
