// The server's record tables: the shared steps, with a site and a sequence number on every row.
import { randomUUID } from 'node:crypto';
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

async function keepEpochs(db) {
  await createTable(db, 'pastEpochs', { lastSeq: 'bigint' });
  // The data from before the upgrade may be put back, and must then not pass for this.
  for (const { id, epoch, seq } of await db.selectFrom('sites').selectAll().execute()) {
    await db.insertInto('pastEpochs').values({ siteId: id, id: epoch, lastSeq: seq }).execute();
    await db.updateTable('sites').set({ epoch: randomUUID() }).where('id', '=', id).execute();
  }
}

async function ageOutcomes(db) {
  await db.schema.alterTable('outcomes').addColumn('bodySince', 'bigint').execute();
  await db
    .updateTable('outcomes')
    .set({ bodySince: Date.now() })
    .where('status', '<', 300)
    .execute();
  await db.schema
    .createIndex('outcomes_bodySince')
    .on('outcomes')
    .columns(['siteId', 'bodySince'])
    .where('bodySince', 'is not', null)
    .execute();
}

export const recordMigrations = {
  '100-sync': { up: createSyncTables },
  '200-epochs': { up: keepEpochs },
  '201-outcome-age': { up: ageOutcomes },
  ...Object.fromEntries(
    TABLE_STEPS.map((step, n) => [`${101 + n}-${step.name}`, { up: (db) => applyStep(db, step) }]),
  ),
};
