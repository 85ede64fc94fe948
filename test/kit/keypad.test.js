// What the keypad's keys make of a reading.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { pressKey } from '../../components/keypad/pressKey.js';
import { readNumber } from '../../domain/numbers.js';

const typed = (keys, mark = '.') => keys.reduce((text, key) => pressKey(text, key, mark), '');

test('a leading mark gains its zero, and a repeated mark does nothing', () => {
  assert.equal(typed(['mark', 'mark', '5', '0']), '0.50');
  assert.equal(typed(['minus', 'mark', '5'], ','), '-0,5');
});

test('two readings with no save between them do not read as one', () => {
  const keys = [...'50.0249.8'].map((key) => (key === '.' ? 'mark' : key));
  for (const mark of '.,') assert.throws(() => readNumber(typed(keys, mark)), /not a number/);
});

test('minus flips the sign wherever it is pressed, and erase takes the last key back', () => {
  assert.equal(typed(['1', 'minus', '2']), '-12');
  assert.equal(typed(['minus', '1', '2', 'minus', 'erase']), '1');
});

test('any presses that leave a digit and at most one mark give a number that can be read', () => {
  const keys = fc.array(fc.constantFrom(...'0123456789', 'mark', 'minus', 'erase'), {
    maxLength: 30,
  });
  const property = fc.property(keys, fc.constantFrom('.', ','), (presses, decimalMark) => {
    const text = typed(presses, decimalMark);
    fc.pre(/\d/.test(text) && text.split(decimalMark).length <= 2);
    assert.equal(readNumber(text, { decimalMark }).value, Number(text.replace(',', '.')) + 0);
  });
  fc.assert(property, { seed: 1 });
});
