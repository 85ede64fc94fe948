// The questions about which thermocouple a pasted channel is.
import { askToChoose } from '../../components/kit/index.js';
import { clashesIn, freeNames, pairsToOffer, waitingOf } from '../../domain/heat/filing.js';
import { nameIn } from '../../domain/heat/paste.js';
import { heatWords } from '../../locales/heat.js';
import { filingWords as words } from '../../locales/recorderLog.js';

const namesOf = (pairs) => pairs.map(([, name]) => name);

export const askForName = (heading, selected, thermocouples) =>
  askToChoose({
    title: heatWords.countsAs(heading),
    options: [...new Set([...thermocouples, nameIn(heading), ...freeNames(1, thermocouples)])].map(
      (name) => ({
        value: name,
        label: name,
        detail: thermocouples.includes(name) ? undefined : heatWords.newThermocouple,
      }),
    ),
    selected,
  });

/** Resolves to true or false, or to null to go back. */
export const askIfOnThePart = (headings) =>
  askToChoose({
    title: words.passedOver(headings.length),
    message: headings.join(', '),
    options: [
      { value: true, label: words.wereOn(headings.length) },
      { value: false, label: words.wereNotOn },
    ],
  });

/** Resolves to `[heading, name]` for each channel that the person files now, or null to go back. */
export async function askToFile(batch, { names, picks, thermocouples }, { load, batches }) {
  const clashing = clashesIn(batch, batches);
  if (clashing.length) {
    const waiting = waitingOf(names, load, batches);
    const spare = [
      ...waiting,
      ...freeNames(clashing.length, [...thermocouples, ...names.values()]),
    ];
    const apart = clashing.map(({ heading }, at) => [heading, spare[at]]);
    return askToChoose({
      title: words.clashTitle(clashing.map(({ name }) => name)),
      message: words.clashHelp,
      options: [
        { value: apart, label: words.secondRecorder, detail: words.pairs(apart) },
        { value: [], label: words.same, detail: words.bothCount },
      ],
    });
  }
  const offered = pairsToOffer(names, picks, load, batches);
  if (!offered.length) return [];
  return askToChoose({
    title: words.whichTitle,
    message: words.whichHelp(namesOf(offered)),
    options: [
      { value: offered, label: words.fileAs(namesOf(offered)), detail: words.pairs(offered) },
      { value: [], label: words.keepApart, detail: words.stillWanted(namesOf(offered)) },
    ],
  });
}
