import { type Browser, expect } from '@playwright/test';
import type { ApiClient } from '../../server/test/support/api-client.ts';
import { AppPage } from '../../test/support/app-page.ts';
import type { Screen } from './images.mts';

const VIEWPORTS = { phone: { width: 390, height: 800 }, desktop: { width: 1200, height: 800 } };
const SCALE_FACTOR = 1.5;
const WEBP_QUALITY = 85;
const SYNC_TIMEOUT_MS = 60_000;
/** Covers the queries and list layout that follow a screen's first content. */
const RENDER_DELAY_MS = 1500;

const IMAGE_STYLE = `
  body { margin: 0 }
  main { display: flex; gap: 24px; padding: 24px; width: max-content; background: #dfe7e3 }
  img { border-radius: 16px; box-shadow: 0 1px 6px #0003 }
`;

/** Resolves once the device holds the whole workspace. */
export async function openDevice(
  browser: Browser,
  owner: ApiClient,
  device: Screen['device'],
): Promise<AppPage> {
  const page = await browser.newPage({
    baseURL: owner.url,
    viewport: VIEWPORTS[device],
    deviceScaleFactor: SCALE_FACTOR,
    locale: 'en-US',
    permissions: ['notifications'],
  });
  const app = new AppPage(page);
  await app.openSignedIn(owner);
  await expect(app.getText(/^Syncing/)).toBeHidden({ timeout: SYNC_TIMEOUT_MS });
  return app;
}

export async function captureScreen(app: AppPage, screen: Screen): Promise<Buffer> {
  await app.page.goto(screen.path);
  await screen.interact?.(app);
  await app.getText(screen.expectedText).waitFor();
  await app.page.waitForTimeout(RENDER_DELAY_MS);
  return app.page.screenshot();
}

/** Lays the PNG `screenshots` out side by side, and saves them as one WebP file. */
export async function saveImage(
  browser: Browser,
  screenshots: Buffer[],
  outputPath: string,
): Promise<void> {
  const imageTags = screenshots.map(
    (bytes) => `<img srcset="data:image/png;base64,${bytes.toString('base64')} ${SCALE_FACTOR}x">`,
  );
  await using page = await browser.newPage({ deviceScaleFactor: SCALE_FACTOR });
  await page.setContent(`<style>${IMAGE_STYLE}</style><main>${imageTags.join('')}</main>`);
  await page
    .getByRole('main')
    .screenshot({ path: outputPath, type: 'webp', quality: WEBP_QUALITY });
}
