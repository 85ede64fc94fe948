// A fresh database for one test: SQLite in memory, or PostgreSQL when TEST_DATABASE_URL is set.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { migrate } from '../../server/database/migrate.js';
import { openPostgres } from '../../server/database/postgres.js';
import { openSqlite } from '../../server/database/sqlite.js';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const admin = openPostgres(POSTGRES_URL);
  await statement.execute(admin).finally(() => admin.destroy());
}

/** An empty PostgreSQL database, as { url, drop }. */
export async function makePostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(sql`create database ${sql.id(name)}`);
  return {
    url: Object.assign(new URL(POSTGRES_URL), { pathname: name }).href,
    drop: () => administer(sql`drop database if exists ${sql.id(name)} with (force)`),
  };
}

/** A migrated Kysely instance. Its `destroy()` also removes the database. */
export async function openTestDatabase() {
  if (!POSTGRES_URL) return migrate(openSqlite());
  const { url, drop } = await makePostgresDatabase();
  const db = await migrate(openPostgres(url));
  const disconnect = db.destroy.bind(db);
  return Object.assign(db, { destroy: () => disconnect().then(drop) });
}
