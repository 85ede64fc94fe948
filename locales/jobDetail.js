// Words of Job Detail, its status moves and its history.
import { stageNames, statusNames } from './workflow.js';

export const detailWords = {
  title: 'Job card',
  edit: 'Edit job',
  close: 'Close job card',
  label: 'Show QR label',
  changeStatus: 'Change Status',
  overdue: 'Overdue',
  stages: 'Stages',
  summariesUnread: 'The stages’ results could not be read',
  current: 'Current stage',
  closed: (status) => `This job is ${statusNames[status].toLowerCase()} and read-only`,
  held: 'This job is on hold',
  closingUnsent: 'The server has not confirmed this yet. It is sent as soon as it can be.',
  start: (stage) => `Start: ${stageNames[stage]}`,
  carryOn: (stage) => `Carry on: ${stageNames[stage]}`,
  view: (stage) => `View: ${stageNames[stage]}`,
  waitingFor: (role) => `Waiting for ${role === 'inspector' ? 'an' : 'a'} ${role}`,
  toJobs: 'Go to Jobs',
  remove: 'Delete job',
  removeTitle: (number) => `Delete ${number}?`,
  removeHelp: 'Its printed labels will no longer open anything. This cannot be undone.',
  removed: (number) => `${number} deleted`,
};

export const markWords = {
  synced: 'Synced',
  local: 'On this device only',
  stuck: 'Stuck: see Profile',
  review: 'Needs review: see Profile',
  waiting: 'Waiting for the server',
};

export const moveWords = {
  now: (status) => `Now: ${statusNames[status]}`,
  backTo: (status) => `Back to ${statusNames[status].toLowerCase()}`,
  moved: (number, status) => `${number}: ${statusNames[status]}`,
  leave: 'Leave as it is',
  start: 'Start work',
  hold: 'Put on hold',
  resume: 'Resume',
  ready: 'Mark ready for dispatch',
  dispatch: 'Dispatch',
  cancel: 'Cancel job',
  holdTitle: (number) => `Put ${number} on hold?`,
  holdReasons: ['Waiting for material', 'Waiting for the customer', 'Machine down'],
  dispatchTitle: (number) => `Dispatch ${number}?`,
  dispatchNow: 'Dispatch job',
  cancelTitle: (number) => `Cancel ${number}?`,
  keep: 'Keep job',
  final: 'The job becomes read-only. This cannot be undone.',
};

export const logWords = {
  title: 'History',
  empty: 'No history on this phone yet',
  emptyHelp: 'It arrives with the next sync.',
  all: (count) => `Show all ${count} events`,
  ticked: 'Ticked',
  unticked: 'Not ticked',
  values: (label, was, now) => (now ? `${label}: ${was} → ${now}` : `${label}: ${was}`),
  job_created: () => 'Job card created',
  job_edited: () => 'Job card edited',
  status_changed: ({ fromStatus, toStatus }) =>
    fromStatus === toStatus
      ? 'Put on hold again'
      : `${statusNames[fromStatus]} → ${statusNames[toStatus]}`,
  stage_changed: ({ detail: { stage, fromState, toState } }) => {
    const verbs = {
      done: stage === 'dispatch' ? 'completed' : 'approved',
      rejected: 'rejected',
      in_progress: fromState === 'done' ? 'reopened' : 'back in progress',
    };
    return `${stageNames[stage]} ${verbs[toState]}`;
  },
  marked_ready: ({ detail }) => `${stageNames[detail.stage]} marked ready for inspection`,
  mark_withdrawn: ({ detail }) => `${stageNames[detail.stage]} is no longer marked ready`,
  ticks_cleared: () => 'Checklist ticks cleared by rework',
  sent_late: ({ detail: { sentBy } }, what, nameOf) =>
    sentBy
      ? `${what} sent by ${nameOf(sentBy)}, on its author’s behalf`
      : `${what} sent after its author’s access was restored`,
  joined_late: () => 'Added to a furnace load late',
  entry_edited: (event, what) => `${what} edited`,
  entry_deleted: (event, what) => `${what} deleted`,
};
