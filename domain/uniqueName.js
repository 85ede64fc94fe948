// Of two records in use under one name, nobody could tell which was chosen.
import { problemWords } from '../locales/fields.js';
import { jobKeyOf as keyOf } from './jobNumber.js';
import { Refusal } from './refusal.js';
import { titleOf } from './title.js';

/** For an entity whose description has `uniqueBy`. Namesakes from before may still be edited. */
export async function requireOwnName(context, { name, uniqueBy }, values, before) {
  if (!uniqueBy || !values.active) return;
  const key = keyOf(titleOf(values));
  if (before?.active && keyOf(titleOf(before)) === key) return;
  const inUse = await context.find(name, { active: true });
  const namesake = inUse.find((other) => keyOf(titleOf(other)) === key);
  if (!namesake) return;
  const message = problemWords.nameInUse(titleOf(namesake));
  throw new Refusal(422, 'duplicate_name', message, { fields: { [uniqueBy]: message } });
}
