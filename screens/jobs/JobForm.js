// Creating and editing a job card. A new one goes straight on to its label.
import { useState } from 'react';
import { router } from 'expo-router';
import { RecordForm } from '../../components/form/RecordForm.js';
import {
  askToConfirm,
  Button,
  FieldMessage,
  goBack,
  IconDisc,
  Inline,
  Screen,
  showToast,
  Type,
} from '../../components/kit/index.js';
import { earlierJobs } from '../../domain/jobs/partHistory.js';
import { partKeyOf } from '../../domain/jobs/partKey.js';
import { isClosed } from '../../domain/status.js';
import { useLive } from '../../hooks/useLive.js';
import { jobsWords as words } from '../../locales/jobs.js';
import { labelWords } from '../../locales/labels.js';
import { partWords } from '../../locales/orders.js';
import { showDay } from '../../utils/dates.js';
import { JobLoader } from '../job/JobLoader.js';
import { jobPath, labelsPath } from '../job/paths.js';
import { supervisorsOnly } from '../setup/supervisorsOnly.js';
import { LabelPreview } from './LabelPreview.js';

export const CODE_INPUT = { autoCapitalize: 'characters', autoCorrect: false };

// What only some shops fill in comes last, so that nobody has to pass it.
const FIELDS = [
  ...['jobNumber', 'partDescription', 'material', 'customerRef', 'wpsId', 'dueDate'],
  ...['customer', 'serialNumber', 'drawing'],
];

function SeenBefore({ values, record }) {
  const partKey = partKeyOf(values);
  const { data: [last] = [], loading } = useLive(
    (store) => earlierJobs(store, { ...record, partKey }),
    [partKey],
  );
  if (!last || loading) return null;
  if (!isClosed(last)) return <FieldMessage warning={partWords.stillHere(last.jobNumber)} />;
  return <FieldMessage hint={partWords.seenBefore(last.jobNumber, showDay(last.createdAt))} />;
}

const fieldPropsFor = (record) => (name, values) => ({
  ...(['jobNumber', 'serialNumber', 'drawing'].includes(name) && CODE_INPUT),
  ...(name === 'serialNumber' && { after: <SeenBefore {...{ values, record }} /> }),
});

function Created({ job, onAnother }) {
  const lesser = { variant: 'secondary', compact: true, style: { flexGrow: 1 } };
  const footer = (
    <>
      <Inline wrap>
        <Button {...lesser} title={words.another} onPress={onAnother} />
        <Button {...lesser} title={words.openJob} onPress={() => router.replace(jobPath(job.id))} />
      </Inline>
      <Button
        icon="qr-code-outline"
        title={labelWords.show}
        onPress={() => router.replace(labelsPath([job.id]))}
      />
    </>
  );
  const centred = { alignItems: 'center', justifyContent: 'center' };
  return (
    <Screen title={words.saved} backTo="/jobs" footer={footer} contentStyle={centred}>
      <IconDisc name="checkmark" tone="success" size={56} />
      <Type role="alert" variant="heading" center>
        {words.created(job.jobNumber)}
      </Type>
      <Type tone="muted" center>
        {words.createdHelp}
      </Type>
      <LabelPreview job={job} />
    </Screen>
  );
}

export const NewJob = supervisorsOnly(function NewJobForm() {
  const [job, setJob] = useState(null);
  if (job) return <Created job={job} onAnother={() => setJob(null)} />;
  return (
    <RecordForm
      entity="job"
      title={words.newJob}
      backTo="/jobs"
      fields={FIELDS}
      fieldProps={fieldPropsFor()}
      onSaved={setJob}
    />
  );
});

async function afterEdit(job, oldNumber) {
  const showLabel = () => router.navigate(labelsPath([job.id]));
  goBack(jobPath(job.id));
  if (job.jobNumber === oldNumber) {
    showToast(words.saved, { action: { label: labelWords.show, onPress: showLabel } });
  } else if (await askToConfirm(labelWords.renumbered(oldNumber, job.jobNumber))) showLabel();
}

export const EditJob = supervisorsOnly(() => (
  <JobLoader title={words.editJob}>
    {({ job }) => (
      <RecordForm
        entity="job"
        record={job}
        title={words.editJob}
        backTo={jobPath(job.id)}
        fields={FIELDS}
        fieldProps={fieldPropsFor(job)}
        onSaved={(saved) => afterEdit(saved, job.jobNumber)}
      />
    )}
  </JobLoader>
));
