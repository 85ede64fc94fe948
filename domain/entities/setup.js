// The lists that a supervisor keeps in Setup.
import { entityNames, fieldWords as label, problemWords } from '../../locales/fields.js';
import { day, lines, quantity, text, yesOrNo } from '../fields.js';
import { inOrder } from '../order.js';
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

// The name and address on the shop's paperwork. Should two people each add one, the later counts.
export const shop = {
  name: 'shop',
  label: entityNames.shop,
  table: 'shops',
  route: 'shops',
  belongsTo: 'site',
  setup: true,
  writers: SUPERVISORS,
  fields: {
    name: text(label.shopName),
    address: text(label.address, { optional: true, multiline: true, max: 400 }),
  },
  kept: ['name', 'address'],
};

export const readShop = async (reader) => inOrder('shop', await reader.find('shop')).at(-1) ?? null;

export const machine = setupList({
  name: 'machine',
  table: 'machines',
  route: 'machines',
  uniqueBy: 'name',
  fields: { name: text(label.name) },
  kept: ['name'],
});

export const welder = setupList({
  name: 'welder',
  table: 'welders',
  route: 'welders',
  fields: {
    name: text(label.name),
    qualificationCode: text(label.qualificationCode, { optional: true }),
    qualifiedUntil: day(label.qualifiedUntil, { optional: true }),
  },
  kept: ['name', 'qualificationCode', 'qualifiedUntil'],
});

// One batch of a wire, electrode or flux.
export const consumable = setupList({
  name: 'consumable',
  table: 'consumables',
  route: 'consumables',
  uniqueBy: 'batchNumber',
  fields: { name: text(label.name), batchNumber: text(label.batchNumber) },
  kept: ['name', 'batchNumber'],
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
  fields: {
    code: text(label.wpsCode),
    ...Object.fromEntries(limitFields),
    efficiency: quantity(label.efficiency, undefined, { optional: true, blank: 1, most: 1 }),
  },
  kept: ['code'],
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

// Who added or edited a Setup record. `old` and `new` hold the fields that changed; `old` is null
// for one that was added.
export const setupEvent = { name: 'setupEvent', table: 'setupHistory', belongsTo: 'site' };
