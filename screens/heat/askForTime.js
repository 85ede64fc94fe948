// Asks for an instant in a sheet, so that nothing acts on one that is half typed.
import { useState } from 'react';
import { Button, InstantField, openSheet } from '../../components/kit/index.js';
import { heatWords as words } from '../../locales/heat.js';
import { dateWords } from '../../locales/kit.js';

function TimeSheet({ label, at, close }) {
  const [chosen, setChosen] = useState(at);
  const [tried, setTried] = useState(false);
  const error = tried && !chosen ? dateWords.unfinished(true) : undefined;
  return (
    <>
      <InstantField label={label} value={chosen} onChange={setChosen} error={error} />
      <Button title={words.done} onPress={() => (chosen ? close(chosen) : setTried(true))} />
    </>
  );
}

/** The sheet opens on `at`. Resolves to the instant, or to nothing if none was confirmed. */
export const askForTime = ({ label, at, ...sheet }) =>
  openSheet({ ...sheet, render: (close) => <TimeSheet {...{ label, at, close }} /> });
