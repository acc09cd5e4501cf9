import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import { ActivityIcon, IconSquare } from '../../components/ActivityIcon';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { AppText } from '../../components/AppText';
import { ProBadge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout.styles';
import { Notice } from '../../components/Notice';
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice';
import { ThemedSwitch } from '../../components/ListSection';
import { QueryError } from '../../components/QueryError';
import { StackScreen } from '../../components/StackScreen';
import { Touchable } from '../../components/Touchable';
import { TOUCH_TARGET } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useActivityPalette } from '../../hooks/useActivityPalette';
import { usePro } from '../../hooks/usePro';
import { useQuery } from '../../hooks/useQuery';
import { useTheme } from '../../hooks/useTheme';
import type { Catalog } from '../../rules/catalog';
import { describeSchedule } from '../../rules/reminders';
import { loadReminders, saveReminder } from '../../services/reminders';
import type { Reminder } from '../../types/goals';

interface ReminderCardProps {
  reminder: Reminder;
  catalog: Catalog;
  weekStartsOn: number;
}

function ReminderCard({ reminder, catalog, weekStartsOn }: ReminderCardProps) {
  const navigation = useNavigation();
  const runAction = useAction();
  const { isPro } = usePro();
  const { colors } = useTheme();
  const activity = catalog.activities.find(({ id }) => id === reminder.activityId);
  const palette = useActivityPalette(activity?.color ?? colors.primary);

  async function setEnabled(enabled: boolean) {
    await runAction(services => saveReminder(services, { enabled }, reminder.id));
  }

  return (
    <Card edgeColor={isPro && reminder.enabled ? palette.accent : colors.border} style={layout.row}>
      <Touchable
        onPress={() => navigation.navigate('ReminderEditor', { reminderId: reminder.id })}
        style={layout.fill}
      >
        <AdaptiveRow
          icon={
            activity ? (
              <ActivityIcon activity={activity} size={TOUCH_TARGET} />
            ) : (
              <IconSquare icon={BellRing} size={TOUCH_TARGET} />
            )
          }
        >
          <AppText variant="cardTitle">{reminder.title}</AppText>
          <AppText variant="caption" color="muted">
            {describeSchedule(reminder, weekStartsOn)}
          </AppText>
        </AdaptiveRow>
      </Touchable>
      {isPro ? (
        <ThemedSwitch title={reminder.title} value={reminder.enabled} onChange={setEnabled} />
      ) : (
        <ProBadge />
      )}
    </Card>
  );
}

export function RemindersScreen() {
  const navigation = useNavigation();
  const { isPro, openPaywall, runIfPro } = usePro();
  const { data, error } = useQuery(loadReminders);
  const addAction = {
    label: 'Add a reminder',
    icon: isPro ? Plus : Lock,
    onPress: () => runIfPro('reminders', () => navigation.navigate('ReminderEditor', {})),
  };

  return (
    <StackScreen
      title="Reminders"
      footer={data && data.reminders.length > 0 && <Button {...addAction} />}
    >
      <QueryError error={error} />
      {!isPro && (
        <Notice
          message="Reminders are paused until you have Pro."
          action={{ label: 'See Pro plans', onPress: () => openPaywall('reminders') }}
        />
      )}
      {isPro && data?.reminders.some(({ enabled }) => enabled) && (
        <NotificationPermissionNotice subject="reminders" />
      )}
      {data?.reminders.map(reminder => (
        <ReminderCard
          key={reminder.id}
          reminder={reminder}
          catalog={data.catalog}
          weekStartsOn={data.weekStartsOn}
        />
      ))}
      {data?.reminders.length === 0 && (
        <EmptyState
          icon={BellRing}
          title="No reminders yet"
          hint="Pick a time and days. Link an activity, and the reminder offers to start its timer."
          action={addAction}
        />
      )}
    </StackScreen>
  );
}
