// Asks about values that an entity's description calls unlikely.
import { formWords } from '../../locales/form.js';
import { askToConfirm } from '../kit/index.js';

/** Resolves to whether all were confirmed. `settled` holds, and gains, the doubts not to ask again. */
export async function askIfRight(entity, doubts, settled) {
  for (const [name, message] of doubts) {
    if (settled.has(message)) continue;
    const confirmed = await askToConfirm({
      title: formWords.isItRight(entity.fields[name].label),
      message,
      confirmLabel: formWords.saveIt,
      cancelLabel: formWords.correctIt,
    });
    if (!confirmed) return false;
    settled.add(message);
  }
  return true;
}
