// Takes text pasted from a recorder's export, and asks whatever is needed to read it.
import { useMemo } from 'react';
import {
  Button,
  ChoiceField,
  DayField,
  Group,
  LoadingScreen,
  Notice,
  Row,
  Screen,
  TextField,
} from '../../components/kit/index.js';
import { ColumnStep } from '../../components/paste/ColumnStep.js';
import { pasteInto } from '../../components/paste/pasteInto.js';
import { tried, useColumnStep } from '../../components/paste/useColumnStep.js';
import { isOffThePart } from '../../domain/heat/log/channelKinds.js';
import { logPaste } from '../../domain/heat/recorderLog.js';
import { useKeptState } from '../../hooks/useKeptState.js';
import { useRecordDraft } from '../../hooks/useRecordDraft.js';
import { heatWords as words } from '../../locales/heat.js';
import { pasteQuestions, pasteWords } from '../../locales/paste.js';
import { logQuestions, logRoles } from '../../locales/recorderLog.js';
import { dayOf, showInstant, showWhen } from '../../utils/dates.js';
import { askForTime } from './askForTime.js';
import { CycleLoader } from './CycleLoader.js';
import { LogPreview } from './LogPreview.js';

// A text field that holds a whole log would freeze the screen.
const MOST_SHOWN = 4000;

const QUESTIONS = { ...pasteQuestions, ...logQuestions };

/** Gives the reader only the answers that it asks for, and notes which those were. */
function readLog(layout, answers, asked = []) {
  const options = Object.fromEntries(asked.map((name) => [name, answers[name]]));
  const read = () => layout && logPaste.read(layout, { ...options, nearDate: answers.startDate });
  const { value: log, error } = tried(read);
  const needs = error?.needs === 'columns' ? null : error?.needs;
  if (needs && !asked.includes(needs)) return readLog(layout, answers, [...asked, needs]);
  return { asked, log, error, needs };
}

const asLikely = (column) =>
  column.role === 'reading' && !column.chosen && isOffThePart(column.heading)
    ? { ...column, role: null }
    : column;

function Paste({ cycle, draft, choiceDraft }) {
  const unanswered = { startDate: dayOf(cycle.load.startAt) };
  const [{ text, answers: given }, change] = useKeptState(draft, { text: '', answers: unanswered });
  // The preview's choices are kept apart, so that a tick does not write the whole log again.
  const [{ choices, chosen }, choose] = useKeptState(choiceDraft, { choices: {} });
  const step = useColumnStep(logPaste, text, chosen, (kept) => choose({ chosen: kept }));
  const { layout } = step;
  const usual = step.choices.answers;
  const answers = useMemo(() => ({ ...usual, ...given }), [usual, given]);
  const {
    log,
    error = step.error,
    needs,
    asked,
  } = useMemo(() => readLog(layout, answers), [layout, answers]);

  // What was answered about one log says nothing of the next.
  function setText(typed) {
    choose({ choices: {}, chosen: typed ? chosen : null });
    change({ text: typed, answers: unanswered });
  }
  function setAnswer(name, value) {
    choose({ choices: { ...choices, span: undefined } });
    change({ answers: { ...given, [name]: value } });
  }
  const answer = (name) => ({
    label: words[name],
    ...QUESTIONS[name],
    value: answers[name],
    onChange: (value) => setAnswer(name, value),
    warning: needs === name ? error.message.replace(` (${name})`, '') : undefined,
  });
  async function askForStart() {
    const at = answers.startAt ?? cycle.load.startAt;
    const question = { title: words.setStart, message: words.startHelp, label: words.startAt };
    const chosen = await askForTime({ ...question, at });
    if (chosen) setAnswer('startAt', chosen);
  }
  const clear = { title: words.clear, onPress: () => setText('') };
  const top = (
    <>
      {log && (
        <Notice
          icon="document-text-outline"
          title={words.pasted(
            log.times.length,
            showInstant(log.times[0]),
            showInstant(log.times.at(-1)),
          )}
          action={clear}
        />
      )}
      {needs && <Notice icon="document-text-outline" title={words.logPasted} action={clear} />}
      {error && !needs && <Notice tone="danger" message={error.message} action={clear} />}
      {asked
        .filter((name) => QUESTIONS[name])
        .map((name) => (
          <ChoiceField key={name} {...answer(name)} />
        ))}
      {asked.includes('startDate') && <DayField {...answer('startDate')} />}
      {asked.includes('startAt') && answers.startAt && (
        <Group>
          <Row title={words.startAt} value={showWhen(answers.startAt)} onPress={askForStart} />
        </Group>
      )}
      {needs === 'startAt' && <Notice tone="warning" message={answer('startAt').warning} />}
    </>
  );
  if (log) {
    const onChoose = (values) => choose({ choices: { ...choices, ...values } });
    const lasting = asked.filter((name) => QUESTIONS[name]).map((name) => [name, answers[name]]);
    const remember = (more) => step.remember({ ...more, answers: Object.fromEntries(lasting) });
    return (
      <LogPreview
        {...{ cycle, log, top, draft, choices, onChoose }}
        step={{ ...step, remember }}
        onSaved={choiceDraft.drop}
      />
    );
  }
  return (
    <Screen
      {...cycle.frame}
      footer={
        needs === 'startAt' ? (
          <Button icon="time-outline" title={words.setStart} onPress={askForStart} />
        ) : (
          <Button
            icon="clipboard-outline"
            title={pasteWords.fromClipboard}
            onPress={() => pasteInto(setText)}
          />
        )
      }
    >
      {top}
      <ColumnStep step={step} roles={logRoles} asUsed={asLikely} />
      <TextField
        multiline
        label={words.logText}
        hint={words.logHint}
        autoCorrect={false}
        autoCapitalize="none"
        value={text.length > MOST_SHOWN ? '' : text}
        onChangeText={setText}
        inputStyle={{ height: 220, fontSize: 14 }}
      />
    </Screen>
  );
}

function KeptPaste({ cycle }) {
  const draft = useRecordDraft(`logPaste/${cycle.load.id}`);
  const choiceDraft = useRecordDraft(`logChoices/${cycle.load.id}`);
  if (draft.found === undefined || choiceDraft.found === undefined) {
    return <LoadingScreen {...cycle.frame} />;
  }
  return <Paste {...{ cycle, draft, choiceDraft }} />;
}

export const PasteScreen = () => (
  <CycleLoader writes title={words.paste}>
    {(cycle) => <KeptPaste cycle={cycle} />}
  </CycleLoader>
);
