import fc from 'fast-check';
import { MINUTE_MS } from '../../src/constants/time';
import { sumTrackedTime } from '../../src/db/repositories/totals';
import { splitIntoPeriods, toDateKey } from '../../src/rules/calendar';
import { diffSchedule } from '../../src/rules/notifications/delivery';
import { IN_APP_NOTIFICATIONS, LAST_NUDGE } from '../../src/rules/notifications/settings';
import { LONG_TIMER_HOURS } from '../../src/rules/settings';
import { saveActivity } from '../../src/services/activities/saveActivity';
import { saveGoal } from '../../src/services/goals/editing';
import { replanNotifications } from '../../src/services/notifications/replan';
import { saveReminder } from '../../src/services/reminders';
import { loadSetting, saveSetting } from '../../src/services/settings';
import { pauseTimer, resumeTimer, startTimer, stopTimer } from '../../src/services/timer';
import { addGoal, addReminder, listDeliveredTexts, subscribeUntil } from '../harness/goals';
import { addActivity, addEntry, grantPro, openTestServices, runAtTime } from '../harness/services';
import { parseTime, setTimeZone } from '../harness/time';

let services;
let notifications;
let readingId;

async function openWithPermission() {
  services = await openTestServices();
  notifications = services.devices.notifications;
  notifications.permission = 'granted';
  readingId = await addActivity(services, 'Reading');
}

beforeEach(openWithPermission);

function replanAt(time) {
  return runAtTime(services, time, replanNotifications);
}

/** Runs `operation` at `time` and replans, as the worker does. */
async function changeAt(time, operation, ...args) {
  const result = await runAtTime(services, time, operation, ...args);
  await replanNotifications(services);
  return result;
}

async function listPendingTimes(kind) {
  const pending = await notifications.listPending();
  return pending.filter(notification => notification.kind === kind).map(({ fireAt }) => fireAt);
}

describe('a limit of 30 minutes a day', () => {
  let goalId;

  beforeEach(async () => {
    goalId = await changeAt('14:00', addGoal, readingId, 'atMost', '30m');
  });

  test('does not nudge at exactly 30:00', async () => {
    await changeAt('14:00', addEntry, readingId, '09:00', '09:30');

    expect(listDeliveredTexts(services)).toEqual([]);
  });

  test('is scheduled for the second in which the running timer passes it', async () => {
    await addEntry(services, readingId, '09:00', '09:10');
    await changeAt('14:00', startTimer, readingId);

    expect((await listPendingTimes('nudge'))[0]).toBe(parseTime('14:20:01'));
  });

  test('counts from midnight for a timer that will run into the next day', async () => {
    await changeAt('23:45', startTimer, readingId);

    expect((await listPendingTimes('nudge'))[0]).toBe(parseTime('2027-01-08 00:30:01'));
  });

  test('is cancelled by a pause', async () => {
    await changeAt('14:00', startTimer, readingId);
    await changeAt('14:10', pauseTimer);

    expect(await listPendingTimes('nudge')).toEqual([]);
  });

  test('does not nudge for time logged into a past period', async () => {
    await changeAt('14:00', addEntry, readingId, '2027-01-06 09:00', '2027-01-06 12:00');

    expect(listDeliveredTexts(services)).toEqual([]);
  });

  test('does not nudge again for a raised limit in the same period', async () => {
    await changeAt('14:00', addEntry, readingId, '09:00', '09:31');
    await changeAt('14:01', saveGoal, { duration: '1h' }, goalId);
    await changeAt('14:02', addEntry, readingId, '10:00', '11:00');

    expect(listDeliveredTexts(services)).toHaveLength(1);
  });

  test('records the nudge in the lastNudge setting', async () => {
    await changeAt('14:00', addEntry, readingId, '09:00', '09:31');

    expect(await loadSetting(services, LAST_NUDGE)).toEqual({
      [goalId]: '2027-01-07T14:00:00.000Z',
    });
  });

  test('does not repeat another phone’s nudge', async () => {
    await saveSetting(services, LAST_NUDGE, { [goalId]: '2027-01-07T09:31:00.000Z' });
    await changeAt('14:00', addEntry, readingId, '09:00', '09:31');

    expect(listDeliveredTexts(services)).toEqual([]);
  });

  test('does not nudge again after sync has replaced lastNudge', async () => {
    await changeAt('14:00', addEntry, readingId, '09:00', '09:31');
    await changeAt('14:05', saveSetting, LAST_NUDGE, {});

    expect(listDeliveredTexts(services)).toHaveLength(1);
  });

  test('shows the nudge in the app if iOS rejects it', async () => {
    jest.spyOn(notifications, 'displayNotification').mockRejectedValue(new Error('Rejected'));

    await expect(changeAt('14:00', addEntry, readingId, '09:00', '09:31')).rejects.toThrow(
      'Rejected',
    );

    expect(await loadSetting(services, IN_APP_NOTIFICATIONS)).toMatchObject([{ sourceId: goalId }]);
  });

  test('an unchanged plan is neither written nor scheduled again', async () => {
    await changeAt('14:00', startTimer, readingId);
    const writeUntracked = jest.spyOn(services.database, 'writeUntracked');
    const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');

    await replanAt('14:05:00.500');

    expect(writeUntracked).not.toHaveBeenCalled();
    expect(scheduleNotification).not.toHaveBeenCalled();
  });
});

