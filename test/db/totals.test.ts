import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { MAX_RATE_CENTS } from '../../src/constants/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/constants/time';
import { upsertRecords } from '../../src/db/repositories/records';
import { sumEarnings, sumTrackedTime } from '../../src/db/repositories/totals';
import { BUCKET_MS } from '../../src/db/schema/rollups';
import { getPeriodBounds, splitIntoPeriods } from '../../src/rules/calendar';
import { getDuration, getSegments } from '../../src/rules/entryTiming';
import { clipIntervals, containsInstant, sumLengths } from '../../src/rules/intervals';
import { calculateEarnings } from '../../src/rules/money';
import { loadTimelineDay } from '../../src/services/timeline';
import { continueLastEntry, startTimer, stopTimer } from '../../src/services/timer';
import { undoChange } from '../../src/services/undo';
import { addActivity, openTestServices, runAtTime } from '../harness/services';
import { parseTime, setTimeZone } from '../harness/time';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Generates an entry whose start, pauses and end are all drawn from `instants`. */
function generateEntry(instants) {
  return fc
    .record({
      activityId: fc.constantFrom('reading', 'writing', 'sleep'),
      deleted: fc.constantFrom(false, false, false, true),
      rateCentsSnapshot: fc.option(fc.oneof(fc.nat(20_000), fc.constant(MAX_RATE_CENTS))),
      boundaries: instants.map(values => [...values].sort((a, b) => a - b)),
    })
    .map(({ boundaries, ...fields }) => {
      const pauses = [];
      for (let index = 1; index + 1 < boundaries.length; index += 2) {
        pauses.push({ start: boundaries[index], end: boundaries[index + 1] });
      }
      const span = { start: boundaries[0], end: boundaries.at(-1) };
      return { ...fields, ...span, pauses, pausedMs: sumLengths(pauses), pauseStartedAt: null };
    });
}

/** Generates overlapping entries. The first one may be running or paused. */
function generateHistory(instants) {
  return fc
    .tuple(
      fc.array(generateEntry(instants), { minLength: 1, maxLength: 8 }),
      fc.constantFrom('stopped', 'running', 'paused'),
    )
    .map(([[first, ...others], state]) => [
      {
        ...first,
        end: state === 'stopped' ? first.end : null,
        pauseStartedAt: state === 'paused' ? first.end : null,
      },
      ...others,
    ]);
}

/** Reuses ids, so that successive calls insert, update and remove rows. */
function replaceEntries({ database }, entries) {
  return database.writeUntracked(async session => {
    await session.run(sql`DELETE FROM entries WHERE CAST(id AS INTEGER) >= ${entries.length}`);
    const defaults = { source: 'manual', startUtcOffset: 0, updatedAt: 0 };
    await upsertRecords(
      session,
      'entry',
      entries.map((entry, index) => ({ ...defaults, ...entry, id: String(index) })),
    );
  });
}

function sumByActivity(items, getValue) {
  const totals = {};
  for (const item of items.filter(candidate => !candidate.deleted && getValue(candidate) > 0)) {
    totals[item.activityId] = (totals[item.activityId] ?? 0) + getValue(item);
  }
  return totals;
}

describe('against a count of quarter hours', () => {
  function listTrackedQuarterHours(entry, now) {
    const quarterHours = [];
    const end = entry.end ?? entry.pauseStartedAt ?? now;
    for (let instant = entry.start; instant < end; instant += QUARTER_HOUR_MS) {
      if (!entry.pauses.some(pause => pause.start <= instant && instant < pause.end)) {
        quarterHours.push({ activityId: entry.activityId, date: new Date(instant) });
      }
    }
    return quarterHours;
  }

  /** Identifies a period by local date fields alone, without the app's calendar code. */
  function getPeriodKey(date, unit, weekStartsOn) {
    const dayNumber = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
    return {
      day: dayNumber,
      week: dayNumber - ((date.getDay() - weekStartsOn + 7) % 7),
      month: date.getFullYear() * 12 + date.getMonth(),
      year: date.getFullYear(),
    }[unit];
  }

  function countQuarterHours(quarterHours, unit, weekStartsOn) {
    const totalsByPeriod = {};
    for (const { activityId, date } of quarterHours) {
      const totals = (totalsByPeriod[getPeriodKey(date, unit, weekStartsOn)] ??= {});
      totals[activityId] = (totals[activityId] ?? 0) + QUARTER_HOUR_MS;
    }
    return totalsByPeriod;
  }

  async function sumByPeriod({ database }, window, now, unit, weekStartsOn) {
    const periods = splitIntoPeriods(window, unit, weekStartsOn);
    const totals = await database.read(session => sumTrackedTime(session, periods, now));
    const keys = periods.map(({ start }) => getPeriodKey(new Date(start), unit, weekStartsOn));
    return Object.fromEntries(
      keys.map((key, index) => [key, totals[index]]).filter(([, sums]) => Object.keys(sums).length),
    );
  }

  const PERIODS = [
    ['day'],
    ['month'],
    ['year'],
    ...[0, 1, 2, 3, 4, 5, 6].map(day => ['week', day]),
  ];

  // Each date has a change of UTC offset in its zone, except the last.
  test.each([
    ['Europe/Berlin', '2025-03-30'],
    ['Europe/Berlin', '2025-10-26'],
    ['America/Santiago', '2025-04-06'],
    ['America/Santiago', '2025-09-07'],
    ['Australia/Lord_Howe', '2025-04-06'],
    ['Australia/Lord_Howe', '2025-10-05'],
    ['Asia/Kathmandu', '1986-01-01'],
    ['Asia/Kathmandu', '2026-01-01'],
  ])('every period agrees in %s around %s', async (timeZone, dateKey) => {
    setTimeZone(timeZone);
    const services = await openTestServices();
    const center = Date.parse(dateKey);
    const window = { start: center - 60 * DAY_MS, end: center + 60 * DAY_MS };
    const generateInstant = dayCount =>
      fc
        .integer({ min: -96 * dayCount, max: 96 * dayCount })
        .map(index => center + index * QUARTER_HOUR_MS);
    const instants = fc
      .constantFrom(1, 1, 4, 30)
      .chain(dayCount => fc.uniqueArray(generateInstant(dayCount), { minLength: 2, maxLength: 6 }));

    await fc.assert(
      fc.asyncProperty(generateHistory(instants), generateInstant(30), async (entries, now) => {
        await replaceEntries(services, entries);
        const quarterHours = entries
          .filter(entry => !entry.deleted)
          .flatMap(entry => listTrackedQuarterHours(entry, now));
        for (const period of PERIODS) {
          expect(await sumByPeriod(services, window, now, ...period)).toEqual(
            countQuarterHours(quarterHours, ...period),
          );
        }
        services.devices.clock.setTime(now);
        const dayKey = getPeriodKey(new Date(center), 'day');
        const dayQuarterHours = quarterHours.filter(
          ({ date }) => getPeriodKey(date, 'day') === dayKey,
        );
        expect((await loadTimelineDay(services, center)).totalMs).toBe(
          dayQuarterHours.length * QUARTER_HOUR_MS,
        );
      }),
      { seed: center, numRuns: 10, unbiased: true },
    );
  });
});

