// The one door to the rules. The phone calls it to predict, and the server to decide.
import { ruleWords } from '../../locales/workflow.js';
import { entityNamed, opsOf, withoutBulk } from '../entities/index.js';
import { Refusal } from '../refusal.js';
import { stageId } from '../stages.js';
import { decideStage, stageDecision } from './approval.js';
import { settleJob } from './progress.js';
import { changeRecord } from './records.js';
import { moveStatus, statusMove } from './statusMove.js';
import { Work } from './Work.js';

// Changes that ask for a decision, as against those that carry a record's values.
const DECISIONS = new Map([
  ['jobStatus', { description: statusMove, run: moveStatus }],
  ['stage', { description: stageDecision, run: decideStage }],
]);

export const isDecision = (change) => DECISIONS.has(change.entity);

// The label and fields of whatever a change carries.
export const describeChange = ({ entity }) =>
  DECISIONS.get(entity)?.description ?? entityNamed(entity);

// The record whose version a change carries.
export function targetOf({ entity, payload }) {
  if (entity === 'jobStatus') return { entity: 'job', id: payload.jobId };
  if (entity === 'stage') return { entity, id: stageId(payload.jobId, payload.stage) };
  return { entity, id: payload.id };
}

// Changes in one lane reach the server in order. Lanes do not wait for each other.
export const laneOf = ({ entity, payload }) =>
  entityNamed(entity)?.laneOf?.(payload) ?? payload.jobId ?? payload.id;

function run(work, { entity: name, op, payload }) {
  if (DECISIONS.has(name) && op !== 'delete') return DECISIONS.get(name).run(work, payload);
  const entity = entityNamed(name);
  if (!entity?.writers || !opsOf(entity).includes(op)) {
    throw new Refusal(422, 'unknown_change', ruleWords.unknownChange);
  }
  return changeRecord(work, entity, op, payload);
}

// Reads `books` and writes nothing: the answer lists the writes. Throws a Refusal.
// `replaying` is for a change that a phone has already saved: clashes with other records are
// left for the server to find, so that the work stays on screen until then.
export async function decideChange(books, change, { actor, receivedAt = null, replaying }) {
  const at = change.at ?? receivedAt;
  const { id: changeId, seenAt } = change;
  const work = new Work(books, { changeId, actor, at, receivedAt, seenAt, replaying });
  const { entity, id } = await run(work, change);
  for (const jobId of work.jobsToSettle) await settleJob(work, jobId);
  const saved = change.op === 'delete' ? null : await work.get(entity, id);
  const { writes, reliedOn } = work;
  const used = entityNamed(change.entity)?.uses?.(change.payload).filter(Boolean) ?? work.used;
  return { record: saved ? withoutBulk(entity, saved) : { id }, writes, used, reliedOn };
}
