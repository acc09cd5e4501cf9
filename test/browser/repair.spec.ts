import { expect, test } from '@playwright/test';
import { getButton, openPreview, openTab, setClock } from './preview';

/** Runs a Reading timer from 01:00 to 10:00, then opens the Timeline at 11:00. */
test.beforeEach(async ({ page }) => {
  await openPreview(page, '01:00');
  await getButton(page, 'Create your first activity').click();
  await page.getByLabel('Name').fill('Reading');
  await getButton(page, 'Save').click();
  await getButton(page, /^Reading 0m today/).click();
  await expect(getButton(page, 'Stop')).toBeVisible();
  await setClock(page, '10:00');
  await getButton(page, 'Stop').click();
  await getButton(page, 'Dismiss').click();
  await setClock(page, '11:00');
  await openTab(page, 'Timeline');
});

test('a tap on the blank area under a block offers to fill it', async ({ page }) => {
  await getButton(page, 'Fill gap, 1h 00m, 10:00 – 11:00').click();
  await page.getByRole('radio', { name: 'Reading' }).click();

  await expect(getButton(page, 'Reading, 1h 00m, 10:00 – 11:00')).toBeVisible();
});

test('a block whose top is scrolled out of view still shows its name', async ({ page }) => {
  const block = getButton(page, /^Reading, 9h 00m/);

  await expect(block.getByText('Reading')).toBeInViewport();
  await expect(page.getByText('02:00', { exact: true })).not.toBeInViewport();
});
