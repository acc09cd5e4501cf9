import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/constants/time';
import { createGroup } from '../../src/services/activities/groups';
import { startTimer } from '../../src/services/timer';
import {
  getButton,
  launchApp,
  openTab,
  pickDate,
  pressButton,
  pressControl,
  runAndFlush,
} from '../harness/app';
import { addActivity, addEntry, grantPro } from '../harness/services';
import { parseTime } from '../harness/time';

async function openInsights(addData = async _services => {}) {
  const app = await launchApp();
  await runAndFlush(() => addData(app.services));
  await openTab('Insights');
  return app;
}

/** Adds 60 minutes of Reading and 30 of Writing today, and 2 hours of Reading last week. */
async function addHistory(services) {
  const readingId = await addActivity(services, 'Reading');
  const { result: groupId } = await createGroup(services, 'Work');
  await addEntry(services, readingId, '09:00', '10:00');
  await addEntry(services, await addActivity(services, 'Writing', { groupId }), '10:00', '10:30');
  await addEntry(services, readingId, '2026-12-29 09:00', '2026-12-29 11:00');
}

function getChart(name) {
  return screen.getByRole('img', { name });
}

test('check 6: 60 and 30 minutes today show as 67% and 33%', async () => {
  await openInsights(addHistory);

  await pressControl('radio', 'Day');

  expect(getChart(/^Ring/)).toHaveAccessibleName('Ring chart of 1h 30m: Reading 67%, Writing 33%.');
  expect(screen.getByText('67%')).toBeVisible();
  expect(screen.getByText('33%')).toBeVisible();
});

test('with no entries, the empty state is shown', async () => {
  await openInsights();

  expect(screen.getByText('Track something to see charts')).toBeVisible();
});

test('every chart obeys a filter chip', async () => {
  await openInsights(addHistory);

  await pressControl('checkbox', 'Work group');

  expect(getChart(/^Bar/)).toHaveAccessibleName(/day\. 30m in total/);
  expect(getChart(/^Ring/)).toHaveAccessibleName(/: Writing 100%/);
  expect(getChart(/^Trend/)).toHaveAccessibleName(/^Trend of Writing/);
  expect(screen.getByLabelText(/^All, 30m,/)).toBeVisible();
});

test('the ring rolls up by group', async () => {
  await openInsights(addHistory);

  await pressControl('radio', 'Group');

  expect(getChart(/^Ring/)).toHaveAccessibleName(/No group 67%, Work 33%/);
});

test('"Today" returns from an earlier period', async () => {
  await openInsights(addHistory);
  await pressButton('Previous week');
  expect(screen.getByText('2h 00m tracked')).toBeVisible();

  await pressButton('Today');

  expect(screen.getByText('1h 30m · 30m behind last week')).toBeVisible();
});

test('the title changes only once the charts of the new period have loaded', async () => {
  const { services } = await openInsights(addHistory);
  let releaseDatabase;
  services.database.read(() => new Promise(resolve => (releaseDatabase = resolve)));

  await pressButton('Previous week');
  const titleWhileLoading = screen.queryByText('Last week');
  await runAndFlush(releaseDatabase);

  expect(titleWhileLoading).toBeNull();
  expect(screen.getByText('Last week')).toBeVisible();
});

test('the figures of a bar lead to its Timeline', async () => {
  await openInsights(addHistory);
  await pressButton('Previous week');
  await pressButton('Figures');

  await pressButton('Open Timeline');

  expect(getButton(/^Reading, 2h 00m/)).toBeVisible();
});

test('a month of the heat map leads to that month', async () => {
  await openInsights(addHistory);
  await pressControl('radio', 'Year');
  await pressButton('Previous year');

  await pressButton('December 2026, 2h 00m on 1 day');

  expect(getButton(/^Last month, December 2026/)).toBeVisible();
});

test('a custom range includes its first and last day', async () => {
  await openInsights(addHistory);
  await pressButton('More ranges');
  await pickDate('From', '2026-12-29');
  await pickDate('To', '2027-01-07');

  await pressButton('Show this range');

  expect(getChart(/^Bar/)).toHaveAccessibleName(/3h 30m in total/);
});

test('a custom range of more than 100 years is refused', async () => {
  await openInsights();
  await pressButton('More ranges');

  await pickDate('From', '1900-01-01');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a range of up to 100 years.');
  expect(getButton('Show this range')).toBeDisabled();
});

test('the charts follow a running timer', async () => {
  const app = await openInsights(async services =>
    startTimer(services, await addActivity(services, 'Reading')),
  );

  await app.advanceTime(25 * MINUTE_MS);

  expect(getChart(/^Ring/)).toHaveAccessibleName('Ring chart of 25m: Reading 100%.');
});

test('a Pro user sees earnings per activity and in total', async () => {
  await openInsights(async services => {
    await grantPro(services);
    const designId = await addActivity(services, 'Design', { hourlyRate: '50' });
    const reviewId = await addActivity(services, 'Review', { hourlyRate: '32.25' });
    await addEntry(services, designId, '09:00', '10:30');
    await addEntry(services, reviewId, '11:00', '11:30');
  });

  for (const amount of ['$75.00', '$16.13', '$91.13']) {
    expect(screen.getByText(amount)).toBeVisible();
  }
});

test('the PDF button opens the Paywall for a free user', async () => {
  await openInsights();

  await pressButton('Export PDF, requires Pro');

  expect(screen.getByRole('heading', { name: 'Daystripe Pro' })).toBeVisible();
});

test('the PDF button opens a timesheet of the period and the filter', async () => {
  const { services } = await openInsights(addHistory);
  await runAndFlush(() => grantPro(services));
  await pressControl('checkbox', 'Work group');

  await pressButton('Export PDF');

  expect(screen.getByLabelText('From').props.value).toBe(parseTime('2027-01-04 00:00'));
  expect(getButton('Activities, Writing')).toBeVisible();
});
