// The jobs opened last, one tap away over the camera picture.
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Tap, Type } from '../../components/kit/index.js';
import { Glass, ON_GLASS } from '../../components/scanner/Glass.js';
import { GUTTER, RADIUS } from '../../constants/measures.js';
import { useRecentJobs } from '../../hooks/useRecentJobs.js';
import { scanWords } from '../../locales/scan.js';

const Chip = ({ icon, title, detail, style }) => (
  <Glass style={[styles.chip, style]}>
    <Icon name={icon} size={18} color={ON_GLASS} />
    <View style={styles.words}>
      <Type variant="label" color={ON_GLASS} numberOfLines={1}>
        {title}
      </Type>
      <Type variant="note" color={ON_GLASS} numberOfLines={1}>
        {detail}
      </Type>
    </View>
  </Glass>
);

// A scan's first frame would otherwise wait for chips that it is about to cover.
const Chips = memo(function Chips({ jobs, onOpen }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {jobs.map((job) => (
        <Tap
          key={job.id}
          label={`${job.jobNumber}, ${job.partDescription}`}
          accessibilityHint={scanWords.recent}
          onPress={() => onOpen(job)}
        >
          <Chip icon="time-outline" title={job.jobNumber} detail={job.partDescription} />
        </Tap>
      ))}
    </ScrollView>
  );
});

export function RecentStrip({ onOpen }) {
  const { data: jobs, error, retry } = useRecentJobs();
  if (!error) return jobs?.length > 0 && <Chips {...{ jobs, onOpen }} />;
  const [title, detail] = [scanWords.recentFailed, scanWords.retry];
  return (
    <Tap label={`${title}. ${detail}`} onPress={retry} style={styles.failed}>
      <Chip icon="alert-circle-outline" style={styles.wide} {...{ title, detail }} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingHorizontal: GUTTER },
  chip: { maxWidth: 220, paddingHorizontal: 12, paddingVertical: 8, borderRadius: RADIUS.toast },
  failed: { alignSelf: 'flex-start', marginHorizontal: GUTTER },
  wide: { maxWidth: '100%' },
  words: { flexShrink: 1 },
});
