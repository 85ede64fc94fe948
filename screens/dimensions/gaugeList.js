// How Setup lists gauges.
import { measuringWords as words } from '../../locales/measuring.js';
import { showDay } from '../../utils/dates.js';
import { overdueWarning } from './Conditions.js';

export const gaugeList = {
  title: words.gauges,
  detail: ({ serial, dueOn }) => [serial, words.due(showDay(dueOn))].filter(Boolean).join(' · '),
  badge: (gauge) =>
    overdueWarning(gauge) && { label: words.gaugeOverdue, tone: 'warning', icon: 'warning' },
};
