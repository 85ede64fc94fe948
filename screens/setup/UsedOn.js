// Setup > Used on: the jobs that one batch, gauge or other record touched, as a recall needs them.
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { byName } from '../../components/form/showValue.js';
import { StatusBadge } from '../../components/job/StatusBadge.js';
import {
  Button,
  Card,
  ChoiceField,
  DayField,
  EmptyState,
  ErrorNotice,
  ErrorState,
  Inline,
  LIST_PROPS,
  LoadingState,
  Notice,
  Screen,
  SectionTitle,
  showToast,
  Type,
} from '../../components/kit/index.js';
import { GAP } from '../../constants/measures.js';
import { entityNamed } from '../../domain/entities/index.js';
import { isClosed } from '../../domain/status.js';
import { titleOf } from '../../domain/title.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useLive } from '../../hooks/useLive.js';
import { useAllArrived, useOutOfReach } from '../../hooks/useQueueState.js';
import { useStore } from '../../hooks/useShop.js';
import { kitWords } from '../../locales/kit.js';
import { setupWords } from '../../locales/setup.js';
import { usedOnWords as words } from '../../locales/traceability.js';
import { isTraced } from '../../services/store/usedOn.js';
import { useQueue } from '../../stores/queueStore.js';
import { showDay, showInstant } from '../../utils/dates.js';
import { jobPath } from '../job/paths.js';
import { showSelected } from '../orders/paths.js';
import { SETUP_LISTS } from './lists.js';

const PAGE = 100;
const KINDS = [
  ...SETUP_LISTS.filter(({ entity }) => isTraced(entity)).map(({ entity, icon }) => ({
    value: entity,
    label: entityNamed(entity).label,
    icon,
  })),
  { value: 'penetrant', label: words.penetrant, icon: 'color-fill-outline' },
];

async function readChoices(store, kind) {
  if (kind === 'penetrant') {
    return (await store.penetrantBatches()).map(({ title }) => ({ value: title, label: title }));
  }
  return (await store.find(kind)).sort(byName).map((record) => ({
    value: record.id,
    label: titleOf(record),
    detail: record.active ? (record.serial ?? record.qualificationCode) : setupWords.retired,
  }));
}

function Which({ kind, ...field }) {
  const { data, loading } = useLive((store) => readChoices(store, kind.value), [kind.value]);
  const emptyMessage = !useAllArrived() || loading ? kitWords.loading : undefined;
  const options = (!loading && data) || [];
  return <ChoiceField sheet label={kind.label} {...{ options, emptyMessage }} {...field} />;
}

// A recall that misses a job is worse than none, so a doubt about the list comes before it.
function Doubt() {
  const lastSyncAt = useQueue((queue) => queue.lastSyncAt);
  const outOfReach = useOutOfReach();
  if (!useAllArrived()) {
    return <Notice tone="warning" title={words.partial} message={words.partialHelp} />;
  }
  const message = words.staleHelp(showInstant(lastSyncAt));
  return outOfReach && <Notice tone="warning" title={words.stale} message={message} />;
}

const JobCard = ({ job }) => (
  <Card onPress={() => router.push(jobPath(job.id))} style={styles.card}>
    <Inline wrap spread>
      <Type variant="header" style={styles.shrink}>
        {job.jobNumber}
      </Type>
      <StatusBadge status={job.status} />
    </Inline>
    <Type>{[job.partDescription, job.serialNumber, job.customer].filter(Boolean).join(' · ')}</Type>
    <Type variant="note" tone="muted">
      {words.span(showDay(job.first), showDay(job.last))}
    </Type>
  </Card>
);

const isOpen = (job) => !isClosed(job);

// A recall's next step is to hold whatever has not left the shop.
function SelectOpen({ found: { asked, total } }) {
  const store = useStore();
  const { attempt, busy, error } = useAttempt();
  async function select() {
    const { jobs } = await store.usedOn({ ...asked, limit: total });
    const open = jobs.filter(isOpen).map(({ id }) => id);
    if (open.length > 0) showSelected(open);
    else showToast(words.allClosed, { tone: 'neutral' });
  }
  return (
    <>
      {error && <ErrorNotice error={error} />}
      <Button
        variant="secondary"
        title={words.select}
        busy={Boolean(busy)}
        onPress={() => attempt('select', select)}
      />
    </>
  );
}

export function UsedOn() {
  const params = useLocalSearchParams();
  const [asked, setAsked] = useState({ kind: params.kind, id: params.id, from: '', to: '' });
  const [limit, setLimit] = useState(PAGE);
  const { id, from, to } = asked;
  const kind = KINDS.find(({ value }) => value === asked.kind);
  const isReversed = Boolean(from && to && to < from);
  const isReady = Boolean(kind && id) && !isReversed;
  // Read once, since it may take a moment and every save would start it again.
  const { data, error, retry } = useLive(
    async (store) => ({ asked, ...(await store.usedOn({ ...asked, limit })) }),
    [asked, limit, useAllArrived(), useOutOfReach()],
    { still: true, paused: !useIsFocused() || !isReady },
  );
  const found = isReady && data?.asked === asked ? data : null;
  const ask = (values) => {
    setAsked({ ...asked, ...values });
    setLimit(PAGE);
  };

  const question = (
    <View style={styles.question}>
      <ChoiceField
        sheet
        label={words.kind}
        options={KINDS}
        value={asked.kind}
        onChange={(value) => value !== asked.kind && ask({ kind: value, id: null })}
      />
      {kind && <Which kind={kind} value={id} onChange={(value) => ask({ id: value })} />}
      <DayField optional label={words.from} value={from} onChange={(day) => ask({ from: day })} />
      <DayField
        optional
        label={words.to}
        value={to}
        error={isReversed ? words.reversed : undefined}
        onChange={(day) => ask({ to: day })}
      />
      {isReady && <Doubt />}
      {(found?.total > limit || found?.jobs.some(isOpen)) && <SelectOpen found={found} />}
      {found?.total > 0 && <SectionTitle>{words.count(found.total)}</SectionTitle>}
    </View>
  );

  let nothing = (
    <EmptyState icon="search" title={words.none} message={words.noneHelp(from || to)} />
  );
  if (isReversed) nothing = null;
  else if (!isReady)
    nothing = <EmptyState icon="search" title={words.choose} message={words.chooseHelp} />;
  else if (error) nothing = <ErrorState error={error} onRetry={retry} />;
  else if (!found) nothing = <LoadingState />;
  const more = found?.total > limit && (
    <Button variant="secondary" title={words.more} onPress={() => setLimit(limit * 5)} />
  );

  return (
    <Screen title={words.title} backTo="/setup" scroll={false}>
      <FlatList
        {...LIST_PROPS}
        data={found?.jobs}
        renderItem={({ item }) => <JobCard job={item} />}
        ListHeaderComponent={question}
        ListEmptyComponent={nothing}
        ListFooterComponent={more || null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { gap: GAP },
  card: { gap: 4 },
  shrink: { flexShrink: 1 },
});
