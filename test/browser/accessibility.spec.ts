import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { PHONES } from './phone';
import { SAMPLE_DATA_TOURS, tourFreshInstall } from './tours';
import { createTourActions, loadTourData, openPhone } from './tourSetup';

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

function createAxeTourActions(page) {
  let colorSchemes = ['light', 'dark'];
  return createTourActions(page, async screenName => {
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate('new Promise(requestAnimationFrame)');
      expect.soft(await findSeriousViolations(page), `${screenName}, ${colorScheme}`).toEqual([]);
    }
    // The next screen starts in the current scheme, which saves a render.
    colorSchemes = colorSchemes.toReversed();
  });
}

test('a fresh install has no serious axe finding, in light or dark', async ({ page }) => {
  await openPhone(page, PHONES.mini);

  await tourFreshInstall(createAxeTourActions(page));
});

for (const [tourName, runTour] of Object.entries(SAMPLE_DATA_TOURS)) {
  test(`the ${tourName} screens have no serious axe finding, in light or dark`, async ({
    page,
  }) => {
    await openPhone(page, PHONES.mini);
    await loadTourData(page);

    await runTour(createAxeTourActions(page));
  });
}