test('any use of the timer nudges once on each day that is over the limit', async () => {
  const stepArbitrary = fc.record({
    operation: fc.constantFrom(startTimer, stopTimer, pauseTimer, resumeTimer),
    waitMinutes: fc.integer({ min: 1, max: 1500 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4, maxLength: 12 }), async steps => {
      await openWithPermission();
      await addGoal(services, readingId, 'atMost', '6h');
      for (const { operation, waitMinutes } of steps) {
        await operation(services, readingId);
        await replanNotifications(services);
        services.devices.clock.advanceTime(waitMinutes * MINUTE_MS);
      }

      const end = services.devices.clock.getTime();
      const days = splitIntoPeriods({ start: parseTime('00:00'), end }, 'day');
      const totals = await services.database.read(session => sumTrackedTime(session, days, end));
      const exceededDays = days.filter((_, index) => totals[index][readingId] > 360 * MINUTE_MS);
      const nudges = notifications.listDelivered().filter(({ kind }) => kind === 'nudge');
      expect(nudges.map(({ fireAt }) => toDateKey(fireAt))).toEqual(
        exceededDays.map(({ start }) => toDateKey(start)),
      );
    }),
    { seed: 4, numRuns: 20 },
  );
});

describe('a target', () => {
  test.each([
    ['day', '2027-01-07 20:00', '2027-01-08 20:00'],
    ['week', '2027-01-10 20:00', '2027-01-17 20:00'],
    ['month', '2027-01-31 20:00', '2027-02-28 20:00'],
  ])('per %s is scheduled for %s and %s', async (period, first, second) => {
    await changeAt('14:00', addGoal, readingId, 'atLeast', '1h', { period });

    expect((await listPendingTimes('nudge')).slice(0, 2)).toEqual([first, second].map(parseTime));
  });

  test('says how much is missing', async () => {
    await addEntry(services, readingId, '09:00', '09:40');
    await changeAt('14:00', addGoal, readingId, 'atLeast', '1h');
    await replanAt('20:00');

    expect(listDeliveredTexts(services)).toEqual(['Reading: 20m to go to reach 1h today.']);
  });

  test('does not nudge if the running timer will have met it', async () => {
    await changeAt('14:00', addGoal, readingId, 'atLeast', '1h');
    await changeAt('19:00', startTimer, readingId);

    expect(await listPendingTimes('nudge')).not.toContain(parseTime('20:00'));
  });

  test('is scheduled again if the timer stops short of it', async () => {
    await addGoal(services, readingId, 'atLeast', '1h');
    await changeAt('18:00', startTimer, readingId);
    await changeAt('18:30', stopTimer);

    expect(await listPendingTimes('nudge')).toContain(parseTime('20:00'));
  });

  test('that is created after 20:00 does not nudge that day', async () => {
    await changeAt('21:00', addGoal, readingId, 'atLeast', '1h');
    await replanAt('23:59');

    expect(listDeliveredTexts(services)).toEqual([]);
  });

  test('nudges at 20:00 local time on a 25-hour day', async () => {
    setTimeZone('Europe/Berlin');
    await changeAt('2025-10-25 21:00', addGoal, readingId, 'atLeast', '1h');

    expect((await listPendingTimes('nudge'))[0]).toBe(parseTime('2025-10-26 20:00+01:00'));
  });

  test('waits for 20:00 local time after a flight west', async () => {
    await changeAt('14:00', addGoal, readingId, 'atLeast', '1h');
    setTimeZone('America/New_York');
    await replanAt('17:00');

    expect((await listPendingTimes('nudge'))[0]).toBe(parseTime('2027-01-07 20:00-05:00'));
  });

  test('is not cancelled in the second that iOS presents it', async () => {
    await changeAt('14:00', addGoal, readingId, 'atLeast', '1h');
    const [firing] = await notifications.listPending();

    expect(diffSchedule([firing], [], parseTime('20:00:00.300')).obsoleteIds).toEqual([]);
  });

  test('is cancelled when its activity is archived', async () => {
    await changeAt('14:00', addGoal, readingId, 'atLeast', '1h');
    await changeAt('14:01', saveActivity, { archived: true }, readingId);

    expect(await listPendingTimes('nudge')).toEqual([]);
  });
});

