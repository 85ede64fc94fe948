// Permission to use a browser's camera.
import { Camera, CameraView } from 'expo-camera';
import { loadDecoder } from './decoder.web.js';

export { loadDecoder };

// expo-camera asks for no size and has no way to be given one, so browsers film at 640×480.
// An upright phone turns this size on its side.
const SIZE = { width: { ideal: 1280 }, height: { ideal: 720 } };

const devices = navigator.mediaDevices;
if (devices) {
  const film = devices.getUserMedia.bind(devices);
  devices.getUserMedia = (wanted) => film({ ...wanted, video: { ...wanted.video, ...SIZE } });
}

async function answerFrom(ask) {
  const usable = (await CameraView.isAvailableAsync()) && (await loadDecoder());
  // A page cannot tell whether the browser would ask again, and asking does no harm.
  return { status: usable ? (await ask()).status : 'missing', canAskAgain: true };
}

export const readCameraAccess = () => answerFrom(Camera.getCameraPermissionsAsync);
export const askForCamera = () => answerFrom(Camera.requestCameraPermissionsAsync);

// A page cannot open the browser's settings.
export const openCameraSettings = null;

export function watchCameraAccess(onChange) {
  // Not every browser can be asked about its camera.
  const asked = navigator.permissions.query({ name: 'camera' }).catch(() => ({}));
  asked.then((permission) => (permission.onchange = onChange));
  return () => void asked.then((permission) => (permission.onchange = null));
}

// expo-camera never stops a stream that arrives after its view has gone.
export const MUST_FINISH_STARTING = true;
