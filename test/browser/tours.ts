// Each tour opens some screens, sheets and dialogs, and calls `inspectScreen(name)` on each.
import { expect } from '@playwright/test';
import { getButton, openTab } from './preview';
import { runHiddenPanelAction } from './phone';
import { openLoadedSettings } from './tourSetup';

export async function tourFreshInstall({ page, pressButton, inspectWhenLoaded }) {
  await inspectWhenLoaded('Empty Track', 'Where does your time go?');
  await pressButton('Create your first activity');
  await pressButton('Save');
  await inspectWhenLoaded('New activity with an error', /^Enter a name/);
  await pressButton('Back');
  await openTab(page, 'Timeline');
  await inspectWhenLoaded('Empty Timeline', 'Nothing tracked');
  await openTab(page, 'Insights');
  await inspectWhenLoaded('Empty Insights', 'Track something to see charts');
  await openTab(page, 'Goals');
  await inspectWhenLoaded('Empty Goals', 'Set your first goal');
  await openTab(page, 'Settings');
  await runHiddenPanelAction(page, 'Airplane mode');
  await inspectWhenLoaded('Settings without Pro', 'Sync paused · Offline');
  await pressButton(/^Invoices/);
  await inspectWhenLoaded('Paywall', 'Start free trial');
}

async function tourTracking({ page, pressButton, inspectWhenLoaded }) {
  await pressButton(/^Client work.* today$/);
  await inspectWhenLoaded('Track', /since 14:/);
  await pressButton(/since 14:/);
  await inspectWhenLoaded('Late start', '30 minutes ago');
  await pressButton('Close');
  await pressButton('Edit activities');
  await inspectWhenLoaded('Edit activities', /^Writing/);
  await pressButton(/^Edit Writing/);
  await inspectWhenLoaded('Activity Editor', 'Delete activity');
  await pressButton('Edit group');
  await inspectWhenLoaded('Group sheet', 'Delete group');
  await pressButton('Close');
  await pressButton('Delete activity');
  await inspectWhenLoaded('Delete dialog', 'Keep entries');
  await page.clock.setSystemTime('2027-01-08T06:00Z');
  await page.reload();
  await inspectWhenLoaded('Forgotten timer', 'Forgot to stop?');
}

async function tourTimeline({ page, pressButton, selectRadio, inspectWhenLoaded }) {
  await openTab(page, 'Timeline');
  await inspectWhenLoaded('Timeline', /tracked$/);
  await pressButton(/choose a day$/);
  await inspectWhenLoaded('Month sheet', 'Go to today');
  await pressButton('Close');
  await pressButton('Show as list');
  await getButton(page, /^Fill gap/)
    .first()
    .click();
  await inspectWhenLoaded('Gap sheet', 'Likeliest first');
  await pressButton('Close');
  await pressButton('Log time');
  await pressButton(/^Activity,/);
  await selectRadio(/^Writing/);
  await page.getByLabel('Start time').fill('05:00');
  await page.getByLabel('End time').fill('06:00');
  await pressButton('Save');
  await inspectWhenLoaded('Overlap dialog', 'Allow overlap');
  await pressButton('Allow overlap');
  await inspectWhenLoaded('Day list with a toast', '1 to review');
  await pressButton('1 to review');
  await inspectWhenLoaded('To review', 'Trim overlap');
  await pressButton(/^Writing/);
  await inspectWhenLoaded('Entry Editor', 'Split in two');
  await pressButton('Split in two');
  await inspectWhenLoaded('Split sheet', 'Split at');
}

async function tourSearch({ page, pressButton, inspectWhenLoaded }) {
  await openTab(page, 'Timeline');
  await pressButton('Search');
  await page.getByLabel('Notes and activities').fill('Soup');
  await inspectWhenLoaded('Search', /entries ·/);
  await pressButton('Select');
  await pressButton('Select all');
  await inspectWhenLoaded('Search selection', /^[1-9]\d* selected/);
  await pressButton('Delete');
  await getButton(page.getByRole('alertdialog'), 'Delete').click();
  await pressButton('Dismiss');
  await pressButton('Back');
  await openLoadedSettings(page);
  await pressButton(/^Recently deleted/);
  await inspectWhenLoaded('Recently deleted', /^Restore all/);
}

async function tourInsightsAndGoals({ page, pressButton, selectRadio, inspectWhenLoaded }) {
  await openTab(page, 'Insights');
  await pressButton('Figures');
  await inspectWhenLoaded('A week in Insights', 'Open Timeline');
  await selectRadio('Year');
  await pressButton('Previous year');
  await inspectWhenLoaded('A year in Insights', 'Last year');
  await pressButton('More ranges');
  await inspectWhenLoaded('Range sheet', 'Custom range');
  await pressButton('Close');
  await openTab(page, 'Goals');
  await inspectWhenLoaded('Goals', 'At least 20m a day');
  await pressButton(/At least 20m a day/);
  await inspectWhenLoaded('Goal Editor', 'Delete goal');
  await pressButton(/^Activity,/);
  await selectRadio(/^Sleep/);
  await selectRadio('At most');
  await pressButton('Save');
  await inspectWhenLoaded('In-app nudge', /^Notifications are off$/);
}

