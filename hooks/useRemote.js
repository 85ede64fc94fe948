// A question that only the server can answer, for what is not kept on the phone.
import { useCallback, useEffect, useState } from 'react';

/** `ask` must keep its identity between renders. The last answer stays while a new one loads. */
export function useRemote(ask) {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let wanted = true;
    ask().then(
      (data) => wanted && setResult({ data }),
      (error) => wanted && setResult({ error }),
    );
    return () => {
      wanted = false;
    };
  }, [ask, attempt]);

  return { ...result, reload: useCallback(() => setAttempt((count) => count + 1), []) };
}
