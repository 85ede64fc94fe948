// A value on a limit is in and the next step past it is out, on the phone and on the server.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readMeasured } from '../../domain/dimensions/readings.js';
import { requirementOf } from '../../domain/dimensions/requirement.js';
import { measuredText } from '../../domain/dimensions/wording.js';
import { openDevice } from '../support/device.js';
import { openStandIn } from '../support/standIn.js';

// Sizes are whole numbers of steps here, so the expected verdict needs no decimal arithmetic.
function written(steps, places) {
  const digits = String(steps).padStart(places + 1, '0');
  return `${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

const NOTATIONS = {
  plain: (size, up, down) => ({
    nominalMm: Number(size),
    tolPlusMm: Number(up),
    tolMinusMm: Number(down),
  }),
  deviations: (size, up, down) => ({ callout: `${size} +${up}/-${down}` }),
  limits: (size, up, down, low, high) => ({ callout: `${high}/${low}` }),
};

const requirements = fc.record({
  notation: fc.constantFrom(...Object.keys(NOTATIONS)),
  inches: fc.boolean(),
  places: fc.integer({ min: 2, max: 5 }),
  size: fc.integer({ min: 2000, max: 390_000 }),
  up: fc.integer({ min: 0, max: 500 }),
  down: fc.integer({ min: 0, max: 500 }),
});

test('verdicts at the limits hold in millimetres and inches, before and after a sync', async (t) => {
  const server = await openStandIn();
  t.after(() => server.close());
  const phone = await (await openDevice(server)).signIn('supervisor');
  const job = await phone.save('job', 'create', { jobNumber: 'J-1', partDescription: 'Roll' });

  const expected = new Map();
  for (const { notation, inches, places, size, up, down } of fc.sample(requirements, {
    seed: 127,
    numRuns: 150,
  })) {
    const [low, high] = [size - down, size + up];
    const unit = inches && notation !== 'plain' ? 'in' : 'mm';
    const fields = {
      unit,
      ...NOTATIONS[notation](...[size, up, down, low, high].map((n) => written(n, places))),
    };
    for (const steps of [low - 1, low, high, high + 1]) {
      const typed = written(steps, places);
      const measured = readMeasured(typed, requirementOf(fields));
      const saved = await phone.save('dimension', 'create', {
        jobId: job.id,
        phase: 'pre',
        feature: 'A',
        ...fields,
        ...measured,
      });
      expected.set(saved.id, [steps >= low && steps <= high, `${typed} ${unit}`]);
      assert.equal(
        saved.inTolerance,
        expected.get(saved.id)[0],
        `${typed} for ${JSON.stringify(fields)}`,
      );
    }
  }

  await phone.sync();
  const { dimensions } = await phone.api.get(`/jobs/${job.id}`);
  const shown = (reading) => measuredText({ reading, requirement: requirementOf(reading) });
  assert.deepEqual(
    new Map(dimensions.map((reading) => [reading.id, [reading.inTolerance, shown(reading)]])),
    expected,
  );
});
