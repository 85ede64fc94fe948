// The form of a WPS reading, with each range beside its field. `?layer=` fills in the layer.
import { useLocalSearchParams } from 'expo-router';
import { RecordForm } from '../../../components/form/RecordForm.js';
import { goBack, Notice, showToast } from '../../../components/kit/index.js';
import { showNumber } from '../../../domain/numbers.js';
import {
  HEAT_INPUT,
  judgeReading,
  rangeOf,
  rangesOf,
  READ_PARAMETERS,
  showReading,
} from '../../../domain/wpsRanges.js';
import { fieldWords } from '../../../locales/fields.js';
import { weldWords, wpsWords as words } from '../../../locales/plainStages.js';

export function showRange(ranges, { name, unit }) {
  const { min, max } = rangeOf(ranges, name);
  return words.range({ min: showNumber(min), max: showNumber(max) }, unit);
}

export const NoWps = () => <Notice tone="warning" title={words.noWps} message={words.noWpsHelp} />;

// With a limit on it, a reading that cannot give the heat input says so.
function HeatInput({ values, ranges }) {
  const { heatInputKjMm, outOfRange } = judgeReading(values, ranges);
  const isLimited = Object.values(rangeOf(ranges, HEAT_INPUT.name)).some(Boolean);
  const range = showRange(ranges, HEAT_INPUT);
  if (heatInputKjMm === null) {
    const title = words.heatInput(range);
    return isLimited && <Notice tone="neutral" icon="flame" title={title} message={words.needs} />;
  }
  const isOut = outOfRange.includes(HEAT_INPUT.name);
  const amount = `${showReading({ heatInputKjMm, ranges }, HEAT_INPUT)} ${HEAT_INPUT.unit}`;
  const basis = [words.efficiency(ranges?.efficiency ?? 1), isLimited && range].filter(Boolean);
  return (
    <Notice
      {...(isOut ? { tone: 'warning' } : { tone: 'neutral', icon: 'flame' })}
      title={words.heatInput(amount)}
      message={isOut ? words.outside(range) : basis.join(' · ')}
    />
  );
}

export function WpsReadingForm({ form, entry, view: { job, entries, extra } }) {
  const layer = Number(useLocalSearchParams().layer) || undefined;
  const last = entries.at(-1);
  const wpsWith = (id) => extra.wps.find((wps) => wps.id === (id ?? job.wpsId));

  // An edit is held against the ranges that the reading kept.
  function rangesFor({ wpsId }) {
    if (entry?.ranges && wpsId === entry.wpsId) return entry.ranges;
    return wpsWith(wpsId) && rangesOf(wpsWith(wpsId));
  }

  function wpsProps({ wpsId }) {
    const isOther = job.wpsId && wpsId && wpsId !== job.wpsId;
    const kept = entry?.ranges && !wpsId && words.against(entry.ranges.code);
    return {
      inactiveToo: false,
      optional: !job.wpsId,
      hint: isOther ? words.jobsOwn(wpsWith(job.wpsId)?.code) : kept || words.leaveBlank,
    };
  }

  function fieldProps(name, values) {
    if (name === 'layer') return last && !entry && { aside: weldWords.lastLayer(last.layer) };
    if (name === 'wpsId') return wpsProps(values);
    const ranges = rangesFor(values);
    const parameter = READ_PARAMETERS.find(({ reading }) => reading === name);
    const aside = ranges ? showRange(ranges, parameter) : undefined;
    const isOut = judgeReading(values, ranges).outOfRange.includes(parameter.name);
    return {
      aside,
      warning: isOut ? words.outside(aside) : undefined,
      autoFocus: Boolean(layer) && name === 'ampsA',
      after: name === 'travelMmMin' && <HeatInput {...{ values, ranges }} />,
    };
  }

  // The revision on the screen, whichever one a draft began under.
  async function beforeSave({ wpsId }) {
    if (!(await form.beforeSave())) return false;
    return entry ? {} : { wpsVersion: wpsWith(wpsId)?.version };
  }

  // From a weld line, the way back does not pass the list that would show it.
  function onSaved(saved) {
    const detail = saved.outOfRange.map((name) => fieldWords[name]).join(', ');
    if (detail) showToast(words.savedOut, { tone: 'warning', detail });
    else if (layer) showToast(words.saved(saved.layer));
    goBack(form.backTo);
  }

  return (
    <RecordForm
      {...form}
      {...{ fieldProps, beforeSave, onSaved }}
      draftName={layer && `/${layer}`}
      initial={{ layer, wpsId: job.wpsId }}
      follow={() => ({ wpsId: job.wpsId })}
      above={(values) => !rangesFor(values) && <NoWps />}
    />
  );
}
