// Every screen of the demo shop. A stop is [name, route, words that it shows, ...buttons to press].
import { STAGES } from '../../../domain/stages.js';
import { stageNames } from '../../../locales/workflow.js';

const FORMS = ['dp', 'welding_line', 'wps_readings', 'deposition', 'rework'];
const LISTS = {
  machine: 'MIG bay 2',
  welder: 'Welder 07',
  wps: 'WPS-114',
  gauge: 'Micrometer set',
  checklistTemplate: '5 items',
  furnace: 'Bogie hearth 1',
  heatProcedure: 'PWHT carbon steel',
};

export const TOURS = {
  scanning: {
    who: 'operator',
    stops: [
      ['job', '/job/J-1004', 'Carry on'],
      ['scan', '/', 'Point at the code'],
      ['number', '/job-number', 'Recently opened'],
      ['jobs', '/jobs', 'J-1011'],
      ['profile', '/profile', 'Sync queue'],
      // Only a shared phone has a PIN to change.
      ['pin', '/pin', 'Point at the code'],
      ['lost', '/nowhere', 'no such page'],
    ],
  },
  jobs: {
    who: 'supervisor',
    stops: [
      ['list', '/jobs', 'J-1011'],
      ['new', '/job/new', 'Save'],
      ['long', '/job/J-1008', 'Carry on'],
      ['edit', '/job/J-1008/edit', 'Save'],
      ['label', '/labels?ids=J-1008', 'Layout'],
      ['paste', '/paste-jobs', 'Paste from the clipboard'],
      ['copy', '/job/J-1002/copy', 'a plan of 5 features'],
      ['returning', '/job/J-1002', 'Earlier jobs on this part'],
      ['due-date', '/due-date', 'No jobs are selected'],
      ['give-plan', '/give-plan', 'No jobs are selected'],
      ['give-pasted-plan', '/give-plan/paste', 'No jobs are selected'],
      ['history', '/job/J-1008/history', 'Job card edited'],
      ['status', '/job/J-1004', 'Carry on', 'Change Status'],
      ['rework', '/job/J-1010', 'In progress → Rework'],
      ['dispatched', '/job/J-1012', 'read-only'],
      ['checklist', '/job/J-1009/stage/dispatch', 'ticked'],
    ],
  },
  dimensions: {
    who: 'inspector',
    stops: [
      ['unmeasured', '/job/J-1001/stage/pre_machining', 'Start measuring'],
      ['measured', '/job/J-1002/stage/pre_machining', 'Ovality'],
      ['approve', '/job/J-1002/stage/pre_machining', 'Ovality', 'Approve'],
      ['measure', '/job/J-1001/dimensions/measure', 'Barrel', '2', '9', '7'],
      ['quick', '/job/J-1011/entry/pre_machining', 'Save'],
      ['plan', '/job/J-1001/dimensions/plan', 'Barrel'],
      ['feature', '/job/J-1001/dimensions/feature', 'Save'],
      ['paste', '/job/J-1001/dimensions/paste', 'Add features'],
      ['copy', '/job/J-1003/dimensions/copy', '5 features'],
    ],
  },
  heat: {
    who: 'inspector',
    stops: [
      ['stage', '/job/J-1007/stage/heat_treatment', 'Bogie hearth 1'],
      ['start', '/job/J-1006/heat/start', 'Start cycle'],
      ['quick', '/job/J-1006/entry/heat_treatment', 'Save'],
      ['running', '/job/J-1007/heat/cycle', 'Counted soak'],
      ['finished', '/job/J-1008/heat/cycle', 'Counted soak'],
      ['round', '/job/J-1007/heat/cycle/round', 'TC1'],
      ['paste', '/job/J-1007/heat/cycle/paste', 'clipboard'],
      ['chart', '/job/J-1007/heat/cycle/chart', 'Save'],
      ['times', '/job/J-1007/heat/cycle/times', 'Save'],
      ['jobs', '/job/J-1007/heat/cycle/jobs', 'Done'],
      ['refused', '/refused-cycle', 'no longer waiting for review'],
    ],
  },
  stages: {
    who: 'inspector',
    stops: [
      ...STAGES.map((stage) => [stage, `/job/J-1008/stage/${stage}`, 'REPAIR-B']),
      ['close', '/job/J-1010/stage/rework', stageNames.dp, 'Close rework'],
    ],
  },
  forms: {
    who: 'supervisor',
    stops: FORMS.map((stage) => [stage, `/job/J-1004/entry/${stage}`, 'Save', 'Save']),
  },
  lists: {
    who: 'supervisor',
    stops: [
      ['setup', '/setup', 'Machines'],
      ['users', '/users', 'Demo operator'],
      ['phones', '/phones', 'Let phones connect'],
      ['devices', '/devices', 'This device'],
      ['share', '/share', 'One phone, several people'],
      ['usedOn', '/used-on', 'Choose what to look up'],
      ['history', '/setup-history', 'added'],
      ['workbook', '/workbook', 'First day'],
      ['server', '/server', 'Last good backup'],
      ...Object.entries(LISTS).map(([list, row]) => [list, `/setup-list/${list}`, row]),
    ],
  },
  setup: {
    who: 'supervisor',
    stops: [
      ['user', '/users/new', 'Role'],
      ...Object.keys(LISTS).map((list) => [list, `/setup-list/${list}/new`, 'Save']),
    ],
  },
  prompts: {
    who: 'supervisor',
    stops: [
      ['slip', '/job/J-1001/dimensions/measure', 'Barrel', '9', 'Save and next'],
      ['gauge', '/job/J-1001/dimensions/measure', 'Barrel', 'Gauge and temperature'],
      ['goTo', '/job/J-1001/dimensions/measure', 'Barrel', /Barrel/],
      ['report', '/job/J-1002/stage/pre_machining', 'Ovality', 'Print this stage'],
      ['dossier', '/job/J-1012', 'read-only', 'Dossier', 'Print or save as PDF'],
      ['entry', '/job/J-1008/stage/welding_line', 'Deposited', /^Layer 2/],
      ['delete', '/job/J-1008/stage/welding_line', 'Deposited', /^Layer 2/, 'Delete'],
      ['menu', '/job/J-1007/heat/cycle', 'Counted soak', 'More actions'],
      ['leaveOut', '/job/J-1007/heat/cycle', 'Counted soak', 'TC1, Counted'],
      ['time', '/job/J-1007/heat/cycle/round', 'TC1', 'Read at: Now'],
      ['choice', '/job/new', 'Save', 'WPS: Choose'],
    ],
  },
  signIn: { stops: [['email', '/sign-in', 'Send code']] },
};

/** In a route, a job's number stands for its id, and `cycle` for that of its heat treatment. */
export function addressOf(route, jobs) {
  const [number] = /J-\d+/.exec(route) ?? [];
  if (!number) return route;
  return route.replace(number, jobs[number].id).replace('/cycle', `/${jobs[number].cycleId}`);
}
