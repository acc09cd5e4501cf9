import { useState } from 'react';
import { View } from 'react-native';
import { ActivitySheet } from '../../components/ActivitySheet';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout.styles';
import { RESTORABLE_DAY_COUNT } from '../../constants/repair';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { listUnarchivedActivities, type Catalog } from '../../rules/catalog';
import { formatCount } from '../../rules/text';
import {
  deleteSelectedEntries,
  moveSelectedEntries,
  type BulkOutcome,
} from '../../services/repair/bulkEdit';

function describeOutcome(verb: string, { changedCount, invoicedCount }: BulkOutcome): string {
  const summary = `${verb} ${formatCount(changedCount, 'entry', 'entries')}`;
  return invoicedCount === 0
    ? summary
    : `${summary} and skipped ${formatCount(invoicedCount, 'invoiced entry', 'invoiced entries')}`;
}

interface SelectionActionsProps {
  entryIds: string[];
  catalog: Catalog;
  onDone(): void;
}

export function SelectionActions({ entryIds, catalog, onDone }: SelectionActionsProps) {
  const runAction = useAction();
  const showDialog = useDialog();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const countText = formatCount(entryIds.length, 'entry', 'entries');
  const isEmpty = entryIds.length === 0;

  async function moveSelection(activityId: string) {
    setIsSheetOpen(false);
    const outcome = await runAction(
      services => moveSelectedEntries(services, entryIds, activityId),
      result => describeOutcome('Moved', result),
    );
    if (outcome) {
      onDone();
    }
  }

  async function deleteSelection() {
    const isConfirmed = await showDialog({
      title: `Delete ${countText}?`,
      message: `Recently deleted, in Settings, can restore entries for ${RESTORABLE_DAY_COUNT} days.`,
      actions: [{ label: 'Delete', value: true, variant: 'destructive' }],
    });
    const outcome =
      isConfirmed &&
      (await runAction(
        services => deleteSelectedEntries(services, entryIds),
        result => describeOutcome('Deleted', result),
      ));
    if (outcome) {
      onDone();
    }
  }

  return (
    <View style={layout.row}>
      <Button
        label="Move"
        disabled={isEmpty}
        onPress={() => setIsSheetOpen(true)}
        style={layout.fill}
      />
      <Button
        label="Delete"
        variant="destructive"
        disabled={isEmpty}
        onPress={deleteSelection}
        style={layout.fill}
      />
      {isSheetOpen && (
        <ActivitySheet
          title={`Move ${countText} to`}
          activities={listUnarchivedActivities(catalog)}
          onSelect={moveSelection}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
