// Taking one reading after another. The next spot shows at once, and a failed save comes back.
import { useState } from 'react';
import { showToast, useHaptics } from '../../components/kit/index.js';
import { readMeasured, spotFields, traceFields } from '../../domain/dimensions/readings.js';
import { maySupersede } from '../../domain/dimensions/remeasuring.js';
import { isWild } from '../../domain/dimensions/requirement.js';
import { openSpotAfter, resumeSpot, STAGE_OF_PHASE } from '../../domain/dimensions/sheet.js';
import { measuredText, verdictOf } from '../../domain/dimensions/wording.js';
import { useUser } from '../../hooks/useShop.js';
import { measuringWords as words } from '../../locales/measuring.js';
import { save } from '../../stores/saving.js';
import { dayOf } from '../../utils/dates.js';
import { deviceDecimalMark } from '../../utils/decimalMark.js';
import { shopNow } from '../../utils/shopClock.js';
import { mayReopen } from '../stage/stageActions.js';
import { useConditions } from './Conditions.js';
import { confirmIfWild, mayReopenPost } from './questions.js';
import { useSpotDrafts } from './useSpotDrafts.js';

// What it replaces is settled on arrival, so a colleague's reading that syncs in later still counts.
function placeAt(spot, { user, drafts }, readingId) {
  const kept = drafts.at(spot?.key);
  const readings = (spot?.current ?? [])
    .map(({ reading }) => reading)
    .filter((reading) => maySupersede(user, reading));
  const withId = (id) => readings.find((reading) => reading.id === id);
  const likeliest = readings.find((reading) => reading.inTolerance === false) ?? readings[0];
  const replaced = withId(readingId) ?? (kept ? withId(kept.supersedesId) : likeliest);
  return {
    spot,
    key: spot?.key,
    supersedesId: replaced?.id ?? null,
    text: kept?.text ?? '',
    restored: Boolean(kept),
  };
}

// A reload repeats the address, whose spot may have been measured since.
function startingSpot(sheet, { spot: key, again }, newest) {
  const [named, drafted] = [key, newest?.key].map((one) => sheet.spotAt.get(one));
  if (named && (again || !named.current.length)) return named;
  return drafted ?? resumeSpot(sheet);
}

function typedResult(text, spot) {
  try {
    const reading = readMeasured(text, spot.requirement, deviceDecimalMark());
    return { result: { reading, requirement: spot.requirement } };
  } catch (error) {
    return { problem: error.message };
  }
}

export function useMeasuring({ sheet, stages, refusal, params, draft, gauges, onRemeasured }) {
  const buzz = useHaptics();
  const drafts = useSpotDrafts(draft);
  const person = { user: useUser(), drafts };
  const [place, setPlace] = useState(() =>
    placeAt(startingSpot(sheet, params, drafts.newest()), person, params.again),
  );
  const [steps, setSteps] = useState([]);
  const spot = sheet.spotAt.get(place.key);
  const conditions = useConditions(gauges, spot?.feature);
  const single = Boolean(params.again);
  // Someone who may no longer write here gets the rules' reason, not a question.
  const approved = (phase) => stages[STAGE_OF_PHASE[phase]].state === 'done' && !refusal;
  const reopensOwn = approved(sheet.phase);
  const reopensPost = sheet.phase === 'pre' && approved('post');

  const mayWrite = async () =>
    (!reopensOwn || (await mayReopen(stages[STAGE_OF_PHASE[sheet.phase]]))) &&
    (!reopensPost || mayReopenPost());
  const goTo = (to) => setPlace(placeAt(to, person));
  const stepOn = () => goTo(openSpotAfter(sheet.spots, place.key));

  function type(text, problem) {
    const next = { ...place, text, problem, note: undefined, restored: false };
    setPlace(next);
    drafts.keepSoon(next);
  }

  async function store(result, text) {
    const payload = {
      ...spotFields(spot, sheet.phase),
      ...result.reading,
      ...traceFields(conditions, dayOf(shopNow())),
      supersedesId: place.supersedesId,
    };
    const step = {
      place,
      result,
      saving: drafts.save(place.key, { entity: 'dimension', op: 'create', payload }),
    };
    setSteps((earlier) => [...earlier, step]);
    if (!single) stepOn();
    conditions.keep();
    try {
      await step.saving;
      buzz(verdictOf(result).out ? 'error' : 'success');
      if (single) onRemeasured();
    } catch (error) {
      buzz('warning');
      setSteps((earlier) => earlier.filter((other) => other !== step));
      type(text, words.notSaved(error.message));
    }
  }

  async function enter(text) {
    // A lone re-measurement stays on screen until the disk has it.
    if (single && steps.length > 0) return;
    const { result, problem } = typedResult(text, spot);
    if (problem) {
      buzz('warning');
      return type(text, problem);
    }
    if (conditions.retired) {
      buzz('warning');
      type(text);
      return conditions.change();
    }
    // Only a question may wait: a gauge's next digits can follow within milliseconds.
    const asks = reopensOwn || reopensPost || isWild(spot.requirement, result.reading.measuredMm);
    if (asks) buzz('warning');
    if (asks && !((await confirmIfWild(result)) && (await mayWrite()))) {
      return type(text);
    }
    return store(result, text);
  }

  function skip() {
    setSteps([...steps, { place }]);
    stepOn();
  }

  async function undo() {
    const step = steps.at(-1);
    if (step.saving && !(await mayWrite())) return;
    setSteps(steps.slice(0, -1));
    // Moving only after the deletion would wipe the digits that were typed meanwhile.
    const note = step.result && words.undone(measuredText(step.result));
    const text = drafts.at(step.place.key)?.text ?? '';
    setPlace({ ...step.place, text, note, problem: undefined, restored: Boolean(text) });
    if (!step.saving) return;
    try {
      const { id, jobId, version } = await step.saving;
      await save({ entity: 'dimension', op: 'delete', payload: { id, jobId, version } });
    } catch (error) {
      setSteps(steps);
      setPlace({ ...place });
      showToast(error.message, { tone: 'danger' });
    }
  }

  return {
    spot,
    place,
    single,
    conditions,
    reopens: reopensOwn,
    isDrafted: (other) => Boolean(drafts.at(other.key)),
    typed: spot && place.text ? typedResult(place.text, spot).result : undefined,
    last: steps.at(-1)?.result,
    type: (text) => type(text),
    enter,
    skip,
    undo: steps.length > 0 ? undo : null,
    goTo: (to) => to.key !== place.key && goTo(to),
  };
}
