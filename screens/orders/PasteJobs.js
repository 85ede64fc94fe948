// An order list pasted from a spreadsheet, set against the shop's cards before any is made.
import { useMemo, useState } from 'react';
import {
  Button,
  ChoiceField,
  ErrorNotice,
  FieldMessage,
  IconButton,
  Inline,
  LoadingScreen,
  Notice,
  Screen,
  showToast,
} from '../../components/kit/index.js';
import { ColumnStep } from '../../components/paste/ColumnStep.js';
import { PasteBox } from '../../components/paste/PasteBox.js';
import { tried, useColumnStep } from '../../components/paste/useColumnStep.js';
import { job as jobCard } from '../../domain/entities/job.js';
import { jobPaste } from '../../domain/jobs/jobRows.js';
import { compareList, creating, updating } from '../../domain/jobs/listChanges.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useKeptState } from '../../hooks/useKeptState.js';
import { useLive } from '../../hooks/useLive.js';
import { useLongSave } from '../../hooks/useLongSave.js';
import { useAllArrived } from '../../hooks/useQueueState.js';
import { useRecordDraft } from '../../hooks/useRecordDraft.js';
import { listWords as words } from '../../locales/orders.js';
import { pasteQuestions, pasteWords } from '../../locales/paste.js';
import { dayOf } from '../../utils/dates.js';
import { shopNow } from '../../utils/shopClock.js';
import { supervisorsOnly } from '../setup/supervisorsOnly.js';
import { ListPreview } from './ListPreview.js';
import { showSelected } from './paths.js';
import { SaveProgress } from './SaveProgress.js';

const HEADER = { title: words.title, backTo: '/jobs' };
const NOTHING = { fresh: [], same: [], differing: [], problems: [] };

function useRows({ layout, choices: { dateOrder, lastDateOrder }, error }) {
  const read = useMemo(() => {
    const options = { dateOrder, lastDateOrder, today: dayOf(shopNow()) };
    return tried(() => layout && jobPaste.read(layout, options));
  }, [layout, dateOrder, lastDateOrder]);
  return { ...read.value, error: read.error ?? error };
}

function Question({ error, step: { choices, choose } }) {
  const answer = (title, role) => (
    <Button
      compact
      variant="secondary"
      title={title}
      onPress={() => choose({ columns: { ...choices.columns, [error.at]: role } })}
      style={{ flexGrow: 1 }}
    />
  );
  return (
    <>
      <Notice tone="warning" message={error.message} />
      {error.at !== undefined && (
        <Inline wrap>
          {answer(words.areDue, 'dueDate')}
          {answer(words.areNotDue, null)}
        </Inline>
      )}
    </>
  );
}

function Paste({ draft }) {
  const [{ text, chosen }, change] = useKeptState(draft, { text: '' });
  const step = useColumnStep(jobPaste, text, chosen, (kept) => change({ chosen: kept }));
  const { rows, dateOrder, error } = useRows(step);
  const { attempt, busy, error: failure } = useAttempt();
  const { share, save } = useLongSave();
  const { choices } = step;
  const reading = [text, choices, Boolean(rows)];
  const compared = useLive((store) => rows && compareList(store, rows), reading, {
    paused: Boolean(busy),
  });
  const list = (!compared.loading && compared.data) || NOTHING;
  // Leave to update holds for the rows that were on the screen, and no others.
  const [updatesFor, setUpdatesFor] = useState(null);
  const updates = updatesFor === rows ? list.differing : [];
  const allArrived = useAllArrived();
  // A date order is an answer about one list.
  const setText = (typed) =>
    change({ text: typed, chosen: chosen && { ...chosen, dateOrder: undefined } });

  async function saveList() {
    const saved = await save([...creating(list.fresh), ...updating(updates)], draft.key);
    const answered = choices.dateOrder ?? choices.lastDateOrder;
    step.remember({ lastDateOrder: answered && (dateOrder ?? answered) });
    // An old job among the new ones would be given their plan unseen.
    showSelected(saved.slice(0, list.fresh.length || undefined).map(({ id }) => id));
    const tone = list.problems.length > 0 ? 'warning' : 'success';
    showToast(words.saved(list.fresh.length, updates.length, list.problems.length), { tone });
  }

  const known = [...list.same, ...list.differing].map(({ card }) => card.id);
  const count = list.fresh.length + updates.length;
  const main =
    count === 0 && known.length > 0
      ? { title: words.select(known.length), onPress: () => (draft.drop(), showSelected(known)) }
      : {
          title: words.save(list.fresh.length, updates.length),
          disabled: count === 0,
          onPress: () => attempt('save', saveList),
        };
  const leftOut = list.problems.length > 0 && words.leftOut(list.problems.length);
  const footer = (
    <>
      <SaveProgress share={share} />
      <FieldMessage error={failure?.message} warning={leftOut} />
      <Button busy={Boolean(busy)} {...main} />
    </>
  );
  const clear = text ? (
    <IconButton icon="trash-outline" label={pasteWords.clear} onPress={() => setText('')} />
  ) : null;
  return (
    <Screen {...HEADER} actions={clear} footer={footer}>
      <PasteBox label={words.rows} hint={words.help} {...{ text, setText, error }} />
      {error?.needs && <Question {...{ error, step }} />}
      {(dateOrder || error?.needs === 'dateOrder') && (
        <ChoiceField
          {...pasteQuestions.dateOrder}
          value={dateOrder}
          onChange={(value) => step.choose({ dateOrder: value })}
        />
      )}
      <ColumnStep step={step} roles={jobCard.fields} />
      {compared.error && <ErrorNotice error={compared.error} onRetry={compared.retry} />}
      {!allArrived && list.fresh.length > 0 && <Notice tone="warning" message={words.notAllHere} />}
      <ListPreview
        list={list}
        updating={updates.length > 0}
        onUpdating={(wanted) => setUpdatesFor(wanted ? rows : null)}
      />
    </Screen>
  );
}

export const PasteJobs = supervisorsOnly(function KeptPaste() {
  const draft = useRecordDraft('jobPaste');
  return draft.found === undefined ? <LoadingScreen {...HEADER} /> : <Paste draft={draft} />;
});
