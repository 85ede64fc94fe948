// The promise, checked at the end of a run against a plain model that shares nothing with the rules.
import assert from 'node:assert/strict';
import { ENTITIES } from '../../../domain/entities/index.js';
import { siteReader } from '../../../server/records/siteReader.js';
import { auditFurnace } from './furnace.js';
import { SAMPLES } from './samples.js';

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

// Each saved change was applied, or waits for review, or was taken out of review by its author.
function auditFates({ phones, saved, applied, reviewed, discarded }) {
  const states = new Map(phones.flatMap((phone) => phone.changes()).map((c) => [c.id, c.state]));
  for (const [id, { entity, op }] of saved) {
    // It may have arrived before a supervisor threw the phone's copy away.
    if (discarded.has(id)) continue;
    const fate = reviewed.has(id) ? 'review' : states.get(id);
    assert.equal(fate, applied.has(id) ? 'done' : 'review', `the fate of ${op} ${entity} ${id}`);
  }
}

// With `saw`, an action need not have seen every edit, but must have seen what it overwrites.
function auditSight({ op, saw, seenAt, payload }, record) {
  const message = `${op} of ${record.id} overwrote an edit it never saw`;
  if (!record.updatedAt || seenAt === record.updatedAt) return;
  assert.ok(saw, message);
  for (const name of Object.keys(saw).filter((one) => one in record && one in payload)) {
    assert.deepEqual(saw[name], record[name], message);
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

// What an author saw is the rules' to weigh, and nobody typed it.
const withoutPins = (entity, values) =>
  Object.fromEntries(
    Object.entries(values).filter(([name]) => !ENTITIES.get(entity)?.fields?.[name]?.pin),
  );

// Replays the applied changes in the server's order, keeping only what people typed.
function modelOf({ saved, applied, early }) {
  const model = new Map();
  for (const changeId of applied) {
    const change = saved.get(changeId);
    const { entity, op, payload, authorId, authorRole } = change;
    const { id = payload.jobId, version, decimals, restore, ...given } = payload;
    const values = withoutPins(entity, given);
    const known = model.get(id);
    // The server dates these itself.
    const at = early.has(changeId) ? undefined : change.at;
    if (entity === 'stage' || !(entity in SAMPLES || entity === 'jobStatus')) continue;
    if (entity === 'dispatchChecklist') {
      // Its ticks are merged, and cleared by rework.
      model.set(id, op === 'delete' ? undefined : { entity, record: { jobId: values.jobId } });
    } else if (op === 'create') {
      assert.equal(known, undefined, `${entity} ${id} was created twice`);
      // A re-measurement stands alone if the reading is gone, or is not the operator's own.
      const replaced = model.get(values.supersedesId)?.record;
      const stands = !replaced || (authorRole === 'operator' && replaced.createdBy !== authorId);
      if (values.supersedesId && stands) values.supersedesId = null;
      const origin = restore ? {} : { createdBy: authorId, createdAt: at };
      const typed = restore ? {} : values;
      model.set(id, {
        entity,
        record: { ...typed, id, jobId: values.jobId, ...origin, updatedAt: at, version: 1 },
      });
    } else if (known) {
      if (at) auditSight(change, known.record);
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
    for (const [name, value] of Object.entries(record).filter(([, one]) => one !== undefined)) {
      assert.deepEqual(stored[name], value, `${name} of ${entity} ${id}`);
    }
  }
}

async function auditHistory({ saved, applied, early }, reader) {
  const changes = [...applied].map((id) => saved.get(id));
  for (const { userId, at, action } of await reader.find('historyEvent')) {
    const made = changes.some(
      (one) => one.authorId === userId && (one.at === at || early.has(one.id)),
    );
    assert.ok(made, `the author of ${action}`);
  }
}

async function auditPhones({ phones }, reader) {
  for (const name of ENTITIES.keys()) {
    const onServer = byId(await reader.find(name));
    for (const phone of phones)
      assert.deepEqual(byId(await phone.store.find(name)), onServer, name);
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
