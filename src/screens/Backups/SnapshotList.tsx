import Clock from 'lucide-react-native/icons/clock';
import { ListRow, ListSection } from '../../components/ListSection';
import { formatDate, formatTime } from '../../rules/format';
import type { Snapshot, SnapshotReason } from '../../rules/snapshots';

const REASON_LABELS: Record<SnapshotReason, string> = {
  daily: 'Daily snapshot',
  restore: 'Before a restore',
  migration: 'Before an app update',
};

interface SnapshotListProps {
  snapshots: Snapshot[];
  onSelect(snapshot: Snapshot): void;
}

export function SnapshotList({ snapshots, onSelect }: SnapshotListProps) {
  return (
    <ListSection
      title="Snapshots on this iPhone"
      footnote="Daystripe keeps a snapshot of each of the last five days that you used it. They are lost if you delete the app."
    >
      {snapshots.map(snapshot => (
        <ListRow
          key={snapshot.fileName}
          icon={Clock}
          title={`${formatDate(snapshot.createdAt)}, ${formatTime(snapshot.createdAt)}`}
          subtitle={REASON_LABELS[snapshot.reason]}
          onPress={() => onSelect(snapshot)}
        />
      ))}
      {snapshots.length === 0 && <ListRow icon={Clock} title="No snapshots yet" />}
    </ListSection>
  );
}
