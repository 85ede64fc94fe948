// Only one browser tab can open the local database, so each waits its turn on a lock.
import { useEffect, useState } from 'react';

const LOCK = 'welding-job-tracker';
// A page that is reloading takes a moment to let go.
const GRACE_MS = 600;

const tabs = new BroadcastChannel(LOCK);

// On Android, the tab that installed the app is still open when the home-screen app first starts.
export const askForTurn = () => tabs.postMessage('wanted');

/** True once this tab holds the lock, false while another does, and null before either is known. */
export function useSoleTab() {
  // Plain HTTP has no locks, and no database to guard either.
  const [sole, setSole] = useState(navigator.locks ? null : true);
  useEffect(() => {
    const timer = setTimeout(() => setSole((held) => held ?? false), GRACE_MS);
    let release;
    const unmounted = new Promise((resolve) => (release = resolve));
    navigator.locks?.request(LOCK, () => {
      setSole(true);
      // Only leaving the page frees SQLite's files. It comes back at the end of the line.
      tabs.onmessage = () => window.location.reload();
      return unmounted;
    });
    return () => {
      clearTimeout(timer);
      tabs.onmessage = null;
      release();
    };
  }, []);
  return sole;
}
