// A job's plan and entries in one statement: each costs several trips to the thread that holds SQLite.
import { ENTRY_ENTITIES } from '../../domain/entities/index.js';
import { inOrder } from '../../domain/order.js';
import { layoutOf } from '../../domain/tables/rows.js';

export const JOB_ENTITIES = ['planFeature', ...ENTRY_ENTITIES.map(({ name }) => name)];

const LAYOUTS = JOB_ENTITIES.map(layoutOf);
const CELLS = Array.from(
  { length: Math.max(...LAYOUTS.map(({ lightColumns }) => lightColumns.length)) },
  (_, n) => `c${n}`,
);

// The tables are padded to one width. As JSON, a reading would be rounded to 15 digits.
const SQL = LAYOUTS.map(({ table, lightColumns: names }, part) => {
  const cells = CELLS.map((cell, n) => `${names[n] ? `"${names[n]}"` : 'NULL'} AS ${cell}`);
  return `SELECT ${part} AS part, ${cells} FROM "${table}" WHERE jobId = ?`;
}).join(' UNION ALL ');

/** The records of each of JOB_ENTITIES, by its name, as `find` lists them. */
export async function readJobEntries(tx, jobId) {
  const found = LAYOUTS.map(() => []);
  for (const row of await tx.all(SQL, ...LAYOUTS.map(() => jobId))) {
    const { blank, lightColumns, toRecord } = LAYOUTS[row.part];
    const record = { ...blank };
    lightColumns.forEach((name, n) => (record[name] = row[CELLS[n]]));
    found[row.part].push(toRecord(record));
  }
  return Object.fromEntries(JOB_ENTITIES.map((name, part) => [name, inOrder(name, found[part])]));
}

/** `reader`, but what it is asked about this job's `entries` is answered from them. */
export const knowing = (reader, jobId, entries) => ({
  ...reader,
  async find(entity, where, options) {
    if (where?.jobId !== jobId || !entries[entity] || options) {
      return reader.find(entity, where, options);
    }
    const wanted = Object.entries(where).map(([name, to]) => [name, [to].flat()]);
    return entries[entity].filter((entry) =>
      wanted.every(([name, to]) => to.includes(entry[name])),
    );
  },
});
