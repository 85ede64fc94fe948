// Turns a camera's stream of codes into jobs, each once, and says why when a code gives none.
import { useEffect, useMemo, useRef, useState } from 'react';
import { readInvitation } from '../domain/invitation.js';
import { jobIdInPayload } from '../domain/qrPayload.js';
import { scanWords } from '../locales/scan.js';
import { ruleWords } from '../locales/workflow.js';
import { findCard } from '../stores/fetching.js';
import { useSession } from '../stores/sessionStore.js';
import { createSightings, OUT_OF_VIEW_MS } from '../utils/sightings.js';
import { useHaptics } from './useHaptics.js';

// A supplier's code often lies beside ours, so a foreign one waits to see if ours follows.
export const FOREIGN_WAIT_MS = 400;
// A cached job is found sooner than this, and shows no wait.
const SLOW_MS = 250;
const NOTICE_MS = 4000;

const FOREIGN = { tone: 'danger', message: ruleWords.noJob, detail: scanWords.notOurs };

// One run of the camera. `show` is given the notice to draw, or null.
function startRun({ sightings, latest, show }) {
  // The notice for each job's code met in this run; null for one that gave its job.
  const notices = new Map();
  const timers = {};
  let lastJobCodeAt = -Infinity;
  let over = false;

  function after(name, ms, then) {
    clearTimeout(timers[name]);
    timers[name] = setTimeout(() => {
      timers[name] = null;
      then();
    }, ms);
  }

  function say(notice) {
    show(notice);
    if (notice?.busy) clearTimeout(timers.notice);
    else after('notice', NOTICE_MS, () => show(null));
  }

  function settle(id, notice) {
    notices.set(id, notice);
    say(notice);
  }

  async function lookUp(id) {
    settle(id, null);
    after(id, SLOW_MS, () => settle(id, { busy: true }));
    const { card, error } = await findCard({ id }).then(
      (found) => ({ card: found }),
      (refusal) => ({ error: refusal }),
    );
    clearTimeout(timers[id]);
    if (over) return;
    latest.current.buzz(card ? 'tick' : 'error');
    if (card) {
      settle(id, null);
      over = latest.current.once;
      latest.current.onJob(card.job, card);
      return;
    }
    settle(id, {
      tone: error.code === 'offline' ? 'warning' : 'danger',
      message: error.message,
      detail: scanWords.help[error.code],
      action: { label: scanWords.retry, onPress: () => lookUp(id) },
    });
  }

  function readJobCode(id) {
    lastJobCodeAt = performance.now();
    clearTimeout(timers.foreign);
    timers.foreign = null;
    if (sightings.see(id)) return lookUp(id);
    if (notices.has(id)) return notices.get(id) && say(notices.get(id));
    // It was in view before this run began: the user has come back from its job.
    if (!latest.current.once) return undefined;
    const action = { label: scanWords.openAgain, onPress: () => lookUp(id) };
    return settle(id, { tone: 'primary', icon: 'scan', message: scanWords.stillInView, action });
  }

  function readForeignCode(text) {
    const invitation = readInvitation(text);
    // Whoever has just signed in by theirs still has it in view.
    if (invitation && invitation.email === useSession.getState().user?.email) return;
    const arrived = sightings.see(text);
    if (timers.foreign || performance.now() - lastJobCodeAt < OUT_OF_VIEW_MS / 2) return;
    after('foreign', FOREIGN_WAIT_MS, () => {
      if (arrived) latest.current.buzz('error');
      say(invitation ? { ...FOREIGN, detail: scanWords.isInvitation } : FOREIGN);
    });
  }

  return {
    read(text) {
      const id = jobIdInPayload(text);
      if (id && over) sightings.see(id);
      else if (id) readJobCode(id);
      else if (!over) readForeignCode(text);
    },
    stop() {
      over = true;
      Object.values(timers).forEach(clearTimeout);
      sightings.pause();
      show(null);
    },
  };
}

/** With `once`, the first job ends the reading until the camera next starts. */
export function useCardReader({ running, once, onJob }) {
  const buzz = useHaptics();
  const [notice, show] = useState(null);
  const [sightings] = useState(createSightings);
  const latest = useRef(null);
  const run = useRef(null);

  useEffect(() => {
    latest.current = { once, onJob, buzz };
  });

  useEffect(() => {
    if (!running) return undefined;
    run.current = startRun({ sightings, latest, show });
    return () => {
      run.current.stop();
      run.current = null;
    };
  }, [running, sightings]);

  // These never change, or the browser's camera would start looking afresh at each drawing.
  const handlers = useMemo(
    () => ({
      onReady: () => run.current && sightings.resume(),
      onCode: ({ data }) => run.current?.read(data ?? ''),
    }),
    [sightings],
  );
  return { notice, ...handlers };
}
