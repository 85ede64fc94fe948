// Copies every table of an SQLite shop into an empty PostgreSQL database, all or nothing.
import { sql } from 'kysely';
import { inTurn } from '../accounts/inTurn.js';
import { keepAside } from '../backups/restore.js';
import { SetupError } from '../SetupError.js';
import { removeDatabase } from '../wholeFiles.js';
import { withDatabase } from './open.js';
import { refuseIfInUse } from './sqlite.js';

// Few enough for PostgreSQL's 65,535 parameters, and for memory when rows hold recorder logs.
const ROWS_AT_A_TIME = 100;

/** The tables' names, each after those that it refers to. */
async function tablesInOrder(source) {
  const ordered = new Set();
  async function visit(name) {
    const { rows } = await sql`select "table" from pragma_foreign_key_list(${name})`.execute(
      source,
    );
    for (const { table } of rows) if (table !== name) await visit(table);
    ordered.add(name);
  }
  for (const { name } of await source.introspection.getTables()) await visit(name);
  return [...ordered];
}

async function copyTable(source, target, table) {
  let copied = 0;
  for (let last = 0; ;) {
    const page = await source
      .selectFrom(table)
      .selectAll()
      .select('rowid as sourceRow')
      .where('rowid', '>', last)
      .orderBy('rowid')
      .limit(ROWS_AT_A_TIME)
      .execute();
    if (page.length === 0) return copied;
    last = page.at(-1).sourceRow;
    const rows = page.map(({ sourceRow, ...row }) => row);
    await target.insertInto(table).values(rows).execute();
    copied += rows.length;
  }
}

async function copyShop(source, target) {
  if (await target.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new SetupError('The PostgreSQL database already holds a shop. Use an empty one.');
  }
  const tables = await tablesInOrder(source);
  for (const table of tables.toReversed()) await target.deleteFrom(table).execute();
  let rows = 0;
  for (const table of tables) rows += await copyTable(source, target, table);
  return rows;
}

/** Sessions, cursors and epochs move too, so phones notice nothing. */
export async function moveToPostgres(settings) {
  refuseIfInUse(settings.databaseFile);
  const rows = await withDatabase({ ...settings, databaseUrl: undefined }, (source) =>
    withDatabase(settings, (target) => inTurn(target, (trx) => copyShop(source, trx))),
  );
  const kept = await keepAside(settings, 'before-postgres');
  // Left in place, the old file would be served again by a start that forgot DATABASE_URL.
  await removeDatabase(settings.databaseFile);
  return { rows, kept };
}
