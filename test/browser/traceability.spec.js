// Three layers with their WPS readings, counted, and the recall of their wire.
import { expect, test } from '../support/browser/fixtures.js';
import { onServer, see } from '../support/browser/jobCard.js';
import { addCrew, addJobWithWps } from '../support/jobWork.js';

// What release 0.1.0 took, with no wire, flux or second WPS.
const [TAPS_BEFORE, FIELDS_BEFORE] = [28, 31];
const METERS = { Voltage: '24', 'Travel speed': '300', Preheat: '180' };

test('three layers with their readings take fewer taps and fields, and trace their wire', async ({
  shop,
  openPhone,
}) => {
  await addCrew(shop);
  const office = await shop.as('supervisor');
  const addTo = (list, values) => office.add(`/setup/${list}`, values);
  await addTo('machines', { name: 'Sub-arc lathe' });
  await addTo('welders', { name: 'Welder 07' });
  const wire = await addTo('consumables', { name: '414N wire', batchNumber: '00417' });
  const flux = await addTo('consumables', { name: 'Neutral flux', batchNumber: 'F-88' });
  const buffer = await addTo('wps', { code: 'WPS-3', efficiency: 0.8, heatInputMaxKjMm: 0.5 });
  const job = await addJobWithWps(shop);
  const page = await openPhone('operator', { at: `/job/${job.id}` });

  const count = { taps: 0, fields: 0 };
  async function tap(...names) {
    for (const name of names) await page.press(name);
    count.taps += names.length;
  }
  // A form's first field costs a tap unless it has the focus. The keyboard's Next key does the rest.
  async function type(values) {
    const first = page.field(Object.keys(values)[0]);
    if (!(await first.evaluate((input) => input === document.activeElement))) count.taps += 1;
    for (const [label, text] of Object.entries(values)) await page.field(label).fill(text);
    count.fields += Object.keys(values).length;
  }
  async function read(layer, ...choices) {
    await tap(`WPS reading, layer ${layer}`, ...choices);
    await type({ Amperage: '150', ...METERS, 'Interpass temperature': '240', 'Gas flow': '16' });
    await page.shots(`reading-${layer}`);
    await tap('Save');
  }

  await tap('Welding line, Pending', 'Add entry');
  await type({
    ...{ Layer: '1', 'Weight deposited': '3.9', Location: 'Barrel' },
    ...{ 'Coil weight before': '15', 'Coil weight after': '11' },
  });
  await tap('Machine: Choose', 'Sub-arc lathe', 'Welder: Choose', 'Welder 07');
  await tap('Wire: Choose', '414N wire, batch 00417', 'Flux: Choose', 'Neutral flux, batch F-88');
  await tap('Save');
  await read(1, 'WPS: WPS-7', 'WPS-3');
  for (const [layer, left] of [
    [2, '7'],
    [3, '3'],
  ]) {
    await tap('Next layer');
    await type({ 'Weight deposited': '3.8', 'Coil weight after': left });
    await page.shots(`layer-${layer}`);
    await tap('Save');
    await read(layer);
  }

  const run = { location: 'Barrel', consumableId: wire.id, fluxId: flux.id };
  await onServer(shop, job, {
    weldLines: [15, 11, 7].map((coilStartKg, n) => ({ ...run, layer: n + 1, coilStartKg })),
    wpsReadings: [
      { layer: 1, wpsId: buffer.id, heatInputKjMm: 0.576, outOfRange: ['heatInput'] },
      ...[2, 3].map((layer) => ({ layer, wpsId: job.wpsId, heatInputKjMm: 0.72, outOfRange: [] })),
    ],
  });
  await page.shots('layers');
  expect(count.taps).toBeLessThan(TAPS_BEFORE);
  expect(count.fields).toBeLessThan(FIELDS_BEFORE);

  const supervisor = await openPhone('supervisor', { at: '/used-on' });
  for (const name of [
    'Look up: Choose',
    'Consumable',
    'Consumable: Choose',
    '414N wire, batch 00417',
  ]) {
    await supervisor.press(name);
  }
  await see(supervisor, 'J-1001');
  await supervisor.field('To').fill('2020-01-31');
  await see(supervisor, 'None used it between these days.');
});
