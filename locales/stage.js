// Words of the stage screen that every stage uses.
import { inSentence } from './form.js';
import { stageNames } from './workflow.js';

export const stageWords = {
  title: 'Stage',
  unknown: 'There is no such stage',
  add: 'Add entry',
  edit: 'Edit',
  remove: 'Delete',
  close: 'Close',
  entries: (count) => `${count} ${count === 1 ? 'entry' : 'entries'}`,
  flagged: (count) => `${count} flagged`,
  empty: 'Nothing recorded yet',
  recordedByOthers: (roles) =>
    `This stage is filled in by ${roles.map((role) => `${role}s`).join(' and ')}`,
  recordedBy: (name, when) => `Recorded by ${name}, ${when}`,
  editedBy: (name, when) => `Edited by ${name}, ${when}`,
  removeTitle: (label) => `Delete this ${inSentence(label)}?`,
  removeHelp: 'Its values stay in the job’s history.',
  removeNow: 'Delete entry',
  removed: (label) => `${label} deleted`,
  doneTitle: (stage) => `${stageNames[stage]} is already approved`,
  reopens: 'This change reopens the stage, and it will need approving again.',
  reopenAndSave: 'Reopen and save',
};

export const decisionWords = {
  done: 'Approve',
  rejected: 'Reject',
  in_progress: 'Reopen',
  title: (verb, stage) => `${verb} ${inSentence(stageNames[stage])}?`,
  confirm: (verb) => `${verb} stage`,
  approveHelp: 'Your approval covers the entries on this screen.',
  rejectHelp: 'Say what is wrong. This opens a rework entry and sends the job to rework.',
  reopenHelp: 'Its entries can then be changed, and it will need approving again.',
  emptyNotes: ['Not required', 'Done on paper'],
  flaggedNotes: ['Accepted as found', 'Customer concession'],
  approvedBy: (name, when) => `Approved by ${name} · ${when}`,
  seeRework: 'See rework',
  decided: {
    done: (stage) => `${stageNames[stage]} approved`,
    rejected: (stage) => `${stageNames[stage]} rejected`,
    in_progress: (stage) => `${stageNames[stage]} reopened`,
  },
};
