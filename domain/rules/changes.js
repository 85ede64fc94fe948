// What can be told of a change without deciding it. The queue and the server both ask.
import { entityNamed } from '../entities/index.js';
import { derivedId } from '../ids.js';
import { stageId } from '../stages.js';
import { stageDecision } from './approval.js';
import { readyMark } from './readyMark.js';
import { statusMove } from './statusMove.js';

// Changes that ask for a decision, as against those that carry a record's values.
const DECISIONS = new Map([
  ['jobStatus', statusMove],
  ['stage', stageDecision],
  ['readyMark', readyMark],
]);

export const isDecision = (change) => DECISIONS.has(change.entity);

// The label and fields of whatever a change carries.
export const describeChange = ({ entity }) => DECISIONS.get(entity) ?? entityNamed(entity);

// The record whose version a change carries.
export function targetOf({ id, entity, payload }) {
  if (entity === 'jobStatus') return { entity: 'job', id: payload.jobId };
  if (DECISIONS.has(entity)) return { entity: 'stage', id: stageId(payload.jobId, payload.stage) };
  return { entity, id: payload.id ?? derivedId(id, 'record/1') };
}

// Changes in one lane reach the server in order. Lanes do not wait for each other.
export const laneOf = ({ entity, payload }) =>
  entityNamed(entity)?.laneOf?.(payload) ?? payload.jobId ?? payload.id;

/** A reject or a hold. Until it arrives a bad part looks good, so it passes whatever waits. */
export const isUrgent = (change) =>
  change.op !== 'delete' && Boolean(describeChange(change)?.urgent?.(change.payload, change.op));
