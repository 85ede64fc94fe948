// Every route, with no token, no role, each role, and a supervisor of another site.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { z } from 'zod';
import { ROLES } from '../../domain/roles.js';
import { fillShop, validPayload, WRITTEN } from '../support/everyEntity.js';
import { entityOfRoute, openListedShop, requestFor, withJobAndUser } from '../support/routeWalk.js';

// The least standing that each route asks for. The first match counts, and the last is the default.
const STANDINGS = ['nobody', 'no role', ...ROLES];
const LEAST = [
  [
    /^GET \/(health|openapi\.json|app.*|\.well-known\/.*|passkeys\/available)?$|^POST \/auth\//,
    'nobody',
  ],
  [/ \/(me|me\/device|passkeys.*)$/, 'no role'],
  [/ \/(users|devices|account-events|server|export)/, 'supervisor'],
  [/^GET |^POST \/(changes.*|jobs\/:id\/(status|dimensions|weld-lines|wps-readings))$/, 'operator'],
  [/\/ready$/, 'operator'],
  [/ \/setup\/| \/jobs(\/:id)?$|dispatch-checklists/, 'supervisor'],
  [/./, 'inspector'],
];
const leastFor = (route) => LEAST.find(([pattern]) => pattern.test(route))[1];

async function openFilledShop(t, words) {
  const shop = await openListedShop(t);
  const boss = await shop.signIn('boss@shop.example');
  const fill = async (text = randomUUID()) => withJobAndUser(boss, await fillShop(boss, text));
  return { shop, boss, fill, made: await fill(words) };
}

test('each route turns away everyone below its standing, and lets the rest in', async (t) => {
  const { shop, boss, fill, made: untouched } = await openFilledShop(t);
  const callers = {
    nobody: shop,
    'no role': await shop.signIn('waiting@shop.example'),
    operator: await shop.hire(boss, 'operator@shop.example', 'operator'),
    inspector: await shop.hire(boss, 'inspector@shop.example', 'inspector'),
    supervisor: boss,
  };
  assert.ok(shop.routes.length > 60);
  for (const route of shop.routes) {
    const least = STANDINGS.indexOf(leastFor(route));
    for (const [rank, standing] of STANDINGS.entries()) {
      const writesRecord = entityOfRoute(route) && !route.startsWith('GET');
      const made = writesRecord && rank >= least ? await fill() : untouched;
      const { status, body } = await callers[standing].call(...requestFor(route, made));
      const said = `${route} as ${standing}: ${status} ${body.message}`;
      if (rank < least) assert.equal(status, rank === 0 ? 401 : 403, said);
      else
        assert.ok(
          status < 500 && status !== 403 && (status !== 401 || route.includes('/auth/')),
          said,
        );
    }
  }
});

test('no route shows or changes one site’s records for another', async (t) => {
  const { shop, boss, made } = await openFilledShop(t, 'Confidential');
  const stranger = await shop.openSite('North', 'north@shop.example');
  const everything = () =>
    Promise.all(
      ['/jobs', '/users', '/account-events'].map(async (url) => ({
        ...(await boss.call('GET', url)).body,
        now: null,
      })),
    );
  const before = await everything();
  for (const route of shop.routes) {
    const { status, body } = await stranger.call(...requestFor(route, made));
    assert.doesNotMatch(JSON.stringify(body), /Confidential|boss@/, route);
    // Deleting what a site does not have succeeds, as it does for anything already gone.
    if (route.includes('/:id') && !route.startsWith('DELETE')) assert.equal(status, 404, route);
  }
  assert.deepEqual((await stranger.call('GET', '/jobs?number=Confidential')).body.jobs, []);
  assert.deepEqual(await everything(), before);
});

test('markup and quotes in every text field come back as they were typed', async (t) => {
  for (const words of [`<img src=x>"'&amp;`, `'); drop table x;--`, '=1+1\\n%s$1 ø 🔥']) {
    const { boss, made } = await openFilledShop(t, words);
    const { body: page } = await boss.call('GET', '/jobs');
    for (const entity of WRITTEN) {
      const { name, table, fields } = entity;
      const stored = (page[table] ?? page.jobs[0][table]).find(({ id }) => id === made[name].id);
      const sent = validPayload(entity, made, words);
      for (const field of Object.keys(fields).filter((key) => sent[key])) {
        assert.deepEqual(stored[field], sent[field], `${name}.${field}`);
      }
    }
    const found = await boss.call('GET', `/jobs?number=${encodeURIComponent(words)}`);
    assert.equal(found.body.jobs[0].partDescription, words);
  }
});

test('the OpenAPI description has every API route, and knows which need no token', async (t) => {
  const shop = await openListedShop(t);
  const { paths } = (await shop.call('GET', '/openapi.json')).body;
  for (const route of shop.routes.filter((one) => !/^GET \/(app.*|openapi\.json)?$/.test(one))) {
    const [method, pattern] = route.split(' ');
    const operation = paths[pattern.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    assert.ok(operation.summary, route);
    assert.equal(operation.security?.length === 0, leastFor(route) === 'nobody', route);
  }
  const { properties } = paths['/jobs'].post.requestBody.content['application/json'].schema;
  assert.equal(properties.jobNumber.maxLength, 40);
});

test('the answers match what the OpenAPI description says of them', async (t) => {
  const { shop, boss, made } = await openFilledShop(t);
  const { paths } = (await shop.call('GET', '/openapi.json')).body;
  for (const route of ['GET /jobs', 'GET /jobs/:id', 'GET /setup', 'POST /changes', 'POST /jobs']) {
    const [method, pattern] = route.split(' ');
    const { responses } = paths[pattern.replace(':id', '{id}')][method.toLowerCase()];
    const described = z.fromJSONSchema(responses['2XX'].content['application/json'].schema);
    const { body } = await boss.call(...requestFor(route, made));
    assert.equal(described.safeParse(body).error, undefined, route);
  }
});
