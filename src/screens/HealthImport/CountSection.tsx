import { AppText } from '../../components/AppText';
import { ListRow, ListSection } from '../../components/ListSection';
import { formatDuration } from '../../rules/format';
import { countChanges, type HealthCounts } from '../../rules/health/plan';
import { formatCount } from '../../rules/text';

const KIND_TEXTS = {
  sleep: { title: 'Sleep', unit: 'night' },
  workouts: { title: 'Workouts', unit: 'workout' },
};

export function formatChangeCount(counts: HealthCounts[]): string {
  return formatCount(countChanges(counts), 'entry', 'entries');
}

interface CountSectionProps {
  counts: HealthCounts;
  /** False in the preview. */
  isImported?: boolean;
}

export function CountSection({ counts, isImported }: CountSectionProps) {
  const { title, unit } = KIND_TEXTS[counts.kind];
  const otherRows = [
    { label: isImported ? 'Updated' : 'To update', count: counts.updatedCount },
    { label: 'Already imported', count: counts.alreadyImportedCount },
    { label: 'Already tracked', count: counts.skippedCount },
  ].filter(row => row.count > 0);

  return (
    <ListSection title={title}>
      <ListRow
        title={isImported ? 'Added' : 'To add'}
        subtitle={counts.addedCount > 0 ? `${formatDuration(counts.addedMs)} in total` : undefined}
        trailing={<AppText variant="subheading">{formatCount(counts.addedCount, unit)}</AppText>}
      />
      {otherRows.map(({ label, count }) => (
        <ListRow key={label} title={label} value={formatCount(count, unit)} />
      ))}
    </ListSection>
  );
}
