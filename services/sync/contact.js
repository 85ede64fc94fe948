// What each answer says of the server itself: its time and its table step.
import { TABLE_STEP } from '../../domain/tables/index.js';
import { forgetOldChanges } from '../store/inbox.js';
import { COPY_START, movePlace, readPlace } from '../store/place.js';

// Release 0.1.0 states none.
const UNSTATED_STEP = 4;

/** 'ahead' or 'behind' if this app's tables differ from the server's; otherwise null. */
export const releaseAgainst = (serverStep) =>
  !serverStep || serverStep === TABLE_STEP ? null : serverStep < TABLE_STEP ? 'ahead' : 'behind';

/** Answers what `request` answers. */
export async function contact(link, request) {
  const { connection, clock } = link.store;
  const started = link.ticks();
  const answer = await request();
  const serverStep = answer.step ?? UNSTATED_STEP;
  const newTime = answer.now && clock.learn(answer.now, link.ticks() - started);
  if (newTime || serverStep !== link.serverStep) {
    await connection.write(async (tx) => {
      await clock.keep(tx);
      // An upgrade may have filled in values without numbering them as changes.
      const upgraded = serverStep > ((await readPlace(tx)).serverStep ?? Infinity);
      await movePlace(tx, { serverStep, ...(upgraded && { copy: COPY_START }) });
      // Only now is the date sure enough to throw anything away by.
      if (answer.now) await forgetOldChanges(tx, clock.earliest());
    });
    link.serverStep = serverStep;
  }
  link.onState({
    release: releaseAgainst(serverStep),
    clockError: Math.round(clock.error() / 1000) * 1000,
  });
  return answer;
}
