// Records that the server writes itself, outside any user's change.
import { derivedId } from '../../domain/ids.js';
import { WriteBuffer } from '../../domain/rules/WriteBuffer.js';
import { firstChecklist } from '../../locales/fields.js';
import { SiteTransaction } from './SiteTransaction.js';

async function publish(trx, siteId, entity, record) {
  const buffer = await SiteTransaction.open(trx, siteId);
  const draft = new WriteBuffer(buffer);
  await draft.put(entity, record);
  buffer.accept(draft.writes);
  await buffer.store();
}

export const seedSite = (trx, siteId) =>
  publish(trx, siteId, 'checklistTemplate', {
    id: derivedId(siteId, 'checklist'),
    version: 1,
    active: true,
    ...firstChecklist,
  });

export const publishPerson = (trx, { id, name, siteId }) =>
  publish(trx, siteId, 'person', { id, name });
