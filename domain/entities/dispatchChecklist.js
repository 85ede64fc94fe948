// A job's own copy of a checklist template, ticked before dispatch.
import { z } from 'zod';
import { entityNames, fieldWords as label, problemWords } from '../../locales/fields.js';
import { itemsSchema, structured, text, textSchema } from '../fields.js';
import { SUPERVISORS } from '../roles.js';

const item = z.object({
  label: textSchema().min(1, problemWords.required),
  checked: z.boolean(problemWords.yesOrNo).default(false),
});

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
  derive: (context, { items, completedBy }) => ({
    completedBy: items.every(({ checked }) => checked) ? (completedBy ?? context.actor.id) : null,
  }),
};
