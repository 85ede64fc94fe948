// Records that the server writes itself, outside any user's change.
import { derivedId } from '../../domain/ids.js';
import { Ledger } from '../../domain/rules/Ledger.js';
import { firstChecklist } from '../../locales/fields.js';
import { SiteLedger } from './SiteLedger.js';

async function publish(trx, siteId, entity, record) {
  const ledger = await SiteLedger.open(trx, siteId);
  const draft = new Ledger(ledger);
  await draft.put(entity, record);
  ledger.accept(draft.writes);
  await ledger.store();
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
