import type {
  CalendarEvent,
  CalendarPermission,
  CalendarStore,
} from '../../src/types/calendarEvents';

interface CalendarScript {
  permission: CalendarPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: CalendarPermission;
  events: CalendarEvent[];
  isFailing: boolean;
}

export function createScriptedCalendarStore(): CalendarStore & { script: CalendarScript } {
  const script: CalendarScript = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    events: [],
    isFailing: false,
  };
  return {
    script,
    getPermission: async () => script.permission,
    async requestPermission() {
      if (script.permission === 'undetermined') {
        script.permission = script.promptAnswer;
      }
      return script.permission;
    },
    async listEvents(range) {
      if (script.isFailing || script.permission !== 'granted') {
        throw new Error(`listEvents failed with permission "${script.permission}"`);
      }
      return script.events.filter(event => event.start < range.end && event.end > range.start);
    },
  };
}