async function tourInvoices({ page, pressButton, inspectWhenLoaded }) {
  await openLoadedSettings(page);
  await pressButton(/^Currency/);
  await inspectWhenLoaded('Currency sheet', /^USD ·/);
  await pressButton('Close');
  await pressButton(/^PDF export/);
  await inspectWhenLoaded('PDF export', /^The PDF also has/);
  await pressButton('Back');
  await pressButton(/^Invoices/);
  await inspectWhenLoaded('Invoices', /^INV-005/);
  await pressButton(/^INV-004/);
  await inspectWhenLoaded('Invoice', 'Void invoice');
  await pressButton(/^Show all/);
  await inspectWhenLoaded('Invoice lines', 'Lines');
  await pressButton('Close');
  await pressButton('Back');
  await pressButton('New invoice');
  await inspectWhenLoaded('Invoice Builder', /^Issue invoice for/);
  await pressButton('Saved clients');
  await inspectWhenLoaded('Saved clients', 'Fictional Press');
  await pressButton('Close');
  await pressButton(/Sender and payment terms$/);
  await inspectWhenLoaded('Your details', 'Payment is due');
}

async function tourAutomation({ page, pressButton, selectRadio, inspectWhenLoaded }) {
  await openLoadedSettings(page);
  await pressButton(/^Reminders/);
  await inspectWhenLoaded('Reminders', /^Morning run/);
  await pressButton(/^Morning run/);
  await inspectWhenLoaded('Reminder Editor', 'Delete reminder');
  await pressButton('Back');
  await pressButton('Back');
  await pressButton(/^Places/);
  await inspectWhenLoaded('Places', 'Track when you arrive');
  await pressButton(/^Gym/);
  await inspectWhenLoaded('Place Editor', 'Delete place');
  await pressButton('Back');
  await pressButton('Back');
  await pressButton(/^Calendar import/);
  await pressButton('Continue');
  await inspectWhenLoaded('Calendar import', 'Log events as');
  await pressButton('Back');
  await pressButton(/^Health import/);
  await pressButton('Continue');
  await pressButton(/^Log workouts as/);
  await selectRadio(/^Exercise/);
  await inspectWhenLoaded('Health import', 'Log sleep as');
  await pressButton('Preview');
  await inspectWhenLoaded('Health preview', 'To add');
  await pressButton(/^Import \d/);
  await inspectWhenLoaded('Health result', 'Undo import');
}

async function tourFiles({ page, pressButton, pickFile, inspectWhenLoaded }) {
  await openLoadedSettings(page);
  await pressButton(/^Export CSV/);
  await inspectWhenLoaded('Export CSV', /^[\d,]+h$/);
  await pressButton('Back');
  await pressButton(/^Import CSV/);
  await inspectWhenLoaded('Import CSV', 'Bring your history');
  await pickFile('Choose a file', 'test/fixtures/csv/ambiguous.csv');
  await inspectWhenLoaded('CSV date order', 'Day first');
  await pressButton(/Day first$/);
  await pickFile(/^File,/, 'test/fixtures/csv/bad-rows.csv');
  await inspectWhenLoaded('CSV preview', 'Why rows are skipped');
  await pressButton(/^Columns/);
  await inspectWhenLoaded('CSV columns', 'Match the columns');
  await pressButton('Continue');
  await pressButton(/^Import \d/);
  await inspectWhenLoaded('CSV result', 'Undo import');
}

async function tourSettings({ page, pressButton, selectRadio, inspectWhenLoaded }) {
  await pressButton(/^Client work.* today$/);
  await openLoadedSettings(page);
  await runHiddenPanelAction(page, 'Airplane mode');
  await inspectWhenLoaded('Settings', /^Nothing$/);
  await runHiddenPanelAction(page, 'Airplane mode');
  await runHiddenPanelAction(page, 'Edit the latest entry');
  await page.clock.setSystemTime('2027-01-07T14:30Z');
  await runHiddenPanelAction(page, 'Widget: stop');
  await runHiddenPanelAction(page, 'Airplane mode');
  await pressButton(/^Sync conflicts/);
  await inspectWhenLoaded('Sync conflicts', 'Other version');
  await pressButton('Back');
  await pressButton(/^Widget and Siri/);
  await pressButton('Pin an activity');
  await selectRadio(/^Writing/);
  await pressButton('Pin an activity');
  await selectRadio(/^Reading/);
  await inspectWhenLoaded('Widget and Siri', 'Pinned · 2 of 4');
}

async function tourRecovery({ page, pressButton, inspectWhenLoaded }) {
  // The daily snapshot is taken a few seconds after launch.
  await page.reload();
  await openLoadedSettings(page);
  await page.clock.fastForward(5000);
  await pressButton(/^Backups/);
  await expect(async () => {
    await pressButton('Back');
    await pressButton(/^Backups/);
    await page.getByText('Daily snapshot').waitFor({ timeout: 500 });
  }).toPass();
  await inspectWhenLoaded('Backups', 'Daily snapshot');
  await getButton(page, /Daily snapshot$/)
    .first()
    .click();
  await inspectWhenLoaded('Restore dialog', 'Replace my data');
  await pressButton('Cancel');
  await pressButton('Back');
  await pressButton(/^Export CSV/);
  await page.evaluate(() => {
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        throw new Error('Injected render failure');
      },
    });
  });
  // Any write makes the screen render again.
  await runHiddenPanelAction(page, 'Expire Pro');
  await inspectWhenLoaded('Error boundary', 'This screen ran into a problem');
  await runHiddenPanelAction(page, 'Corrupt the database');
  await inspectWhenLoaded('Unreadable database', 'Daily snapshot');
}

/** These tours expect Pro and three months of sample data. */
export const SAMPLE_DATA_TOURS = {
  tracking: tourTracking,
  timeline: tourTimeline,
  search: tourSearch,
  'insights and goals': tourInsightsAndGoals,
  invoices: tourInvoices,
  automation: tourAutomation,
  files: tourFiles,
  settings: tourSettings,
  recovery: tourRecovery,
};
