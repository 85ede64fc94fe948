// The server's record tables: the shared steps, with a site and a sequence number on every row.
import { indexesOf, TABLE_STEPS } from '../../domain/tables/index.js';

const SQL_TYPES = {
  text: 'text',
  json: 'text',
  integer: 'integer',
  boolean: 'integer',
  number: 'double precision',
};

const index = (db, table, columns) =>
  db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(['siteId', ...columns])
    .execute();

// Ids come from phones, so they are unique only within a site.
async function createTable(db, table, columns, key = ['id']) {
  let builder = db.schema.createTable(table).addColumn('siteId', 'text').addColumn('id', 'text');
  for (const [name, type] of Object.entries(columns)) {
    builder = builder.addColumn(name, SQL_TYPES[type] ?? type);
  }
  await builder.addPrimaryKeyConstraint(`${table}_key`, ['siteId', ...key]).execute();
}

async function applyStep(db, step) {
  for (const [table, columns] of Object.entries(step.create ?? {})) {
    await createTable(db, table, { seq: 'bigint', ...columns });
    await index(db, table, ['seq']);
  }
  for (const [table, columns] of Object.entries(step.add ?? {})) {
    for (const [name, type] of Object.entries(columns)) {
      await db.schema.alterTable(table).addColumn(name, SQL_TYPES[type]).execute();
    }
  }
  for (const [table, ...columns] of indexesOf(step)) await index(db, table, columns);
}

async function createSyncTables(db) {
  await createTable(db, 'outcomes', { userId: 'text', status: 'integer', body: 'json' });
  const deletion = { seq: 'bigint', entity: 'text', jobId: 'text' };
  await createTable(db, 'deletions', deletion, ['entity', 'id']);
  await index(db, 'deletions', ['seq']);
}

export const recordMigrations = {
  '100-sync': { up: createSyncTables },
  ...Object.fromEntries(
    TABLE_STEPS.map((step, n) => [`${101 + n}-${step.name}`, { up: (db) => applyStep(db, step) }]),
  ),
};
