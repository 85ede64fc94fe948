// Takes text pasted from a recorder's export, and asks whatever is needed to read it.
import { useMemo, useState } from 'react';
import { getStringAsync } from 'expo-clipboard';
import {
  Button,
  ChoiceField,
  DayField,
  Notice,
  Screen,
  showToast,
  TextField,
} from '../../components/kit/index.js';
import { parseRecorderLog } from '../../domain/heat/recorderLog.js';
import { heatWords as words } from '../../locales/heat.js';
import { dayOf, showInstant } from '../../utils/dates.js';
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

function Paste({ cycle }) {
  const [text, setText] = useState('');
  const [answers, setAnswers] = useState({ startDate: dayOf(cycle.load.startAt) });
  const { log, error, asked } = useMemo(() => readLog(text, answers), [text, answers]);
  const answer = (name) => ({
    label: words[name],
    value: answers[name],
    onChange: (value) => setAnswers({ ...answers, [name]: value }),
    warning: error?.needs === name ? error.message.replace(` (${name})`, '') : undefined,
  });
  const paste = () =>
    getStringAsync().then(setText, (failure) => showToast(failure.message, { tone: 'danger' }));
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
      {error && !error.needs && <Notice tone="danger" message={error.message} action={clear} />}
      {asked.includes('dateOrder') && (
        <ChoiceField options={words.dateOrders} {...answer('dateOrder')} />
      )}
      {asked.includes('startDate') && <DayField {...answer('startDate')} />}
    </>
  );
  if (log) return <LogPreview key={log.times[0]} {...{ cycle, log, top }} />;
  return (
    <Screen
      {...cycle.frame}
      footer={<Button icon="clipboard-outline" title={words.fromClipboard} onPress={paste} />}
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

export const PasteScreen = () => (
  <CycleLoader writes title={words.paste}>
    {(cycle) => <Paste cycle={cycle} />}
  </CycleLoader>
);
