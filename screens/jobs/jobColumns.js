// The columns of the Jobs table. A cell is { text, tone, strong, icon, iconTone }.
import { dueLook, timeAtStage, waitingStages } from '../../components/job/standing.js';
import { STATUS_LOOKS } from '../../components/job/StatusBadge.js';
import { stageNames, statusNames } from '../../locales/workflow.js';
import { showDay } from '../../utils/dates.js';

function stageCell(job) {
  if (job.waiting.length === 0) return { text: job.atStageSince && stageNames[job.currentStage] };
  const others = job.waiting.filter((name) => name !== job.currentStage);
  const text = waitingStages({ waiting: [job.currentStage, ...others] });
  return { text, tone: 'primary', strong: true, icon: 'flag' };
}

function dueCell(job, now) {
  const { label, day = label, tone } = dueLook(job, now) ?? {};
  return { text: day ?? (job.dueDate && showDay(job.dueDate)), tone, strong: Boolean(tone) };
}

// Most jobs are in progress, and their colour would drown the few that need a look.
function statusCell({ status, heldFor }) {
  const { icon, tone } = STATUS_LOOKS[status];
  const text = heldFor ? `${statusNames[status]}: ${heldFor}` : statusNames[status];
  return { text, icon, iconTone: tone, tone: status === 'in_progress' ? undefined : tone };
}

const numberCell = (job) => ({ text: job.jobNumber, strong: true });

const plain = (by) => (job) => ({ text: job[by] });

// `width` is the least that a column takes, and spare room is shared out by `grow`. Where they do
// not all fit, the highest `rank` goes first.
const COLUMNS = [
  { by: 'jobNumber', rank: 0, width: 104, grow: 1, cell: numberCell },
  { by: 'partDescription', rank: 0, width: 160, grow: 3 },
  { by: 'customer', rank: 3, width: 124, grow: 2 },
  { by: 'customerRef', rank: 5, width: 100, grow: 1 },
  { by: 'serialNumber', rank: 6, width: 84, grow: 1 },
  { by: 'drawing', rank: 7, width: 96, grow: 1 },
  { by: 'currentStage', rank: 1, width: 132, grow: 2, cell: stageCell },
  { by: 'atStageSince', rank: 4, width: 80, cell: (job, now) => ({ text: timeAtStage(job, now) }) },
  { by: 'status', rank: 2, width: 144, grow: 4, cell: statusCell },
  { by: 'dueDate', rank: 0, width: 116, cell: dueCell },
];

const sumOf = (columns, name) => columns.reduce((sum, column) => sum + (column[name] ?? 0), 0);

/** Each is { by, cell, style }. Widths are fixed, so that a scroll bar shifts no cell off its heading. */
export function columnsWithin(room, fontScale, rank = COLUMNS.length) {
  const columns = COLUMNS.filter((column) => column.rank <= rank);
  const spare = room - fontScale * sumOf(columns, 'width');
  if (spare < 0 && rank > 0) return columnsWithin(room, fontScale, rank - 1);
  return columns.map(({ by, cell = plain(by), width, grow = 0 }) => ({
    by,
    cell,
    style: { width: Math.floor(fontScale * width + (spare * grow) / sumOf(columns, 'grow')) },
  }));
}
