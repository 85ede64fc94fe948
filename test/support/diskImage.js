// A shop's records as they stand, to be put back as a disk image would be. Works on both databases.
import { insertRows } from '../../server/records/insertRows.js';

// Accounts are left as they are, so that nobody has to sign in again.
async function recordTables(db) {
  const has = (columns, wanted) => columns.some(({ name }) => name === wanted);
  const tables = (await db.introspection.getTables()).filter(
    ({ name, columns }) => has(columns, 'seq') || ['outcomes', 'pastEpochs'].includes(name),
  );
  return [...new Set(tables.map(({ name }) => name))].filter((name) => name !== 'sites');
}

export async function takeImage(db) {
  const site = await db.selectFrom('sites').select(['epoch', 'seq']).executeTakeFirst();
  const image = { site, rows: {} };
  for (const table of await recordTables(db)) {
    image.rows[table] = await db.selectFrom(table).selectAll().execute();
  }
  return image;
}

export async function putBack(db, image) {
  for (const table of await recordTables(db)) {
    const rows = image.rows[table] ?? [];
    await db.deleteFrom(table).execute();
    await insertRows(db, { table, columns: Object.keys(rows[0] ?? {}) }, rows.map(Object.values));
  }
  await db.updateTable('sites').set(image.site).execute();
}
