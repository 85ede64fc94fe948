// A query on the phone's store that runs again whenever what it read has changed.
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSession } from '../stores/sessionStore.js';

// `deps` are plain values. While new ones load, the last data stays, so that lists do not blink.
// A `paused` query keeps its data and reads nothing, so a covered screen slows no save.
// A `still` one reads once for each set of `deps`, and each time that a pause ends.
// A `patient` one does not hold up a long sync, as a screen that is opening does.
// `first()` may give data that was read a moment ago, which stands until the first read ends.
export function useLive(query, deps = [], { paused = false, still = false, patient, first } = {}) {
  const store = useSession((session) => session.shift?.store);
  const [attempt, setAttempt] = useState(0);
  const reading = useRef(null);
  const key = JSON.stringify([attempt, ...deps]);
  const [result, setResult] = useState(() => {
    const data = first?.();
    return data ? { data, key } : {};
  });

  useEffect(() => {
    if (paused || !store) return undefined;
    let stop = null;
    let over = false;

    function read(reader) {
      const answer = query(reader);
      const settled = Promise.allSettled([answer]).then(() => {
        if (reading.current === settled) reading.current = null;
      });
      reading.current = settled;
      return answer;
    }
    function show(fresh) {
      setResult({ ...fresh, key });
      if (still) stop();
    }
    function start() {
      if (over) return;
      stop = store.watch(read, show, { patient });
    }

    // A read cannot be called back. Keys typed during a slow search lead to one more, not one each.
    if (reading.current) reading.current.then(start);
    else start();
    return () => {
      over = true;
      stop?.();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `key` stands for the query's inputs
  }, [store, key, paused, still]);

  return {
    data: result.data,
    error: result.error,
    loading: result.key !== key,
    retry: useCallback(() => setAttempt((made) => made + 1), []),
  };
}
