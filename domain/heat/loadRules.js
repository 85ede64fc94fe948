// How a change to a load, or to its readings, reaches each job in it.
import { ruleWords } from '../../locales/workflow.js';
import { Refusal } from '../refusal.js';
import { touchStage } from '../rules/progress.js';
import { countsOnlyItsOwnTimes, outcomeOf } from './outcome.js';
import { MINUTE } from './units.js';

export const HEAT_STAGE = 'heat_treatment';

/** After a restore, a phone replays changes before the records that they refer to are back. */
export async function requireRecord(context, entity, id) {
  const record = await context.get(entity, id);
  if (!record) throw new Refusal(422, 'invalid', ruleWords.unknownReference);
  return record;
}

/** Whether the change was saved earlier, on a phone. A refusal now would come too late to answer. */
export const wasQueued = ({ at, receivedAt, replaying }) =>
  Boolean(replaying || (receivedAt && at !== receivedAt));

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

const openEntries = async (reader, loadId) =>
  (await reader.find('heatTreatment', { loadId })).filter(({ frozen }) => !frozen);

// No version rises, so two people who add readings never conflict.
async function judgeAgain(buffer, loadId) {
  const batches = await buffer.find('heatBatch', { loadId }, { bulky: true });
  const outcome = outcomeOf(await requireRecord(buffer, 'heatLoad', loadId), batches);
  const load = await buffer.put('heatLoad', { id: loadId, outcome });
  for (const { id } of await openEntries(buffer, loadId)) {
    await buffer.put('heatTreatment', { id, ...mirrorOf(load) });
  }
  return load;
}

/** Nobody's edit, so no version rises and a colleague's unsent finish still holds. */
export async function setEnd(context, { id }, endAt) {
  await context.put('heatLoad', { id, endAt });
  return judgeAgain(context, id);
}

/** A load is finished from one of its jobs, so one with none left would run for ever. */
export async function endIfEmpty(context, loadId) {
  const load = await context.get('heatLoad', loadId);
  if (!load || load.endAt || (await openEntries(context, loadId)).length > 0) return;
  const end = Math.max(Date.parse(context.at), Date.parse(load.startAt) + MINUTE);
  await setEnd(context, load, new Date(end).toISOString());
}

async function touchJobs(context, loadId) {
  const entries = await openEntries(context, loadId);
  for (const { jobId } of entries) await touchStage(context, jobId, HEAT_STAGE);
  return entries;
}

/** After a change to the load itself. Answers the entries of its open jobs. */
export async function followLoad(context, loadId) {
  await judgeAgain(context, loadId);
  return touchJobs(context, loadId);
}

/** After a change to its readings. A night's rounds arrive together, and are judged once. */
export async function followReadings(context, loadId) {
  await requireRecord(context, 'heatLoad', loadId);
  await touchJobs(context, loadId);
  context.putOff.set(loadId, (buffer) => judgeAgain(buffer, loadId));
}

/** Whether 0.1.0 gave this entry a pass that its load would not get now. */
export async function hasLapsedPass(reader, { verdict, loadId, frozen }) {
  const load = verdict === 'pass' && loadId && !frozen && (await reader.get('heatLoad', loadId));
  if (!load || countsOnlyItsOwnTimes(load.outcome)) return false;
  const batches = await reader.find('heatBatch', { loadId }, { bulky: true });
  return outcomeOf(load, batches).verdict !== 'pass';
}

/** A closed job keeps the load, the batches and the verdict that it had. */
export async function freezeEntries(context, job) {
  for (const { id, loadId, verdict } of await context.find('heatTreatment', { jobId: job.id })) {
    const batches = loadId ? await context.find('heatBatch', { loadId }) : [];
    const ids = (list) => list.map((batch) => batch.id).sort();
    const frozen = loadId && {
      load: await context.get('heatLoad', loadId),
      batchIds: ids(batches),
      struckIds: ids(batches.filter(({ struckReason }) => struckReason)),
    };
    const kept = verdict === 'running' ? 'unfinished' : verdict;
    await context.put('heatTreatment', { id, frozen, verdict: kept });
    if (loadId) await endIfEmpty(context, loadId);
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
