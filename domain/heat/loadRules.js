// How a change to a load, or to its readings, reaches each job in it.
import { ruleWords } from '../../locales/workflow.js';
import { Refusal } from '../refusal.js';
import { touchStage } from '../rules/progress.js';
import { outcomeOf } from './outcome.js';

export const HEAT_STAGE = 'heat_treatment';

/** After a restore, a phone replays changes before the records that they refer to are back. */
export async function requireRecord(work, entity, id) {
  const record = await work.get(entity, id);
  if (!record) throw new Refusal(422, 'invalid', ruleWords.unknownReference);
  return record;
}

/** The fields of a job's entry that follow its load. */
export const mirrorOf = ({ procedure, setTempC, startAt, endAt, finishedBy, outcome }) => ({
  cycle: procedure.cycle,
  soakMin: procedure.soakMin,
  setTempC,
  startAt,
  endAt,
  finishedBy,
  verdict: outcome.verdict,
});

/** Judges the load again. No version but the stages' rises, so two people never conflict. */
export async function followLoad(work, loadId) {
  const batches = await work.find('heatBatch', { loadId }, { bulky: true });
  const outcome = outcomeOf(await requireRecord(work, 'heatLoad', loadId), batches);
  const load = await work.put('heatLoad', { id: loadId, outcome });
  const entries = (await work.find('heatTreatment', { loadId })).filter(({ frozen }) => !frozen);
  for (const { id, jobId } of entries) {
    await work.put('heatTreatment', { id, ...mirrorOf(load) });
    await touchStage(work, jobId, HEAT_STAGE);
  }
  return entries;
}

/** A closed job keeps the load, the batches and the verdict that it had. */
export async function freezeEntries(work, job) {
  for (const { id, loadId, verdict } of await work.find('heatTreatment', { jobId: job.id })) {
    const batches = loadId ? await work.find('heatBatch', { loadId }) : [];
    const ids = (list) => list.map((batch) => batch.id).sort();
    const frozen = loadId && {
      load: await work.get('heatLoad', loadId),
      batchIds: ids(batches),
      struckIds: ids(batches.filter(({ struckReason }) => struckReason)),
    };
    const kept = verdict === 'running' ? 'unfinished' : verdict;
    await work.put('heatTreatment', { id, frozen, verdict: kept });
  }
}

/** A load's batches as this entry saw them. */
export function batchesSeenBy({ frozen }, batches) {
  if (!frozen) return batches;
  const [seen, struck] = [new Set(frozen.batchIds), new Set(frozen.struckIds)];
  return batches
    .filter(({ id }) => seen.has(id))
    .map((batch) =>
      struck.has(batch.id) ? batch : { ...batch, struckReason: '', struckBy: null },
    );
}

/** Whether these, a load's entries, all belong to closed jobs. Phones then need no batches. */
export const isArchived = (entries) => entries.length > 0 && entries.every(({ frozen }) => frozen);
