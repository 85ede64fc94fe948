// Unsaved writes laid over some books, so that a refused change leaves nothing to undo.
//
// "Books" are anything with get(entity, id), find(entity, where, { bulky }) and
// count(entity, where): the server's database, the phone's, or another Ledger.
// A `where` maps columns to a value, or to an array of values.
import { ENTITIES } from '../entities/index.js';
import { layoutOf } from '../tables/rows.js';

function matches(record, where) {
  if (!record) return false;
  for (const name in where) {
    const wanted = where[name];
    if (Array.isArray(wanted) ? !wanted.includes(record[name]) : record[name] !== wanted) {
      return false;
    }
  }
  return true;
}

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
    this.writtenByJob = new Map();
  }

  // The writes that `where` could match. Without this, a long batch costs its length squared.
  writesNear(entity, { jobId }) {
    const writes =
      typeof jobId === 'string'
        ? this.writtenByJob.get(entity)?.get(jobId)
        : this.written.get(entity);
    return writes?.values() ?? [];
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
    if (answers.has(key)) return answers.get(key);
    const answer = await this.books[question](entity, where, options);
    answers.set(key, answer);
    if (question === 'find' && !ENTITIES.get(entity).bulky) {
      const read = inner(this.read, entity);
      for (const record of answer) read.set(record.id, record);
    }
    return answer;
  }

  async find(entity, where = {}, options) {
    const stored = await this.ask('find', entity, where, options);
    const writes = this.written.get(entity);
    const found = stored.filter(({ id }) => !writes?.has(id));
    for (const { after } of this.writesNear(entity, where)) {
      if (matches(after, where)) found.push(after);
    }
    return found;
  }

  async count(entity, where = {}) {
    let count = await this.ask('count', entity, where);
    for (const { before, after } of this.writesNear(entity, where)) {
      count += matches(after, where) - matches(before, where);
    }
    return count;
  }

  // Keeps the first `before`, so that each record has one write however often it changed.
  note({ entity, id, before, after }) {
    const writes = inner(this.written, entity);
    const earlier = writes.get(id);
    const write = Object.assign(earlier ?? { entity, id, before }, { after });
    writes.set(id, write);
    // An id that is deleted and used again on another job is listed under both.
    for (const record of [before, after]) {
      if (record?.jobId) inner(inner(this.writtenByJob, entity), record.jobId).set(id, write);
    }
    return after;
  }

  // For a record known to be new. It takes the table's shape, so it equals what is read back.
  add(entity, values, before = null) {
    const { columns, blank } = layoutOf(entity);
    const after = { ...blank };
    for (const name of columns) after[name] = values[name] ?? null;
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
