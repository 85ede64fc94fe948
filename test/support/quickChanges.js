// The smallest useful changes, for tests that care about storage and not about the shop's rules.
import { randomUUID } from 'node:crypto';

export const creation = (entity, payload) => ({
  id: randomUUID(),
  entity,
  op: 'create',
  payload: { id: randomUUID(), ...payload },
});

export const newJob = (jobNumber) => creation('job', { jobNumber, partDescription: 'Caster roll' });

export const newPoint = (jobId, point) =>
  creation('deposition', { jobId, point, thicknessMm: 3.2 });

export function recordsOf(results) {
  const refused = results.find(({ status }) => status >= 300);
  if (refused) throw new Error(JSON.stringify(refused));
  return results.map(({ record }) => record);
}

/** Sends changes as `person`, and answers with their records. Any refusal throws. */
export async function send(person, ...changes) {
  const { body } = await person.call('POST', '/changes', { changes });
  if (!body.results) throw new Error(JSON.stringify(body));
  return recordsOf(body.results);
}

export async function pointsOf(person, jobId) {
  const { body } = await person.call('GET', `/jobs/${jobId}`);
  return body.depositions.map(({ point }) => point).sort();
}
