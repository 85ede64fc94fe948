// The gauges, and the one that this person used on each feature, in this job or an earlier one.
import { useState } from 'react';
import { nameKey } from '../domain/dimensions/sheet.js';
import { remember } from '../stores/saving.js';
import { useLive } from './useLive.js';
import { useUser } from './useShop.js';

const FEATURES_REMEMBERED = 500;

const keyOf = ({ name, balloon }) => `${nameKey(name ?? '')}/${balloon ?? ''}`;

export function useGauge() {
  const { id: userId } = useUser();
  const [lastKey, featuresKey] = [`gauge/${userId}`, `featureGauges/${userId}`];
  const { data, error, loading } = useLive(
    async (store) => ({
      all: await store.find('gauge'),
      last: await store.recall(lastKey),
      byFeature: await store.recall(featuresKey),
    }),
    [userId],
  );
  // A choice counts at once: a wired gauge can send a reading before the store has been read again.
  const [picked, setPicked] = useState(null);
  const memory = picked ?? data;
  const byFeature = new Map(memory?.byFeature ?? []);
  const all = data?.all ?? [];
  const gaugeWithId = (id) => all.find((gauge) => gauge.id === id) ?? null;
  const idFor = (key) => (byFeature.has(key) ? byFeature.get(key) : memory?.last) ?? null;

  return {
    loading,
    error,
    gauges: all.filter((gauge) => gauge.active),
    gaugeWithId,

    /** For a feature that is new to this person, the last one used. It may since be retired. */
    gaugeFor: (feature) => gaugeWithId(idFor(keyOf(feature))),

    async keepGauge(feature, gaugeId) {
      const [key, id] = [keyOf(feature), gaugeId || null];
      const known = id ? byFeature.get(key) === id : idFor(key) === null;
      if (error || known) return;
      const others = [...byFeature].filter(([other]) => other !== key);
      const next = { last: id, byFeature: [...others, [key, id]].slice(-FEATURES_REMEMBERED) };
      setPicked(next);
      // A disk that refuses this refuses the reading too, and that is where it is reported.
      await Promise.allSettled([remember(lastKey, id), remember(featuresKey, next.byFeature)]);
    },
  };
}
