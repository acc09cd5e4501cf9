import { expect, test } from '@playwright/test';
import { expectNoLayoutFault } from './layoutFaults';
import { emulatePhone, PHONES, runHiddenPanelAction } from './phone';
import { getButton, openTab } from './preview';
import { SAMPLE_DATA_TOURS, tourFreshInstall } from './tours';
import { createTourActions, loadTourData, openPhone } from './tourSetup';

const LARGEST_FONT_SCALE = '3.571';
const KEYBOARD_HEIGHT = 216;

function createLayoutTourActions(page) {
  return createTourActions(page, async screenName => {
    for (const phone of [PHONES.zoomedSe, PHONES.proMax]) {
      await emulatePhone(page, phone);
      await expectNoLayoutFault(page, `${screenName}, ${phone.width} wide`);
    }
  });
}

async function getVerticalGap(upperLocator, lowerLocator) {
  const [upperBox, lowerBox] = await Promise.all([
    upperLocator.boundingBox(),
    lowerLocator.boundingBox(),
  ]);
  return lowerBox.y - (upperBox.y + upperBox.height);
}

test.describe('with the largest text, at 320 and 430 wide', () => {
  test.beforeEach(async ({ page }) => {
    await page.addInitScript(scale => localStorage.setItem('fontScale', scale), LARGEST_FONT_SCALE);
    await openPhone(page, PHONES.proMax);
  });

  test('a fresh install has no layout fault', async ({ page }) => {
    await tourFreshInstall(createLayoutTourActions(page));
  });

  for (const [tourName, runTour] of Object.entries(SAMPLE_DATA_TOURS)) {
    test(`the ${tourName} screens fit 40-character names`, async ({ page }) => {
      await loadTourData(page);

      await runTour(createLayoutTourActions(page));
    });
  }
});

test.describe('on the smallest iPhone', () => {
  test.beforeEach(({ page }) => openPhone(page, PHONES.zoomedSe));

  test('a toast clears the bottom controls of each screen that it outlives', async ({ page }) => {
    await runHiddenPanelAction(page, 'Airplane mode');
    await openTab(page, 'Settings');
    await getButton(page, /^Daystripe Pro/).click();
    await getButton(page, 'Start free trial').click();
    const toastButton = getButton(page, 'Dismiss');
    // A trial click waits for the end of the toast's animation.
    await toastButton.click({ trial: true });
    const expectToastAbove = locator =>
      expect.poll(() => getVerticalGap(toastButton, locator)).toBeGreaterThan(4);

    await expectToastAbove(page.getByText('Sync paused · Offline'));
    await openTab(page, 'Timeline');
    await expectToastAbove(getButton(page, 'Log time'));
  });

  test('the note and Save stay visible in the space above a keyboard', async ({ page }) => {
    await openTab(page, 'Timeline');
    await getButton(page, 'Log time').click();
    await page.getByLabel('Note').click();

    // On iOS, KeyboardAvoidingView shrinks the screen by the same amount.
    const { width, height } = PHONES.zoomedSe;
    await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });

    await expect(page.getByLabel('Note')).toBeInViewport({ ratio: 1 });
    await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
  });
});
