// Lets a form of °C fields be filled in and shown in the record's own unit.
import { formValues } from '../../domain/forms.js';
import { fromCelsius, stepFromCelsius, stepToCelsius, toCelsius } from '../../domain/heat/units.js';

const isStep = (name) => /rate|spread/i.test(name);

function converted({ fields }, record, convert) {
  const names = Object.keys(fields).filter((name) => fields[name].unit?.startsWith('°C'));
  const changed = names
    .filter((name) => record[name])
    .map((name) => [name, convert(name, record[name])]);
  return { ...record, ...Object.fromEntries(changed) };
}

export const storedValues = (entity, typed) =>
  converted(entity, typed, (name, value) =>
    (isStep(name) ? stepToCelsius : toCelsius)(value, typed.unit),
  );

/** The description to give a form. What it submits goes through `storedValues`. */
export const inOwnUnit = (entity) => ({
  ...entity,
  asStored: (typed) => storedValues(entity, typed),
  asTyped: (record) =>
    converted(entity, record, (name, value) =>
      Number((isStep(name) ? stepFromCelsius : fromCelsius)(value, record.unit).toFixed(4)),
    ),
});

/** Writes stored values into the form, in their `unit`. */
export function fillIn(form, entity, values) {
  const typed = formValues(entity, values);
  for (const name of Object.keys(values)) if (name in typed) form.setValue(name, typed[name]);
}

/** Field props that show the unit, and convert what is typed when it is switched. */
export function unitProps(entity, name, values, form) {
  if (name === 'unit') {
    const onChange = (unit) => fillIn(form, entity, { ...storedValues(entity, values), unit });
    return { optional: false, onChange };
  }
  const { unit } = entity.fields[name];
  return unit ? { unit: unit.replace('°C', `°${values.unit}`) } : {};
}
