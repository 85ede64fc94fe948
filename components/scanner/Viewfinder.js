// The camera, reading job cards.
import { useCardReader } from '../../hooks/useCardReader.js';
import { scanWords as words } from '../../locales/scan.js';
import { CameraFrame } from './CameraFrame.js';
import { CameraOff } from './CameraOff.js';

/** Calls `onJob` once for each card that comes into view. With `once`, it stops at the first. */
export function Viewfinder({ camera, onJob, once, hint = words.hint, ...frame }) {
  const reader = useCardReader({ running: camera.running, once, onJob });
  if (camera.blocked) return <CameraOff camera={camera} />;
  return (
    <CameraFrame
      {...{ camera, reader }}
      hint={reader.notice?.busy ? words.looking : hint}
      {...frame}
    />
  );
}
