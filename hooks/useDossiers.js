// Makes the dossiers of some jobs, and says how far that has come.
import { useEffect, useState } from 'react';
import { gatherDossiers } from '../services/print/dossier/gather.js';
import { allArrived, useQueue } from '../stores/queueStore.js';
import { currentShift } from '../stores/sessionStore.js';
import { useUser } from './useShop.js';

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
    gatherDossiers(currentShift(), { ...wanted, printedBy }, watching).then(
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
