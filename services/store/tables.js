// The entity tables: the server's rows, with this phone's unsent changes laid over them.
import { layoutOf, toCell } from '../../domain/tables/rows.js';
import { asList, EVERYTHING, IN_LIST, insertAll, insertJson } from './connection.js';

// Past this, running every live query again costs less than finding those that the rows concern.
const MOST_TEXT_READ = 50_000;

function filtered(entity, where) {
  const conditions = Object.entries(where);
  const tests = conditions.map(([name, to]) => `"${name}" ${Array.isArray(to) ? IN_LIST : 'IS ?'}`);
  return [
    `FROM "${layoutOf(entity).table}" WHERE ${tests.join(' AND ') || '1'}`,
    ...conditions.map(([, to]) => (Array.isArray(to) ? asList(to.map(toCell)) : toCell(to))),
  ];
}

export function tableReader(tx) {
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
    async countByJob(entity, jobId) {
      const [from, ...values] = filtered(entity, { jobId });
      const rows = await tx.all(`SELECT jobId, count(*) AS count ${from} GROUP BY 1`, ...values);
      return new Map(rows.map((row) => [row.jobId, row.count]));
    },
  };
}

// What a live query listens for: an entity, one job's records of it, or one record.
export const topicOf = (entity, jobId) => (jobId ? `${entity}@${jobId}` : entity);

function announce(tx, entity, records) {
  tx.changed.add(entity);
  for (const { id, jobId } of records) tx.changed.add(id).add(topicOf(entity, jobId));
}

/** The { id, jobId } of each row in a table of a page. */
export function keysIn({ columns, rows }) {
  const [id, jobId] = [columns.indexOf('id'), columns.indexOf('jobId')];
  return JSON.parse(rows).map((row) => ({ id: row[id], jobId: row[jobId] }));
}

// A newer server may send columns that this release lacks.
export async function writeTable(tx, table) {
  const layout = layoutOf(table.entity);
  const known = table.columns.map((name) => (layout.columns.includes(name) ? name : null));
  await insertJson(tx, 'REPLACE', layout.table, known, table.rows);
  if (table.rows.length > MOST_TEXT_READ) tx.changed.add(EVERYTHING);
  else announce(tx, table.entity, keysIn(table));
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
    await insertAll(tx, 'REPLACE', table, columns, kept.map(toRow));
    announce(tx, entity, kept);
  }
}
