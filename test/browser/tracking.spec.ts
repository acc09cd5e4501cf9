import { expect, test } from '@playwright/test';
import { getButton, openPreview, openTab, runPanelAction, setClock } from './preview';

test('a new user times an activity across a reload and sees the day', async ({ page }) => {
  await openPreview(page);
  await getButton(page, 'Create your first activity').click();
  await page.getByLabel('Name').fill('Reading');
  await getButton(page, 'Save').click();
  await getButton(page, /^Reading 0m today/).click();
  await expect(getButton(page, 'Pause')).toBeVisible();

  await setClock(page, '14:10');
  await page.reload();
  await expect(page.getByText('0:10:00')).toBeVisible();
  for (const [time, control, nextControl] of [
    ['14:10', 'Pause', 'Resume'],
    ['14:15', 'Resume', 'Pause'],
    ['14:20', 'Stop', /^Continue last/],
    ['14:25', /^Continue last/, 'Stop'],
    ['14:30', 'Stop', /^Continue last/],
  ]) {
    await setClock(page, time);
    await getButton(page, control).click();
    await expect(getButton(page, nextControl)).toBeVisible();
  }

  await openTab(page, 'Timeline');
  await getButton(page, 'Log time').click();
  await page.getByLabel('Start time').fill('11:00');
  await page.getByLabel('End time').fill('12:00');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Reading, 1h 00m, 11:00 – 12:00')).toBeVisible();
  await expect(getButton(page, 'Reading, 20m, 14:00 – 14:30')).toBeVisible();
});

test('swiping right on the Timeline shows the previous day', async ({ page }) => {
  await openPreview(page);
  await runPanelAction(page, 'Load three months');
  await openTab(page, 'Timeline');
  await expect(page.getByText(/tracked$/)).toBeVisible();

  await page.mouse.move(170, 450);
  await page.mouse.down();
  await page.mouse.move(400, 450, { steps: 10 });
  await page.mouse.up();

  await expect(getButton(page, /^Yesterday/)).toBeVisible();
});

test('a second tab waits until the first one closes', async ({ page, context }) => {
  await openPreview(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText(/open in another tab/)).toBeVisible();

  await page.close();

  await expect(getButton(secondPage, 'Create your first activity')).toBeVisible();
});

test('Reset empties the preview', async ({ page }) => {
  await openPreview(page);
  await runPanelAction(page, 'Load three months');
  await expect(getButton(page, /^Writing/)).toBeVisible();

  await getButton(page, 'Reset').click();

  await expect(getButton(page, 'Create your first activity')).toBeVisible();
});
