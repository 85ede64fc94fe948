// What a job card's QR code holds, and how a keyboard-style scanner types it.
import { LIMITS } from './limits.js';

const PAYLOAD = /^WJ1:([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/i;

export const qrPayloadOf = (jobId) => `WJ1:${jobId}`;

// Case is ignored because keyboard-style scanners follow Caps Lock.
export const jobIdInPayload = (text) => PAYLOAD.exec(text.trim())?.[1].toLowerCase() ?? null;

// A scanner presses a US keyboard's keys, and the computer reads them in its own layout. The colon
// and the dashes are known by their places, whatever they became.
const SHAPE = /^(...)([^\s\d])(.{8})([^\s\d])(.{4})\4(.{4})\4(.{4})\4(.{12})$/;
// That leaves these keys, which most layouts read as the US one does.
const KEYS = 'wj0123456789abcdef';
const LAYOUTS = Object.values({
  most: KEYS,
  french: 'zjà&é"\'(-è_çqbcdef',
  belgian: 'zjà&é"\'(§è!çqbcdef',
  czech: 'wjé+ěščřžýáíabcdef',
  slovak: 'wjé+ľščťžýáíabcdef',
  hungarian: 'wjö123456789abcdef',
  lithuanian: 'wj“ąčęėįšųū„abcdef',
  russian: 'цо0123456789фисвуа',
  bulgarian: 'ут0123456789ьфъаео',
});

/** As jobIdInPayload, for a code typed by a scanner whose layout may not be the computer's. */
export function jobIdTyped(text) {
  const [, prefix, colon, head, dash, ...tail] = SHAPE.exec(text.trim().toLowerCase()) ?? [];
  if (!prefix || colon === dash) return null;
  const ids = LAYOUTS.map((layout) => {
    // Caps Lock brings back the digits of some layouts, so what a layout lacks stands for itself.
    const read = (part) => part.replace(/./g, (typed) => KEYS[layout.indexOf(typed)] ?? typed);
    return jobIdInPayload(`${read(prefix)}:${[head, ...tail].map(read).join('-')}`);
  });
  return ids.find(Boolean) ?? null;
}

/** Whether typed text is plainly a scanned code: a link, a mangled label, or too long for a number. */
export const looksScanned = (text) =>
  /:\/\/|^\s*WJ\d+:/i.test(text) || text.replace(/\s/g, '').length > LIMITS.jobNumber;

const CODE_LENGTH = 40;

/** { id, rest } of a code that a scanner typed into other text, or null. */
export function codeAmong(text) {
  for (let at = text.length - CODE_LENGTH; at >= 0; at -= 1) {
    const id = jobIdTyped(text.slice(at, at + CODE_LENGTH));
    if (id) return { id, rest: text.slice(0, at) + text.slice(at + CODE_LENGTH) };
  }
  return null;
}
