// What stands between this device and the server: its release, its clock, or a store that was rebuilt.
import { Notice, showToast } from '../../components/kit/index.js';
import { useLive } from '../../hooks/useLive.js';
import { deviceWords as words } from '../../locales/profile.js';
import { ruleWords } from '../../locales/workflow.js';
import { takeUpdate, UPDATES_ITSELF } from '../../services/device/appCopy';
import { RESCUE_REPORT } from '../../services/store/rescue.js';
import { clockWarning, useQueue } from '../../stores/queueStore.js';
import { remember } from '../../stores/saving.js';

const UPDATE = {
  title: words.update,
  onPress: async () => (await takeUpdate()) || showToast(words.noUpdateYet, { tone: 'warning' }),
};

export function SyncNotices() {
  const release = useQueue((queue) => queue.release);
  const clock = useQueue(clockWarning);
  const { data: rescue } = useLive((store) => store.recall(RESCUE_REPORT));
  return (
    <>
      {rescue && (
        <Notice
          tone="warning"
          title={words.rebuilt}
          message={words.rescue(rescue)}
          action={{ title: words.seen, onPress: () => remember(RESCUE_REPORT, null) }}
        />
      )}
      {release === 'ahead' && (
        <Notice tone="warning" title={words.ahead} message={ruleWords.serverBehind} />
      )}
      {release === 'behind' && (
        <Notice title={words.behind} message={words.behindHelp} action={UPDATES_ITSELF && UPDATE} />
      )}
      {clock && (
        <Notice tone="warning" icon="time-outline" title={clock} message={words.clockHelp} />
      )}
    </>
  );
}
