// When one reading takes the place of another.
import { placeKey } from './sheet.js';

// An operator must not make someone else's failure disappear.
export const maySupersede = (user, reading) =>
  user.role !== 'operator' || reading.createdBy === user.id;

const placeOf = (reading) => [reading.jobId, reading.phase, placeKey(reading)].join();

// A re-measurement of something gone, or of another spot, stands as a reading of its own.
export async function supersededId(context, record, before) {
  if (before && placeOf(before) === placeOf(record)) return before.supersedesId;
  const { supersedesId } = before ?? record;
  const old = supersedesId && (await context.get('dimension', supersedesId));
  const replaces = old && placeOf(old) === placeOf(record);
  return replaces && (before || maySupersede(context.actor, old)) ? old.id : null;
}

// What took the place of a deleted reading also takes the place of the one before that.
export async function closeGap(context, { id, jobId, supersedesId }) {
  for (const later of await context.find('dimension', { jobId, supersedesId: id })) {
    await context.put('dimension', { id: later.id, supersedesId });
  }
}
