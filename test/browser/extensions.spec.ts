import { expect, test } from '@playwright/test';
import { getButton, openPreview, runPanelAction, setClock } from './preview';

test('Track follows writes made outside the app', async ({ page }) => {
  await openPreview(page);
  await getButton(page, 'Create your first activity').click();
  await page.getByLabel('Name').fill('Reading');
  await getButton(page, 'Save').click();

  await runPanelAction(page, 'Siri: log 30 min of Reading');
  await expect(getButton(page, /^Reading 30m today/)).toBeVisible();

  await runPanelAction(page, 'Widget: start Reading');
  await expect(getButton(page, 'Pause')).toBeVisible();

  await setClock(page, '14:10');
  await runPanelAction(page, 'Widget: pause');
  await expect(getButton(page, 'Resume')).toBeVisible();

  await runPanelAction(page, 'Widget: stop');
  await expect(getButton(page, /^Reading 40m today/)).toBeVisible();
});
