// When the unit beside a typed length changes, writes the old unit into it: 1 mm is never 1 in.
import { useEffect, useRef } from 'react';
import { hasUnit } from '../../domain/dimensions/units.js';

const lengthWithUnit = (text, unit) => (hasUnit(text) ? text : `${text} ${unit}`);

/** `saved` is the `{ text, unit }` of the record, from which a restored draft may differ. */
export function KeepSize({ form, name, unit, saved, withUnit = lengthWithUnit }) {
  const text = form.getValues(name);
  const last = useRef(saved);
  useEffect(() => {
    const was = last.current;
    last.current = { text, unit };
    if (text && text === was?.text && unit !== was.unit) {
      form.setValue(name, withUnit(text, was.unit) ?? text);
    }
  }, [form, name, text, unit, withUnit]);
  return null;
}
