import Folder from 'lucide-react-native/icons/folder';
import { ScrollView } from 'react-native';
import { Chip } from '../../components/Chip';
import { toggleItem } from '../../rules/collections';
import type { InsightsReport } from '../../rules/insights/report';
import { listFilterActivities } from '../../rules/insights/series';
import { styles } from './InsightsScreen.styles';

interface FilterChipsProps {
  report: InsightsReport;
  onChange(filterIds: string[]): void;
}

export function FilterChips({ report: { data, filterIds }, onChange }: FilterChipsProps) {
  const activities = listFilterActivities(
    data.catalog,
    data.bars.map(bar => bar.totals),
    filterIds,
  );
  if (activities.length === 0) {
    return null;
  }

  function getToggleProps(id: string) {
    return {
      role: 'checkbox' as const,
      isSelected: filterIds.includes(id),
      onPress: () => onChange(toggleItem(filterIds, id)),
    };
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.controlRow}
    >
      <Chip
        label="All"
        accessibilityLabel="All activities"
        role="checkbox"
        isSelected={filterIds.length === 0}
        onPress={() => onChange([])}
      />
      {data.catalog.groups.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          accessibilityLabel={`${name} group`}
          icon={Folder}
          {...getToggleProps(id)}
        />
      ))}
      {activities.map(({ id, name, color }) => (
        <Chip key={id} label={name} dotColor={color} {...getToggleProps(id)} />
      ))}
    </ScrollView>
  );
}
