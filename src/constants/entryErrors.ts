import { MAX_NOTE_LENGTH, MIN_YEAR } from './limits';

/** Shown by the Entry Editor and raised by the timer SQL, from which Siri speaks them. */
export const ENTRY_ERRORS = {
  activityRequired: 'Choose an activity.',
  activityUnavailable: 'That activity has been archived or deleted.',
  endNotAfterStart: 'The end must be after the start.',
  endInFuture: 'The end can’t be in the future.',
  startInFuture: 'The start can’t be in the future.',
  startTooEarly: `The start can’t be before ${MIN_YEAR}.`,
  onlyPaused: 'These times lie inside a pause, so nothing would be tracked.',
  noteTooLong: `Keep the note to ${MAX_NOTE_LENGTH} characters.`,
} as const;
