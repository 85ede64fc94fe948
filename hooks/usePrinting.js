// Print and share actions for a screen, with the one in progress and the last failure.
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { printWords } from '../locales/print.js';
import { officePaperIn } from '../services/print/page.js';
import { canSharePdf, sendToPrinter, sharePdf } from '../services/print/printer';

export const officePaper = () => officePaperIn(getLocales()[0].regionCode);

/** `build(paper)` returns a printout, or a promise of one. `paper` is the region's office paper. */
export function usePrinting(build) {
  const [busy, setBusy] = useState(null);
  const [error, setError] = useState(null);

  const action = (name, send) => async () => {
    setBusy(name);
    setError(null);
    try {
      await send(await build(officePaper()));
    } catch (failure) {
      setError(printWords.failed(failure.message));
    } finally {
      setBusy(null);
    }
  };

  return {
    print: action('print', sendToPrinter),
    share: canSharePdf ? action('share', sharePdf) : null,
    busy,
    error,
  };
}
