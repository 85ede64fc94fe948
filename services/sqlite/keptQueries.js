// Keeps each query prepared. Preparing and ending one are two of its five trips to SQLite's thread.

/** `sqlite` is an expo-sqlite database. Answers the part of its interface that the store uses. */
export function keepQueries(sqlite) {
  const idle = new Map();

  async function getAllAsync(sql, values = []) {
    if (!sql.startsWith('SELECT')) return sqlite.getAllAsync(sql, values);
    // A statement has one cursor, so it is lent to one caller at a time.
    const spare = idle.get(sql) ?? idle.set(sql, []).get(sql);
    const statement = spare.pop() ?? (await sqlite.prepareAsync(sql));
    try {
      const rows = await (await statement.executeAsync(values)).getAllAsync();
      spare.push(statement);
      return rows;
    } catch (error) {
      // Ending a failed statement fails too, and says less.
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  }

  return {
    getAllAsync,
    execAsync: (sql) => sqlite.execAsync(sql),
    runAsync: (sql, values) => sqlite.runAsync(sql, values),
    async closeAsync() {
      for (const statement of [...idle.values()].flat()) await statement.finalizeAsync();
      idle.clear();
      await sqlite.closeAsync();
    },
  };
}
