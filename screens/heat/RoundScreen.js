// Types one round of readings, a thermocouple at a time, on the large keypad.
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { askToKeep } from '../../components/form/askIfRight.js';
import { Keypad } from '../../components/keypad/Keypad.js';
import { ReadingDisplay } from '../../components/keypad/ReadingDisplay.js';
import {
  askToConfirm,
  Badge,
  Button,
  goBack,
  Group,
  GrowthLimit,
  LoadingScreen,
  Pills,
  Row,
  Screen,
  showToast,
  useHaptics,
} from '../../components/kit/index.js';
import { TIGHT_GROWTH } from '../../constants/typeScale.js';
import { roundInto } from '../../domain/heat/changes.js';
import { bandOf } from '../../domain/heat/comparison.js';
import { countedThermocouples, thermocouplesOf } from '../../domain/heat/loadLog.js';
import { limitsOf } from '../../domain/heat/procedure.js';
import { isSlip } from '../../domain/heat/slips.js';
import { inBand } from '../../domain/heat/soak.js';
import { above, fromCelsius, isTemperature, toCelsius } from '../../domain/heat/units.js';
import { scaleOf } from '../../domain/heat/wording.js';
import { readNumber } from '../../domain/numbers.js';
import { mostOf } from '../../domain/ranges.js';
import { useRecordDraft } from '../../hooks/useRecordDraft.js';
import { useRoom } from '../../hooks/useRoom.js';
import { problemWords } from '../../locales/fields.js';
import { heatWords as words } from '../../locales/heat.js';
import { heatLabels, heatRuleWords } from '../../locales/heatFields.js';
import { hideToast } from '../../stores/promptStore.js';
import { dayOf, showTime, showWhen } from '../../utils/dates.js';
import { deviceDecimalMark } from '../../utils/decimalMark.js';
import { isWithin, thisMinute } from './clockCheck.js';
import { CycleLoader } from './CycleLoader.js';
import { withPickedTime, withSoundTime, withTyped } from './roundTime.js';

function readingIn(text, unit) {
  if (!text) return {};
  try {
    const { value } = readNumber(text, { decimalMark: deviceDecimalMark() });
    const most = fromCelsius(mostOf('°C'), unit);
    if (value > most) return { problem: problemWords.atMost(most, `°${unit}`) };
    return isTemperature(value) ? { value } : { problem: heatRuleWords.notATemperature };
  } catch (error) {
    return { problem: error.message };
  }
}

const LastRead = ({ latest, unit }) => (
  <Group title={words.lastRead}>
    {latest.map(({ name, value }) => (
      <Row key={name} title={name} value={scaleOf(unit).reading(value)} style={styles.last} />
    ))}
  </Group>
);

