// Marking a stage ready for inspection. It is no state, and any other write to the stage clears it.
import { markFields as label } from '../../locales/inspection.js';
import { ruleWords, stageNames } from '../../locales/workflow.js';
import { choice, yesOrNo } from '../fields.js';
import { Refusal } from '../refusal.js';
import { ROLES } from '../roles.js';
import { WORK_STAGES } from '../stages.js';
import { isClosed } from '../status.js';
import { validValues } from '../validation.js';
import { JOB_ID, VERSION } from './address.js';
import { readOnly, refuse, requireJob, requireVersion, wrongRole } from './guards.js';
import { stagesOf } from './progress.js';

export const readyMark = {
  label: label.mark,
  fields: { stage: choice(label.stage, stageNames), ready: yesOrNo(label.ready) },
  decide: markStage,
  // A mark speaks for the entries that its author saw. Taking it back stands whatever came since.
  countsOn: ({ ready }) => (ready ? null : []),
};

const isDecided = ({ state }) => state === 'done' || state === 'rejected';

function markRefusal({ stage, state }) {
  const no = (message) => new Refusal(422, 'stage_blocked', message);
  if (!WORK_STAGES.includes(stage)) return no(ruleWords.notByHand(stage));
  return isDecided({ state }) ? no(ruleWords.alreadyThere(state)) : null;
}

export const mayMark = (job, stage) => !readOnly(job) && !markRefusal(stage);

export const isWaiting = (job, stage) => Boolean(stage.readyAt) && !isClosed(job);

async function markStage(context, payload) {
  refuse(wrongRole(context.actor, ROLES));
  const job = await requireJob(context, validValues(JOB_ID, payload).jobId);
  refuse(readOnly(job));
  const { stage: name, ready } = validValues(readyMark, payload);
  const { version } = validValues(VERSION, payload);
  const stage = (await stagesOf(context, job.id))[name];
  const target = { entity: 'stage', id: stage.id };
  // A mark that arrives after the inspection has had its answer, and leaves nothing to review.
  const overtaken = isDecided(stage) && version < stage.version;
  if (overtaken || ready === Boolean(stage.readyAt)) return target;
  requireVersion(context, stage, version);
  refuse(markRefusal(stage));

  // The version stays, since a mark changes nothing that an approval on its way covers.
  const [readyBy, readyAt] = ready ? [context.actor.id, context.at] : [null, null];
  await context.put('stage', { ...stage, readyBy, readyAt });
  await context.log(job.id, ready ? 'marked_ready' : 'mark_withdrawn', { stage: name });
  return target;
}
