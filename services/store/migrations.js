// The phone's database, in frozen steps. Steps only add, so an app that is rolled back still opens it.
import { indexesOf, TABLE_STEPS } from '../../domain/tables/index.js';
import { readValue, writeValue } from './keyValues.js';

// Release 0.1.0 refuses a store whose user_version is past this, so later steps are counted apart.
const FIRST_RELEASE_STEP = 4;

const SQL_TYPES = {
  text: 'TEXT',
  json: 'TEXT',
  integer: 'INTEGER',
  boolean: 'INTEGER',
  number: 'REAL',
};

const defined = (columns) =>
  Object.entries(columns).map(([name, type]) => `"${name}" ${SQL_TYPES[type]}`);

// SQLite reads its whole schema again after each added column, so a new table gets at once those
// that the other `due` steps would add. Not jobs, where the phone's own columns come in between.
const isMadeWhole = (table, due) => table !== 'jobs' && due.some(({ create }) => create?.[table]);

function creating(table, columns, due) {
  const later = isMadeWhole(table, due)
    ? due.flatMap(({ add }) => defined(add?.[table] ?? {}))
    : [];
  const all = ['id TEXT PRIMARY KEY', defined(columns).join(), ...later];
  return `CREATE TABLE "${table}" (${all.join(', ')})`;
}

const adding = (table, columns, due) =>
  isMadeWhole(table, due)
    ? []
    : defined(columns).map((column) => `ALTER TABLE "${table}" ADD COLUMN ${column}`);

const sqlOf = (step, due) =>
  [
    ...Object.entries(step.create ?? {}).map((made) => creating(...made, due)),
    ...Object.entries(step.add ?? {}).flatMap((added) => adding(...added, due)),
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
  // The queue leaves pendingChanges, or a 0.1.0 app would send it without the fields that it lacks.
  'safe-sync': `
    CREATE TABLE savedChanges (
      position INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE, state TEXT NOT NULL,
      entity TEXT, op TEXT, "after" TEXT, at TEXT, tries INTEGER NOT NULL DEFAULT 0,
      lane TEXT, recordId TEXT, authorId TEXT, authorRole TEXT, senderId TEXT, size INTEGER,
      step INTEGER, urgent INTEGER, lapsed INTEGER,
      code TEXT, message TEXT, visibleAt INTEGER, settledAt INTEGER, resentAt INTEGER,
      seenAt TEXT, saw TEXT, base TEXT, patch TEXT, payload TEXT);
    CREATE INDEX savedChanges_state ON savedChanges (state, position)`,
  // Release 0.1.0 names jobs_listed and jobs_counted in its queries, so both names must stay.
  board: `
    ALTER TABLE jobs ADD COLUMN searchNumber TEXT;
    ALTER TABLE jobs ADD COLUMN searchText TEXT;
    DROP INDEX jobs_stage;
    DROP INDEX jobs_listed;
    DROP INDEX jobs_counted;
    CREATE INDEX jobs_listed ON jobs (
      status IN ('dispatched', 'cancelled'), createdAt DESC, status, currentStage, searchText);
    CREATE INDEX jobs_counted ON jobs (status IN ('dispatched', 'cancelled'), dueDate, currentStage);
    CREATE INDEX jobs_searchNumber ON jobs (searchNumber);
    CREATE INDEX stages_marked ON stages (jobId) WHERE readyAt IS NOT NULL`,
  // For "Used on". Only the largest table's index holds all that is read, to spare a first sync.
  traceability: `
    CREATE INDEX dimensions_gauge ON dimensions (gaugeId, measuredOn, jobId) WHERE gaugeId IS NOT NULL;
    CREATE INDEX weldLines_machine ON weldLines (machineId);
    CREATE INDEX weldLines_welder ON weldLines (welderId);
    CREATE INDEX weldLines_wire ON weldLines (consumableId) WHERE consumableId IS NOT NULL;
    CREATE INDEX weldLines_flux ON weldLines (fluxId) WHERE fluxId IS NOT NULL;
    CREATE INDEX wpsReadings_wps ON wpsReadings (wpsId);
    CREATE INDEX dpReports_batch ON dpReports (penetrantBatch, createdAt) WHERE penetrantBatch > ''`,
};

export async function migrateStore(tx, sqlite) {
  const [{ user_version: early }] = await tx.all('PRAGMA user_version');
  const applied = (early > 0 && (await readValue(tx, 'tableStep'))) || early;
  if (applied >= TABLE_STEPS.length) return;
  const due = TABLE_STEPS.slice(applied);
  await sqlite.execAsync(
    due.map((step) => `${sqlOf(step, due)};${OWN_SQL[step.name] ?? ''}`).join(';'),
  );
  await sqlite.execAsync(`PRAGMA user_version = ${FIRST_RELEASE_STEP}`);
  await writeValue(tx, 'tableStep', TABLE_STEPS.length);
}
