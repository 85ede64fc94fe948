// Kysely over a PostgreSQL pool, for shops that run several server processes.
import { Kysely, PostgresAdapter, PostgresDialect } from 'kysely';
import pg from 'pg';
import { SetupError } from '../SetupError.js';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

export function openPostgres(url) {
  // Counts and sequences arrive as numbers, as they do from SQLite.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    types,
  });
  // A dropped connection fails its own query. With no listener it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export async function checkReachable(db) {
  try {
    await db.connection().execute(async () => {});
  } catch (error) {
    throw new SetupError(`DATABASE_URL cannot be used: ${error.message || error.code}`);
  }
}
