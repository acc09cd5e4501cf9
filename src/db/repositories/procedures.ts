import { sql } from 'drizzle-orm';
import { getRootMessage, UserError } from '../../rules/errors';
import type { EntrySource } from '../../types/records';
import { REJECTION_PREFIX } from '../routines/procedure';
import type { Session } from '../session';

interface ZonedTime {
  now: number;
  utc_offset: number;
}

/** The parameters of the procedures in `../routines`, under their SQL names. */
interface ProcedureArguments {
  timer_start: ZonedTime & { entry_id: string; activity_id: string };
  timer_start_idle: ZonedTime & { entry_id: string; activity_id: string };
  timer_stop: ZonedTime;
  timer_pause: { now: number };
  timer_resume: { now: number };
  timer_continue: ZonedTime & { entry_id: string };
  timer_arrive: ZonedTime & { entry_id: string; place_id: string };
  timer_leave: ZonedTime & { place_id: string };
  timer_log: {
    now: number;
    entry_id: string;
    activity_id: string;
    start_at: number;
    end_at: number;
    start_utc_offset: number;
    end_utc_offset: number;
    note: string;
    source: EntrySource;
    external_id: string | null;
  };
}

/** Runs a timer procedure. A rejection that it raises is rethrown as a UserError. */
export async function callProcedure<Name extends keyof ProcedureArguments>(
  session: Session,
  name: Name,
  args: ProcedureArguments[Name],
): Promise<void> {
  const target = sql.raw(`${name} (${Object.keys(args).join(', ')})`);
  try {
    await session.run(sql`INSERT INTO ${target} VALUES ${Object.values(args)}`);
  } catch (error) {
    const [, rejection] = getRootMessage(error).split(REJECTION_PREFIX);
    throw rejection ? new UserError(rejection) : error;
  }
}
