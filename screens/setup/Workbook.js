// Setup > Export workbook: the shop's records as a spreadsheet, whole or for a span of days.
import { useEffect, useRef, useState } from 'react';
import {
  Button,
  Card,
  DayField,
  ErrorNotice,
  Notice,
  ProgressBar,
  Screen,
  Type,
} from '../../components/kit/index.js';
import { workbookRequest } from '../../domain/workbook.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { workbookWords as words } from '../../locales/workbook.js';
import { downloadWorkbook } from '../../services/workbook/download.js';
import { isShared } from '../../services/workbook/file';
import { useQueue } from '../../stores/queueStore.js';
import { useSession } from '../../stores/sessionStore.js';

const NOTHING_YET = { bytes: 0, fraction: 0 };

function useDownload() {
  const api = useSession((session) => session.api);
  const { attempt, busy, error, clear } = useAttempt();
  const [progress, setProgress] = useState(NOTHING_YET);
  const [made, setMade] = useState(null);
  const cancel = useRef(() => {});
  useEffect(() => () => cancel.current(), []);

  async function download(span) {
    const stop = new AbortController();
    let isWanted = true;
    cancel.current = () => {
      isWanted = false;
      stop.abort();
    };
    setMade(null);
    setProgress(NOTHING_YET);
    try {
      const file = await downloadWorkbook(api, span, { stop, onProgress: setProgress });
      if (!isWanted) return;
      setMade(file);
      await file.handOver();
    } catch (failure) {
      if (isWanted) throw failure;
    }
  }

  return {
    ...{ error, made },
    progress: busy && !made ? progress : null,
    start: (span) => attempt('download', () => download(span)),
    handOver: () => attempt('handOver', made.handOver),
    cancel: () => cancel.current(),
    forget() {
      setMade(null);
      clear();
    },
  };
}

export function Workbook() {
  const [span, setSpan] = useState({ from: '', to: '' });
  const [tried, setTried] = useState(false);
  const { progress, made, error, ...download } = useDownload();
  const unsent = useQueue(({ queued, others }) => queued + others);
  const [problem] = workbookRequest.safeParse(span).error?.issues ?? [];
  const dayField = (name) => (
    <DayField
      optional
      checked
      label={words[name]}
      value={span[name]}
      error={tried && problem?.path[0] === name ? problem.message : undefined}
      onChange={(day) => {
        setSpan({ ...span, [name]: day });
        download.forget();
      }}
    />
  );
  const start = () => (problem ? setTried(true) : download.start(span));

  if (progress) {
    const cancel = <Button variant="secondary" title={words.cancel} onPress={download.cancel} />;
    return (
      <Screen title={words.title} backTo="/setup" footer={cancel}>
        <Card>
          <Type variant="header">{words.making}</Type>
          <ProgressBar label={words.making} fraction={progress.fraction} />
          <Type tone="muted">{words.progress(progress)}</Type>
        </Card>
      </Screen>
    );
  }
  return (
    <Screen
      title={words.title}
      backTo="/setup"
      footer={<Button icon="download-outline" title={words.make} onPress={start} />}
    >
      {error && <ErrorNotice title={made ? words.notHandedOver : words.failed} error={error} />}
      {made && (
        <Notice
          tone="success"
          title={words.made}
          message={words.file(made)}
          action={{ title: isShared ? words.share : words.save, onPress: download.handOver }}
        />
      )}
      {unsent > 0 && <Notice tone="warning" message={words.unsent(unsent)} />}
      {!made && !error && <Type tone="muted">{words.help}</Type>}
      {dayField('from')}
      {dayField('to')}
      <Type variant="note" tone="muted">
        {span.from || span.to ? words.limited : words.whole}
      </Type>
    </Screen>
  );
}
