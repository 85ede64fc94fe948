// The gauge that this person last used, and the gauges in use to choose from.
import { remember } from '../stores/saving.js';
import { useLive } from './useLive.js';
import { useUser } from './useShop.js';

export function useGauge() {
  const key = `gauge/${useUser().id}`;
  const { data, loading } = useLive(
    async (store) => ({ gauges: await store.find('gauge'), chosen: await store.recall(key) }),
    [key],
  );
  const all = data?.gauges ?? [];
  const gauges = all.filter((gauge) => gauge.active);
  return {
    loading,
    gauges,
    gauge: gauges.find(({ id }) => id === data.chosen) ?? null,
    gaugeWithId: (id) => all.find((gauge) => gauge.id === id) ?? null,
    chooseGauge: (id) => remember(key, id || null),
  };
}
