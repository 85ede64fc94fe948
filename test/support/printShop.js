// A shop to print from, and the text of what a phone prints there.
import { gatherDossiers } from '../../services/print/dossier/gather.js';
import { signInColleague } from './colleague.js';
import { openDevice } from './device.js';
import { emailOf, openStandIn } from './standIn.js';

const ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'" };

const plain = (markup) =>
  markup
    .replace(/<[^>]+>/g, ' ')
    .replace(/&[#\w]+;/g, (entity) => ENTITIES[entity])
    .replace(/\s+/g, ' ')
    .trim();

/** `{ text, pages, rows }` of a printout's HTML. Each row is the text of its cells, joined by " | ". */
export function readPaper(html) {
  const pages = html.split(/<section[^>]*>/).slice(1);
  const rows = pages
    .flatMap((page) => page.split('<div class="row').slice(1))
    .map((row) =>
      row
        .split('<div style')
        .slice(1)
        .map((cell) => plain(`<${cell}`))
        .join(' | '),
    );
  return { text: pages.map(plain).join(' '), pages: pages.map(plain), rows };
}

/** The dossiers that a device from openDevice makes. */
export async function printFrom(phone, jobIds, which) {
  const shift = { store: phone.store, api: phone.api, sync: { run: phone.sync } };
  const wanted = { jobIds, printedBy: phone.user.name, ...which };
  const made = await gatherDossiers(shift, wanted, { syncState: () => phone.state });
  const { html } = made.printout('a4');
  return { ...made, html, ...readPaper(html) };
}

export async function openPrintShop(t) {
  const server = await openStandIn();
  t.after(server.close);
  const url = await server.listen();
  const staff = {};
  const as = (who) => (staff[who] ??= signInColleague(url, emailOf(who), '000000'));
  return {
    server,
    as,
    addJob: async (fields) => (await as('supervisor')).addJob(fields),
    phoneOf: async (who) => (await openDevice(server)).signIn(who),
  };
}
