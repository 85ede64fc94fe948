// The headings that order lists use for a job's fields.
import { headedTable } from '../paste/columns.js';
import { orderIn } from '../paste/dates.js';

const NO = '(?:no|nr|num|nbr|number|nummer|numero|#|id|n°|nº)';
const JOB = '(?:job|jobcard|joborder|jc|card|works?order|wo|(?:production|prod|shop|repair)order)';
const CUSTOMER = "(?:customer|cust|client|kunden?|cliente)(?:['’]?s)?";
const THING = '(?:part|component|item|product|article|workpiece|job|work)';
const PIECE = '(?:part|component|item|roll|roller)';
const DESCRIPTION = '(?:description|descr?|descripcion|descrizione|bezeichnung|benennung)';
const REFERENCE = '(?:ref|reference|referenz)';
const PURCHASE = '(?:po|purchaseorder|bestell(?:ung)?)';
const DATE = '(?:date|dt|day|datum)';
const WANTED = "(?:required|req['’]?d?|requested|need|needed|wanted|promised?|target|committed)";
const DELIVERY = '(?:delivery|deliver|deliv|del|ship|shipping|d[ei]spatch|completion|finish|end)';

const loose = true;
// A row's own count is no job number, and a part's code does not describe it.
const isNoCount = (cell) => !/^\d{1,3}\.?$/.test(cell);
const isWords = (cell) => /\p{L}{3}/u.test(cell) && (/\s/.test(cell) || !/\d/.test(cell));
// Some business systems call a part's number its material.
const isGrade = (cell) => !/^\d{6,}$/.test(cell);
const hasFigure = (cell) => /\d/.test(cell);

const HEADINGS = [
  [
    null,
    `(?:s|sl|sr|line|row|pos|position|item|part|material|${CUSTOMER})(?:${NO}|code)|pos|line|row`,
  ],
  [null, 'qty|quantity|pcs|menge|anzahl|unit|uom|weight|.*(?:price|value|cost|amount)|priority'],
  [null, 'rev|revision|remark|note|comment|status|(?:current)?stage|id|version|qr.*'],
  [
    null,
    `${DATE}?(?:of)?(?:(?:created|updated|changed|moved|received|receipt|ordered|entered|issued?|` +
      `start|started|raised|booked|opened|closed|d[ei]spatched|shipped|completed)(?:at|on|by|in)?)${DATE}?|` +
      `(?:order|po|invoice|entry|quote|creation|job|wo)${DATE}|${DATE}in|(?:bestell|auftrags)datum|eingang`,
  ],
  ['jobNumber', `(?:our)?${JOB}${NO}|job${REFERENCE}|(?:fertigungs|werk)auftrags?${NO}?`],
  ['jobNumber', JOB, { holds: hasFigure }],
  ['partDescription', `${THING}(?:${DESCRIPTION}|name)|${DESCRIPTION}of${THING}`],
  ['partDescription', `${DESCRIPTION}|beschreibung|designation|(?:artikel|teile)bezeichnung`],
  ['partDescription', 'part|component|workpiece|bauteil|teil|werkstuck|piece', { holds: isWords }],
  [
    'material',
    '(?:base|parent|part)?(?:material|matl|mat|metal)(?:grade|spec|type)?|(?:steel)?grade|steel|' +
      'alloy|substrate|moc|(?:grund)?werkstoff|matiere|materiau',
    { holds: isGrade },
  ],
  ['customer', `${CUSTOMER}(?:name)?|company(?:name)?|soldto(?:party)?|auftraggeber|firma`],
  [
    'customerRef',
    `(?:${CUSTOMER}|your|their|ihre)(?:order|${PURCHASE}|${REFERENCE})(?:${NO}|${REFERENCE})?|` +
      `${PURCHASE}(?:${NO}|${REFERENCE})?`,
  ],
  [
    'serialNumber',
    `${PIECE}?(?:serial|serien|sn)${NO}?|ser${NO}|(?:roll|roller|rollen|walzen)${NO}|${NO}deserie`,
  ],
  [
    'drawing',
    `(?:${CUSTOMER}|part)?(?:drawing|dwg|drg|drwg|zeichnungs?)(?:${NO}|${REFERENCE})?(?:rev)?`,
  ],
  ['wpsId', `(?:wps|weld(?:ing)?procedure|schweissanweisung)(?:${NO}|${REFERENCE}|code)?`],
  [
    'dueDate',
    `${DATE}?(?:${DELIVERY}|${WANTED})?due(?:by|on|out)?${DATE}?|deadline|edd|` +
      `${DATE}${WANTED}|${WANTED}(?:by|on|${DATE}){1,2}|` +
      `(?:${WANTED}|expected|planned)?${DELIVERY}(?:by|${DATE}){1,2}|${DATE}of${DELIVERY}|` +
      '(?:liefer|end|wunsch)?termin|lieferdatum|fallig(?:am|keit)?|echeance|delai',
  ],
  ['dueDate', `${WANTED}|${WANTED}?delivery`, { holds: hasFigure }],
  [
    'jobNumber',
    `(?:our)?(?:order|auftrags?)${NO}?|our${REFERENCE}${NO}?`,
    { loose, holds: hasFigure },
  ],
  ['jobNumber', `(?:salesorder|so)${NO}?|${NO}`, { loose, holds: isNoCount }],
  ['jobNumber', JOB, { loose }],
  [
    'partDescription',
    `item|product|article|artikel|material${DESCRIPTION}|kurztext|shorttext|job`,
    { loose, holds: isWords },
  ],
  ['partDescription', 'part|component', { loose }],
  ['customerRef', `(?:order)?${REFERENCE}${NO}?|order${NO}?`, { loose }],
  ['wpsId', 'procedure', { loose }],
];

// "Due (dd/mm/yyyy)" is a due date, and a form's export may mark a heading as optional.
const unitIn = (heading) => ({
  name: (orderIn(heading) ? heading.replace(/\b[dmy]+\W?[dmy]+\W?[dmy]+\b/i, '') : heading).replace(
    /\((?:optional|required|)\)/i,
    '',
  ),
});

const table = headedTable({ headings: HEADINGS, needed: ['jobNumber', 'partDescription'], unitIn });

export const splitJobTable = table.split;

export function arrangeJobs(split, choices) {
  const layout = table.arrange(split, choices);
  // In many countries a first column of 1, 2, 3 is headed "S/N" or "Serial No".
  const countsRows = ({ at, role, chosen }) =>
    role === 'serialNumber' &&
    !chosen &&
    layout.columns.find(({ heading }) => heading).at === at &&
    layout.body.every(({ cells }) => !isNoCount(cells[at] ?? '') || !hasFigure(cells[at] ?? ''));
  const columns = layout.columns.map((each) => (countsRows(each) ? { ...each, role: null } : each));
  return { ...layout, columns };
}
