// better-sqlite3 behind the part of expo-sqlite's interface that the store uses.
import Database from 'better-sqlite3';

export function openNodeSqlite(file = ':memory:') {
  const database = new Database(file);
  const statements = new Map();
  function prepared(sql) {
    if (!statements.has(sql)) statements.set(sql, database.prepare(sql));
    return statements.get(sql);
  }
  return {
    database,
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, values = []) => prepared(sql).run(values),
    getAllAsync: async (sql, values = []) => prepared(sql).all(values),
    closeAsync: async () => void database.close(),
  };
}
