// How a WPS shows in Setup: its limits in a line, and in pairs on its form.
import { Type } from '../../components/kit/index.js';
import { CODE_INPUT } from '../../constants/inputs.js';
import { showField } from '../../domain/numbers.js';
import { WPS_PARAMETERS } from '../../domain/wpsRanges.js';
import { fieldWords } from '../../locales/fields.js';
import { setupWords as words } from '../../locales/setup.js';

export const wpsSummary = (wps) =>
  WPS_PARAMETERS.map(({ min, max, unit }) => {
    const [least, most] = [showField(wps, min), showField(wps, max)];
    if (least && most) return `${least}–${most}\u00A0${unit}`;
    return (least || most) && `${least ? '≥' : '≤'}\u00A0${least || most}\u00A0${unit}`;
  })
    .filter(Boolean)
    .join(' · ');

// Half a phone's width holds only a short label.
const LIMIT_LABELS = new Map(
  WPS_PARAMETERS.flatMap(({ name, min, max }) => {
    const label = words.shortNames[name] ?? fieldWords[name];
    return [
      [min, words.least(label)],
      [max, words.most(label)],
    ];
  }).filter(([column]) => column),
);
const limits = [...LIMIT_LABELS.keys()];
const pairs = limits.flatMap((name, index) => (index % 2 ? [] : [[name, limits[index + 1]]]));

const blankHint = (
  <Type variant="note" tone="muted">
    {words.limitsHint}
  </Type>
);

export const wpsForm = {
  fields: ['code', ...pairs, 'efficiency'],
  fieldProps: (name) => {
    if (name === 'code') return { ...CODE_INPUT, after: blankHint };
    if (name === 'efficiency') return { hint: words.efficiencyHint };
    return { label: LIMIT_LABELS.get(name), optional: false };
  },
};
