// Copies from a damaged store what the server cannot send again: the queue, drafts and settings.
import { connect, insertAll } from './connection.js';
import { readValue, rememberedKeyOf, writeValue } from './keyValues.js';
import { migrateStore } from './migrations.js';
import { movePlace, NOWHERE } from './place.js';

export const RESCUE_REPORT = 'rescue';

const QUEUES = ['savedChanges', 'pendingChanges'];
const JSON_CELLS = ['payload', 'after', 'patch', 'saw', 'base', 'value'];
const UNSENT = ['queued', 'review'];
// With no index to go by, rows are tried by number until this many in a row are missing.
const LONGEST_GAP = 5000;

function isSound(row) {
  try {
    for (const name of JSON_CELLS) if (row[name]) JSON.parse(row[name]);
    return Boolean(row.payload ?? row.value);
  } catch {
    return false;
  }
}

// One bad page ends a scan, but the rows on other pages can still be reached by number.
async function readRows(ask, table, known = []) {
  const all = await ask(`SELECT * FROM ${table}`);
  if (all) return { rows: all.filter(isSound), whole: all.every(isSound) };
  const rows = [];
  const [first] = (await ask(`SELECT min(rowid) AS id FROM ${table}`)) ?? [];
  const from = known[0] ?? first?.id ?? 1;
  for (let id = from, last = known.at(-1) ?? from; id < last + LONGEST_GAP; id += 1) {
    const [row] = (await ask(`SELECT * FROM ${table} WHERE rowid = ?`, id)) ?? [];
    if (row && isSound(row) && rows.push(row)) last = Math.max(last, id);
  }
  return { rows, whole: false };
}

// The index of states lies on other pages, and so can tell how many unsent changes there were.
async function readQueue(ask, table) {
  const listed = await ask(`SELECT position, state FROM ${table} INDEXED BY ${table}_state`);
  const positions = listed?.map(({ position }) => position).sort((a, b) => a - b);
  const { rows, whole } = await readRows(ask, table, positions);
  const count = (changes) => changes.filter(({ state }) => UNSENT.includes(state)).length;
  const lost = listed ? Math.max(0, count(listed) - count(rows)) : NaN;
  return { table, rows, kept: count(rows), lost: whole ? 0 : lost };
}

/** `fresh` is an empty database. Leaves in it the report { kept, lost, draftsLost }; `lost` may be null. */
export async function rescueStore(damaged, fresh) {
  const ask = (sql, ...values) => damaged.getAllAsync(sql, values).catch(() => null);
  const names = (await ask('SELECT name FROM sqlite_schema'))?.map(({ name }) => name);
  const queues = [];
  for (const table of QUEUES.filter((name) => names?.includes(name)))
    queues.push(await readQueue(ask, table));
  const values = names ? await readRows(ask, 'notes') : { rows: [] };
  const sum = (name) => queues.reduce((total, queue) => total + queue[name], 0);
  const lost = names && !Number.isNaN(sum('lost')) ? sum('lost') : null;

  await connect(fresh).write(async (tx) => {
    await migrateStore(tx, fresh);
    const step = await readValue(tx, 'tableStep');
    for (const { table, rows } of [...queues, { table: 'notes', ...values }]) {
      const columns = Object.keys(rows[0] ?? {});
      await insertAll(
        tx,
        'REPLACE',
        table,
        columns,
        rows.map((row) => columns.map((name) => row[name])),
      );
    }
    await writeValue(tx, 'tableStep', step);
    await writeValue(tx, 'lastSyncAt', null);
    await movePlace(tx, { ...NOWHERE, step: null });
    await writeValue(tx, rememberedKeyOf(RESCUE_REPORT), {
      kept: sum('kept'),
      lost,
      draftsLost: !values.whole,
    });
  });
}
