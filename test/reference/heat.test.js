// Judges the reference cycles and reads real recorder exports from REFERENCE_DATA.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { judgeCycle } from '../../domain/heat/cycle.js';
import { parseRecorderLog } from '../../domain/heat/recorderLog.js';
import { readReference, referencePath } from '../support/referenceData.js';

for (const { name, log, procedure, expected } of JSON.parse(readReference('cycles.json'))) {
  test(`cycle: ${name}`, () => {
    const { verdict, deviations, ...figures } = expected;
    const judged = judgeCycle(log, procedure);
    assert.equal(judged.verdict, verdict);
    assert.deepEqual(judged.deviations.map(({ kind }) => kind).sort(), [...deviations].sort());
    for (const [figure, value] of Object.entries(figures)) {
      assert.ok(Math.abs(judged[figure] - value) < 1e-6, `${figure} is ${judged[figure]}`);
    }
  });
}

// The folder's own README states each log's figures in a table.
const numbersIn = (cell) => cell.split(', ').map((text) => Number(text.replaceAll(',', '')));
for (const file of readdirSync(referencePath('recorder-logs'))) {
  test(`log: ${file}`, () => {
    const row = readReference('README.md')
      .split('\n')
      .find((line) => line.startsWith(`| \`${file}\``));
    const [[count], channel, [span]] = row.split('|').slice(3, 6).map(numbersIn);
    const { times, channels } = parseRecorderLog(readReference('recorder-logs', file));
    assert.equal(times.length, count);
    assert.equal((times.at(-1) - times[0]) / 1000, span);
    const figures = channels.map(({ values }) => {
      const readings = values.filter((value) => value !== null);
      return [readings.length, Math.min(...readings), Math.max(...readings)].join();
    });
    assert.ok(figures.includes(channel.join()), figures.join(' | '));
  });
}
