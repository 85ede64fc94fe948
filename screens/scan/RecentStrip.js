// The jobs opened last, one tap away over the camera picture.
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Tap, Type } from '../../components/kit/index.js';
import { Glass, ON_GLASS } from '../../components/scanner/Glass.js';
import { GUTTER, RADIUS } from '../../constants/measures.js';
import { useRecentJobs } from '../../hooks/useRecentJobs.js';
import { scanWords } from '../../locales/scan.js';

export function RecentStrip({ onOpen }) {
  const jobs = useRecentJobs();
  if (jobs.length === 0) return null;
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
          <Glass style={styles.chip}>
            <Icon name="time-outline" size={18} color={ON_GLASS} />
            <View style={styles.words}>
              <Type variant="label" color={ON_GLASS} numberOfLines={1}>
                {job.jobNumber}
              </Type>
              <Type variant="note" color={ON_GLASS} numberOfLines={1}>
                {job.partDescription}
              </Type>
            </View>
          </Glass>
        </Tap>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingHorizontal: GUTTER },
  chip: { maxWidth: 220, paddingHorizontal: 12, paddingVertical: 8, borderRadius: RADIUS.toast },
  words: { flexShrink: 1 },
});
