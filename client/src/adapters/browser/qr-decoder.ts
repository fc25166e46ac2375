// Bundled by scripts/build-web-assets.mts, and loaded when the camera opens.
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// By default the library fetches its wasm from a CDN.
prepareZXingModule({ overrides: { locateFile: () => '/generated/zxing-reader.wasm' } });

const canvas = document.createElement('canvas');
const context = canvas.getContext('2d', { willReadFrequently: true });

/** Returns the text of a QR code in the current frame, or null. */
export async function decodeFrame(video: HTMLVideoElement): Promise<string | null> {
  const { videoWidth: width, videoHeight: height } = video;
  if (!context || width === 0) return null;
  Object.assign(canvas, { width, height });
  context.drawImage(video, 0, 0);
  const [result] = await readBarcodes(context.getImageData(0, 0, width, height), {
    formats: ['QRCode'],
    maxNumberOfSymbols: 1,
  });
  return result?.text ?? null;
}
