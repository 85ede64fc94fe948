// Decides one request's changes in order. Single routes and POST /changes both end up here.
import { entityNamed, withoutBulk } from '../../domain/entities/index.js';
import { idSchema } from '../../domain/fields.js';
import { Refusal } from '../../domain/refusal.js';
import { SUPERVISORS } from '../../domain/roles.js';
import { isDecision, isUrgent, laneOf, targetOf } from '../../domain/rules/changes.js';
import { noJob, refuse, wrongRole } from '../../domain/rules/guards.js';
import { ruleWords } from '../../locales/workflow.js';

const AHEAD_AT_MOST_MS = 10 * 60 * 1000;

const answerOf = (refusal) => ({ status: refusal.status, ...refusal.body });

// The rules never see this change, so nothing else has checked the parts that name its record.
async function currentTarget(site, change) {
  const { id, jobId, stage } = change.payload;
  const isId = (part) => part === undefined || idSchema.safeParse(part).success;
  if (![id, jobId, stage].every(isId)) return null;
  const target = targetOf(change);
  const found = entityNamed(target.entity) && (await site.get(target.entity, target.id));
  return found ? withoutBulk(target.entity, found) : null;
}

// A supervisor may send what someone else left on a phone. It stays that person's work.
async function actorOf(site, user, { author }) {
  if (!author || author.id === user.id) return { actor: user };
  refuse(wrongRole(user, SUPERVISORS));
  if (!(await site.get('person', author.id))) throw new Refusal(422, 'invalid', ruleWords.noAuthor);
  return { actor: author, sentBy: user.id };
}

// A phone's clock can jump while it is offline. The work is kept, under the time that it arrived.
function withPossibleTimes(change, now) {
  const possible = (instant) => (Date.parse(instant) > now + AHEAD_AT_MOST_MS ? null : instant);
  return { ...change, at: possible(change.at), seenAt: possible(change.seenAt) };
}

async function decide({ site, series, outcomes, now }, user, change) {
  try {
    if (!(change.after ?? []).every((id) => outcomes.get(id)?.status < 300)) {
      const current = await currentTarget(site, change);
      throw new Refusal(409, 'earlier_refused', ruleWords.earlierRefused, { current });
    }
    const { record, writes } = await series.decide(withPossibleTimes(change, now), {
      ...(await actorOf(site, user, change)),
      receivedAt: new Date(now).toISOString(),
    });
    // Deleting what is gone succeeds, but a job that this site never had is not "gone".
    const deletedNoJob = change.entity === 'job' && change.op === 'delete' && writes.length === 0;
    if (deletedNoJob && !(await site.wasDeleted('job', record.id))) throw noJob();
    return { status: change.op === 'create' && !isDecision(change) ? 201 : 200, record };
  } catch (error) {
    if (error instanceof Refusal) return answerOf(error);
    throw error;
  }
}

const ownerOf = (user, { author }) =>
  (author && SUPERVISORS.includes(user.role) ? author : user).id;

async function repeat(site, { user, brief }, change, { userId, status, body }) {
  if (userId !== ownerOf(user, change)) {
    return { status: 422, code: 'key_in_use', message: ruleWords.keyOfAnother };
  }
  if (body || brief) return { status, ...JSON.parse(body) };
  return { status, record: (await currentTarget(site, change)) ?? { id: targetOf(change).id } };
}

// A change left undecided holds back the rest of its lane, and whatever builds on it.
function isHeld(change, undecided) {
  const after = undecided.length > 0 && new Set(change.after);
  return undecided.some(
    (earlier) =>
      after.has(earlier.id) ||
      (laneOf(earlier) === laneOf(change) && (change.resent || !isUrgent(change))),
  );
}

/**
 * Goes on from `request.results`, and answers { results, undecided } as they then stand. It stops
 * early once `desk.isOverTime()`.
 */
export async function decideBatch(desk, request) {
  const { user, changes, brief, unrepeatable } = request;
  const [results, undecided] = [[...request.results], [...request.undecided]];
  for (const change of changes.slice(results.length)) {
    const { id } = change;
    const outcome = desk.outcomes.get(id);
    let answer;
    if (outcome) {
      answer = await repeat(desk.site, request, change, outcome);
    } else if (isHeld(change, undecided)) {
      answer = { status: 503, code: 'held_back', message: ruleWords.heldBack };
      undecided.push(change);
    } else {
      answer = await decide(desk, user, change);
      // After a restore it may only be waiting for another phone's resend, so "no" is not final.
      if (answer.status >= 300 && change.resent) {
        answer.final = false;
        undecided.push(change);
      } else if (!unrepeatable) desk.outcomes.keep(id, ownerOf(user, change), answer, brief);
    }
    results.push({ id, ...answer });
    if (desk.isOverTime()) break;
  }
  return { results, undecided };
}
