import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ColorDot } from '../../components/ColorDot';
import { layout } from '../../components/layout.styles';
import { useTheme } from '../../hooks/useTheme';
import { getEventNote } from '../../rules/calendarEvents';
import type { CatalogActivity } from '../../rules/catalog';
import { formatDuration, formatTimeRange } from '../../rules/format';
import type { CalendarItem } from '../../services/calendarImport';
import { styles } from './CalendarImportScreen.styles';

const LOG_BADGE = { label: 'Log', tone: 'link', icon: Plus } as const;
const LOGGED_BADGE = { label: 'Logged', tone: 'success', icon: Check } as const;

interface EventCardProps {
  item: CalendarItem;
  activity: CatalogActivity | null;
  dayStart: number;
  /** With a reason, the card is not a button. */
  unloggableReason: string | null;
  onPress(): void;
}

export function EventCard({ item, activity, dayStart, unloggableReason, onPress }: EventCardProps) {
  const { colors } = useTheme();
  const title = getEventNote(item) || 'Untitled event';
  const timeText = item.isAllDay ? 'All day' : formatTimeRange(item, dayStart);
  const summary = (
    <>
      <AppText variant="cardTitle" color={unloggableReason ? 'muted' : 'text'} numberOfLines={3}>
        {title}
      </AppText>
      <AppText variant="caption" color="muted">
        {[timeText, item.calendarName].filter(Boolean).join(' · ')}
      </AppText>
    </>
  );

  if (unloggableReason) {
    return (
      <Card style={styles.eventCard}>
        <View>{summary}</View>
        <AppText variant="captionMedium" color="muted">
          {unloggableReason}
        </AppText>
      </Card>
    );
  }

  const isLogged = item.entryId !== null;
  const badge = isLogged ? LOGGED_BADGE : LOG_BADGE;
  const actionText = activity ? `${badge.label} as ${activity.path}` : badge.label;
  const overlapText =
    !isLogged && item.trackedMs > 0
      ? `Overlaps ${formatDuration(item.trackedMs)} already tracked`
      : null;
  return (
    <Card
      edgeColor={activity?.color ?? colors.border}
      accessibilityLabel={[title, timeText, actionText, overlapText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.eventCard}
    >
      <AdaptiveRow trailing={<Badge {...badge} />}>{summary}</AdaptiveRow>
      {activity && (
        <View style={styles.activity}>
          <ColorDot color={activity.color} size={9} />
          <AppText variant="captionMedium" style={layout.fill}>
            {activity.path}
          </AppText>
        </View>
      )}
      {overlapText && (
        <AppText variant="captionMedium" color="warning">
          {overlapText}
        </AppText>
      )}
    </Card>
  );
}
