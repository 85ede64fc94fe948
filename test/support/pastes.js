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
