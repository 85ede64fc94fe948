// The sizes before or after welding, feature by feature, with the build-up.
import { droppedSpots } from '../../../domain/dimensions/beforeWelding.js';
import {
  MARKS,
  measuringSheet,
  nameKey,
  phaseOfStage,
  resultsOfLine,
  tallyOf,
} from '../../../domain/dimensions/sheet.js';
import { showLength } from '../../../domain/dimensions/units.js';
import {
  alongsideText,
  cautionLine,
  cautionsOf,
  findingLines,
  limitsLine,
  measuredSpan,
  measuredText,
  placeOf,
  spotName,
  tallyLine,
  verdictOf,
} from '../../../domain/dimensions/wording.js';
import {
  dimensionLabels,
  reportWords,
  verdictWords as verdicts,
} from '../../../locales/dimensions.js';
import { sectionWords as words } from '../../../locales/dossier.js';
import { planWords } from '../../../locales/measuring.js';
import { showDay } from '../../../utils/dates.js';
import { figureColumns, groupedTable, subsection, table, textColumns } from '../layout/rows.js';
import { styled } from '../layout/type.js';
import { badIf, groupsOf, listed, recorded, RECORDED } from './cells.js';

const { small, strong, struck, bad } = styled;

const FINDINGS = ['least', 'most', 'ovality', 'taper', 'buildUp', 'weldLeft'];
const COLUMNS = [
  ...textColumns(words.spot),
  ...figureColumns(verdicts.before, reportWords.measured, reportWords.deviation),
  ...textColumns(reportWords.verdict, words.conditions),
  ...RECORDED,
];

const featureName = (balloon, name) => [balloon, name].filter(Boolean).join(' · ');

const requiredText = (requirement) => `${requirement.text} (${limitsLine(requirement)})`;

const gaugeOf = ({ reading: { gaugeName, gaugeDueOn } }) =>
  listed(gaugeName, gaugeDueOn && words.calibrated(showDay(gaugeDueOn)));

function resultCells(result, { names, before }, oneGauge) {
  const { reading, requirement, spot, superseded, planChanged } = result;
  const { out, word, deviation, past } = verdictOf(result);
  const figure = (text) => (superseded ? struck(text) : badIf(out, text));
  return [
    placeOf(result),
    alongsideText(before, result),
    figure(measuredText(result)),
    figure(deviation),
    [
      superseded ? `${verdicts.superseded} (${word.toLowerCase()})` : badIf(out, word),
      small(past),
      spot && planChanged && small(words.against(requiredText(requirement))),
      cautionsOf(result).map((caution) => styled.column(cautionLine(caution))),
    ],
    [
      !oneGauge && gaugeOf(result),
      reading.partTempC !== null && small(`${dimensionLabels.partTemp} ${reading.partTempC} °C`),
    ],
    ...recorded(names, reading),
  ];
}

const unreadCells = (place, before, why) => [place, before, '', '', why];

// Each planned feature, then what was measured outside the plan: { name, requirement, results, spots }.
function featuresOf({ lines, unplanned }) {
  const keyOf = ({ reading, requirement }) =>
    `${reading.planFeatureId ?? nameKey(reading.feature)} ${requirement.text}`;
  return [
    ...lines.map((line) => ({
      ...line,
      name: featureName(line.feature.balloon, line.feature.name),
      results: resultsOfLine(line),
    })),
    ...groupsOf(unplanned, keyOf).map((results) => {
      const [{ reading, requirement }] = results;
      return { name: featureName(reading.balloon, reading.feature), requirement, results };
    }),
  ];
}

function readingsTable(features, facts) {
  const { sheet, before } = facts;
  const measured = features.map(({ name, requirement, results, spots }) => {
    // A gauge that took all of a feature's readings is named once.
    const oneGauge = new Set(results.map(gaugeOf)).size === 1 && gaugeOf(results[0]);
    const cellsOf = (some) => some.map((result) => resultCells(result, facts, oneGauge));
    const unread = (spot) =>
      unreadCells(spotName(spot), alongsideText(before, { spot }), bad(verdicts.missing));
    const spotCells = (spot) =>
      cellsOf(spot.results).concat(spot.current.length > 0 ? [] : [unread(spot)]);
    return {
      title: [
        strong(words.labelled(name, requiredText(requirement))),
        oneGauge && small(words.labelled(dimensionLabels.gauge, oneGauge)),
      ],
      lines: spots ? spots.flatMap(spotCells) : cellsOf(results),
    };
  });
  const dropped = groupsOf(
    before ? droppedSpots(sheet, before) : [],
    ({ reading }) => reading.planFeatureId,
  ).map((results) => ({
    title: strong(featureName(results[0].reading.balloon, results[0].reading.feature)),
    lines: results.map((result) =>
      unreadCells(placeOf(result), alongsideText(before, result), verdicts.removed),
    ),
  }));
  return groupedTable(COLUMNS, [...measured, ...dropped]);
}

// What the build-up was worked out from.
const weldText = ({ feature: { finishCallout, allowanceMm }, requirement }) => [
  finishCallout && planWords.finish(finishCallout),
  allowanceMm !== null && planWords.allowance(showLength(allowanceMm, requirement.unit)),
];

function findingsTable(features, sheets) {
  const lines = features.flatMap((line) => {
    const found = line.spots ? findingLines(line, sheets) : [];
    const cellOf = (wanted) => {
      const { text, perSide } = found.find(({ key }) => key === wanted) ?? {};
      return [text?.split(/(?<=–) /), perSide && small(verdicts.perSide)];
    };
    return found.length > 0
      ? [[[line.name, weldText(line).map(small)], ...FINDINGS.map(cellOf)]]
      : [];
  });
  const columns = figureColumns(...FINDINGS.map((key) => verdicts[key]));
  return table([...textColumns(reportWords.feature), ...columns], lines);
}

function flagOf({ name, requirement, results, spots }) {
  const { out, missing, ...tally } = tallyOf(results, spots);
  const failed = results.filter(({ reading }) => reading.inTolerance === false);
  const standing = failed.filter(({ superseded }) => !superseded);
  const text = listed(
    out > 0 && words.out(out, measuredSpan(standing)),
    failed.length > out && words.remeasured(failed.length - out),
    tallyLine({ missing, ...Object.fromEntries(MARKS.map((mark) => [mark, tally[mark]])) }),
  );
  return text && words.labelled(`${name} (${limitsLine(requirement)})`, text);
}

export function sizes({ planFeatures, dimensions, names }, { stage }) {
  const sheetOf = (phase) => measuringSheet(planFeatures, dimensions, phase);
  const sheet = sheetOf(phaseOfStage(stage));
  if (sheet.results.length === 0) return { result: tallyLine(sheet.tally) };
  const before = sheet.phase === 'post' ? sheetOf('pre') : null;
  const features = featuresOf(sheet);
  return {
    result: tallyLine(sheet.tally),
    flags: features.map(flagOf),
    rows: [
      readingsTable(features, { names, sheet, before }),

      subsection(reportWords.findings, findingsTable(features, { sheet, before })),
    ],
  };
}
