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
import { pasteInto } from '../../components/pasteInto.js';
import { parseRecorderLog } from '../../domain/heat/recorderLog.js';
import { useKeptState } from '../../hooks/useKeptState.js';
import { useRecordDraft } from '../../hooks/useRecordDraft.js';
import { heatWords as words } from '../../locales/heat.js';
import { dayOf, showInstant, showWhen } from '../../utils/dates.js';
import { askForTime } from './askForTime.js';
import { CycleLoader } from './CycleLoader.js';
import { LogPreview } from './LogPreview.js';

// A text field that holds a whole log would freeze the screen.
const MOST_SHOWN = 4000;

/** Gives the reader only the answers that it asks for, and notes which those were. */
function readLog(text, answers, asked = []) {
  if (!text.trim()) return { asked };
  try {
    const options = Object.fromEntries(asked.map((name) => [name, answers[name]]));
    return { asked, log: parseRecorderLog(text, { ...options, nearDate: answers.startDate }) };
  } catch (error) {
    const { needs } = error;
    if (needs && !asked.includes(needs)) return readLog(text, answers, [...asked, needs]);
    return { asked, error };
  }
}

function Paste({ cycle, draft, choiceDraft }) {
  const unanswered = { startDate: dayOf(cycle.load.startAt) };
  const [{ text, answers }, change] = useKeptState(draft, { text: '', answers: unanswered });
  // The preview's choices are kept apart, so that a tick does not write the whole log again.
  const [{ choices }, choose] = useKeptState(choiceDraft, { choices: {} });
  const { log, error, asked } = useMemo(() => readLog(text, answers), [text, answers]);

  // What was answered about one log says nothing of the next.
  function setText(typed) {
    choose({ choices: {} });
    change({ text: typed, answers: unanswered });
  }
  function setAnswer(name, value) {
    choose({ choices: { ...choices, span: undefined } });
    change({ answers: { ...answers, [name]: value } });
  }
  const answer = (name) => ({
    label: words[name],
    value: answers[name],
    onChange: (value) => setAnswer(name, value),
    warning: error?.needs === name ? error.message.replace(` (${name})`, '') : undefined,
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
      {error?.needs && (
        <Notice icon="document-text-outline" title={words.logPasted} action={clear} />
      )}
      {error && !error.needs && <Notice tone="danger" message={error.message} action={clear} />}
      {asked
        .filter((name) => words.logAnswers[name])
        .map((name) => (
          <ChoiceField key={name} options={words.logAnswers[name]} {...answer(name)} />
        ))}
      {asked.includes('startDate') && <DayField {...answer('startDate')} />}
      {asked.includes('startAt') && answers.startAt && (
        <Group>
          <Row title={words.startAt} value={showWhen(answers.startAt)} onPress={askForStart} />
        </Group>
      )}
      {error?.needs === 'startAt' && <Notice tone="warning" message={answer('startAt').warning} />}
    </>
  );
  if (log) {
    const onChoose = (chosen) => choose({ choices: { ...choices, ...chosen } });
    return <LogPreview {...{ cycle, log, top, draft, choices, onChoose }} />;
  }
  return (
    <Screen
      {...cycle.frame}
      footer={
        error?.needs === 'startAt' ? (
          <Button icon="time-outline" title={words.setStart} onPress={askForStart} />
        ) : (
          <Button
            icon="clipboard-outline"
            title={words.fromClipboard}
            onPress={() => pasteInto(setText)}
          />
        )
      }
    >
      {top}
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
