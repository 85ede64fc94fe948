// Writes a table as a spreadsheet copies it, and lists the limits that a pasted plan gives.
import { parseCallout } from '../../domain/dimensions/callout.js';
import { readPlanRows } from '../../domain/dimensions/planRows.js';
import { PasteError } from '../../domain/paste/pasteError.js';

/** Rows with bars between their cells, as tab-separated text. */
export const tabbed = (rows) => rows.join('\n').replaceAll('|', '\t');

/** For each row "lower..upper" in millimetres, or "?" and the question. */
export function limitsOf(text, options) {
  try {
    return readPlanRows(text, options).map(({ feature, problem }) => {
      if (problem) return `? ${problem}`;
      const { lowerMm, upperMm } = parseCallout(feature.callout, feature);
      return `${lowerMm ?? ''}..${upperMm ?? ''}`;
    });
  } catch (error) {
    if (error instanceof PasteError) return [`? ${error.message}`];
    throw error;
  }
}

/** An order of caster rolls, as an office's spreadsheet copies it. */
export function orderList(count, prefix = 'RW') {
  const rows = Array.from({ length: count }, (_, n) => {
    const number = String(n + 1).padStart(4, '0');
    const part = `Caster roll, segment 4|42CrMo4|Nordstahl|PO 0045001|CR-${number}|D-4471`;
    return `${n + 1}|${prefix}-${number}|${part}|WPS-114|${n % 2 ? 26 : '05'}/03/2099`;
  });
  const headings = 'Pos|Job no|Description|Material|Customer|Your ref|Roll no|Drawing|WPS|Delivery';
  return tabbed(['Open orders', '', headings, ...rows]);
}
