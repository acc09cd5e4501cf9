import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { getDuration } from '../../src/rules/entryTiming';
import { ProRequiredError } from '../../src/rules/errors';
import { FREE_ENTITLEMENT } from '../../src/rules/pro';
import { deleteActivity } from '../../src/services/activities/lifecycle';
import { saveEntitlement } from '../../src/services/entitlement';
import { editEntry } from '../../src/services/entries';
import { importHealthData } from '../../src/services/health/importHealth';
import { readHealthData } from '../../src/services/health/readHealth';
import { undoChange } from '../../src/services/undo';
import { buildSleepSample, buildWorkout, parseNightInterval } from '../harness/health';
import {
  addActivity,
  addEntry,
  grantPro,
  listEntries,
  openTestServices,
} from '../harness/services';
import { parseInterval, parseTime, setTimeZone } from '../harness/time';

const TODAY = parseInterval('00:00', '2027-01-08 00:00');
const NIGHT = parseNightInterval('23:00', '07:00');
const OPTIONS = { skipsTracked: false };

let services, script, activityIds;

beforeEach(async () => {
  services = await openTestServices('14:00');
  script = services.devices.healthStore.script;
  await grantPro(services);
  activityIds = {
    sleepActivityId: await addActivity(services, 'Sleep'),
    workoutActivityId: await addActivity(services, 'Coaching', { hourlyRate: '40' }),
  };
});

function readData(range = TODAY) {
  return readHealthData(services, { ...activityIds, range });
}

async function runImport(range = TODAY, options = OPTIONS) {
  return importHealthData(services, await readData(range), options);
}

function addAsleepSample(start, end) {
  script.sleepSamples.push(buildSleepSample('asleep', start, end));
}

describe('sleep', () => {
  beforeEach(() => addAsleepSample('23:00', '07:00'));

  test('a second run in another time zone changes nothing', async () => {
    await runImport();
    setTimeZone('Asia/Tokyo');

    expect((await runImport()).changeId).toBeNull();
  });

  test('samples that arrive later extend the same entry', async () => {
    await runImport();
    const [{ id }] = await listEntries(services);
    addAsleepSample('22:30', '23:30');
    addAsleepSample('07:10', '08:00');

    await runImport();

    expect(await listEntries(services)).toMatchObject([
      { id, ...parseNightInterval('22:30', '08:00'), pauses: [parseInterval('07:00', '07:10')] },
    ]);
  });

  test('stages that arrive later replace time in bed', async () => {
    script.sleepSamples = [buildSleepSample('inBed', '22:00', '08:00')];
    await runImport();
    addAsleepSample('23:00', '07:00');

    await runImport();

    expect(await listEntries(services)).toMatchObject([NIGHT]);
  });

  test('a sample that joins two imported parts of a night leaves one entry', async () => {
    script.sleepSamples = [];
    addAsleepSample('23:00', '00:30');
    addAsleepSample('05:30', '07:00');
    await runImport();
    addAsleepSample('00:30', '05:30');

    await runImport();

    expect(await listEntries(services)).toMatchObject([NIGHT]);
  });

  test('a later sample does not overwrite times that the user edited', async () => {
    await runImport();
    const [{ id }] = await listEntries(services);
    await editEntry(services, id, { end: parseTime('06:00') });
    addAsleepSample('07:00', '08:00');

    await runImport();

    expect(await listEntries(services)).toMatchObject([parseNightInterval('23:00', '06:00')]);
  });

  test('importing works again after an undo', async () => {
    await undoChange(services, (await runImport()).changeId);

    await runImport();

    expect(await listEntries(services)).toMatchObject([NIGHT]);
  });

  test('undo restores a night that was updated', async () => {
    await runImport();
    addAsleepSample('07:00', '08:00');

    await undoChange(services, (await runImport()).changeId);

    expect(await listEntries(services)).toMatchObject([NIGHT]);
  });

  test('a night across a month boundary and a clock change is one entry', async () => {
    setTimeZone('America/New_York');
    script.sleepSamples = [
      { state: 'asleep', ...parseInterval('2026-10-31 23:00', '2026-11-01 00:30') },
      { state: 'asleep', ...parseInterval('2026-11-01 00:30', '2026-11-01 07:00') },
    ];

    await runImport(parseInterval('2026-11-01 00:00', '2026-11-02 00:00'));

    const entries = await listEntries(services);
    expect(entries.map(entry => getDuration(entry, entry.end))).toEqual([9 * HOUR_MS]);
  });

  test('a short entry of the same activity does not make a night count as tracked', async () => {
    await addEntry(services, activityIds.sleepActivityId, '06:50', '07:30');

    const { result } = await runImport(TODAY, { skipsTracked: true });

    expect(result[0]).toMatchObject({ addedCount: 1, skippedCount: 0 });
  });
});

describe('workouts', () => {
  beforeEach(() => script.workouts.push(buildWorkout('watch', '08:00', '09:00')));

  test('the entry copies the rate of its activity', async () => {
    await runImport();

    expect(await listEntries(services)).toMatchObject([{ rateCentsSnapshot: 4000 }]);
  });

  test('paused time becomes a pause at the end', async () => {
    script.workouts[0].durationMs = 45 * MINUTE_MS;

    await runImport();

    expect(await listEntries(services)).toMatchObject([
      { pauses: [parseInterval('08:45', '09:00')], pausedMs: 15 * MINUTE_MS },
    ]);
  });

  test('a second recording of an imported workout adds nothing', async () => {
    await runImport();
    script.workouts.push(buildWorkout('phone', '07:59', '09:02'));

    expect((await runImport()).changeId).toBeNull();
  });

  test('consecutive workouts stay separate', async () => {
    script.workouts.push(buildWorkout('cooldown', '09:00', '09:10'));

    await runImport();

    expect(await listEntries(services)).toHaveLength(2);
  });

  test.each([
    ['ends in the future', '13:30', '14:30'],
    ['has no duration', '10:00', '10:00'],
  ])('a workout that %s is left out', async (_name, start, end) => {
    script.workouts = [buildWorkout('other', start, end)];

    expect((await runImport()).changeId).toBeNull();
  });
});

test('a range over 20 years is refused before Health is queried', async () => {
  await expect(readData(parseInterval('1990-01-01 00:00', '00:00'))).rejects.toThrow('20 years');
  expect(script.hasPrompted).toBe(false);
});

test('an activity deleted since the preview is refused', async () => {
  const data = await readData();
  await deleteActivity(services, activityIds.sleepActivityId, 'keepEntries');

  await expect(importHealthData(services, data, OPTIONS)).rejects.toThrow('archived or deleted');
});

test('an import is refused if Pro has ended since the preview', async () => {
  const data = await readData();
  await saveEntitlement(services, FREE_ENTITLEMENT);

  await expect(importHealthData(services, data, OPTIONS)).rejects.toThrow(ProRequiredError);
});
