import { useNavigation } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useState } from 'react';
import { ActivityIcon, IconSquare } from '../../components/ActivityIcon';
import { ACTIVITY_SEARCH_THRESHOLD } from '../../components/ActivitySheet';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { IconButton } from '../../components/IconButton';
import { QueryError } from '../../components/QueryError';
import { SectionHeading } from '../../components/SectionHeading';
import { StackScreen } from '../../components/StackScreen';
import { SearchField } from '../../components/TextField';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { listSiblings, type Catalog, type CatalogActivity } from '../../rules/catalog';
import { filterActivities } from '../../rules/trackRows';
import { loadCatalog, moveActivity, moveGroup } from '../../services/activities/catalog';
import { unarchiveActivity } from '../../services/activities/lifecycle';
import type { Group } from '../../types/records';
import { styles } from './ActivitiesScreen.styles';
import { EditableCard, MoveButtons } from './EditableCard';
import { useGroupSheet } from './GroupSheet';

type Row =
  | { type: 'heading'; id: string; title: string }
  | ({ type: 'group' } & Group)
  | ({ type: 'activity' } & CatalogActivity);

function buildSection(id: string, title: string, rows: Row[]): Row[] {
  return rows.length === 0 ? [] : [{ type: 'heading', id: `heading-${id}`, title }, ...rows];
}

function buildRows(catalog: Catalog, searchText: string): Row[] {
  const matches = filterActivities(catalog.activities, searchText);
  const toRow = (activity: CatalogActivity): Row => ({ type: 'activity', ...activity });
  const listMembers = (groupId: string | null) =>
    matches.filter(activity => !activity.archived && activity.groupId === groupId).map(toRow);
  return [
    ...buildSection('ungrouped', 'Activities', listMembers(null)),
    ...catalog.groups.flatMap(group => buildSection(group.id, group.name, listMembers(group.id))),
    ...buildSection(
      'groups',
      'Groups',
      searchText === '' ? catalog.groups.map(group => ({ type: 'group', ...group })) : [],
    ),
    ...buildSection(
      'archived',
      'Archived',
      matches.filter(activity => activity.archived).map(toRow),
    ),
  ];
}

/** Reorders activities and groups, and restores archived activities. */
export function ActivitiesScreen() {
  const navigation = useNavigation();
  const runAction = useAction();
  const { data, error } = useQuery(loadCatalog);
  const { groupSheet, openGroup, openNewGroup } = useGroupSheet(data?.groups ?? []);
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText !== '';
  const isSearchable = isSearching || (data?.activities.length ?? 0) > ACTIVITY_SEARCH_THRESHOLD;

  function renderRow(row: Row, catalog: Catalog) {
    switch (row.type) {
      case 'heading':
        return <SectionHeading style={styles.heading}>{row.title}</SectionHeading>;
      case 'group':
        return (
          <EditableCard
            name={row.name}
            icon={<IconSquare icon={Folder} size={36} />}
            onEdit={() => openGroup(row)}
          >
            <MoveButtons
              item={row}
              siblings={catalog.groups}
              onMove={direction => runAction(services => moveGroup(services, row.id, direction))}
            />
          </EditableCard>
        );
      case 'activity':
        return (
          <EditableCard
            name={row.archived ? row.path : row.name}
            icon={<ActivityIcon activity={row} size={36} />}
            isIndented={row.parentId !== null && !row.archived}
            onEdit={() => navigation.navigate('ActivityEditor', { activityId: row.id })}
          >
            {row.archived ? (
              <Button
                label="Restore"
                accessibilityLabel={`Restore ${row.path}`}
                variant="link"
                style={styles.restore}
                onPress={() =>
                  runAction(services => unarchiveActivity(services, row.id), `Restored ${row.name}`)
                }
              />
            ) : (
              !isSearching && (
                <MoveButtons
                  item={row}
                  siblings={listSiblings(catalog, row)}
                  onMove={direction =>
                    runAction(services => moveActivity(services, row.id, direction))
                  }
                />
              )
            )}
          </EditableCard>
        );
    }
  }

  return (
    <StackScreen
      title="Edit activities"
      isScrollable={error !== undefined}
      headerContent={
        isSearchable && (
          <SearchField label="Find an activity" value={searchText} onChangeText={setSearchText} />
        )
      }
      headerActions={
        <IconButton icon={FolderPlus} label="New group" variant="header" onPress={openNewGroup} />
      }
    >
      <QueryError error={error} />
      {data && !error && (
        <CardList
          data={buildRows(data, searchText)}
          renderItem={({ item }) => renderRow(item, data)}
          keyExtractor={row => row.id}
          getItemType={row => row.type}
          ListEmptyComponent={
            <AppText color="muted">
              {isSearching ? 'No activity has that name.' : 'Create an activity on the Track tab.'}
            </AppText>
          }
        />
      )}
      {groupSheet}
    </StackScreen>
  );
}
