// Finds QR codes off the page's thread. The first message says where the decoder's file is.
import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';

let detector;
let pen;

// The library would make a new canvas for each picture, which costs more than reading it.
function pixelsOf(picture) {
  const { width, height } = picture;
  if (pen?.canvas.width !== width || pen.canvas.height !== height) {
    pen = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  }
  pen.drawImage(picture, 0, 0);
  picture.close();
  return pen.getImageData(0, 0, width, height);
}

async function answer({ file, picture }) {
  if (picture) return detector.detect(pixelsOf(picture));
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
