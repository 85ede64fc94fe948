// An HTML template that escapes whatever is put into it, so users' text stays text.
import { withoutDirectionMarks } from '../../utils/directionMarks.js';

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function written(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(written).join('');
  if (value === null || value === undefined || value === false) return '';
  return withoutDirectionMarks(String(value)).replace(
    /[&<>"']/g,
    (character) => ENTITIES[character],
  );
}

/** Nested templates and arrays of them are kept; null, undefined and false write nothing. */
export function html(strings, ...values) {
  return new Markup(strings.reduce((text, next, i) => text + written(values[i - 1]) + next));
}

/** A style sheet. It takes only numbers and other sheets, since no escaping makes text safe here. */
export function css(strings, ...values) {
  if (!values.every((value) => Number.isFinite(value) || value instanceof Markup)) {
    throw new TypeError('A style sheet takes only numbers and other style sheets');
  }
  return html(strings, ...values);
}
