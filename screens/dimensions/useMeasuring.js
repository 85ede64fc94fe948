// Taking one reading after another. The next spot shows at once, and a failed save comes back.
import { useState } from 'react';
import { askToConfirm, showToast, useHaptics } from '../../components/kit/index.js';
import { readMeasured, spotFields, traceFields } from '../../domain/dimensions/readings.js';
import { isWild } from '../../domain/dimensions/requirement.js';
import { openSpotAfter, resumeSpot } from '../../domain/dimensions/sheet.js';
import { measuredText, verdictOf } from '../../domain/dimensions/wording.js';
import { measuringWords as words } from '../../locales/measuring.js';
import { save } from '../../stores/saving.js';
import { dayOf } from '../../utils/dates.js';
import { deviceDecimalMark } from '../../utils/decimalMark.js';
import { shopNow } from '../../utils/shopClock.js';
import { mayReopen } from '../stage/stageActions.js';

export const confirmIfWild = async (result) =>
  !isWild(result.requirement, result.reading.measuredMm) ||
  askToConfirm({
    title: words.wildTitle(measuredText(result)),
    message: words.wildMessage(result.requirement.text),
    confirmLabel: words.wildKeep,
    cancelLabel: words.wildRetype,
  });

// What it replaces is settled on arrival, so a colleague's reading that syncs in later still counts.
function placeAt(spot, readingId) {
  const named = spot?.current.find(({ reading }) => reading.id === readingId);
  const replaced =
    named ?? spot?.current.find(({ reading }) => reading.inTolerance === false) ?? spot?.current[0];
  return { key: spot?.key, supersedesId: replaced?.reading.id ?? null, text: '' };
}

function startingPlace(sheet, { spot: key, again }, draft) {
  if (sheet.spotAt.has(key)) return placeAt(sheet.spotAt.get(key), again);
  const drafted = sheet.spotAt.get(draft?.key);
  return drafted && !drafted.current.length ? draft : placeAt(resumeSpot(sheet));
}

function typedResult(text, spot) {
  try {
    const reading = readMeasured(text, spot.requirement, deviceDecimalMark());
    return { result: { reading, requirement: spot.requirement } };
  } catch (error) {
    return { problem: error.message };
  }
}

export function useMeasuring({ sheet, stage, refusal, params, draft, conditions, onRemeasured }) {
  const buzz = useHaptics();
  const [place, setPlace] = useState(() => startingPlace(sheet, params, draft.found));
  const [steps, setSteps] = useState([]);
  const spot = sheet.spotAt.get(place.key);
  const single = Boolean(params.again);
  // Someone who may no longer write here gets the rules' reason, not a question.
  const reopens = stage.state === 'done' && !refusal;

  const mayWrite = () => !reopens || mayReopen(stage);
  const stepOn = () => setPlace(placeAt(openSpotAfter(sheet.spots, place.key)));

  function type(text) {
    const { key, supersedesId } = place;
    setPlace({ key, supersedesId, text });
    draft.keepSoon(text ? { key, supersedesId, text } : null);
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
      saving: draft.save({ entity: 'dimension', op: 'create', payload }),
    };
    setSteps((earlier) => [...earlier, step]);
    if (!single) stepOn();
    try {
      await step.saving;
      buzz(verdictOf(result).out ? 'error' : 'success');
      if (single) onRemeasured();
    } catch (error) {
      buzz('warning');
      setSteps((earlier) => earlier.filter((other) => other !== step));
      setPlace({ ...place, text, problem: words.notSaved(error.message) });
    }
  }

  async function enter(text) {
    const { result, problem } = typedResult(text, spot);
    if (problem) {
      buzz('warning');
      return setPlace({ ...place, text, problem });
    }
    // Only a question may wait: a gauge's next digits can follow within milliseconds.
    const asks = reopens || isWild(spot.requirement, result.reading.measuredMm);
    if (asks) buzz('warning');
    if (asks && !((await confirmIfWild(result)) && (await mayWrite()))) {
      return setPlace({ ...place, text });
    }
    return store(result, text);
  }

  function skip() {
    setSteps([...steps, { place }]);
    draft.keepSoon(null);
    stepOn();
  }

  async function undo() {
    const step = steps.at(-1);
    if (step.saving && !(await mayWrite())) return;
    setSteps(steps.slice(0, -1));
    // Moving only after the deletion would wipe the digits that were typed meanwhile.
    const note = step.result && words.undone(measuredText(step.result));
    setPlace({ key: step.place.key, supersedesId: step.place.supersedesId, text: '', note });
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
    typed: spot && place.text ? typedResult(place.text, spot).result : undefined,
    last: steps.at(-1)?.result,
    type,
    enter,
    skip,
    undo: steps.length > 0 ? undo : null,
    goTo: (to) => setPlace(placeAt(to)),
  };
}
