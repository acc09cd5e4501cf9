import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { findStartOffer } from '../services/reminders';
import { startTimer } from '../services/timer';
import type { PlannedNotification } from '../types/notifications';
import { useAction, useErrorReporter } from './useAction';
import { useDialog } from './useDialog';
import { useServices } from './useServices';

/** Returns the handler for a press on a system or in-app notification. */
export function useNotificationPress(): (notification: PlannedNotification) => void {
  const navigation = useNavigation();
  const services = useServices();
  const showDialog = useDialog();
  const runAction = useAction();
  const reportError = useErrorReporter();

  const offerStart = useCallback(
    async ({ sourceId, title }: PlannedNotification) => {
      const offer = await findStartOffer(services, sourceId);
      if (!offer) {
        return;
      }
      const { activity, interruptedActivity } = offer;
      const shouldStart = await showDialog({
        title: `Start ${activity.path}?`,
        message: interruptedActivity ? `This stops ${interruptedActivity.path}.` : title,
        actions: [{ label: 'Start timer', value: true }],
        cancelLabel: 'Not now',
      });
      if (shouldStart) {
        await runAction(() => startTimer(services, activity.id), `Started ${activity.name}`);
      }
    },
    [services, showDialog, runAction],
  );

  return useCallback(
    notification => {
      if (notification.kind === 'reminder') {
        offerStart(notification).catch(reportError);
      } else {
        const screen = notification.kind === 'nudge' ? 'Goals' : 'Track';
        navigation.navigate('Tabs', { screen }, { pop: true });
      }
    },
    [navigation, offerStart, reportError],
  );
}
