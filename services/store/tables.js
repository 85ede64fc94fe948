// The entity tables: the server's rows, with this phone's unsent changes laid over them.
import { layoutOf, toCell } from '../../domain/tables/rows.js';
import { asList, IN_LIST, insertAll } from './connection.js';

function filtered(entity, where) {
  const conditions = Object.entries(where);
  const tests = conditions.map(([name, to]) => `"${name}" ${Array.isArray(to) ? IN_LIST : 'IS ?'}`);
  return [
    `FROM "${layoutOf(entity).table}" WHERE ${tests.join(' AND ') || '1'}`,
    ...conditions.map(([, to]) => (Array.isArray(to) ? asList(to.map(toCell)) : toCell(to))),
  ];
}

export function phoneBooks(tx) {
  async function find(entity, where = {}, { bulky } = {}) {
    const { columns, lightColumns, toRecord } = layoutOf(entity);
    const [from, ...values] = filtered(entity, where);
    const selected = (bulky ? columns : lightColumns).join('","');
    return (await tx.all(`SELECT "${selected}" ${from}`, ...values)).map(toRecord);
  }

  return {
    find,
    get: async (entity, id) => (await find(entity, { id }, { bulky: true }))[0] ?? null,
    async count(entity, where = {}) {
      const [from, ...values] = filtered(entity, where);
      return (await tx.all(`SELECT count(*) AS count ${from}`, ...values))[0].count;
    },
  };
}

// What a live query listens for: an entity, one job's records of it, or one record.
export const topicOf = (entity, jobId) => (jobId ? `${entity}@${jobId}` : entity);

// `rows` are arrays of cells. A newer server may send columns that this release lacks.
export async function writeTable(tx, { entity, columns, rows }) {
  const layout = layoutOf(entity);
  const isKnown = (_, n) => layout.columns.includes(columns[n]);
  const known = columns.every(isKnown) ? rows : rows.map((row) => row.filter(isKnown));
  await insertAll(tx, 'REPLACE', layout.table, columns.filter(isKnown), known);
  for (const id of cellsUnder('id', { columns, rows })) tx.changed.add(id);
  for (const jobId of new Set(cellsUnder('jobId', { columns, rows }))) {
    tx.changed.add(topicOf(entity, jobId));
  }
  tx.changed.add(entity);
}

export function cellsUnder(name, { columns, rows }) {
  const n = columns.indexOf(name);
  return n < 0 ? [] : rows.map((row) => row[n]);
}

// `writes` are { entity, id, after }, with no `after` for a removal. Removals go first.
export async function writeRows(tx, writes) {
  const byEntity = new Map();
  for (const { entity, id, after } of writes) {
    if (!byEntity.has(entity)) byEntity.set(entity, { kept: [], gone: [] });
    if (after) byEntity.get(entity).kept.push(after);
    else byEntity.get(entity).gone.push(id);
    tx.changed.add(id);
  }
  for (const [entity, { kept, gone }] of byEntity) {
    const { table, columns, toRow } = layoutOf(entity);
    if (gone.length > 0) {
      const sql = `DELETE FROM "${table}" WHERE id ${IN_LIST}`;
      const returned = columns.includes('jobId') ? 'jobId' : 'id';
      for (const { jobId } of await tx.all(`${sql} RETURNING ${returned}`, asList(gone))) {
        tx.changed.add(topicOf(entity, jobId));
      }
    }
    await writeTable(tx, { entity, columns, rows: kept.map(toRow) });
  }
}
