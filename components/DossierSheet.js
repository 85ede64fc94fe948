// The sheet that makes a dossier, or a stage of one, and says how it is marked before it is printed.
import { useDossiers } from '../hooks/useDossiers.js';
import { usePrintChoices } from '../hooks/usePrinting.js';
import { useShareArrived } from '../hooks/useQueueState.js';
import { dossierWords as words } from '../locales/print.js';
import { stageNames } from '../locales/workflow.js';
import { ErrorNotice, Notice, openSheet, ProgressBar, showToast, Type } from './kit/index.js';
import { PaperChoice, PrintActions } from './PrintActions.js';

const MOST_DOSSIERS = 100;
const MOST_NAMED = 5;

function Making({ done, jobs }) {
  const arrived = useShareArrived();
  const waiting = done === undefined && arrived !== null;
  const label = waiting ? words.waiting : words.making(done ?? 0, jobs);
  return (
    <>
      <Type tone="muted" figures>
        {label}
      </Type>
      <ProgressBar label={label} fraction={waiting ? arrived : (done ?? 0) / jobs} />
    </>
  );
}

function Warnings({ dossiers, retry }) {
  const all = dossiers.flatMap(({ jobNumber, warnings }) =>
    warnings.map((warning) => ({ ...warning, jobNumber })),
  );
  return [...new Set(all.map(({ name }) => name))].map((name) => {
    const same = all.filter((warning) => warning.name === name);
    const numbers = same.slice(0, MOST_NAMED).map(({ jobNumber }) => jobNumber);
    const which = dossiers.length > 1 && words.andMore(numbers, same.length - MOST_NAMED);
    const cure = words.cures[name];
    return (
      <Notice
        key={name}
        tone="warning"
        title={words.marked(same[0].mark)}
        message={[which, cure].filter(Boolean).join('\n') || same[0].text}
        action={cure && { title: words.retry, onPress: retry }}
      />
    );
  });
}

function Ready({ made: { dossiers, printout }, gone, retry }) {
  const [{ paper }, choose] = usePrintChoices();
  const pages = dossiers.reduce((sum, dossier) => sum + dossier.pages.length, 0);
  const left = gone > 0 && <Notice tone="warning" message={words.gone(gone)} />;
  if (dossiers.length === 0) return left;
  const what = dossiers.length === 1 ? dossiers[0].jobNumber : words.jobs(dossiers.length);
  return (
    <>
      <Type tone="muted">{words.ready(what, pages)}</Type>
      {left}
      <Warnings {...{ dossiers, retry }} />
      <PaperChoice value={paper} onChange={(value) => choose('paper', value)} />
      <PrintActions build={() => printout(paper)} />
    </>
  );
}

function Dossiers({ wanted }) {
  const { done, made, error, retry } = useDossiers(wanted);
  const jobs = wanted.jobIds.length;
  if (error) return <ErrorNotice title={words.failed} error={error} onRetry={retry} />;
  if (!made) return <Making {...{ done, jobs }} />;
  return <Ready {...{ made, retry }} gone={jobs - made.dossiers.length} />;
}

/** With a `stage`, that stage alone, and with an `entryId` one of its cycles. */
export function openDossiers(jobIds, { stage, entryId } = {}) {
  if (jobIds.length > MOST_DOSSIERS)
    return showToast(words.tooMany(MOST_DOSSIERS), { tone: 'warning' });
  const wanted = { jobIds, stage, entryId };
  // Not awaited, so the button that opened it is not left busy behind the sheet.
  openSheet({
    title: stage ? stageNames[stage] : words.title,
    cancelLabel: words.close,
    render: () => <Dossiers wanted={wanted} />,
  });
}
