// What a job's card and its dossier both say of the job and of a stage.
import { STAGES, WORK_STAGES } from '../../domain/stages.js';
import { coverWords as words } from '../../locales/dossier.js';
import { fieldWords } from '../../locales/fields.js';
import { stageNames, stageStateNames, statusNames } from '../../locales/workflow.js';
import { styled } from './layout/type.js';

const DETAILS = 'partDescription material customer customerRef serialNumber drawing'.split(' ');

/** `[label, value]` pairs. */
export const detailsOf = (job, names) => [
  ...DETAILS.map((name) => [fieldWords[name], styled.strong(job[name])]),
  [fieldWords.wps, styled.strong(names.title('wps', job.wpsId))],
];

export const stageTitle = (stage) => `${STAGES.indexOf(stage) + 1}. ${stageNames[stage]}`;

export function approvalOf({ stage, state, note }) {
  if (stage === 'dispatch' && state === 'done') return statusNames.dispatched;
  if (!WORK_STAGES.includes(stage)) return '';
  if (state === 'done') return note ? words.approvedWithNote : words.approved;
  return state === 'rejected' ? styled.bad(stageStateNames[state]) : stageStateNames[state];
}
