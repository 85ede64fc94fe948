// The columns that put a job's history, and Setup's, into words.
import { entityNamed } from '../../domain/entities/index.js';
import { choice, instant, reference, text } from '../../domain/fields.js';
import { describeChange } from '../../domain/rules/changes.js';
import { fieldWords } from '../../locales/fields.js';
import { logWords } from '../../locales/jobDetail.js';
import { cellWords, headings as own } from '../../locales/workbook.js';
import { stageNames, statusNames } from '../../locales/workflow.js';
import { fieldsOf } from './columns.js';
import { calledBy, nameOf, plainly, spelledOut, valueLines } from './values.js';

const whenAndWho = { at: instant(own.at), userId: reference(own.userId, 'person') };

function changeLines({ entity, old, new: fresh, origin }, seen) {
  if (!old && !fresh) return '';
  const lines = valueLines(fieldsOf(entityNamed(entity)), old ?? fresh, old && fresh, seen);
  if (origin) {
    const when = seen.clock.show(Date.parse(origin.createdAt));
    lines.push(cellWords.origin(nameOf('person', origin.createdBy, seen), when));
  }
  return lines.join('\n');
}

// What of an event's detail the columns give. Anything else follows its changes.
const TOLD = [
  ...['entity', 'entryId', 'stage', 'note', 'old', 'new', 'origin'],
  ...['fromState', 'toState', 'sentBy', 'lapsed'],
];

function detailLines(detail, seen) {
  const others = Object.entries(detail).filter(([name]) => !TOLD.includes(name));
  return [changeLines(detail, seen), plainly(Object.fromEntries(others))]
    .filter(Boolean)
    .join('\n');
}

function eventWords(action, event, seen) {
  const what = describeChange({ entity: event.detail?.entity })?.label;
  return logWords[action]?.(event, what, (id) => nameOf('person', id, seen)) ?? spelledOut(action);
}

function entryOf({ detail }, seen) {
  const { entity, entryId, old, new: fresh } = detail ?? {};
  if (entityNamed(entity)?.belongsTo !== 'job' || !entryId) return null;
  const entry = fresh ? seen.get(entity, entryId) : old;
  return entry ? calledBy(entity, entry, seen) : cellWords.gone;
}

const inDetail = (name) => ({ read: ({ detail }) => detail?.[name] });

export const HISTORY_COLUMNS = {
  historyEvent: {
    ...whenAndWho,
    action: text(own.event, { show: eventWords, width: 36 }),
    stage: choice(own.stage, stageNames, inDetail('stage')),
    entry: text(own.entry, { read: entryOf }),
    changes: text(own.changes, {
      multiline: true,
      read: ({ detail }, seen) => detailLines(detail ?? {}, seen),
    }),
    note: text(fieldWords.note, inDetail('note')),
    fromStatus: choice(own.fromStatus, statusNames),
    toStatus: choice(own.toStatus, statusNames),
    entryId: text(own.entryId, inDetail('entryId')),
  },
  setupEvent: {
    ...whenAndWho,
    entity: text(own.list, { show: (entity) => entityNamed(entity).label }),
    recordId: text(own.record, { show: (id, { entity }, seen) => nameOf(entity, id, seen) }),
    event: text(own.event, { read: ({ old }) => (old ? cellWords.edited : cellWords.added) }),
    changes: text(own.changes, { multiline: true, read: changeLines }),
  },
};
