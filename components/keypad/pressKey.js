// What one key of the keypad does to the reading typed so far.
export const LONGEST_READING = 14;

export function pressKey(text, key, mark) {
  if (key === 'erase') return text.slice(0, -1);
  if (key === 'minus') return text.startsWith('-') ? text.slice(1) : `-${text}`;
  if (text.length >= LONGEST_READING) return text;
  if (key !== 'mark') return text + key;
  if (/[.,]/.test(text)) return text;
  return /\d/.test(text) ? text + mark : `${text}0${mark}`;
}
