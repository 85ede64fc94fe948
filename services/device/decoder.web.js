// Reads QR codes from a <video>: with the browser's decoder if it has one, or else with the app's.
import { Asset } from 'expo-asset';
import wasm from 'zxing-wasm/reader/zxing_reader.wasm';

// About a frame of the camera's. A slow phone rests longer: as long as its last look took.
const LEAST_REST_MS = 30;
const MOST_REST_MS = 300;

async function startWorker() {
  const worker = new Worker(new URL('./decoder.worker.web.js', window.location.href));
  const ask = (message, handedOver = []) =>
    new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      worker.onerror = reject;
      port1.onmessage = ({ data: { codes, failure } }) => {
        port1.close();
        return codes ? resolve(codes) : reject(new Error(failure));
      };
      worker.postMessage(message, [port2, ...handedOver]);
    });
  await ask({ file: Asset.fromModule(wasm).uri }).catch((error) => {
    worker.terminate();
    throw error;
  });
  return { detect: (picture) => ask({ picture }, [picture]) };
}

const startDecoder = async () =>
  window.BarcodeDetector ? new window.BarcodeDetector({ formats: ['qr_code'] }) : startWorker();

let starting = null;

/** Called at start-up, so that scanning works when the network goes. Null if it could not load. */
export const loadDecoder = () => (starting ??= startDecoder().catch(() => (starting = null)));

async function codesIn(video) {
  const decoder = await loadDecoder();
  const picture = await createImageBitmap(video);
  try {
    return await decoder.detect(picture);
  } finally {
    picture.close();
  }
}

/** Gives `onCode` each code in view, again and again, until the answer is called. */
export function watchForCodes(video, onCode) {
  let watching = true;
  let timer;
  async function look() {
    const start = performance.now();
    // A camera that is still starting has no picture to give.
    const codes = await codesIn(video).catch(() => []);
    if (!watching) return;
    const took = performance.now() - start;
    timer = setTimeout(look, Math.min(Math.max(took, LEAST_REST_MS), MOST_REST_MS));
    for (const { rawValue } of codes) onCode({ data: rawValue });
  }
  look();
  return () => {
    watching = false;
    clearTimeout(timer);
  };
}
