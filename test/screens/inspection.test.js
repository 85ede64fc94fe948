// Marking a stage ready, and an inspector's run through the stages that wait.
import { screen, waitFor } from 'expo-router/testing-library';
import { addEntry, readJob, stateOf } from '../support/jobWork.js';
import { arriveAt, openApp, shop, sync, tap } from '../support/screens/app.js';
import { button, onServer, openStage, see, seeGone } from '../support/screens/jobCard.js';

const stage = 'pre_machining';
const size = (measuredMm) => ({ phase: 'pre', feature: 'Bore', callout: '50 ±0.1', measuredMm });
const recordOf = (card) => card.stages.find((one) => one.stage === stage);
const stagePath = (job) => `/job/${job.id}/stage/${stage}`;

async function measuredJob(jobNumber, measuredMm = 50) {
  const job = await shop.addJob({ jobNumber });
  await addEntry(shop, 'operator', job, 'dimensions', size(measuredMm));
  return job;
}

async function markedJob(...measured) {
  const job = await measuredJob(...measured);
  const { version } = recordOf(await readJob(shop, job));
  await (
    await shop.as('operator')
  ).put(`/jobs/${job.id}/stages/${stage}/ready`, { ready: true, version });
  return job;
}

async function openWaiting(count) {
  await openApp('inspector', { at: '/jobs' });
  await tap(`Waiting for inspection, ${count}`, 'radio');
  await screen.findByRole('button', { name: 'Sort: Longest waiting' });
}

test('an operator marks a stage and takes it back, and is never offered its approval', async () => {
  const job = await measuredJob('J-1');
  await openStage('operator', job, stage);
  await tap('Ready for inspection');
  await see('Waiting for inspection');
  expect(button('Approve')).toBeNull();
  expect(recordOf(await onServer(job))).toMatchObject({
    state: 'in_progress',
    readyAt: expect.any(String),
  });
  await tap('Take back');
  await seeGone('Waiting for inspection');
  expect(recordOf(await onServer(job)).readyAt).toBeNull();
});

test('a clean stage takes two taps, a flagged one a note, and then the list is empty', async () => {
  const jobs = [await markedJob('J-1'), await markedJob('J-2', 51)];
  await measuredJob('J-3');
  await openWaiting(2);
  await tap(/^J-1,/);
  await see('Nothing is flagged');
  await tap('Approve');
  await arriveAt(stagePath(jobs[1]));
  await see('1 of 1 waiting');

  await tap('Approve');
  await tap('Accepted as found');
  await tap('Approve stage');
  await see('Nothing is waiting for inspection');
  for (const job of jobs) expect(stateOf(await onServer(job), stage)).toBe('done');
});

test('Next leaves a stage waiting, and Undo puts an approved one back', async () => {
  const jobs = [await markedJob('J-1'), await markedJob('J-2')];
  await openWaiting(2);
  await tap(/^J-1,/);
  await tap('Next');
  await see('2 of 2 waiting');
  await tap('Approve');
  await arriveAt(stagePath(jobs[0]));
  await tap('Undo');
  await see('1 of 2 waiting');
  for (const job of jobs) {
    expect(recordOf(await onServer(job))).toMatchObject({
      state: 'in_progress',
      readyAt: expect.any(String),
    });
  }
});

test('a reading that arrives while the inspector looks brings the question back', async () => {
  const job = await markedJob('J-1');
  await openWaiting(1);
  await tap(/^J-1,/);
  await see(/^Marked by/);
  await addEntry(shop, 'operator', job, 'dimensions', size(50.05));
  await sync();
  await seeGone(/^Marked by/);
  await tap('Approve');
  await waitFor(() => expect(button('Approve stage')).not.toBeNull());
  expect(stateOf(await onServer(job), stage)).toBe('in_progress');
});
