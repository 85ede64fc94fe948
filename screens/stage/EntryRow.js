// One saved entry as a card, what a swipe uncovers behind it, and the sheet that a tap opens.
import { StyleSheet, View } from 'react-native';
import { SyncMark } from '../../components/job/SyncMark.js';
import {
  Badge,
  Button,
  Card,
  Icon,
  Inline,
  Tap,
  Type,
  usePalette,
} from '../../components/kit/index.js';
import { RADIUS } from '../../constants/measures.js';
import { stageWords } from '../../locales/stage.js';
import { showInstant, showWhen } from '../../utils/dates.js';

export const ACTION_WIDTH = 84;

export function EntryRow({ entry, view, part, mark, onPress }) {
  const { title, value, tone, detail, badges = [], struck } = part.describe(entry, view);
  const byline = [view.nameOf(entry.createdBy), showWhen(entry.createdAt)].filter(Boolean);
  const superseded = struck && { tone: 'muted', style: styles.struck };
  const loneBadge = !value && badges.length === 1;
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.top}>
        <Type variant="strong" tone={superseded?.tone} style={styles.title}>
          {title}
        </Type>
        {value ? (
          <Type variant="header" tone={tone} figures {...superseded}>
            {value}
          </Type>
        ) : null}
        {loneBadge && <Badge {...badges[0]} style={styles.lone} />}
      </View>
      {detail ? (
        <Type numberOfLines={4} tone="neutral" style={styles.detail}>
          {detail}
        </Type>
      ) : null}
      {badges.length > 0 && !loneBadge && (
        <Inline wrap gap={6}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </Inline>
      )}
      {part.RowExtra && <part.RowExtra {...{ entry, view }} />}
      <Inline wrap spread gap={4} style={styles.byline}>
        <Type variant="note" tone="muted" style={styles.author}>
          {byline.join(' · ')}
        </Type>
        <SyncMark mark={mark} />
      </Inline>
    </Card>
  );
}

/** `actions` are { title, icon, tone, run }. */
export function SwipeActions({ actions, onChosen }) {
  const palette = usePalette();
  return (
    <View style={styles.behind}>
      {actions.map(({ title, icon, tone, run }) => (
        <Tap
          key={title}
          label={title}
          onPress={() => onChosen(run)}
          style={[styles.action, { backgroundColor: palette[tone].tint }]}
        >
          <Icon name={icon} tone={tone} />
          <Type variant="caption" tone={tone} maxFontSizeMultiplier={1.3}>
            {title}
          </Type>
        </Tap>
      ))}
    </View>
  );
}

export function EntrySheet({ entry, view, part, actions, close }) {
  const { createdBy, createdAt, updatedBy, updatedAt, version } = entry;
  const trail = [
    stageWords.recordedBy(view.nameOf(createdBy), showInstant(createdAt)),
    version > 1 && stageWords.editedBy(view.nameOf(updatedBy), showInstant(updatedAt)),
    view.refusalOf(entry)?.message,
  ];
  return (
    <>
      <part.Details {...{ entry, view, close }} />
      <Type variant="note" tone="muted">
        {trail.filter(Boolean).join('\n')}
      </Type>
      {actions.length > 0 && (
        <Inline>
          {actions.map(({ title, icon, tone, run }) => (
            <Button
              key={title}
              {...{ title, icon }}
              variant={tone === 'danger' ? tone : 'secondary'}
              onPress={() => {
                close();
                run();
              }}
              style={styles.choice}
            />
          ))}
        </Inline>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 12, userSelect: 'none' },
  top: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  title: { flex: 1 },
  lone: { alignSelf: 'flex-start', maxWidth: '55%' },
  struck: { textDecorationLine: 'line-through' },
  detail: { fontSize: 15, lineHeight: 20 },
  byline: { minHeight: 26 },
  author: { flexShrink: 1 },
  behind: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: 8 },
  action: {
    width: ACTION_WIDTH - 8,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADIUS.card,
  },
  choice: { flex: 1 },
});
