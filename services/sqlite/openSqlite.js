// Opens a SQLite file on the phone.
import { openDatabaseAsync } from 'expo-sqlite';

// After a failed start, Android would hand back the first connection, and break it once the
// first handle is collected.
export const openSqlite = (name) => openDatabaseAsync(name, { useNewConnection: true });
