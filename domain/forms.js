// Between what a form holds (typed text) and what a change carries (numbers and lists).
import { z } from 'zod';
import { entityNamed } from './entities/index.js';
import { readNumber, showField } from './numbers.js';
import { validate } from './validation.js';

const describe = (entity) => (typeof entity === 'string' ? entityNamed(entity) : entity);
const isNumeric = (field) => field.kind === 'number' || field.kind === 'integer';

// "12 mm" in a millimetre field is 12.
export function withoutUnit(typed, unit) {
  const named = unit && typed.length > unit.length;
  return named && typed.toLowerCase().endsWith(unit.toLowerCase())
    ? typed.slice(0, -unit.length)
    : typed;
}

// Gives whatever is valid so far in `payload`, and a message for each other field in `problems`.
export function readForm(entity, typed, { decimalMark, ...occasion } = {}) {
  const description = describe(entity);
  const input = { ...typed };
  const decimals = {};
  const unreadable = {};
  for (const [name, field] of Object.entries(description.fields)) {
    if (typeof typed[name] !== 'string' || !typed[name].trim()) continue;
    if (field.kind === 'lines') {
      input[name] = typed[name].split(/\r?\n/).filter((line) => line.trim());
    } else if (isNumeric(field)) {
      try {
        const number = readNumber(withoutUnit(typed[name].trim(), field.unit), { decimalMark });
        input[name] = number.value;
        if (field.kind === 'number' && /\.\d*0$/.test(number.text)) {
          decimals[name] = number.decimals;
        }
      } catch (error) {
        unreadable[name] = error.message;
      }
    }
  }
  const { values, fieldProblems, crossProblems } = validate(description, input, occasion);
  return {
    payload: { ...values, decimals },
    problems: { ...fieldProblems, ...crossProblems, ...unreadable },
    crossProblems,
  };
}

export const formSchema = (entity, options) =>
  z.looseObject({}).transform((typed, context) => {
    const { payload, problems } = readForm(entity, typed, options);
    for (const [name, message] of Object.entries(problems)) {
      context.addIssue({ code: 'custom', path: [name], message });
    }
    return payload;
  });

/** `[field, message]` for each valid value that is worth a question before it is saved. */
export const doubtsAbout = (entity, values) =>
  Object.entries(describe(entity).unlikely?.(values) ?? {}).filter(([, message]) => message);

function formValue(field, name, record) {
  const value = record[name] ?? (field.optional ? field.blank : null);
  if (isNumeric(field)) return showField({ ...record, [name]: value }, name);
  if (field.kind === 'lines') return (value ?? []).join('\n');
  return field.kind === 'text' ? (value ?? '') : value;
}

// A description whose form differs from its record gives `asTyped(record)`.
export function formValues(entity, record = {}) {
  const { fields, asTyped } = describe(entity);
  const shown = asTyped?.(record) ?? record;
  return Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [name, formValue(field, name, shown)]),
  );
}
