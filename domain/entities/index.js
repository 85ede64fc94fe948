// Every stored entity. Validation, routes, storage, sync and the plain forms read these.
//
// name, label, table  `table` is also the array's name in a job, in Setup or in a page
// belongsTo           'job' or 'site'; the job itself has neither
// route, writers, ops who may write it, where, and how; without `writers` only the rules do
// setup               listed in Setup; deactivated, never deleted
// stage               the stage it is an entry of; or `stages`, mapping each to a `where`
// fields, check       what a person supplies; check(values) gives { field: message }
//                     A `hidden` field is on no form. A `pin` is one that `asSeen` fills, in no history
// computed            the columns that `derive` adds for people to read, described as fields are
// kept                the fields that a job keeps a copy of when it closes
// unlikely(values)    { field: message } for what the form asks about once before it saves
// uniqueBy            the field that is refused when a Setup record in use has the same `titleOf`
// fixed               fields that an edit may not change
// bulky               columns that lists, history and replies leave out
// laneOf(payload)     whose order it keeps in the queue; by default its job's, or its own
// uses(payload)       ids of the only records whose unsent creation it must wait for; by default all read
// idFor(payload)      the id that a phone gives a new one; by default a random one
// asSeen(reader, payload, at)  values that pin what the author of a new one saw on their phone
// countsOn(payload)   the fields over which an edit conflicts; by default any change does
// rebase(current, payload, saw), join(existing, values)  merge an edit, or a second create
// startsApart         other records come between its creation and its edits, so review keeps them apart
// urgent(payload, op) whether it is a reject, which waits for nobody
// flagged(record)     whether approving its stage needs a note; concern(count) says why
// derive(context, record, before, payload)  computed fields; may refuse
// beforeDelete(context, record, payload)  what history keeps besides, such as the payload's `reason`
// afterWrite(context, before, after), whenJobCloses(context, job)
// review(reader, job, stage, entries)     { concerns, blocks } for an approval, in place of `flagged`
import { deposition } from './deposition.js';
import { dimension } from './dimension.js';
import { dispatchChecklist } from './dispatchChecklist.js';
import { dpReport } from './dpReport.js';
import { gauge } from './gauge.js';
import { hardness } from './hardness.js';
import { heatBatch, heatLoad } from './heatLoad.js';
import { furnace, heatProcedure } from './heatSetup.js';
import { heatTreatment } from './heatTreatment.js';
import { historyEvent, job, person, stage } from './job.js';
import { keptNames } from './keptNames.js';
import { planFeature } from './planFeature.js';
import { rework } from './rework.js';
import { checklistTemplate, consumable, machine, setupEvent, shop, welder, wps } from './setup.js';
import { weldLine } from './weldLine.js';
import { wpsReading } from './wpsReading.js';

const ALL = [
  job,
  stage,
  historyEvent,
  person,
  dimension,
  planFeature,
  dpReport,
  weldLine,
  wpsReading,
  deposition,
  hardness,
  heatTreatment,
  dispatchChecklist,
  rework,
  machine,
  welder,
  consumable,
  wps,
  checklistTemplate,
  furnace,
  heatProcedure,
  heatLoad,
  heatBatch,
  gauge,
  shop,
  setupEvent,
  // Last, so that it sees what the others do when a job closes.
  keptNames,
];

export const ENTITIES = new Map(ALL.map((entity) => [entity.name, entity]));
export const JOB_ENTITIES = ALL.filter(({ belongsTo }) => belongsTo === 'job');
export const SITE_ENTITIES = ALL.filter(({ belongsTo }) => belongsTo === 'site');
export const SETUP_ENTITIES = ALL.filter(({ setup }) => setup);
export const ENTRY_ENTITIES = ALL.filter((entity) => entity.stage || entity.stages);

export const entityNamed = (name) => ENTITIES.get(name);

export const opsOf = (entity) =>
  entity.ops ?? (entity.setup ? ['create', 'update'] : ['create', 'update', 'delete']);

// The entities recorded in a stage, each with the `where` that picks that stage's entries.
export const entriesOfStage = (name) =>
  ENTRY_ENTITIES.filter((entity) => entity.stage === name || entity.stages?.[name]).map(
    (entity) => ({ entity, where: entity.stages?.[name] ?? {} }),
  );

export const stageOfEntry = ({ stage: only, stages = {} }, record) =>
  only ??
  Object.keys(stages).find((name) =>
    Object.entries(stages[name]).every(([key, value]) => record[key] === value),
  );

export function withoutBulk(entity, record) {
  const { bulky } = entityNamed(entity);
  if (!bulky) return record;
  return Object.fromEntries(Object.entries(record).filter(([name]) => !bulky.includes(name)));
}
