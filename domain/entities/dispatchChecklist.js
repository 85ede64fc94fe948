// A job's own copy of a checklist template, ticked before dispatch.
import { z } from 'zod';
import { entityNames, fieldWords as label, problemWords } from '../../locales/fields.js';
import { ruleWords } from '../../locales/workflow.js';
import { itemsSchema, structured, text, textSchema } from '../fields.js';
import { wasQueued } from '../heat/loadRules.js';
import { derivedId } from '../ids.js';
import { Refusal } from '../refusal.js';
import { SUPERVISORS } from '../roles.js';

const item = z.object({
  label: textSchema().min(1, problemWords.required),
  checked: z.boolean(problemWords.yesOrNo).default(false),
});

const unticked = (items) => items.map((one) => ({ ...one, checked: false }));

const sameLabels = (items, others) =>
  others?.length === items.length && items.every(({ label: text }, n) => text === others[n]?.label);

// A list that waited on a phone has missed the clearing that rework gives to a stored one.
async function missedClearing(context, { jobId, items }) {
  const reworks = wasQueued(context) ? await context.find('rework', { jobId }) : [];
  const clearedAt = reworks
    .map(({ createdAt }) => createdAt)
    .sort()
    .at(-1);
  if (!(clearedAt > context.at)) return null;
  return { items: unticked(items), completedBy: null, clearedAt, updatedAt: clearedAt };
}

export const dispatchChecklist = {
  name: 'dispatchChecklist',
  label: entityNames.dispatchChecklist,
  table: 'dispatchChecklists',
  route: 'dispatch-checklists',
  belongsTo: 'job',
  stage: 'dispatch',
  writers: SUPERVISORS,
  fields: {
    items: structured(label.items, itemsSchema(item)),
    remarks: text(label.remarks, { optional: true, multiline: true }),
  },
  idFor: ({ jobId }) => derivedId(jobId, 'checklist'),
  // Ticks made before a rework must not come back after it.
  countsOn: (payload) =>
    ('items' in payload ? ['items', 'clearedAt'] : []).concat(
      'remarks' in payload ? 'remarks' : [],
    ),

  // Only the ticks that this person changed are applied, so a colleague's hold too.
  rebase(current, payload, saw) {
    const seen = saw.items ?? unticked(current.items);
    if (![payload.items, seen].every((items) => sameLabels(current.items, items))) return null;
    const items = payload.items.map((mine, n) =>
      mine.checked === seen[n].checked ? current.items[n] : mine,
    );
    return { payload: { ...payload, items }, saw: { ...saw, items: current.items } };
  },

  // Two people started the same checklist, each on their own phone.
  join: (existing, { items, remarks }) =>
    sameLabels(existing.items, items) &&
    [existing.remarks, ''].includes(remarks) && {
      items: items.map((mine, n) => (mine.checked ? mine : existing.items[n])),
    },

  async derive(context, { jobId, items, completedBy }, before) {
    const [other] =
      before || context.replaying ? [] : await context.find('dispatchChecklist', { jobId });
    if (other) throw new Refusal(409, 'conflict', ruleWords.oneChecklist, { current: other });
    const cleared = !before && (await missedClearing(context, { jobId, items }));
    if (cleared) return cleared;
    const complete = items.every(({ checked }) => checked);
    return { completedBy: complete ? (completedBy ?? context.actor.id) : null };
  },
};
