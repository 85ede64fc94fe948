// A query on the phone's store that runs again whenever what it read has changed.
import { useEffect, useState } from 'react';
import { useSession } from '../stores/sessionStore.js';

// `deps` are plain values. While new ones load, the last data stays, so that lists do not blink.
// A `paused` query keeps its data and reads nothing, so a covered screen slows no save.
// A `still` one reads once for each set of `deps`, and each time that a pause ends.
export function useLive(query, deps = [], { paused = false, still = false } = {}) {
  const store = useSession((session) => session.shift?.store);
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});
  const key = JSON.stringify([attempt, ...deps]);

  useEffect(() => {
    if (paused) return undefined;
    const stop = store?.watch(query, (fresh) => {
      setResult({ ...fresh, key });
      if (still) stop();
    });
    return stop;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `key` stands for the query's inputs
  }, [store, key, paused, still]);

  return {
    data: result.data,
    error: result.error,
    loading: result.key !== key,
    retry: () => setAttempt(attempt + 1),
  };
}
