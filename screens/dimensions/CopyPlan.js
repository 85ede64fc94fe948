// Chooses an earlier job whose plan is copied to this one.
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  askToConfirm,
  Card,
  EmptyState,
  ErrorState,
  goBack,
  LIST_PROPS,
  LoadingState,
  Row,
  Screen,
  SearchField,
} from '../../components/kit/index.js';
import { inPlanOrder } from '../../domain/dimensions/sheet.js';
import { planFeature } from '../../domain/entities/planFeature.js';
import { useLive } from '../../hooks/useLive.js';
import { planWords as words } from '../../locales/measuring.js';
import { dimensionPath } from './paths.js';
import { usePlanEdits } from './planEdits.js';
import { WithSheet } from './WithSheet.js';

// The newest jobs that match are looked through. A search reaches older ones.
const JOBS_SEARCHED = 200;

async function plannedJobs(store, search, exceptId) {
  const jobs = await store.listJobs({ search, limit: JOBS_SEARCHED });
  const features = await store.find(planFeature.name, { jobId: jobs.map(({ id }) => id) });
  return jobs
    .map((job) => ({ ...job, plan: inPlanOrder(features.filter(({ jobId }) => jobId === job.id)) }))
    .filter(({ id, plan }) => id !== exceptId && plan.length > 0);
}

function Copy({ job, header }) {
  const [search, setSearch] = useState('');
  const { data, error, retry } = useLive(
    (store) => plannedJobs(store, search, job.id),
    [search, job.id],
  );
  const { addAll, newAmong } = usePlanEdits(job.id);
  const backTo = dimensionPath(job.id, 'plan');

  async function copy({ jobNumber, plan }) {
    const lacking = await newAmong(plan);
    const sure =
      lacking.length === 0 ||
      (await askToConfirm({
        title: words.copyQuestion(lacking.length, jobNumber),
        message: lacking.map((feature) => `${feature.name}: ${feature.callout}`).join('\n'),
        confirmLabel: words.copyConfirm,
      }));
    if (sure && (await addAll(plan))) goBack(backTo);
  }

  const nothing = (
    <EmptyState icon="copy-outline" title={words.noPlans} message={words.noPlansMessage} />
  );
  return (
    <Screen {...header} backTo={backTo} scroll={false}>
      <SearchField label={words.search} value={search} onChangeText={setSearch} />
      <FlatList
        {...LIST_PROPS}
        data={data}
        renderItem={({ item }) => (
          <Card style={styles.card}>
            <Row
              title={item.jobNumber}
              detail={`${item.partDescription} · ${words.features(item.plan.length)}`}
              onPress={() => copy(item)}
            />
          </Card>
        )}
        ListEmptyComponent={
          error ? <ErrorState error={error} onRetry={retry} /> : data ? nothing : <LoadingState />
        }
      />
    </Screen>
  );
}

export const CopyPlan = () => (
  <WithSheet title={words.copyTitle} writes={planFeature} Body={Copy} />
);

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
});
