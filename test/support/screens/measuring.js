// What screen tests of dimensions do again and again.
import { waitFor } from 'expo-router/testing-library';
import { useSession } from '../../../stores/sessionStore.js';
import { shop, sync, tap } from './app.js';
import { keyIn } from './jobCard.js';

export const BARREL = {
  balloon: '1',
  name: 'Barrel',
  kind: 'outside',
  callout: '50 ±0.1',
  stations: 2,
  directions: 2,
  finishCallout: '52 h9',
  allowanceMm: 0.5,
};

export async function plannedJob(...features) {
  const job = await shop.addJob();
  const inspector = await shop.as('inspector');
  const plan = [];
  for (const feature of features)
    plan.push(await inspector.add(`/jobs/${job.id}/plan-features`, feature));
  const url = `/jobs/${job.id}`;
  return {
    plan,
    inspector,
    url,
    id: job.id,
    stage: `/job/${job.id}/stage/pre_machining`,
    measure: `/job/${job.id}/dimensions/measure?phase=pre`,
    async saved(list = 'dimensions') {
      await sync();
      return (await inspector.get(url))[list];
    },
  };
}

export async function take(text) {
  await keyIn(text);
  await tap('Save and next');
}

// They are written a moment after the last key.
export function digitsAreKept(job, text) {
  const { shift, user } = useSession.getState();
  const draft = () => shift.store.drafts.get(`${user.id}/measuring/${job.id}/pre`);
  return waitFor(async () => expect(await draft()).toMatchObject({ text }));
}
