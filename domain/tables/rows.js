// Between records and SQL rows. Booleans are 0 or 1 and structures are JSON text, in any database.
import { ENTITIES } from '../entities/index.js';
import { columnsOf } from './index.js';

export function toCell(value) {
  if (value === undefined || value === null) return null;
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' ? JSON.stringify(value) : value;
}

/** A value with no column would be answered as saved, and lost. */
export function requireColumns(table, values) {
  for (const name in values) {
    if (!(name in columnsOf(table))) throw new Error(`${table}.${name} needs a table step`);
  }
}

// A furnace log is read again with each round that joins it, and comparing is quicker than parsing.
const LONG_TEXT = 100_000;
let lastLong = {};

/** A long structure may be shared with an earlier read, so nothing may change one in place. */
function parsed(text) {
  if (text.length < LONG_TEXT) return JSON.parse(text);
  if (text !== lastLong.text) lastLong = { text, value: JSON.parse(text) };
  return lastLong.value;
}

function layOut({ table, fields, bulky = [] }) {
  requireColumns(table, fields);
  const types = columnsOf(table);
  const columns = Object.keys(types);
  const booleans = columns.filter((name) => types[name] === 'boolean');
  const structures = columns.filter((name) => types[name] === 'json');
  return {
    table,
    columns,
    // Engines keep a copy of this compact, unlike an object that gains its fields one by one.
    blank: Object.fromEntries(columns.map((name) => [name, null])),
    lightColumns: columns.filter((name) => !bulky.includes(name)),
    toRow: (record) => columns.map((name) => toCell(record[name])),
    // Changes the row in place: a first sync reads hundreds of thousands.
    toRecord(row) {
      for (const name of booleans) if (row[name] !== null) row[name] = row[name] === 1;
      for (const name of structures) if (row[name]) row[name] = parsed(row[name]);
      return row;
    },
  };
}

const layouts = new Map();

export function layoutOf(entity) {
  if (!layouts.has(entity)) layouts.set(entity, layOut(ENTITIES.get(entity)));
  return layouts.get(entity);
}
