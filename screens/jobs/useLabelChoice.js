// The jobs ticked for labels. `ids` is undefined while none are being chosen.
import { useCallback, useState } from 'react';
import { router } from 'expo-router';
import { showToast } from '../../components/kit/index.js';
import { MOST_LABELS } from '../../constants/label.js';
import { labelWords } from '../../locales/labels.js';
import { labelsPath } from '../job/paths.js';

export function useLabelChoice() {
  const [ids, setIds] = useState();

  const add = useCallback(
    (more) => {
      const all = [...new Set([...(ids ?? []), ...more])];
      if (all.length <= MOST_LABELS) setIds(all);
      else showToast(labelWords.tooMany(MOST_LABELS), { tone: 'warning' });
    },
    [ids],
  );

  const toggle = useCallback(
    (id) => (ids?.includes(id) ? setIds(ids.filter((other) => other !== id)) : add([id])),
    [ids, add],
  );

  const cancel = () => setIds(undefined);

  function show() {
    router.navigate(labelsPath(ids));
    cancel();
  }

  return { ids, add, toggle, cancel, show };
}
