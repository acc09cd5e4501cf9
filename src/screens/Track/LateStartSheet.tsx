import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { ListRow, ListSection } from '../../components/ListSection';
import { QueryError } from '../../components/QueryError';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { getActivity, type Catalog } from '../../rules/catalog';
import { formatDuration, formatTimeRelativeTo } from '../../rules/format';
import { findInvoicedOverlap } from '../../rules/lateStart';
import type { Overlap } from '../../rules/overlaps';
import { backdateStart, loadStartOptions } from '../../services/repair/lateStart';
import type { Entry } from '../../types/records';

function describeOverlaps(overlaps: Overlap[], catalog: Catalog): string | undefined {
  const getName = ({ entry }: Overlap) => getActivity(catalog, entry.activityId).name;
  const invoiced = findInvoicedOverlap(overlaps);
  if (invoiced) {
    return `Not available: ${getName(invoiced)} is invoiced for that time`;
  }
  const effects = overlaps.map(overlap =>
    overlap.trimmed
      ? `Takes ${formatDuration(overlap.overlapMs)} from ${getName(overlap)}`
      : `Replaces ${getName(overlap)}, ${formatDuration(overlap.overlapMs)}`,
  );
  return effects.length > 0 ? effects.join('\n') : undefined;
}

export function LateStartSheet({ entry, onClose }: { entry: Entry; onClose(): void }) {
  const navigation = useNavigation();
  const runAction = useAction();
  const { data, error } = useQuery(loadStartOptions, entry.id);
  const formatStart = (start: number) => formatTimeRelativeTo(start, entry.start);

  function selectStart(start: number) {
    onClose();
    runAction(
      services => backdateStart(services, entry.id, start),
      `Start moved to ${formatStart(start)}`,
    );
  }

  function openEditor() {
    onClose();
    navigation.navigate('EntryEditor', { entryId: entry.id });
  }

  return (
    <Sheet title="Started earlier?" onClose={onClose}>
      <QueryError error={error} />
      <ListSection>
        {data?.options.map(({ label, start, overlaps }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={describeOverlaps(overlaps, data.catalog)}
            value={formatStart(start)}
            onPress={findInvoicedOverlap(overlaps) ? undefined : () => selectStart(start)}
          />
        ))}
      </ListSection>
      <Button label="Edit entry" variant="secondary" onPress={openEditor} />
    </Sheet>
  );
}
