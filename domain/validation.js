// Checks values against an entity's fields, for forms and for the rules alike.
import { Refusal } from './refusal.js';

const isBlank = (value) =>
  value === undefined || value === null || (typeof value === 'string' && !value.trim());

// `check` sees whichever fields are valid, so its message shows while others are still blank.
export function validate({ fields, check }, input) {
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
  const crossProblems = {};
  const found = check?.(values);
  for (const name in found) {
    if (found[name] && !fieldProblems[name]) crossProblems[name] = found[name];
  }
  return { values, fieldProblems, crossProblems };
}

export const invalidField = ({ fields }, name, message) =>
  new Refusal(422, 'invalid', `${fields[name].label}: ${message}`, { fields: { [name]: message } });

export function validValues(description, input) {
  const { values, fieldProblems, crossProblems } = validate(description, input);
  const fields = { ...crossProblems, ...fieldProblems };
  const [first] = Object.keys(fields);
  if (!first) return values;
  const message = crossProblems[first] ?? invalidField(description, first, fields[first]).message;
  throw new Refusal(422, 'invalid', message, { fields });
}
