// What screen tests of a job's screens do again and again.
import { expect } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { readJob } from '../jobWork.js';
import { openApp, shop, sync, tap, typeInto } from './app.js';

export const openJob = (who, job) => openApp(who, { at: `/job/${job.id}` });

export const openStage = (who, job, stage) => openApp(who, { at: `/job/${job.id}/stage/${stage}` });

export const see = async (text) => (await screen.findAllByText(text))[0];

export const button = (name) => screen.queryByRole('button', { name });

export const seeGone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export const queueShows = (count) =>
  waitFor(() => expect(screen.getByTestId('queue-count')).toHaveTextContent(String(count)));

export async function fillIn(fields) {
  for (const [label, text] of Object.entries(fields)) await typeInto(label, text);
}

export async function keyIn(text) {
  for (const key of text) {
    const control = await screen.findByLabelText(key === '.' ? 'Decimal mark' : key);
    await act(async () => void fireEvent.press(control));
  }
}

export async function saveForm(fields) {
  await fillIn(fields);
  await tap('Save');
}

/** The job as the server has it, once the phone has sent what it holds. */
export async function onServer(job) {
  await sync();
  return readJob(shop, job);
}
