// Which of a pasted log's channels are ticked, their unit, and the thermocouple that each counts as.
import { useMemo } from 'react';
import { earlierPicks } from '../../domain/heat/filing.js';
import { thermocouplesOf } from '../../domain/heat/loadLog.js';
import { isOffThePart } from '../../domain/heat/log/channelKinds.js';
import { assignNames, likelyChannels } from '../../domain/heat/paste.js';

// A column with no unit is taken for a temperature if it reaches this.
const HOT = 100;

function channelsOf(log, load, batches, choices) {
  const { ticks = {}, picked = [], columns = {} } = choices;
  const thermocouples = thermocouplesOf(load, batches);
  const likely = choices.ticked ?? likelyChannels(log, thermocouples.length);
  const ticked = log.channels.filter(
    ({ name }, at) =>
      ticks[name] ?? (columns[log.sources[at]] === 'reading' || likely.includes(name)),
  );
  const picks = new Map([...earlierPicks(batches), ...picked]);
  const names = assignNames(
    ticked.map(({ name }) => name),
    thermocouples,
    picks,
  );
  const units = new Set(ticked.map(({ unit }) => unit ?? choices.unit).filter(Boolean));
  const isHot = ({ unit, values }) => unit || values.some((value) => value > HOT);
  const passedOver = log.channels.filter(
    (each) =>
      !names.has(each.name) &&
      ticks[each.name] !== false &&
      !isOffThePart(each.name) &&
      isHot(each),
  );
  return {
    ...{ thermocouples, names, picks, picked, mixedUnits: units.size > 1 },
    unit: [...units][0] ?? load.unit,
    lacksUnit: ticked.some(({ unit }) => !unit),
    passedOver: passedOver.map(({ name }) => name),
  };
}

/** `drafted` holds the ticks of a paste that was begun before there was a column step. */
export const useChannels = (log, { load, batches }, choices, drafted) =>
  useMemo(
    () => channelsOf(log, load, batches, { ...drafted, ...choices }),
    [log, load, batches, choices, drafted],
  );
