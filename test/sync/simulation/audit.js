// The promise, checked at the end of a run against a plain model that shares nothing with the rules.
import assert from 'node:assert/strict';
import { ENTITIES } from '../../../domain/entities/index.js';
import { siteReader } from '../../../server/records/siteReader.js';
import { auditFurnace, isOwedToPhones } from './furnace.js';
import { SAMPLES } from './samples.js';

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

// Each saved change was applied, or waits for review, or was taken out of review by its author.
function auditFates({ phones, saved, applied, reviewed }) {
  const states = new Map(phones.flatMap((phone) => phone.changes()).map((c) => [c.id, c.state]));
  for (const [id, { entity, op }] of saved) {
    const fate = reviewed.has(id) ? 'review' : states.get(id);
    assert.equal(fate, applied.has(id) ? 'done' : 'review', `the fate of ${op} ${entity} ${id}`);
  }
}

// A reading that replaced the deleted one now replaces what that one did.
function forget(model, id) {
  const { supersedesId = null } = model.get(id).record;
  model.set(id, undefined);
  for (const other of model.values()) {
    if (other?.record.supersedesId === id) other.record.supersedesId = supersedesId;
  }
}

// Replays the applied changes in the server's order, keeping only what people typed.
function modelOf({ saved, applied }) {
  const model = new Map();
  for (const changeId of applied) {
    const { entity, op, payload, authorId, authorRole, at, seenAt } = saved.get(changeId);
    const { id = payload.jobId, version, decimals, ...values } = payload;
    const known = model.get(id);
    if (entity === 'stage' || !(entity in SAMPLES || entity === 'jobStatus')) continue;
    if (op === 'create') {
      assert.equal(known, undefined, `${entity} ${id} was created twice`);
      // A re-measurement stands alone if the reading is gone, or is not the operator's own.
      const replaced = model.get(values.supersedesId)?.record;
      const stands = !replaced || (authorRole === 'operator' && replaced.createdBy !== authorId);
      if (values.supersedesId && stands) values.supersedesId = null;
      const stamp = { createdBy: authorId, createdAt: at, updatedAt: at };
      model.set(id, { entity, record: { ...values, ...stamp, version: 1 } });
    } else if (known) {
      assert.equal(seenAt, known.record.updatedAt, `${op} of ${id} overwrote an edit it never saw`);
      const stamp = { updatedBy: authorId, updatedAt: at, version: known.record.version + 1 };
      Object.assign(known.record, entity === 'jobStatus' ? {} : values, stamp);
      if (op === 'delete') forget(model, id);
    }
  }
  return model;
}

async function auditRecords(world, reader) {
  const model = modelOf(world);
  for (const name of Object.keys(SAMPLES)) {
    for (const { id } of await reader.find(name)) {
      assert.ok(model.get(id) || !model.has(id), `deleted ${name} ${id} came back`);
    }
  }
  for (const [id, { entity, record } = {}] of model) {
    if (!entity || (record.jobId && !model.get(record.jobId))) continue;
    const stored = await reader.get(entity, id);
    assert.ok(stored, `${entity} ${id} is missing`);
    const held = Object.fromEntries(Object.keys(record).map((name) => [name, stored[name]]));
    assert.deepEqual(held, record, `${entity} ${id}`);
  }
}

async function auditHistory({ saved, applied }, reader) {
  const authors = new Map([...applied].map((id) => [saved.get(id).at, saved.get(id).authorId]));
  for (const event of await reader.find('historyEvent')) {
    assert.equal(event.userId, authors.get(event.at), `the author of ${event.action}`);
  }
}

async function auditPhones({ phones }, reader) {
  for (const name of ENTITIES.keys()) {
    const owed = await isOwedToPhones(reader, name);
    const onServer = byId((await reader.find(name)).filter(owed));
    for (const phone of phones)
      assert.deepEqual(byId((await phone.store.find(name)).filter(owed)), onServer, name);
  }
  for (const { sqlite } of phones) {
    assert.deepEqual(sqlite.database.prepare('SELECT * FROM serverCopies').all(), []);
  }
}

export async function audit(world) {
  const reader = siteReader(world.server.db, world.phones[0].user.siteId);
  auditFates(world);
  await auditRecords(world, reader);
  await auditHistory(world, reader);
  await auditFurnace(world, reader);
  await auditPhones(world, reader);
}
