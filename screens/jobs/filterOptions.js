// The choices of the Jobs list's two filters, each with the count that choosing it would show.
import { STAGES } from '../../domain/stages.js';
import { CLOSED_STATUSES, STATUSES } from '../../domain/status.js';
import { heatWords } from '../../locales/heat.js';
import { inspectionWords } from '../../locales/inspection.js';
import { jobsWords as words } from '../../locales/jobs.js';
import { stageNames, statusNames } from '../../locales/workflow.js';
import { filterJobs } from '../../stores/selectionStore.js';

// Those that are `always` there answer the morning's questions even when the answer is none.
const SHOWS = [
  { value: 'active', label: words.active, always: true },
  { value: 'overdue', label: words.shows.overdue, tone: 'danger', always: true },
  { value: 'waiting', label: inspectionWords.waiting, tone: 'primary', always: true },
  { value: 'week', label: words.shows.week, always: true },
  { value: 'running', label: heatWords.runningFilter },
  ...STATUSES.map((value) => ({
    value,
    label: statusNames[value],
    tone: { on_hold: 'warning', rework: 'danger' }[value],
  })),
];

const isClosedStatus = (show) => CLOSED_STATUSES.includes(show);

export const shownOption = ({ show }) => (show === 'all' ? 'active' : show);

export const showOptions = (filters, { byShow, hasClosed }) =>
  SHOWS.filter(({ value }) => hasClosed || !isClosedStatus(value)).map((option) => ({
    ...option,
    count:
      isClosedStatus(option.value) && option.value !== filters.show
        ? undefined
        : (byShow[option.value] ?? 0),
  }));

export const stageOptions = ({ byStage }) => [
  {
    value: '',
    label: words.anyStage,
    count: Object.values(byStage).reduce((total, count) => total + count, 0),
  },
  ...STAGES.map((value) => ({ value, label: stageNames[value], count: byStage[value] ?? 0 })),
];

// A closed job stands at no stage, so a stage chosen earlier would only hide it.
export const chooseShow = (show) =>
  filterJobs({ show, ...(isClosedStatus(show) && { stage: '' }) });
