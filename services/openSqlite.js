// Opens a SQLite file on the phone.
export { openDatabaseAsync as openSqlite } from 'expo-sqlite';
