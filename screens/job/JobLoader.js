// Reads the job that the route names, and stands in for a screen until it is there.
import { useEffect, useState } from 'react';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { EmptyState, ErrorState, LoadingState, Screen } from '../../components/kit/index.js';
import { jobIdInPayload, qrPayloadOf } from '../../domain/qrPayload.js';
import { useLive } from '../../hooks/useLive.js';
import { detailWords } from '../../locales/jobDetail.js';
import { ruleWords } from '../../locales/workflow.js';
import { findJob } from '../../stores/fetching.js';

// A link can name a job that this phone has not been sent yet.
function NotOnPhone({ id }) {
  const [attempt, setAttempt] = useState(0);
  const [miss, setMiss] = useState(id ? null : { message: ruleWords.noJob });
  useEffect(() => {
    if (id) findJob({ id }).catch(setMiss);
  }, [id, attempt]);

  if (!miss) return <LoadingState />;
  const retry = () => {
    setMiss(null);
    setAttempt(attempt + 1);
  };
  if (miss.code === 'offline') return <ErrorState title={miss.message} onRetry={retry} />;
  const toJobs = { title: detailWords.toJobs, onPress: () => router.dismissTo('/jobs') };
  return <EmptyState icon="help-circle-outline" title={miss.message} action={toJobs} />;
}

/**
 * `children({ job, stages, ...more }, retry)` draws the screen; `read(store, card)` gives `more`. Where the
 * job is only a part of the screen, `jobId` names it and `Frame` stands for the Screen.
 * `first(id)` is as for useLive.
 */
export function JobLoader(props) {
  const { title = detailWords.title, read, deps = [], jobId, Frame = Screen } = props;
  const { first, children } = props;
  const params = useLocalSearchParams();
  const id = jobId ?? jobIdInPayload(qrPayloadOf(params.id));
  const { data, error, loading, retry } = useLive(
    async (store) => {
      const card = id && (await store.card({ id }));
      return card && { ...card, ...(await read?.(store, card)) };
    },
    [id, ...deps],
    { paused: !useIsFocused(), first: () => first?.(id) },
  );

  if (data && !loading) return children(data, retry);
  return (
    <Frame title={title}>
      {loading && <LoadingState />}
      {!loading && (error ? <ErrorState error={error} onRetry={retry} /> : <NotOnPhone id={id} />)}
    </Frame>
  );
}
