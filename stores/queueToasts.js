// Tells the person when their work stops getting through. Profile has the rest.
import { router } from 'expo-router';
import { deviceWords, reviewWords, waitWords } from '../locales/profile.js';
import { showToast } from './promptStore.js';
import { clockWarning } from './queueStore.js';

function toProfile() {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/profile');
}

export const warn = (message, label = deviceWords.details) =>
  showToast(message, { tone: 'warning', action: { label, onPress: toProfile } });

export const warnOfRefusal = ([{ message }]) => warn(message, reviewWords.review);

export function warnOfNews(queue, before) {
  if (queue.blocked > before.blocked) warn(waitWords.blocked);
  else if (queue.release === 'ahead' && before.release !== 'ahead') warn(deviceWords.ahead);
  else if (clockWarning(queue) && !clockWarning(before)) warn(clockWarning(queue));
}
