// Asks for a note and saves with it. A refused save brings the note back, with the reason.
import { askUntilDone, showToast } from '../../stores/promptStore.js';
import { saveAll } from '../../stores/saving.js';
import { useSession } from '../../stores/sessionStore.js';

// Someone who is refused may leave the sheet to see what changed, and then ask again.
const unsavedNotes = new Map();

/**
 * Takes askForNote's options, with `about` (the id of the record), `changesOf(note)`, the `success`
 * toast, and `beforeSave`, which resolves to false to stop. Resolves to whether it saved.
 */
export async function attemptWithNote({ about, changesOf, success, beforeSave, ...question }) {
  const key = [useSession.getState().user.id, about, question.title].join('/');
  const initial = unsavedNotes.get(key) ?? question.initial;
  const saved = await askUntilDone({ ...question, initial }, async (note) => {
    unsavedNotes.set(key, note);
    if (beforeSave && !(await beforeSave())) return false;
    return saveAll(changesOf(note));
  });
  if (!saved) return false;
  unsavedNotes.delete(key);
  if (success) showToast(success);
  return true;
}
