import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import type { ReactNode } from 'react';
import { ActivityIcon, IconSquare } from '../../components/ActivityIcon';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout.styles';
import { QueryError } from '../../components/QueryError';
import { StackScreen } from '../../components/StackScreen';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import {
  listSiblings,
  listUnarchivedActivities,
  type Catalog,
  type CatalogActivity,
} from '../../rules/catalog';
import {
  loadCatalog,
  moveActivity,
  moveGroup,
  type MoveDirection,
} from '../../services/activities/catalog';
import { unarchiveActivity } from '../../services/activities/lifecycle';
import type { Group } from '../../types/records';
import { styles } from './ActivitiesScreen.styles';
import { useGroupSheet } from './GroupSheet';

type Row =
  | { type: 'heading'; id: string; title: string }
  | ({ type: 'group' } & Group)
  | ({ type: 'activity' } & CatalogActivity);

function buildSection(id: string, title: string, rows: Row[]): Row[] {
  return rows.length === 0 ? [] : [{ type: 'heading', id: `heading-${id}`, title }, ...rows];
}

function buildRows(catalog: Catalog): Row[] {
  const toRow = (activity: CatalogActivity): Row => ({ type: 'activity', ...activity });
  const listMembers = (groupId: string | null) =>
    listUnarchivedActivities(catalog)
      .filter(activity => activity.groupId === groupId)
      .map(toRow);
  return [
    ...buildSection('ungrouped', 'Activities', listMembers(null)),
    ...catalog.groups.flatMap(group => buildSection(group.id, group.name, listMembers(group.id))),
    ...buildSection(
      'groups',
      'Groups',
      catalog.groups.map(group => ({ type: 'group', ...group })),
    ),
    ...buildSection(
      'archived',
      'Archived',
      catalog.activities.filter(activity => activity.archived).map(toRow),
    ),
  ];
}

interface MoveButtonsProps {
  item: { id: string; name: string };
  siblings: { id: string }[];
  onMove(direction: MoveDirection): void;
}

function MoveButtons({ item, siblings, onMove }: MoveButtonsProps) {
  return (
    <>
      <IconButton
        icon={ChevronUp}
        label={`Move ${item.name} up`}
        variant="plain"
        disabled={siblings[0]?.id === item.id}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={ChevronDown}
        label={`Move ${item.name} down`}
        variant="plain"
        disabled={siblings.at(-1)?.id === item.id}
        onPress={() => onMove(1)}
      />
    </>
  );
}

interface EditableCardProps {
  name: string;
  icon: ReactNode;
  isIndented?: boolean;
  onEdit(): void;
  children: ReactNode;
}

function EditableCard({ name, icon, isIndented, onEdit, children }: EditableCardProps) {
  return (
    <Card style={[styles.card, isIndented && styles.indented]}>
      <Touchable aria-label={`Edit ${name}`} onPress={onEdit} style={[layout.row, styles.name]}>
        {icon}
        <AppText variant="bodyStrong" style={layout.fill}>
          {name}
        </AppText>
      </Touchable>
      {children}
    </Card>
  );
}

/** Reorders activities and groups, and restores archived activities. */
export function ActivitiesScreen() {
  const navigation = useNavigation();
  const runAction = useAction();
  const { data, error } = useQuery(loadCatalog);
  const { groupSheet, openGroup, openNewGroup } = useGroupSheet(data?.groups ?? []);

  function renderRow(row: Row, catalog: Catalog) {
    switch (row.type) {
      case 'heading':
        return (
          <AppText role="heading" variant="label" color="muted" style={styles.heading}>
            {row.title}
          </AppText>
        );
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
              <MoveButtons
                item={row}
                siblings={listSiblings(catalog, row)}
                onMove={direction =>
                  runAction(services => moveActivity(services, row.id, direction))
                }
              />
            )}
          </EditableCard>
        );
    }
  }

  return (
    <StackScreen
      title="Edit activities"
      isScrollable={false}
      headerActions={
        <IconButton icon={FolderPlus} label="New group" variant="header" onPress={openNewGroup} />
      }
    >
      <QueryError error={error} />
      {data && (
        <FlashList
          data={buildRows(data)}
          renderItem={({ item }) => renderRow(item, data)}
          keyExtractor={row => row.id}
          getItemType={row => row.type}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      )}
      {groupSheet}
    </StackScreen>
  );
}
