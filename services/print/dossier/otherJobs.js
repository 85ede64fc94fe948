// Takes other customers' jobs out of what people wrote. A shared load's notes are everybody's, and
// its thermocouples are often named after the parts that they are on.
import { jobKeyOf } from '../../../domain/jobNumber.js';
import { isClosed } from '../../../domain/status.js';
import { coverWords } from '../../../locales/dossier.js';

const WRITTEN = /^(note|description|remarks|action|names?|channel|heading|thermocouples)$|reason$/i;
const NUMBERS_ONLY = ['times', 'values'];
const TELLING = ['customer', 'customerRef', 'serialNumber'];
// A shorter name or reference would match ordinary words and figures.
const SHORTEST = 4;

const LETTER = '[\\p{L}\\p{N}]';
const BETWEEN = '[-‐-―−_/\\s]';
const WORD = new RegExp(`${LETTER}+(?:[-‐-―−_/.]${LETTER}+)*`, 'gu');
const CALLED_A_JOB = '(?:job|#)\\s*';

function mapWritten(value, rewrite, key) {
  if (typeof value === 'string') return WRITTEN.test(key) ? rewrite(value) : value;
  if (!value || typeof value !== 'object' || NUMBERS_ONLY.includes(key)) return value;
  if (Array.isArray(value)) return value.map((each) => mapWritten(each, rewrite, key));
  return Object.fromEntries(
    Object.entries(value).map(([name, each]) => [name, mapWritten(each, rewrite, name)]),
  );
}

// "J-1002" may be typed "j 1002" or "J1002".
const spellingsOf = (text) =>
  text
    .split(new RegExp(`${BETWEEN}+`))
    .filter(Boolean)
    .map((part) => part.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'))
    .join(`${BETWEEN}*`);

// How a note may name `other`, as { source, say }.
function termsFor(other, { job, sharers }) {
  const shared = sharers.some(({ id }) => id === other.id);
  const { jobNumber } = other;
  // A bare number is more likely a size or a temperature, unless that job shared the furnace.
  const isTelling = /\p{L}/u.test(jobNumber) || (shared && jobNumber.length >= SHORTEST);
  const isOwn = (text) =>
    TELLING.some((name) => jobKeyOf(job[name] ?? '').includes(jobKeyOf(text)));
  const details = TELLING.filter(
    (name) => shared && other[name]?.length >= SHORTEST && !isOwn(other[name]),
  );
  return [
    { text: jobNumber, before: isTelling ? '' : CALLED_A_JOB, say: coverWords.otherJob },
    ...details.map((name) => ({
      text: other[name],
      say: name === 'customer' ? coverWords.otherCustomer : coverWords.otherJob,
    })),
  ]
    .filter(({ text }) => spellingsOf(text))
    .map(({ text, before = '', say }) => ({ source: before + spellingsOf(text), say, other }));
}

// Those in its loads, and any that a note names, as one that was taken out of a load again.
async function otherJobsIn(reader, { job, sharers }, records) {
  const keys = new Set();
  mapWritten(records, (text) => {
    for (const word of text.match(WORD) ?? [])
      for (const part of [word, ...word.split(/[/_.]/)])
        if (/\d/.test(part)) keys.add(jobKeyOf(part));
  });
  // A job that is made later must not change how a closed one prints.
  const named = (await reader.find('job', { jobKey: [...keys] })).filter(
    ({ createdAt }) => !isClosed(job) || createdAt <= job.updatedAt,
  );
  const sameCustomer = ({ customer }) =>
    customer && jobKeyOf(customer) === jobKeyOf(job.customer ?? '');
  return [...new Map([...sharers, ...named].map((other) => [other.id, other])).values()].filter(
    (other) => other.id !== job.id && !sameCustomer(other),
  );
}

/** `records`, with "[other job 1]" in place of each. `sharers` are the jobs in this one's loads. */
export async function withoutOtherJobs(reader, { job, sharers }, records) {
  const others = await otherJobsIn(reader, { job, sharers }, records);
  // The job's own number is matched too, and left, since another may be a part of it.
  const terms = [
    { source: spellingsOf(job.jobNumber) },
    ...others.flatMap((other) => termsFor(other, { job, sharers })),
  ]
    .filter(({ source }) => source)
    .sort((a, b) => b.source.length - a.source.length);
  if (!terms.some(({ other }) => other)) return records;
  const any = terms.map(({ source }) => `(${source})`).join('|');
  const pattern = new RegExp(`(?<!${LETTER})(?:${any})(?!${LETTER})`, 'giu');
  const numbers = new Map();
  const hide = (found, ...groups) => {
    const { other, say } = terms[groups.findIndex(Boolean)];
    if (other && !numbers.has(other)) numbers.set(other, numbers.size + 1);
    return other ? say(numbers.get(other)) : found;
  };
  return mapWritten(records, (text) => text.replace(pattern, hide));
}
