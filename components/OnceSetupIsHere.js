// Holds back "Setup has none" during a first sync, when it would invite a duplicate.
import { useActiveArrived } from '../hooks/useQueueState.js';
import { formWords as words } from '../locales/form.js';
import { Notice } from './kit/index.js';

export function OnceSetupIsHere({ children }) {
  if (useActiveArrived()) return children;
  return (
    <Notice
      icon="cloud-download-outline"
      title={words.setupOnTheWay}
      message={words.setupOnTheWayHelp}
    />
  );
}
