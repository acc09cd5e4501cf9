import { useNavigation } from '@react-navigation/native';
import { getActivity, type Catalog } from '../../rules/catalog';
import { formatDuration, formatTimeRange, formatTimeRelativeTo } from '../../rules/format';
import type { Overlap } from '../../rules/overlaps';
import type { OverlapPair } from '../../rules/review';
import { acceptLongEntry, endEntryAt, type LongEntry } from '../../services/repair/longEntries';
import { acceptOverlap, fixOverlap, type ReviewItem } from '../../services/repair/review';
import {
  dismissConflict,
  restoreConflictVersion,
  type EntryConflict,
} from '../../services/sync/conflicts';
import type { Entry } from '../../types/records';
import { ReviewCard, ReviewEntryRow, type ReviewFix } from './ReviewCard';

function EditableEntryRow({
  entry,
  catalog,
  day,
}: {
  entry: Entry;
  catalog: Catalog;
  day: number;
}) {
  const navigation = useNavigation();
  return (
    <ReviewEntryRow
      entry={entry}
      activity={getActivity(catalog, entry.activityId)}
      day={day}
      onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
    />
  );
}

function SyncConflictCard({ conflict }: { conflict: EntryConflict }) {
  const navigation = useNavigation();
  const { id, current, other } = conflict;
  const day = current.entry.start;
  const openComparison = () => navigation.navigate('SyncConflicts');
  return (
    <ReviewCard
      title="Changed on two iPhones"
      day={day}
      explanation="The later change was kept. Tap a version to compare them in full."
      fix={{
        label: 'Use the other',
        undoMessage: 'Version restored',
        write: services => restoreConflictVersion(services, id),
      }}
      acceptItem={services => dismissConflict(services, id)}
    >
      <ReviewEntryRow
        {...current}
        day={day}
        title={`Kept: ${current.activity.name}`}
        onPress={openComparison}
      />
      <ReviewEntryRow
        {...other}
        day={day}
        title={`Other: ${other.activity.name}`}
        onPress={openComparison}
      />
    </ReviewCard>
  );
}

function LongEntryCard({ longEntry, catalog }: { longEntry: LongEntry; catalog: Catalog }) {
  const { entry, activityName, suggestion } = longEntry;
  const isInvoiced = entry.invoiceId !== null;
  const basis = suggestion.isUsual ? 'its usual length' : 'your long-timer limit';
  const fix: ReviewFix = {
    label: `${entry.end === null ? 'Stop after' : 'Cut to'} ${formatDuration(suggestion.durationMs)}`,
    undoMessage: `Shortened ${activityName}`,
    write: services => endEntryAt(services, entry, suggestion.end),
  };
  return (
    <ReviewCard
      title="Very long entry"
      day={entry.start}
      explanation={
        isInvoiced
          ? 'It is invoiced, so it can’t be shortened here.'
          : `At ${basis} it ends at ${formatTimeRelativeTo(suggestion.end, entry.start)}.`
      }
      fix={isInvoiced ? null : fix}
      acceptItem={services => acceptLongEntry(services, entry.id)}
    >
      <EditableEntryRow entry={entry} catalog={catalog} day={entry.start} />
    </ReviewCard>
  );
}

function describeOverlapFix(fix: Overlap | null, catalog: Catalog, day: number): string {
  if (!fix) {
    return 'Both are invoiced, so neither can be trimmed here.';
  }
  const { entry, trimmed, overlapMs } = fix;
  const { name } = getActivity(catalog, entry.activityId);
  if (!trimmed) {
    return `${name}, ${formatTimeRange(entry, day)}, has no time of its own and would be deleted.`;
  }
  return trimmed.start === entry.start && trimmed.end === entry.end
    ? `Trimming pauses ${name} for those ${formatDuration(overlapMs)}.`
    : `Trimming makes ${name} ${formatTimeRange(trimmed, day)}.`;
}

function OverlapCard({ pair, catalog }: { pair: OverlapPair; catalog: Catalog }) {
  const { first, second, overlapMs, fix } = pair;
  const day = second.start;
  return (
    <ReviewCard
      title={`Overlap of ${formatDuration(overlapMs)}`}
      day={day}
      explanation={describeOverlapFix(fix, catalog, day)}
      fix={
        fix && {
          label: fix.trimmed ? 'Trim overlap' : 'Delete duplicate',
          undoMessage: fix.trimmed ? 'Overlap trimmed' : 'Duplicate deleted',
          write: services => fixOverlap(services, first.id, second.id),
        }
      }
      acceptItem={services => acceptOverlap(services, first.id, second.id)}
    >
      <EditableEntryRow entry={first} catalog={catalog} day={day} />
      <EditableEntryRow entry={second} catalog={catalog} day={day} />
    </ReviewCard>
  );
}

export function ReviewItemCard({ item, catalog }: { item: ReviewItem; catalog: Catalog }) {
  switch (item.type) {
    case 'conflict':
      return <SyncConflictCard conflict={item.conflict} />;
    case 'longEntry':
      return <LongEntryCard longEntry={item.longEntry} catalog={catalog} />;
    case 'overlap':
      return <OverlapCard pair={item.pair} catalog={catalog} />;
  }
}