function Round({ cycle, draft }) {
  const { load, batches, frame } = cycle;
  const { unit, procedure } = load;
  const buzz = useHaptics();
  const counted = countedThermocouples(load, batches);
  const names = counted.length > 0 ? counted : thermocouplesOf(load, batches);
  const [round, setRound] = useState(draft.found ?? { typed: [], at: null });
  const [index, setIndex] = useState(0);
  const [error, setError] = useState(null);
  const saving = useRef(false);
  const name = names[index] ?? names[0];
  const typed = new Map(round.typed);
  const { tall } = useRoom();
  const limits = limitsOf(procedure);
  const latest = (load.outcome.progress?.latest ?? []).filter(({ value }) => value !== null);
  const last = latest.find((each) => each.name === name)?.value ?? null;
  const hint = words.bandHint(
    bandOf(procedure, unit),
    last !== null && scaleOf(unit).reading(last),
  );

  function keep(next) {
    setRound(next);
    setError(null);
    draft.keep(next);
    return next;
  }
  const type = (text) =>
    keep(
      withTyped(
        round,
        [...new Map(typed).set(name, text)].filter(([, each]) => each),
      ),
    );

  async function store(current) {
    const read = names.map((each) => [each, readingIn(new Map(current.typed).get(each), unit)]);
    const faulty = read.findIndex(([, { problem }]) => problem);
    if (faulty >= 0) {
      setIndex(faulty);
      throw new Error(read[faulty][1].problem);
    }
    const values = read
      .filter(([, { value }]) => value !== undefined)
      .map(([each, { value }]) => [each, value]);
    if (values.length === 0) throw new Error(heatRuleWords.noValues);
    const timed = await withSoundTime(current);
    if (!timed) return false;
    const { at } = keep(timed);
    if (!isWithin(Date.parse(at), load)) throw new Error(words.outsideCycle);
    const blank = names.filter((each) => !values.some(([known]) => known === each));
    const question = { title: words.blankTitle(blank), confirmLabel: words.saveAnyway };
    if ((blank.length > 0 && !(await askToConfirm(question))) || !(await cycle.mayChange()))
      return false;
    await draft.save(roundInto(load.id, Date.parse(at), Object.fromEntries(values), unit));
    buzz('success');
    showToast(words.roundSaved);
    goBack(frame.backTo);
    return true;
  }

  function confirmSlip(text) {
    buzz('warning');
    return askToKeep({
      title: words.slipTitle(`${text} °${unit}`),
      message: words.slipHelp(hint),
      confirmLabel: words.slipKeep,
    });
  }

  async function enter(text) {
    if (saving.current) return;
    const current = type(text);
    const { value, problem } = readingIn(text, unit);
    if (problem) return setError(problem);
    // Only a question may wait: an instrument's next digits can follow at once.
    const slipped = value !== undefined && isSlip(toCelsius(value, unit), { ...procedure, last });
    if (slipped && !(await confirmSlip(text))) return;
    if (index < names.length - 1) return setIndex(index + 1);
    saving.current = true;
    saving.current = await store(current).catch((failure) => {
      buzz('error');
      // The last round's "saved" may still be up.
      hideToast();
      setError(failure.message);
    });
  }

  async function pickTime() {
    const picked = await withPickedTime(round);
    if (picked) keep(picked);
  }

  const celsius = toCelsius(readingIn(typed.get(name), unit).value ?? -Infinity, unit);
  const tone = above(celsius, limits.soakHighC)
    ? 'danger'
    : inBand(celsius, limits)
      ? 'success'
      : undefined;
  const shownTime = round.at ? showTime(round.at) : words.now;
  // The button has room only for the time, and a round from another day must show that.
  const otherDay = round.at && dayOf(round.at) !== dayOf(thisMinute());
  return (
    <Screen
      {...frame}
      subtitle={otherDay ? showWhen(round.at) : frame.subtitle}
      actions={
        <Button
          compact
          variant="plain"
          icon="time-outline"
          title={shownTime}
          label={words.changeTime(shownTime)}
          onPress={pickTime}
        />
      }
      footer={
        <Keypad
          minus
          value={typed.get(name) ?? ''}
          onChange={type}
          onEnter={enter}
          enterLabel={index < names.length - 1 ? words.next : words.saveRound}
        />
      }
    >
      <Pills
        follows
        label={heatLabels.thermocouples}
        options={names.map((each, value) => ({ value, label: each, count: typed.get(each) }))}
        value={index}
        onChange={setIndex}
      />
      <ReadingDisplay
        label={name}
        value={typed.get(name) ?? ''}
        unit={`°${unit}`}
        {...{ tone, error, hint }}
        trailing={
          <Badge
            large
            label={tone ? `${name} · ${words.tones[tone]}` : name}
            tone={tone}
            style={styles.verdict}
          />
        }
      />
      {tall && latest.length > 1 && <LastRead {...{ latest, unit }} />}
    </Screen>
  );
}

function Drafted({ cycle }) {
  const draft = useRecordDraft(`round/${cycle.load.id}/${cycle.load.unit}`);
  if (draft.found !== undefined) return <Round {...{ cycle, draft }} />;
  return <LoadingScreen {...cycle.frame} />;
}

export const RoundScreen = () => (
  <CycleLoader writes light title={words.round}>
    {(cycle) => (
      <GrowthLimit value={TIGHT_GROWTH}>
        <Drafted cycle={cycle} />
      </GrowthLimit>
    )}
  </CycleLoader>
);

const styles = StyleSheet.create({
  verdict: { maxWidth: '45%' },
  last: { minHeight: 44, paddingVertical: 4 },
});
