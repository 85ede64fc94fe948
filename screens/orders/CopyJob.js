// Makes one copy of a job card or many, with its plan and WPS.
import { useState } from 'react';
import { router } from 'expo-router';
import { FormScreen } from '../../components/form/FormScreen.js';
import { useEntityForm } from '../../components/form/useEntityForm.js';
import { Notice, showToast } from '../../components/kit/index.js';
import { formValues } from '../../domain/forms.js';
import { copying, countedOn, freeNumbers, jobCopies } from '../../domain/jobs/copies.js';
import { plansOf } from '../../domain/jobs/plans.js';
import { useLive } from '../../hooks/useLive.js';
import { useLongSave } from '../../hooks/useLongSave.js';
import { useStore } from '../../hooks/useShop.js';
import { labelWords } from '../../locales/labels.js';
import { copyWords as words, listWords } from '../../locales/orders.js';
import { newId } from '../../stores/saving.js';
import { dayOf } from '../../utils/dates.js';
import { shopNow } from '../../utils/shopClock.js';
import { JobLoader } from '../job/JobLoader.js';
import { jobPath, labelsPath } from '../job/paths.js';
import { CODE_INPUT } from '../jobs/JobForm.js';
import { supervisorsOnly } from '../setup/supervisorsOnly.js';
import { showSelected } from './paths.js';
import { SaveProgress } from './SaveProgress.js';

const FIELDS = ['count', 'jobNumber', 'serialNumber', 'customerRef', 'dueDate'];
const FIRST_OF_MANY = { jobNumber: words.firstNumber, serialNumber: words.firstSerial };

const fieldProps = (name, { count }) =>
  name in FIRST_OF_MANY
    ? { ...CODE_INPUT, ...(count > 1 && { label: FIRST_OF_MANY[name] }) }
    : { selectTextOnFocus: name === 'count' || undefined };

async function readSource(store, { job }) {
  const [[nextNumber], plans] = await Promise.all([
    freeNumbers(store, countedOn(job.jobNumber, 1), 1),
    plansOf(store, [job]),
  ]);
  return {
    nextNumber,
    plan: plans.get(job.id),
    wps: job.wpsId && (await store.get('wps', job.wpsId)),
  };
}

// The typed number is kept even if it is in use, so that the save says so.
const numbersFor = async (store, { jobNumber, count }) => [
  jobNumber,
  ...(await freeNumbers(store, countedOn(jobNumber, 1), count - 1)),
];

function Outcome({ source: { job, plan, wps }, values, paused }) {
  const { jobNumber, count, serialNumber } = values;
  const { data: numbers } = useLive(
    (store) => jobNumber && count && numbersFor(store, values),
    [jobNumber, count],
    { paused },
  );
  if (!numbers) return null;
  const [first, last, steps] = [numbers[0], numbers.at(-1), numbers.length - 1];
  const lines = [
    words.takes(job.partDescription, plan.length, wps?.active && wps.code),
    serialNumber && words.serials(words.span(serialNumber, countedOn(serialNumber, steps))),
    last !== countedOn(first, steps) && words.passedOver,
    wps && !wps.active && words.retiredWps(wps.code),
  ];
  const message = lines.filter(Boolean).join('\n');
  return <Notice icon="copy-outline" title={words.span(first, last)} message={message} />;
}

function Copies(source) {
  const { job, nextNumber } = source;
  const store = useStore();
  const { share, save } = useLongSave();
  const [start] = useState(() => {
    const dueDate = job.dueDate >= dayOf(shopNow()) ? job.dueDate : null;
    const { customerRef } = job;
    return formValues(jobCopies, { count: 1, jobNumber: nextNumber, customerRef, dueDate });
  });

  async function onSubmit(values) {
    const changes = copying(source, await numbersFor(store, values), values, newId);
    await save(changes);
    const ids = changes.filter(({ entity }) => entity === 'job').map(({ payload }) => payload.id);
    const action = { label: labelWords.show, onPress: () => router.navigate(labelsPath(ids)) };
    if (ids.length > 1) showSelected(ids);
    else router.replace(jobPath(ids[0]));
    showToast(listWords.saved(ids.length), ids.length > 1 ? {} : { action });
  }

  const state = useEntityForm({ entity: jobCopies, start, onSubmit });
  return (
    <FormScreen
      {...{ state, fieldProps }}
      title={words.title}
      subtitle={job.jobNumber}
      backTo={jobPath(job.id)}
      fields={FIELDS}
      submitLabel={words.create(state.values.count ?? 1)}
      alert={share === null ? undefined : <SaveProgress share={share} />}
      above={<Outcome source={source} values={state.values} paused={state.busy} />}
    />
  );
}

export const CopyJob = supervisorsOnly(() => (
  <JobLoader title={words.title} read={readSource}>
    {(source) => <Copies {...source} />}
  </JobLoader>
));
