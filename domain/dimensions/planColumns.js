// The headings and words that inspection sheets use for the parts of a plan.
import { headedTable, plainName } from '../paste/columns.js';
import { filled } from '../paste/table.js';

const lookUp = (table) =>
  new Map(
    Object.entries(table).flatMap(([meaning, names]) =>
      names.split(', ').map((name) => [plainName(name), meaning]),
    ),
  );

export const UNIT_NAMES = lookUp({
  mm: 'mm, millimetre, millimetres, millimeter, millimeters, metric',
  in: 'in, ins, inch, inches, imperial, zoll, ", ″',
  um: 'um, µm, μm, micron, microns',
  thou: 'thou, mil, mils',
  // Known so that they are refused, and not taken for millimetres.
  cm: 'cm',
  m: 'm',
  ft: 'ft',
});

export const KIND_NAMES = lookUp({
  outside: 'outside diameter, outside, outer diameter, outside dia, OD, shaft, external',
  bore: 'bore, inside diameter, inner diameter, inside, ID, hole, internal',
  length: 'length, face, length or face, width, height, thickness',
  other: 'other, runout, flatness, depth, radius',
});

function unitIn(heading) {
  const units = new Set();
  const name = heading
    .replace(/\bin (?=[a-zµμ]+\W*$)/i, '')
    .replace(/(?<=[a-z]{2})(?=Mm$|In$)/, ' ')
    .replace(/[\p{L}"″]+/gu, (word) => {
      const unit = UNIT_NAMES.get(word.toLowerCase());
      return unit && units.add(unit) ? '' : word;
    });
  return { name: plainName(name) && name, unit: units.size === 1 ? [...units][0] : undefined };
}

