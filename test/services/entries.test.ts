import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { getDuration } from '../../src/rules/entryTiming';
import { editEntry, logEntry, previewOverlaps } from '../../src/services/entries';
import { loadTimelineDay } from '../../src/services/timeline';
import { pauseTimer, resumeTimer, startTimer, stopTimer } from '../../src/services/timer';
import {
  addActivity,
  addEntry,
  grantPro,
  listEntries,
  openTestServices,
  runAtTime,
} from '../harness/services';
import { parseInterval, parseTime, setTimeZone } from '../harness/time';

let services;
let activityId;

beforeEach(async () => {
  services = await openTestServices('14:00');
  activityId = await addActivity(services, 'Reading');
});

function createDraft(start, end) {
  return { activityId, note: '', ...parseInterval(start, end) };
}

async function trackWithPause(start, pauseStart, pauseEnd, end) {
  await runAtTime(services, start, startTimer, activityId);
  await runAtTime(services, pauseStart, pauseTimer);
  await runAtTime(services, pauseEnd, resumeTimer);
  await runAtTime(services, end, stopTimer);
  return (await listEntries(services))[0];
}

async function getDayMinutes(dateKey) {
  return (await loadTimelineDay(services, parseTime(`${dateKey} 12:00`))).totalMs / MINUTE_MS;
}

describe('days', () => {
  test('an entry across midnight is split by clock time', async () => {
    await addEntry(services, activityId, '2027-01-05 22:30', '2027-01-06 06:30');

    expect([await getDayMinutes('2027-01-05'), await getDayMinutes('2027-01-06')]).toEqual([
      90, 390,
    ]);
  });

  test('a pause across midnight is subtracted where it lies', async () => {
    await trackWithPause('22:00', '23:00', '2027-01-08 00:30', '2027-01-08 02:00');

    expect([await getDayMinutes('2027-01-07'), await getDayMinutes('2027-01-08')]).toEqual([
      60, 90,
    ]);
  });

  test('the last hour of a 25-hour day belongs to that day', async () => {
    setTimeZone('Europe/Berlin');
    await addEntry(services, activityId, '2025-10-26 23:10', '2025-10-26 23:20');

    expect((await loadTimelineDay(services, parseTime('2025-10-26 00:00'))).entries).toHaveLength(
      1,
    );
  });

  test('a day in the middle of a 40-day entry is fully tracked', async () => {
    await addEntry(services, activityId, '2026-10-01 08:00', '2026-11-10 08:00');

    expect(await getDayMinutes('2026-11-05')).toBe(24 * 60);
  });

  test('a timer across time zones measures elapsed time and keeps both offsets', async () => {
    setTimeZone('Europe/London');
    await runAtTime(services, '2025-06-01 10:00', startTimer, activityId);
    setTimeZone('America/New_York');
    await runAtTime(services, '2025-06-01 13:00', stopTimer);

    const [entry] = await listEntries(services);
    expect(getDuration(entry, 0)).toBe(8 * HOUR_MS);
    expect(entry).toMatchObject({ startUtcOffset: 60, endUtcOffset: -240 });
  });
});

describe('editing', () => {
  test('moving the end clips the pauses', async () => {
    const entry = await trackWithPause('09:00', '10:00', '11:00', '12:00');

    await editEntry(services, entry.id, { end: parseTime('10:30') });

    expect(await listEntries(services)).toMatchObject([
      { pauses: [parseInterval('10:00', '10:30')], pausedMs: 30 * MINUTE_MS },
    ]);
  });

  test('bounds inside a pause are rejected', async () => {
    const entry = await trackWithPause('09:00', '10:00', '11:00', '12:00');

    await expect(editEntry(services, entry.id, parseInterval('10:10', '10:50'))).rejects.toThrow(
      'inside a pause',
    );
  });

  test('changing the activity copies its rate', async () => {
    await grantPro(services);
    const clientId = await addActivity(services, 'Client', { hourlyRate: '42,50' });

    await editEntry(services, await addEntry(services, activityId, '09:00', '10:00'), {
      activityId: clientId,
    });

    expect(await listEntries(services)).toMatchObject([{ rateCentsSnapshot: 4250 }]);
  });

  test('a note of 501 characters is rejected', async () => {
    await expect(addEntry(services, activityId, '09:00', '10:00', 'x'.repeat(501))).rejects.toThrow(
      '500 characters',
    );
  });
});

describe('overlaps', () => {
  test('time logged inside a pause is no overlap', async () => {
    await trackWithPause('09:00', '10:00', '11:00', '12:00');

    expect((await previewOverlaps(services, createDraft('10:00', '11:00'), null)).overlaps).toEqual(
      [],
    );
  });

  test('trimming an enclosing entry turns the overlap into a pause', async () => {
    await addEntry(services, activityId, '09:00', '12:00');

    await logEntry(services, createDraft('10:00', '11:00'), 'trimOthers');

    expect((await listEntries(services))[0]).toMatchObject({
      ...parseInterval('09:00', '12:00'),
      pauses: [parseInterval('10:00', '11:00')],
    });
  });

  test('trimming a fully covered entry deletes it', async () => {
    await addEntry(services, activityId, '10:00', '11:00');

    await logEntry(services, createDraft('09:00', '12:00'), 'trimOthers');

    expect(await listEntries(services)).toMatchObject([parseInterval('09:00', '12:00')]);
  });

  test('trimming the running entry keeps it running', async () => {
    await runAtTime(services, '13:00', startTimer, activityId);

    await runAtTime(services, '14:00', logEntry, createDraft('12:30', '13:30'), 'trimOthers');

    expect((await listEntries(services))[1]).toMatchObject({
      start: parseTime('13:30'),
      end: null,
      pauseStartedAt: null,
    });
  });

  test('trimming the new entry leaves the other one unchanged', async () => {
    await addEntry(services, activityId, '09:00', '10:00');

    await logEntry(services, createDraft('09:30', '11:00'), 'trimThis');

    expect(await listEntries(services)).toMatchObject([
      parseInterval('09:00', '10:00'),
      parseInterval('10:00', '11:00'),
    ]);
  });
});
