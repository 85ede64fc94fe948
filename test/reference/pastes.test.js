// Pasted plans, logs and job lists with their right results, from the folder in REFERENCE_DATA.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseCallout } from '../../domain/dimensions/callout.js';
import { readPlanRows } from '../../domain/dimensions/planRows.js';
import { likelyChannels, nameIn } from '../../domain/heat/paste.js';
import { parseRecorderLog } from '../../domain/heat/recorderLog.js';
import { readJobRows } from '../../domain/jobs/jobRows.js';
import { PasteError } from '../../domain/paste/pasteError.js';
import { readReference } from '../support/referenceData.js';

process.env.TZ = 'UTC';

// What the person answers, in the cases where the app asks.
const ANSWERS = {
  'only the tolerance columns name the unit': { units: { 1: 'in' } },
  'both signs in a minus column': { minusSign: 'subtracted' },
  'seconds under a heading that does not say time': { elapsedUnit: 's' },
};

for (const each of JSON.parse(readReference('plan-pastes.json'))) {
  const { kind, text, options, limitsMm, nominalMm, mayAsk } = each;
  test(`plan: ${kind}`, () => {
    if (ANSWERS[kind]) assert.ok(mayAsk && readPlanRows(text, options).some((row) => row.needs));
    const read = readPlanRows(text, { ...options, ...ANSWERS[kind] }).map(
      ({ feature, problem }) => {
        assert.ifError(problem);
        return parseCallout(feature.callout, feature);
      },
    );
    assert.deepEqual(
      read.map(({ lowerMm, upperMm }) => [lowerMm, upperMm]),
      limitsMm,
    );
    if (nominalMm)
      assert.deepEqual(
        read.map((row) => row.nominalMm),
        nominalMm,
      );
  });
}

for (const each of JSON.parse(readReference('log-pastes.json'))) {
  const { kind, text, options, ticked, firstTime, mayAsk } = each;
  test(`log: ${kind}`, () => {
    if (ANSWERS[kind]) {
      assert.throws(
        () => parseRecorderLog(text, options),
        ({ needs }) => mayAsk && needs in ANSWERS[kind],
      );
    }
    const log = parseRecorderLog(text, { ...options, ...ANSWERS[kind] });
    for (const thermocouples of [Object.keys(ticked).length, 12]) {
      const likely = likelyChannels(log, thermocouples);
      const read = log.channels.filter(({ name }) => likely.includes(name));
      assert.deepEqual(
        Object.fromEntries(read.map(({ name, values }) => [nameIn(name), values])),
        ticked,
      );
    }
    if (firstTime) assert.equal(log.times[0], Date.parse(firstTime));
  });
}

for (const { kind, text, options, jobs, asks } of JSON.parse(readReference('job-pastes.json'))) {
  test(`jobs: ${kind}`, () => {
    const read = () =>
      readJobRows(text, options).map(({ job, problem }) => (problem ? 'problem' : job));
    if (asks) assert.throws(read, PasteError);
    else assert.deepEqual(read(), jobs);
  });
}
