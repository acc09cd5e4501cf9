import { sql } from 'drizzle-orm';
import { MAX_REVIEW_OVERLAPS } from '../../../src/constants/repair';
import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { selectRecords } from '../../../src/db/repositories/records';
import { LONG_TIMER_HOURS } from '../../../src/rules/settings';
import {
  acceptLongEntry,
  endEntryAt,
  findForgottenTimer,
} from '../../../src/services/repair/longEntries';
import { acceptOverlap, fixOverlap, loadReview } from '../../../src/services/repair/review';
import { saveSetting } from '../../../src/services/settings';
import { pauseTimer, resumeTimer, stopTimer } from '../../../src/services/timer';
import { undoChange } from '../../../src/services/undo';
import { addRunningEntry, setEntryFields } from '../../harness/repair';
import {
  addActivity,
  addEntry,
  listEntries,
  openTestServices,
  runAtTime,
} from '../../harness/services';
import { parseInterval, parseTime } from '../../harness/time';

let services;
let activityId;

beforeEach(async () => {
  services = await openTestServices('14:00');
  activityId = await addActivity(services, 'Work');
});

async function listItems() {
  return (await loadReview(services)).items;
}

describe('a forgotten timer', () => {
  test.each([
    ['04:00:00', false],
    ['03:59:59', true],
  ])('started at %s is reported at 14:00: %s', async (startTime, expected) => {
    await addRunningEntry(services, activityId, startTime);

    expect((await findForgottenTimer(services)) !== null).toBe(expected);
  });

  test('is not reported while the setting is off', async () => {
    await addRunningEntry(services, activityId, '01:00');

    await saveSetting(services, LONG_TIMER_HOURS, 0);

    expect(await findForgottenTimer(services)).toBeNull();
  });

  test('is offered the median length, not counting its pauses', async () => {
    for (const end of ['09:20', '09:45', '17:00']) {
      await addEntry(services, activityId, '2026-12-01 09:00', `2026-12-01 ${end}`);
    }
    await addRunningEntry(services, activityId, '01:00');
    await runAtTime(services, '01:10', pauseTimer);
    await runAtTime(services, '01:30', resumeTimer);

    const { suggestion } = await runAtTime(services, '14:00', findForgottenTimer);

    expect(suggestion).toEqual({
      durationMs: 45 * MINUTE_MS,
      end: parseTime('02:05'),
      isUsual: true,
    });
  });

  test.each([
    ['2027-01-08 00:00', false],
    ['2027-01-08 00:01', true],
  ])('kept at 14:00 is reported again at %s: %s', async (time, expected) => {
    const running = await addRunningEntry(services, activityId, '01:00');

    await acceptLongEntry(services, running.id);

    expect((await runAtTime(services, time, findForgottenTimer)) !== null).toBe(expected);
  });

  test.each([
    ['01:00', 'must be after the start'],
    ['14:01', 'can’t be in the future'],
  ])('cannot be stopped at %s', async (time, expectedMessage) => {
    const running = await addRunningEntry(services, activityId, '01:00');

    await expect(endEntryAt(services, running, parseTime(time))).rejects.toThrow(expectedMessage);
  });

  test('is left alone if it was stopped while the prompt was open', async () => {
    const running = await addRunningEntry(services, activityId, '01:00');
    await stopTimer(services);

    await expect(endEntryAt(services, running, parseTime('02:00'))).rejects.toThrow(
      'just been stopped',
    );
  });
});

describe('a very long entry', () => {
  let entryId;

  beforeEach(async () => {
    entryId = await addEntry(services, activityId, '00:00', '13:00');
  });

  test('with no usual length is offered the long-timer limit', async () => {
    expect(await listItems()).toMatchObject([
      { longEntry: { suggestion: { durationMs: 10 * HOUR_MS, isUsual: false } } },
    ]);
  });

  test('leaves the list when it is shortened to a length that is still over the limit', async () => {
    await endEntryAt(services, { id: entryId, end: parseTime('13:00') }, parseTime('12:00'));

    expect(await listItems()).toEqual([]);
  });

  test('from Health is not listed', async () => {
    await setEntryFields(services, entryId, { source: 'health' });

    expect(await listItems()).toEqual([]);
  });

  test('is not listed after 14 days', async () => {
    services.devices.clock.setTime(parseTime('2027-01-21 13:00'));

    expect(await listItems()).toEqual([]);
  });
});

