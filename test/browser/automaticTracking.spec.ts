import { expect, test } from '@playwright/test';
import { getButton, openPreview, openTab, runPanelAction, setClock } from './preview';

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await getButton(page, 'Create your first activity').click();
  await page.getByLabel('Name').fill('Training');
  await getButton(page, 'Save').click();
  await runPanelAction(page, 'Grant Pro');
  await openTab(page, 'Settings');
});

test('a place pinned on the map tracks a visit', async ({ page }) => {
  await getButton(page, 'Places, Start a timer when you arrive').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Add a place').click();
  await page.getByLabel('Name').fill('Gym');
  await getButton(page, /^Activity to start/).click();
  await page.getByRole('radio', { name: 'Training' }).click();
  await page.getByRole('img', { name: 'Map' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Gym, Training, Active/)).toBeVisible();

  await runPanelAction(page, 'Arrive at Gym');
  await setClock(page, '15:30');
  await runPanelAction(page, 'Leave Gym');

  await getButton(page, 'Back').click();
  await openTab(page, 'Track');
  await expect(getButton(page, /^Training 1h 30m today/)).toBeVisible();
});

test('a year of sleep imports as one entry a night', async ({ page }) => {
  await getButton(page, 'Health import, Add sleep and workouts').click();
  await getButton(page, 'Continue').click();
  await getButton(page, /^Log sleep as/).click();
  await page.getByRole('radio', { name: 'Training' }).click();
  await page.getByRole('radio', { name: '1 year' }).click();
  await getButton(page, 'Preview').click();

  await getButton(page, 'Import 365 entries').click();

  await expect(page.getByText('Imported 365 entries.')).toBeVisible();
});
