// Words of Setup and of its list of users.
import { inSentence } from './form.js';

export const setupWords = {
  title: 'Setup',
  shop: 'Shop',
  people: 'People',
  lists: {
    machine: 'Machines',
    welder: 'Welders',
    wps: 'WPS records',
    checklistTemplate: 'Checklist templates',
  },
  add: (label) => `Add ${inSentence(label)}`,
  empty: (title) => `No ${inSentence(title)} yet`,
  purposes: {
    machine: 'Needed to record welding',
    welder: 'Needed to record welding',
    wps: 'The ranges that readings are held to',
    gauge: 'Recorded with each dimension',
    checklistTemplate: 'What is ticked before dispatch',
    furnace: 'Named on a heat treatment’s record',
    heatProcedure: 'Needed to start a furnace cycle',
  },
  search: 'Search',
  noMatch: 'Nothing matches',
  retired: 'Not in use',
  activeHint: 'Switch off to stop offering it. Past entries keep it.',
  gone: 'This is not in Setup',
  least: (label) => `Min. ${inSentence(label)}`,
  most: (label) => `Max. ${inSentence(label)}`,
  shortNames: { interpass: 'Interpass' },
  limitsHint: 'Leave a limit blank if the procedure sets none.',
};

export const userWords = {
  title: 'Users',
  detail: 'Roles and sign-in codes',
  add: 'Add user',
  newTitle: 'New user',
  editTitle: 'Edit user',
  role: 'Role',
  noRole: 'No access',
  waiting: 'Without access',
  withAccess: 'With access',
  you: (name) => `${name} (you)`,
  roleDetails: {
    operator: 'Records dimensions, welding and WPS readings',
    inspector: 'Also inspects, approves stages and raises rework',
    supervisor: 'Also creates jobs, dispatches and keeps Setup',
    none: 'Can sign in, but sees nothing',
  },
  failed: 'Users are kept on the server',
  issue: 'Issue a sign-in code',
  issueHelp: 'For someone with no mailbox at hand. Each code that is issued is logged.',
  codeFor: (name) => `Code for ${name}`,
  codeHelp: (email, time) =>
    `They enter ${email}, choose “I have a code” and type this. It works once, until ${time}.`,
  leaveTitle: 'Give up your own supervisor role?',
  leaveHelp: 'You will lose Setup, and only another supervisor can give it back.',
  leave: 'Change my role',
};
