// Whether the camera may be used, and whether it should be running now.
import { useCallback, useEffect, useRef, useState } from 'react';
import { useIsFocused } from 'expo-router';
import {
  askForCamera,
  MUST_FINISH_STARTING,
  openCameraSettings,
  readCameraAccess,
  watchCameraAccess,
} from '../services/device/camera';
import { useInFront } from './useInFront.js';

const MISSING = { status: 'missing', canAskAgain: true };

/** `status` is 'undetermined', 'granted', 'denied' or 'missing'. Give the result to a Viewfinder. */
export function useCamera() {
  const focused = useIsFocused();
  const inFront = useInFront();
  const [access, setAccess] = useState({ status: 'undetermined' });
  const asked = useRef(false);

  const ask = useCallback(async () => {
    asked.current = true;
    const { status, canAskAgain } = await askForCamera().catch(() => MISSING);
    // A prompt closed without an answer counts as a no, so that the screen explains itself.
    setAccess({ status: status === 'undetermined' ? 'denied' : status, canAskAgain });
  }, []);

  useEffect(() => {
    if (!focused) return undefined;
    async function check() {
      const answer = await readCameraAccess().catch(() => MISSING);
      if (answer.status !== 'undetermined') setAccess(answer);
      else if (!asked.current) ask();
    }
    check();
    return watchCameraAccess(check);
  }, [focused, ask]);

  return {
    ...access,
    focused,
    blocked: access.status === 'denied' || access.status === 'missing',
    running: access.status === 'granted' && focused && inFront,
    mustFinishStarting: MUST_FINISH_STARTING,
    ask,
    openSettings: openCameraSettings,
    fail: () => setAccess(MISSING),
  };
}
