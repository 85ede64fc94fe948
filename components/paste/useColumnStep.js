// A pasted table with what each column is for: as chosen now, as chosen last time, or as found.
import { useMemo } from 'react';
import { choicesFor, remembering, tiedTo } from '../../domain/paste/memory.js';
import { useLive } from '../../hooks/useLive.js';
import { remember } from '../../stores/saving.js';

const NONE = {};

/** `{ value }`, or `{ error }` if a reader refuses. */
export function tried(read) {
  try {
    return { value: read() };
  } catch (error) {
    return { error };
  }
}

/**
 * `reader` has a `name`, `split(text)` and `arrange(table, choices)`. `own` is what `keep` was last
 * given, from the screen's draft. `choose` takes any of the reader's options, and `remember` keeps
 * those that it is given, beside the columns, for the next paste with these headings.
 */
export function useColumnStep(reader, text, own, keep) {
  const key = `columns/${reader.name}`;
  const { data: kept, loading } = useLive(async (store) => (await store.recall(key)) ?? [], [key]);
  const split = useMemo(
    () => (text.trim() ? tried(() => reader.split(text)) : NONE),
    [reader, text],
  );
  const table = loading ? undefined : split.value;
  const choices = useMemo(
    () => (table && choicesFor(table, [own, ...(kept ?? [])])) ?? NONE,
    [table, own, kept],
  );
  const { headerLine, columns, units, lastUnits } = choices;
  const layout = useMemo(
    () => table && reader.arrange(table, { headerLine, columns, units, lastUnits }),
    [reader, table, headerLine, columns, units, lastUnits],
  );
  return {
    ...{ layout, choices, error: split.error },
    asLastTime: choices !== NONE && choices.headings !== own?.headings,
    choose: (values) => keep(tiedTo(layout, { ...choices, ...values })),
    forget: () => keep(tiedTo(layout, {})),
    async remember(answers) {
      if (!layout.headerLine) return;
      const all = { headerLine, columns, units, lastUnits, ...answers };
      // The paste is saved by now, and must not seem to have failed.
      await remember(key, remembering(kept ?? [], layout, all)).catch(() => {});
    },
  };
}
