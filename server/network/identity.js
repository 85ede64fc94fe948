// The server's permanent name and its authority. They live in the database, so backups hold them.
import { randomInt } from 'node:crypto';
import { inTurn } from '../accounts/inTurn.js';
import { makeAuthority } from './certificates.js';

// None can be mistaken for another, and with no vowels they spell nothing.
const CHARACTERS = '23456789bcdfghjkmnpqrstvwxz';

const newName = () =>
  `jobs-${Array.from({ length: 4 }, () => CHARACTERS[randomInt(CHARACTERS.length)]).join('')}.local`;

/** { name, root, issuer, issuerKey }, or undefined. */
export const storedIdentity = (db) =>
  db.selectFrom('serverIdentity').selectAll().executeTakeFirst();

async function newIdentity() {
  const name = newName();
  return { name, ...(await makeAuthority(name)) };
}

/** The stored identity. A database that has none takes `inherited`, or else a new one. */
export async function ensureIdentity(db, inherited) {
  const keepFirst = async (trx) =>
    (await storedIdentity(trx)) ??
    trx
      .insertInto('serverIdentity')
      .values(inherited ?? (await newIdentity()))
      .returningAll()
      .executeTakeFirstOrThrow();
  // A server on a full disk must still start, so nothing is written once there is one.
  return (await storedIdentity(db)) ?? inTurn(db, keepFirst);
}
