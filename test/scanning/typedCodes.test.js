// A scanner set to a US keyboard, on a computer that is set to another.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { jobIdInPayload, jobIdTyped, looksScanned } from '../../domain/qrPayload.js';

const ID = '01234567-89ab-7cde-8f01-23456789abcd';

// As the X keyboard tables give them; the last as Windows does, where Caps Lock shifts digits too.
const TYPED = {
  US: 'WJ1:01234567-89ab-7cde-8f01-23456789abcd',
  German: 'WJ1Ö01234567ß89abß7cdeß8f01ß23456789abcd',
  Swiss: "WJ1é01234567'89ab'7cde'8f01'23456789abcd",
  French: 'ZJ&Mà&é"\'(-è)_çqb)ècde)_fà&)é"\'(-è_çqbcd',
  Belgian: 'ZJ&Mà&é"\'(§è)!çqb)ècde)!fà&)é"\'(§è!çqbcd',
  Italian: "WJ1ç01234567'89ab'7cde'8f01'23456789abcd",
  Spanish: "WJ1Ñ01234567'89ab'7cde'8f01'23456789abcd",
  Dutch: 'WJ1±01234567/89ab/7cde/8f01/23456789abcd',
  Swedish: 'WJ1Ö01234567+89ab+7cde+8f01+23456789abcd',
  Danish: 'WJ1Æ01234567+89ab+7cde+8f01+23456789abcd',
  Czech: 'WJ+"é+ěščřžý=áíab=ýcde=áfé+=ěščřžýáíabcd',
  Slovak: 'WJ+"é+ľščťžý=áíab=ýcde=áfé+=ľščťžýáíabcd',
  Hungarian: 'WJ1Éö1234567ü89abü7cdeü8fö1ü23456789abcd',
  Lithuanian: 'WJą:“ąčęėįšų-ū„ab-ųcde-ūf“ą-čęėįšųū„abcd',
  Turkish: 'WJ1Ş01234567*89ab*7cde*8f01*23456789abcd',
  Ukrainian: 'ЦО1Ж01234567-89фи-7сву-8а01-23456789фисв',
  Bulgarian: 'УТ1М01234567-89ьф-7ъае-8о01-23456789ьфъа',
  'US, Caps Lock': 'wj1:01234567-89AB-7CDE-8F01-23456789ABCD',
  'German, Caps Lock': 'wj1ö01234567ẞ89ABẞ7CDEẞ8F01ẞ23456789ABCD',
  'French, Caps Lock': 'zj&mÀ&É"\'(-È)_ÇQB)ÈCDE)_FÀ&)É"\'(-È_ÇQBCD',
  'French on Windows, Caps Lock': 'zj1m01234567°89QB°7CDE°8F01°23456789QBCD',
};

for (const [layout, typed] of Object.entries(TYPED)) {
  test(`a label opens its job when typed as ${layout}`, () => {
    assert.equal(jobIdTyped(typed), ID);
    assert.equal(jobIdTyped(` ${typed}\r\n`), ID);
  });
}

test('a foreign code is no label in any layout, and the camera takes only the true form', () => {
  const foreign = [
    ID,
    `WJ2:${ID}`,
    `XJ1Ö${ID}`,
    `WJ1-${ID}`,
    `WJ1 ${ID}`,
    `WJ1:${ID}0`,
    `WJ1:${ID.replace('-', 'ß')}`,
    `WJ1:${ID.replace('a', 'g')}`,
    `https://example.com/WJ1:${ID}`,
  ];
  for (const text of foreign) assert.equal(jobIdTyped(text), null, text);
  assert.equal(jobIdInPayload(TYPED.German), null);
});

test('links, mangled labels and long codes are told from job numbers', () => {
  const scanned = ['https://example.com', 'WJ1:0123', `WJ2:${ID}`, '7'.repeat(41)];
  const numbers = ['J-1001', 'WO 2027/481', 'WJ1001', '4006381333931', 'W '.repeat(40)];
  assert.deepEqual([...scanned, ...numbers].filter(looksScanned), scanned);
});
