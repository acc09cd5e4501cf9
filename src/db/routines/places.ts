// The timer's transitions for region events. Parameters are as in timer.ts.
import { defineProcedure } from './procedure';
import { IS_REOPENABLE, IS_RUNNING } from './timer';

/** Reopening the place's recent entry turns flapping events into one entry. */
const ARRIVE = defineProcedure(
  'timer_arrive',
  ['now', 'utc_offset', 'entry_id', 'place_id'],
  `INSERT INTO timer_reopen SELECT NEW.now, continuable_entry.id
   FROM continuable_entry JOIN places USING (activity_id)
   WHERE places.id = NEW.place_id AND places.deleted = 0 AND place_id = places.id AND ${IS_REOPENABLE};
   INSERT INTO timer_insert_running
   SELECT NEW.now, NEW.utc_offset, NEW.entry_id, activity_id, 'place', id
   FROM places WHERE id = NEW.place_id AND deleted = 0;`,
);

const LEAVE = defineProcedure(
  'timer_leave',
  ['now', 'utc_offset', 'place_id'],
  `INSERT INTO timer_stop SELECT NEW.now, NEW.utc_offset
   FROM places WHERE id = NEW.place_id AND deleted = 0 AND stop_on_leave = 1
     AND id = (SELECT place_id FROM entries WHERE ${IS_RUNNING});`,
);

export const PLACE_ROUTINES = [...ARRIVE, ...LEAVE];
