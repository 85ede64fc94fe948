// The one door to the rules. The phone calls it to predict, and the server to decide.
import { ruleWords } from '../../locales/workflow.js';
import { entityNamed, opsOf, withoutBulk } from '../entities/index.js';
import { Refusal } from '../refusal.js';
import { ChangeContext } from './ChangeContext.js';
import { describeChange, isDecision, isUrgent } from './changes.js';
import { settleJob } from './progress.js';
import { changeRecord } from './records.js';
import { WriteBuffer } from './WriteBuffer.js';

function run(context, change) {
  const { op, payload } = change;
  const described = describeChange(change);
  if (isDecision(change) && op !== 'delete') return described.decide(context, payload);
  if (!described?.writers || !opsOf(described).includes(op)) {
    throw new Refusal(422, 'unknown_change', ruleWords.unknownChange);
  }
  return changeRecord(context, described, op, payload);
}

// Work that did not come straight from its author says so in the history of each job that it touches.
async function logDetour(context, { entity, lapsed }, sentBy) {
  const jobIdOf = (write) => (write.entity === 'job' ? write.id : write.after?.jobId);
  for (const jobId of new Set(context.writes.map(jobIdOf))) {
    if (!jobId || !(await context.get('job', jobId))) continue;
    await context.log(jobId, 'sent_late', { entity, sentBy, lapsed });
  }
}

async function decideOne(reader, change, { actor, sentBy, receivedAt = null, replaying }) {
  const { id: changeId, seenAt, saw } = change;
  const at = change.at ?? receivedAt;
  const facts = { changeId, actor, at, receivedAt, seenAt, saw, replaying };
  const context = new ChangeContext(reader, facts);
  const target = await run(context, change);
  for (const jobId of context.jobsToSettle) await settleJob(context, jobId);
  if (sentBy || change.lapsed) await logDetour(context, change, sentBy);
  return { context, target };
}

// A reject needs its job, and none of what it merely affects, such as a colleague's unsent checklist.
function usedBy(change, context) {
  const { entity, payload } = change;
  const named = isUrgent(change)
    ? [payload.id, payload.jobId]
    : entityNamed(entity)?.uses?.(payload);
  return named?.filter(Boolean) ?? context.used;
}

async function resultOf(change, { context, target: { entity, id } }) {
  const saved = change.op === 'delete' ? null : await context.get(entity, id);
  const { writes, reliedOn } = context;
  const used = usedBy(change, context);
  return { record: saved ? withoutBulk(entity, saved) : { id }, writes, used, reliedOn };
}

// Asks `reader` and writes nothing: the answer lists the writes. Throws a Refusal.
// `replaying` is for a change that a phone has already saved: clashes with other records are
// left for the server to find, so that the work stays on screen until then.
export async function decideChange(reader, change, options) {
  const decided = await decideOne(reader, change, options);
  for (const step of decided.context.putOff.values()) await step(decided.context);
  return resultOf(change, decided);
}

/**
 * Decides changes one after another. `keep(writes, change)` must lay each one's writes over
 * `buffer`. What they put off is done before a change of another entity, and by `finish`.
 */
export function startSeries(buffer, keep) {
  const putOff = new Map();
  let lastEntity;

  async function finish() {
    for (const { step, change } of putOff.values()) {
      const draft = new WriteBuffer(buffer);
      await step(draft);
      keep(draft.writes, change);
    }
    putOff.clear();
  }

  async function decide(change, options) {
    if (change.entity !== lastEntity) await finish();
    lastEntity = change.entity;
    const decided = await decideOne(buffer, change, options);
    const result = await resultOf(change, decided);
    keep(result.writes, change);
    for (const [key, step] of decided.context.putOff) putOff.set(key, { step, change });
    return result;
  }

  return { decide, finish };
}
