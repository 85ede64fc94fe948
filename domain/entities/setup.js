// The lists that a supervisor keeps in Setup.
import { entityNames, fieldWords as label, problemWords } from '../../locales/fields.js';
import { lines, quantity, text, yesOrNo } from '../fields.js';
import { SUPERVISORS } from '../roles.js';
import { rangesOf, WPS_PARAMETERS } from '../wpsRanges.js';

export const setupList = ({ name, fields, ...rest }) => ({
  name,
  label: entityNames[name],
  belongsTo: 'site',
  setup: true,
  writers: SUPERVISORS,
  fields: { ...fields, active: yesOrNo(label.active, true) },
  ...rest,
});

export const machine = setupList({
  name: 'machine',
  table: 'machines',
  route: 'machines',
  uniqueBy: 'name',
  fields: { name: text(label.name) },
});

export const welder = setupList({
  name: 'welder',
  table: 'welders',
  route: 'welders',
  fields: {
    name: text(label.name),
    qualificationCode: text(label.qualificationCode, { optional: true }),
  },
});

// Every limit is optional: stick welding has no gas, and many procedures set no travel speed.
const limitFields = WPS_PARAMETERS.flatMap(({ name, unit, zero, signed, min, max }) => [
  [min, quantity(label.least(label[name]), unit, { optional: true, zero, signed })],
  [max, quantity(label.most(label[name]), unit, { optional: true, zero, signed })],
]).filter(([column]) => column);

export const wps = setupList({
  name: 'wps',
  table: 'wps',
  route: 'wps',
  uniqueBy: 'code',
  fields: { code: text(label.wpsCode), ...Object.fromEntries(limitFields) },
  check: (values) =>
    Object.fromEntries(
      WPS_PARAMETERS.filter(({ min, max }) => values[min] > (values[max] ?? Infinity)).map(
        ({ min }) => [min, problemWords.minAboveMax],
      ),
    ),
  // A reading taken offline is judged by the revision on that phone.
  derive: (context, record, before) => ({
    revisions: before && [
      ...(before.revisions ?? []),
      { version: before.version, ranges: rangesOf(before) },
    ],
  }),
});

export const checklistTemplate = setupList({
  name: 'checklistTemplate',
  table: 'checklistTemplates',
  route: 'checklist-templates',
  fields: { name: text(label.name), items: lines(label.items) },
});
