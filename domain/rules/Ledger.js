// Unsaved writes laid over some books, so that a refused change leaves nothing to undo.
//
// "Books" are anything with get(entity, id), find(entity, where, { bulky }) and
// count(entity, where): the server's database, the phone's, or another Ledger.
// A `where` maps columns to a value, or to an array of values.
import { ENTITIES } from '../entities/index.js';
import { layoutOf } from '../tables/rows.js';

const matches = (record, conditions) =>
  Boolean(record) &&
  conditions.every(([name, wanted]) =>
    Array.isArray(wanted) ? wanted.includes(record[name]) : record[name] === wanted,
  );

function inner(maps, entity) {
  if (!maps.has(entity)) maps.set(entity, new Map());
  return maps.get(entity);
}

export class Ledger {
  constructor(books) {
    this.books = books;
    this.read = new Map();
    this.answers = new Map();
    this.written = new Map();
  }

  async get(entity, id) {
    const write = this.written.get(entity)?.get(id);
    if (write) return write.after;
    const read = inner(this.read, entity);
    if (!read.has(id)) read.set(id, await this.books.get(entity, id));
    return read.get(id);
  }

  async ask(question, entity, where, options) {
    const answers = inner(this.answers, entity);
    const key = question + JSON.stringify([where, options]);
    if (!answers.has(key)) answers.set(key, await this.books[question](entity, where, options));
    return answers.get(key);
  }

  async find(entity, where = {}, options) {
    const stored = await this.ask('find', entity, where, options);
    if (!ENTITIES.get(entity).bulky) {
      const read = inner(this.read, entity);
      for (const record of stored) read.set(record.id, record);
    }
    const writes = inner(this.written, entity);
    const conditions = Object.entries(where);
    const found = stored.filter(({ id }) => !writes.has(id));
    for (const { after } of writes.values()) if (matches(after, conditions)) found.push(after);
    return found;
  }

  async count(entity, where = {}) {
    let count = await this.ask('count', entity, where);
    const conditions = Object.entries(where);
    for (const { before, after } of inner(this.written, entity).values()) {
      count += matches(after, conditions) - matches(before, conditions);
    }
    return count;
  }

  // Keeps the first `before`, so that each record has one write however often it changed.
  note({ entity, id, before, after }) {
    const writes = inner(this.written, entity);
    writes.set(id, { entity, id, before: writes.has(id) ? writes.get(id).before : before, after });
    return after;
  }

  // For a record known to be new. It takes the table's shape, so it equals what is read back.
  add(entity, values, before = null) {
    const after = {};
    for (const name of layoutOf(entity).columns) after[name] = values[name] ?? null;
    return this.note({ entity, id: after.id, before, after });
  }

  // Adds the record, or changes the given fields of the one with its id.
  async put(entity, values) {
    const before = await this.get(entity, values.id);
    return this.add(entity, { ...before, ...values }, before);
  }

  async remove(entity, id) {
    const before = await this.get(entity, id);
    if (before) this.note({ entity, id, before, after: null });
  }

  get writes() {
    return [...this.written.values()].flatMap((writes) => [...writes.values()]);
  }
}
