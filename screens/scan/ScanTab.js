// The first tab: point at a job card and its job opens.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { router, useNavigation } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, Tap, ToastPlace, useBottomClearance } from '../../components/kit/index.js';
import { CameraOff } from '../../components/scanner/CameraOff.js';
import { Glass } from '../../components/scanner/Glass.js';
import { Viewfinder } from '../../components/scanner/Viewfinder.js';
import { CONTROL_HEIGHT, GAP, GUTTER, RADIUS, READABLE } from '../../constants/measures.js';
import { useCamera } from '../../hooks/useCamera.js';
import { useActiveArrived, useShareArrived } from '../../hooks/useQueueState.js';
import { reachWords } from '../../locales/homeScreen.js';
import { scanWords as words } from '../../locales/scan.js';
import { useQueue } from '../../stores/queueStore.js';
import { explainReach } from '../homeScreen/ReachHelp.js';
import { JOB_ROUTE, jobPath } from '../job/paths.js';
import { openRead } from '../job/readDetail.js';
import { Holder } from '../sharing/Holder.js';
import { NumberEntry } from './NumberEntry.js';
import { RecentStrip } from './RecentStrip.js';

const open = (job) => router.navigate(jobPath(job.id));

function SyncState() {
  const reachable = useQueue((queue) => queue.reachable);
  const progress = useShareArrived();
  const ready = useActiveArrived();
  if (!reachable) {
    return (
      <Tap label={`${words.offline}. ${reachWords.why}`} onPress={() => explainReach()}>
        <Glass icon="cloud-offline-outline" text={words.offline} />
      </Tap>
    );
  }
  if (ready) return null;
  return <Glass icon="cloud-download-outline" text={words.gettingJobs(progress)} />;
}

const OtherWaysIn = memo(function OtherWaysIn() {
  return (
    <View style={[READABLE, styles.foot]}>
      <RecentStrip onOpen={open} />
      <Tap
        label={words.typeNumber}
        onPress={() => router.navigate('/job-number')}
        style={styles.gutter}
      >
        <Glass icon="keypad-outline" text={words.typeNumber} style={styles.type} />
      </Tap>
    </View>
  );
});

export function ScanTab() {
  const camera = useCamera();
  const navigation = useNavigation();
  // Given an address, the router would first build a pattern for every route in the app.
  const openScanned = ({ id }, card) =>
    openRead(card, () => navigation.navigate(JOB_ROUTE, { id }));
  const paddingTop = useSafeAreaInsets().top + GUTTER;
  const paddingBottom = useBottomClearance() + GUTTER;

  if (camera.blocked) {
    return (
      <Screen tab title={words.title}>
        <CameraOff camera={camera} />
        <NumberEntry label={words.typeNumber} onJob={open} />
      </Screen>
    );
  }
  return (
    <Viewfinder
      once
      camera={camera}
      onJob={openScanned}
      corner={
        <View style={styles.corner}>
          <Holder onGlass />
          <SyncState />
        </View>
      }
      padding={{ paddingTop, paddingBottom }}
    >
      {camera.focused && <StatusBar style="light" />}
      <OtherWaysIn />
      <ToastPlace top={paddingTop + CONTROL_HEIGHT + GAP} />
    </Viewfinder>
  );
}

const styles = StyleSheet.create({
  corner: {
    flexShrink: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 8,
  },
  foot: { gap: GAP },
  gutter: { marginHorizontal: GUTTER },
  type: { minHeight: CONTROL_HEIGHT + 4, borderRadius: RADIUS.toast },
});
