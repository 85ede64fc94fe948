// What one key of the keypad does to the reading typed so far.
export const LONGEST_READING = 14;

export function pressKey(text, key, mark) {
  if (key === 'erase') return text.slice(0, -1);
  if (key === 'minus') return text.startsWith('-') ? text.slice(1) : `-${text}`;
  if (text.length >= LONGEST_READING) return text;
  if (key !== 'mark') return text + key;
  // Only a repeat is dropped. Dropping a later mark would run 50.02 and 49.8 into 50.02498.
  if (text.endsWith(mark)) return text;
  return /\d/.test(text) ? text + mark : `${text}0${mark}`;
}
