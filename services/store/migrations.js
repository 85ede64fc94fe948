// The phone's database, in frozen steps. SQLite's user_version counts those applied.
import { indexesOf, TABLE_STEPS } from '../../domain/tables/index.js';
import { storeWords } from '../../locales/store.js';

const SQL_TYPES = {
  text: 'TEXT',
  json: 'TEXT',
  integer: 'INTEGER',
  boolean: 'INTEGER',
  number: 'REAL',
};

const defined = (columns) =>
  Object.entries(columns).map(([name, type]) => `"${name}" ${SQL_TYPES[type]}`);

const sqlOf = (step) =>
  [
    ...Object.entries(step.create ?? {}).map(
      ([table, columns]) => `CREATE TABLE "${table}" (id TEXT PRIMARY KEY, ${defined(columns)})`,
    ),
    ...Object.entries(step.add ?? {}).flatMap(([table, columns]) =>
      defined(columns).map((column) => `ALTER TABLE "${table}" ADD COLUMN ${column}`),
    ),
    ...indexesOf(step).map(
      ([table, ...columns]) =>
        `CREATE INDEX "${[table, ...columns].join('_')}" ON "${table}" ("${columns.join('","')}")`,
    ),
  ].join(';');

// The phone's own tables, by the shared step that they follow.
const OWN_SQL = {
  'job-card': `
    CREATE TABLE pendingChanges (
      position INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE, state TEXT NOT NULL,
      entity TEXT, op TEXT, "after" TEXT, at TEXT, tries INTEGER NOT NULL DEFAULT 0,
      lane TEXT, recordId TEXT, authorId TEXT, authorRole TEXT, size INTEGER,
      code TEXT, message TEXT, visibleAt INTEGER, settledAt INTEGER, resentAt INTEGER,
      seenAt TEXT, patch TEXT, payload TEXT);
    CREATE INDEX pendingChanges_state ON pendingChanges (state, position);
    CREATE TABLE touches (changeId TEXT, lane TEXT, entity TEXT, recordId TEXT, effect TEXT);
    CREATE INDEX touches_recordId ON touches (recordId);
    CREATE TABLE serverCopies (entity TEXT, recordId TEXT, copy TEXT, PRIMARY KEY (recordId, entity));
    CREATE TABLE notes (key TEXT PRIMARY KEY, value TEXT);
    CREATE TABLE jobCounts (
      status TEXT, currentStage TEXT, count INTEGER, PRIMARY KEY (status, currentStage));
    CREATE TRIGGER jobs_added AFTER INSERT ON jobs BEGIN
      INSERT INTO jobCounts VALUES (new.status, new.currentStage, 1)
      ON CONFLICT DO UPDATE SET count = count + 1; END;
    CREATE TRIGGER jobs_removed AFTER DELETE ON jobs BEGIN
      INSERT INTO jobCounts VALUES (old.status, old.currentStage, -1)
      ON CONFLICT DO UPDATE SET count = count - 1; END;
    CREATE INDEX jobs_status ON jobs (status, createdAt DESC);
    CREATE INDEX jobs_stage
      ON jobs (currentStage, status IN ('dispatched', 'cancelled'), createdAt DESC);
    CREATE INDEX jobs_listed ON jobs (status IN ('dispatched', 'cancelled'), createdAt DESC)`,
  // A search reads these narrow indexes and not the table: one in the list's order, one in the counts'.
  'job-search': `
    DROP INDEX jobs_listed;
    CREATE INDEX jobs_listed ON jobs (
      status IN ('dispatched', 'cancelled'), createdAt DESC, status, currentStage, jobKey,
      jobKey || char(10) || partDescription || char(10) || coalesce(customerRef, ''));
    CREATE INDEX jobs_counted ON jobs (
      status, currentStage, jobKey,
      jobKey || char(10) || partDescription || char(10) || coalesce(customerRef, ''))`,
};

export async function migrateStore(db) {
  const [{ user_version: applied }] = await db.getAllAsync('PRAGMA user_version');
  if (applied > TABLE_STEPS.length) throw new Error(storeWords.newerRelease);
  for (const step of TABLE_STEPS.slice(applied)) {
    await db.execAsync(`${sqlOf(step)};${OWN_SQL[step.name] ?? ''}`);
  }
  if (applied < TABLE_STEPS.length)
    await db.execAsync(`PRAGMA user_version = ${TABLE_STEPS.length}`);
}
