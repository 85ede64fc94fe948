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
  assert.deepEqual(fit('Valve body', ''), { size: 2.9, part: ['Valve body'], reference: [] });
  const customerRef = 'Northern Integrated Steelworks PO 4500048210/0030';
  const { size, reference } = fit(
    'Continuous caster foot roll, segment 4, drive side',
    customerRef,
  );
  assert.ok(size < 2.9);
  assert.equal(bare(reference.join('')), bare(customerRef));
});

test('any text is whole or shows its cut, keeps its end, and fits the box', () => {
  const unit = fc.constantFrom(...'WWmi0478ae -/ ');
  const text = fc.string({ unit, minLength: 1, maxLength: 200, size: 'max' }).filter(bare);
  const property = fc.property(text, text, (partDescription, customerRef) => {
    const { size, part, reference } = fit(partDescription, customerRef);
    assert.ok((part.length + reference.length + 1) * size * details.leading <= details.height);
    for (const [lines, whole] of [
      [part, bare(partDescription)],
      [reference, bare(customerRef)],
    ]) {
      const [start, end] = bare(lines.join('')).split('…');
      if (end === undefined) assert.equal(start, whole);
      else assert.ok(start && end && whole.startsWith(start) && whole.endsWith(end));
    }
  });
  fc.assert(property, { seed: 1 });
});
