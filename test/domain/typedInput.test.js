// Numbers, forms and addresses as people type them.
import assert from 'node:assert/strict';
import test from 'node:test';
import { readMeasured } from '../../domain/dimensions/readings.js';
import { requirementOf } from '../../domain/dimensions/requirement.js';
import { formValues, readForm } from '../../domain/forms.js';
import { readNumber, showNumber } from '../../domain/numbers.js';
import { tidyAddress } from '../../services/api/serverAddress.js';

test('each spelling of a number reads the same', () => {
  const cases = { '12,5': 12.5, ' 12.5 ': 12.5, '1,15': 1.15, ',5': 0.5, '0,250': 0.25, '+3': 3 };
  const grouped = { '1,250.5': 1250.5, '1.250,5': 1250.5, '1,000,000': 1e6, '−0': 0 };
  for (const [typed, value] of Object.entries({ ...cases, ...grouped })) {
    assert.equal(readNumber(typed).value, value, typed);
  }
  assert.equal(readNumber('1,250', { decimalMark: ',' }).value, 1.25);
});

test('what is blank, ambiguous or no number is refused with the cause', () => {
  assert.throws(() => readNumber('1,250'), /1\.25 or 1250/);
  for (const typed of ['', ' ', null]) assert.throws(() => readNumber(typed), /Required/);
  for (const typed of ['1,2.5', '12abc', '.', '1e3', '1 2', '0x10', 'Infinity']) {
    assert.throws(() => readNumber(typed), /is not a number/, typed);
  }
});

test('a number is shown with every typed decimal, and never rounded', () => {
  assert.deepEqual(
    [showNumber(3.1, 3), showNumber(20.035, 2), showNumber(1e-7), showNumber(1200)],
    ['3.100', '20.035', '0.0000001', '1200'],
  );
  const { payload, problems } = readForm('deposition', { point: 'A', thicknessMm: '3,10 MM' });
  assert.deepEqual([problems, formValues('deposition', payload).thicknessMm], [{}, '3.10']);
});

test('a decimal comma is a decimal mark, and a blank is no reading', () => {
  const requirement = requirementOf({ callout: '1.15 +0.05/-0' });
  assert.equal(readMeasured('1,15', requirement).measuredMm, 1.15);
  for (const blank of ['', ' ']) assert.throws(() => readMeasured(blank, requirement), /Required/);
  for (const typed of ['0', '-1.15'])
    assert.throws(() => readMeasured(typed, requirement), /more than zero/);
});

test('a cross-field message shows while other fields are blank', () => {
  const { crossProblems } = readForm('weldLine', { coilStartKg: '12', coilEndKg: '14' });
  assert.deepEqual(crossProblems, { coilEndKg: 'End weight exceeds start' });
});

test('a server address is encrypted unless plain HTTP is typed', () => {
  assert.equal(tidyAddress(' Shop.example/app/jobs '), 'https://shop.example');
  assert.equal(tidyAddress('HTTP://shop.example:8080/app/'), 'http://shop.example:8080');
});
