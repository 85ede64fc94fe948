// A dye penetrant inspection of one area. A reject raises rework.
import { choiceWords, entityNames, fieldWords as label } from '../../locales/fields.js';
import { ruleWords } from '../../locales/workflow.js';
import { choice, quantity, text, yesOrNo } from '../fields.js';
import { INSPECTORS } from '../roles.js';
import { raiseRework } from '../rules/rework.js';

const isReject = (report) => report?.result === 'reject';

export const dpReport = {
  name: 'dpReport',
  label: entityNames.dpReport,
  table: 'dpReports',
  route: 'dp-reports',
  belongsTo: 'job',
  stage: 'dp',
  writers: INSPECTORS,
  fields: {
    area: text(label.area),
    indications: yesOrNo(label.indications),
    description: text(label.description, { optional: true, multiline: true }),
    result: choice(label.result, choiceWords.result),
    timing: choice(label.timing, choiceWords.timing, { optional: true }),
    procedure: text(label.procedure, { optional: true }),
    penetrantBatch: text(label.penetrantBatch, { optional: true }),
    dwellMin: quantity(label.dwell, 'min', { optional: true }),
    developingMin: quantity(label.developing, 'min', { optional: true }),
  },
  flagged: isReject,
  urgent: isReject,
  countsOn: (payload) =>
    isReject(payload) ? Object.keys(payload).filter((name) => name in dpReport.fields) : null,

  async afterWrite(context, before, after) {
    if (!isReject(after) || isReject(before)) return;
    const { jobId, id: sourceId } = after;
    if ((await context.count('rework', { jobId, sourceId, closed: false })) > 0) return;
    const reason = ruleWords.dpRejected(after.area, after.description);
    await raiseRework(context, { jobId, stage: 'dp', reason, sourceId });
  },
};
