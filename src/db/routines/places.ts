// The timer's transitions for region events. Parameters are as in timer.ts. iOS repeats events,
// alternates them near a boundary and sometimes drops one.
import { CONTINUE_WINDOW_MS } from '../../constants/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import { ENTITLEMENT } from '../../rules/settings';
import { defineProcedure } from './procedure';
import { IS_IDLE, IS_REOPENABLE, IS_RUNNING, NOW } from './timer';

const UNIX_EPOCH_JULIAN_DAY = 2440587.5;
const SAME_DAY_VISIT_TIMEOUT_MS = 16 * HOUR_MS;
/** Longer than a night shift, and shorter than from an evening visit to the next morning's. */
const LATER_DAY_VISIT_TIMEOUT_MS = 9 * HOUR_MS;

const EXPIRES_AT = `json_extract(value, '$.expiresAt')`;

/** `hasProAccess` as SQL, because no JavaScript runs when iOS delivers an event. */
const HAS_PRO_ACCESS = `EXISTS (
  SELECT 1 FROM local_settings WHERE id = '${ENTITLEMENT.key}' AND CASE
    WHEN json_extract(value, '$.status') IN ('trial', 'active') THEN ${EXPIRES_AT} IS NULL
      OR NEW.now < round((julianday(${EXPIRES_AT}) - ${UNIX_EPOCH_JULIAN_DAY}) * ${DAY_MS})
    ELSE json_extract(value, '$.status') = 'lifetime' END)`;

/** A FROM source with the event's place, or with no row if that place is paused or deleted. */
const ACTIVE_PLACE = `(
  SELECT activity_id FROM places JOIN available_activities ON available_activities.id = activity_id
  WHERE places.id = NEW.place_id AND deleted = 0 AND ${HAS_PRO_ACCESS})`;

const IS_NEW_VISIT = 'NOT EXISTS (SELECT 1 FROM place_visits WHERE place_id = NEW.place_id)';

function buildLocalDayNumber(instant: string): string {
  return `CAST((${instant} + NEW.utc_offset * ${MINUTE_MS}) / ${DAY_MS} AS INTEGER)`;
}

const VISIT_TIMEOUT = `iif(${buildLocalDayNumber('arrived_at')} = ${buildLocalDayNumber(NOW)},
  ${SAME_DAY_VISIT_TIMEOUT_MS}, ${LATER_DAY_VISIT_TIMEOUT_MS})`;

/**
 * A condition on `place_visits`. A visit ends shortly after its exit, or when the clock is set back.
 * Since an exit can be missed, it also times out.
 */
const HAS_VISIT_ENDED = `(${NOW} >= left_at + ${CONTINUE_WINDOW_MS} OR ${NOW} < arrived_at
  OR ${NOW} >= arrived_at + ${VISIT_TIMEOUT})`;

/** Reopening the place's recent entry turns flapping events into one entry. */
const ARRIVE = defineProcedure(
  'timer_arrive',
  ['now', 'utc_offset', 'entry_id', 'place_id'],
  `DELETE FROM place_visits WHERE place_id = NEW.place_id AND ${HAS_VISIT_ENDED};
   INSERT INTO timer_reopen SELECT NEW.now, id
   FROM continuable_entry JOIN ${ACTIVE_PLACE} USING (activity_id)
   WHERE place_id = NEW.place_id AND ${IS_REOPENABLE} AND ${IS_NEW_VISIT};
   INSERT INTO timer_insert_running
   SELECT NEW.now, NEW.utc_offset, NEW.entry_id, activity_id, 'place', NEW.place_id
   FROM ${ACTIVE_PLACE} WHERE ${IS_NEW_VISIT};
   INSERT INTO place_visits (place_id, arrived_at)
   SELECT NEW.place_id, ${NOW} FROM ${ACTIVE_PLACE} WHERE ${IS_NEW_VISIT};
   UPDATE place_visits SET left_at = NULL WHERE place_id = NEW.place_id;`,
);

/**
 * With a timer running, an exit ends the visit at once, so that a return reopens the entry. If the
 * user stopped the timer, the visit outlasts the exit, so that a flapping event does not restart it.
 * Leaving needs no Pro: a timer that a place started is still stopped after Pro has ended.
 */
const LEAVE = defineProcedure(
  'timer_leave',
  ['now', 'utc_offset', 'place_id'],
  `DELETE FROM place_visits WHERE place_id = NEW.place_id AND NOT (${IS_IDLE});
   UPDATE place_visits SET left_at = ${NOW} WHERE place_id = NEW.place_id AND left_at IS NULL;
   INSERT INTO timer_stop SELECT NEW.now, NEW.utc_offset
   FROM places WHERE id = NEW.place_id AND deleted = 0 AND stop_on_leave = 1
     AND id = (SELECT place_id FROM entries WHERE ${IS_RUNNING});`,
);

/** iOS sends no exit for the region that a moved place leaves behind. */
const END_VISIT_ON_MOVE = `CREATE TRIGGER places_end_visit AFTER UPDATE OF lat, lng ON places
  WHEN OLD.lat <> NEW.lat OR OLD.lng <> NEW.lng
  BEGIN DELETE FROM place_visits WHERE place_id = NEW.id; END`;

export const PLACE_ROUTINES = [...ARRIVE, ...LEAVE, END_VISIT_ON_MOVE];
