// The timer's transitions. `now` is epoch milliseconds, `utc_offset` is minutes east of UTC, and
// `entry_id` is an unused id for the entry that the procedure may create.
import { ENTRY_ERRORS } from '../../constants/entryErrors';
import { CONTINUE_WINDOW_MS, MAX_NOTE_LENGTH } from '../../constants/limits';
import { buildRejection, defineProcedure } from './procedure';

/** op-sqlite binds large integers as REAL, so the cast is required for integer division. */
function floorToSecond(expression: string): string {
  return `(CAST(${expression} AS INTEGER) / 1000 * 1000)`;
}

export const NOW = floorToSecond('NEW.now');
export const IS_RUNNING = 'end_at IS NULL AND deleted = 0';
export const IS_IDLE = `NOT EXISTS (SELECT 1 FROM entries WHERE ${IS_RUNNING})`;

/** Swift's connection has no journal triggers, so each transition stamps its own rows. */
const STAMP = 'updated_at = max(NEW.now, updated_at + 1), unsent = 1';

/**
 * The instant at which the running entry pauses or stops. If the clock was set back, this is the
 * entry's latest recorded boundary, and at least one second after its start.
 */
const TRANSITION_TIME = `max(
  CASE WHEN ${NOW} < start_at THEN start_at + 1000 ELSE ${NOW} END,
  coalesce(pause_started_at, json_extract(pauses, '$[#-1].end'), start_at))`;

/** Builds the assignments that record the pause `[start, end)`, unless it is NULL or empty. */
function buildPauseAssignments(start: string, end: string): string {
  return `
    pauses = CASE WHEN ${start} < ${end}
      THEN json_insert(pauses, '$[#]', json_object('start', ${start}, 'end', ${end}))
      ELSE pauses END,
    paused_ms = paused_ms + CASE WHEN ${start} < ${end} THEN ${end} - ${start} ELSE 0 END`;
}

const REJECT_UNAVAILABLE_ACTIVITY = buildRejection(
  ENTRY_ERRORS.activityUnavailable,
  'NOT EXISTS (SELECT 1 FROM available_activities WHERE id = NEW.activity_id)',
);

/** The live activities, each with the rate that a new entry copies. */
const ACTIVITY_RATES = `CREATE VIEW activity_rates AS
  SELECT activity.id, activity.archived,
    coalesce(activity.hourly_rate_cents, parent.hourly_rate_cents) AS rate_cents
  FROM activities AS activity
  LEFT JOIN activities AS parent ON parent.id = activity.parent_id AND parent.deleted = 0
  WHERE activity.deleted = 0`;

/** The activities that can be timed. */
const AVAILABLE_ACTIVITIES = `CREATE VIEW available_activities AS
  SELECT id, rate_cents FROM activity_rates WHERE archived = 0`;

/** The entry that ended last, provided that its activity is available and no timer is running. */
const CONTINUABLE_ENTRY = `CREATE VIEW continuable_entry AS
  SELECT latest.* FROM (
    SELECT id, activity_id, end_at, source, place_id, invoice_id FROM entries
    WHERE deleted = 0 AND end_at IS NOT NULL ORDER BY end_at DESC, rowid DESC LIMIT 1
  ) AS latest
  JOIN available_activities ON available_activities.id = latest.activity_id
  WHERE ${IS_IDLE}`;

/** A condition on `continuable_entry`. */
export const IS_REOPENABLE = `source IN ('timer', 'place') AND invoice_id IS NULL
  AND ${NOW} >= end_at AND ${NOW} < end_at + ${CONTINUE_WINDOW_MS}`;

const STOP = defineProcedure(
  'timer_stop',
  ['now', 'utc_offset'],
  `UPDATE entries SET
     end_at = ${TRANSITION_TIME},
     end_utc_offset = NEW.utc_offset,
     ${buildPauseAssignments('pause_started_at', TRANSITION_TIME)},
     pause_started_at = NULL,
     deleted = coalesce(pause_started_at, ${TRANSITION_TIME}) - start_at = paused_ms,
     ${STAMP}
   WHERE ${IS_RUNNING};`,
);

const PAUSE = defineProcedure(
  'timer_pause',
  ['now'],
  `UPDATE entries SET pause_started_at = ${TRANSITION_TIME}, ${STAMP}
   WHERE ${IS_RUNNING} AND pause_started_at IS NULL;`,
);

