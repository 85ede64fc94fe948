// A job's status as a chip, and the mark of a job that is past its due date.
import { daysOverdue } from '../../domain/dueDate.js';
import { useNow } from '../../hooks/useNow.js';
import { detailWords } from '../../locales/jobDetail.js';
import { statusNames } from '../../locales/workflow.js';
import { Badge } from '../kit/index.js';

export const STATUS_LOOKS = {
  open: { tone: 'neutral', icon: 'ellipse-outline' },
  in_progress: { tone: 'primary', icon: 'time' },
  on_hold: { tone: 'warning', icon: 'pause-circle' },
  rework: { tone: 'danger', icon: 'refresh-circle' },
  ready_for_dispatch: { tone: 'success', icon: 'cube' },
  dispatched: { tone: 'success', icon: 'checkmark-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

export const StatusBadge = ({ status, large }) => (
  <Badge large={large} label={statusNames[status]} {...STATUS_LOOKS[status]} />
);

export function DueBadge({ job, large }) {
  if (!(daysOverdue(job, useNow()) > 0)) return null;
  return <Badge large={large} label={detailWords.overdue} tone="danger" icon="alarm" />;
}
