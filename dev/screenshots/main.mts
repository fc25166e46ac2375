import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { startServerProcess } from '../../server/test/support/server-process.ts';
import { findChromium } from '../../test/support/chromium.ts';
import { createSample } from '../sample/create-sample.mts';
import { captureScreen, openDevice, saveImage } from './capture.mts';
import { listImages } from './images.mts';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../docs/images');

await using browser = await chromium.launch({ executablePath: findChromium() });
const server = await startServerProcess();
try {
  const sample = await createSample(server.url);
  const appByDevice = {
    phone: await openDevice(browser, sample.owner, 'phone'),
    desktop: await openDevice(browser, sample.owner, 'desktop'),
  };
  for (const [name, screens] of Object.entries(await listImages(sample))) {
    const screenshots: Buffer[] = [];
    for (const screen of screens) {
      screenshots.push(await captureScreen(appByDevice[screen.device], screen));
    }
    const outputPath = join(OUTPUT_DIRECTORY, `${name}.webp`);
    await saveImage(browser, screenshots, outputPath);
    console.log(`Saved ${outputPath}`);
  }
} finally {
  await server.dispose();
}
