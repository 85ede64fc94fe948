// The camera with its brackets, hint and torch.
import { memo, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';
import { CameraView } from 'expo-camera';
import { GAP, GUTTER } from '../../constants/measures.js';
import { VIEWFINDER_YELLOW } from '../../constants/palette.js';
import { useCodes } from '../../hooks/useCodes';
import { scanWords as words } from '../../locales/scan.js';
import { Tap, Toast } from '../kit/index.js';
import { Brackets } from './Brackets.js';
import { Glass, ON_GLASS } from './Glass.js';

function CodeCamera({ onCode, ...settings }) {
  const frame = useRef(null);
  const scanning = useCodes(frame, onCode);
  return (
    <View ref={frame} style={StyleSheet.absoluteFill}>
      <CameraView facing="back" {...settings} {...scanning} style={StyleSheet.absoluteFill} />
    </View>
  );
}

// Mounted afresh each time, because a camera kept off screen comes back black.
function Lens({ camera, reader, torch }) {
  const [mounted, setMounted] = useState(false);
  const [ready, setReady] = useState(false);
  const wanted = camera.running || (mounted && !ready && camera.mustFinishStarting);
  if (wanted !== mounted) {
    setMounted(wanted);
    setReady(false);
  }
  if (!wanted) return null;
  return (
    <CodeCamera
      enableTorch={torch}
      onCode={reader.onCode}
      onCameraReady={() => {
        setReady(true);
        reader.onReady?.();
      }}
      onMountError={camera.fail}
    />
  );
}

const Torch = memo(function Torch({ on, onChange }) {
  return (
    <Tap role="switch" aria-checked={on} label={words.torch} onPress={() => onChange(!on)}>
      <Glass
        icon={on ? 'flash' : 'flash-off'}
        iconColor={on ? VIEWFINDER_YELLOW : ON_GLASS}
        style={[styles.torch, on && styles.torchOn]}
      />
    </Tap>
  );
});

/**
 * `camera` is from useCamera, and `reader` is { onCode, onReady, notice }. `corner` lies across from
 * the torch and `children` along the foot; `padding` keeps all of them clear of the system's bars.
 */
export function CameraFrame({ camera, reader, hint, corner, padding, style, children }) {
  const [torch, setTorch] = useState(false);
  const { busy, ...notice } = reader.notice ?? {};

  useEffect(() => {
    if (notice.message) AccessibilityInfo.announceForAccessibility(notice.message);
  }, [notice.message]);

  return (
    <View style={[styles.frame, style]}>
      <Lens {...{ camera, reader, torch }} />
      <View style={[styles.overlay, padding]}>
        <View style={styles.top}>
          <Torch on={torch} onChange={setTorch} />
          {corner}
        </View>
        <View style={styles.aim}>
          <Brackets shown={camera.running} />
          <Glass text={hint} style={notice.message && styles.unseen}>
            {busy && <ActivityIndicator aria-hidden color={ON_GLASS} />}
          </Glass>
          {notice.message ? <Toast key={notice.message} {...notice} style={styles.notice} /> : null}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: '#000000' },
  overlay: { flex: 1, gap: GAP, paddingVertical: GAP },
  top: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: GUTTER,
  },
  torch: { width: 52, height: 52, paddingHorizontal: 0 },
  torchOn: { borderWidth: 2, borderColor: VIEWFINDER_YELLOW },
  aim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    marginHorizontal: GUTTER,
  },
  // On a small phone the notice lies over the hint, which keeps its place so that nothing jumps.
  unseen: { opacity: 0 },
  notice: { position: 'absolute', bottom: 0 },
});
