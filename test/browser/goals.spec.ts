import { expect, test } from '@playwright/test';
import { getButton, openPreview, openTab, runPanelAction } from './preview';

test('the panel lists scheduled nudges until the permission is denied', async ({ page }) => {
  await openPreview(page);
  await runPanelAction(page, 'Load three months');
  const permissionSelect = page.getByLabel('Notification permission');
  const scheduledList = page.getByLabel('Scheduled notifications');

  await permissionSelect.selectOption('granted');
  await expect(scheduledList).toContainText('Reading. 20m to go');

  await permissionSelect.selectOption('denied');
  await expect(scheduledList).toBeEmpty();
});

test('a purchase survives a reload', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Settings');
  await getButton(page, /^Daystripe Pro/).click();
  await getButton(page, 'Start free trial').click();
  await expect(page.getByText('Pro is unlocked. Thank you!')).toBeVisible();

  await page.reload();
  await openTab(page, 'Settings');

  await expect(getButton(page, /^Daystripe Pro, Free trial until/)).toBeVisible();
});
