// SQLite's failures in words that say what to do. Every platform passes on SQLite's own message.
import { storeWords } from '../../locales/store.js';

const KINDS = [
  ['store_damaged', /malformed|not a database/i, storeWords.damaged],
  // A browser reports a spent quota as an I/O error.
  ['store_full', /disk is full|disk I\/O error|quota/i, storeWords.full],
];

export function inPlainWords(cause) {
  const [code, , message] = KINDS.find(([, sign]) => sign.test(cause.message)) ?? [];
  return code ? Object.assign(new Error(message, { cause }), { code }) : cause;
}

/** The same database, failing in plain words. `onDamage` hears of a file that is past using. */
export function withPlainFaults(sqlite, onDamage) {
  const explain = (cause) => {
    const error = inPlainWords(cause);
    if (error.code === 'store_damaged') onDamage?.();
    throw error;
  };
  return {
    execAsync: (sql) => sqlite.execAsync(sql).catch(explain),
    runAsync: (sql, values) => sqlite.runAsync(sql, values).catch(explain),
    getAllAsync: (sql, values) => sqlite.getAllAsync(sql, values).catch(explain),
  };
}
