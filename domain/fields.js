// The kinds of field an entity is described with. Each has a label, a schema and its range.
import { z } from 'zod';
import { problemWords as says } from '../locales/fields.js';
import { LIMITS } from './limits.js';
import { amountRange, dayRange, leastOf, mostOf, timeProblem } from './ranges.js';

const orMissing = (message) => ({
  error: ({ input }) => (input === undefined || input === null ? says.required : message),
});

// PostgreSQL refuses NUL, and half a surrogate pair does not survive UTF-8.
const storable = (value) => !/[\0\uD800-\uDFFF]/u.test(value);

export const textSchema = (most = LIMITS.shortText) =>
  z
    .string(orMissing(says.text))
    .trim()
    .max(most, says.tooLong(most))
    .refine(storable, says.unprintable);

export const idSchema = z.string(orMissing(says.id)).regex(/^[\w.:-]{1,100}$/, says.id);
export const jobIdSchema = z.guid(orMissing(says.uuid)).toLowerCase();
// ISO 8601 also allows no seconds, and an offset with no colon.
const inFull = (value) =>
  typeof value === 'string'
    ? value.replace(/(T\d\d:\d\d)(?=[-+Z])/, '$1:00').replace(/([-+]\d\d)(\d\d)$/, '$1:$2')
    : value;
export const instantSchema = z
  .preprocess(inFull, z.iso.datetime({ offset: true, ...orMissing(says.instant) }))
  .transform((value) => new Date(value).toISOString());

// An optional field that is left out, null or empty takes its `blank` value.
export function field(kind, label, schema, { optional = false, blank = null, ...rest } = {}) {
  return { kind, label, schema, optional, blank, ...rest };
}

export function text(label, { max, ...options } = {}) {
  const most = max ?? (options.multiline ? LIMITS.remarks : LIMITS.shortText);
  const schema = options.optional ? textSchema(most) : textSchema(most).min(1, says.required);
  return field('text', label, schema, { blank: '', max: most, ...options });
}

// Its range is that of its unit, unless `least` and `most` narrow it.
export function quantity(label, unit, { zero = false, signed = false, ...options } = {}) {
  const { least = signed ? leastOf(unit) : 0, most = mostOf(unit), ...rest } = options;
  const any = z.number(orMissing(says.number));
  const unsigned = zero ? any.min(0, says.notNegative) : any.positive(says.positive);
  const schema = (signed ? any.meta({ minimum: least }) : unsigned).meta({ maximum: most });
  const impossible = amountRange(least, most, unit);
  return field('number', label, schema, { unit, signed, impossible, ...rest });
}

export function whole(label, least, most, options) {
  const message = says.wholeBetween(least, most);
  const schema = z.int(orMissing(message)).min(least, message).max(most, message);
  const unit = options?.unit;
  const impossible = unit && amountRange(least, mostOf(unit), unit);
  return field('integer', label, schema, { impossible, ...options });
}

// With no `blank`, an answer is required: an unanswered question is not a "no".
export const yesOrNo = (label, blank, options) =>
  field('boolean', label, z.boolean(orMissing(says.yesOrNo)), {
    optional: blank !== undefined,
    blank,
    ...options,
  });

export function choice(label, names, options) {
  const values = Object.keys(names);
  return field('choice', label, z.enum(values, orMissing(says.oneOf(values))), {
    options: values.map((value) => ({ value, label: names[value] })),
    ...options,
  });
}

export const reference = (label, entity, options) =>
  field('reference', label, idSchema, { entity, ...options });

// `past` is for the day on which something was done.
export const day = (label, { past, ...options } = {}) =>
  field('day', label, z.iso.date(orMissing(says.day)), { impossible: dayRange(past), ...options });

// When something was done.
export const instant = (label, options) =>
  field('instant', label, instantSchema, {
    impossible: (value, { now }) => timeProblem(Date.parse(value), now),
    ...options,
  });

export const itemsSchema = (item) => {
  const message = says.lines(LIMITS.checklistItems);
  const list = z.array(z.unknown(), orMissing(message));
  // The length is checked first, so that a huge list is refused before its items are read.
  return list.min(1, message).max(LIMITS.checklistItems, message).pipe(z.array(item));
};

export const lines = (label, options) =>
  field('lines', label, itemsSchema(textSchema().min(1, says.required)), options);

export const structured = (label, schema, options) => field('json', label, schema, options);
