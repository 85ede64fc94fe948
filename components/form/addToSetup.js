// Leaves a form for Setup's own, and brings back the record that is made there.
import { router } from 'expo-router';

let waiting = null;

/** `onAdded(id, record)` gets the record too, since a covered form has not read it yet. */
export function addToSetup(entity, onAdded) {
  waiting = onAdded;
  router.push(`/setup-list/${entity}/new?forForm=1`);
}

/** For Setup's form, when its address has `forForm`. After a reload nobody is waiting. */
export function handToForm(record) {
  waiting?.(record.id, record);
  waiting = null;
}
