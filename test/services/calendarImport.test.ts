import { CALENDAR_ACTIVITY_ID } from '../../src/rules/calendarEvents';
import { ProRequiredError } from '../../src/rules/errors';
import { FREE_ENTITLEMENT } from '../../src/rules/pro';
import { saveActivity } from '../../src/services/activities/saveActivity';
import { listLoggableEvents, logCalendarEvent } from '../../src/services/calendarImport';
import { saveEntitlement } from '../../src/services/entitlement';
import { deleteEntries, editEntry } from '../../src/services/entries';
import { saveSetting } from '../../src/services/settings';
import { buildCalendarEvent } from '../harness/calendarEvents';
import { addActivity, grantPro, listEntries, openTestServices } from '../harness/services';
import { parseInterval, parseTime } from '../harness/time';

const DAY = parseInterval('00:00', '23:59');
const STANDUP = buildCalendarEvent('Stand-up', '09:00', '09:15');
const NEXT_STANDUP = buildCalendarEvent('Stand-up', '13:00', '13:15');

let services, script, meetingsId, adminId;

beforeEach(async () => {
  services = await openTestServices('14:00');
  script = Object.assign(services.devices.calendarStore.script, {
    permission: 'granted',
    events: [STANDUP],
  });
  await grantPro(services);
  meetingsId = await addActivity(services, 'Meetings');
  adminId = await addActivity(services, 'Admin');
  await saveSetting(services, CALENDAR_ACTIVITY_ID, meetingsId);
});

describe('listLoggableEvents', () => {
  test('omits all-day, unfinished and zero-length events', async () => {
    script.events.push(
      buildCalendarEvent('Holiday', '00:00', '12:00', { isAllDay: true }),
      buildCalendarEvent('Workshop', '13:00', '14:01'),
      buildCalendarEvent('Deadline', '10:00', '10:00'),
    );

    expect(await listLoggableEvents(services, DAY)).toMatchObject([{ title: 'Stand-up' }]);
  });

  test('is empty without Pro', async () => {
    await saveEntitlement(services, FREE_ENTITLEMENT);

    expect(await listLoggableEvents(services, DAY)).toEqual([]);
  });

  test('does not prompt for permission', async () => {
    script.permission = 'undetermined';

    expect(await listLoggableEvents(services, DAY)).toEqual([]);
    expect(script.permission).toBe('undetermined');
  });

  test('keeps the other occurrences of a logged event', async () => {
    script.events.push(NEXT_STANDUP);
    await logCalendarEvent(services, STANDUP);

    expect(await listLoggableEvents(services, DAY)).toMatchObject([NEXT_STANDUP]);
  });

  test('omits an event whose entry was edited', async () => {
    const { result: entryId } = await logCalendarEvent(services, STANDUP);
    await editEntry(services, entryId, { ...parseInterval('11:00', '11:30'), note: 'Moved' });

    expect(await listLoggableEvents(services, DAY)).toEqual([]);
  });

  test('omits an event that another phone logged under a different id', async () => {
    await logCalendarEvent(services, { ...STANDUP, eventId: 'id-on-another-phone' });

    expect(await listLoggableEvents(services, DAY)).toEqual([]);
  });

  test('includes an event whose entry was deleted', async () => {
    const { result: entryId } = await logCalendarEvent(services, STANDUP);
    await deleteEntries(services, [entryId]);

    expect(await listLoggableEvents(services, DAY)).toMatchObject([STANDUP]);
  });
});

describe('logCalendarEvent', () => {
  test('two concurrent calls make one entry', async () => {
    await Promise.all([logCalendarEvent(services, STANDUP), logCalendarEvent(services, STANDUP)]);

    expect(await listEntries(services)).toHaveLength(1);
  });

  test('follows a correction to the activity of the last entry with that title', async () => {
    const { result: entryId } = await logCalendarEvent(services, STANDUP);
    await editEntry(services, entryId, { activityId: adminId });

    await logCalendarEvent(services, NEXT_STANDUP);

    expect((await listEntries(services))[1].activityId).toBe(adminId);
  });

  test('uses the default activity if the last one is archived', async () => {
    await logCalendarEvent(services, STANDUP, adminId);
    await saveActivity(services, { archived: true }, adminId);

    await logCalendarEvent(services, NEXT_STANDUP);

    expect((await listEntries(services))[1].activityId).toBe(meetingsId);
  });

  test('logs the whole of an event that crosses midnight', async () => {
    await logCalendarEvent(services, buildCalendarEvent('Release', '2027-01-06 23:00', '01:00'));

    expect(await listEntries(services)).toMatchObject([
      { start: parseTime('2027-01-06 23:00'), end: parseTime('01:00') },
    ]);
  });

  test('ends a title over the note limit with an ellipsis', async () => {
    await logCalendarEvent(services, { ...STANDUP, title: '🎉'.repeat(501) });

    expect((await listEntries(services))[0].note).toBe(`${'🎉'.repeat(499)}…`);
  });

  test('rejects an all-day event', async () => {
    await expect(logCalendarEvent(services, { ...STANDUP, isAllDay: true })).rejects.toThrow(
      'All-day events',
    );
  });

  test('requires Pro', async () => {
    await saveEntitlement(services, FREE_ENTITLEMENT);

    await expect(logCalendarEvent(services, STANDUP)).rejects.toThrow(ProRequiredError);
  });
});