describe('an overlap', () => {
  let firstId;
  let secondId;

  beforeEach(async () => {
    firstId = await addEntry(services, activityId, '09:00', '10:00');
    secondId = await addEntry(services, activityId, '09:30', '11:00');
  });

  test('is trimmed from the earlier entry', async () => {
    await fixOverlap(services, firstId, secondId);

    expect(await listEntries(services)).toMatchObject([
      parseInterval('09:00', '09:30'),
      parseInterval('09:30', '11:00'),
    ]);
  });

  test('is trimmed from the later entry if the earlier is invoiced', async () => {
    await setEntryFields(services, firstId, { invoiceId: 'invoice' });

    await fixOverlap(services, firstId, secondId);

    expect(await listEntries(services)).toMatchObject([
      parseInterval('09:00', '10:00'),
      parseInterval('10:00', '11:00'),
    ]);
  });

  test('between two invoiced entries is not trimmed', async () => {
    await setEntryFields(services, firstId, { invoiceId: 'invoice' });
    await setEntryFields(services, secondId, { invoiceId: 'invoice' });

    await expect(fixOverlap(services, firstId, secondId)).rejects.toThrow('invoiced');
  });

  test('that was accepted is stored as a record to sync', async () => {
    await acceptOverlap(services, firstId, secondId);

    const unsentSettings = await services.database.read(session =>
      selectRecords(session, 'setting', sql`WHERE unsent = 1`),
    );
    expect(unsentSettings).toMatchObject([{ value: { acceptedOverlapIds: [firstId] } }]);
  });

  test('that was accepted stays hidden when the entries swap order', async () => {
    await acceptOverlap(services, firstId, secondId);

    await setEntryFields(services, secondId, { start: parseTime('08:00') });

    expect(await listItems()).toEqual([]);
  });

  test('is listed again when accepting it is undone', async () => {
    const { changeId } = await acceptOverlap(services, firstId, secondId);

    await undoChange(services, changeId);

    expect(await listItems()).toMatchObject([{ pair: { overlapMs: 30 * MINUTE_MS } }]);
  });
});

test('an entry inside a running timer becomes a pause in it', async () => {
  const running = await addRunningEntry(services, activityId, '09:00');
  const innerId = await addEntry(services, activityId, '12:00', '13:00');

  await fixOverlap(services, running.id, innerId);

  expect(await listEntries(services)).toMatchObject([
    { end: null, pauses: [parseInterval('12:00', '13:00')] },
    { id: innerId },
  ]);
});

test('time logged inside a pause is not listed', async () => {
  await addRunningEntry(services, activityId, '09:00');
  await runAtTime(services, '12:00', pauseTimer);
  await runAtTime(services, '13:00', resumeTimer);
  await addEntry(services, activityId, '12:00', '13:00');

  expect(await listItems()).toEqual([]);
});

test('of two entries with the same times, the one with a note is kept', async () => {
  const firstId = await addEntry(services, activityId, '09:00', '10:00', 'Agenda');
  const secondId = await addEntry(services, activityId, '09:00', '10:00');

  await fixOverlap(services, firstId, secondId);

  expect(await listEntries(services)).toMatchObject([{ note: 'Agenda' }]);
});

test('the number of listed overlaps is bounded', async () => {
  for (let index = 0; index < 20; index++) {
    await addEntry(services, activityId, '09:00', '10:00');
  }

  expect(await listItems()).toHaveLength(MAX_REVIEW_OVERLAPS);
});
