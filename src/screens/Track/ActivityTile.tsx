import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { memo } from 'react';
import { View } from 'react-native';
import { ActivityIcon } from '../../components/ActivityIcon';
import { AppText } from '../../components/AppText';
import { layout } from '../../components/layout.styles';
import { LiveDuration } from '../../components/LiveDuration';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/useAction';
import { useActivityPalette } from '../../hooks/useActivityPalette';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { toggleTimer, type ToggleOutcome } from '../../services/timer';
import { useStyles } from './ActivityTile.styles';

export type TileStatus = 'idle' | 'running' | 'paused';

const ACTION_HINTS: Record<TileStatus, string> = {
  idle: 'Starts the timer',
  running: 'Stops the timer',
  paused: 'Resumes the timer',
};

/** Adds "Running" to what VoiceOver reads. A paused tile says so in its text. */
const RUNNING_ICON_PROPS = { accessible: true, role: 'img', 'aria-label': 'Running' } as const;

// The props are primitives, so that a write re-renders only the tiles that it changed.
interface ActivityTileProps {
  activityId: string;
  name: string;
  color: string;
  icon: string;
  /** Set for a subcategory, which is drawn as a row unless the text is large. */
  parentName?: string;
  status: TileStatus;
  todayMs: number;
  measuredAt: number | null;
}

export const ActivityTile = memo(function Tile({
  activityId,
  name,
  color,
  icon,
  parentName,
  status,
  todayMs,
  measuredAt,
}: ActivityTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const palette = useActivityPalette(color);
  const navigation = useNavigation();
  const runAction = useAction();
  const isLargeText = useIsLargeText();
  const isActive = status !== 'idle';
  const isSubcategory = parentName !== undefined;
  const isRow = isSubcategory && !isLargeText;
  const StatusIcon = status === 'running' ? Square : Play;
  const undoMessages: Partial<Record<ToggleOutcome, string>> = {
    stopped: `Stopped ${name}`,
    switched: `Switched to ${name}`,
  };

  // With no explicit label, VoiceOver reads the texts in order, including the live total.
  return (
    <Touchable
      accessibilityHint={ACTION_HINTS[status]}

      onPress={() =>
        runAction(
          services => toggleTimer(services, activityId),
          outcome => undoMessages[outcome],
        )
      }
      onLongPress={() => navigation.navigate('ActivityEditor', { activityId })}
      style={[
        styles.tile,
        isRow && styles.subcategory,
        isActive && { backgroundColor: palette.fill },
      ]}
    >
      <ActivityIcon activity={{ color, icon }} size={isRow ? 36 : 48} isInverted={isActive} />
      <View style={isRow && layout.fill}>
        <AppText variant="cardTitle" color={isActive ? 'onPrimary' : 'text'} numberOfLines={3}>
          {name}
        </AppText>
        <AppText variant="caption" color={isActive ? 'onPrimary' : 'muted'}>
          {status === 'paused' && 'Paused · '}
          <LiveDuration durationMs={todayMs} measuredAt={measuredAt} />
          {status !== 'paused' && ' today'}
          {isSubcategory && ` · in ${parentName}`}
        </AppText>
      </View>
      <View {...(status === 'running' && RUNNING_ICON_PROPS)} style={!isRow && styles.cornerIcon}>
        <StatusIcon
          size={17}
          color={isActive ? colors.onPrimary : colors.muted}
          fill={isActive ? colors.onPrimary : 'none'}
        />
      </View>
    </Touchable>
  );
});
