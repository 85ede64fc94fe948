// Frozen steps that make the account tables. Expiry times are milliseconds since 1970.
const required = (column) => column.notNull();
const key = (column) => column.primaryKey();
const ownedByUser = (column) => column.notNull().references('users.id');

async function makeAccounts(db) {
  const table = (name) => db.schema.createTable(name);
  await table('sites')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('epoch', 'text', required)
    .addColumn('seq', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  await table('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('name', 'text', required)
    .addColumn('role', 'text')
    .addColumn('siteId', 'text', (column) => column.references('sites.id'))
    .addColumn('version', 'integer', required)
    .execute();
  await table('tokens')
    .addColumn('hash', 'text', key)
    .addColumn('kind', 'text', required)
    .addColumn('sessionId', 'text', required)
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await db.schema.createIndex('tokensBySession').on('tokens').column('sessionId').execute();
  await table('signInCodes')
    .addColumn('email', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('hash', 'text', required)
    .addColumn('guesses', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('signInCodesKey', ['email', 'source'])
    .execute();
  await table('codeRequests')
    .addColumn('email', 'text', required)
    .addColumn('at', 'bigint', required)
    .execute();
  await db.schema.createIndex('codeRequestsByEmail').on('codeRequests').column('email').execute();
  await table('passkeys')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('name', 'text', required)
    .addColumn('publicKey', 'text', required)
    .addColumn('counter', 'bigint', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('lastUsedAt', 'text')
    .execute();
  await table('passkeyChallenges')
    .addColumn('challenge', 'text', key)
    .addColumn('userId', 'text')
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await table('accountEvents')
    .addColumn('id', 'text', key)
    .addColumn('siteId', 'text', required)
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('byUserId', 'text')
    .addColumn('action', 'text', required)
    .addColumn('detail', 'text')
    .addColumn('at', 'text', required)
    .execute();
  await table('accountLock').addColumn('turns', 'bigint', required).execute();
  await db.insertInto('accountLock').values({ turns: 0 }).execute();
}

const makeServerIdentity = (db) =>
  db.schema
    .createTable('serverIdentity')
    .addColumn('name', 'text', key)
    .addColumn('root', 'text', required)
    .addColumn('issuer', 'text', required)
    .addColumn('issuerKey', 'text', required)
    .execute();

const makeDeviceReports = (db) =>
  db.schema
    .createTable('deviceReports')
    .addColumn('sessionId', 'text', key)
    .addColumn('deviceId', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('release', 'text', required)
    .addColumn('unsent', 'integer', required)
    .addColumn('at', 'bigint', required)
    .execute();

export const accountMigrations = {
  '001-accounts': { up: makeAccounts },
  '002-server-identity': { up: makeServerIdentity },
  '003-device-reports': { up: makeDeviceReports },
};
