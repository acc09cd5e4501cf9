import { expect } from '@playwright/test';

/** Screen sizes and safe-area insets, in points. */
export const PHONES = {
  zoomedSe: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  proMax: { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
};

/** The app fills a viewport of this size, and the control panel is hidden. */
export async function emulatePhone(page, { width, height, insets }) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

/** Presses a control of the hidden control panel and waits until its action has finished. */
export async function runHiddenPanelAction(page, label) {
  await page.locator('#panel').getByText(label, { exact: true }).dispatchEvent('click');
  await expect(page.locator('#panel button:disabled')).toHaveCount(0);
}