describe('at the bounds of rollup buckets', () => {
  // Bucket 0 starts on a whole second, and the buckets before it have negative timestamps.
  const instant = fc
    .tuple(
      fc.integer({ min: -8, max: 8 }),
      fc.oneof(fc.integer({ min: -1, max: 1 }), fc.integer({ min: -250_000, max: 250_000 })),
    )
    .map(
      ([bucket, seconds]) => (Math.round((bucket * BUCKET_MS) / SECOND_MS) + seconds) * SECOND_MS,
    );
  const history = generateHistory(fc.uniqueArray(instant, { minLength: 2, maxLength: 6 }));
  const interval = fc
    .uniqueArray(instant, { minLength: 2, maxLength: 2 })
    .map(bounds => ({ start: Math.min(...bounds), end: Math.max(...bounds) }));

  test('tracked time equals the clipped segments of the entries', async () => {
    const services = await openTestServices();
    await fc.assert(
      fc.asyncProperty(history, fc.array(interval), instant, async (entries, ranges, now) => {
        await replaceEntries(services, entries);

        const totals = await services.database.read(session =>
          sumTrackedTime(session, ranges, now),
        );

        expect(totals).toEqual(
          ranges.map(range =>
            sumByActivity(entries, entry =>
              sumLengths(clipIntervals(getSegments(entry, now), range)),
            ),
          ),
        );
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  // These currencies have 0, 2, 3 and 4 decimals.
  test.each(['JPY', 'USD', 'KWD', 'CLF'])(
    'earnings in %s equal calculateEarnings',
    async currency => {
      const services = await openTestServices();
      await fc.assert(
        fc.asyncProperty(history, interval, instant, async (entries, range, now) => {
          await replaceEntries(services, entries);

          const earnings = await services.database.read(session =>
            sumEarnings(session, range, currency, now),
          );

          expect(earnings).toEqual(
            sumByActivity(
              entries.filter(entry => containsInstant(range, entry.start)),
              entry =>
                calculateEarnings(getDuration(entry, now), entry.rateCentsSnapshot ?? 0, currency),
            ),
          );
        }),
        { seed: 1, numRuns: 120 },
      );
    },
  );
});

describe('the total of a year', () => {
  async function trackOneHour() {
    const services = await openTestServices('2026-06-15 09:00');
    const activityId = await addActivity(services, 'Reading');
    await startTimer(services, activityId);
    const { changeId } = await runAtTime(services, '2026-06-15 10:00', stopTimer);
    return { services, activityId, changeId };
  }

  function sumYear({ database }) {
    const year = getPeriodBounds('year', parseTime('2026-06-15 09:00'));
    return database.read((session, now) => sumTrackedTime(session, [year], now));
  }

  test('counts a reopened entry once', async () => {
    const { services, activityId } = await trackOneHour();

    await runAtTime(services, '2026-06-15 10:10', continueLastEntry);
    await runAtTime(services, '2026-06-15 11:10', stopTimer);

    expect(await sumYear(services)).toEqual([{ [activityId]: 2 * HOUR_MS }]);
  });

  test('counts an entry once after its stop is undone', async () => {
    const { services, activityId, changeId } = await trackOneHour();

    await undoChange(services, changeId);

    expect(await sumYear(services)).toEqual([{ [activityId]: HOUR_MS }]);
  });
});
