// What the inspector found: DP, and the weld metal's thickness and hardness.
import { weldedAfterDp } from '../../../domain/lastDp.js';
import { showField } from '../../../domain/numbers.js';
import { sectionWords as words } from '../../../locales/dossier.js';
import { choiceWords, fieldWords } from '../../../locales/fields.js';
import { depositionWords, dpWords, hardnessWords, wpsWords } from '../../../locales/plainStages.js';
import { ruleWords } from '../../../locales/workflow.js';
import { showInstant } from '../../../utils/dates.js';
import { figureColumns, subsection, table, textColumns } from '../layout/rows.js';
import { styled } from '../layout/type.js';
import { badIf, listed, recorded, RECORDED, RECORDED_BRIEFLY, recordedBriefly } from './cells.js';

const isReject = ({ result }) => result === 'reject';

function dpFlag(report) {
  const { area, description, indications } = report;
  if (isReject(report)) return ruleWords.dpRejected(area, description);
  return indications && words.acceptedIndications(area, description);
}

export function dp({ dpReports: reports, weldLines, names }) {
  const cellsOf = (report) => [
    report.area,
    choiceWords.timing[report.timing],
    [
      report.procedure,
      [
        report.penetrantBatch && dpWords.batch(report.penetrantBatch),
        report.dwellMin && words.dwell(showField(report, 'dwellMin')),
        report.developingMin && words.developing(showField(report, 'developingMin')),
      ].map(styled.small),
    ],
    [report.indications ? dpWords.found : dpWords.clear, report.description],
    badIf(isReject(report), choiceWords.result[report.result]),
    recordedBriefly(names, report),
  ];
  const { area, timing, procedure, result } = fieldWords;
  const columns = [...textColumns(area, timing, procedure, words.found, result), RECORDED_BRIEFLY];
  const rejects = reports.filter(isReject).length;
  const outcome = rejects > 0 ? dpWords.rejects(rejects) : words.noneRejected;
  const lastWeld = weldedAfterDp(weldLines, reports);
  return {
    result: listed(reports.length > 0 && [dpWords.reports(reports.length), outcome]),
    flags: [...reports.map(dpFlag), lastWeld && dpWords.lastWelded(showInstant(lastWeld))],
    rows: table(columns, reports.map(cellsOf)),
  };
}

const inMm = (point, name) => point[name] !== null && `${showField(point, name)} mm`;
const hardnessOf = (point) => `${showField(point, 'value')} ${point.scale}`;
const rangeOf = (point) =>
  point.inRange !== null &&
  wpsWords.range({ min: showField(point, 'least'), max: showField(point, 'most') }, point.scale);

// `failed` is null for a point that has no limit.
function pointTable(label, points, { names, valueOf, requiredOf, failed, verdicts: [yes, no] }) {
  const cellsOf = (point) => [
    point.point,
    badIf(failed(point), valueOf(point)),
    requiredOf(point),
    failed(point) === null ? wpsWords.notJudged : badIf(failed(point), failed(point) ? no : yes),
    ...recorded(names, point),
  ];
  const columns = [
    ...textColumns(fieldWords.point),
    ...figureColumns(label, words.required),
    ...textColumns(fieldWords.result),
    ...RECORDED,
  ];
  return table(columns, points.map(cellsOf));
}

export function deposition({ depositions, hardnessReadings, names }) {
  const thin = depositions.filter(({ belowMinimum }) => belowMinimum);
  const off = hardnessReadings.filter(({ inRange }) => inRange === false);
  const counts = [
    [depositions, depositionWords.points],
    [thin, depositionWords.someBelow],
    [hardnessReadings, hardnessWords.readings],
    [off, wpsWords.someOut],
  ];
  const passes = [
    ...depositions.map(({ belowMinimum }) => belowMinimum === false),
    ...hardnessReadings.map(({ inRange }) => inRange),
  ];
  const thicknesses = pointTable(fieldWords.thickness, depositions, {
    names,
    valueOf: (point) => inMm(point, 'thicknessMm'),
    requiredOf: (point) =>
      point.belowMinimum !== null &&
      wpsWords.range({ min: showField(point, 'requiredMinMm') }, 'mm'),
    failed: ({ belowMinimum }) => belowMinimum,
    verdicts: [depositionWords.enough, depositionWords.below],
  });
  const hardnesses = pointTable(fieldWords.hardness, hardnessReadings, {
    names,
    valueOf: hardnessOf,
    requiredOf: rangeOf,
    failed: ({ inRange }) => (inRange === null ? null : !inRange),
    verdicts: [wpsWords.inRange, wpsWords.outOfRange],
  });
  return {
    result: listed(
      counts.map(([points, say]) => points.length > 0 && say(points.length)),
      passes.length > 0 && passes.every(Boolean) && words.noneOut,
    ),
    flags: [
      ...thin.map((point) =>
        words.thin(point.point, inMm(point, 'thicknessMm'), inMm(point, 'requiredMinMm')),
      ),
      ...off.map((point) => words.offRange(point.point, hardnessOf(point), rangeOf(point))),
    ],
    rows: [thicknesses, subsection(fieldWords.hardness, hardnesses)],
  };
}
