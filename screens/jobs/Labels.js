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
import { PaperChoice, PrintActions } from '../../components/PrintActions.js';
import { LABELS_PER_SHEET, MOST_LABELS } from '../../constants/label.js';
import { jobsWithIds } from '../../domain/jobs/selection.js';
import { useLive } from '../../hooks/useLive.js';
import { usePrintChoices } from '../../hooks/usePrinting.js';
import { useStore, useSyncMarks } from '../../hooks/useShop.js';
import { labelWords as words } from '../../locales/labels.js';
import { jobCards } from '../../services/print/jobCard.js';
import { labelRoll, labelSheet } from '../../services/print/labels.js';
import { useQueue } from '../../stores/queueStore.js';
import { useSelection } from '../../stores/selectionStore.js';
import { LabelPreview } from './LabelPreview.js';

const LAYOUTS = { label: labelRoll, card: jobCards, sheet: labelSheet };
const MOST_PREVIEWS = 3;

const optionsOf = (names) => Object.entries(names).map(([value, label]) => ({ value, label }));

const readJobs = async (store, ids) =>
  (await jobsWithIds(store, ids)).filter(({ jobNumber }) => jobNumber);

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
  const store = useStore();
  // One job and several each remember a layout of their own.
  const which = all.length === 1 ? 'one' : 'several';
  const [{ [which]: layout, paper }, choose] = usePrintChoices({ one: 'label', several: 'sheet' });
  const markOf = useSyncMarks();
  const reachable = useQueue((queue) => queue.reachable);
  const sheets = Math.ceil(jobs.length / LABELS_PER_SHEET);
  return (
    <Screen
      title={words.title(all.length)}
      backTo="/jobs"
      footer={<PrintActions build={() => LAYOUTS[layout](jobs, paper, store)} />}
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
        onChange={(value) => choose(which, value)}
        hint={words.layoutHelp[layout](jobs.length, sheets)}
      />
      {layout !== 'label' && (
        <PaperChoice value={paper} onChange={(value) => choose('paper', value)} />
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
