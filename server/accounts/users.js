// People and their roles. Whatever takes `trx` here expects to run inside `inTurn`.
import { randomUUID } from 'node:crypto';
import { v5 as namedUuid } from 'uuid';
import { Refusal } from '../../domain/refusal.js';
import { accountWords } from '../../locales/accounts.js';
import { publishPerson } from '../records/site.js';
import { makeCode } from './codes.js';
import { logAccountEvent } from './events.js';

export const findUser = (db, column, value) =>
  db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

const supervisors = (db) => db.selectFrom('users').select('id').where('role', '=', 'supervisor');

export const hasSupervisor = async (db) =>
  Boolean(await supervisors(db).limit(1).executeTakeFirst());

/** "anna.berg@…" is Anna Berg until a supervisor says otherwise. */
function nameFromAddress(email) {
  const words = email
    .split(/[@+]/)[0]
    .split(/[._-]+/)
    .filter(Boolean);
  return words.map((word) => word[0].toUpperCase() + word.slice(1)).join(' ') || email;
}

/**
 * A person starts with no role and no site. The id follows from the address, so that someone who
 * is added again after a restore still owns the changes that wait on their phone.
 */
export async function findOrAddUser(trx, email, id) {
  const known = await findUser(trx, 'email', email);
  if (known) return known;
  const wanted = id ?? namedUuid(`mailto:${email}`, namedUuid.URL);
  const taken = await findUser(trx, 'id', wanted);
  if (taken && id) throw new Refusal(422, 'id_taken', accountWords.idTaken);
  return trx
    .insertInto('users')
    .values({ id: taken ? randomUUID() : wanted, email, name: nameFromAddress(email), version: 0 })
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function saveUser(trx, before, changes, by) {
  const user = await trx
    .updateTable('users')
    .set({ ...changes, version: before.version + 1 })
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (user.siteId) await publishPerson(trx, user);
  if (user.role !== before.role) {
    await logAccountEvent(trx, { user, by, action: 'role_set', detail: user.role });
  }
  if (user.email !== before.email) {
    await logAccountEvent(trx, { user, by, action: 'email_changed', detail: before.email });
  }
  return user;
}

const addressTaken = () => new Refusal(422, 'email_taken', accountWords.emailTaken);

/** Adds someone ahead of time, or takes in someone who has signed in and is waiting. */
export async function addUser(trx, { id, email, name, role, siteId }, by) {
  const user = await findOrAddUser(trx, email, id);
  if (!user.siteId) return saveUser(trx, user, { name: name || user.name, role, siteId }, by);
  const isRepeat = user.siteId === siteId && user.role === role && (!name || user.name === name);
  if (isRepeat) return user;
  throw addressTaken();
}

/** People who wait for access belong to no site, so only a server with one site can show them. */
async function usersSeenFrom(db, siteId) {
  const sites = await db.selectFrom('sites').select('id').limit(2).execute();
  return (eb) =>
    sites.length === 1 ? eb('siteId', '=', siteId).or('siteId', 'is', null) : eb.and({ siteId });
}

export async function listUsers(db, siteId) {
  const seen = await usersSeenFrom(db, siteId);
  const users = await db.selectFrom('users').selectAll().where(seen).execute();
  return users.sort((a, b) => a.name.localeCompare(b.name));
}

async function colleagueOf(trx, supervisor, id) {
  const seen = await usersSeenFrom(trx, supervisor.siteId);
  const query = trx.selectFrom('users').selectAll().where(seen).where('id', '=', id);
  const user = await query.executeTakeFirst();
  if (!user) throw new Refusal(404, 'not_found', accountWords.noSuchUser);
  return user;
}

export async function changeUser(trx, id, { version, ...changes }, by) {
  const user = await colleagueOf(trx, by, id);
  if (user.version !== version) {
    throw new Refusal(409, 'conflict', accountWords.conflict, { current: user });
  }
  const { email = user.email, name, role = user.role } = changes;
  if (user.role === 'supervisor' && role !== 'supervisor') {
    const others = supervisors(trx).where('siteId', '=', by.siteId).where('id', '!=', id);
    if (!(await others.executeTakeFirst())) {
      throw new Refusal(422, 'last_supervisor', accountWords.lastSupervisor);
    }
  }
  if (email !== user.email) {
    if (await findUser(trx, 'email', email)) throw addressTaken();
    // Whoever signed in with a mistyped address must not keep the account.
    if (id !== by.id) await signOutEverywhere(trx, id);
  }
  return saveUser(trx, user, { email, name: name || user.name, role, siteId: by.siteId }, by);
}

async function signOutEverywhere(trx, userId) {
  await trx.deleteFrom('tokens').where('userId', '=', userId).execute();
  await trx.deleteFrom('passkeys').where('userId', '=', userId).execute();
}

/** A code to read out to someone with no mailbox at hand. It opens their account, so it is logged. */
export async function issueCode(trx, user, by) {
  if (!user.role) throw new Refusal(422, 'no_role', accountWords.roleBeforeCode);
  await logAccountEvent(trx, { user, by, action: 'code_issued' });
  return { email: user.email, ...(await makeCode(trx, user.email, 'issued')) };
}

export const issueCodeToColleague = async (trx, id, by) =>
  issueCode(trx, await colleagueOf(trx, by, id), by);
