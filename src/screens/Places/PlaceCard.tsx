import { View } from 'react-native';
import { ActivityIcon } from '../../components/ActivityIcon';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout.styles';
import { MAX_PLACES } from '../../constants/places';
import type { PauseReason, PlaceState } from '../../rules/placeStatus';

const PAUSE_REASON_TEXTS: Record<PauseReason, string> = {
  proEnded: 'Needs Pro',
  permissionUndetermined: 'Needs location access',
  permissionNotAlways: 'Needs location set to “Always”',
  imprecise: 'Needs Precise Location',
  unavailable: 'Background location is unavailable',
  activityArchived: 'Its activity was archived or deleted. Choose another to resume.',
  overLimit: `iOS watches at most ${MAX_PLACES} places. Delete one to resume.`,
  monitoringFailed: 'iOS couldn’t watch this place. Daystripe retries whenever you open it.',
};

const BADGES = {
  paused: { label: 'Paused', tone: 'warning' },
  tracking: { label: 'Tracking', tone: 'link' },
  active: { label: 'Active', tone: 'success' },
} as const;

interface PlaceCardProps {
  place: PlaceState;
  /** True if this place started the running timer. */
  isTracking: boolean;
  onPress(): void;
}

export function PlaceCard({ place, isTracking, onPress }: PlaceCardProps) {
  const { name, activity, radiusM, stopOnLeave, pauseReason } = place;
  const badge = pauseReason ? BADGES.paused : BADGES[isTracking ? 'tracking' : 'active'];
  const detail = pauseReason
    ? PAUSE_REASON_TEXTS[pauseReason]
    : `${radiusM} m · ${stopOnLeave ? 'stops when you leave' : 'runs until you stop it'}`;
  return (
    <Card
      edgeColor={activity.color}
      accessibilityLabel={[name, activity.path, badge.label, detail].join(', ')}
      onPress={onPress}
    >
      <AdaptiveRow icon={<ActivityIcon activity={activity} size={44} />}>
        <AppText variant="cardTitle">{name}</AppText>
        <AppText variant="caption" color="muted" numberOfLines={2}>
          {activity.path}
        </AppText>
      </AdaptiveRow>
      <View style={layout.wrap}>
        <Badge {...badge} />

        <AppText
          variant="captionMedium"
          color={pauseReason ? 'warning' : 'muted'}
          style={layout.shrink}
        >
          {detail}
        </AppText>
      </View>
    </Card>
  );
}
