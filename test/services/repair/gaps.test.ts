import { saveActivity } from '../../../src/services/activities/saveActivity';
import { fillGap, listGapEvents, loadGapOptions } from '../../../src/services/repair/gaps';
import { buildCalendarEvent } from '../../harness/calendarEvents';
import {
  addActivity,
  addEntry,
  grantPro,
  listEntries,
  openTestServices,
} from '../../harness/services';
import { parseInterval } from '../../harness/time';

const GAP = parseInterval('09:00', '10:00');

let services;
let readingId;
let workId;

beforeEach(async () => {
  services = await openTestServices('14:00');
  readingId = await addActivity(services, 'Reading');
  workId = await addActivity(services, 'Work');
});

async function listOfferedNames() {
  return (await loadGapOptions(services, GAP)).activities.map(activity => activity.name);
}

test('filling a gap logs it to the second', async () => {
  const gap = parseInterval('09:00:17', '09:42:53');

  await fillGap(services, gap, workId);

  expect(await listEntries(services)).toMatchObject([{ ...gap, activityId: workId }]);
});

test('a gap that has been tracked since it was shown is refused', async () => {
  await addEntry(services, readingId, '09:30', '09:45');

  await expect(fillGap(services, GAP, workId)).rejects.toThrow('has just been tracked');
});

test('activities are ranked by their time at that time of day', async () => {
  await addEntry(services, workId, '2027-01-06 09:00', '2027-01-06 09:30');
  await addEntry(services, readingId, '2027-01-06 12:00', '2027-01-06 20:00');

  expect(await listOfferedNames()).toEqual(['Work', 'Reading']);
});

test('the same weekday outranks two other days', async () => {
  await addEntry(services, workId, '2026-12-31 09:00', '2026-12-31 10:00');
  await addEntry(services, readingId, '2027-01-05 09:00', '2027-01-05 10:00');
  await addEntry(services, readingId, '2027-01-06 09:00', '2027-01-06 10:00');

  expect(await listOfferedNames()).toEqual(['Work', 'Reading']);
});

test('an archived activity is not offered', async () => {
  await saveActivity(services, { archived: true }, workId);

  expect(await listOfferedNames()).toEqual(['Reading']);
});

test('a gap cut by midnight is also offered whole', async () => {
  await addEntry(services, readingId, '2027-01-06 22:00', '2027-01-06 23:00');
  await addEntry(services, workId, '07:00', '08:00');

  const { overnightGap } = await loadGapOptions(services, parseInterval('00:00', '07:00'));

  expect(overnightGap).toEqual(parseInterval('2027-01-06 23:00', '07:00'));
});

describe('calendar events', () => {
  beforeEach(() => {
    Object.assign(services.devices.calendarStore.script, {
      permission: 'granted',
      events: [buildCalendarEvent('Stand-up', '09:30', '10:30')],
    });
  });

  test('an event is clipped to the gap', async () => {
    await grantPro(services);

    expect(await listGapEvents(services, GAP)).toMatchObject([parseInterval('09:30', '10:00')]);
  });

  test('no event is offered without Pro', async () => {
    expect(await listGapEvents(services, GAP)).toEqual([]);
  });
});
