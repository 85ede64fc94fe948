// Names of roles, stages and statuses, and why the rules refuse a change.
export const roleNames = { operator: 'Operator', inspector: 'Inspector', supervisor: 'Supervisor' };

export const stageNames = {
  pre_machining: 'Pre-machining',
  dp: 'DP report',
  welding_line: 'Welding line',
  wps_readings: 'WPS readings',
  deposition: 'Deposition thickness',
  heat_treatment: 'Heat treatment',
  post_machining: 'Post-machining',
  dispatch: 'Dispatch checklist',
  rework: 'Rework',
};

export const stageStateNames = {
  pending: 'Pending',
  in_progress: 'In progress',
  done: 'Done',
  rejected: 'Rejected',
};

export const statusNames = {
  open: 'Open',
  in_progress: 'In progress',
  on_hold: 'On hold',
  rework: 'Rework',
  ready_for_dispatch: 'Ready for dispatch',
  dispatched: 'Dispatched',
  cancelled: 'Cancelled',
};

const lower = (status) => statusNames[status].toLowerCase();

export const ruleWords = {
  conflict: 'Updated by someone else — review',
  earlierRefused: 'Not saved, because it builds on an earlier change that was refused',
  heldBack: 'Waiting for an earlier change',
  badKey: 'Idempotency-Key must be from 1 to 200 characters',
  tooManyChanges: (limit) => `A batch holds at most ${limit} changes`,
  unreachable: 'The server is out of reach',
  awaitingResend: 'The server was restored. Waiting for other phones to send their changes again.',
  serverBehind:
    'The server runs an older release than this app. Changes are kept on this device until the server is updated.',
  noAuthor: 'The person who saved this is not known at this site',
  oneChecklist: 'This job already has a checklist',
  notOurServer: 'No Welding Job Tracker server answered at this address',
  badCursor: '"since" must be empty or a cursor from this server',
  unknownChange: 'This kind of change is not known',
  keyOfAnother: 'Someone else has used this change id',
  tooLarge: 'This is too large to save. The limit is 10 MB.',
  noJob: 'No job card matches this code',
  jobOffline: 'Job not available offline',
  gone: (what) => `This ${what.toLowerCase()} no longer exists`,
  onlyRoles: (roles) => `Only ${roles.map((role) => `${role}s`).join(' and ')} can do this`,
  onlyOwn: 'Operators can change only their own entries',
  stageDone: 'This stage is done. Ask an inspector to reopen it.',
  closed: (status) => `This job is ${lower(status)} and can no longer be changed`,
  duplicateNumber: (number) => `Job number ${number} is already in use`,
  notDeletable: 'Only an open job with no entries can be deleted',
  tooManyEntries: (limit) => `A job holds at most ${limit} entries of one type`,
  unknownReference: 'Not found in Setup',
  inactiveReference: 'No longer in use. Choose another.',
  fixedField: 'Cannot be changed. Delete the entry and add it again.',
  noSuchMove: (from, to) => `A job that is ${lower(from)} cannot be moved to ${lower(to)}`,
  resumeFirst: 'Resume the job first',
  reworkByEntry: 'Reject a stage or add a rework entry to send a job to rework',
  reworkOpen: 'Close every rework entry first',
  stagesLeft: (stages) => `Not done yet: ${stages.map((stage) => stageNames[stage]).join(', ')}`,
  noChecklist: 'Fill in the dispatch checklist first',
  unticked: (count) => `${count} checklist ${count === 1 ? 'item is' : 'items are'} not ticked`,
  notByHand: (stage) => `${stageNames[stage]} is not approved by hand`,
  alreadyThere: (state) => `This stage is already ${stageStateNames[state].toLowerCase()}`,
  stageInRework: 'This stage has open rework. Close it first.',
  noteNeeded: (concerns) => `A note is needed to approve: ${concerns.join('; ')}`,
  noEntries: 'Nothing is recorded',
  flagged: (count) => `${count} flagged ${count === 1 ? 'entry' : 'entries'}`,
  stageRejected: (stage) => `${stageNames[stage]} rejected`,
  dpRejected: (area, description) => `DP reject at ${area}${description ? `: ${description}` : ''}`,
};