const isSize = (cell) => /^(?:[^\p{L}\d]|[ØøRD]|dia|max|min)*\d/iu.test(cell);
const isName = (cell) =>
  /[\p{L}"]/u.test(cell) && !/^[^\p{L}]*[Øø]?[\d.,]+(?: ?[±+/]|$| ?\w\d)/u.test(cell);
const isCount = (cell) => /^[\d.,]+$/.test(cell);

const NO = '(?:no|nr|num|number|#|id|n°|nº)';
const DRAWN = '(?:drawing|drg|dwg|print|design|specified|required|reqd|spec|specification)';
const SIZE = '(?:dim|dimension|size|value|val|dia|diameter|ø)s?';
const TOL = '(?:tol|tolerances?|toleranz|tolerancia|tolleranza|dev|deviations?|abmass|ecart)';
const LIMIT = `(?:${DRAWN}|${SIZE}|limits?|lim|allowed|allowable|permitted|acceptance|${TOL})`;
const UPPER = '(?:upper|up|high|hi|obere?s?|sup|superior|superieure?)';
const LOWER = '(?:lower|low|lwr|lo|untere?s?|inf|inferior|inferieure?)';
const NOMINAL = '(?:nom|nominale?|target|basic|nennmass|nennwert|soll|sollmass|sollwert)';
const BOTH_LIMITS = `${DRAWN}?limit|minmax|maxmin|lslusl`;
const either = (one, other) => `${one}${other}|${other}${one}`;
const [loose, holdsName] = [true, { holds: isName }];

const HEADINGS = [
  [
    null,
    `(?:actual|act|measured|meas|measurement|result|reading|observ|found|asfound|ist|sample).*`,
  ],
  [null, `outoftol(?:erance)?|outtol|(?:with)?tol(?:erance)?ok`],
  [null, 'dev|deviation|error|abweichung'],
  [null, `qty|quantity|sheet|op|operation|date|gau?ge.*|(?:instrument|tool|serial).*|\\d+`],
  [
    'balloon',
    `(?:ball?oon|bubble|bl|char|characteristic|feature|dim|dimension)${NO}|ball?oon|bubble`,
  ],
  [
    'name',
    '(?:feature|characteristic|char|parameter|merkmal)(?:name|description)?|name',
    holdsName,
  ],
  ['name', '(?:item|dimension)?(?:description|desc)|bezeichnung|benennung|designation', holdsName],
  ['kind', '(?:feature)?(?:kind|type)', { loose }],
  ['plus', `${either('(?:\\+|\\+?plus|\\+ve)', `${TOL}?`)}|${either(UPPER, TOL)}|utol|otol|es`],
  ['minus', either('(?:-|-?minus|-ve)', `${TOL}?`)],
  ['lowerDeviation', `${either(LOWER, TOL)}|ltol|ei`],
  ['max', `${LIMIT}*(?:${UPPER}|max|maximum)${LIMIT}*|usl|ul|utl|hochstmass|grosstmass`],
  ['min', `${LIMIT}*(?:${LOWER}|min|minimum)${LIMIT}*|lsl|ll|ltl|mindestmass|kleinstmass`],
  ['tolerance', `(?:${DRAWN}|allowed|allowable|permissible)?±?${TOL}±?|±|plusminus`],
  [
    'tolerance',
    `(?:iso)?(?:fit|passung)(?:class)?|${TOL}class`,
    { holds: (cell) => /\d|^-$/.test(cell) },
  ],
  [
    'callout',
    `${DRAWN}?(?:${either(NOMINAL, `(?:${SIZE})?`)}|${SIZE}(?<!^values?)|requirement|callout|mass|cote)` +
      `(?:(?:and|with|±)?${TOL})?|${DRAWN}(?:and)?${TOL}?|cotenominale`,
    { holds: (cell) => isSize(cell) || !/\p{L}/u.test(cell) },
  ],
  // Limits in one cell are the requirement, or beside a nominal its tolerance.
  ['callout', BOTH_LIMITS, { loose, holds: (cell) => /^[^-+±]/.test(cell) && isSize(cell) }],
  ['tolerance', BOTH_LIMITS],
  ['unit', 'unit|uom|unitofmeasure(?:ment)?|einheit'],
  ['stations', '(?:noof)?(?:station|position)', { holds: isCount }],
  ['directions', '(?:noof)?direction|axes', { holds: isCount }],
  ['finish', `(?:finish|finished)(?:${SIZE}|callout)|fertigmass`],
  ['finish', `finish|final${SIZE}`, { loose, holds: (cell) => isSize(cell) && !isCount(cell) }],
  ['allowance', '(?:machining)?allowance|stock|aufmass', { holds: isSize }],
  [
    'name',
    `(?:check|inspection|measuring)?(?:item|point|check)|${SIZE}(?:name)?|requirement|location|element|label|id`,
    { loose, holds: (cell) => isName(cell) && !isSize(cell) },
  ],
  [
    'balloon',
    `(?:item|s|sl|sr|pos|ref|line|point)?${NO}|item|pos|ref|char|feature|characteristic`,
    { loose },
  ],
  [null, '(?:ref|reference|drawing)?(?:location|zone)'],
];

const BY_WIDTH = { 2: ['name', 'callout'], 3: ['balloon', 'name', 'callout'] };
const IN_FULL = 'balloon name kind callout stations directions finish allowance'.split(' ');
const HOLDS = {
  name: isName,
  callout: isSize,
  kind: (cell) => !/\d/.test(cell),
  stations: isCount,
};

/** The manual's order, if the cells bear it out. */
function withoutHeadings(rows) {
  const width = Math.max(2, ...rows.map(({ cells }) => cells.findLastIndex(Boolean) + 1));
  const roles = BY_WIDTH[width] ?? IN_FULL;
  const fits = roles.every((role, at) => {
    const cells = filled(rows.map((row) => row.cells[at]));
    return cells.filter(HOLDS[role] ?? Boolean).length >= cells.length / 2;
  });
  return fits ? roles : [];
}

export const SIZE_ROLES = ['callout', 'min', 'max'];
export const planTable = headedTable({
  headings: HEADINGS,
  needed: SIZE_ROLES,
  unitIn,
  withoutHeadings,
});
