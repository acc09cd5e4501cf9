import { findTimerStatus } from '../db/repositories/entries';
import { callProcedure } from '../db/repositories/procedures';
import type { Session } from '../db/session';
import { getUtcOffset } from '../rules/calendar';
import type { Services } from './context';
import { createId } from './ids';

export type ToggleOutcome = 'started' | 'switched' | 'resumed' | 'stopped';

export function getZonedTime(now: number) {
  return { now, utc_offset: getUtcOffset(now) };
}

export function stopRunningEntry(session: Session, now: number) {
  return callProcedure(session, 'timer_stop', getZonedTime(now));
}

function buildStartArguments(now: number, activityId: string) {
  return { ...getZonedTime(now), entry_id: createId(), activity_id: activityId };
}

function startActivity(session: Session, now: number, activityId: string) {
  return callProcedure(session, 'timer_start', buildStartArguments(now, activityId));
}

export function startTimer({ database }: Services, activityId: string) {
  return database.write((session, now) => startActivity(session, now, activityId));
}

/** Handles a tap on a tile. It decides inside the transaction, because the screen may be stale. */
export function toggleTimer({ database }: Services, activityId: string) {
  return database.write<ToggleOutcome>(async (session, now) => {
    const running = await findTimerStatus(session);
    if (!running) {
      await callProcedure(session, 'timer_start_idle', buildStartArguments(now, activityId));
      return 'started';
    }
    if (running.activityId === activityId && !running.isPaused) {
      await stopRunningEntry(session, now);
      return 'stopped';
    }
    await startActivity(session, now, activityId);
    return running.activityId === activityId ? 'resumed' : 'switched';
  });
}

export function stopTimer({ database }: Services) {
  return database.write(stopRunningEntry);
}

export function pauseTimer({ database }: Services) {
  return database.write((session, now) => callProcedure(session, 'timer_pause', { now }));
}

export function resumeTimer({ database }: Services) {
  return database.write((session, now) => callProcedure(session, 'timer_resume', { now }));
}

export function continueLastEntry({ database }: Services) {
  return database.write((session, now) =>
    callProcedure(session, 'timer_continue', { ...getZonedTime(now), entry_id: createId() }),
  );
}
