// The column step, on a pasted plan and a pasted log.
import { screen } from '@testing-library/react-native';
import { HOUR } from '../../domain/heat/units.js';
import { heatShop } from '../support/heatShop.js';
import { openApp, pathname, phone, restartApp, shop, sync, tap } from '../support/screens/app.js';

const START = Math.floor(Date.now() / HOUR) * HOUR - 8 * HOUR;
const button = (name) => screen.findByRole('button', { name });

test('a plan’s columns are corrected once, and its next paste needs no tap', async () => {
  const job = await shop.addJob();
  await openApp('inspector', { at: `/job/${job.id}/dimensions/plan` });
  await tap('Paste rows');
  phone.clipboard = 'Feature\tKote\tTol\tMisura\nPin\t2\t0.005\t2.001';
  await tap('Paste from the clipboard');
  await screen.findByText(/^Which column holds the sizes/);
  await tap('Kote: Not used');
  await tap('Requirement');
  await tap('Kote: Requirement · mm');
  await screen.findByText('What is in “Kote”?');
  await tap('in', 'radio');
  await screen.findByText('1.995 to 2.005 in');
  await screen.findByText('Not used: Misura');
  await restartApp({ at: pathname() });
  await tap('Add 1 feature');
  await screen.findByText('1 feature added');

  await tap('Paste rows');
  phone.clipboard = 'Roll 8\nFEATURE\tKOTE\tTOL\tMISURA\nStem\t3\t0.002\t3.1';
  await tap('Paste from the clipboard');
  await screen.findByText('2.998 to 3.002 in');
  await tap('Reset');
  await button('KOTE: Not used');
});

async function openCycle() {
  const heat = heatShop(['J-1001']);
  const boss = await shop.as('supervisor');
  const records = await boss.send([...heat.changes, ...heat.start(START), heat.end(START)]);
  const { id, jobId } = records.find((record) => record.jobId);
  await openApp('inspector', { at: `/job/${jobId}/heat/${id}` });
  return async () => {
    await sync();
    const { heatLoads, heatBatches } = await boss.get(`/heat-loads/${heat.loadId}`);
    return {
      ...heatLoads[0].outcome,
      names: heatBatches.map(({ names }) => names.join()),
    };
  };
}

/** Pastes half-hourly rows of the same readings, and any `more` as `[hours, readings]`. */
async function pasteLog(headings, readings, more = []) {
  const rows = [...[1, 1.5, 2, 2.5, 3].map((hours) => [hours, readings]), ...more];
  const lineOf = ([hours, cells]) => `${new Date(START + hours * HOUR).toISOString()};${cells}`;
  phone.clipboard = [`Time;${headings}`, ...rows.map(lineOf)].join('\n');
  await tap('Paste a recorder log');
  await tap('Paste from the clipboard');
}

test('the furnace does not stand in for a dead thermocouple', async () => {
  const onServer = await openCycle();
  await pasteLog('Furnace (°C);SP (°C);TC1 (°C);TC2 (°C)', '620;620;610;OPEN');
  await screen.findByText('Not used: Furnace (°C), SP (°C), TC2 (°C)');
  await tap('Add 5 readings');
  await screen.findByText(/: TC1$/);
  expect(await onServer()).toMatchObject({ names: ['TC1'], verdict: 'fail' });
});

test('a second log keeps its own thermocouples, even under the same headings', async () => {
  const onServer = await openCycle();
  for (const [headings, readings] of [
    ['TC1;TC2', '600;603'],
    ['TC3;TC4', '642;645'],
  ]) {
    await pasteLog(headings, readings);
    await tap('Add 10 readings');
    await screen.findByText(new RegExp(`: ${headings.replace(';', ', ')}$`));
  }
  await pasteLog('TC1;TC2', '600;630');
  await tap('Add 10 readings');
  await screen.findByText('TC2: other readings for the same time');
  await tap('They are from another recorder');
  await screen.findByText(/TC5 \(TC2\)$/);
  expect(await onServer()).toMatchObject({
    names: ['TC1,TC2', 'TC3,TC4', 'TC1,TC5'],
    spreadC: 45,
  });
});

test('channels are filed as the person says, and a log cut while hot needs a reason', async () => {
  const onServer = await openCycle();
  await pasteLog('Top;End;Xy', '610;612;611', [[7, '690;688;611']]);
  await screen.findByText('The log is cut while it is hot');
  await tap('Add 10 readings');
  await screen.findByText('Was this on the part too?');
  await tap('No, go on without');
  await tap('Count as TC1, TC2');
  await tap('Another firing');
  await tap('Add readings');
  await screen.findByText('Readings added');
  expect((await onServer()).names).toEqual(['TC1,TC2']);

  await pasteLog('Top;End;Xy', '610;612;611', [[7, '690;688;611']]);
  await screen.findByText(/^Read as last time/);
  await tap('Add 10 readings');
  await screen.findByRole('button', { name: 'Another firing' });
});
