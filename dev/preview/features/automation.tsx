import { createScriptedCalendarStore } from '../../../test/standIns/calendarStore';
import type { PreviewContext, PanelProps } from '../panelControls';

export function createAutomationPreview(_context: PreviewContext) {
  return {
    devices: { calendarStore: createScriptedCalendarStore() },
    Panel: (_props: PanelProps) => null,
  };
}
