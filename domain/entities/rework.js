// Work to be done again on one of stages 1 to 7.
import { entityNames, fieldWords as label } from '../../locales/fields.js';
import { stageNames } from '../../locales/workflow.js';
import { choice, text, yesOrNo } from '../fields.js';
import { INSPECTORS } from '../roles.js';
import { followRework } from '../rules/rework.js';
import { WORK_STAGES } from '../stages.js';

export const rework = {
  name: 'rework',
  label: entityNames.rework,
  table: 'reworks',
  route: 'reworks',
  belongsTo: 'job',
  stage: 'rework',
  writers: INSPECTORS,
  fields: {
    reason: text(label.reason, { multiline: true }),
    stage: choice(label.stage, Object.fromEntries(WORK_STAGES.map((s) => [s, stageNames[s]]))),
    action: text(label.action, { optional: true, multiline: true }),
    closed: yesOrNo(label.closed, false),
  },
  urgent: (payload, op) => op === 'create',

  afterWrite(context, before, after) {
    const raised = after && (after.stage !== before?.stage || (before.closed && !after.closed));
    return followRework(context, (after ?? before).jobId, raised && after.stage);
  },
};
