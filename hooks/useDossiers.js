// Makes the dossiers of some jobs, and says how far that has come.
import { useEffect, useState } from 'react';
import { dossierWords } from '../locales/print.js';
import { allArrived, useQueue } from '../stores/queueStore.js';
import { currentShift } from '../stores/sessionStore.js';
import { useUser } from './useShop.js';

// The web app starts without waiting for this code. It is asked for early all the same, since a browser
// that keeps no copy of the app could not get it once the server is out of reach.
const loadCode = () =>
  import('../services/print/dossier/gather.js').catch((cause) => {
    throw new Error(dossierWords.notLoaded, { cause });
  });
loadCode().catch(() => {});

function syncState() {
  const queue = useQueue.getState();
  return { ...queue, arriving: !allArrived(queue) };
}

/** `wanted` is { jobIds, stage, entryId }. `made` is what gatherDossiers answers. */
export function useDossiers(wanted) {
  const printedBy = useUser()?.name;
  const [attempt, setAttempt] = useState(0);
  const [state, setState] = useState({});
  useEffect(() => {
    const leaving = new AbortController();
    const { signal } = leaving;
    const report = (next) => signal.aborted || setState(next);
    const watching = { syncState, signal, onProgress: (done) => report({ done }) };
    loadCode()
      .then(({ gatherDossiers }) =>
        gatherDossiers(currentShift(), { ...wanted, printedBy }, watching),
      )
      .then(
        (made) => report({ made }),
        (error) => report({ error }),
      );
    return () => leaving.abort();
  }, [wanted, printedBy, attempt]);

  function retry() {
    setState({});
    setAttempt(attempt + 1);
  }
  return { ...state, retry };
}
