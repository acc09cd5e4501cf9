import { expect, test } from '@playwright/test';
import { getButton, openPreview, openTab, runPanelAction } from './preview';

test('tapping a bar shows its figures and leads to its day', async ({ page }) => {
  await openPreview(page);
  await runPanelAction(page, 'Load three months');
  await openTab(page, 'Insights');

  await page.getByRole('img', { name: /^Bar chart by day/ }).click({ position: { x: 45, y: 100 } });
  await getButton(page, 'Open day').click();

  await expect(getButton(page, /^Monday, .*2027/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Bar chart by hour/ })).toBeVisible();
});
