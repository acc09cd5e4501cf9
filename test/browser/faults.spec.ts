import { expect, test } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';
import { createRandom } from '../../dev/sampleData/random';
import { getButton, openPreview, openTab, runPanelAction } from './preview';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 6);
const IMPORT_ROW_COUNT = 3000;

/** Files with different notes share no duplicates. */
function buildCsvFile(note) {
  const formatMinute = index => new Date(Date.UTC(2025, 0, 1, 0, index)).toISOString();
  const rows = Array.from(
    { length: IMPORT_ROW_COUNT },
    (_, index) => `Reading,${formatMinute(index)},${formatMinute(index + 1)},${note}`,
  );
  const buffer = Buffer.from(['activity,start,end,note', ...rows].join('\n'));
  return { name: 'history.csv', mimeType: 'text/csv', buffer };
}

async function chooseFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await getButton(page, name).click();
}

async function downloadBackup(page, filePath) {
  await openSetting(page, 'Backups');
  const download = page.waitForEvent('download');
  await getButton(page, 'Save a backup').click();
  await (await download).saveAs(filePath);
}

/** Fails unless the integrity check passes. */
async function countEntries(page) {
  await runPanelAction(page, 'Check integrity');
  const report = page.getByText(/^Integrity:/);
  await expect(report).toHaveText(/^Integrity: ok\. Entries: \d+$/);
  return Number((await report.textContent()).split(' ').at(-1));
}

/** Crashes the renderer process, so that neither the page nor its worker can finish anything. */
async function killPage(page, devToolsSession) {
  const crash = page.waitForEvent('crash');
  // A crashed renderer never answers the command.
  devToolsSession.send('Page.crash').catch(() => undefined);
  await crash;
  await page.close();
}

test('a killed tab keeps every confirmed write, and all or none of any other', async ({
  context,
}, testInfo) => {
  test.setTimeout(60_000 + KILL_COUNT * 30_000);
  const random = createRandom(1);
  const backupPath = testInfo.outputPath('backup.jsonl');
  let page = await context.newPage();
  await openPreview(page, '00:00');
  await runPanelAction(page, 'Load three months');
  const backupEntryCount = await countEntries(page);
  await downloadBackup(page, backupPath);
  await getButton(page, 'Back').click();
  await openTab(page, 'Track');

  // Each opens its screen. `button` starts the write, and `confirmation` reports its success.
  const preparations = [
    async previousCount => ({
      button: getButton(page, /^Writing/),
      confirmation: getButton(page, 'Pause'),
      expectedCount: previousCount + 1,
    }),
    async previousCount => {
      await openSetting(page, /^Import CSV/);
      await chooseFile(page, 'Choose a file', buildCsvFile(previousCount));
      return {
        button: getButton(page, /^Import [\d,]+ entries/),
        confirmation: page.getByText(/^Imported [\d,]+ entries/),
        expectedCount: previousCount + IMPORT_ROW_COUNT,
      };
    },
    async () => {
      await openSetting(page, 'Backups');
      await chooseFile(page, 'Restore from a file', backupPath);
      return {
        button: getButton(page, 'Replace my data'),
        confirmation: page.getByText('Your data was restored'),
        expectedCount: backupEntryCount,
      };
    },
  ];

  const durationsMs = new Map();
  let entryCount = backupEntryCount;
  let rollbackCount = 0;
  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
    await expect(getButton(page, /^Writing/).first()).toBeVisible();
    if (await getButton(page, 'Stop').isVisible()) {
      await getButton(page, 'Stop').click();
      await getButton(page, 'Dismiss').first().click();
    }
    const prepareWrite = preparations[killIndex % preparations.length];
    const { button, confirmation, expectedCount } = await prepareWrite(entryCount);
    const devToolsSession = await context.newCDPSession(page);

    // The first write of each kind is killed once confirmed, the others at any point of its duration.
    await button.waitFor();
    const startedAt = Date.now();
    await button.dispatchEvent('click');
    const isConfirmed = await Promise.race([
      confirmation.waitFor().then(
        () => true,
        () => false,
      ),
      ...(durationsMs.has(prepareWrite)
        ? [setTimeout(random.nextFraction() * durationsMs.get(prepareWrite), false)]
        : []),
    ]);
    if (isConfirmed) {
      durationsMs.set(prepareWrite, 1.2 * (Date.now() - startedAt));
    }
    await killPage(page, devToolsSession);

    page = await context.newPage();
    await openPreview(page, new Date((killIndex + 1) * 1000).toISOString().slice(11, 19));
    const allowedCounts = isConfirmed ? [expectedCount] : [entryCount, expectedCount];
    entryCount = await countEntries(page);
    expect(allowedCounts, `kill ${killIndex}`).toContain(entryCount);
    rollbackCount += entryCount === expectedCount ? 0 : 1;
  }
  console.log(`${KILL_COUNT} kills: ${KILL_COUNT - rollbackCount} committed, ${rollbackCount} not`);
});

test('the preview requests nothing beyond its own origin', async ({ page, context, baseURL }) => {
  const origins = new Set();
  context.on('request', request => origins.add(new URL(request.url()).origin));
  page.on('websocket', socket => origins.add(socket.url()));

  await openPreview(page);
  await runPanelAction(page, 'Load three months');
  await runPanelAction(page, 'Grant Pro');
  for (const tabName of ['Timeline', 'Insights', 'Goals']) {
    await openTab(page, tabName);
  }
  await openSetting(page, /^Places/);
  await getButton(page.locator('#app'), /^Gym/).click();
  await expect(getButton(page, 'Save')).toBeVisible();

  expect([...origins]).toEqual([baseURL]);
});
