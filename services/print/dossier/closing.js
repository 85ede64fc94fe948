// What was put right, and what was checked before the part left: rework and the checklist.
import { sectionWords as words } from '../../../locales/dossier.js';
import { fieldWords } from '../../../locales/fields.js';
import { dispatchWords } from '../../../locales/plainStages.js';
import { stageNames } from '../../../locales/workflow.js';
import { showInstant } from '../../../utils/dates.js';
import { facts, table, textColumns } from '../layout/rows.js';
import { styled } from '../layout/type.js';
import { badIf, listed } from './cells.js';

/** Each with its `number`, `state` and the event that `ended` it. A deleted one was still raised. */
export function reworksOf({ reworks, history }) {
  const events = history.filter(({ detail }) => detail?.entity === 'rework');
  const closing = ({ id }) =>
    events.findLast(({ detail }) => detail.entryId === id && detail.new?.closed);
  return [
    ...reworks.map((entry) =>
      entry.closed
        ? { ...entry, state: 'closed', ended: closing(entry) }
        : { ...entry, state: 'open' },
    ),
    ...events
      .filter(({ action }) => action === 'entry_deleted')
      .map((ended) => {
        const { old, origin = { createdAt: ended.at } } = ended.detail;
        return { ...old, ...origin, state: 'deleted', ended };
      }),
  ]
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
    .map((entry, at) => ({ ...entry, number: at + 1 }));
}

const reworkState = ({ state }) => badIf(state === 'open', words.reworkStates[state]);

export function rework(dossier) {
  const entries = reworksOf(dossier);
  const stamp = (id, at) => [dossier.names.title('person', id), styled.small(showInstant(at))];
  const cellsOf = (entry) => [
    entry.number,
    stageNames[entry.stage],
    entry.reason,
    entry.action,
    stamp(entry.createdBy, entry.createdAt),
    [reworkState(entry), entry.ended && stamp(entry.ended.userId, entry.ended.at)],
  ];
  const { stage, reason, action, state } = fieldWords;
  const counts = Object.entries(words.reworkStates).map(([name, word]) => {
    const count = entries.filter((entry) => entry.state === name).length;
    return count > 0 && `${count} ${word.toLowerCase()}`;
  });
  const columns = textColumns(words.number, stage, reason, action, words.raised, state);
  return { result: listed(counts) || words.noRework, rows: table(columns, entries.map(cellsOf)) };
}

export function checklist({ dispatchChecklists: [list], names }) {
  if (!list) return {};
  const { items, remarks, completedBy } = list;
  const lines = items.map(({ label, checked }) => [
    label,
    checked ? words.ticked : styled.bad(words.unticked),
  ]);
  return {
    result: dispatchWords.ticked(items.filter(({ checked }) => checked).length, items.length),
    notes: [remarks],
    rows: [
      table(textColumns(words.item, fieldWords.state), lines),
      facts([[words.completedBy, names.title('person', completedBy)]]),
      facts([[fieldWords.remarks, remarks]], 1),
    ],
  };
}
