// Keeps the browser's copy of the app current and its storage protected. Mount it in one tab only.
import { useEffect, useRef } from 'react';
import { usePathname } from 'expo-router';
import { TABS } from '../../constants/tabs.js';
import { useInFront } from '../../hooks/useInFront.js';
import { updateWords as words } from '../../locales/homeScreen.js';
import { readCopy, takeUpdate } from '../../services/device/appCopy';
import { lookForUpdate, protectStorage, useAppCopy } from '../../stores/appCopyStore.js';
import { showToast, usePrompts } from '../../stores/promptStore.js';
import { useQueue } from '../../stores/queueStore.js';
import { useSession } from '../../stores/sessionStore.js';

const MINUTE_MS = 60_000;
const SCAN = '/';
const isTab = (path) => path === SCAN || TABS.some(({ name }) => path === `/${name}`);

// Nothing restarts the app under someone's hands: they say when, or it is put away on Scan.
function UpdateOffer({ inFront }) {
  const path = usePathname();
  const quiet = usePrompts(({ prompt, toast }) => !prompt && !toast);
  const offered = useRef(false);

  useEffect(() => {
    if (!quiet) return;
    if (!inFront && path === SCAN) takeUpdate();
    if (!inFront || !isTab(path) || offered.current) return;
    offered.current = true;
    const action = { label: words.take, onPress: takeUpdate };
    showToast(words.ready, { tone: 'primary', icon: 'arrow-up', detail: words.help, action });
  }, [path, quiet, inFront]);
  return null;
}

export function Upkeep() {
  const inFront = useInFront();
  const working = useSession(({ shift }) => Boolean(shift));
  const reachable = useQueue((queue) => queue.reachable);
  const kept = useAppCopy((copy) => copy.kept);
  const updateReady = useAppCopy((copy) => copy.updateReady);

  // Nothing has been typed yet, and whoever reloads a page expects its newest version.
  useEffect(() => {
    readCopy().then((copy) => copy.updateReady && takeUpdate());
  }, []);

  // A server restarts for a new release, so its return is the likeliest moment to find one.
  useEffect(() => {
    if (inFront) lookForUpdate();
  }, [inFront, reachable]);

  useEffect(() => {
    const timer = setInterval(lookForUpdate, kept ? 15 * MINUTE_MS : MINUTE_MS);
    return () => clearInterval(timer);
  }, [kept]);

  // Firefox puts the question to the user, so it waits until there is something to protect.
  useEffect(() => {
    if (!working) return undefined;
    protectStorage();
    window.addEventListener('appinstalled', protectStorage);
    return () => window.removeEventListener('appinstalled', protectStorage);
  }, [working]);

  return updateReady && working && <UpdateOffer inFront={inFront} />;
}
