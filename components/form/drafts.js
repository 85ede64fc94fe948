// What a form keeps of itself until it is saved.
import { dequal } from 'dequal/lite';
import { isBlank } from './useEntityForm.js';

export const differing = (a, b) => Object.keys(a).filter((name) => !dequal(a[name], b[name]));
export const pick = (values, names) =>
  Object.fromEntries(names.map((name) => [name, values[name]]));

/**
 * An edit keeps only the fields that were changed, so it undoes nobody else's work. A new record
 * also keeps what it was offered, but for the `following` values, which are worked out afresh.
 */
export function draftOf(typed, untouched, { editing, following }) {
  const changed = differing(typed, { ...untouched, ...following });
  if (changed.length === 0) return null;
  if (editing) return { typed: pick(typed, changed), was: pick(untouched, changed) };
  const offered = Object.keys(typed).filter(
    (name) => !isBlank(typed[name]) && !(name in following),
  );
  return { typed: pick(typed, [...offered, ...changed]) };
}
