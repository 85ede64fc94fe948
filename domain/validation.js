// Checks values against an entity's fields, for forms and for the rules alike.
import { dequal } from 'dequal/lite';
import { Refusal } from './refusal.js';

const isBlank = (value) =>
  value === undefined || value === null || (typeof value === 'string' && !value.trim());

// A form in another unit gives a number back slightly changed.
const isSame = (value, old) =>
  typeof value === 'number' ? Math.abs(value - (old ?? NaN)) < 1e-4 : dequal(value, old);

// A description whose form is in other units than its record gives `asStored(values)`.
function rangeProblems({ fields, asStored }, typed, { before, now }) {
  const values = asStored?.(typed) ?? typed;
  const problems = {};
  for (const name in fields) {
    const value = values[name];
    if (isBlank(value) || (before && isSame(value, before[name]))) continue;
    const problem = fields[name].impossible?.(value, { now, values });
    if (problem) problems[name] = problem;
  }
  return problems;
}

/**
 * `check` sees whichever fields are valid, so its message shows while others are still blank.
 * Ranges are judged by the clock `now()`, and spare what an edit leaves as it was `before`.
 * With `alreadySaved` they are not judged at all.
 */
export function validate(description, input, { alreadySaved, ...occasion } = {}) {
  const { fields, check } = description;
  const values = {};
  const fieldProblems = {};
  for (const name in fields) {
    const field = fields[name];
    const given = isBlank(input[name]) ? undefined : input[name];
    if (given === undefined && field.optional) {
      values[name] = field.blank;
      continue;
    }
    const parsed = field.schema.safeParse(given);
    if (parsed.success) values[name] = parsed.data;
    else fieldProblems[name] = parsed.error.issues[0].message;
  }
  const outOfRange = alreadySaved ? {} : rangeProblems(description, values, occasion);
  for (const name in outOfRange) {
    fieldProblems[name] = outOfRange[name];
    delete values[name];
  }
  const crossProblems = {};
  const found = check?.(values);
  for (const name in found) {
    if (found[name] && !fieldProblems[name]) crossProblems[name] = found[name];
  }
  return { values, fieldProblems, crossProblems };
}

export const invalidField = ({ fields }, name, message) =>
  new Refusal(422, 'invalid', `${fields[name].label}: ${message}`, { fields: { [name]: message } });

export function validValues(description, input, occasion) {
  const { values, fieldProblems, crossProblems } = validate(description, input, occasion);
  const fields = { ...crossProblems, ...fieldProblems };
  const [first] = Object.keys(fields);
  if (!first) return values;
  const message = crossProblems[first] ?? invalidField(description, first, fields[first]).message;
  throw new Refusal(422, 'invalid', message, { fields });
}
