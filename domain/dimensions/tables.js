// Looks a size up in the two tolerance tables. Deviations come back in millimetres.
import { calloutWords as words } from '../../locales/callouts.js';
import { ISO_2768 } from './iso2768.js';
import { ISO_286 } from './iso286.js';
import { toMm } from './units.js';

const SMALLEST_GENERAL_MM = 0.5;

const rowFor = (rows, size) => rows.find(([over, upTo]) => size.gt(over) && size.lte(upTo));
const span = (rows) => [rows[0][0], rows.at(-1)[1]];

export function fitDeviations(size, fit) {
  // Older drawings write the hole class JS as Js.
  const name = fit.replace(/^Js/, 'JS');
  if (!Object.hasOwn(ISO_286, name)) throw new Error(words.unknownFit(fit));
  const row = rowFor(ISO_286[name], size);
  if (!row) throw new Error(words.fitRange(fit, ...span(ISO_286[name])));
  return [toMm(row[2], 'um'), toMm(row[3], 'um')];
}

export function generalDeviations(size, generalClass) {
  // In "mK" the second letter is about form and position, not size.
  const name = /^(?:iso\s*2768[-\s]*)?([fmcv])[hkl]?$/i.exec(generalClass)?.[1].toLowerCase();
  if (!name) throw new Error(words.unknownClass(generalClass));
  const rows = ISO_2768[name];
  const onFirstEdge = size.eq(SMALLEST_GENERAL_MM) && size.eq(rows[0][0]);
  const row = onFirstEdge ? rows[0] : rowFor(rows, size);
  if (!row) throw new Error(words.classRange(name, ...span(rows)));
  return [toMm(row[2], 'mm'), toMm(-row[2], 'mm')];
}
