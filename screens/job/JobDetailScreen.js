// The screen that a scan opens.
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { router, useIsFocused } from 'expo-router';
import { dequal } from 'dequal/lite';
import { openDossiers } from '../../components/DossierSheet.js';
import {
  askToConfirm,
  Button,
  ErrorNotice,
  ErrorState,
  goBack,
  Group,
  IconButton,
  Inline,
  Row,
  Screen,
  SectionTitle,
  Type,
} from '../../components/kit/index.js';
import { ENTRY_ENTITIES } from '../../domain/entities/index.js';
import { nextStep } from '../../domain/nextStep.js';
import { SUPERVISORS } from '../../domain/roles.js';
import { isWaiting } from '../../domain/rules/readyMark.js';
import { isClosed, planMove } from '../../domain/status.js';
import { useLive } from '../../hooks/useLive.js';
import { useJobVisit } from '../../hooks/useRecentJobs.js';
import { usePeople, useStore, useUser } from '../../hooks/useShop.js';
import { inspectionWords } from '../../locales/inspection.js';
import { detailWords, logWords } from '../../locales/jobDetail.js';
import { copyWords } from '../../locales/orders.js';
import { dossierWords } from '../../locales/print.js';
import { Checklist } from '../stage/plain/Checklist.js';
import { MoveButton } from '../stage/plain/dispatch.js';
import { PartHistory } from '../orders/PartHistory.js';
import { copyPath } from '../orders/paths.js';
import { partOf } from '../stage/registry.js';
import { attempt } from './attempt.js';
import { JobLoader } from './JobLoader.js';
import { LogEvent, readLog } from './JobLog.js';
import { JobSummary } from './JobSummary.js';
import { jobPath, labelsPath, stagePath } from './paths.js';
import { readDetail, takeRead } from './readDetail.js';
import { changeStatus } from './statusActions.js';
import { Timeline } from './Timeline.js';

const RECENT_EVENTS = 4;

function CarryOn({ job, stages, step: { stage: name, waitsFor } }) {
  const store = useStore();
  const user = useUser();
  const stage = stages[name];
  const inspecting = isWaiting(job, stage);
  const go = async () => {
    const direct =
      !waitsFor && !inspecting && (await partOf(name).carryOn?.(store, { job, stage, user }));
    router.navigate(direct || stagePath(job.id, name));
  };
  if (!waitsFor) {
    const words = stage.state === 'pending' ? detailWords.start : detailWords.carryOn;
    return (
      <Button
        title={(inspecting ? inspectionWords.inspect : words)(name)}
        onPress={go}
        style={styles.large}
      />
    );
  }
  return (
    <>
      <Type variant="note" tone="muted" center>
        {detailWords.waitingFor(waitsFor)}
      </Type>
      <Button title={detailWords.view(name)} variant="secondary" onPress={go} />
    </>
  );
}

function RecentLog({ job }) {
  const paused = !useIsFocused();
  const nameOf = usePeople();
  const read = (store) => readLog(store, job.id, RECENT_EVENTS);
  const { data, error, retry } = useLive(read, [job.id], { paused });
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!data?.total) return null;
  const showAll = () => router.navigate(`${jobPath(job.id)}/history`);
  return (
    <Group title={logWords.title}>
      {data.events.map((event) => (
        <LogEvent key={event.id} {...{ event, nameOf }} />
      ))}
      {data.total > RECENT_EVENTS && <Row title={logWords.all(data.total)} onPress={showAll} />}
    </Group>
  );
}

async function hasNoEntries(store, jobId) {
  const counts = ENTRY_ENTITIES.map(({ name }) => store.count(name, { jobId }));
  return (await Promise.all(counts)).every((count) => count === 0);
}

