// Saves changes that have no form of their own, and says what came of it.
import { showToast } from '../../components/kit/index.js';
import { saveAll } from '../../stores/saving.js';

/** Resolves to whether they were saved. */
export async function attempt(changes, success, draftKey) {
  try {
    await saveAll(changes, draftKey);
  } catch (error) {
    showToast(error.message, { tone: 'danger' });
    return false;
  }
  if (success) showToast(success);
  return true;
}
