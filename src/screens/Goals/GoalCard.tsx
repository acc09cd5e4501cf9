import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout.styles';
import { ProgressBar } from '../../components/ProgressBar';
import { useActivityPalette } from '../../hooks/useActivityPalette';
import { useTheme } from '../../hooks/useTheme';
import { getStreak, RECENT_PERIOD_COUNT, type GoalHistory } from '../../rules/goals/history';
import {
  getGoalStatus,
  getTargetMs,
  getTrackedAt,
  type GoalProgress,
} from '../../rules/goals/progress';
import { describeStatus, describeStreak } from '../../rules/goals/text';
import { formatCount } from '../../rules/text';
import { useStyles } from './GoalCard.styles';
import { GoalTitle } from './GoalTitle';
import { RecentPeriods } from './RecentPeriods';
import { useGoalClock } from './useGoalClock';

const STATUS_APPEARANCES = {
  met: { Icon: CircleCheck, color: 'success' },
  onPace: { Icon: TrendingUp, color: 'muted' },
  offPace: { Icon: Hourglass, color: 'warning' },
  over: { Icon: TriangleAlert, color: 'error' },
} as const;

function LiveProgress({ progress, barColor }: { progress: GoalProgress; barColor: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const now = useGoalClock([progress]);
  const trackedMs = getTrackedAt(progress, now);
  const status = getGoalStatus(progress, now);
  const { Icon, color } = STATUS_APPEARANCES[status];
  return (
    <>
      <ProgressBar
        label="Progress"
        fraction={trackedMs === 0 ? 0 : trackedMs / getTargetMs(progress.goal)}
        color={barColor}
      />
      <View style={styles.statusRow}>
        <Icon size={16} color={colors[color]} />
        <AppText variant="captionStrong" color={color} style={layout.shrink}>
          {describeStatus(progress.goal, status, trackedMs)}
        </AppText>
      </View>
    </>
  );
}

function LiveStreak({ progress, history }: { progress: GoalProgress; history: GoalHistory }) {
  const streak = getStreak(history, getGoalStatus(progress, useGoalClock([progress])));
  return streak > 1 ? (
    <AppText variant="captionStrong">{describeStreak(progress.goal, streak)}</AppText>
  ) : (
    <AppText variant="caption" color="muted">
      Last {formatCount(RECENT_PERIOD_COUNT, progress.goal.period)}
    </AppText>
  );
}

interface GoalCardProps {
  progress: GoalProgress;
  /** Undefined while it loads. */
  history: GoalHistory | undefined;
}

export function GoalCard({ progress, history }: GoalCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { goal, subject } = progress;
  const palette = useActivityPalette(subject.color ?? colors.primary);
  // With no explicit label, VoiceOver reads the texts in order, including the live ones.
  return (
    <Card
      edgeColor={palette.accent}
      onPress={() => navigation.navigate('GoalEditor', { goalId: goal.id })}
      style={styles.card}
    >
      <GoalTitle progress={progress} />
      <LiveProgress progress={progress} barColor={palette.accent} />
      <View style={[layout.wrap, styles.historyRow]}>
        <RecentPeriods goal={goal} results={history?.recentResults ?? []} color={palette.fill} />
        {history && <LiveStreak progress={progress} history={history} />}
      </View>
    </Card>
  );
}
