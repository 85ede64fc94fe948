// Print and share actions for a screen, with the one in progress and the last failure.
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { printWords } from '../locales/print.js';
import { keep, readKept } from '../services/device/deviceStorage';
import { officePaperIn } from '../services/print/page.js';
import { canSharePdf, sendToPrinter, sharePdf } from '../services/print/printer';

const KEPT = 'labels';

/** A shop has one kind of printer, so the last choices stand. `paper` starts as the region's. */
export function usePrintChoices(defaults) {
  const [kept, setKept] = useState(() => readKept(KEPT));
  function choose(name, value) {
    setKept({ ...kept, [name]: value });
    keep(KEPT, { ...kept, [name]: value });
  }
  return [{ ...defaults, paper: officePaperIn(getLocales()[0].regionCode), ...kept }, choose];
}

/** `build()` returns a printout, or a promise of one. */
export function usePrinting(build) {
  const [busy, setBusy] = useState(null);
  const [error, setError] = useState(null);

  const action = (name, send) => async () => {
    setBusy(name);
    setError(null);
    try {
      await send(await build());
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
