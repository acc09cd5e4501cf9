import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { expectNoLayoutFault } from './layoutFaults';
import { PHONES } from './phone';
import { SAMPLE_DATA_TOURS, tourFreshInstall } from './tours';
import { createTourActions, loadTourData, openPhone } from './tourSetup';

/** axe skips the contrast of text that is scrolled out of view, so the screen is very tall. */
const TALL_PHONE = { ...PHONES.zoomedSe, height: 2000 };

async function findSeriousViolations(page) {
  // The page has no frames, so legacy mode runs the same rules without opening a second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

/** Checks each screen's layout at the default text size, then runs axe in both colour schemes. */
function createAxeTourActions(page) {
  let colorSchemes = ['light', 'dark'];
  return createTourActions(page, async screenName => {
    await expectNoLayoutFault(page, screenName);
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate('new Promise(requestAnimationFrame)');
      // A run during a sheet's fade or the theme's render reads intermediate colours.
      await expect
        .poll(() => findSeriousViolations(page), `${screenName}, ${colorScheme}`)
        .toEqual([]);
    }
    // The next screen starts in the current scheme, which saves a render.
    colorSchemes = colorSchemes.toReversed();
  });
}

test('a fresh install is accessible in light and dark', async ({ page }) => {
  await openPhone(page, TALL_PHONE);

  await tourFreshInstall(createAxeTourActions(page));
});

for (const [tourName, runTour] of Object.entries(SAMPLE_DATA_TOURS)) {
  test(`the ${tourName} screens are accessible in light and dark`, async ({ page }) => {
    await openPhone(page, TALL_PHONE);
    await loadTourData(page);

    await runTour(createAxeTourActions(page));
  });
}