function DeleteJob({ job, onGone }) {
  const { data: empty } = useLive((store) => hasNoEntries(store, job.id), [job.id]);
  async function remove() {
    const sure = await askToConfirm({
      title: detailWords.removeTitle(job.jobNumber),
      message: detailWords.removeHelp,
      confirmLabel: detailWords.remove,
      danger: true,
    });
    const payload = { id: job.id, version: job.version };
    const change = { entity: 'job', op: 'delete', payload, seen: job };
    if (sure && (await attempt([change], detailWords.removed(job.jobNumber)))) onGone();
  }
  if (!empty) return null;
  return (
    <Button title={detailWords.remove} icon="trash-outline" variant="danger" onPress={remove} />
  );
}

function Foot({ job, supervisor, onGone }) {
  return (
    <>
      <PartHistory job={job} />
      <RecentLog job={job} />
      {supervisor && (
        <Button
          title={copyWords.title}
          icon="copy-outline"
          variant="secondary"
          onPress={() => router.navigate(copyPath(job.id))}
        />
      )}
      {supervisor && job.status === 'open' && <DeleteJob {...{ job, onGone }} />}
    </>
  );
}

const toJobs = () => goBack('/jobs');

// A read gives new objects, which mostly hold the same values.
const JobDetail = memo(function JobDetail(props) {
  const { job, stages, wpsCode, standing, summaries, unread, dispatch } = props;
  const { retry, Frame = Screen, onGone = toJobs } = props;
  const store = useStore();
  const user = useUser();
  const supervisor = SUPERVISORS.includes(user.role);
  const step = nextStep(user, job, stages);
  const chip = { compact: true, variant: 'secondary', style: styles.chip };

  useJobVisit(job.id);

  const edit = supervisor && !isClosed(job) && (
    <IconButton
      icon="create-outline"
      label={detailWords.edit}
      onPress={() => router.navigate(`${jobPath(job.id)}/edit`)}
    />
  );
  // Once the part has gone, its paperwork is all that is left to do.
  const dossier = { icon: 'document-text-outline', onPress: () => openDossiers([job.id]) };
  const gone = job.status === 'dispatched';
  const actions = !gone && (
    <>
      <IconButton {...dossier} label={dossierWords.title} />
      {edit}
    </>
  );
  const footer = gone ? (
    <Button {...dossier} title={dossierWords.title} />
  ) : dispatch ? (
    <MoveButton job={job} move={planMove({ job, stages, ...dispatch }, 'dispatched')} />
  ) : (
    step && <CarryOn {...{ job, stages, step }} />
  );
  return (
    <Frame title={detailWords.title} actions={actions} footer={footer}>
      <JobSummary {...{ job, wpsCode, standing }} />
      {dispatch && (
        <Checklist
          mayChange
          job={job}
          stage={stages.dispatch}
          checklist={dispatch.checklists[0]}
          templates={dispatch.templates}
        />
      )}
      {(supervisor || !isClosed(job)) && (
        <Inline wrap>
          {!isClosed(job) && (
            <Button
              {...chip}
              icon="swap-horizontal"
              title={detailWords.changeStatus}
              onPress={() => changeStatus(store, user, job)}
            />
          )}
          {supervisor && (
            <Button
              {...chip}
              icon="qr-code-outline"
              title={detailWords.label}
              onPress={() => router.navigate(labelsPath([job.id]))}
            />
          )}
        </Inline>
      )}
      <SectionTitle>{detailWords.stages}</SectionTitle>
      {unread && <ErrorNotice title={detailWords.summariesUnread} error={unread} onRetry={retry} />}
      <Timeline {...{ job, stages, summaries, standing }} />
      <Foot {...{ job, supervisor, onGone }} />
    </Frame>
  );
}, dequal);

/** The Jobs table's pane gives all three. A whole screen needs none. */
export function JobDetailScreen({ jobId, Frame, onGone }) {
  const user = useUser();
  const read = (store, card) => readDetail(store, card, user);
  return (
    <JobLoader {...{ jobId, Frame, read }} first={takeRead} deps={[user.role]}>
      {(detail, retry) => <JobDetail {...detail} {...{ retry, Frame, onGone }} />}
    </JobLoader>
  );
}

const styles = StyleSheet.create({
  large: { minHeight: 60 },
  chip: { flexGrow: 1, paddingHorizontal: 10 },
});
