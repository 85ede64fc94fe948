// What the signed-in person does to the records. Each write is local first, then starts a sync.
import { sharingWords } from '../locales/sharing.js';
import { noteActivity } from './handOver.js';
import { currentShift, useSession } from './sessionStore.js';

export { newId } from '../services/sqlite/siteStore.js';

// Lets the screen draw the result before the network's work begins.
const SYNC_DELAY_MS = 50;

async function thenSync(write, draftKey) {
  noteActivity();
  const { shift, user } = useSession.getState();
  // A form may finish its work after the phone has changed hands. Its draft's key names its owner.
  const isOwn = shift && (!draftKey || draftKey.startsWith(`${user.id}/`));
  if (!isOwn) throw new Error(sharingWords.handedOver);
  const result = await write(shift.store, user);
  setTimeout(shift.sync.run, SYNC_DELAY_MS);
  return result;
}

// `change` is { entity, op, payload }, with `seen` (the record as the form opened it) for an edit
// and `draftKey` for a draft to drop. Answers the record, or throws a Refusal.
export const save = (change) =>
  thenSync((store, user) => store.save(user, change), change.draftKey);

// Several changes, all or none.
export const saveAll = (changes, draftKey, onProgress) =>
  thenSync((store, user) => store.saveAll(user, changes, draftKey, onProgress), draftKey);

export const applyAgain = (changeId, edits) =>
  thenSync((store, user) => store.applyAgain(user, changeId, edits));

export const discardChange = (changeId) => currentShift().store.discard(changeId);

export const discardChanges = (changeIds) => currentShift().store.discardAll(changeIds);

export const sendFor = (authorId) => thenSync((store, user) => store.sendFor(user, authorId));

export const discardFor = (authorId) => thenSync((store, user) => store.discardFor(user, authorId));

export const remember = (key, value) => currentShift().store.remember(key, value);
