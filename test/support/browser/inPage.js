// Runs in each frame before the app does: a camera that films a canvas, and a printer that keeps pages.
export function fitHardware({ hasCamera, alwaysAllowed }) {
  window.print = () => {
    const { outerHTML } = document.getElementById('printout');
    window.keepPrintout(`<!doctype html><meta charset="utf-8">${outerHTML}`);
  };
  if (window !== window.top || !navigator.mediaDevices) return;

  const canvas = Object.assign(document.createElement('canvas'), { width: 720, height: 1280 });
  const pen = canvas.getContext('2d');
  const tracks = [];
  const isRunning = () => tracks.some((track) => track.readyState === 'live');
  let pictures = [];

  // A canvas yields a frame only when it is drawn on.
  function draw() {
    pen.fillStyle = '#55585c';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    const slot = canvas.height / pictures.length;
    pictures.forEach((picture, n) => {
      const scale = Math.min(560 / picture.width, (slot * 0.9) / picture.height);
      const [width, height] = [picture.width * scale, picture.height * scale];
      pen.drawImage(
        picture,
        (canvas.width - width) / 2,
        slot * (n + 0.5) - height / 2,
        width,
        height,
      );
    });
  }
  setInterval(() => isRunning() && draw(), 200);

  navigator.mediaDevices.enumerateDevices = async () =>
    hasCamera ? [{ kind: 'videoinput', label: 'back', deviceId: 'canvas' }] : [];

  navigator.mediaDevices.getUserMedia = async ({ video }) => {
    window.fakeCamera.askedFor = video;
    if (!hasCamera) throw new DOMException('Requested device not found', 'NotFoundError');
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (state !== 'granted' && !alwaysAllowed)
      throw new DOMException('Permission denied', 'NotAllowedError');
    const stream = canvas.captureStream();
    const [track] = stream.getVideoTracks();
    // Without this the preview is mirrored, as for a camera that faces the user.
    track.getSettings = () => ({ facingMode: 'environment', deviceId: 'canvas' });
    tracks.push(track);
    draw();
    return stream;
  };

  window.fakeCamera = {
    isRunning,
    async show(pngs) {
      const blobOf = (base64) => new Blob([Uint8Array.from(atob(base64), (c) => c.charCodeAt(0))]);
      pictures = await Promise.all(pngs.map((png) => createImageBitmap(blobOf(png))));
      draw();
    },
  };
}
