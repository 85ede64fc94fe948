// The QR labels of one job or several, to print or share in any of three layouts.
import { useState } from 'react';
import { useLocalSearchParams } from 'expo-router';
import {
  ChoiceField,
  EmptyState,
  ErrorState,
  LoadingState,
  Notice,
  Screen,
  Type,
} from '../../components/kit/index.js';
import { PrintActions } from '../../components/PrintActions.js';
import { LABELS_PER_SHEET, MOST_LABELS } from '../../constants/label.js';
import { useLive } from '../../hooks/useLive.js';
import { officePaper } from '../../hooks/usePrinting.js';
import { useSyncMarks } from '../../hooks/useShop.js';
import { labelWords as words } from '../../locales/labels.js';
import { keep, readKept } from '../../services/device/deviceStorage';
import { jobCards } from '../../services/print/jobCard.js';
import { labelRoll, labelSheet } from '../../services/print/labels.js';
import { useQueue } from '../../stores/queueStore.js';
import { LabelPreview } from './LabelPreview.js';

const LAYOUTS = { label: labelRoll, card: jobCards, sheet: labelSheet };
const MOST_PREVIEWS = 3;
const KEPT = 'labels';

const optionsOf = (names) => Object.entries(names).map(([value, label]) => ({ value, label }));

async function readJobs(store, ids) {
  const jobs = await store.find('job', { id: ids });
  const wpsCodes = new Map((await store.find('wps')).map(({ id, code }) => [id, code]));
  return jobs
    .map((job) => ({ ...job, wpsCode: wpsCodes.get(job.wpsId) }))
    .sort((a, b) => a.jobNumber.localeCompare(b.jobNumber, undefined, { numeric: true }));
}

// A shop has one kind of printer, so the last choices stand, apart for one job and for several.
function usePrintChoices(count) {
  const [kept, setKept] = useState(() => ({
    one: 'label',
    several: 'sheet',
    paper: officePaper(),
    ...readKept(KEPT),
  }));
  const setter = (name) => (value) => {
    setKept({ ...kept, [name]: value });
    keep(KEPT, { ...kept, [name]: value });
  };
  const which = count === 1 ? 'one' : 'several';
  return {
    layout: kept[which],
    setLayout: setter(which),
    paper: kept.paper,
    setPaper: setter('paper'),
  };
}

function LabelsToPrint({ jobs, missing }) {
  const { layout, setLayout, paper, setPaper } = usePrintChoices(jobs.length);
  const markOf = useSyncMarks();
  const reachable = useQueue((queue) => queue.reachable);
  const sheets = Math.ceil(jobs.length / LABELS_PER_SHEET);
  return (
    <Screen
      title={words.title(jobs.length)}
      backTo="/jobs"
      footer={<PrintActions build={() => LAYOUTS[layout](jobs, paper)} />}
    >
      {jobs.length === 1 && <LabelPreview job={jobs[0]} />}
      {missing > 0 && <Notice tone="warning" message={words.missing(missing)} />}
      {!reachable && jobs.some(({ id }) => markOf(id) !== 'synced') && (
        <Notice icon="cloud-offline-outline" message={words.unsent} />
      )}
      <ChoiceField
        label={words.layout}
        options={optionsOf(words.layouts)}
        value={layout}
        onChange={setLayout}
        hint={words.layoutHelp[layout](jobs.length, sheets)}
      />
      {layout !== 'label' && (
        <ChoiceField
          label={words.paper}
          options={optionsOf(words.papers)}
          value={paper}
          onChange={setPaper}
        />
      )}
      {jobs.length > 1 &&
        jobs.slice(0, MOST_PREVIEWS).map((job) => <LabelPreview key={job.id} job={job} />)}
      {jobs.length > MOST_PREVIEWS && (
        <Type tone="muted" center>
          {words.andMore(jobs.length - MOST_PREVIEWS)}
        </Type>
      )}
    </Screen>
  );
}

export function Labels() {
  const ids = [...new Set(String(useLocalSearchParams().ids ?? '').split(','))].filter(Boolean);
  const tooMany = ids.length > MOST_LABELS;
  const live = useLive((store) => readJobs(store, tooMany ? [] : ids), ids);
  const jobs = live.loading ? undefined : live.data;
  if (jobs?.length) return <LabelsToPrint jobs={jobs} missing={ids.length - jobs.length} />;
  return (
    <Screen title={words.title(1)} backTo="/jobs">
      {live.error && <ErrorState error={live.error} onRetry={live.retry} />}
      {!live.error && !jobs && <LoadingState />}
      {jobs && (
        <EmptyState
          icon="qr-code-outline"
          title={tooMany ? words.tooMany(MOST_LABELS) : words.none}
          message={words.noneHelp}
        />
      )}
    </Screen>
  );
}
