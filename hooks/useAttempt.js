// Runs one action at a time, and keeps its failure for the screen to show.
import { useRef, useState } from 'react';

/** `attempt(name, action)`; `busy` is the name of the running action. */
export function useAttempt() {
  const [state, setState] = useState({});
  const running = useRef(false);

  async function attempt(name, action) {
    if (running.current) return;
    running.current = true;
    setState({ busy: name });
    try {
      await action();
      setState({});
    } catch (error) {
      setState({ error });
    } finally {
      running.current = false;
    }
  }

  return { ...state, attempt, clear: () => setState(({ busy }) => ({ busy })) };
}
