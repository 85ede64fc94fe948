// The gauge that this person last used, and the gauges in use to choose from.
import { useState } from 'react';
import { remember } from '../stores/saving.js';
import { useLive } from './useLive.js';
import { useUser } from './useShop.js';

export function useGauge() {
  const key = `gauge/${useUser().id}`;
  const { data, error, loading } = useLive(
    async (store) => ({ gauges: await store.find('gauge'), chosen: await store.recall(key) }),
    [key],
  );
  // A choice counts at once: a wired gauge can send a reading before the store has been read again.
  const [picked, setPicked] = useState(null);
  const chosen = picked ? picked.id : data?.chosen;
  const all = data?.gauges ?? [];
  const gauges = all.filter((gauge) => gauge.active);
  return {
    loading,
    error,
    gauges,
    gauge: gauges.find(({ id }) => id === chosen) ?? null,
    gaugeWithId: (id) => all.find((gauge) => gauge.id === id) ?? null,
    chooseGauge(id) {
      setPicked({ id });
      return remember(key, id || null);
    },
  };
}
