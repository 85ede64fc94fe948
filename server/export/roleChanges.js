// The part of Setup's history that accounts keep. Their log's other events stay out of the workbook.
import { choice, instant, reference } from '../../domain/fields.js';
import { userWords } from '../../locales/setup.js';
import { headings as own, roleChangesSheet } from '../../locales/workbook.js';
import { roleNames } from '../../locales/workflow.js';
import { listRoleChanges } from '../accounts/events.js';
import { instantsOf } from './selection.js';

const role = (name, label) => ({
  name,
  ...choice(label, roleNames, { read: (change) => change[name] ?? userWords.noRole }),
});

export const ROLE_CHANGES = {
  name: roleChangesSheet,
  columns: [
    { name: 'at', ...instant(own.at) },
    { name: 'byUserId', ...reference(own.userId, 'person') },
    { name: 'userId', ...reference(own.person, 'person') },
    role('from', own.fromRole),
    role('to', own.toRole),
  ],
};

export async function selectRoleChanges({ db, siteId, clock }, span) {
  const { start, end } = instantsOf(span, clock);
  const changes = (await listRoleChanges(db, siteId))
    .filter(({ at }) => (!start || at >= start) && (!end || at < end))
    .reverse();
  return { rows: changes.length, pages: () => [changes] };
}
