import { useEffect } from 'react';
import { useNotificationPress } from '../useNotificationPress';
import { useDevices } from '../useServices';

export function useSystemNotificationPresses() {
  const { notifications } = useDevices();
  const handlePress = useNotificationPress();
  useEffect(() => notifications.subscribeToPresses(handlePress), [notifications, handlePress]);
}
