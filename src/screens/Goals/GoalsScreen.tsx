import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header, HeaderFigures } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout.styles';
import { QueryError } from '../../components/QueryError';
import { usePro } from '../../hooks/usePro';
import { useQuery } from '../../hooks/useQuery';
import { getGoalStatus, type GoalProgress, type GoalStatus } from '../../rules/goals/progress';
import { isAtFreeGoalLimit, listActiveGoals } from '../../rules/goals/selection';
import { loadGoalProgress } from '../../services/goals/progress';
import { GoalList } from './GoalList';
import { useGoalClock } from './useGoalClock';

function StatusFigures({ goals }: { goals: GoalProgress[] }) {
  const now = useGoalClock(goals);
  const statuses = goals.map(progress => getGoalStatus(progress, now));
  const countGoals = (status: GoalStatus) => statuses.filter(other => other === status).length;
  return (
    <HeaderFigures
      figures={[
        { label: 'Met', value: countGoals('met') },
        { label: 'On pace', value: countGoals('onPace') },
        { label: 'Off pace', value: countGoals('offPace') },
        { label: 'Over limit', value: countGoals('over') },
      ]}
    />
  );
}

export function GoalsScreen() {
  const navigation = useNavigation();
  const { isPro, openPaywall } = usePro();
  const { data: goals, error } = useQuery(loadGoalProgress);
  const activeGoals = listActiveGoals(goals ?? []);
  const isLocked = !isPro && isAtFreeGoalLimit(activeGoals);
  const openNewGoal = () =>
    isLocked ? openPaywall('goals') : navigation.navigate('GoalEditor', {});

  return (
    <View style={layout.fill}>
      <Header
        title="Goals"
        caption={goals?.length ? `${activeGoals.length} active` : 'Targets and limits'}
        actions={<IconButton icon={Plus} label="New goal" variant="header" onPress={openNewGoal} />}
      >
        {activeGoals.length > 0 && <StatusFigures goals={activeGoals} />}
      </Header>
      {goals?.length && !error ? (
        <GoalList
          goals={goals}
          footer={
            isLocked ? (
              <Button
                label="Add more goals with Pro"
                icon={Lock}
                variant="link"
                onPress={openNewGoal}
              />
            ) : null
          }
        />
      ) : (
        <ScrollView contentContainerStyle={layout.screenContent}>
          <QueryError error={error} />
          {goals?.length === 0 && (
            <EmptyState
              icon={Target}
              title="More of this, less of that"
              hint="Aim for 20 minutes of reading a day, or keep meetings under 5 hours a week. Daystripe nudges you when you drift."
              action={{ label: 'Set your first goal', onPress: openNewGoal }}
            />
          )}
        </ScrollView>
      )}
    </View>
  );
}
