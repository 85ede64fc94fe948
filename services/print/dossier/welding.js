// What was welded, and how: the weld lines and the WPS readings.
import { showField, showNumber } from '../../../domain/numbers.js';
import { showConsumed, showDeposited } from '../../../domain/weldTotals.js';
import {
  HEAT_INPUT,
  isJudged,
  rangeOf,
  showReading,
  WPS_PARAMETERS,
} from '../../../domain/wpsRanges.js';
import { sectionWords as words } from '../../../locales/dossier.js';
import { fieldWords } from '../../../locales/fields.js';
import { weldWords, wpsWords } from '../../../locales/plainStages.js';
import { showDay, showInstant } from '../../../utils/dates.js';
import { figureColumns, groupedTable, table, textColumns } from '../layout/rows.js';
import { styled } from '../layout/type.js';
import { groupsOf, listed, recordedBriefly, RECORDED_BRIEFLY } from './cells.js';

const { small, strong, bad } = styled;

const inKg = (label) => words.inUnit(label, 'kg');
const byLayer = (entries) => [...entries].sort((a, b) => a.layer - b.layer);

export function weldLines({ weldLines: entries, names }) {
  if (entries.length === 0) return {};
  const consumable = (id) => {
    const { name, batchNumber } = names.get('consumable', id) ?? {};
    return [name, batchNumber && small(words.batch(batchNumber))];
  };
  const cellsOf = (line) => [
    line.layer,
    line.location,
    [
      names.title('welder', line.welderId),
      small(names.get('welder', line.welderId)?.qualificationCode),
      line.welderLapsed && bad(fieldWords.welderLapsed),
    ],
    names.title('machine', line.machineId),
    [line.consumableId, line.fluxId].map(consumable),
    [
      showConsumed([line]),
      small(words.coil(showField(line, 'coilStartKg'), showField(line, 'coilEndKg'))),
    ],
    showField(line, 'weightKg'),
    recordedBriefly(names, { ...line, createdAt: line.loggedAt }),
  ];
  const columns = [
    ...textColumns(fieldWords.layer, fieldWords.location, fieldWords.welder, fieldWords.machine),
    ...textColumns(words.consumables),
    ...figureColumns(inKg(words.consumed), inKg(weldWords.deposited)),
    RECORDED_BRIEFLY,
  ];
  const deposited = showDeposited(entries);
  const total = [words.total, '', '', '', '', showConsumed(entries), deposited].map(strong);
  const layers = new Set(entries.map(({ layer }) => layer)).size;
  return {
    result: weldWords.summary(words.layers(layers), deposited),
    flags: byLayer(entries)
      .filter(({ welderLapsed }) => welderLapsed)
      .map(({ layer, location, welderId, welderQualifiedUntil, loggedAt }) =>
        words.labelled(
          listed(weldWords.layer(layer), location),
          words.lapsed(
            names.title('welder', welderId),
            showInstant(loggedAt),
            showDay(welderQualifiedUntil),
          ),
        ),
      ),
    rows: table(columns, byLayer(entries).map(cellsOf), { total }),
  };
}

const isRead = (entry, { reading }) => typeof entry[reading] === 'number';

function rangeText(ranges, { name }, unit = '') {
  const { min, max } = rangeOf(ranges, name);
  if (min === null && max === null) return '';
  return wpsWords.range({ min: showNumber(min), max: showNumber(max) }, unit).trim();
}

const outsideIn = (entry) => WPS_PARAMETERS.filter(({ name }) => entry.outOfRange.includes(name));

function flagOf(entry) {
  const parts = outsideIn(entry).map((each) =>
    words.outside(
      fieldWords[each.name],
      `${showReading(entry, each)} ${each.unit}`,
      rangeText(entry.ranges, each, each.unit),
    ),
  );
  return parts.length > 0 && words.labelled(weldWords.layer(entry.layer), listed(parts));
}

function verdictOf(entry) {
  if (entry.outOfRange.length > 0) return bad(wpsWords.outOfRange);
  return isJudged(entry) ? wpsWords.inRange : wpsWords.notJudged;
}

export function wpsReadings({ wpsReadings: entries, names }) {
  if (entries.length === 0) return {};
  const cellsOf = (entry) => [
    entry.layer,
    ...WPS_PARAMETERS.map((each) =>
      entry.outOfRange.includes(each.name)
        ? bad(words.marked(showReading(entry, each)))
        : showReading(entry, each),
    ),
    verdictOf(entry),
    recordedBriefly(names, entry),
  ];
  const groups = groupsOf(byLayer(entries), ({ ranges }) => JSON.stringify(ranges)).map((same) => {
    const [{ ranges }] = same;
    const factor = same.some((entry) => isRead(entry, HEAT_INPUT)) && (ranges?.efficiency ?? 1);
    return {
      title: strong(listed(ranges?.code ?? words.noWps, factor && words.efficiency(factor))),
      lead: ranges && [words.range, ...WPS_PARAMETERS.map((each) => rangeText(ranges, each))],
      lines: same.map(cellsOf),
    };
  });
  const columns = [
    ...textColumns(fieldWords.layer),
    ...figureColumns(
      ...WPS_PARAMETERS.map(({ name, unit }) => words.inUnit(wpsWords.short[name], unit)),
    ),
    ...textColumns(fieldWords.result),
    RECORDED_BRIEFLY,
  ];
  const out = entries.filter(({ outOfRange }) => outOfRange.length > 0).length;
  const unjudged = entries.filter((entry) => !isJudged(entry)).length;
  return {
    result: listed(
      wpsWords.readings(entries.length),
      out > 0 && wpsWords.someOut(out),
      out + unjudged === 0 && words.noneOut,
    ),
    flags: [...byLayer(entries).map(flagOf), unjudged > 0 && words.unjudged(unjudged)],
    rows: groupedTable(columns, groups),
  };
}
