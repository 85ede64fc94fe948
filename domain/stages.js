// The nine stages of a job card.
import { derivedId } from './ids.js';

// Stages 1 to 7, which an inspector approves.
export const WORK_STAGES = [
  'pre_machining',
  'dp',
  'welding_line',
  'wps_readings',
  'deposition',
  'heat_treatment',
  'post_machining',
];
export const STAGES = [...WORK_STAGES, 'dispatch', 'rework'];

export const stageId = (jobId, stage) => derivedId(jobId, stage);

export const newStage = (jobId, stage) => ({
  id: stageId(jobId, stage),
  jobId,
  version: 1,
  stage,
  state: 'pending',
});

export const inStageOrder = (a, b) => STAGES.indexOf(a.stage) - STAGES.indexOf(b.stage);

// `stages` below is a job's stage records by name.
export const stagesLeft = (stages) => WORK_STAGES.filter((name) => stages[name].state !== 'done');

export const hasOpenRework = (stages) => stages.rework.state === 'in_progress';

export const currentStageOf = (stages) =>
  hasOpenRework(stages) ? 'rework' : (stagesLeft(stages)[0] ?? 'dispatch');
