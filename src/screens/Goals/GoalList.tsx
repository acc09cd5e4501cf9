import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice';
import { SectionHeading } from '../../components/SectionHeading';
import { useQuery } from '../../hooks/useQuery';
import type { GoalProgress } from '../../rules/goals/progress';
import { listActiveGoals } from '../../rules/goals/selection';
import { loadGoalHistories } from '../../services/goals/history';
import { GoalCard } from './GoalCard';
import { styles } from './GoalList.styles';
import { InactiveGoalCard } from './InactiveGoalCard';

export function GoalList({
  goals,
  footer,
}: {
  goals: GoalProgress[];
  footer: ReactElement | null;
}) {
  // A separate query, so that progress never waits for a long streak to be counted.
  const { data: histories } = useQuery(loadGoalHistories);
  const activeGoals = listActiveGoals(goals);
  const inactiveGoals = goals.filter(({ state }) => state !== 'active');
  return (
    <FlashList
      data={[...activeGoals, ...inactiveGoals]}
      keyExtractor={({ goal }) => goal.id}
      getItemType={({ state }) => state}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListFooterComponent={footer}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {item === activeGoals[0] && <NotificationPermissionNotice subject="nudges" />}
          {item === inactiveGoals[0] && (
            <SectionHeading style={styles.sectionTitle}>Inactive</SectionHeading>
          )}
          {item.state === 'active' ? (
            <GoalCard progress={item} history={histories?.get(item.goal.id)} />
          ) : (
            <InactiveGoalCard progress={item} activeGoals={activeGoals} />
          )}
        </View>
      )}
    />
  );
}
