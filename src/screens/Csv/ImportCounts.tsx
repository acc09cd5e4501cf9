import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ListRow, ListSection } from '../../components/ListSection';
import { formatExcerpt } from '../../rules/csv/cells';
import { formatDateRange } from '../../rules/format';
import { formatNumber } from '../../rules/locale';
import type { ImportSummary } from '../../services/csv/importCsv';
import type { SkippedRow } from '../../types/csv';
import { CountRow } from './CountRow';

const MAX_LISTED_NAMES = 3;

function summarizeNames(names: string[]): string | undefined {
  const listedNames = names
    .slice(0, MAX_LISTED_NAMES)
    .map(name => formatExcerpt(name))
    .join(', ');
  return names.length > MAX_LISTED_NAMES ? `${listedNames} and more` : listedNames || undefined;
}

export function renderSkippedRow({ line, reason }: SkippedRow) {
  return <ListRow key={line} title={`Line ${line}`} subtitle={reason} />;
}

export function ImportCounts({
  summary,
  skipped,
}: {
  summary: ImportSummary;
  skipped: SkippedRow[];
}) {
  const { range, newActivityPaths, duplicateCount } = summary;
  return (
    <ListSection>
      {range && <ListRow icon={CalendarRange} title="Dates" subtitle={formatDateRange(range)} />}
      <CountRow
        icon={LayoutGrid}
        title="New activities"
        subtitle={summarizeNames(newActivityPaths)}
        items={newActivityPaths}
        renderItem={path => <ListRow title={path} />}
      />
      <ListRow
        icon={CopyCheck}
        title="Duplicates"
        subtitle={duplicateCount > 0 ? 'Already in your history, so left out' : undefined}
        value={formatNumber(duplicateCount)}
      />
      <CountRow
        icon={TriangleAlert}
        title="Skipped rows"
        items={skipped}
        renderItem={renderSkippedRow}
      />
    </ListSection>
  );
}
