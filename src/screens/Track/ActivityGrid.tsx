import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { useState } from 'react';
import { View } from 'react-native';
import { ACTIVITY_SEARCH_THRESHOLD } from '../../components/ActivitySheet';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout.styles';
import { SectionHeading } from '../../components/SectionHeading';
import { SearchField } from '../../components/TextField';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import {
  getActivity,
  listChildren,
  listUnarchivedActivities,
  type CatalogActivity,
} from '../../rules/catalog';
import { sumValues } from '../../rules/collections';
import { isTicking } from '../../rules/entryTiming';
import { buildTrackRows, type TrackRow } from '../../rules/trackRows';
import type { TrackState } from '../../services/track';
import { styles } from './ActivityGrid.styles';
import { ActivityTile } from './ActivityTile';

export function ActivityGrid({ state }: { state: TrackState }) {
  const { catalog, running, todayTotals, loadedAt } = state;
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const [searchText, setSearchText] = useState('');
  const isSearchable = listUnarchivedActivities(catalog).length > ACTIVITY_SEARCH_THRESHOLD;
  const tickingActivityId = running && isTicking(running) ? running.activityId : null;
  const runningStatus = tickingActivityId === null ? 'paused' : 'running';

  function renderTile({ id, name, color, icon, parentId }: CatalogActivity) {
    const countedIds = [id, ...listChildren(catalog, id).map(child => child.id)];
    const isGrowing = tickingActivityId !== null && countedIds.includes(tickingActivityId);
    return (
      <ActivityTile
        activityId={id}
        name={name}
        color={color}
        icon={icon}
        parentName={parentId === null ? undefined : getActivity(catalog, parentId).name}
        status={running?.activityId === id ? runningStatus : 'idle'}
        todayMs={sumValues(countedIds.map(countedId => todayTotals[countedId] ?? 0))}
        measuredAt={isGrowing ? loadedAt : null}
      />
    );
  }

  function renderRow({ item: row }: { item: TrackRow }) {
    switch (row.type) {
      case 'heading':
        return <SectionHeading style={styles.heading}>{row.title}</SectionHeading>;
      case 'tiles':
        return (
          <View style={styles.tiles}>
            {row.activities.map((activity, columnIndex) => (
              <View key={columnIndex} style={[styles.cell, isLargeText && styles.fullWidthCell]}>
                {renderTile(activity)}
              </View>
            ))}
          </View>
        );
      case 'subcategory':
        return (
          <View style={styles.subcategory}>
            <CornerDownRight size={18} color={colors.muted} />
            {renderTile(row.activity)}
          </View>
        );
    }
  }

  return (
    <FlashList
      data={buildTrackRows(catalog, isSearchable ? searchText : '')}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <View style={layout.row}>
            <AppText role="heading" variant="subheading" style={layout.fill}>
              Activities
            </AppText>
            <Button
              label="Edit"
              accessibilityLabel="Edit activities"
              variant="link"
              onPress={() => navigation.navigate('Activities')}
            />
          </View>
          {isSearchable && (
            <SearchField
              label="Find an activity"
              value={searchText}
              onChangeText={setSearchText}
              style={styles.search}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <AppText color="muted">
          {isSearchable
            ? 'No activity has that name.'
            : 'All your activities are archived. Tap Edit to bring one back, or + to create one.'}
        </AppText>
      }
    />
  );
}
