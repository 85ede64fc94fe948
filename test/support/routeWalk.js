// Every route of the real server, and a valid request for each.
import { randomUUID } from 'node:crypto';
import { stageId } from '../../domain/stages.js';
import { validPayload, WRITTEN } from './everyEntity.js';
import { newPoint } from './quickChanges.js';
import { openShop } from './shop.js';

/** A shop that also lists its routes as "METHOD /path", so that a new route is never left out. */
export async function openListedShop(t, options) {
  const routes = [];
  const extend = (app) =>
    app.addHook('onRoute', ({ method, url }) => {
      for (const one of [method].flat()) if (one !== 'HEAD') routes.push(`${one} ${url}`);
    });
  return { ...(await openShop(t, { extend, ...options })), routes };
}

export function entityOfRoute(route) {
  const path = route.split(' ')[1].replace(/\/:\w+$/, '');
  return WRITTEN.find((entity) => path.endsWith(`/${entity.route ?? 'jobs'}`));
}

const BODIES = {
  'POST /auth/code': () => ({ email: `${randomUUID()}@shop.example` }),
  'POST /auth/verify': () => ({ email: 'nobody@shop.example', code: '123456' }),
  'POST /auth/refresh': () => ({ refreshToken: 'spent' }),
  'POST /auth/sign-out': () => ({ refreshToken: 'spent' }),
  'POST /passkeys': () => ({ name: 'Phone', credential: { id: 'abc', response: {} } }),
  'PUT /me/device': () => ({ id: randomUUID(), name: 'Bay 2', release: '0.2.0', unsent: 0 }),
  'POST /users': () => ({ email: `${randomUUID()}@shop.example`, name: 'New', role: 'operator' }),
  'PUT /users/:id': ({ user }) => ({ name: 'Renamed', version: user.version }),
  'POST /changes': ({ job }) => ({ changes: [newPoint(job.id, 'P1')] }),
  'POST /changes/applied': () => ({ ids: [randomUUID()] }),
  'POST /jobs/:id/status': ({ job }) => ({ status: 'on_hold', version: job.version }),
  'PUT /jobs/:id/stages/:stage/ready': ({ job }) => ({
    ready: true,
    version: job.stages.find(({ id }) => id === stageId(job.id, 'deposition')).version,
  }),
  'PUT /jobs/:id/stages/:stage': ({ job }) => ({
    state: 'done',
    note: 'Done on paper',
    version: job.stages.find(({ id }) => id === stageId(job.id, 'deposition')).version,
  }),
};

/** [method, url, body]. `made` holds a record of each entity, the whole `job`, and a `user`. */
export function requestFor(route, made) {
  const [method, pattern] = route.split(' ');
  const entity = entityOfRoute(route);
  const record = made[entity?.name];
  const owner = { users: made.user, jobs: made.job }[pattern.split('/')[1]] ?? record;
  const url = pattern
    .replace(':id', owner?.id ?? 'unknown')
    .replace(':entryId', record?.id)
    .replace(':stage', 'deposition')
    .replace('*', '');
  if (!entity || method === 'GET') return [method, url, BODIES[route]?.(made)];
  if (method === 'DELETE') return [method, `${url}?version=${record.version}`];
  const address = method === 'PUT' ? { version: record.version } : { id: randomUUID() };
  return [method, url, { ...validPayload(entity, made, randomUUID()), ...address }];
}

/** Adds the whole job and a user to what `fillShop` made. */
export async function withJobAndUser(boss, made) {
  const [, , person] = requestFor('POST /users', made);
  return {
    ...made,
    job: (await boss.call('GET', `/jobs/${made.job.id}`)).body,
    user: (await boss.call('POST', '/users', person)).body,
  };
}
