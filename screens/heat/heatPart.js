// What heat treatment adds to the stage screen and to Job Detail.
import { StyleSheet } from 'react-native';
import { router } from 'expo-router';
import { Button, Group, Inline, Row } from '../../components/kit/index.js';
import { isFarOverSet } from '../../domain/heat/comparison.js';
import { cyclesOfJob } from '../../domain/heat/cycleBook.js';
import { timeAtTemperature } from '../../domain/heat/outcome.js';
import { durationOf, findingsOfCycle, scaleOf, totalNote } from '../../domain/heat/wording.js';
import { choiceWords } from '../../locales/fields.js';
import { heatWords as words } from '../../locales/heat.js';
import { recordWords } from '../../locales/heatRecord.js';
import { showWhen } from '../../utils/dates.js';
import { entryPath } from '../job/paths.js';
import { AddFooter } from '../stage/AddFooter.js';
import { removalOf } from './cycleActions.js';
import { cyclePath, phaseLook, startPath, verdictLook } from './looks.js';

const badgesOf = (cycle) => [verdictLook(cycle.entry.verdict), phaseLook(cycle)].filter(Boolean);

function Above({ view }) {
  const total = timeAtTemperature(view.extra);
  if (total.minutes === 0) return null;
  return (
    <Group>
      <Row title={recordWords.total} detail={totalNote(total)} value={durationOf(total.minutes)} />
    </Group>
  );
}

function Footer({ view, part, add }) {
  if (view.refusal) return <AddFooter {...{ view, part, add }} />;
  const running = view.extra.filter(({ entry, load }) => load && entry.verdict === 'running');
  // With a cycle in the furnace, the next thing to do is to read it, not to start another.
  const current = running.length === 1 && running[0].entry;
  const lesser = { compact: Boolean(current), variant: 'secondary', style: styles.half };
  return (
    <>
      <Inline stretch>
        <Button {...lesser} title={words.quick} onPress={add} />
        <Button
          {...(current ? lesser : { style: styles.half })}
          title={words.start}
          onPress={() => router.navigate(startPath(view.job.id))}
        />
      </Inline>
      {current && (
        <Button title={words.round} onPress={() => router.navigate(cyclePath(current, 'round'))} />
      )}
    </>
  );
}

export const heatPart = {
  Above,
  Footer,
  empty: { icon: 'thermometer-outline', title: words.empty, message: words.emptyHelp },
  load: (store, { job }) => cyclesOfJob(store, job.id),
  rows: ({ extra }) => extra.map(({ entry }) => entry).reverse(),
  describe(entry, { extra }) {
    const cycle = extra.find((each) => each.entry.id === entry.id) ?? { entry };
    const { limit, sign } = scaleOf(cycle.load?.unit ?? 'C');
    const place = [cycle.load?.furnace?.name, showWhen(entry.startAt)];
    return {
      title: choiceWords.cycle[entry.cycle],
      value: `${limit(entry.setTempC)} ${sign} · ${recordWords.minutes(entry.soakMin)}`,
      detail: [place.filter(Boolean).join(' · '), findingsOfCycle(cycle)[0]?.text]
        .filter(Boolean)
        .join('\n'),
      badges: badgesOf(cycle),
    };
  },
  open: (entry) => router.navigate(cyclePath(entry)),
  edit: (entry, { job, stage }) =>
    router.navigate(
      entry.loadId ? cyclePath(entry, 'times') : entryPath(job.id, stage.stage, entry.id),
    ),
  deletion: removalOf,

  async summary(store, { job, stage }) {
    const cycles = stage.state === 'pending' ? [] : await cyclesOfJob(store, job.id);
    const shown = cycles.find(({ entry }) => entry.verdict === 'running') ?? cycles.at(-1);
    if (!shown) return null;
    const badges = badgesOf(shown);
    const states = badges.map(({ label }) => label.toLowerCase());
    const isOver = ({ entry, load }) => entry.verdict === 'pass' && load && isFarOverSet(load);
    if (isOver(shown)) states.push(words.overSet);
    // A preheat that passed must not hide a PWHT that did not.
    const doubted = cycles.filter(
      (cycle) => cycle !== shown && !['pass', 'running'].includes(cycle.entry.verdict),
    );
    if (doubted.length > 0) states.push(words.notPassed(doubted.length));
    else if (cycles.length > 1) states.push(words.earlier(cycles.length - 1));
    const { tone } = badges.at(-1);
    const needsALook = (doubted.length > 0 || cycles.some(isOver)) && stage.state !== 'done';
    return {
      text: `${choiceWords.cycle[shown.entry.cycle]} ${states.join(', ')}`,
      tone: tone === 'success' && needsALook ? 'warning' : tone,
    };
  },

  async carryOn(store, { job }) {
    const running = await store.find('heatTreatment', { jobId: job.id, verdict: 'running' });
    return running.length === 1 ? cyclePath(running[0]) : null;
  },
};

const styles = StyleSheet.create({
  half: { flex: 1, paddingHorizontal: 8 },
});
