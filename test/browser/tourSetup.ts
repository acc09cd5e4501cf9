import { emulatePhone, runHiddenPanelAction } from './phone';
import { getButton, openTab } from './preview';

/** Opens the preview with a running clock, which animations need. */
export async function openPhone(page, phone) {
  await emulatePhone(page, phone);
  await page.clock.install({ time: '2027-01-07T14:00Z' });
  await page.goto('/');
  await page.getByText('Where does your time go?').waitFor();
}

/** Airplane mode shows the sync banner, and saves the time that the upload would take. */
export async function loadTourData(page) {
  for (const label of ['Airplane mode', 'Grant Pro', 'Load three months', 'Use long names']) {
    await runHiddenPanelAction(page, label);
  }
}

/** Waits for the sample data's values, because a row that moves during a press misses it. */
export async function openLoadedSettings(page) {
  await openTab(page, 'Settings');
  for (const text of ['Monday', 'Off', '2 on', '10 hours', 'Last sync', '1 overdue', 'USD', 'A4']) {
    await page.getByText(text, { exact: true }).waitFor();
  }
}

export function createTourActions(page, inspectScreen) {
  return {
    page,
    pressButton: name => getButton(page, name).last().click(),
    selectRadio: name => page.getByRole('radio', { name, exact: true }).last().click(),
    /** Waits until `expectedText` shows that the screen has loaded. */
    async inspectWhenLoaded(name, expectedText) {
      await page.getByText(expectedText).filter({ visible: true }).last().waitFor();
      await inspectScreen(name);
    },
    async pickFile(buttonName, filePath) {
      const fileChooser = page.waitForEvent('filechooser');
      await getButton(page, buttonName).click();
      await (await fileChooser).setFiles(filePath);
    },
  };
}
