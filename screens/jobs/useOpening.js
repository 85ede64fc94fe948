// Opening a job from the Jobs tab: by a tap, by the keyboard, or by a scanner that types its code.
import { useCallback, useRef, useState } from 'react';
import { router, useIsFocused } from 'expo-router';
import { showToast, useHaptics } from '../../components/kit/index.js';
import { codeAmong, looksScanned } from '../../domain/qrPayload.js';
import { INSPECTORS } from '../../domain/roles.js';
import { useListKeys } from '../../hooks/useListKeys';
import { useStore, useUser } from '../../hooks/useShop.js';
import { ruleWords } from '../../locales/workflow.js';
import { findJob } from '../../stores/fetching.js';
import {
  endSelection,
  filterJobs,
  selectMore,
  toggleJob,
  useSelection,
} from '../../stores/selectionStore.js';
import { shopNow } from '../../utils/shopClock.js';
import { inspectionPath, jobPath } from '../job/paths.js';
import { askedOf } from './useJobList.js';

const isSelecting = () => useSelection.getState().ids !== null;

/** `search` is the search field's ref, and `submit` takes its text on Enter. */
export function useOpening(list, desk) {
  const [store, buzz] = [useStore(), useHaptics()];
  const inspects = INSPECTORS.includes(useUser().role);
  const search = useRef(null);
  const [openId, setOpenId] = useState(null);
  // Where the arrow keys are holds only for the list that they moved in.
  const [moved, setMoved] = useState({});
  const { jobs = [], place } = list ?? {};
  const cursor = moved.place === place ? jobs.find(({ id }) => id === moved.id) : undefined;

  const open = useCallback((id) => (desk ? setOpenId(id) : router.navigate(jobPath(id))), [desk]);

  const press = useCallback(
    ({ id, waiting: [stage] }) => {
      setMoved((last) => (last.id === id ? last : {}));
      if (isSelecting()) return toggleJob(id);
      const toInspect = stage && inspects && useSelection.getState().filters.show === 'waiting';
      return toInspect ? router.navigate(inspectionPath(id, stage)) : open(id);
    },
    [inspects, open],
  );

  function move(step) {
    const from = jobs.findIndex(({ id }) => id === (cursor?.id ?? openId));
    const job = jobs[Math.max(0, from + step)];
    if (job) setMoved({ place, id: job.id });
  }

  async function openScanned({ id, rest }) {
    filterJobs({ search: rest });
    if (!id) throw new Error(ruleWords.noJob);
    await findJob({ id });
    if (isSelecting()) selectMore([id]);
    else open(id);
  }

  // The rows on screen may still answer an earlier text, so the store is asked.
  async function openFirst(text) {
    const asked = askedOf({ ...useSelection.getState().filters, search: text }, shopNow());
    const [first] = (await store.jobList({ ...asked, limit: 1 })).jobs;
    if (first) press(first);
  }

  async function submit(text) {
    const foreign = looksScanned(text) && !/\s/.test(text.trim()) && { rest: '' };
    const code = codeAmong(text) ?? foreign;
    try {
      if (code) await openScanned(code);
      else if (cursor && list.filters.search === text) press(cursor);
      else if (desk && text.trim()) await openFirst(text);
    } catch (error) {
      buzz('error');
      showToast(error.message, { tone: 'danger' });
    }
  }

  const close = useCallback(() => setOpenId(null), []);

  function escape() {
    if (desk && openId) close();
    else if (useSelection.getState().filters.search) filterJobs({ search: '' });
    else endSelection();
  }

  useListKeys({
    enabled: useIsFocused(),
    search,
    onMove: desk ? move : undefined,
    onEnter: () => cursor && press(cursor),
    onEscape: escape,
  });

  return { search, submit, press, close, openId, cursor: cursor?.id };
}
