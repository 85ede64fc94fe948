// The digits typed at each spot, kept through a restart without a disk write for each key.
import { useEffect, useState } from 'react';

const PAUSE_MS = 400;

// The stored draft is the newest `{ key, supersedesId, text }`, with the rest under `earlier`.
function spotDrafts(draft) {
  const { earlier = [], ...newest } = draft.found ?? {};
  let kept = [...earlier, newest].filter(({ text }) => text);
  let timer = null;
  const without = (key) => kept.filter((other) => other.key !== key);

  function write() {
    clearTimeout(timer);
    timer = null;
    draft.keep(kept.length > 0 ? { ...kept.at(-1), earlier: kept.slice(0, -1) } : null);
  }

  return {
    newest: () => kept.at(-1),
    at: (key) => kept.find((other) => other.key === key),
    flush: () => timer !== null && write(),

    keepSoon({ key, supersedesId, text }) {
      kept = [...without(key), ...(text ? [{ key, supersedesId, text }] : [])];
      clearTimeout(timer);
      timer = setTimeout(write, PAUSE_MS);
    },

    // The save drops the stored draft with it, so digits that became a reading never come back.
    async save(key, change) {
      kept = without(key);
      const saved = await draft.save(change);
      if (kept.length > 0) write();
      return saved;
    },
  };
}

/** `draft` comes from useRecordDraft, once it has loaded. */
export function useSpotDrafts(draft) {
  const [drafts] = useState(() => spotDrafts(draft));
  useEffect(() => () => void drafts.flush(), [drafts]);
  return drafts;
}
