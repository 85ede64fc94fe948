// Finds a job by its typed number, or by a whole code from a keyboard-style scanner.
import { useRef, useState } from 'react';
import { StatusBadge } from '../../components/job/StatusBadge.js';
import {
  Button,
  ErrorNotice,
  Group,
  Row,
  TextField,
  Type,
  useHaptics,
} from '../../components/kit/index.js';
import { LIMITS } from '../../domain/limits.js';
import { jobIdTyped, looksScanned } from '../../domain/qrPayload.js';
import { useLive } from '../../hooks/useLive.js';
import { useRecentJobs } from '../../hooks/useRecentJobs.js';
import { scanWords as words } from '../../locales/scan.js';
import { findJob } from '../../stores/fetching.js';

const SUGGESTIONS = 6;

function JobRows({ title, failed, none, query: { data: jobs, error, retry }, onOpen }) {
  if (error) return <ErrorNotice title={failed} error={error} onRetry={retry} />;
  if (!jobs) return null;
  if (jobs.length === 0)
    return (
      none && (
        <Type tone="muted" center>
          {none}
        </Type>
      )
    );
  return (
    <Group title={title}>
      {jobs.map((job) => (
        <Row
          key={job.id}
          label={`${job.jobNumber}, ${job.partDescription}`}
          title={job.jobNumber}
          detail={[job.partDescription, job.customer, job.serialNumber].filter(Boolean).join(' · ')}
          badge={<StatusBadge status={job.status} />}
          chevron={false}
          onPress={() => onOpen(job)}
        />
      ))}
    </Group>
  );
}

export function NumberEntry({ label, autoFocus, onJob }) {
  const buzz = useHaptics();
  const [text, setText] = useState('');
  const [state, setState] = useState({});
  const field = useRef(null);
  // Counts what the user does, so that a slow answer to something earlier opens nothing.
  const turn = useRef(0);
  const recent = useRecentJobs();
  const search = text.trim();
  const matches = useLive(
    (store) => (search ? store.listJobs({ search, limit: SUGGESTIONS }) : null),
    [search],
  );

  // Part of a number opens nothing by itself, and is no fault while it lists a job to choose.
  const toChoose = Boolean(search) && matches.data?.length > 0;

  function type(typed) {
    turn.current++;
    setText(typed);
    setState({});
  }

  function open(job) {
    type('');
    field.current?.blur();
    onJob(job);
  }

  async function submit(typed) {
    const mine = ++turn.current;
    setState(typed.trim() ? { busy: true } : { error: words.typeFirst });
    if (!typed.trim()) return;
    try {
      const job = await findJob({ number: typed });
      if (mine === turn.current && field.current) open(job);
    } catch (error) {
      if (mine !== turn.current) return;
      if (!toChoose) buzz('error');
      // A scanner's next code must not be added to the end of this one.
      if (jobIdTyped(typed) || looksScanned(typed)) setText('');
      setState({ error: error.message });
    }
  }

  return (
    <>
      <TextField
        ref={field}
        label={label}
        value={text}
        error={toChoose ? undefined : state.error}
        hint={toChoose && state.error ? words.chooseMatch : undefined}
        onChangeText={type}
        // A scanner types faster than the screen draws, so the field's own text is the true one.
        onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
        submitBehavior="submit"
        blurOnSubmit={false}
        maxLength={LIMITS.shortText}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
      />
      <Button title={words.open} busy={state.busy} onPress={() => submit(text)} />
      <JobRows
        title={search ? words.matches : words.recent}
        failed={search ? words.matchesFailed : words.recentFailed}
        none={search && !state.error ? words.noMatch : null}
        query={search ? matches : recent}
        onOpen={open}
      />
    </>
  );
}
