import { HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { getStreak } from '../../src/rules/goals/history';
import { getGoalStatus } from '../../src/rules/goals/progress';
import { describeStreak } from '../../src/rules/goals/text';
import { WEEK_STARTS_ON } from '../../src/rules/settings';
import { createGroup } from '../../src/services/activities/groups';
import { saveActivity } from '../../src/services/activities/saveActivity';
import { deleteGoal, saveGoal, swapFreeGoal } from '../../src/services/goals/editing';
import { loadGoalHistories } from '../../src/services/goals/history';
import { loadGoalProgress } from '../../src/services/goals/progress';
import { saveSetting } from '../../src/services/settings';
import { startTimer } from '../../src/services/timer';
import { undoChange } from '../../src/services/undo';
import { addGoal, subscribeUntil } from '../harness/goals';
import {
  addActivity,
  addEntry,
  grantPro,
  listLiveRecords,
  openTestServices,
  runAtTime,
} from '../harness/services';
import { parseTime, setTimeZone } from '../harness/time';

let services;
let readingId;

beforeEach(async () => {
  services = await openTestServices();
  readingId = await addActivity(services, 'Reading');
});

async function loadStatus() {
  const [progress] = await loadGoalProgress(services);
  return getGoalStatus(progress, services.devices.clock.getTime());
}

async function loadTrackedMs() {
  return (await loadGoalProgress(services))[0].trackedMs;
}

function setClock(time) {
  services.devices.clock.setTime(parseTime(time));
}

describe('progress', () => {
  test('includes the running timer', async () => {
    await addGoal(services, readingId, 'atLeast', '1h');
    await startTimer(services, readingId);
    setClock('14:25');

    expect(await loadTrackedMs()).toBe(25 * MINUTE_MS);
  });

  test('counts a subcategory once towards its parent’s group', async () => {
    await grantPro(services);
    const { result: groupId } = await createGroup(services, 'Life');
    await saveActivity(services, { groupId }, readingId);
    const essaysId = await addActivity(services, 'Essays', { parentId: readingId });
    await addGoal(services, groupId, 'atLeast', '1h', { targetType: 'group' });
    await addEntry(services, readingId, '09:00', '09:10');
    await addEntry(services, essaysId, '10:00', '10:05');

    expect(await loadTrackedMs()).toBe(15 * MINUTE_MS);
  });

  test.each([
    [0, HOUR_MS],
    [1, 0],
  ])('with weekStartsOn %i, an hour on Sunday adds %i ms', async (weekStartsOn, expectedMs) => {
    await saveSetting(services, WEEK_STARTS_ON, weekStartsOn);
    await addGoal(services, readingId, 'atLeast', '5h', { period: 'week' });
    await addEntry(services, readingId, '2027-01-03 09:00', '2027-01-03 10:00');

    expect(await loadTrackedMs()).toBe(expectedMs);
  });

  test('a one-hour goal is 60 minutes on a 25-hour day', async () => {
    setTimeZone('Europe/Berlin');
    setClock('2025-10-26 23:59');
    await addGoal(services, readingId, 'atLeast', '1h');
    await addEntry(services, readingId, '2025-10-26 22:30', '2025-10-26 23:30');

    expect(await loadStatus()).toBe('met');
  });

  // The clock is at 14:00 on Thursday, so three days of the week are over.
  test.each([
    ['atMost', '30m', 'day', '00:30:00', 'onPace'],
    ['atMost', '30m', 'day', '00:30:01', 'over'],
    ['atLeast', '30m', 'day', '00:29:59', 'onPace'],
    ['atLeast', '30m', 'day', '00:30:00', 'met'],
    ['atLeast', '11h', 'day', '00:59:00', 'offPace'],
    ['atLeast', '7h', 'week', '03:00:00', 'onPace'],
    ['atLeast', '7h', 'week', '02:59:00', 'offPace'],
    ['atMost', '7h', 'week', '04:00:00', 'onPace'],
    ['atMost', '7h', 'week', '04:01:00', 'offPace'],
  ])('%s %s a %s with %s tracked is %s', async (direction, duration, period, end, expected) => {
    await addGoal(services, readingId, direction, duration, { period });
    await addEntry(services, readingId, '00:00', end);

    expect(await loadStatus()).toBe(expected);
  });
});

describe('streak', () => {
  async function addGoalOn(date, direction) {
    await runAtTime(services, `${date} 12:00`, addGoal, readingId, direction, '30m');
    setClock('14:00');
  }

  async function logHourOn(...dates) {
    for (const date of dates) {
      await addEntry(services, readingId, `${date} 09:00`, `${date} 10:00`);
    }
  }

  async function loadStreak() {
    const [history] = (await loadGoalHistories(services)).values();
    return getStreak(history, await loadStatus());
  }

  test('ends at the latest missed day, and an unfinished today does not break it', async () => {
    await addGoalOn('2027-01-01', 'atLeast');
    await logHourOn('2027-01-03', '2027-01-05', '2027-01-06');

    expect(await loadStreak()).toBe(2);
  });

  test('includes today once the target is met', async () => {
    await addGoalOn('2027-01-01', 'atLeast');
    await logHourOn('2027-01-06', '2027-01-07');

    expect(await loadStreak()).toBe(2);
  });

  test('of a limit starts on the day the goal was created', async () => {
    await addGoalOn('2026-09-29', 'atMost');

    expect(await loadStreak()).toBe(100);
  });

  test('of a limit is 0 as soon as today is over it', async () => {
    await addGoalOn('2027-01-01', 'atMost');
    await logHourOn('2027-01-07');

    expect(await loadStreak()).toBe(0);
  });

  test('of a weekly goal adds up the days of each week', async () => {
    await runAtTime(services, '2026-12-01 12:00', addGoal, readingId, 'atLeast', '2h', {
      period: 'week',
    });
    setClock('14:00');
    await logHourOn('2026-12-20', '2026-12-21', '2026-12-27', '2026-12-28', '2027-01-03');

    expect(await loadStreak()).toBe(2);
  });

  test('of more than a year is shown as a lower bound', async () => {
    await addGoalOn('2020-01-01', 'atMost');

    expect(describeStreak({ period: 'day' }, await loadStreak())).toBe('365+ days in a row');
  });
});

describe('saving', () => {
  test.each(['', '0', 'soon', '-5', '0:10:30'])('refuses the duration "%s"', async duration => {
    await expect(addGoal(services, readingId, 'atLeast', duration)).rejects.toThrow('Enter a time');
  });

  test('refuses a target longer than its period', async () => {
    await expect(addGoal(services, readingId, 'atLeast', '25h')).rejects.toThrow(
      'A day has only 24h',
    );
  });

  test('refuses to activate the goal of an archived activity', async () => {
    const goalId = await addGoal(services, readingId, 'atLeast', '1h');
    await saveActivity(services, { archived: true }, readingId);

    await expect(saveGoal(services, { active: true }, goalId)).rejects.toThrow('is archived');
  });
});

describe('after Pro has expired with five goals', () => {
  let goalIds;

  beforeEach(async () => {
    await subscribeUntil(services, '15:00');
    goalIds = [];
    for (const time of ['14:01', '14:02', '14:03', '14:04', '14:05']) {
      goalIds.push(await runAtTime(services, time, addGoal, readingId, 'atLeast', '1h'));
    }
    setClock('15:00');
  });

  async function listStates() {
    return (await loadGoalProgress(services)).map(({ state }) => state);
  }

  test('the three oldest stay active', async () => {
    expect(await listStates()).toEqual(['active', 'active', 'active', 'locked', 'locked']);
  });

  test('a swap exchanges exactly the two chosen goals', async () => {
    await swapFreeGoal(services, goalIds[4], goalIds[0]);

    expect(await listStates()).toEqual(['locked', 'active', 'active', 'locked', 'active']);
  });

  test('no goal record is switched off, so another phone keeps them all', async () => {
    await swapFreeGoal(services, goalIds[4], goalIds[0]);

    expect((await listLiveRecords(services, 'goal')).filter(goal => goal.active)).toHaveLength(5);
  });

  test('a new goal requires Pro', async () => {
    await expect(addGoal(services, readingId, 'atMost', '1h')).rejects.toThrow('requires a Pro');
  });

  test('switching a fourth goal back on requires Pro', async () => {
    await saveGoal(services, { active: false }, goalIds[0]);

    await expect(saveGoal(services, { active: true }, goalIds[0])).rejects.toThrow(
      'requires a Pro',
    );
  });

  test('undoing a deletion does not exceed the limit', async () => {
    const { changeId } = await deleteGoal(services, goalIds[0]);
    await undoChange(services, changeId);

    expect((await listStates()).filter(state => state === 'active')).toHaveLength(3);
  });
});
