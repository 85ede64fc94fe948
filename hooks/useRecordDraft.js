// What someone has half typed into a form, kept until it is saved, and the save that drops it.
import { useEffect, useMemo, useState } from 'react';
import { save, saveAll } from '../stores/saving.js';
import { useStore, useUser } from './useShop.js';

/** `found` is undefined while loading, then the draft or null. */
export function useRecordDraft(name) {
  const store = useStore();
  const draftKey = `${useUser().id}/${name}`;
  const [read, setRead] = useState({});

  useEffect(() => {
    // A draft that cannot be read must not keep the form from opening.
    const reading = store?.drafts.get(draftKey).catch(() => null);
    reading?.then((found) => setRead({ draftKey, found }));
  }, [store, draftKey]);

  return useMemo(
    () => ({
      found: read.draftKey === draftKey ? read.found : undefined,
      // A disk that refuses a draft refuses the save too, and that is where it is reported.
      keep: (draft) => store?.drafts.set(draftKey, draft).catch(() => {}),
      drop: () => store?.drafts.remove(draftKey).catch(() => {}),
      key: draftKey,
      saveAll: (changes) => saveAll(changes, draftKey),
      save: (change) => save({ ...change, draftKey }),
    }),
    [store, draftKey, read],
  );
}
