// In a browser expo-camera only shows the picture. Its own scanning looks every 300 ms, and holds
// up the page while it does.
import { useEffect } from 'react';
import { watchForCodes } from '../services/device/decoder.web.js';

/** `frame` is a ref to the view around the CameraView. */
export function useCodes(frame, onCode) {
  useEffect(() => watchForCodes(frame.current.querySelector('video'), onCode), [frame, onCode]);
  return null;
}
