// The columns of an entity's sheet: its fields, what it computes, and whatever else its table keeps.
// A column is a field with its `name`. It may `read(record, seen)` a value that is not stored, and
// `show(value, record, seen)` one as words.
import { showLength } from '../../domain/dimensions/units.js';
import { unitOfFeature } from '../../domain/dimensions/calloutFields.js';
import { choice, instant, reference, text, yesOrNo } from '../../domain/fields.js';
import { columnsOf } from '../../domain/tables/index.js';
import { rangeOf, WPS_PARAMETERS } from '../../domain/wpsRanges.js';
import { fieldWords } from '../../locales/fields.js';
import { detailWords, logWords } from '../../locales/jobDetail.js';
import { cellWords, headings as own } from '../../locales/workbook.js';
import { roleNames, stageNames, stageStateNames, statusNames } from '../../locales/workflow.js';
import { HEAT_COLUMNS } from './heatColumns.js';
import { nameOf, spelledOut } from './values.js';

// The app's own bookkeeping, and copies whose contents other columns give.
export const UNLISTED = [
  ...['decimals', 'jobKey', 'partKey', 'qrPayload', 'revisions', 'revision'],
  ...['frozen', 'outcome', 'procedure', 'furnace', 'names', 'gaugeName'],
  ...['position', 'detail', 'old', 'new'],
];
// Who and when come last, in this order.
const CLOSING = ['createdAt', 'createdBy', 'updatedAt', 'updatedBy', 'receivedAt', 'version', 'id'];

const rangeLines = (ranges) =>
  [
    ...WPS_PARAMETERS.map(({ name, unit }) => ({ name, unit, ...rangeOf(ranges, name) }))
      .filter(({ min, max }) => min !== null || max !== null)
      .map(
        ({ name, unit, min, max }) => `${fieldWords[name]} ${cellWords.range(min, max)} ${unit}`,
      ),
    ranges.efficiency < 1 && `${fieldWords.efficiency} ${ranges.efficiency}`,
  ]
    .filter(Boolean)
    .join('; ');

// By entity: columns that its description lacks, and what the workbook changes of those it has.
const PARTICULAR = {
  job: {
    jobNumber: { width: 14 },
    partDescription: { width: 32 },
    status: choice(fieldWords.status, statusNames),
    currentStage: choice(detailWords.current, stageNames),
    heldFrom: choice(own.heldFrom, statusNames),
  },
  stage: {
    stage: choice(own.stage, stageNames),
    state: choice(fieldWords.state, stageStateNames),
  },
  person: {
    name: text(fieldWords.name),
    email: text(own.email),
    role: choice(own.role, roleNames),
  },
  dimension: {
    inTolerance: { ...yesOrNo(own.inTolerance), after: 'measuredMm' },
    replaced: { ...yesOrNo(own.replaced), after: 'inTolerance' },
    asEntered: text(own.asEntered, {
      after: 'callout',
      read: (reading) =>
        showLength(reading.measuredMm, unitOfFeature(reading), reading.decimals?.measuredMm),
    }),
    planFeatureId: { kind: 'reference', entity: 'planFeature' },
    supersedesId: { kind: 'reference', entity: 'dimension' },
    gaugeId: { show: (id, { gaugeName }, seen) => gaugeName ?? nameOf('gauge', id, seen) },
    gaugeOverdue: { ...yesOrNo(own.gaugeOverdue), after: 'gaugeDueOn' },
  },
  wpsReading: {
    // Release 0.1.0 kept the WPS's code, and not its id.
    wpsId: {
      read: ({ wpsId, ranges }) => wpsId ?? ranges?.code,
      show: (id, { ranges }, seen) => ranges?.code ?? nameOf('wps', id, seen),
    },
    wpsVersion: { label: own.wpsVersion },
    outOfRange: { width: 22, show: (names) => names.map((name) => fieldWords[name]).join(', ') },
    ranges: text(own.ranges, { show: rangeLines, width: 60 }),
  },
  dispatchChecklist: {
    items: {
      show: (items) =>
        items
          .map(({ label, checked }) => `${logWords[checked ? 'ticked' : 'unticked']}: ${label}`)
          .join('\n'),
    },
  },
  rework: { sourceId: reference(own.source, 'dpReport') },
  ...HEAT_COLUMNS,
};

// A column that nothing describes is told by its name and its type.
function byItsName(name, type) {
  const label = own[name] ?? fieldWords[name] ?? spelledOut(name);
  if (/By$|^userId$/.test(name)) return reference(label, 'person');
  if (/At$|^at$/.test(name)) return instant(label);
  return { label, kind: type };
}

function described({ name: entity, fields, computed }) {
  const columns = [];
  const [given, particular] = [{ ...fields, ...computed }, PARTICULAR[entity] ?? {}];
  for (const name of Object.keys({ ...given, ...particular })) {
    const column = { name, ...given[name], ...particular[name] };
    const before = columns.findIndex((each) => each.name === column.after);
    columns.splice(before < 0 ? columns.length : before + 1, 0, column);
  }
  // Next to a number, "°F" would be read as its unit, which only its heading gives.
  const isUnit = ({ name }) => name === 'unit';
  const unit = columns.filter(isUnit).map((column) => ({ ...column, label: own.enteredIn }));
  return [...columns.filter((column) => !isUnit(column)), ...unit];
}

/** Only those that people fill in, as history speaks of them. */
export const fieldsOf = (entity) => described(entity).filter(({ name }) => name in entity.fields);

/** `leading` columns come before the entity's own. */
export function columnsFor(entity, leading = {}) {
  const stored = columnsOf(entity.table);
  const columns = [
    ...(stored.jobId
      ? [{ name: 'jobId', ...reference(fieldWords.jobNumber, 'job', { width: 14 }) }]
      : []),
    ...Object.entries(leading).map(([name, column]) => ({ name, ...column })),
    ...described(entity),
  ];
  const rest = Object.keys(stored)
    .filter((name) => !UNLISTED.includes(name) && !columns.some((each) => each.name === name))
    .sort((a, b) => CLOSING.indexOf(a) - CLOSING.indexOf(b));
  return [...columns, ...rest.map((name) => ({ name, ...byItsName(name, stored[name]) }))];
}
