// One job in the list. While jobs are being chosen for labels, it is a checkbox.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { dequal } from 'dequal/lite';
import { StatusBadge } from '../../components/job/StatusBadge.js';
import { Badge, Card, Icon, Inline, Type } from '../../components/kit/index.js';
import { GAP } from '../../constants/measures.js';
import { daysOverdue } from '../../domain/dueDate.js';
import { isClosed } from '../../domain/status.js';
import { jobsWords as words } from '../../locales/jobs.js';
import { stageNames, statusNames } from '../../locales/workflow.js';
import { showDay } from '../../utils/dates.js';
import { shopNow } from '../../utils/shopClock.js';

function dueLook(job) {
  const days = daysOverdue(job, shopNow());
  if (days === null) return null;
  if (days > 0) return { label: words.overdue(days), tone: 'danger', icon: 'alarm' };
  if (days === 0) return { label: words.dueToday, tone: 'warning', icon: 'alarm-outline' };
  return { label: words.due(showDay(job.dueDate)), icon: 'calendar-clear-outline' };
}

function JobRow({ job, chosen, onPress, onLongPress }) {
  const choosing = chosen !== undefined;
  const stage = !isClosed(job) && stageNames[job.currentStage];
  const due = dueLook(job);
  const { jobNumber, partDescription, customerRef, status } = job;
  const spoken = [jobNumber, partDescription, customerRef, statusNames[status], stage, due?.label];
  return (
    <Card
      role={choosing ? 'checkbox' : 'button'}
      aria-checked={chosen}
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => onPress(job.id)}
      onLongPress={onLongPress && (() => onLongPress(job.id))}
      style={styles.card}
    >
      {choosing && (
        <Icon
          name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
          tone={chosen ? 'primary' : 'muted'}
          size={28}
        />
      )}
      <View style={styles.body}>
        <Inline wrap spread gap={6}>
          <Type variant="heading" style={styles.number}>
            {jobNumber}
          </Type>
          <StatusBadge status={status} />
        </Inline>
        <View>
          <Type numberOfLines={2}>{partDescription}</Type>
          {customerRef ? (
            <Type variant="note" tone="muted" numberOfLines={1}>
              {customerRef}
            </Type>
          ) : null}
        </View>
        {stage ? (
          <Inline wrap gap={6} style={styles.badges}>
            <Badge icon="layers-outline" label={stage} />
            {due && <Badge {...due} />}
          </Inline>
        ) : null}
      </View>
    </Card>
  );
}

// Each further page reads the earlier jobs again, as new objects with the same values.
const SteadyRow = memo(
  JobRow,
  (before, now) =>
    before.onPress === now.onPress &&
    before.onLongPress === now.onLongPress &&
    before.chosen === now.chosen &&
    before.day === now.day &&
    dequal(before.job, now.job),
);

// A new day draws the row again, for its due date.
export const JobItem = (props) => <SteadyRow {...props} day={new Date(shopNow()).getDate()} />;

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  body: { flex: 1, gap: 4 },
  number: { maxWidth: '100%', fontSize: 19, lineHeight: 24 },
  badges: { marginTop: 4 },
});
