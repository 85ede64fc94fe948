// The status machine: which moves exist, who makes them, and what each one needs.
import { ruleWords } from '../locales/workflow.js';
import { INSPECTORS, ROLES, SUPERVISORS } from './roles.js';
import { hasOpenRework, stagesLeft } from './stages.js';

const ACTIVE_STATUSES = ['open', 'in_progress', 'rework', 'ready_for_dispatch'];
export const CLOSED_STATUSES = ['dispatched', 'cancelled'];
export const STATUSES = [
  'open',
  'in_progress',
  'on_hold',
  'rework',
  'ready_for_dispatch',
  ...CLOSED_STATUSES,
];

export const isClosed = (job) => CLOSED_STATUSES.includes(job.status);

// The moves that follow from the stages, with nobody asking for them.
export function driftFrom(status, stages) {
  const rework = hasOpenRework(stages);
  const leaves = {
    open: Object.values(stages).some(({ state }) => state !== 'pending'),
    rework: !rework,
    ready_for_dispatch: rework || stagesLeft(stages).length > 0,
  }[status];
  const path = leaves ? ['in_progress'] : [];
  if (rework && (leaves || status === 'in_progress')) path.push('rework');
  return path;
}

const resumeStatus = (job, stages) => driftFrom(job.heldFrom, stages).pop() ?? job.heldFrom;

function workLeft({ stages }) {
  if (hasOpenRework(stages)) return ruleWords.reworkOpen;
  const left = stagesLeft(stages);
  return left.length > 0 ? ruleWords.stagesLeft(left) : null;
}

function checklistLeft({ checklists }) {
  const items = checklists.flatMap((checklist) => checklist.items);
  if (items.length === 0) return ruleWords.noChecklist;
  const unticked = items.filter((item) => !item.checked).length;
  return unticked > 0 ? ruleWords.unticked(unticked) : null;
}

const MOVES = {
  in_progress: {
    name: 'start',
    roles: ROLES,
    from: ['open', 'rework'],
    blockedBy: ({ stages }) => (hasOpenRework(stages) ? ruleWords.reworkOpen : null),
  },
  on_hold: { name: 'hold', roles: ROLES, from: ACTIVE_STATUSES },
  ready_for_dispatch: {
    name: 'ready',
    roles: INSPECTORS,
    from: ['in_progress', 'rework'],
    blockedBy: workLeft,
  },
  dispatched: {
    name: 'dispatch',
    roles: SUPERVISORS,
    from: ['in_progress', 'rework', 'ready_for_dispatch'],
    blockedBy: (card) => workLeft(card) ?? checklistLeft(card),
  },
  cancelled: { name: 'cancel', roles: SUPERVISORS, from: [...ACTIVE_STATUSES, 'on_hold'] },
};

function whyNoMove(from, to) {
  if (from === 'on_hold' && to !== 'on_hold') return ruleWords.resumeFirst;
  if (from === 'in_progress' && to === 'rework') return ruleWords.reworkByEntry;
  return ruleWords.noSuchMove(from, to);
}

// `card` is { job, stages, checklists }. The answer's `path` lists the statuses passed through;
// it is empty where no such move exists. `blocked` says why the move cannot be made now.
export function planMove(card, to) {
  const { job, stages } = card;
  if (job.status === 'on_hold') {
    const back = resumeStatus(job, stages);
    if (to === back || to === job.heldFrom) {
      return { name: 'resume', to: back, roles: ROLES, path: [back], blocked: null };
    }
  }
  const { name, roles = ROLES, from = [], blockedBy } = MOVES[to] ?? {};
  if (!from.includes(job.status)) {
    return { name, to, roles, path: [], blocked: whyNoMove(job.status, to) };
  }
  const viaReady = to === 'dispatched' && job.status !== 'ready_for_dispatch';
  const path = viaReady ? ['ready_for_dispatch', to] : [to];
  return { name, to, roles, path, blocked: blockedBy?.(card) ?? null };
}

export function movesOpenTo(role, card) {
  const targets = card.job.status === 'on_hold' ? [card.job.heldFrom, 'cancelled'] : STATUSES;
  return targets
    .map((to) => planMove(card, to))
    .filter((move) => move.path.length > 0 && move.roles.includes(role));
}
