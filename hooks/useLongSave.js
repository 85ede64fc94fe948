// A save of many changes, with the share of it that is done.
import { useState } from 'react';
import { saveAll } from '../stores/saving.js';

const DRAWN_EVERY_MS = 150;

/** `share` is null unless a save is under way. `save` is as `saveAll`. */
export function useLongSave() {
  const [share, setShare] = useState(null);

  async function save(changes, draftKey) {
    let drawnAt = performance.now();
    // The rules never wait for anything, so nothing would be drawn without this pause.
    async function onProgress(done) {
      if (performance.now() - drawnAt < DRAWN_EVERY_MS) return;
      setShare(done);
      await new Promise((resolve) => setTimeout(resolve));
      drawnAt = performance.now();
    }
    setShare(0);
    try {
      return await saveAll(changes, draftKey, onProgress);
    } finally {
      setShare(null);
    }
  }

  return { share, save };
}
