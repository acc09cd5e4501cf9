import { expect } from '@playwright/test';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Fixes the page's clock at `time` on 7 January 2027. Timers keep running. */
export function setClock(page, time) {
  return page.clock.setFixedTime(`2027-01-07T${time}Z`);
}

export async function openPreview(page, time = '14:00') {
  await setClock(page, time);
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Track' })).toBeVisible();
}

/** Presses a button of the control panel and waits until its action has finished. */
export async function runPanelAction(page, label) {
  const button = getButton(page.locator('#panel'), label);
  await button.click();
  await expect(button).toBeEnabled({ timeout: 90_000 });
}
