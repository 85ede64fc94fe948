// The job card itself, and the records that only the rules write.
import { entityNames, fieldWords as label } from '../../locales/fields.js';
import { ruleWords } from '../../locales/workflow.js';
import { day, reference, text } from '../fields.js';
import { jobKeyOf } from '../jobNumber.js';
import { partKeyOf } from '../jobs/partKey.js';
import { LIMITS } from '../limits.js';
import { qrPayloadOf } from '../qrPayload.js';
import { Refusal } from '../refusal.js';
import { SUPERVISORS } from '../roles.js';
import { newStage, STAGES } from '../stages.js';

export const job = {
  name: 'job',
  label: entityNames.job,
  table: 'jobs',
  writers: SUPERVISORS,
  fields: {
    jobNumber: text(label.jobNumber, { max: LIMITS.jobNumber }),
    partDescription: text(label.partDescription),
    material: text(label.material, { optional: true }),
    customer: text(label.customer, { optional: true }),
    customerRef: text(label.customerRef, { optional: true }),
    serialNumber: text(label.serialNumber, { optional: true }),
    drawing: text(label.drawing, { optional: true }),
    wpsId: reference(label.wps, 'wps', { optional: true }),
    dueDate: day(label.dueDate, { optional: true }),
  },
  // A status move raises the version too, and is no edit of the card.
  countsOn: () => Object.keys(job.fields),

  async derive(context, record, before) {
    const jobKey = jobKeyOf(record.jobNumber);
    const unchanged = before && jobKey === jobKeyOf(before.jobNumber);
    const namesakes = unchanged ? [] : await context.find('job', { jobKey });
    if (namesakes.length > 0 && !context.replaying) {
      const message = ruleWords.duplicateNumber(record.jobNumber);
      throw new Refusal(422, 'duplicate_job_number', message, { fields: { jobNumber: message } });
    }
    const keys = { jobKey, partKey: partKeyOf(record) };
    if (before) return keys;
    return { ...keys, qrPayload: qrPayloadOf(record.id), status: 'open', currentStage: STAGES[0] };
  },

  async afterWrite(context, before, after) {
    if (before) return;
    for (const name of STAGES) context.add('stage', newStage(after.id, name));
    await context.log(after.id, 'job_created', { toStatus: 'open' });
  },
};

export const stage = { name: 'stage', label: entityNames.stage, table: 'stages', belongsTo: 'job' };

export const historyEvent = { name: 'historyEvent', table: 'history', belongsTo: 'job' };

// Names of users, so that a phone can say who recorded what while offline.
export const person = { name: 'person', table: 'people', belongsTo: 'site', kept: ['name'] };
