// Words for marking a stage ready, and for going through the stages that wait.
import { stageNames } from './workflow.js';

export const markFields = { mark: 'Ready for inspection', stage: 'Stage', ready: 'Ready' };

export const inspectionWords = {
  mark: 'Ready for inspection',
  markShort: 'Mark ready',
  withdraw: 'Take back',
  waiting: 'Waiting for inspection',
  marked: (stage) => `${stageNames[stage]} is ready`,
  markedBy: (name, when) => `Marked by ${name} · ${when}`,
  inspect: (stage) => `Inspect: ${stageNames[stage]}`,
  place: (place, count) => (place ? `${place} of ${count} waiting` : `${count} waiting`),
  next: 'Next',
  clean: 'Nothing is flagged',
  noneLeft: 'Nothing else is waiting here',
  undo: 'Undo',
  changedSince: 'This stage has changed since. Open it to see how it stands.',
  undoNote: 'Approved by mistake',
};
