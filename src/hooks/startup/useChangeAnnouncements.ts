import { useEffect } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../../constants/time';
import { incrementRevision } from '../../redux/slices/revisionSlice';
import { useAppDispatch } from '../../redux/store';
import { getPeriodBounds } from '../../rules/calendar';
import { useServices } from '../useServices';

/** Forwards announcements to the store, and announces foregrounding, midnight and zone changes. */
export function useChangeAnnouncements() {
  const { database, devices } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => database.subscribe(() => dispatch(incrementRevision())), [database, dispatch]);

  useEffect(() => {
    // After a background launch, the first foreground precedes the first render.
    database.announceChange('foreground');
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        database.announceChange('foreground');
      }
    });
    return () => subscription.remove();
  }, [database]);

  useEffect(() => {
    // Midnight and a zone change both move the start of the current day.
    let dayStart = getPeriodBounds('day', devices.clock.getTime()).start;
    let timeout: ReturnType<typeof setTimeout>;
    function checkDayStart() {
      const now = devices.clock.getTime();
      const { start } = getPeriodBounds('day', now);
      if (start !== dayStart) {
        dayStart = start;
        database.announceChange('environment');
      }
      timeout = setTimeout(checkDayStart, MINUTE_MS - (now % MINUTE_MS));
    }
    checkDayStart();
    return () => clearTimeout(timeout);
  }, [database, devices]);
}
