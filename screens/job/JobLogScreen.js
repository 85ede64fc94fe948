// A job's whole history, read a page further as it is scrolled.
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  Card,
  EmptyState,
  ErrorState,
  LIST_PROPS,
  LoadingState,
  Screen,
} from '../../components/kit/index.js';
import { useLive } from '../../hooks/useLive.js';
import { usePeople } from '../../hooks/useShop.js';
import { logWords } from '../../locales/jobDetail.js';
import { JobLoader } from './JobLoader.js';
import { LogEvent, readLog } from './JobLog.js';
import { jobPath } from './paths.js';

const PAGE = 50;

function WholeLog({ job }) {
  const nameOf = usePeople();
  const [most, setMost] = useState(PAGE);
  const { data, error, retry } = useLive((store) => readLog(store, job.id, most), [job.id, most]);

  let nothing = (
    <EmptyState icon="time-outline" title={logWords.empty} message={logWords.emptyHelp} />
  );
  if (error) nothing = <ErrorState error={error} onRetry={retry} />;
  else if (!data) nothing = <LoadingState />;

  return (
    <Screen title={logWords.title} subtitle={job.jobNumber} backTo={jobPath(job.id)} scroll={false}>
      <FlatList
        {...LIST_PROPS}
        tabIndex={0}
        role="region"
        aria-label={logWords.title}
        data={data?.events}
        extraData={nameOf}
        keyExtractor={(event) => event.id}
        renderItem={({ item }) => (
          <Card style={styles.card}>
            <LogEvent event={item} nameOf={nameOf} />
          </Card>
        )}
        onEndReached={() => data && data.total > most && setMost(data.events.length + PAGE)}
        ListEmptyComponent={nothing}
      />
    </Screen>
  );
}

export const JobLogScreen = () => (
  <JobLoader title={logWords.title}>{({ job }) => <WholeLog job={job} />}</JobLoader>
);

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
