// Weights over welding line entries, added exactly and shown as finely as they were weighed.
import { exactSum, showField, showNumber } from './numbers.js';

function showSum(entries, signs) {
  const terms = entries.flatMap((entry) =>
    Object.entries(signs).map(([name, sign]) => ({
      value: sign * entry[name],
      decimals: showField(entry, name).split('.')[1]?.length ?? 0,
    })),
  );
  const decimals = terms.reduce((most, term) => Math.max(most, term.decimals), 0);
  return showNumber(exactSum(terms.map(({ value }) => value)), decimals);
}

export const showDeposited = (entries) => showSum(entries, { weightKg: 1 });

export const showConsumed = (entries) => showSum(entries, { coilStartKg: 1, coilEndKg: -1 });
