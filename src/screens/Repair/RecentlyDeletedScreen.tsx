import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';
import { ActivityIcon } from '../../components/ActivityIcon';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { EntryCard } from '../../components/EntryCard';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout.styles';
import { QueryError } from '../../components/QueryError';
import { SectionHeading } from '../../components/SectionHeading';
import { StackScreen } from '../../components/StackScreen';
import { LIST_PAGE_SIZE, RESTORABLE_DAY_COUNT } from '../../constants/repair';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { getActivity, type Catalog } from '../../rules/catalog';
import { formatDate, formatDayAndMonth, formatTime } from '../../rules/format';
import { formatNumber } from '../../rules/locale';
import { formatCount } from '../../rules/text';
import {
  loadRecentlyDeleted,
  restoreActivity,
  restoreEntries,
  type DeletedRow,
} from '../../services/repair/recentlyDeleted';
import { styles } from './RecentlyDeletedScreen.styles';

type RowOf<Type> = Extract<DeletedRow, { type: Type }>;

function DeletionHeading({ row: { deletedAt, entryCount } }: { row: RowOf<'heading'> }) {
  const runAction = useAction();
  const countText = formatCount(entryCount, 'entry', 'entries');
  return (
    <View style={[layout.wrap, styles.heading]}>
      <SectionHeading style={layout.shrink}>
        Deleted {formatDayAndMonth(deletedAt)}, {formatTime(deletedAt)}
      </SectionHeading>
      {entryCount > 1 && (
        <Button
          label={`Restore all ${formatNumber(entryCount)}`}
          variant="link"
          onPress={() =>
            runAction(services => restoreEntries(services, { deletedAt }), `Restored ${countText}`)
          }
        />
      )}
    </View>
  );
}

function DeletedActivityCard({ row: { activity, entryCount } }: { row: RowOf<'activity'> }) {
  const runAction = useAction();
  return (
    <Card edgeColor={activity.color} style={[layout.row, styles.activity]}>
      <AdaptiveRow icon={<ActivityIcon activity={activity} size={40} />} style={layout.fill}>
        <AppText variant="cardTitle">{activity.name}</AppText>
        <AppText variant="caption" color="muted">
          Activity with {formatCount(entryCount, 'entry', 'entries')}
        </AppText>
      </AdaptiveRow>
      <IconButton
        icon={RotateCcw}
        label={`Restore ${activity.name}`}
        onPress={() =>
          runAction(services => restoreActivity(services, activity.id), `Restored ${activity.name}`)
        }
      />
    </Card>
  );
}

function DeletedEntryCard({ row: { entry }, catalog }: { row: RowOf<'entry'>; catalog: Catalog }) {
  const runAction = useAction();
  const activity = getActivity(catalog, entry.activityId);
  const timeText = `${formatDate(entry.start)}, ${formatTime(entry.start)}`;
  const deletion = { deletedAt: entry.deletedAt, entryId: entry.id };
  return (
    <EntryCard
      entry={entry}
      activity={activity}
      timeText={timeText}
      leading={null}
      trailing={
        <IconButton
          icon={RotateCcw}
          label={`Restore ${activity.name}, ${timeText}`}
          onPress={() =>
            runAction(services => restoreEntries(services, deletion), 'Entry restored')
          }
        />
      }
    />
  );
}

function renderRow(row: DeletedRow, catalog: Catalog) {
  switch (row.type) {
    case 'heading':
      return <DeletionHeading row={row} />;
    case 'activity':
      return <DeletedActivityCard row={row} />;
    case 'entry':
      return <DeletedEntryCard row={row} catalog={catalog} />;
  }
}

export function RecentlyDeletedScreen() {
  const [entryLimit, setEntryLimit] = useState(LIST_PAGE_SIZE);
  const { data: deleted, error } = useQuery(loadRecentlyDeleted, entryLimit);
  const hasRows = deleted !== undefined && deleted.rows.length > 0 && !error;
  return (
    <StackScreen title="Recently deleted" isScrollable={!hasRows}>
      <QueryError error={error} />
      {hasRows && (
        <CardList
          data={deleted.rows}
          keyExtractor={row => row.key}
          getItemType={row => row.type}
          renderItem={({ item }) => renderRow(item, deleted.catalog)}
          onEndReached={
            deleted.hasMore ? () => setEntryLimit(entryLimit + LIST_PAGE_SIZE) : undefined
          }
          ListFooterComponent={
            <AppText variant="caption" color="muted" centered>
              Each stays here for {RESTORABLE_DAY_COUNT} days after it was deleted.
            </AppText>
          }
        />
      )}
      {deleted?.rows.length === 0 && !error && (
        <EmptyState
          icon={Trash2}
          title="Nothing to restore"
          hint={`Entries and activities that you delete stay here for ${RESTORABLE_DAY_COUNT} days.`}
        />
      )}
    </StackScreen>
  );
}
