// A job's history: who did what and when, with the values from before and after.
import { StyleSheet, View } from 'react-native';
import { nameOf as recordName, showValue } from '../../components/form/showValue.js';
import { STATE_LOOKS } from '../../components/job/StageState.js';
import { IconDisc, Type } from '../../components/kit/index.js';
import { GAP } from '../../constants/measures.js';
import { entityNamed } from '../../domain/entities/index.js';
import { lostText } from '../../domain/heat/leaving.js';
import { describeChange } from '../../domain/rules/changes.js';
import { formWords } from '../../locales/form.js';
import { logWords } from '../../locales/jobDetail.js';
import { showWhen } from '../../utils/dates.js';

const LOOKS = {
  job_created: { icon: 'add', tone: 'primary' },
  status_changed: { icon: 'swap-horizontal', tone: 'primary' },
  marked_ready: { icon: 'flag', tone: 'primary' },
  mark_withdrawn: { icon: 'flag-outline', tone: 'neutral' },
  ticks_cleared: { icon: 'checkbox-outline', tone: 'warning' },
  sent_late: { icon: 'people-outline', tone: 'warning' },
  entry_deleted: { icon: 'trash-outline', tone: 'danger' },
};
const EDIT = { icon: 'pencil', tone: 'neutral' };

const lookOf = ({ action, detail }) => STATE_LOOKS[detail?.toState] ?? LOOKS[action] ?? EDIT;

// A ticked list is the one structured value that people read, so it is shown item by item.
function tickLines(old, fresh) {
  const word = (item) => (item?.checked ? logWords.ticked : logWords.unticked);
  return old
    .map((item, n) => ({ label: item.label, was: word(item), now: fresh && word(fresh[n]) }))
    .filter(({ was, now }) => was !== now);
}

async function valueLines(store, { entity, old, new: fresh }) {
  const fields = Object.entries(entityNamed(entity)?.fields ?? {});
  const lines = [];
  for (const [name, field] of fields.filter(([key]) => key in old)) {
    // Ids that link one record to another mean nothing to a reader.
    if (field.kind !== 'reference' && name.endsWith('Id')) continue;
    if (entity === 'dispatchChecklist' && name === 'items') {
      lines.push(...tickLines(old.items, fresh?.items));
      continue;
    }
    const names = {};
    for (const id of field.kind === 'reference' ? [old[name], fresh?.[name]] : []) {
      const target = id && (await store.get(field.entity, id));
      if (target) names[id] = recordName(target);
    }
    const [was, now] = [old, fresh].map((side) => side && showValue(field, name, side, names));
    if (fresh || was !== formWords.blank) lines.push({ label: field.label, was, now });
  }
  return lines;
}

/** The newest `most` events, newest first. They are read by position, so length costs nothing. */
export async function readLog(store, jobId, most) {
  const total = await store.count('historyEvent', { jobId });
  const position = Array.from({ length: Math.min(most, total) }, (_, n) => total - 1 - n);
  const events = (await store.find('historyEvent', { jobId, position })).reverse();
  for (const event of events) {
    event.lines = event.detail?.old ? await valueLines(store, event.detail) : [];
  }
  return { total, events };
}

export function LogEvent({ event, nameOf }) {
  const { icon, tone } = lookOf(event);
  const { entity, note, lost } = event.detail ?? {};
  return (
    <View style={styles.event}>
      <IconDisc name={icon} tone={tone} size={30} />
      <View style={styles.words}>
        <Type variant="label">
          {logWords[event.action]?.(event, describeChange({ entity })?.label, nameOf) ??
            event.action}
        </Type>
        {lost && <Type tone={lost.inDoubt ? 'danger' : undefined}>{lostText(lost)}</Type>}
        {note ? <Type style={styles.note}>{note}</Type> : null}
        {event.lines.map(({ label, was, now }, index) => (
          <Type key={index} variant="note">
            {logWords.values(label, was, now)}
          </Type>
        ))}
        <Type variant="note" tone="muted">
          {[nameOf(event.userId), showWhen(event.at)].filter(Boolean).join(' · ')}
        </Type>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: GAP, paddingVertical: 12 },
  words: { flex: 1, gap: 2 },
  note: { fontSize: 15, lineHeight: 20 },
});
