// One firing, which several jobs may share, and the batches of readings taken during it.
import { isAfter } from 'date-fns/isAfter';
import { z } from 'zod';
import { dequal } from 'dequal/lite';
import { fieldWords, problemWords } from '../../locales/fields.js';
import {
  heatChoices,
  heatLabels as label,
  heatNames,
  heatRuleWords as says,
} from '../../locales/heatFields.js';
import { choice, instant, quantity, reference, structured, text, whole } from '../fields.js';
import {
  chartSchema,
  cutSchema,
  impossibleChart,
  impossibleReadings,
  nameSchema,
  namedList,
  readingsSchema,
  valueCountOf,
} from '../heat/batchShapes.js';
import { batchText } from '../heat/comparison.js';
import { cutLines, isCutHot } from '../heat/cut.js';
import { liveBatches, thermocouplesOf } from '../heat/loadLog.js';
import {
  HEAT_STAGE,
  followLoad,
  followReadings,
  requireRecord,
  wasQueued,
} from '../heat/loadRules.js';
import { dayAndClockOf } from '../heat/wording.js';
import { LIMITS } from '../limits.js';
import { timeProblem } from '../ranges.js';
import { Refusal } from '../refusal.js';
import { INSPECTORS } from '../roles.js';
import { invalidField } from '../validation.js';
import { revisionOf, unitField } from './heatSetup.js';

const optional = true;
// A cycle started offline must not be refused, with a night's readings, over a change in Setup.
const inactiveToo = true;
const EDITED = ['setTempC', 'startAt', 'endAt', 'abortReason', 'note', 'leftOut'];

export const endProblem = ({ startAt, endAt }) =>
  startAt && endAt && !isAfter(endAt, startAt) && problemWords.endBeforeStart;

async function copiesFromSetup(context, { procedureId, procedureVersion, furnaceId }) {
  const current = await requireRecord(context, 'heatProcedure', procedureId);
  // An unsent edit may be refused, and its version number then belongs to someone else's.
  context.reliedOn.add(procedureId);
  const procedure = revisionOf(current, procedureVersion ?? current.version);
  if (!procedure) throw invalidField(heatLoad, 'procedureVersion', says.unknownRevision);
  const furnace = furnaceId && (await context.get('furnace', furnaceId));
  return {
    procedure,
    procedureVersion: procedure.version,
    furnace: furnace && { name: furnace.name, calibrationDue: furnace.calibrationDue },
  };
}

export const heatLoad = {
  name: 'heatLoad',
  label: heatNames.heatLoad,
  table: 'heatLoads',
  route: 'heat-loads',
  belongsTo: 'site',
  ops: ['create', 'update'],
  writers: INSPECTORS,
  fields: {
    procedureId: reference(label.procedure, 'heatProcedure', { inactiveToo }),
    procedureVersion: whole(label.procedureVersion, 1, LIMITS.quantity, { optional }),
    furnaceId: reference(heatNames.furnace, 'furnace', { optional, inactiveToo }),
    setTempC: quantity(fieldWords.setTemp, '°C'),
    unit: unitField,
    thermocouples: structured(label.thermocouples, namedList(nameSchema, String)),
    startAt: instant(fieldWords.startAt),
    endAt: instant(fieldWords.endAt, { optional }),
    abortReason: text(label.abortReason, { optional, multiline: true }),
    note: text(fieldWords.note, { optional, multiline: true }),
    leftOut: structured(
      label.leftOut,
      namedList(z.object({ name: nameSchema, reason: nameSchema }), ({ name }) => name, 0),
      {
        optional,
        blank: [],
        show: (list) => list.map((left) => `${left.name}: ${left.reason}`).join('; '),
      },
    ),
  },
  fixed: ['procedureId', 'procedureVersion', 'furnaceId', 'thermocouples'],
  check: (values) => ({
    endAt:
      endProblem(values) || (values.abortReason && values.endAt === null && says.abortNeedsEnd),
  }),
  startsApart: true,
  countsOn: (payload) => Object.keys(payload).filter((name) => name in heatLoad.fields),
  uses: ({ id, procedureId, furnaceId }) => [id, procedureId, furnaceId],

  derive: async (context, record, before) => ({
    ...(!before && (await copiesFromSetup(context, record))),
    finishedBy: record.endAt && (before?.finishedBy ?? context.actor.id),
  }),

  async afterWrite(context, before, after) {
    const entries = await followLoad(context, after.id);
    const differs = (name) => !dequal(before[name], after[name]);
    const changed = before ? EDITED.filter(differs) : [];
    const pick = (load) => Object.fromEntries(changed.map((name) => [name, load[name]]));
    for (const { id: entryId, jobId } of changed.length > 0 ? entries : []) {
      const detail = { entity: 'heatLoad', entryId, stage: HEAT_STAGE };
      await context.log(jobId, 'entry_edited', { ...detail, old: pick(before), new: pick(after) });
    }
  },
};

