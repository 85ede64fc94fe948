// Verdicts on and beside a limit, form, build-up and the warm-part warning.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findingsOf } from '../../domain/dimensions/findings.js';
import { buildUp, finishSize, formOf } from '../../domain/dimensions/form.js';
import {
  isWild,
  judge,
  limitTexts,
  requirementOf,
  thermalGrowth,
  toleranceFields,
} from '../../domain/dimensions/requirement.js';
import { measuringSheet } from '../../domain/dimensions/sheet.js';
import { showDeviation, showLength } from '../../domain/dimensions/units.js';

const of = (callout) => requirementOf({ callout });
const grid = (...stations) =>
  stations.flatMap((sizes, s) =>
    sizes.map((measuredMm, d) => ({ station: s + 1, direction: d + 1, measuredMm })),
  );

test('a value on a limit is in, where floats would fail it', () => {
  const plain = requirementOf({ nominalMm: 12.7, tolPlusMm: 0.1, tolMinusMm: 0.1 });
  assert.equal(judge(plain, 12.8).verdict, 'in');
  assert.equal(judge(plain, 12.801).verdict, 'over');
});

test('a failure says how far past which limit it lies, unrounded', () => {
  const requirement = of('20 +0.035/-0');
  const { verdict, past, deviation } = judge(requirement, 20.038);
  assert.deepEqual(
    [verdict, String(past), showDeviation(deviation)],
    ['over', '0.003', '+0.038 mm'],
  );
  assert.deepEqual(limitTexts(requirement), { lower: '20.000', upper: '20.035', unit: 'mm' });
  assert.equal(String(judge(requirement, 19.99).past), '0.01');
});

test('open sides and reference sizes', () => {
  assert.equal(judge(of('0.05 max'), 0).verdict, 'in');
  assert.equal(judge(of('12 min'), 11.999).verdict, 'under');
  assert.equal(judge(of('(120)'), 3).verdict, 'reference');
  assert.deepEqual(toleranceFields(of('12 min')), {
    nominalMm: 12,
    tolPlusMm: null,
    tolMinusMm: 0,
  });
  assert.deepEqual(toleranceFields(of('35 p6')), {
    nominalMm: 35,
    tolPlusMm: 0.042,
    tolMinusMm: -0.026,
  });
});

test('inches are shown as inches only where that is exact', () => {
  assert.equal(showLength(31.75, 'in', 4), '1.2500 in');
  assert.deepEqual(limitTexts(of('1.250" ±.005')), { lower: '1.245', upper: '1.255', unit: 'in' });
  assert.deepEqual(limitTexts(of('2" H7')), { lower: '50.80', upper: '50.83', unit: 'mm' });
});

test('ovality is the worst station, and taper compares station means', () => {
  const form = formOf(grid([299.1, 299.16], [298.4, 298.7], [299.3, 299.31]));
  assert.deepEqual(Object.values(form).map(String), ['298.4', '299.31', '0.3', '0.755']);
  assert.equal(formOf(grid([10], [10.2])).ovality, null);
  assert.equal(formOf(grid([10, 10.2])).taper, null);
});

test('what two people read at one spot is not ovality', () => {
  const by = (sizes, createdBy) => grid(sizes).map((reading) => ({ ...reading, createdBy }));
  const both = (...people) => String(formOf(people.flatMap(by)).ovality);
  assert.equal(both([50, 50], [50.2, 50.2]), '0');
  assert.equal(both([50, 50.04], [50.2, 50.21]), '0.04');
  assert.equal(both([49.8], [49.98, 49.99]), '0.01');
  assert.equal(both([50], [50.2]), 'null');
  const shared = [...by([50], 'Ann'), { direction: 2, measuredMm: 50.03, createdBy: 'Bob' }];
  assert.equal(String(formOf(shared).ovality), '0.03');
});

test('build-up is per side, includes the allowance and is never below zero', () => {
  const form = formOf(grid([296, 296.4]));
  assert.equal(String(buildUp('outside', form, 300, 1.5)), '3.5');
  assert.equal(String(buildUp('bore', form, 295, 1)), '1.7');
  assert.equal(String(buildUp('length', form, 300, null)), '4');
  assert.equal(String(buildUp('outside', form, 290, 1)), '0');
  assert.equal(buildUp('other', form, 300, 1), null);
  assert.equal(String(finishSize(of('35 p6'))), '35.026');
});

test('a warm or cold part is warned of past a tenth of the tolerance', () => {
  assert.equal(String(thermalGrowth(of('300 H7'), 60)), '0.138');
  assert.equal(String(thermalGrowth(of('300 H7'), 0)), '-0.069');
  assert.equal(thermalGrowth(of('300 H7'), 21), null);
  assert.equal(thermalGrowth(of('300 H7'), null), null);
  assert.equal(thermalGrowth(of('100 ±0.0575'), 30), null);
});

test('a slipped point is wild, and wear is not', () => {
  const wild = (callout, ...sizes) => sizes.map((size) => isWild(of(callout), size));
  assert.deepEqual(wild('300 h7', 2999.8, 29.998, 292), [true, true, false]);
  assert.deepEqual(wild('0.05 max', 0.001, 0.08, 0.4), [false, false, true]);
  assert.deepEqual(wild('12 min', 14, 140, 1.4), [false, true, true]);
  assert.deepEqual(wild('(120)', 121, 1210), [false, true]);
});

test('a finish size is in the unit of its requirement, and is that requirement if left out', () => {
  const stem = {
    id: 'stem',
    kind: 'outside',
    callout: '1.250" ±.005',
    unit: 'mm',
    stations: 1,
    directions: 1,
  };
  const limitsAfter = (feature) =>
    limitTexts(measuringSheet([feature], [], 'post').lines[0].requirement);
  assert.deepEqual(limitsAfter({ ...stem, finishCallout: '1.300 ±.001' }), {
    lower: '1.299',
    upper: '1.301',
    unit: 'in',
  });
  assert.equal(limitsAfter(stem).upper, '1.255');

  const worn = {
    id: 'worn',
    phase: 'pre',
    planFeatureId: 'stem',
    callout: stem.callout,
    measuredMm: 30.75,
  };
  const [line] = measuringSheet([{ ...stem, allowanceMm: 1 }], [worn], 'pre').lines;
  assert.equal(String(findingsOf(line).buildUp), '1.5');
});
