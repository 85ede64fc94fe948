// The digits typed so far, kept through a restart without a disk write for each key.
import { useRef } from 'react';
import { useRecordDraft } from '../../hooks/useRecordDraft.js';

const PAUSE_MS = 400;

export function useReadingDraft(jobId, phase) {
  const draft = useRecordDraft(`measuring/${jobId}/${phase}`);
  const timer = useRef(null);
  return {
    found: draft.found,
    keepSoon(typed) {
      clearTimeout(timer.current);
      timer.current = setTimeout(() => draft.keep(typed), PAUSE_MS);
    },
    save(change) {
      clearTimeout(timer.current);
      return draft.save(change);
    },
  };
}
