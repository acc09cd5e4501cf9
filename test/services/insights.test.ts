import { HOUR_MS } from '../../src/constants/time';
import { upsertRecords } from '../../src/db/repositories/records';
import { buildInsightsReport } from '../../src/rules/insights/report';
import { WEEK_STARTS_ON } from '../../src/rules/settings';
import { loadInsights } from '../../src/services/insights';
import { saveSetting } from '../../src/services/settings';
import { addActivity, addEntry, grantPro, openTestServices } from '../harness/services';
import { parseInterval, parseTime, setTimeZone } from '../harness/time';

const TODAY = { kind: 'day', date: null };
const THIS_WEEK = { kind: 'week', date: null };
const ALL_TIME = { kind: 'allTime' };

async function openWithEntries(now, ...spans) {
  const services = await openTestServices(now);
  const activityId = await addActivity(services, 'Reading');
  for (const span of spans) {
    await addEntry(services, activityId, ...span);
  }
  return services;
}

async function loadReport(services, period, ...options) {
  return buildInsightsReport(await loadInsights(services, period), ...options);
}

function listHours(series) {
  return series.map(({ name, totalMs }) => [name, totalMs / HOUR_MS]);
}

describe('an hour each on Saturday and Sunday, seen on Monday', () => {
  const openWithWeekend = () =>
    openWithEntries(
      '2022-06-13 09:00',
      ['2022-06-11 10:00', '2022-06-11 11:00'],
      ['2022-06-12 10:00', '2022-06-12 11:00'],
    );
  const LAST_WEEK = { kind: 'week', date: '2022-06-06' };

  test('is 2:00 last week if weeks start on Monday', async () => {
    const report = await loadReport(await openWithWeekend(), LAST_WEEK);

    expect(report.total.totalMs).toBe(2 * HOUR_MS);
  });

  test('is 1:00 last week if weeks start on Sunday', async () => {
    const services = await openWithWeekend();
    await saveSetting(services, WEEK_STARTS_ON, 0);

    expect((await loadReport(services, LAST_WEEK)).total.totalMs).toBe(HOUR_MS);
  });
});

test('an entry across midnight is split between two bars', async () => {
  const services = await openWithEntries('14:00', ['2027-01-04 22:30', '2027-01-05 06:30']);

  const { bars } = await loadReport(services, THIS_WEEK);

  expect(bars.slice(0, 2)).toMatchObject([
    { totalMs: 1.5 * HOUR_MS, cumulativeMs: 1.5 * HOUR_MS },
    { totalMs: 6.5 * HOUR_MS, cumulativeMs: 8 * HOUR_MS },
  ]);
});

test('a 25-hour day has 25 bars', async () => {
  setTimeZone('Europe/Berlin');
  const services = await openWithEntries('14:00', ['2025-10-25 12:00', '2025-10-27 12:00']);

  const { total } = await loadReport(services, { kind: 'day', date: '2025-10-26' });

  expect(total.barsMs).toEqual(Array(25).fill(HOUR_MS));
});

test('an unfinished week is compared with the same part of the last one', async () => {
  const services = await openWithEntries(
    '14:00',
    ['09:00', '12:00'],
    ['2026-12-31 13:00', '2026-12-31 20:00'],
  );

  expect((await loadReport(services, THIS_WEEK)).total.changeMs).toBe(2 * HOUR_MS);
});

test('the daily average covers the days from the first entry to today', async () => {
  const services = await openWithEntries('14:00', ['2027-01-05 09:00', '2027-01-05 15:00']);

  expect((await loadReport(services, THIS_WEEK)).total.dailyAverageMs).toBe(2 * HOUR_MS);
});

test('all time has a bar for each year since the first entry', async () => {
  const services = await openWithEntries(
    '14:00',
    ['2023-06-01 09:00', '2023-06-01 11:00'],
    ['09:00', '10:00'],
  );

  expect((await loadReport(services, ALL_TIME)).total.barsMs).toEqual([
    2 * HOUR_MS,
    0,
    0,
    0,
    HOUR_MS,
  ]);
});

test('all time includes entries that a clock set backwards puts in the future', async () => {
  const services = await openWithEntries('14:00', ['09:00', '10:00']);
  services.devices.clock.setTime(parseTime('2027-01-01 12:00'));

  expect((await loadReport(services, ALL_TIME)).total.totalMs).toBe(HOUR_MS);
});

test('an entry with no known activity counts as "Deleted activity"', async () => {
  const services = await openTestServices();
  const entry = { id: 'entry', activityId: 'unknown', source: 'manual', startUtcOffset: 0 };
  await services.database.write((session, updatedAt) =>
    upsertRecords(session, 'entry', [{ ...entry, ...parseInterval('09:00', '10:00'), updatedAt }]),
  );

  expect(listHours((await loadReport(services, TODAY)).series)).toEqual([['Deleted activity', 1]]);
});

test('a filter for an activity that no longer exists is ignored', async () => {
  const services = await openWithEntries('14:00', ['09:00', '10:00']);

  expect((await loadReport(services, TODAY, ['removed'])).total.totalMs).toBe(HOUR_MS);
});

test('of 30 activities, the charts merge the 22 smallest', async () => {
  const services = await openTestServices();
  for (let index = 0; index < 30; index++) {
    const activityId = await addActivity(services, `Activity ${index}`);
    await addEntry(services, activityId, '09:00', index < 22 ? '10:00' : '11:00');
  }

  const { chartSeries } = await loadReport(services, TODAY);

  expect(listHours(chartSeries.slice(7))).toEqual([
    ['Activity 29', 2],
    ['22 others', 22],
  ]);
});

describe('a parent with 1 hour and a subcategory with 2', () => {
  async function openWithSubcategory() {
    const services = await openTestServices();
    await grantPro(services);
    const parentId = await addActivity(services, 'Client');
    const childId = await addActivity(services, 'Calls', { parentId });
    await addEntry(services, parentId, '09:00', '10:00');
    await addEntry(services, childId, '10:00', '12:00');
    return { services, parentId, childId };
  }

  test('roll up to 3 hours', async () => {
    const { services } = await openWithSubcategory();

    const { series } = await loadReport(services, TODAY, [], 'parent');

    expect(listHours(series)).toEqual([['Client', 3]]);
  });

  test('are both included by a filter for the parent', async () => {
    const { services, parentId } = await openWithSubcategory();

    const { series } = await loadReport(services, TODAY, [parentId]);

    expect(listHours(series)).toEqual([
      ['Client › Calls', 2],
      ['Client', 1],
    ]);
  });

  test('count once when both are in the filter', async () => {
    const { services, parentId, childId } = await openWithSubcategory();

    const { total } = await loadReport(services, TODAY, [parentId, childId]);

    expect(total.totalMs).toBe(3 * HOUR_MS);
  });
});
