import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout.styles';
import { Touchable } from '../../components/Touchable';
import { FREE_GOAL_LIMIT } from '../../constants/limits';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { usePro } from '../../hooks/usePro';
import { useTheme } from '../../hooks/useTheme';
import type { GoalProgress } from '../../rules/goals/progress';
import { describeGoal } from '../../rules/goals/text';
import { swapFreeGoal } from '../../services/goals/editing';
import { useStyles } from './GoalCard.styles';
import { GoalTitle } from './GoalTitle';

interface InactiveGoalCardProps {
  progress: GoalProgress;
  activeGoals: GoalProgress[];
}

function UnlockActions({ progress: { goal, subject }, activeGoals }: InactiveGoalCardProps) {
  const styles = useStyles();
  const runAction = useAction();
  const showDialog = useDialog();
  const { openPaywall } = usePro();

  async function chooseReplacedGoal() {
    const replacedGoalId = await showDialog({
      title: `Swap in ${subject.name}`,
      message: `${FREE_GOAL_LIMIT} goals can be active without Pro. Which one should it replace?`,
      actions: activeGoals.map(active => ({
        label: `${active.subject.name}: ${describeGoal(active.goal).toLowerCase()}`,
        value: active.goal.id,
        variant: 'secondary' as const,
      })),
    });
    if (replacedGoalId) {
      await runAction(
        services => swapFreeGoal(services, goal.id, replacedGoalId),
        `Swapped in ${subject.name}`,
      );
    }
  }

  return (
    <View style={[layout.wrap, styles.unlockRow]}>
      <Button
        label="Unlock with Pro"
        accessibilityLabel={`Unlock with Pro: ${subject.name}`}
        icon={Lock}
        variant="link"
        onPress={() => openPaywall('goals')}
      />
      <Button
        label="Swap in"
        accessibilityLabel={`Swap in ${subject.name}`}
        icon={ArrowUpDown}
        variant="link"
        onPress={chooseReplacedGoal}
      />
    </View>
  );
}

export function InactiveGoalCard({ progress, activeGoals }: InactiveGoalCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Card edgeColor={colors.border} style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('GoalEditor', { goalId: progress.goal.id })}
        style={styles.titleButton}
      >
        <GoalTitle progress={progress} />
      </Touchable>
      {progress.state === 'locked' && (
        <UnlockActions progress={progress} activeGoals={activeGoals} />
      )}
    </Card>
  );
}
