// Unsaved writes laid over a reader, so that a refused change leaves nothing to undo.
//
// A reader is anything with get(entity, id), find(entity, where, { bulky }) and
// count(entity, where): the server's database, the phone's, or another WriteBuffer.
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

// Of a record or a `where`: the job that it belongs to, or a job's own number.
const jobOf = (values) => values?.jobId ?? values?.jobKey;

// The same reader, asked each question once.
function remembering(reader) {
  const [records, answers] = [new Map(), new Map()];
  function once(maps, entity, key, ask) {
    const known = inner(maps, entity);
    if (!known.has(key)) known.set(key, ask());
    return known.get(key);
  }
  async function findAndKeep(entity, where, options) {
    const found = await reader.find(entity, where, options);
    if (!ENTITIES.get(entity).bulky) {
      for (const record of found) inner(records, entity).set(record.id, Promise.resolve(record));
    }
    return found;
  }
  return {
    get: (entity, id) => once(records, entity, id, () => reader.get(entity, id)),
    find: (entity, where, options) =>
      once(answers, entity, JSON.stringify([where, options]), () =>
        findAndKeep(entity, where, options),
      ),
    count: (entity, where) =>
      once(answers, entity, JSON.stringify(where), () => reader.count(entity, where)),
  };
}

export class WriteBuffer {
  constructor(reader) {
    this.reader = reader instanceof WriteBuffer ? reader : remembering(reader);
    this.written = new Map();
    this.writtenByJob = new Map();
  }

  // The writes that `where` could match. Without this, a long batch costs its length squared.
  writesNear(entity, where) {
    const job = jobOf(where);
    const writes =
      typeof job === 'string' ? this.writtenByJob.get(entity)?.get(job) : this.written.get(entity);
    return writes?.values() ?? [];
  }

  get(entity, id) {
    const write = this.written.get(entity)?.get(id);
    return write ? Promise.resolve(write.after) : this.reader.get(entity, id);
  }

  async find(entity, where = {}, options) {
    const stored = await this.reader.find(entity, where, options);
    const writes = this.written.get(entity);
    if (!writes) return stored.slice();
    const found = stored.filter(({ id }) => !writes.has(id));
    for (const { after } of this.writesNear(entity, where)) {
      if (matches(after, where)) found.push(after);
    }
    return found;
  }

  async count(entity, where = {}) {
    let count = await this.reader.count(entity, where);
    for (const { before, after } of this.writesNear(entity, where)) {
      count += matches(after, where) - matches(before, where);
    }
    return count;
  }

  // Keeps the first `before`, so that each record has one write however often it changed.
  keep({ entity, id, before, after }) {
    const writes = inner(this.written, entity);
    const earlier = writes.get(id);
    const write = Object.assign(earlier ?? { entity, id, before }, { after });
    writes.set(id, write);
    // An id that is deleted and used again on another job is listed under both.
    for (const job of [jobOf(before), jobOf(after)]) {
      if (job) inner(inner(this.writtenByJob, entity), job).set(id, write);
    }
    return after;
  }

  // For a record known to be new. It takes the table's shape, so it equals what is read back.
  add(entity, values, before = null) {
    const { columns, blank } = layoutOf(entity);
    const after = { ...blank };
    for (const name of columns) after[name] = (name in values ? values : before)?.[name] ?? null;
    return this.keep({ entity, id: after.id, before, after });
  }

  // Adds the record, or changes the given fields of the one with its id.
  async put(entity, values) {
    return this.add(entity, values, await this.get(entity, values.id));
  }

  async remove(entity, id) {
    const before = await this.get(entity, id);
    if (before) this.keep({ entity, id, before, after: null });
  }

  get writes() {
    const all = [];
    for (const writes of this.written.values())
      for (const write of writes.values()) all.push(write);
    return all;
  }
}
