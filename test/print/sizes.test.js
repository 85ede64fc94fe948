// What the printed sizes say about marks, removed features and the size before welding.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { spotFields } from '../../domain/dimensions/readings.js';
import { inToleranceOf, judge, requirementOf } from '../../domain/dimensions/requirement.js';
import { sizes } from '../../services/print/dossier/sizes.js';
import { stack } from '../../services/print/layout/rows.js';

const AT = '2025-03-04T10:00:00.000Z';
const BARREL = {
  id: 'barrel',
  name: 'Barrel',
  kind: 'outside',
  callout: '50 ±1',
  finishCallout: '52 ±0.1',
  allowanceMm: 1,
  stations: 2,
  directions: 1,
};

let serial = 100;
function reading(fields, measuredMm, rest) {
  const inTolerance = inToleranceOf(judge(requirementOf(fields), measuredMm));
  const stamp = { id: String(serial++), createdAt: AT, createdBy: 'Ann', version: 1 };
  return { ...stamp, partTempC: null, ...fields, measuredMm, inTolerance, ...rest };
}
const planned = (phase, station, ...rest) =>
  reading(spotFields({ feature: BARREL, station, direction: 1 }, phase), ...rest);
const quick = (phase, ...rest) => reading({ phase, feature: 'barrel', callout: '51 ±2' }, ...rest);

// The post-machining section: its result and flags, and the text of each cell in each row.
function report(planFeatures, dimensions) {
  const names = { title: (entity, id) => id };
  const part = sizes({ planFeatures, dimensions, names }, { stage: 'post_machining' });
  const rows = stack(part.rows).map(({ cells }) =>
    cells.map(({ lines }) => lines.map(({ text }) => text).join(' ')),
  );
  return { ...part, rows, text: rows.flat().join(' ') };
}
const BEFORE = 1;

test('the result names overdue gauges and a changed plan', () => {
  const overdue = { gaugeOverdue: true, overdueGaugeName: 'Old micrometer', gaugeName: 'New' };
  const edited = { version: 2, updatedBy: 'Bob', updatedAt: AT };
  const { result, flags, text } = report(
    [{ ...BARREL, finishCallout: '52 ±0.05' }],
    [planned('post', 1, 52.08), planned('post', 2, 52, { ...overdue, ...edited })],
  );
  assert.equal(result, '2 in tolerance, 2 before a plan change, 1 with an overdue gauge');
  assert.deepEqual(flags, [
    'Barrel (51.95 to 52.05 mm): 2 before a plan change, 1 with an overdue gauge',
  ]);
  assert.match(text, /Measured against 52 ±0.1 /);
  assert.match(text, /The plan now says 52 ±0.05, which makes it oversize/);
  assert.match(text, /Gauge overdue. Recorded with Old micrometer before an edit/);
  assert.match(text, /edited by Bob/);
});

test('a removed feature prints as removed, each spot with its own size before welding', () => {
  const { rows } = report(
    [],
    [planned('pre', 1, 49.2), planned('pre', 2, 49.6), planned('post', 1, 52)],
  );
  assert.equal(rows[2][0], 'Station 1, 0°');
  assert.deepEqual(
    rows
      .filter((cells) => /^Station/.test(cells))
      .map((cells) => [
        cells.find((cell) => /^49/.test(cell)),
        /Removed from the plan/.test(cells),
      ]),
    [
      ['49.2 mm', true],
      ['49.6 mm', true],
    ],
  );
});

test('the size before welding is found when one phase was quick and the other planned', () => {
  const afterQuick = report([BARREL], [quick('pre', 49.2), planned('post', 1, 52)]);
  assert.equal(afterQuick.rows[2][BEFORE], '49.2 mm');

  const pre = [planned('pre', 1, 49.6), planned('pre', 2, 49.2)];
  const afterPlanned = report([BARREL], [...pre, quick('post', 52)]);
  assert.equal(afterPlanned.rows[5][BEFORE], '49.2 mm to 49.6 mm');
});

test('the build-up that was needed and the finished weld are both printed', () => {
  const pre = [planned('pre', 1, 49.2), planned('pre', 2, 49.6)];
  const { rows, text } = report([BARREL], [...pre, planned('post', 1, 52), planned('post', 2, 52)]);
  assert.match(text, /Build-up needed Finished weld/);
  assert.deepEqual(rows.at(-1).slice(-2), ['2.4 mm per side', '1.2 mm to 1.4 mm per side']);
});

test('a feature that was only skimmed is given no weld', () => {
  const journal = { ...BARREL, finishCallout: '', allowanceMm: null, stations: 1 };
  const at = (phase, size) => reading(spotFields({ feature: journal }, phase), size);
  assert.doesNotMatch(report([journal], [at('pre', 50.2), at('post', 50.1)]).text, /Finished weld/);
  assert.match(report([journal], [at('pre', 49.2), at('post', 50)]).text, /0.4 mm per side/);
});

test('a failure that was measured again is still flagged', () => {
  const first = planned('post', 1, 52.3);
  const again = planned('post', 1, 52, { supersedesId: first.id });
  assert.match(
    report([BARREL], [first, again]).flags[0],
    /1 out at first and measured again, 1 not measured/,
  );
});
