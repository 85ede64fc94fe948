// Other customers' jobs are taken out of notes, and nothing else is.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { jobKeyOf } from '../../domain/jobNumber.js';
import { withoutOtherJobs } from '../../services/print/dossier/otherJobs.js';

const jobOf = (jobNumber, more) => ({ id: jobNumber, jobNumber, createdAt: '2026-01-01', ...more });
const OWN = jobOf('J-100-2', {
  customer: 'Acme Steel',
  status: 'dispatched',
  updatedAt: '2026-06-01',
});
const SHARERS = [
  jobOf('J-100', { customer: 'Dale (UK) Ltd', serialNumber: 'SN 77' }),
  jobOf('4417'),
  jobOf('620'),
  jobOf('J-9', { customer: 'ACME steel' }),
];
const ELSEWHERE = [jobOf('J-55'), jobOf('1250'), jobOf('P91', { createdAt: '2026-07-01' })];
const reader = {
  find: async (entity, { jobKey }) =>
    ELSEWHERE.filter(({ jobNumber }) => jobKey.includes(jobKeyOf(jobNumber))),
};
const printed = (records) => withoutOtherJobs(reader, { job: OWN, sharers: SHARERS }, records);

test('a job in the load, or one that a note names, is left out however it is typed', async () => {
  const notes = {
    'With J-100, j100 and J – 100.': 'With [other job 1], [other job 1] and [other job 1].',
    'dale (uk) ltd wants SN 77 back': '[other customer 1] wants [other job 1] back',
    '4417/J-55 taken out': '[other job 1]/[other job 2] taken out',
    'Behind job 620 and #1250': 'Behind [other job 1] and [other job 2]',
  };
  for (const [note, wanted] of Object.entries(notes))
    assert.equal((await printed({ note })).note, wanted);
});

test('figures, the job’s own number, its customer’s jobs and later jobs stay', async () => {
  const records = {
    note: 'J-100-2 and J-9 held at 620 °C, 1250 long, P91, gauge J-1000',
    startAt: '4417',
  };
  assert.deepEqual(await printed(records), records);
});

test('thermocouples that are named after jobs stay apart, wherever they are named', async () => {
  const names = ['J-100 top', '4417 top'];
  const hidden = ['[other job 1] top', '[other job 2] top'];
  const cycleOf = (list) => ({
    thermocouples: list,
    readings: { times: [1], channels: list.map((name) => ({ name, heading: name, values: [20] })) },
    deviations: [{ channel: list[1] }],
  });
  assert.deepEqual(await printed(cycleOf(names)), cycleOf(hidden));
});
