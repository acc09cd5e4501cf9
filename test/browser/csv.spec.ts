import { expect, test } from '@playwright/test';
import { getButton, openPreview, openTab, runPanelAction } from './preview';

test('a downloaded export is read back through the file input as duplicates', async ({ page }) => {
  await openPreview(page);
  await runPanelAction(page, 'Load three months');
  await openTab(page, 'Settings');
  await getButton(page, /^Export CSV/).click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export').click();
  const filePath = await (await download).path();
  await getButton(page, 'Back').click();

  await getButton(page, /^Import CSV/).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles(filePath);

  await expect(
    page.getByText('Every entry in this file is already in your history.'),
  ).toBeVisible();
});
