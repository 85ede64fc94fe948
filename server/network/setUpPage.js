// The set-up page's HTML. Nothing that a caller or a user wrote is ever put into it.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { accountWords } from '../../locales/accounts.js';
import { setUpWords as words } from '../../locales/setUpPage.js';
import { rootTitle } from './certificates.js';

// A browser hashes what it has parsed, which has no carriage returns.
const inline = (name) =>
  readFileSync(new URL(`page/${name}`, import.meta.url), 'utf8').replaceAll('\r', '');
const [STYLE, SCRIPT] = ['style.css', 'watchTrust.js'].map(inline);
const allow = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

export const PAGE_POLICY = `default-src 'none'; frame-ancestors 'none'; img-src data:; style-src ${allow(STYLE)}; script-src ${allow(SCRIPT)}`;

function deviceOf(asked, userAgent = '') {
  if (Object.keys(words.devices).includes(asked)) return asked;
  if (/iPhone|iPad/.test(userAgent)) return 'iphone';
  return /Android/.test(userAgent) ? 'android' : 'computer';
}

const list = (tag, steps) => `<${tag}>${steps.map((step) => `<li>${step}</li>`).join('')}</${tag}>`;

const choices = (device) =>
  Object.entries(words.devices)
    .map(([id, label]) => `<a href="?for=${id}" aria-current="${id === device}">${label}</a>`)
    .join('');

const inRows = (fingerprint) => fingerprint.replaceAll(':', ' ').replace(/(.{23}) /g, '$1\n');

export function setUpPage({ asked, userAgent, name, fingerprint, byName, byAddress }) {
  const device = deviceOf(asked, userAgent);
  const title = device === 'computer' ? words.computerTitle : words.title;
  // Safari offers to install the file only if it is opened, not saved.
  const save = device === 'iphone' ? '' : 'download';
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>${STYLE}</style>
<main data-by-name="${byName}" data-by-address="${byAddress}" data-device="${device}" aria-live="polite">
  <header><p class="note">${accountWords.productName}</p><h1>${title}</h1></header>
  <section id="untrusted">
    <nav>${choices(device)}</nav>
    <div class="card">
      <h2>${words.trustTitle}</h2>
      <a class="button" href="/shop-ca.crt" ${save}>${words.download}</a>
      ${list(device === 'computer' ? 'ul' : 'ol', words.trustSteps[device](rootTitle(name)))}
      <p class="note">${words.waiting}</p>
    </div>
    <div class="card">
      <h2>${words.fingerprint}</h2>
      <pre>${inRows(fingerprint)}</pre>
      <p class="note">${words.mismatch}</p>
    </div>
    <details class="card">
      <summary>${words.stuck}</summary>
      ${list('ul', words.stuckSteps(new URL(byName).port || 443))}
    </details>
  </section>
  <section id="trusted" hidden>
    <p class="done">✓ ${words.trusted}</p>
    <a class="button" href="${byName}/app/">${words.open}</a>
  </section>
  <section id="nameless" hidden>
    <div class="card">
      <h2>${words.noNameTitle}</h2>
      <p>${words.noName(name)}</p>
      <p>${words.byAddressHelp}</p>
      <a class="button second" href="${byAddress}/app/">${words.openByAddress(new URL(byAddress).hostname)}</a>
    </div>
  </section>
</main>
<script type="module">${SCRIPT}</script>
</html>`;
}
