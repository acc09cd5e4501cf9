import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CatalogActivity } from '../rules/catalog';
import { filterActivities } from '../rules/trackRows';
import { ActivityIcon } from './ActivityIcon';
import { AppText } from './AppText';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { SearchField } from './TextField';

/** A list with more activities than this gets a search field. */
export const ACTIVITY_SEARCH_THRESHOLD = 16;

interface ActivitySheetProps {
  title: string;
  activities: CatalogActivity[];
  selectedIds?: readonly (string | null)[];
  role?: 'radio' | 'checkbox';
  /** A row above the activities, such as "None". */
  firstRow?: ReactElement;
  footer?: ReactNode;
  onSelect(activityId: string): void;
  onClose(): void;
}

export function ActivitySheet({
  title,
  activities,
  selectedIds = [],
  role,
  firstRow,
  footer,
  onSelect,
  onClose,
}: ActivitySheetProps) {
  const [searchText, setSearchText] = useState('');
  const isLong = activities.length > ACTIVITY_SEARCH_THRESHOLD;

  const renderRow = (activity: CatalogActivity) => (
    <OptionRow
      role={role}
      label={activity.path}
      leading={<ActivityIcon activity={activity} size={36} />}
      isSelected={selectedIds.includes(activity.id)}
      onPress={() => onSelect(activity.id)}
    />
  );

  return (
    <Sheet title={title} onClose={onClose} isScrollable={!isLong}>
      {isLong ? (
        <>
          <SearchField label="Find an activity" value={searchText} onChangeText={setSearchText} />
          <FlashList
            data={filterActivities(activities, searchText)}
            keyExtractor={activity => activity.id}
            renderItem={({ item }) => renderRow(item)}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={firstRow}
            ListEmptyComponent={<AppText color="muted">No activity has that name.</AppText>}
          />
        </>
      ) : (
        <View>
          {firstRow}
          {activities.map(activity => (
            <View key={activity.id}>{renderRow(activity)}</View>
          ))}
          {activities.length === 0 && (
            <AppText color="muted">
              There is no activity to choose yet. Create one on the Track tab.
            </AppText>
          )}
        </View>
      )}
      {footer}
    </Sheet>
  );
}
