// Writes docs/screens.png from the production preview. Run it with `npx tsx`.
import { chromium, type Browser, type Page } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findChromium } from './findChromium';

const VITE_CONFIG_PATH = join(__dirname, '../dev/vite.config.mts');
const OUTPUT_PATH = join(__dirname, '../docs/screens.png');
const PHONE_SIZE = { width: 375, height: 812 };
const SAFE_AREA_INSETS = { top: 44, bottom: 20 };
const DEVICE_SCALE_FACTOR = 1.5;
const TIMER_START = '2027-01-07T13:20:00Z';
const CAPTURE_TIME = '2027-01-07T14:02:18Z';

async function runPanelAction(page: Page, label: string) {
  const button = page.getByRole('button', { name: label });
  await button.click();
  await button.and(page.locator(':enabled')).waitFor();
}

async function startSampleTimer(page: Page, url: string) {
  await page.clock.setFixedTime(TIMER_START);
  await page.goto(url);
  await page.getByLabel('Notification permission').selectOption('granted');
  await runPanelAction(page, 'Load three months');
  await page.getByRole('button', { name: /^Writing/ }).click();
  await page.getByRole('button', { name: 'Pause', exact: true }).waitFor();
}

/** Returns the four screens as PNG files. */
async function captureScreens(browser: Browser, url: string): Promise<Buffer[]> {
  const page = await browser.newPage({
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  });
  await startSampleTimer(page, url);

  // At a phone's size, the preview hides its control panel and fills the viewport.
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.setViewportSize(PHONE_SIZE);
  await page.clock.setFixedTime(CAPTURE_TIME);

  async function captureTab(name: string, expectedText: string | RegExp) {
    await page.getByRole('tab', { name }).click();
    await page.getByText(expectedText).first().waitFor();
    await page.evaluate('document.fonts.ready.then(() => new Promise(requestIdleCallback))');
    return page.screenshot();
  }

  const lightScreens = [
    await captureTab('Track', '0:42:18'),
    await captureTab('Timeline', /^Running$/),
    await captureTab('Insights', /^Sun$/),
  ];
  await page.emulateMedia({ colorScheme: 'dark' });
  return [...lightScreens, await captureTab('Goals', 'in a row')];
}

async function writeComposite(browser: Browser, screens: Buffer[]) {
  const page = await browser.newPage({ deviceScaleFactor: DEVICE_SCALE_FACTOR });
  const images = screens.map(png => `<img src="data:image/png;base64,${png.toString('base64')}">`);
  await page.setContent(`
    <style>
      body { margin: 0 }
      main { display: flex; gap: 24px; width: max-content; padding: 24px; background: #dde1ea }
      img { width: ${PHONE_SIZE.width}px; border-radius: 44px }
    </style>
    <main>${images.join('')}</main>`);
  await page.locator('main').screenshot({ path: OUTPUT_PATH });
}

async function makeScreenshots() {
  const { build, preview } = await import('vite');
  const outDir = mkdtempSync(join(tmpdir(), 'daystripe-screens-'));
  const config = { configFile: VITE_CONFIG_PATH, logLevel: 'error', build: { outDir } } as const;
  await build(config);
  const server = await preview(config);
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const url = server.resolvedUrls?.local[0];
    if (!url) {
      throw new Error('The preview server has no local URL');
    }
    await writeComposite(browser, await captureScreens(browser, url));
    console.log(`Wrote ${OUTPUT_PATH}`);
  } finally {
    await browser.close();
    await server.close();
    rmSync(outDir, { recursive: true });
  }
}

makeScreenshots();
