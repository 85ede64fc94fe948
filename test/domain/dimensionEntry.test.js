// Requirements and lengths as they are typed into a quick entry or a plan feature.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calloutWithUnit } from '../../domain/dimensions/calloutFields.js';
import { quickEntryForm, readQuickEntry } from '../../domain/dimensions/entryForms.js';
import { requirementOf } from '../../domain/dimensions/requirement.js';
import { doubtAbout, limitsLine } from '../../domain/dimensions/wording.js';
import { featuresNotIn } from '../../domain/entities/planFeature.js';
import { formValues } from '../../domain/forms.js';

const quick = (tolPlusMm, tolMinusMm, decimalMark) =>
  readQuickEntry(
    { notation: 'numbers', nominalMm: '35', tolPlusMm, tolMinusMm, measuredMm: '35.000' },
    decimalMark,
  );

test('a typed sign is obeyed, and what is stored has the same limits', () => {
  for (const [plus, minus, limits] of [
    ['0.042', '+0.026', '35.026 to 35.042 mm'],
    ['+0,042', ' + 0,026 mm', '35.026 to 35.042 mm'],
    ['-0.025', '-0.050', '34.950 to 34.975 mm'],
    ['−0.025', '0.05', '34.950 to 34.975 mm'],
    ['0.1', '-0.2', '34.8 to 35.1 mm'],
    ['+0.1', '–0.2', '34.8 to 35.1 mm'],
    ['0.1', '+0', '35.0 to 35.1 mm'],
    ['-0', '0.2', '34.8 to 35.0 mm'],
  ]) {
    const { requirement, payload } = quick(plus, minus);
    assert.equal(limitsLine(requirement), limits);
    assert.equal(limitsLine(requirementOf(payload)), limits);
  }
});

test('signs that cross the limits are refused at the field that has the sign', () => {
  for (const [plus, minus, field] of [
    ['0.026', '+0.042', 'tolMinusMm'],
    ['0.1', '+0.1', 'tolMinusMm'],
    ['-0.05', '0.025', 'tolPlusMm'],
    ['-0.05', '0', 'tolPlusMm'],
  ]) {
    const { requirement, problems } = quick(plus, minus);
    assert.equal(requirement, undefined);
    assert.match(problems[field], /must lie above the lower/);
  }
});

test('a reading keeps its size through the edit form, in either unit', () => {
  for (const [measuredMm, shown] of [
    [31.75, '1.25'],
    [31.8, '31.8 mm'],
  ]) {
    const typed = formValues(quickEntryForm('.'), { callout: '1.250" ±.005', measuredMm });
    assert.equal(typed.measuredMm, shown);
    assert.equal(readQuickEntry(typed, '.').payload.measuredMm, measuredMm);
  }
});

test('a callout is given its unit wherever the text allows', () => {
  for (const [callout, unit, written] of [
    ['52 h9', 'mm', '52 h9 mm'],
    ['52 ±20 µm', 'mm', '52 mm ±20 µm'],
    ['1.300 ±.001', 'in', '1.300 ±.001 in'],
    ['1-1/4 ±1/64', 'in', '1-1/4 ±1/64 in'],
    ['2" ±.005', 'mm', '2" ±.005'],
    ['52 ±', 'mm', undefined],
  ]) {
    assert.equal(calloutWithUnit(callout, { unit }), written);
  }
});

test('limits that would pass anything are doubted, and so is a fit in the wrong case', () => {
  const doubt = (callout, kind) => doubtAbout(requirementOf({ callout }), kind);
  for (const wide of ['35 +42/+26', '280 +52/0', '50 ±5', '49.95 to 500.5']) {
    assert.match(doubt(wide), /far apart/);
  }
  assert.match(doubt('80 h7', 'bore'), /written H7/);
  assert.match(doubt('80 H7', 'outside'), /written h7/);
  for (const usual of ['0.5 ±0.2', '10 ±1', '31 ISO 2768-v', '2000 ±8', '12 min', '80 H7']) {
    assert.equal(doubt(usual, 'bore'), null, usual);
  }
});

test('a plan takes only the features that it lacks', () => {
  const hole = { name: 'Hole', callout: '10 H7' };
  const stored = { ...hole, balloon: null, kind: 'other', stations: 1, directions: 1, position: 4 };
  const tighter = { ...hole, callout: '10 H6' };
  assert.deepEqual(featuresNotIn([stored], [hole]), []);
  assert.deepEqual(featuresNotIn([stored], [hole, tighter, hole]), [tighter, hole]);
});
