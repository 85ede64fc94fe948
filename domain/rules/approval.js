// Approving, rejecting and reopening a stage.
import { entityNames, fieldWords as label } from '../../locales/fields.js';
import { ruleWords, stageNames, stageStateNames } from '../../locales/workflow.js';
import { entriesOfStage } from '../entities/index.js';
import { choice, text } from '../fields.js';
import { Refusal } from '../refusal.js';
import { INSPECTORS } from '../roles.js';
import { WORK_STAGES } from '../stages.js';
import { validValues } from '../validation.js';
import { JOB_ID, VERSION } from './address.js';
import { readOnly, refuse, requireJob, requireVersion, wrongRole } from './guards.js';
import { moveStage, stagesOf } from './progress.js';
import { raiseRework } from './rework.js';

const { pending, ...DECISIONS } = stageStateNames;

export const stageDecision = {
  label: entityNames.stage,
  fields: {
    stage: choice(label.stage, stageNames),
    state: choice(label.state, DECISIONS),
    note: text(label.note, { optional: true, multiline: true }),
  },
  decide: decideStage,
  urgent: ({ state }) => state === 'rejected',
  // An approval covers just what its author saw. A reject stands whatever came since.
  countsOn: ({ state }) => (state === 'rejected' ? [] : null),
};

// `concerns` make a note necessary; `blocks` forbid the approval.
export async function reviewStage(reader, job, name) {
  const review = { concerns: [], blocks: [] };
  let recorded = 0;
  for (const { entity, where } of entriesOfStage(name)) {
    const entries = await reader.find(entity.name, { jobId: job.id, ...where });
    recorded += entries.length;
    if (entity.review) {
      const { concerns = [], blocks = [] } = await entity.review(reader, job, name, entries);
      review.concerns.push(...concerns);
      review.blocks.push(...blocks);
    } else if (entity.flagged && entries.some(entity.flagged)) {
      review.concerns.push(
        (entity.concern ?? ruleWords.flagged)(entries.filter(entity.flagged).length),
      );
    }
  }
  if (recorded === 0) review.concerns.unshift(ruleWords.noEntries);
  return review;
}

function decisionRefusal(stage, state) {
  const no = (message) => new Refusal(422, 'stage_blocked', message);
  if (!WORK_STAGES.includes(stage.stage)) return no(ruleWords.notByHand(stage.stage));
  if (stage.state === state) return no(ruleWords.alreadyThere(state));
  return stage.state === 'rejected' ? no(ruleWords.stageInRework) : null;
}

// The states that this user may give the stage now. Reopening is offered only once it is done.
export function decisionsOpenTo(user, job, stage) {
  if (wrongRole(user, INSPECTORS) || readOnly(job)) return [];
  const states = [stage.state === 'done' ? 'in_progress' : 'done', 'rejected'];
  return states.filter((state) => !decisionRefusal(stage, state));
}

async function decideStage(context, payload) {
  refuse(wrongRole(context.actor, INSPECTORS));
  const job = await requireJob(context, validValues(JOB_ID, payload).jobId);
  refuse(readOnly(job));
  const { stage: name, state, note } = validValues(stageDecision, payload);
  const stage = (await stagesOf(context, job.id))[name];
  const { version } = validValues(VERSION, payload);
  requireVersion(context, stage, version);
  // Two people may each have found a fault, and each fault needs its own rework.
  const rejectedTwice = version !== stage.version && state === 'rejected' && stage.state === state;
  if (!rejectedTwice) refuse(decisionRefusal(stage, state));

  if (state === 'done') {
    const { concerns, blocks } = await reviewStage(context, job, name);
    if (blocks.length > 0) throw new Refusal(422, 'stage_blocked', blocks.join('; '));
    if (concerns.length > 0 && !note) {
      throw new Refusal(422, 'note_needed', ruleWords.noteNeeded(concerns));
    }
  }
  await moveStage(context, stage, state, note);
  if (state === 'rejected') {
    const reason = note || ruleWords.stageRejected(name);
    await raiseRework(context, { jobId: job.id, stage: name, reason });
  }
  return { entity: 'stage', id: stage.id };
}
