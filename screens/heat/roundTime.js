// The time of a round: when its first key was pressed, unless that is long ago or another is chosen.
import { askToChoose } from '../../components/kit/index.js';
import { MINUTE } from '../../domain/heat/units.js';
import { heatWords as words } from '../../locales/heat.js';
import { showWhen } from '../../utils/dates.js';
import { shopNow } from '../../utils/shopClock.js';
import { askForTime } from './askForTime.js';
import { thisMinute } from './clockCheck.js';

const STALE_MS = 10 * MINUTE;

const timed = (round, at, picked) => ({ ...round, at, picked, timedAt: thisMinute() });

/** The round with these `[name, text]` pairs typed. */
export function withTyped(round, typed) {
  if (round.picked || (round.at && typed.length > 0)) return { ...round, typed };
  return timed({ typed }, typed.length > 0 ? thisMinute() : null, false);
}

/** Resolves to the round at a time that the person chose, or to null. */
export async function withPickedTime(round) {
  const question = { title: words.round, label: words.readAt, at: round.at ?? thisMinute() };
  const at = await askForTime(question);
  return at && timed(round, at, true);
}

/** Resolves to the round with a time that is fresh or confirmed, or to null. */
export async function withSoundTime(round) {
  if (shopNow() - Date.parse(round.timedAt ?? round.at) <= STALE_MS) return round;
  const now = thisMinute();
  const at = await askToChoose({
    title: words.staleTitle,
    message: round.typed.map((pair) => pair.join(' ')).join(' · '),
    options: [
      { value: now, label: words.now, detail: showWhen(now), icon: 'time-outline' },
      {
        value: round.at,
        label: showWhen(round.at),
        detail: words.staleKept,
        icon: 'keypad-outline',
      },
      { value: 'other', label: words.staleOther, icon: 'calendar-outline' },
    ],
  });
  if (at === 'other') return withPickedTime(round);
  return at && timed(round, at, true);
}
