import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { getPeriodBounds, splitIntoPeriods } from '../../src/rules/calendar';
import {
  computeBarLayout,
  computeTrendPaths,
  listDurationTicks,
} from '../../src/rules/insights/geometry';
import { buildHeatMap } from '../../src/rules/insights/heatMap';
import { describePeriod } from '../../src/rules/insights/labels';
import { getBarUnit, getComparisonRange, stepPeriod } from '../../src/rules/insights/period';
import { parseInterval, parseTime, setTimeZone } from '../harness/time';

function createContext(time = '14:00') {
  const now = parseTime(time);
  return { now, weekStartsOn: 1, history: { start: parseTime('2020-01-01 09:00'), end: now + 1 } };
}

describe('the comparison range', () => {
  test.each([
    ['day', '2025-10-27 09:00', '2025-10-26 00:00', '2025-10-26 09:00'],
    ['week', '2025-04-02 12:00', '2025-03-24 00:00', '2025-03-26 12:00'],
    ['month', '2025-03-10 08:00', '2025-02-01 00:00', '2025-02-10 08:00'],
    ['month', '2025-03-31 08:00', '2025-02-01 00:00', '2025-03-01 00:00'],
    ['year', '2027-01-07 14:00', '2026-01-01 00:00', '2026-01-07 14:00'],
  ])('of this %s at %s in Berlin is %s to %s', (kind, now, start, end) => {
    setTimeZone('Europe/Berlin');

    expect(getComparisonRange({ kind, date: null }, createContext(now))).toEqual(
      parseInterval(start, end),
    );
  });

  test('is absent for the first period of the history', () => {
    expect(getComparisonRange({ kind: 'year', date: '2020-01-01' }, createContext())).toBeNull();
  });

  test('of a finished February is all of January', () => {
    expect(getComparisonRange({ kind: 'month', date: '2026-02-10' }, createContext())).toEqual(
      parseInterval('2026-01-01 00:00', '2026-02-01 00:00'),
    );
  });
});

test('a custom range steps by its own length, also from a day with no midnight', () => {
  setTimeZone('America/Santiago');
  const period = { kind: 'custom', firstDate: '2025-09-07', lastDate: '2025-09-09' };

  expect(stepPeriod(period, -1, createContext())).toMatchObject({
    firstDate: '2025-09-04',
    lastDate: '2025-09-06',
  });
});

test('stepping into the current period makes it follow today', () => {
  expect(stepPeriod({ kind: 'month', date: '2026-12-31' }, 1, createContext()).date).toBeNull();
});

test.each([
  ['2026-01-02', 'hour'],
  ['2026-02-01', 'day'],
  ['2027-01-01', 'month'],
  ['2030-01-01', 'year'],
])('from 2026-01-01 to %s, a bar is one %s', (endDate, expected) => {
  expect(getBarUnit(parseInterval('2026-01-01 00:00', `${endDate} 00:00`))).toBe(expected);
});

test.each([
  ['week', '2026-12-28', 'Last week', 'Dec 28 – Jan 3'],
  ['week', '2025-12-31', 'Dec 29 – Jan 4', '2025 – 2026'],
  ['month', null, 'This month', 'January 2027'],
])('the %s of %s is titled "%s"', (kind, date, title, subtitle) => {
  expect(describePeriod({ kind, date }, createContext())).toEqual({ title, subtitle });
});

test('the axis reaches the tallest bar', () => {
  const minutes = fc.oneof(fc.nat(3000), fc.nat(100_000), fc.nat(2_000_000));
  fc.assert(
    fc.property(minutes, maxMinutes => {
      const maxMs = maxMinutes * MINUTE_MS;
      expect(listDurationTicks(maxMs).at(-1)).toBeGreaterThanOrEqual(maxMs);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

describe('a bar layout', () => {
  const ticks = [0, 1, 2].map(hours => ({ value: hours * HOUR_MS, label: `${hours}h` }));
  const seriesValues = [
    [HOUR_MS, 0],
    [HOUR_MS, HOUR_MS],
  ];
  const { columns, gridLines, getBarIndex } = computeBarLayout(
    { seriesValues, barLabels: ['Mon', 'Tue'], ticks },
    { width: 300, height: 200 },
  );

  test('stacks the series from the bottom up', () => {
    expect(columns.map(column => column.segments)).toMatchObject([
      [
        { seriesIndex: 0, y: gridLines[1].y },
        { seriesIndex: 1, y: gridLines[2].y },
      ],
      [{ seriesIndex: 1, y: gridLines[1].y }],
    ]);
  });

  test('maps any position to the nearest bar', () => {
    expect([0, columns[0].centerX, columns[1].centerX, 300].map(getBarIndex)).toEqual([0, 0, 1, 1]);
  });
});

test('a trend line ends at the present', () => {
  const { lastPoint } = computeTrendPaths(
    { values: [1, 2, 0], pointCount: 2, isUnfinished: true },
    { width: 300, height: 48 },
  );

  expect(lastPoint[0]).toBe(150);
});

describe('a heat map', () => {
  const listDays = () =>
    splitIntoPeriods(getPeriodBounds('year', parseTime('14:00')), 'day').map((day, index) => ({
      ...day,
      totalMs: [1, 2, 3, 100][index] ?? 0,
    }));

  test('places Friday 1 January by the start of the week', () => {
    const columns = [1, 0].map(
      weekStartsOn => buildHeatMap(listDays(), weekStartsOn)[0].cells[0].column,
    );

    expect(columns).toEqual([4, 5]);
  });

  test('ranks days, so that one outlier does not flatten the others', () => {
    const [january] = buildHeatMap(listDays(), 1);

    expect(january.cells.slice(0, 5).map(cell => cell.level)).toEqual([1, 2, 3, 4, 0]);
  });
});
