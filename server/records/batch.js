// Decides one request's changes in order. Single routes and POST /changes both end up here.
import { entityNamed, withoutBulk } from '../../domain/entities/index.js';
import { idSchema } from '../../domain/fields.js';
import { Refusal } from '../../domain/refusal.js';
import { decideChange, isDecision, laneOf, targetOf } from '../../domain/rules/decide.js';
import { noJob } from '../../domain/rules/guards.js';
import { ruleWords } from '../../locales/workflow.js';

const answerOf = (refusal) => ({ status: refusal.status, ...refusal.body });

// The rules never see this change, so nothing else has checked the parts that name its record.
async function currentTarget(buffer, change) {
  const { id, jobId, stage } = change.payload;
  const isId = (part) => part === undefined || idSchema.safeParse(part).success;
  if (![id, jobId, stage].every(isId)) return null;
  const target = targetOf(change);
  const found =
    entityNamed(target.entity) && target.id && (await buffer.get(target.entity, target.id));
  return found ? withoutBulk(target.entity, found) : null;
}

async function earlierRefused(buffer, change) {
  return new Refusal(409, 'earlier_refused', ruleWords.earlierRefused, {
    current: await currentTarget(buffer, change),
  });
}

async function decide({ buffer, outcomes }, user, change) {
  if (!(change.after ?? []).every((id) => outcomes.get(id)?.status < 300)) {
    return answerOf(await earlierRefused(buffer, change));
  }
  try {
    const receivedAt = new Date().toISOString();
    const { record, writes } = await decideChange(buffer, change, { actor: user, receivedAt });
    // Deleting what is gone succeeds, but a job that this site never had is not "gone".
    const deletedNoJob = change.entity === 'job' && writes.length === 0;
    if (deletedNoJob && !(await buffer.wasDeleted('job', record.id))) throw noJob();
    buffer.accept(writes);
    return { status: change.op === 'create' && !isDecision(change) ? 201 : 200, record };
  } catch (error) {
    if (error instanceof Refusal) return answerOf(error);
    throw error;
  }
}

function repeat(outcome, user) {
  if (outcome.userId === user.id) return { status: outcome.status, ...JSON.parse(outcome.body) };
  return { status: 422, code: 'key_in_use', message: ruleWords.keyOfAnother };
}

// A change left undecided holds back the rest of its lane, and whatever builds on it.
export async function decideBatch(desk, user, changes) {
  const heldLanes = new Set();
  const heldIds = new Set();
  const results = [];
  for (const change of changes) {
    const { id, after = [] } = change;
    const lane = laneOf(change);
    const outcome = desk.outcomes.get(id);
    let answer;
    let decided = true;
    if (outcome) {
      answer = repeat(outcome, user);
    } else if (heldLanes.has(lane) || after.some((earlier) => heldIds.has(earlier))) {
      answer = { status: 503, code: 'held_back', message: ruleWords.heldBack };
      decided = false;
    } else {
      answer = await decide(desk, user, change);
      // After a restore it may only be waiting for another phone's resend, so "no" is not final.
      decided = answer.status < 300 || !change.resent;
      if (decided) desk.outcomes.keep(id, user.id, answer);
      else answer = { ...answer, final: false };
    }
    if (!decided) {
      heldLanes.add(lane);
      heldIds.add(id);
    }
    results.push({ id, ...answer });
  }
  return results;
}
