import { expect, test } from '@playwright/test';
import { getButton, openPreview, openTab, runPanelAction } from './preview';

async function openSettingsWithSampleData(page) {
  await openPreview(page);
  await runPanelAction(page, 'Grant Pro');
  await runPanelAction(page, 'Load three months');
  await openTab(page, 'Settings');
}

/** Presses Share PDF, and opens the printed HTML in a page of its own. */
async function openSharedDocument(page) {
  await getButton(page, 'Share PDF').click();
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html);
  return { documentPage, rowGroupCount: html.match(/<tbody>/g).length };
}

async function expectPaginated({ documentPage, rowGroupCount }) {
  const pdf = await documentPage.pdf({ preferCSSPageSize: true });
  const sheetCount = pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
  expect(sheetCount).toBeGreaterThan(2);
  // One sheet per page element means that the engine cut nothing.
  await expect(documentPage.locator('.page')).toHaveCount(sheetCount);
  await expect(documentPage.locator('.page table:has(thead) > tbody')).toHaveCount(rowGroupCount);
}

test('a long invoice prints every row whole, under a header, on Letter', async ({ page }) => {
  await openSettingsWithSampleData(page);
  await getButton(page, /^Paper size/).click();
  await page.getByRole('radio', { name: 'US Letter' }).click();
  await getButton(page, /^Invoices/).click();
  await getButton(page, /^INV-004/).click();
  await expectPaginated(await openSharedDocument(page));
});

test('a month’s timesheet prints every row whole, under a header, on A4', async ({ page }) => {
  await openSettingsWithSampleData(page);
  await getButton(page, /^Paper size/).click();
  await page.getByRole('radio', { name: 'A4' }).click();
  await getButton(page, /^PDF export/).click();
  await page.getByRole('radio', { name: 'Last month' }).click();
  await expectPaginated(await openSharedDocument(page));
});
