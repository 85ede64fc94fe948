// Where the Jobs list goes beyond the active jobs: the offer at its foot, and the reason at its head.
import { StyleSheet } from 'react-native';
import { Button, Type } from '../../components/kit/index.js';
import { jobsWords as words } from '../../locales/jobs.js';
import { filterJobs } from '../../stores/selectionStore.js';

export const offersClosed = ({ show, filters, counts, isWhole }) =>
  show === 'active' && !filters.stage && isWhole && counts.hasClosed;

export function ClosedToo({ list: { filters } }) {
  const title = filters.search ? words.searchClosed : words.showClosed;
  return (
    <Button
      compact
      variant="plain"
      icon="archive-outline"
      title={title}
      onPress={() => filterJobs({ show: 'all' })}
    />
  );
}

export function ClosedInstead({ list: { show, jobs, counts } }) {
  if (show !== 'all' || counts.total > 0 || jobs.length === 0) return null;
  return (
    <Type variant="label" tone="muted" style={styles.reason}>
      {words.onlyClosed}
    </Type>
  );
}

const styles = StyleSheet.create({
  reason: { marginHorizontal: 4, marginTop: 8 },
});
