// State that outlives a restart, for a screen whose input is not an entity's form.
import { useState } from 'react';

/** `draft` comes from useRecordDraft, once it has loaded. `change` lays values over the state. */
export function useKeptState(draft, initial) {
  const [changed, setChanged] = useState(draft.found ?? {});
  const [start] = useState(initial);
  function change(values) {
    const next = { ...changed, ...values };
    setChanged(next);
    draft.keep(next);
  }
  return [{ ...start, ...changed }, change];
}
