// What the sections' tables share, such as who recorded an entry and when.
import { coverWords as words } from '../../../locales/dossier.js';
import { showInstant } from '../../../utils/dates.js';
import { textColumns } from '../layout/rows.js';
import { styled } from '../layout/type.js';

export const RECORDED = textColumns(words.by, words.when);

export function recorded(names, { createdBy, createdAt, updatedBy, updatedAt, version }) {
  const edited = version > 1;
  return [
    [
      names.title('person', createdBy),
      edited && styled.small(words.edited(names.title('person', updatedBy))),
    ],
    [showInstant(createdAt), edited && styled.small(showInstant(updatedAt))],
  ];
}

/** The same in one column, for a table that has many. */
export const RECORDED_BRIEFLY = { name: words.recorded };

export function recordedBriefly(names, entry) {
  const [[by, editedBy], [when, editedWhen]] = recorded(names, entry);
  return [by, styled.small(when), editedBy, editedWhen];
}

export const badIf = (isBad, text) => (isBad ? styled.bad(text) : text);

export const listed = (...parts) => parts.flat().filter(Boolean).join(', ');

/** The lists of `items` that have the same key, in the order in which they first come. */
export function groupsOf(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return [...groups.values()];
}
