// What a label does with text that is too long for it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LABEL } from '../../constants/label.js';
import { fitDetails } from '../../utils/fitText.js';

const { details } = LABEL;
const fit = (partDescription, customerRef) => fitDetails({ partDescription, customerRef }, details);
const bare = (text) => text.replace(/\s/g, '');

test('short details keep the largest type, and a long reference shrinks to stay whole', () => {
  assert.deepEqual(fit('Valve body', ''), { size: 2.9, part: ['Valve body'], details: [] });
  const customerRef = 'Northern Integrated Steelworks PO 4500048210/0030';
  const long = fit('Continuous caster foot roll, segment 4, drive side', customerRef);
  assert.ok(long.size < 2.9);
  assert.equal(bare(long.details.join('')), bare(customerRef));
});

test('a usual order’s serial, drawing, customer and reference are all whole', () => {
  const job = {
    ...{ partDescription: 'Caster roll, segment 4', serialNumber: 'CR-0417', drawing: 'D-4471 B' },
    ...{ customer: 'Northern Steelworks', customerRef: 'PO 4500048210' },
  };
  assert.equal(
    fitDetails(job, details).details.join(' '),
    'S/N CR-0417 Drg D-4471 B Northern Steelworks PO 4500048210',
  );
});

test('any text is whole or shows its cut, keeps its end, and fits the box', () => {
  const unit = fc.constantFrom(...'WWmi0478ae -/ ');
  const text = fc.string({ unit, minLength: 1, maxLength: 200, size: 'max' }).filter(bare);
  const fields = ['partDescription', 'serialNumber', 'drawing', 'customer', 'customerRef'];
  const job = fc.record(Object.fromEntries(fields.map((name) => [name, text])), {
    requiredKeys: ['partDescription'],
  });
  const property = fc.property(job, (given) => {
    const { size, part, details: rest } = fitDetails(given, details);
    const lines = [...part, ...rest];
    assert.ok((lines.length + 1) * size * details.leading <= details.height);
    const prefixes = { serialNumber: 'S/N', drawing: 'Drg' };
    const wholes = fields
      .filter((name) => given[name])
      .map((name) => bare((prefixes[name] ?? '') + given[name]));
    const joined = wholes.join('');
    const pieces = bare(lines.join('')).split('…');
    assert.match(joined, new RegExp(`^${pieces.join('.+')}$`));
    for (const whole of wholes) assert.ok(pieces.some((piece) => piece.includes(whole.slice(-2))));
  });
  fc.assert(property, { seed: 1 });
});
