// One queue in front of SQLite: overlapping transactions on one connection can commit by halves.

// In `tx.changed`, wakes every live query.
export const EVERYTHING = '*';

// `sqlite` has expo-sqlite's async interface. A turn is given `tx`: { all, run, changed }.
export function connect(sqlite) {
  let last = Promise.resolve();
  const listeners = new Set();

  const open = () => ({
    all: (sql, ...values) => sqlite.getAllAsync(sql, values),
    run: (sql, ...values) => sqlite.runAsync(sql, values),
    changed: new Set(),
  });

  function read(turn) {
    const result = last.then(() => turn(open()));
    last = result.catch(() => {});
    return result;
  }

  const write = (turn) =>
    read(async (tx) => {
      await sqlite.execAsync('BEGIN IMMEDIATE');
      let result;
      try {
        result = await turn(tx);
        await sqlite.execAsync('COMMIT');
      } catch (error) {
        // A full disk rolls back by itself, and that first error is the one to report.
        await sqlite.execAsync('ROLLBACK').catch(() => {});
        throw error;
      }
      if (tx.changed.size > 0) for (const listener of [...listeners]) listener(tx.changed);
      return result;
    });

  function listen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { read, write, listen };
}

// A list goes in as one JSON value: one statement, whatever its length.
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';
export const asList = (values) => JSON.stringify([...values]);

// Row by row is thirty times slower in a browser. Without jsonb, each cell would reread its row.
export async function insertAll(tx, verb, table, columns, rows) {
  if (rows.length === 0) return;
  const cells = columns.map((_, n) => `value->>${n}`);
  const into = `${verb} INTO "${table}" ("${columns.join('","')}")`;
  const given = 'WITH given AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))';
  await tx.run(`${given} ${into} SELECT ${cells} FROM given`, JSON.stringify(rows));
}
