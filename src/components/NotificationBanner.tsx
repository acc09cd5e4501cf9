import BellRing from 'lucide-react-native/icons/bell-ring';
import Target from 'lucide-react-native/icons/target';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../hooks/useAction';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useNotificationPress } from '../hooks/useNotificationPress';
import { useSetting } from '../hooks/useSetting';
import { IN_APP_NOTIFICATIONS } from '../rules/notifications/settings';
import { dismissInAppNotifications } from '../services/notifications/inApp';
import type { PlannedNotification } from '../types/notifications';
import { IconSquare } from './ActivityIcon';
import { AppText, CompactText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { layout } from './layout.styles';
import { useStyles } from './NotificationBanner.styles';
import { Touchable } from './Touchable';

interface BannerCardProps {
  notification: PlannedNotification;
  /** The ids of all in-app notifications, this one included. */
  allIds: string[];
}

function BannerCard({ notification, allIds }: BannerCardProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const runAction = useAction();
  const handlePress = useNotificationPress();
  const { enableAction } = useNotificationPermission();
  const { id, kind, title, body } = notification;
  const label = `${title}. ${body}`;
  useAnnouncement(label);

  const dismissNotifications = (ids: string[]) =>
    runAction(services => dismissInAppNotifications(services, ids));

  return (
    <View role="status" style={[styles.banner, { top: insets.top }]}>
      <View style={styles.mainRow}>
        <Touchable
          aria-label={label}
          onPress={() => {
            dismissNotifications([id]);
            handlePress(notification);
          }}
          style={[layout.row, layout.fill, styles.message]}
        >
          <IconSquare icon={kind === 'nudge' ? Target : BellRing} size={40} />
          <View style={layout.fill}>
            <AppText variant="cardTitle">{title}</AppText>
            <AppText variant="caption" color="muted">
              {body}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon={X}
          label="Dismiss notification"
          variant="plain"
          onPress={() => dismissNotifications([id])}
        />
      </View>
      {(enableAction || allIds.length > 1) && (
        <View style={[layout.wrap, styles.links]}>
          {allIds.length > 1 ? (
            <Button
              label={`Dismiss all ${allIds.length}`}
              variant="link"
              onPress={() => dismissNotifications(allIds)}
            />
          ) : (
            <AppText variant="caption" color="muted">
              Notifications are off
            </AppText>
          )}
          {enableAction && <Button {...enableAction} variant="link" />}
        </View>
      )}
    </View>
  );
}

/** Shows the newest nudge or reminder that iOS could not, over any screen, until it is dismissed. */
export function NotificationBanner() {
  const [notifications = []] = useSetting(IN_APP_NOTIFICATIONS);
  const newest = notifications.at(-1);
  return newest ? (
    <CompactText>
      <BannerCard notification={newest} allIds={notifications.map(({ id }) => id)} />
    </CompactText>
  ) : null;
}
