// One queue in front of SQLite: overlapping transactions on one connection can commit by halves.

// In `tx.changed`, wakes every live query.
export const EVERYTHING = '*';

// `sqlite` has expo-sqlite's async interface. A turn is given `tx`: { all, run, changed }.
// `beforeCommit(tx)` ends each write.
export function connect(sqlite, beforeCommit) {
  let last = Promise.resolve();
  let flushing = null;
  const listeners = new Set();

  // A failed statement may have rolled its transaction back. Were the failure caught and passed
  // over, later ones would commit by themselves: a cursor, say, without its page.
  function open() {
    const tx = { changed: new Set(), failure: null };
    const onFailure = (error) => Promise.reject((tx.failure ??= error));
    const send = (method, sql, values) =>
      tx.failure ? Promise.reject(tx.failure) : sqlite[method](sql, values).catch(onFailure);
    tx.all = (sql, ...values) => send('getAllAsync', sql, values);
    tx.run = (sql, ...values) => send('runAsync', sql, values);
    return tx;
  }

  function read(turn) {
    const result = last.then(() => turn(open()));
    last = result.catch(() => {});
    return result;
  }

  // A power cut may undo a write that is not flushed, though never by halves, and not once a later
  // one has been flushed. That suits only what the server can send again.
  const write = (turn, { flush = true } = {}) =>
    read(async (tx) => {
      if (flushing !== flush)
        await sqlite.execAsync(`PRAGMA synchronous = ${flush ? 'FULL' : 'NORMAL'}`);
      flushing = flush;
      await sqlite.execAsync('BEGIN IMMEDIATE');
      let result;
      try {
        result = await turn(tx);
        await beforeCommit?.(tx);
        if (tx.failure) throw tx.failure;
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

/**
 * `rows` is the JSON text of arrays of cells, and a null in `columns` skips its cell. Row by row is
 * thirty times slower in a browser. The OFFSET makes SQLite read each row once, not for each cell.
 */
export function insertJson(tx, verb, table, columns, rows) {
  const cells = columns.flatMap((name, n) => (name ? `json_extract(cells, '$[${n}]')` : []));
  const into = `${verb} INTO "${table}" ("${columns.filter(Boolean).join('","')}")`;
  const given = 'SELECT jsonb(value) AS cells FROM json_each(?) LIMIT -1 OFFSET 0';
  return tx.run(`${into} SELECT ${cells} FROM (${given})`, rows);
}

export async function insertAll(tx, verb, table, columns, rows) {
  if (rows.length > 0) await insertJson(tx, verb, table, columns, JSON.stringify(rows));
}
