// The one door to the rules. The phone calls it to predict, and the server to decide.
import { ruleWords } from '../../locales/workflow.js';
import { entityNamed, opsOf, withoutBulk } from '../entities/index.js';
import { Refusal } from '../refusal.js';
import { stageId } from '../stages.js';
import { decideStage, stageDecision } from './approval.js';
import { settleJob } from './progress.js';
import { changeRecord } from './records.js';
import { moveStatus, statusMove } from './statusMove.js';
import { ChangeContext } from './ChangeContext.js';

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

function run(context, { entity: name, op, payload }) {
  if (DECISIONS.has(name) && op !== 'delete') return DECISIONS.get(name).run(context, payload);
  const entity = entityNamed(name);
  if (!entity?.writers || !opsOf(entity).includes(op)) {
    throw new Refusal(422, 'unknown_change', ruleWords.unknownChange);
  }
  return changeRecord(context, entity, op, payload);
}

// Asks `reader` and writes nothing: the answer lists the writes. Throws a Refusal.
// `replaying` is for a change that a phone has already saved: clashes with other records are
// left for the server to find, so that the work stays on screen until then.
export async function decideChange(reader, change, { actor, receivedAt = null, replaying }) {
  const at = change.at ?? receivedAt;
  const { id: changeId, seenAt } = change;
  const context = new ChangeContext(reader, { changeId, actor, at, receivedAt, seenAt, replaying });
  const { entity, id } = await run(context, change);
  for (const jobId of context.jobsToSettle) await settleJob(context, jobId);
  for (const step of context.putOff.values()) await step(context);
  const saved = change.op === 'delete' ? null : await context.get(entity, id);
  const { writes, reliedOn } = context;
  const used = entityNamed(change.entity)?.uses?.(change.payload).filter(Boolean) ?? context.used;
  return { record: saved ? withoutBulk(entity, saved) : { id }, writes, used, reliedOn };
}
