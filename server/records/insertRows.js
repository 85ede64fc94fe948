// Inserts many rows in few statements.
import { runCompiled } from '../database/compiled.js';

// Both databases limit the values in one statement.
const MOST_ROWS = 64;

function insertOf(trx, { table, columns, key, unchanged = [] }, rows) {
  // Any value will do in building the SQL, so long as it becomes a parameter.
  const blank = Object.fromEntries(columns.map((name) => [name, 0]));
  const insert = trx.insertInto(table).values(rows.map(() => blank));
  if (!key) return insert;
  const fresh = columns
    .filter((name) => !key.includes(name) && !unchanged.includes(name))
    .map((name) => [name, (eb) => eb.ref(`excluded.${name}`)]);
  return insert.onConflict((on) => on.columns(key).doUpdateSet(Object.fromEntries(fresh)));
}

/**
 * `rows` are arrays in the order of `into.columns`. With `into.key`, they replace their namesakes,
 * but for the columns in `into.unchanged`.
 */
export async function insertRows(trx, into, rows) {
  for (let at = 0; at < rows.length;) {
    // Powers of two keep the kinds of statement few.
    const count = Math.min(MOST_ROWS, 2 ** Math.floor(Math.log2(rows.length - at)));
    const part = rows.slice(at, (at += count));
    const shape = `insert ${count} ${into.table} ${into.columns} ${into.key} ${into.unchanged}`;
    await runCompiled(trx, shape, [].concat(...part), () => insertOf(trx, into, part));
  }
}
