// Profile's account of whether this device is fit to work away from the server.
import { View } from 'react-native';
import { Group, Notice, openSheet, Row } from '../../components/kit/index.js';
import { useOutOfReach } from '../../hooks/useQueueState.js';
import { installWords, offlineWords as words, updateWords } from '../../locales/homeScreen.js';
import { takeUpdate, UPDATES_ITSELF } from '../../services/device/appCopy';
import { PHONE_IN_BROWSER } from '../../services/device/homeScreen';
import { useAppCopy } from '../../stores/appCopyStore.js';
import { useQueue } from '../../stores/queueStore.js';
import { installSteps } from './installSteps.js';
import { ReachHelp } from './ReachHelp.js';

const showSteps = () =>
  openSheet({
    title: installWords.title,
    message: PHONE_IN_BROWSER === 'apple' && installWords.sendFirst,
    cancelLabel: words.close,
    render: () => <View>{installSteps()}</View>,
  });

function copyRow({ kept, fetching }) {
  if (kept) return { tone: 'success', title: words.kept };
  if (fetching) return { tone: 'neutral', title: words.keeping };
  return { tone: 'warning', title: words.notKept, detail: words.notKeptHelp };
}

const storageRow = ({ storageProtected }) =>
  storageProtected
    ? { tone: 'success', title: words.protected }
    : { tone: 'warning', title: words.unprotected, detail: words.unprotectedHelp };

function BrowserRows() {
  const copy = useAppCopy();
  return (
    <Group title={words.title}>
      <Row icon="phone-portrait-outline" {...copyRow(copy)} />
      {copy.storageProtected !== null && <Row icon="shield-outline" {...storageRow(copy)} />}
      {Boolean(PHONE_IN_BROWSER || copy.install) && (
        <Row
          icon="add-circle-outline"
          label={installWords.row}
          title={installWords.row}
          detail={installWords.rowHelp}
          onPress={copy.install ?? showSteps}
        />
      )}
    </Group>
  );
}

export function OfflineGroup() {
  const outOfReach = useOutOfReach();
  const updateReady = useAppCopy((copy) => copy.updateReady);
  // An app that is behind its server has a notice of its own, with the same button.
  const behind = useQueue(({ release }) => release === 'behind');
  return (
    <>
      {outOfReach && <ReachHelp />}
      {updateReady && !behind && (
        <Notice
          icon="arrow-up-circle-outline"
          title={updateWords.ready}
          message={updateWords.help}
          action={{ title: updateWords.take, onPress: takeUpdate }}
        />
      )}
      {UPDATES_ITSELF && <BrowserRows />}
    </>
  );
}
