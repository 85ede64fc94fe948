// One job in a phone's list. While jobs are being selected, it is a checkbox.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { dequal } from 'dequal/lite';
import { dueLook, timeAtStage, waitingStages } from '../../components/job/standing.js';
import { StatusBadge } from '../../components/job/StatusBadge.js';
import { Badge, Card, Icon, Type } from '../../components/kit/index.js';
import { GAP } from '../../constants/measures.js';
import { jobsWords as words } from '../../locales/jobs.js';
import { stageNames, statusNames } from '../../locales/workflow.js';

const joined = (parts, joint = ' · ') => parts.filter(Boolean).join(joint);

// A hard flick draws several of these in a frame, so each is made of as few parts as will do.
function JobRow({ job, now, chosen, onPress, onLongPress }) {
  const { id, jobNumber, partDescription, serialNumber, drawing, status, heldFor } = job;
  const choosing = chosen !== undefined;
  const whose = joined([job.customer, job.customerRef]);
  const which = joined([
    serialNumber && words.serial(serialNumber),
    drawing && words.drawing(drawing),
  ]);
  const stage = job.atStageSince && joined([stageNames[job.currentStage], timeAtStage(job, now)]);
  const due = dueLook(job, now);
  const waiting = job.waiting.length > 0 && words.toInspect(waitingStages(job));
  const spoken = [jobNumber, partDescription, whose, which, statusNames[status], heldFor];
  return (
    <Card
      role={choosing ? 'checkbox' : 'button'}
      aria-checked={chosen}
      label={joined([...spoken, stage, due?.label, waiting], ', ')}
      onPress={() => onPress(job)}
      onLongPress={onLongPress && (() => onLongPress(id))}
      style={[styles.card, choosing && styles.indented]}
    >
      {choosing && (
        <View style={styles.tick}>
          <Icon
            name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
            tone={chosen ? 'primary' : 'muted'}
            size={TICK}
          />
        </View>
      )}
      <View style={styles.line}>
        <Type variant="heading" style={styles.number}>
          {jobNumber}
        </Type>
        <StatusBadge status={status} />
      </View>
      <Type numberOfLines={2}>{partDescription}</Type>
      {whose || which ? (
        <Type variant="note" tone="muted" numberOfLines={3}>
          {joined([whose, which], '\n')}
        </Type>
      ) : null}
      {stage ? (
        <View style={[styles.line, styles.standing]}>
          <Type variant="caption" tone="neutral">
            {stage}
          </Type>
          {due && (
            <Type variant={due.tone ? 'caption' : 'note'} tone={due.tone ?? 'muted'}>
              {due.label}
            </Type>
          )}
        </View>
      ) : null}
      {heldFor ? (
        <Type variant="caption" tone="warning" numberOfLines={2}>
          {heldFor}
        </Type>
      ) : null}
      {waiting && <Badge icon="flag" tone="primary" label={waiting} style={styles.waiting} />}
    </Card>
  );
}

// Each further page reads the earlier jobs again, as new objects with the same values.
export const JobItem = memo(JobRow, dequal);

const TICK = 28;

const styles = StyleSheet.create({
  card: { gap: 2 },
  indented: { paddingLeft: TICK + 2 * GAP },
  tick: { position: 'absolute', left: GAP, top: 0, bottom: 0, justifyContent: 'center' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 2,
  },
  number: { maxWidth: '100%', fontSize: 19, lineHeight: 24 },
  standing: { marginTop: 6 },
  waiting: { alignSelf: 'flex-start', marginTop: 6 },
});
