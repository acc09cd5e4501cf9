import { expect, test } from '@playwright/test';
import { getButton, openPreview, openTab, runPanelAction, setClock } from './preview';

test('a timer stopped in airplane mode conflicts with an edit from the second phone', async ({
  page,
}) => {
  await openPreview(page);
  await getButton(page, 'Create your first activity').click();
  await page.getByLabel('Name', { exact: true }).fill('Reading');
  await getButton(page, 'Save').click();
  const tile = page.getByRole('button', { name: /^Reading/ }).last();
  await tile.click();
  await openTab(page, 'Settings');
  await expect(page.getByText('Nothing', { exact: true })).toBeVisible();

  await page.getByLabel('Airplane mode').check();
  await expect(page.getByText('Sync paused · Offline')).toBeVisible();
  await runPanelAction(page, 'Edit the latest entry');
  await setClock(page, '14:30');
  await openTab(page, 'Track');
  await tile.click();
  await page.getByLabel('Airplane mode').uncheck();
  await expect(page.getByText(/Sync paused/)).toBeHidden();

  await openTab(page, 'Settings');
  await getButton(page, 'Sync conflicts, 1').click();
  await expect(page.getByText('Edited on the second phone')).toBeVisible();
});
