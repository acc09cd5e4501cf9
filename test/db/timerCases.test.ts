// Runs the case tables in test/cases, which the Swift package runs too.
import { sql } from 'drizzle-orm';
import { callProcedure } from '../../src/db/repositories/procedures';
import { sumLengths } from '../../src/rules/intervals';
import { createId } from '../../src/services/ids';
import {
  continueLastEntry,
  getZonedTime,
  pauseTimer,
  resumeTimer,
  startTimer,
  stopTimer,
} from '../../src/services/timer';
import placeCases from '../cases/places.json';
import timerCases from '../cases/timer.json';
import { addEntry, listEntries, openTestServices, runAtTime } from '../harness/services';
import { parseInterval, parseTime } from '../harness/time';

const ACTIONS = {
  start: (services, step) => startTimer(services, step.activity),
  stop: stopTimer,
  pause: pauseTimer,
  resume: resumeTimer,
  continue: continueLastEntry,
  log: (services, step) => addEntry(services, step.activity, step.start, step.end),
  arrive: ({ database }, step) =>
    database.write((session, now) =>
      callProcedure(session, 'timer_arrive', {
        ...getZonedTime(now),
        entry_id: createId(),
        place_id: step.place,
      }),
    ),
  leave: ({ database }, step) =>
    database.write((session, now) =>
      callProcedure(session, 'timer_leave', { ...getZonedTime(now), place_id: step.place }),
    ),
  sql: ({ database }, step) => database.write(session => session.run(sql.raw(step.sql))),
};

function toExpectedEntry({
  activity,
  start,
  end,
  pauseStartedAt,
  pauses = [],
  source = 'timer',
  rate = null,
}) {
  const pauseIntervals = pauses.map(pause => parseInterval(...pause));
  return {
    activityId: activity,
    start: parseTime(start),
    end: end ? parseTime(end) : null,
    pauseStartedAt: pauseStartedAt ? parseTime(pauseStartedAt) : null,
    pauses: pauseIntervals,
    pausedMs: sumLengths(pauseIntervals),
    source,
    rateCentsSnapshot: rate,
  };
}

describe.each([
  ['timer', timerCases],
  ['places', placeCases],
])('%s', (_name, { setup, cases }) => {
  test.each(cases)('$name', async ({ steps, expected }) => {
    const services = await openTestServices();
    for (const statement of setup) {
      await ACTIONS.sql(services, { sql: statement });
    }

    for (const step of steps) {
      const errorMessage = await runAtTime(services, step.at, ACTIONS[step.action], step).then(
        () => undefined,
        error => error.message,
      );
      expect(errorMessage).toBe(step.error);
    }

    expect(await listEntries(services)).toMatchObject(expected.map(toExpectedEntry));
  });
});
