// Kysely over one SQLite file, where a write that was acknowledged is on the disk.
import { closeSync, existsSync, mkdirSync, openSync, statSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { SetupError } from '../SetupError.js';

const IN_MEMORY = ':memory:';
const STATEMENTS_KEPT = 500;

export const isDamage = (error) => /^SQLITE_(NOTADB|CORRUPT)/.test(error.code);

/** Makes an empty file that only its owner can read. SQLite's side files inherit that. */
export function makePrivateFile(file) {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  closeSync(openSync(file, 'a', 0o600));
}

// SQLite goes on writing to a file that was deleted or replaced, and would report success.
function watchFile(file) {
  const { ino } = statSync(file);
  return () => {
    if (statSync(file, { throwIfNoEntry: false })?.ino === ino) return;
    const error = new Error(`${file} was deleted or replaced while the server was running`);
    throw Object.assign(error, { code: 'SQLITE_IOERR_MOVED' });
  };
}

// Preparing a statement costs more than running most of ours.
function withStatementCache(database) {
  const statements = new Map();
  return {
    prepare(sql) {
      if (statements.size >= STATEMENTS_KEPT) statements.clear();
      if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
      return statements.get(sql);
    },
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
}

class DurableDriver extends SqliteDriver {
  constructor(database, checkFile) {
    super({ database: withStatementCache(database) });
    // A deferred transaction fails, rather than waits, if a command writes while the server reads.
    Object.assign(this, { begin: database.prepare('begin immediate'), checkFile });
  }

  async acquireConnection() {
    this.checkFile();
    return super.acquireConnection();
  }

  async beginTransaction() {
    this.begin.run();
  }

  async commitTransaction(connection) {
    this.checkFile();
    await super.commitTransaction(connection);
  }
}

// Without this, Kysely would leave an interrupted migration half done.
class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export function openSqlite(file = IN_MEMORY) {
  const onDisk = file !== IN_MEMORY;
  // Closing a second descriptor would drop this process's locks on a file that is already open.
  if (onDisk && !existsSync(file)) makePrivateFile(file);
  const database = new Database(file);
  try {
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
    database.pragma('fullfsync = ON');
    // A longer log copies a busy page to the main file once, not every few commits.
    database.pragma('wal_autocheckpoint = 8000');
    // An insert of many rows keeps a journal of its own, which would otherwise go to a file.
    database.pragma('temp_store = MEMORY');
  } catch (error) {
    database.close();
    throw error;
  }
  const checkFile = onDisk ? watchFile(file) : () => {};
  const dialect = Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new DurableDriver(database, checkFile),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
  return new Kysely({ dialect });
}

/** Every open connection holds a shared lock, so an exclusive one proves that no server has it. */
export function refuseIfInUse(file) {
  if (!existsSync(file)) return;
  const database = new Database(file, { timeout: 0 });
  try {
    database.exec('pragma locking_mode = exclusive; begin exclusive; commit');
  } catch (error) {
    // Any other failure means a damaged file, which is just what a restore is for.
    if (error.code.startsWith('SQLITE_BUSY')) throw new SetupError('Stop the server first.');
  } finally {
    database.close();
  }
}
