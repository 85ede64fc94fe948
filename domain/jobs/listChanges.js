// A pasted list against the shop's cards: which rows are new, and what the others would change.
import { listWords as words } from '../../locales/orders.js';
import { jobKeyOf } from '../jobNumber.js';
import { isClosed } from '../status.js';
import { editOf } from './selection.js';

const evenly = (text) => (text ?? '').replace(/\s+/g, ' ');

// A code is matched like a job number, and failing that without its signs: "WPS 114" is WPS-114.
function wpsWithCode(code, all) {
  for (const keyOf of [jobKeyOf, (text) => jobKeyOf(text).replace(/(?<!\d)[-_.]/g, '')]) {
    const found = all.filter((wps) => keyOf(wps.code) === keyOf(code));
    if (found.length > 0) return found;
  }
  return [];
}

function wpsIdFor(code, found, card) {
  if (found.some(({ id }) => id === card?.wpsId)) return { wpsId: card.wpsId };
  const inUse = found.filter(({ active }) => active);
  if (inUse.length === 1) return { wpsId: inUse[0].id };
  if (inUse.length > 1) return { problem: words.twoWps(code) };
  return { problem: (found.length > 0 ? words.retiredWps : words.noWps)(code) };
}

/**
 * Sorts the reader's `rows` into `fresh`, `same`, `differing` and `problems`. Each of the first
 * three has the row's `values`, and the last two of those its `card`. A differing row names its
 * fields in `differs`. An empty cell changes nothing, so a list never wipes what was typed since.
 */
export async function compareList(reader, rows) {
  const keys = rows.filter(({ job }) => job).map(({ job }) => jobKeyOf(job.jobNumber));
  const cards = new Map(
    (await reader.find('job', { jobKey: keys })).map((job) => [job.jobKey, job]),
  );
  const procedures = await reader.find('wps');
  const codes = new Set(rows.map(({ job }) => job?.wpsCode).filter(Boolean));
  const withCode = new Map([...codes].map((code) => [code, wpsWithCode(code, procedures)]));
  const sorted = { fresh: [], same: [], differing: [], problems: [] };

  function place({ line, job }) {
    const { wpsCode, ...typed } = job;
    const card = cards.get(jobKeyOf(job.jobNumber));
    const refused = (problem) => sorted.problems.push({ line, text: job.jobNumber, problem });
    const { problem, ...wps } = wpsCode ? wpsIdFor(wpsCode, withCode.get(wpsCode), card) : {};
    if (problem) return refused(problem);
    const row = { line, values: { ...typed, ...wps }, card };
    if (!card) return sorted.fresh.push(row);
    const differs = Object.entries(row.values)
      .filter(
        ([name, value]) => name !== 'jobNumber' && value && evenly(value) !== evenly(card[name]),
      )
      .map(([name]) => name);
    if (differs.length === 0) return sorted.same.push(row);
    return isClosed(card)
      ? refused(words.closed(card.status))
      : sorted.differing.push({ ...row, differs });
  }

  for (const row of rows) {
    if (row.job) place(row);
    else sorted.problems.push(row);
  }
  return { ...sorted, wpsCodes: Object.fromEntries(procedures.map(({ id, code }) => [id, code])) };
}

export const creating = (fresh) =>
  fresh.map(({ values }) => ({ entity: 'job', op: 'create', payload: values }));

export const updating = (differing) =>
  differing.map(({ card, values, differs }) =>
    editOf(card, Object.fromEntries(differs.map((name) => [name, values[name]]))),
  );
