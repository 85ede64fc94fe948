// People and their roles. Whatever takes `trx` here expects to run inside `inTurn`.
import { randomUUID } from 'node:crypto';
import { v5 as namedUuid } from 'uuid';
import { addressWithNoMailbox, hasMailbox } from '../../domain/account.js';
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

/** Anna Berg signs in as anna.berg, or as anna.berg2 if that is taken. */
async function freeAddressFor(trx, name) {
  const letters = name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
  const stem = (letters.match(/[a-z\d]+/g) ?? ['user']).slice(0, 3).join('.');
  for (let n = 1; ; n += 1) {
    const email = addressWithNoMailbox(n === 1 ? stem : stem + n);
    if (!(await findUser(trx, 'email', email))) return email;
  }
}

/** Only the name tells such people apart, so here it is the name that the id follows from. */
async function addWithNoMailbox(trx, { id, name, siteId }) {
  const repeated = id && (await findUser(trx, 'id', id));
  if (repeated?.siteId === siteId && !hasMailbox(repeated.email)) return repeated;
  const keyOf = (text) => text.toLowerCase().replace(/\s+/g, ' ');
  const colleagues = await trx
    .selectFrom('users')
    .select('name')
    .where('siteId', '=', siteId)
    .execute();
  if (colleagues.some((colleague) => keyOf(colleague.name) === keyOf(name))) {
    throw new Refusal(422, 'name_taken', accountWords.nameTaken);
  }
  const byName = namedUuid(`${siteId}/${keyOf(name)}`, namedUuid.URL);
  const free = (await findUser(trx, 'id', byName)) ? randomUUID() : byName;
  return findOrAddUser(trx, await freeAddressFor(trx, name), id ?? free);
}

/** Adds someone ahead of time, or takes in someone who has signed in and is waiting. */
export async function addUser(trx, { id, email, name, role, siteId }, by) {
  const user = await (email
    ? findOrAddUser(trx, email, id)
    : addWithNoMailbox(trx, { id, name, siteId }));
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
  const { name, role = user.role } = changes;
  const email =
    changes.email === null && hasMailbox(user.email)
      ? await freeAddressFor(trx, name || user.name)
      : (changes.email ?? user.email);
  if (user.role === 'supervisor' && role !== 'supervisor') {
    const others = supervisors(trx).where('siteId', '=', by.siteId).where('id', '!=', id);
    if (!(await others.executeTakeFirst())) {
      throw new Refusal(422, 'last_supervisor', accountWords.lastSupervisor);
    }
  }
  if (email !== user.email) {
    if (await findUser(trx, 'email', email)) throw addressTaken();
    // Whoever signed in with a mistyped address must not keep the account.
    if (id !== by.id && hasMailbox(user.email)) await signOutEverywhere(trx, id);
  }
  return saveUser(trx, user, { email, name: name || user.name, role, siteId: by.siteId }, by);
}

async function signOutEverywhere(trx, userId) {
  await trx.deleteFrom('tokens').where('userId', '=', userId).execute();
  await trx.deleteFrom('passkeys').where('userId', '=', userId).execute();
}

/** A code for an invitation, or to read out. It opens their account, so it is logged. */
export async function issueCode(trx, user, by) {
  if (!user.role) throw new Refusal(422, 'no_role', accountWords.roleBeforeCode);
  await logAccountEvent(trx, { user, by, action: 'code_issued' });
  return { email: user.email, ...(await makeCode(trx, user.email, 'issued')) };
}

export const issueCodeToColleague = async (trx, id, by) =>
  issueCode(trx, await colleagueOf(trx, by, id), by);
