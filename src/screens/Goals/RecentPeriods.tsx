import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { RECENT_PERIOD_COUNT } from '../../rules/goals/history';
import { describeRecentResults } from '../../rules/goals/text';
import type { Goal } from '../../types/goals';
import { useStyles } from './GoalCard.styles';

interface RecentPeriodsProps {
  goal: Goal;
  /** Newest first. */
  results: boolean[];
  color: string;
}

/** One mark per finished period, oldest on the left. A period before the goal existed is blank. */
export function RecentPeriods({ goal, results, color }: RecentPeriodsProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const marks = Array.from({ length: RECENT_PERIOD_COUNT }, (_, index) => results[index]).reverse();
  return (
    <View
      accessible
      role="img"
      aria-label={describeRecentResults(goal, results)}
      style={styles.marks}
    >
      {marks.map((isSatisfied, index) => (
        <View
          key={index}
          style={[styles.mark, isSatisfied && { backgroundColor: color, borderColor: color }]}
        >
          {isSatisfied === true && <Check size={11} strokeWidth={3.5} color={colors.onPrimary} />}
          {isSatisfied === false && <X size={10} strokeWidth={3} color={colors.muted} />}
        </View>
      ))}
    </View>
  );
}
