// Pre- and post-machining on the shared stage screen.
import { router } from 'expo-router';
import { LimitBar } from '../../components/dimensions/LimitBar.js';
import { badgesOf } from '../../components/dimensions/Verdict.js';
import { ValueList } from '../../components/form/ValueList.js';
import { Button, FieldMessage } from '../../components/kit/index.js';
import { MARKS, phaseOfStage, readSheets } from '../../domain/dimensions/sheet.js';
import {
  alongsideText,
  cautionLine,
  cautionsOf,
  limitsLine,
  measuredText,
  placeOf,
  tallyLine,
  verdictOf,
} from '../../domain/dimensions/wording.js';
import { finishedBefore, wearOf } from '../../domain/jobs/wear.js';
import { wearLines } from '../../domain/jobs/wearWording.js';
import { dimensionLabels, reportWords, verdictWords } from '../../locales/dimensions.js';
import { measuringWords as words } from '../../locales/measuring.js';
import { stageWords } from '../../locales/stage.js';
import { currentShift } from '../../stores/sessionStore.js';
import { entryPath } from '../job/paths.js';
import { reopensPost } from './questions.js';
import { QuickEntry } from './QuickEntry.js';
import { MeasureFooter, measurePath, SheetOverview } from './SheetOverview.js';

const sheetsOf = (store, { job, stage, entries }) =>
  readSheets(store, job.id, phaseOfStage(stage.stage), entries);

async function load(store, card) {
  const sheets = await sheetsOf(store, card);
  return sheets.before ? sheets : { ...sheets, visits: await finishedBefore(store, card.job) };
}

const wearFacts = (sheets, result) =>
  wearLines(wearOf(sheets, result.spot?.feature ?? { name: result.reading.feature }, [result]), [
    result,
  ]).map(({ label, text }) => [label, text]);

const titleOf = (result) =>
  [result.spot?.feature.name ?? result.reading.feature, placeOf(result)]
    .filter(Boolean)
    .join(' · ');

function describe(entry, { extra }) {
  const result = extra.sheet.resultOf.get(entry.id);
  const { out, past } = verdictOf(result);
  const earlier = alongsideText(extra.before, result);
  return {
    title: titleOf(result),
    value: measuredText(result),
    tone: out ? 'danger' : undefined,
    detail: [
      `${result.requirement.text} · ${limitsLine(result.requirement)}`,
      past,
      earlier && words.before(earlier),
      // A planned feature has a card for this.
      ...(result.spot ? [] : wearFacts(extra, result).map((fact) => fact.join(': '))),
    ]
      .filter(Boolean)
      .join('\n'),
    badges: badgesOf(result),
    struck: result.superseded,
  };
}

function Details({ entry, view: { job, stage, refusal, extra }, close }) {
  const result = extra.sheet.resultOf.get(entry.id);
  const { requirement, spot, superseded } = result;
  const { word, past, deviation, out } = verdictOf(result);
  const facts = [
    [reportWords.feature, titleOf(result)],
    [dimensionLabels.callout, requirement.text],
    [reportWords.limits, limitsLine(requirement)],
    [reportWords.measured, measuredText(result)],
    [reportWords.deviation, deviation],
    [
      reportWords.verdict,
      [superseded && verdictWords.superseded, word, past].filter(Boolean).join(', '),
    ],
    [verdictWords.before, alongsideText(extra.before, result)],
    ...wearFacts(extra, result),
    [dimensionLabels.gauge, entry.gaugeName],
    [dimensionLabels.partTemp, entry.partTempC !== null && `${entry.partTempC} °C`],
  ].filter(([, value]) => value);
  const again = () => {
    close();
    router.navigate(
      spot
        ? measurePath(job, extra.sheet, { spot: spot.key, again: entry.id })
        : `${entryPath(job.id, stage.stage)}?again=${entry.id}`,
    );
  };
  return (
    <>
      <ValueList
        fields={Object.fromEntries(facts.map(([label]) => [label, { label }]))}
        record={Object.fromEntries(facts)}
      />
      <LimitBar
        requirement={requirement}
        measuredMm={entry.measuredMm}
        tone={out ? 'danger' : 'success'}
      />
      {cautionsOf(result).map((caution) => (
        <FieldMessage key={caution.word} warning={cautionLine(caution)} />
      ))}
      {!refusal && !superseded && <Button icon="refresh" title={words.remeasure} onPress={again} />}
    </>
  );
}

export const dimensionPart = {
  load,
  describe,
  Details,
  Form: QuickEntry,
  Above: SheetOverview,
  Footer: MeasureFooter,
  empty: { icon: 'resize-outline', title: words.empty, message: words.emptyMessage },

  async deletion(entry) {
    const reopens = await reopensPost(currentShift().store, entry);
    return reopens ? { message: `${stageWords.removeHelp} ${words.reopensPost}` } : undefined;
  },

  async summary(store, card) {
    const { tally } = (await sheetsOf(store, card)).sheet;
    const text = tallyLine(tally);
    return text
      ? { text, tone: ['out', ...MARKS].some((key) => tally[key] > 0) ? 'warning' : undefined }
      : null;
  },

  async carryOn(store, card) {
    const { sheet } = await sheetsOf(store, card);
    return sheet.tally.missing > 0 ? measurePath(card.job, sheet) : null;
  },
};
