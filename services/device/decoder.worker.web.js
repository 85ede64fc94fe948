// Finds QR codes off the page's thread. The first message says where the decoder's file is.
import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';

let detector;

async function answer({ file, picture }) {
  if (picture) return detector.detect(picture).finally(() => picture.close());
  // Left alone, the library fetches that file from a CDN.
  await prepareZXingModule({ overrides: { locateFile: () => file }, fireImmediately: true });
  detector = new BarcodeDetector({ formats: ['qr_code'] });
  return [];
}

self.onmessage = ({ data, ports: [port] }) =>
  answer(data).then(
    (codes) => port.postMessage({ codes: codes.map(({ rawValue }) => ({ rawValue })) }),
    (error) => port.postMessage({ failure: String(error) }),
  );