test('with 50 daily goals, the 64 soonest notifications are scheduled', async () => {
  await grantPro(services);
  for (let minutes = 1; minutes <= 50; minutes++) {
    await addGoal(services, readingId, 'atLeast', `${minutes}m`);
  }

  await replanAt('14:00');

  expect(await listPendingTimes('nudge')).toEqual([
    ...Array(50).fill(parseTime('20:00')),
    ...Array(14).fill(parseTime('2027-01-08 20:00')),
  ]);
});

describe('a reminder', () => {
  beforeEach(() => subscribeUntil(services, '2027-02-07 14:00'));

  test('is scheduled for the next occurrence of each weekday', async () => {
    await changeAt('14:00', addReminder, { time: '09:00', weekdays: [1, 4] });

    expect(await listPendingTimes('reminder')).toEqual(
      ['2027-01-11 09:00', '2027-01-14 09:00'].map(parseTime),
    );
  });

  test('for every day takes one pending notification', async () => {
    await changeAt('14:00', addReminder, {});

    expect(await notifications.listPending()).toMatchObject([{ repeat: 'daily' }]);
  });

  test('repeats while the app stays closed', async () => {
    await changeAt('14:00', addReminder, { weekdays: [1] });
    services.devices.clock.setTime(parseTime('2027-01-26 00:00'));

    expect(listDeliveredTexts(services)).toHaveLength(3);
  });

  test('is rescheduled when its time is edited', async () => {
    const reminderId = await changeAt('14:00', addReminder, {});
    await changeAt('14:01', saveReminder, { time: '19:15' }, reminderId);

    expect(await listPendingTimes('reminder')).toEqual([parseTime('19:15')]);
  });

  test('is cancelled once Pro has expired', async () => {
    await changeAt('14:00', addReminder, {});
    await replanAt('2027-02-07 14:00');

    expect(await listPendingTimes('reminder')).toEqual([]);
  });

  test('cannot be saved once Pro has expired', async () => {
    await expect(changeAt('2027-02-07 14:00', addReminder, {})).rejects.toThrow('requires a Pro');
  });
});

describe('a long timer', () => {
  test('is scheduled for when it passes the setting, without its pauses', async () => {
    await changeAt('08:00', startTimer, readingId);
    await changeAt('09:00', pauseTimer);
    await changeAt('09:30', resumeTimer);

    expect(await listPendingTimes('longTimer')).toEqual([parseTime('18:30:01')]);
  });

  test('notifies once per entry', async () => {
    await changeAt('08:00', startTimer, readingId);
    await changeAt('19:00', saveSetting, LONG_TIMER_HOURS, 12);
    await replanAt('23:00');

    expect(listDeliveredTexts(services)).toEqual([
      'Reading is still running: It’s been over 10 hours. Did you forget to stop it?',
    ]);
  });

  test('is not scheduled if the setting is 0', async () => {
    await saveSetting(services, LONG_TIMER_HOURS, 0);
    await changeAt('14:00', startTimer, readingId);

    expect(await listPendingTimes('longTimer')).toEqual([]);
  });
});

describe('with notifications denied', () => {
  beforeEach(() => {
    notifications.permission = 'denied';
  });

  test('only today’s nudge is shown after days away', async () => {
    await changeAt('14:00', addGoal, readingId, 'atLeast', '1h');
    await replanAt('2027-01-10 21:00');

    expect(await loadSetting(services, IN_APP_NOTIFICATIONS)).toMatchObject([
      { fireAt: parseTime('2027-01-10 20:00') },
    ]);
  });

  test('today’s occurrence of a reminder is shown after days away', async () => {
    await grantPro(services);
    await changeAt('14:00', addReminder, {});
    await replanAt('2027-01-10 21:00');

    expect(await loadSetting(services, IN_APP_NOTIFICATIONS)).toMatchObject([
      { fireAt: parseTime('2027-01-10 18:00') },
    ]);
  });

  test('a nudge is withdrawn once its target is met', async () => {
    await changeAt('14:00', addGoal, readingId, 'atLeast', '1h');
    await replanAt('20:00');
    await changeAt('21:00', addEntry, readingId, '20:00', '21:00');

    expect(await loadSetting(services, IN_APP_NOTIFICATIONS)).toEqual([]);
  });
});
