import MapPin from 'lucide-react-native/icons/map-pin';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { usePro } from '../../hooks/usePro';
import { useDevices } from '../../hooks/useServices';
import type { GlobalPauseReason } from '../../rules/placeStatus';

const SETTINGS_MESSAGES = {
  permissionNotAlways:
    'Places are paused, because Daystripe can’t tell when you arrive. In Settings, set Location to “Always”.',
  imprecise:
    'Places are paused, because your location is only approximate. In Settings, turn on Precise Location.',
  unavailable:
    'Places are paused, because this iPhone isn’t watching for arrivals. In Settings, check that Background App Refresh is on.',
};

/** Explains what pauses all places, with the action that resumes them. */
export function PauseNotice({ reason }: { reason: GlobalPauseReason }) {
  const { regionMonitor, settingsApp } = useDevices();
  const { openPaywall } = usePro();
  switch (reason) {
    case 'permissionUndetermined':
      return (
        <EmptyState
          icon={MapPin}
          title="Track when you arrive"
          hint="To start timers while it’s closed, Daystripe needs your location. iOS asks twice: choose “Allow While Using App”, then “Change to Always Allow”. Your route is never recorded."
          action={{ label: 'Continue', onPress: regionMonitor.requestPermission }}
        />
      );
    case 'proEnded':
      return (
        <Notice
          tone="warning"
          message="Places are paused without Pro. They are kept, and resume as soon as you have it again."
          action={{ label: 'See Pro plans', onPress: () => openPaywall('places') }}
        />
      );
    default:
      return (
        <Notice
          tone="warning"
          message={SETTINGS_MESSAGES[reason]}
          action={{ label: 'Open Settings', onPress: settingsApp.open }}
        />
      );
  }
}