async function refusePastLimits(context, load, batch) {
  const others = await context.find('heatBatch', { loadId: batch.loadId });
  const live = liveBatches([...others, batch]);
  const problem =
    (others.length >= LIMITS.entriesPerType && says.tooManyBatches(LIMITS.entriesPerType)) ||
    (live.reduce((sum, { valueCount }) => sum + valueCount, 0) > LIMITS.cycleValues &&
      says.tooManyValues) ||
    (thermocouplesOf(load, live).length > LIMITS.cycleChannels &&
      says.tooManyChannels(LIMITS.cycleChannels));
  if (problem) throw new Refusal(422, 'too_many', problem);
}

// A night's log that waited in a queue is kept, though its rows that are dated ahead prove nothing.
function refuseAhead(context, { readings }) {
  if (!readings || wasQueued(context)) return;
  const problem = timeProblem(readings.times.at(-1), () => Date.parse(context.at));
  if (problem) throw invalidField(heatBatch, 'readings', problem);
}

export const heatBatch = {
  name: 'heatBatch',
  label: heatNames.heatBatch,
  table: 'heatBatches',
  route: 'heat-batches',
  belongsTo: 'site',
  ops: ['create', 'update'],
  writers: INSPECTORS,
  fields: {
    loadId: reference(heatNames.heatLoad, 'heatLoad'),
    kind: choice(label.kind, heatChoices.kind),
    unit: unitField,
    readings: structured(label.readings, readingsSchema, {
      optional,
      impossible: impossibleReadings,
      show: (readings, { unit }) =>
        batchText({ readings, unit, valueCount: valueCountOf(readings) }, dayAndClockOf),
    }),
    chart: structured(label.chart, chartSchema, {
      optional,
      impossible: impossibleChart,
      show: (chart, { unit }) => batchText({ chart, unit }),
    }),
    cut: structured(label.cut, cutSchema, {
      optional,
      show: (cut, { unit }) => cutLines({ cut, unit }).join('\n'),
    }),
    struckReason: text(label.struckReason, { optional, multiline: true }),
  },
  fixed: ['loadId', 'kind', 'unit', 'readings', 'chart', 'cut'],
  bulky: ['readings'],
  check: ({ kind, readings, chart, cut }) => ({
    kind:
      (kind === 'chart' ? chart === null || readings || cut : readings === null || chart) &&
      says.wrongContent,
  }),
  laneOf: ({ loadId, id }) => loadId ?? id,
  // Readings outlive any one job in the load, so a job's refused change must not take them along.
  uses: ({ id, loadId }) => [id, loadId],

  async derive(context, record, before) {
    if (before?.struckReason) throw new Refusal(422, 'already_struck', says.alreadyStruck);
    const derived = {
      names: record.readings?.channels.map(({ name }) => name) ?? [],
      valueCount: record.readings ? valueCountOf(record.readings) : 0,
      struckBy: record.struckReason ? context.actor.id : null,
    };
    if (before) return derived;
    const load = await requireRecord(context, 'heatLoad', record.loadId);
    if (!record.cut?.reason && isCutHot(record, load.procedure)) {
      throw new Refusal(422, 'reason_needed', says.cutNeedsReason);
    }
    refuseAhead(context, record);
    await refusePastLimits(context, load, { ...record, ...derived });
    return derived;
  },
  afterWrite: (context, before, after) => followReadings(context, after.loadId),
};
