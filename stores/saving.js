// What the signed-in person does to the records. Each write is local first, then starts a sync.
import { currentShift, useSession } from './sessionStore.js';

export { newId } from '../services/sqlite/siteStore.js';

// Lets the screen draw the result before the network's work begins.
const SYNC_DELAY_MS = 50;

async function thenSync(write) {
  const { shift, user } = useSession.getState();
  const result = await write(shift.store, user);
  setTimeout(shift.sync.run, SYNC_DELAY_MS);
  return result;
}

// `change` is { entity, op, payload }, with `seen` (the record as the form opened it) for an edit
// and `draftKey` for a draft to drop. Answers the record, or throws a Refusal.
export const save = (change) => thenSync((store, user) => store.save(user, change));

// Several changes, all or none.
export const saveAll = (changes, draftKey) =>
  thenSync((store, user) => store.saveAll(user, changes, draftKey));

export const applyAgain = (changeId, edits) =>
  thenSync((store, user) => store.applyAgain(user, changeId, edits));

export const discardChange = (changeId) => currentShift().store.discard(changeId);

export const sendFor = (authorId) => thenSync((store, user) => store.sendFor(user, authorId));

export const discardFor = (authorId) => thenSync((store, user) => store.discardFor(user, authorId));

export const remember = (key, value) => currentShift().store.remember(key, value);
