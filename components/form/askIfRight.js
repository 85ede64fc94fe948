// Asks about values that look like slips, such as those that an entity's description calls unlikely.
import { formWords } from '../../locales/form.js';
import { askToConfirm } from '../kit/index.js';

/** Resolves to whether to keep a value that looks like a slip. The blue button goes back to it. */
export const askToKeep = (question) =>
  askToConfirm({
    confirmLabel: formWords.saveIt,
    cancelLabel: formWords.correctIt,
    wary: true,
    ...question,
  });

/** Resolves to whether all were confirmed. `settled` holds, and gains, the doubts not to ask again. */
export async function askIfRight(entity, doubts, settled) {
  for (const [name, message] of doubts) {
    if (settled.has(message)) continue;
    const title = formWords.isItRight(entity.fields[name].label);
    if (!(await askToKeep({ title, message }))) return false;
    settled.add(message);
  }
  return true;
}
