// Brings a database up to this release, and refuses one that a newer release wrote.
import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely';
import { accountMigrations } from '../accounts/migrations.js';
import { recordMigrations } from '../records/migrations.js';
import { SetupError } from '../SetupError.js';
import { gaveUpOnLock } from './postgres.js';

const MIGRATIONS = { ...accountMigrations, ...recordMigrations };

export async function appliedMigrations(db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
  const rows = await db.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').execute();
  return rows.map(({ name }) => name);
}

function refuseNewerData(applied) {
  if (applied.every((name) => name in MIGRATIONS)) return;
  throw new SetupError(
    'This data was written by a newer release and was left untouched. Install that release.',
  );
}

/** `beforeUpgrade` runs only when data that an older release wrote is about to change. */
export async function migrate(db, { beforeUpgrade, migrations = MIGRATIONS } = {}) {
  const applied = await appliedMigrations(db);
  refuseNewerData(applied);
  if (applied.length === Object.keys(migrations).length) return db;
  if (applied.length > 0) await beforeUpgrade?.();
  const provider = { getMigrations: async () => migrations };
  const migrator = new Migrator({ db, provider, allowUnorderedMigrations: true });
  const { error } = await migrator.migrateToLatest();
  // Another process is still upgrading a large shop.
  if (gaveUpOnLock(error)) return migrate(db, { migrations });
  if (error) throw error;
  return db;
}
