// The props with which a CameraView hands its QR codes to `onCode`. See the web twin.
const QR_ONLY = { barcodeTypes: ['qr'] };

export const useCodes = (frame, onCode) => ({
  barcodeScannerSettings: QR_ONLY,
  onBarcodeScanned: onCode,
});
