import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import { buildTiming, getSegments } from '../../../src/rules/entryTiming';
import { mergeIntervals } from '../../../src/rules/intervals';
import { parseRecord, serializeRecord } from '../../../src/rules/records/serialization';
import { deleteEntries } from '../../../src/services/entries';
import { loadRecentlyDeleted } from '../../../src/services/repair/recentlyDeleted';
import {
  loadMergeOptions,
  mergeEntries,
  splitEntry,
} from '../../../src/services/repair/splitMerge';
import { pauseTimer } from '../../../src/services/timer';
import { undoChange } from '../../../src/services/undo';
import { addRunningEntry, setEntryFields, sumEntryDurations } from '../../harness/repair';
import { addActivity, addEntry, listEntries, openTestServices } from '../../harness/services';
import { parseInterval, parseTime } from '../../harness/time';

let services;
let activityId;

beforeEach(async () => {
  services = await openTestServices('14:00');
  activityId = await addActivity(services, 'Work');
});

describe('split', () => {
  test('both parts keep the note, rate and source', async () => {
    const entryId = await addEntry(services, activityId, '09:00', '11:00');
    const fields = { note: 'Run', rateCentsSnapshot: 5000, source: 'health' };
    await setEntryFields(services, entryId, fields);

    await splitEntry(services, entryId, parseTime('09:40'));

    expect(await listEntries(services)).toMatchObject([
      { ...parseInterval('09:00', '09:40'), ...fields },
      { ...parseInterval('09:40', '11:00'), ...fields },
    ]);
  });

  test('the second part of a paused timer stays paused', async () => {
    const running = await addRunningEntry(services, activityId, '09:00');
    await pauseTimer(services);

    await splitEntry(services, running.id, parseTime('10:00'));

    expect(await listEntries(services)).toMatchObject([
      { end: parseTime('10:00'), pauseStartedAt: null },
      { start: parseTime('10:00'), end: null, pauseStartedAt: parseTime('14:00') },
    ]);
  });

  test.each(['08:00', '09:00', '14:00', '15:00'])(
    'a timer running since 09:00 cannot be split at %s',
    async time => {
      const running = await addRunningEntry(services, activityId, '09:00');

      await expect(splitEntry(services, running.id, parseTime(time))).rejects.toThrow(
        'on each side',
      );
    },
  );

  test('an invoiced entry is refused', async () => {
    const entryId = await addEntry(services, activityId, '09:00', '11:00');
    await setEntryFields(services, entryId, { invoiceId: 'invoice' });

    await expect(splitEntry(services, entryId, parseTime('10:00'))).rejects.toThrow('invoiced');
  });

  test('undo leaves one running entry', async () => {
    const running = await addRunningEntry(services, activityId, '09:00');
    const { changeId } = await splitEntry(services, running.id, parseTime('10:00'));

    await undoChange(services, changeId);

    expect(await listEntries(services)).toMatchObject([{ id: running.id, end: null }]);
  });
});

describe('merge', () => {
  let firstId;
  let secondId;

  beforeEach(async () => {
    firstId = await addEntry(services, activityId, '09:00', '09:50', 'Draft');
    secondId = await addEntry(services, activityId, '10:00', '10:50', 'Edit');
  });

  test('the time between the entries becomes a pause', async () => {
    await mergeEntries(services, firstId, secondId);

    expect(await listEntries(services)).toMatchObject([
      {
        ...parseInterval('09:00', '10:50'),
        pauses: [parseInterval('09:50', '10:00')],
        pausedMs: 10 * MINUTE_MS,
      },
    ]);
  });

  test.each([
    ['Edit', 'Draft\nEdit'],
    ['Draft', 'Draft'],
    ['', 'Draft'],
  ])('the notes "Draft" and %j become %j', async (note, expected) => {
    await setEntryFields(services, secondId, { note });

    await mergeEntries(services, firstId, secondId);

    expect(await listEntries(services)).toMatchObject([{ note: expected }]);
  });

  test('a running timer keeps running', async () => {
    const running = await addRunningEntry(services, activityId, '13:00');

    await mergeEntries(services, secondId, running.id);
    services.devices.clock.advanceTime(HOUR_MS);

    expect(await sumEntryDurations(services)).toBe(100 * MINUTE_MS + 2 * HOUR_MS);
  });

  test('entries with other time between them are not neighbours', async () => {
    await addEntry(services, await addActivity(services, 'Tea'), '09:52', '09:58');

    expect(await loadMergeOptions(services, firstId)).toEqual([]);
  });

  test.each([
    ['invoiced', { invoiceId: 'invoice' }],
    ['different hourly rates', { rateCentsSnapshot: 5000 }],
    ['Health', { source: 'health' }],
    ['overlap', { start: parseTime('09:30') }],
    ['500 characters', { note: 'x'.repeat(500) }],
  ])('is refused with a message about "%s"', async (expectedMessage, fields) => {
    await setEntryFields(services, secondId, fields);

    await expect(mergeEntries(services, firstId, secondId)).rejects.toThrow(expectedMessage);
  });

  test('joins entries that have the same rate', async () => {
    await setEntryFields(services, firstId, { rateCentsSnapshot: 100_00 });
    await setEntryFields(services, secondId, { rateCentsSnapshot: 100_00 });

    await mergeEntries(services, firstId, secondId);

    expect(await listEntries(services)).toMatchObject([{ rateCentsSnapshot: 100_00 }]);
  });

  test('the absorbed entry cannot be restored', async () => {
    await mergeEntries(services, firstId, secondId);

    expect((await loadRecentlyDeleted(services, 10)).rows).toEqual([]);
  });

  test('undo restores both entries', async () => {
    const { changeId } = await mergeEntries(services, firstId, secondId);

    await undoChange(services, changeId);

    expect(await listEntries(services)).toMatchObject([
      { end: parseTime('09:50'), note: 'Draft' },
      { start: parseTime('10:00'), note: 'Edit' },
    ]);
  });
});

test('a split and a merge each leave valid records with the same tracked time', async () => {
  const segment = fc.tuple(fc.nat(60), fc.integer({ min: 2, max: 10 })).map(([offset, length]) => ({
    start: parseTime('09:00') + offset * SECOND_MS,
    end: parseTime('09:00') + (offset + length) * SECOND_MS,
  }));

  async function expectTrackedTime(expectedSegments) {
    const entries = await listEntries(services);
    expect(mergeIntervals(entries.flatMap(entry => getSegments(entry, 0)))).toEqual(
      expectedSegments,
    );
    expect(
      entries.every(entry => parseRecord('entry', serializeRecord('entry', entry)).success),
    ).toBe(true);
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(segment, { minLength: 1, maxLength: 4 }).map(mergeIntervals),
      fc.nat(),
      async (segments, seed) => {
        const timing = buildTiming(segments);
        const innerSecondCount = (timing.end - timing.start) / SECOND_MS - 1;
        const entryId = await addEntry(services, activityId, '09:00', '10:00');
        await setEntryFields(services, entryId, timing);

        await splitEntry(
          services,
          entryId,
          timing.start + (1 + (seed % innerSecondCount)) * SECOND_MS,
        );
        await expectTrackedTime(segments);
        await mergeEntries(services, entryId, (await listEntries(services))[1].id);
        await expectTrackedTime(segments);

        await deleteEntries(services, [entryId]);
      },
    ),
    { seed: 10, numRuns: 40 },
  );
});
