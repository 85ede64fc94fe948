// Lists jobs that have a plan, for one to be copied.
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  askToConfirm,
  Card,
  EmptyState,
  ErrorState,
  LIST_PROPS,
  LoadingState,
  Row,
  SearchField,
} from '../../components/kit/index.js';
import { plansOf } from '../../domain/jobs/plans.js';
import { useLive } from '../../hooks/useLive.js';
import { planWords as words } from '../../locales/measuring.js';

const JOBS_READ = 50;

const lineOf = ({ name, callout }) => `${name}: ${callout}`;

export const confirmPlan = (title, features, confirmLabel) =>
  askToConfirm({ title, message: features.map(lineOf).join('\n'), confirmLabel });

// Until a search, jobs with the same drawing or part come first, and like plans are listed once.
async function plannedJobs(store, search, like, exceptId) {
  const isSearch = Boolean(search.trim());
  const searches = isSearch
    ? [search]
    : [...[like.drawing, like.partDescription].filter(Boolean), ''];
  const lists = searches.map((each) =>
    store.listJobs({ search: each, planned: true, limit: JOBS_READ }),
  );
  const jobs = (await Promise.all(lists)).flat().filter(({ id }) => id !== exceptId);
  const plans = await plansOf(store, jobs);
  const isSame = (job, name) => Number(Boolean(like[name]) && job[name] === like[name]);
  const likeness = (job) => 2 * isSame(job, 'drawing') + isSame(job, 'partDescription');
  if (!isSearch) jobs.sort((a, b) => likeness(b) - likeness(a));
  const listed = new Map();
  for (const job of jobs) {
    const plan = plans.get(job.id);
    const key = isSearch ? job.id : [job.partDescription, job.drawing, ...plan.map(lineOf)].join();
    if (!listed.has(key)) listed.set(key, { ...job, plan });
  }
  return [...listed.values()];
}

/** For a Screen that does not scroll. `like` is the job that needs a plan. */
export function PlanChooser({ like, exceptId, above, onChoose }) {
  const [search, setSearch] = useState('');
  const { data, error, retry } = useLive(
    (store) => plannedJobs(store, search, like, exceptId),
    [search, like.id],
  );
  const nothing = (
    <EmptyState icon="copy-outline" title={words.noPlans} message={words.noPlansMessage} />
  );
  const detailOf = ({ partDescription, drawing, plan }) =>
    [partDescription, drawing, words.features(plan.length)].filter(Boolean).join(' · ');
  return (
    <>
      <SearchField label={words.search} value={search} onChangeText={setSearch} />
      <FlatList
        {...LIST_PROPS}
        data={data}
        ListHeaderComponent={search ? null : above}
        renderItem={({ item }) => (
          <Card style={styles.card}>
            <Row title={item.jobNumber} detail={detailOf(item)} onPress={() => onChoose(item)} />
          </Card>
        )}
        ListEmptyComponent={
          error ? <ErrorState error={error} onRetry={retry} /> : data ? nothing : <LoadingState />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
});