const RESUME = defineProcedure(
  'timer_resume',
  ['now'],
  `UPDATE entries SET ${buildPauseAssignments('pause_started_at', NOW)}, pause_started_at = NULL, ${STAMP}
   WHERE ${IS_RUNNING} AND pause_started_at IS NOT NULL;`,
);

/** Internal: inserts a running entry if no timer is running and the activity is available. */
const INSERT_RUNNING = defineProcedure(
  'timer_insert_running',
  ['now', 'utc_offset', 'entry_id', 'activity_id', 'source', 'place_id'],
  `INSERT INTO entries
     (id, updated_at, activity_id, start_at, start_utc_offset, source, place_id, rate_cents_snapshot)
   SELECT NEW.entry_id, NEW.now, id, ${NOW}, NEW.utc_offset, NEW.source, NEW.place_id, rate_cents
   FROM available_activities WHERE id = NEW.activity_id AND ${IS_IDLE};`,
);

/** Internal: reopens the stopped entry `entry_id`, recording the gap as a pause. */
const REOPEN = defineProcedure(
  'timer_reopen',
  ['now', 'entry_id'],
  `UPDATE entries SET ${buildPauseAssignments('end_at', NOW)}, end_at = NULL, end_utc_offset = NULL, ${STAMP}
   WHERE id = NEW.entry_id;`,
);

/** Has no effect while a timer runs. It compiles in less than half the time of `timer_start`. */
const START_IDLE = defineProcedure(
  'timer_start_idle',
  ['now', 'utc_offset', 'entry_id', 'activity_id'],
  `${REJECT_UNAVAILABLE_ACTIVITY}
   INSERT INTO timer_insert_running
   VALUES (NEW.now, NEW.utc_offset, NEW.entry_id, NEW.activity_id, 'timer', NULL);`,
);

/** Stops any other activity at the same instant. Resumes the activity if it is paused. */
const START = defineProcedure(
  'timer_start',
  ['now', 'utc_offset', 'entry_id', 'activity_id'],
  `INSERT INTO timer_stop SELECT NEW.now, NEW.utc_offset
   FROM entries WHERE ${IS_RUNNING} AND activity_id <> NEW.activity_id;
   INSERT INTO timer_resume VALUES (NEW.now);
   INSERT INTO timer_start_idle VALUES (NEW.now, NEW.utc_offset, NEW.entry_id, NEW.activity_id);`,
);

const CONTINUE = defineProcedure(
  'timer_continue',
  ['now', 'utc_offset', 'entry_id'],
  `INSERT INTO timer_reopen SELECT NEW.now, id FROM continuable_entry WHERE ${IS_REOPENABLE};
   INSERT INTO timer_insert_running
   SELECT NEW.now, NEW.utc_offset, NEW.entry_id, activity_id, 'timer', NULL FROM continuable_entry;`,
);

const LOG_START = floorToSecond('NEW.start_at');
const LOG_END = floorToSecond('NEW.end_at');

const LOG = defineProcedure(
  'timer_log',
  [
    'now',
    'entry_id',
    'activity_id',
    'start_at',
    'end_at',
    'start_utc_offset',
    'end_utc_offset',
    'note',
    'source',
    'external_id',
  ],
  `${REJECT_UNAVAILABLE_ACTIVITY}
   ${buildRejection(ENTRY_ERRORS.endNotAfterStart, `${LOG_END} <= ${LOG_START}`)}
   ${buildRejection(ENTRY_ERRORS.endInFuture, `${LOG_END} > NEW.now`)}
   ${buildRejection(ENTRY_ERRORS.noteTooLong, `length(NEW.note) > ${MAX_NOTE_LENGTH}`)}
   INSERT INTO entries (id, updated_at, activity_id, start_at, end_at, start_utc_offset,
     end_utc_offset, note, source, external_id, rate_cents_snapshot)
   SELECT NEW.entry_id, NEW.now, id, ${LOG_START}, ${LOG_END}, NEW.start_utc_offset,
     NEW.end_utc_offset, NEW.note, NEW.source, NEW.external_id, rate_cents
   FROM available_activities WHERE id = NEW.activity_id;`,
);

export const TIMER_ROUTINES = [
  ACTIVITY_RATES,
  AVAILABLE_ACTIVITIES,
  CONTINUABLE_ENTRY,
  ...STOP,
  ...PAUSE,
  ...RESUME,
  ...INSERT_RUNNING,
  ...REOPEN,
  ...START_IDLE,
  ...START,
  ...CONTINUE,
  ...LOG,
];
