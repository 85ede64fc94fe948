// Matching jobs to what people type: in any case, with or without accents, spaces and signs.
const SEARCHED = [
  'partDescription',
  'material',
  'customer',
  'customerRef',
  'serialNumber',
  'drawing',
];

// Letters that Unicode does not take apart into a plain one and a mark.
const WHOLE_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

export const plainly = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/[ßæœøłđıς]/g, (letter) => WHOLE_LETTERS[letter]);

// Without the key for it, ü is typed as u or as ue.
const spellingsOf = (text) =>
  [...new Set([text, text.normalize().replace(/[äöü]/gi, '$&e')])].map(plainly).filter(Boolean);

/** What a search looks through. A space parts the fields, so that no word runs over two. */
export const searchTextOf = (job) =>
  ['jobNumber', ...SEARCHED].flatMap((name) => spellingsOf(job[name] ?? '')).join(' ');

/** Each typed word, as its spellings. A job matches if its text holds one spelling of every word. */
export const wordsOf = (search) =>
  [...new Set(search.split(/\s+/))].map(spellingsOf).filter((spellings) => spellings.length > 0);

const digitBreaksIn = (number) =>
  [...number.matchAll(/\d[^\p{L}\p{N}]+(?=\d)/gu)].map(
    ({ index }) => plainly(number.slice(0, index)).length,
  );

/** Whether `typed` is this whole number, with signs changed or left out. 24-11 is not 241-1. */
export const spellsNumber = (typed, jobNumber) =>
  plainly(typed) !== '' &&
  plainly(typed) === plainly(jobNumber) &&
  digitBreaksIn(typed).every((place) => digitBreaksIn(jobNumber).includes(place));
