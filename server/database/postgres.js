// Kysely over a PostgreSQL pool, for shops that run several server processes.
import { CompiledQuery, Kysely, PostgresAdapter, PostgresDialect } from 'kysely';
import pg from 'pg';
import { SetupError } from '../SetupError.js';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

// A process that freezes inside a transaction loses it, and with it its site's lock, before those
// who wait give up. They do so before a phone does. A time-out that the database sets itself stays.
const SET_TIME_OUTS = CompiledQuery.raw(`
  select set_config(name, wanted, false)
  from pg_settings join (values
    ('idle_in_transaction_session_timeout', '10s'),
    ('tcp_user_timeout', '10s'),
    ('lock_timeout', '15s')
  ) as ours (name, wanted) using (name)
  where setting = '0'`);

export const gaveUpOnLock = (error) => error?.code === '55P03';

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
  const onCreateConnection = (connection) => connection.executeQuery(SET_TIME_OUTS);
  return new Kysely({ dialect: new PostgresDialect({ pool, onCreateConnection }) });
}

export async function checkReachable(db) {
  try {
    await db.connection().execute(async () => {});
  } catch (error) {
    throw new SetupError(`DATABASE_URL cannot be used: ${error.message || error.code}`);
  }
}
