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
import { jobsWithIds } from '../../domain/jobs/selection.js';
import { useLive } from '../../hooks/useLive.js';
import { officePaper } from '../../hooks/usePrinting.js';
import { useSyncMarks } from '../../hooks/useShop.js';
import { labelWords as words } from '../../locales/labels.js';
import { keep, readKept } from '../../services/device/deviceStorage';
import { jobCards } from '../../services/print/jobCard.js';
import { labelRoll, labelSheet } from '../../services/print/labels.js';
import { useQueue } from '../../stores/queueStore.js';
import { useSelection } from '../../stores/selectionStore.js';
import { LabelPreview } from './LabelPreview.js';

const LAYOUTS = { label: labelRoll, card: jobCards, sheet: labelSheet };
const MOST_PREVIEWS = 3;
const KEPT = 'labels';

const optionsOf = (names) => Object.entries(names).map(([value, label]) => ({ value, label }));

async function readJobs(store, ids) {
  const jobs = await jobsWithIds(store, ids);
  const wpsCodes = new Map((await store.find('wps')).map(({ id, code }) => [id, code]));
  return jobs
    .filter(({ jobNumber }) => jobNumber)
    .map((job) => ({ ...job, wpsCode: wpsCodes.get(job.wpsId) }));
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

// A phone cannot lay out thousands of pages at once.
function lotsOf(jobs) {
  return Array.from({ length: Math.ceil(jobs.length / MOST_LABELS) }, (_, value) => {
    const lot = jobs.slice(value * MOST_LABELS, (value + 1) * MOST_LABELS);
    return { value, jobs: lot, label: words.lotOf(lot[0].jobNumber, lot.at(-1).jobNumber) };
  });
}

function LabelsToPrint({ all, missing }) {
  const [lot, setLot] = useState(0);
  const lots = lotsOf(all);
  const { jobs } = lots[lot] ?? lots[0];
  const { layout, setLayout, paper, setPaper } = usePrintChoices(all.length);
  const markOf = useSyncMarks();
  const reachable = useQueue((queue) => queue.reachable);
  const sheets = Math.ceil(jobs.length / LABELS_PER_SHEET);
  return (
    <Screen
      title={words.title(all.length)}
      backTo="/jobs"
      footer={<PrintActions build={() => LAYOUTS[layout](jobs, paper)} />}
    >
      {jobs.length === 1 && <LabelPreview job={jobs[0]} />}
      {missing > 0 && <Notice tone="warning" message={words.missing(missing)} />}
      {!reachable && jobs.some(({ id }) => markOf(id) !== 'synced') && (
        <Notice icon="cloud-offline-outline" message={words.unsent} />
      )}
      {lots.length > 1 && (
        <ChoiceField
          sheet
          label={words.lot}
          options={lots}
          value={lot}
          onChange={setLot}
          hint={words.lotHelp(MOST_LABELS)}
        />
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

/** Of the jobs that the address names, or else of the selected ones. */
export function Labels() {
  const selected = useSelection().ids ?? [];
  const named = useLocalSearchParams().ids;
  const ids = [...new Set(named ? String(named).split(',') : selected)].filter(Boolean);
  const live = useLive((store) => readJobs(store, ids), ids);
  const jobs = live.loading ? undefined : live.data;
  if (jobs?.length) return <LabelsToPrint all={jobs} missing={ids.length - jobs.length} />;
  return (
    <Screen title={words.title(1)} backTo="/jobs">
      {live.error && <ErrorState error={live.error} onRetry={live.retry} />}
      {!live.error && !jobs && <LoadingState />}
      {jobs && <EmptyState icon="qr-code-outline" title={words.none} message={words.noneHelp} />}
    </Screen>
  );
}
