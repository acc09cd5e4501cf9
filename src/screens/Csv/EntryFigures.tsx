import { HeaderFigures } from '../../components/Header';
import { formatDuration } from '../../rules/format';

/** The header panel of a set of entries. Shows dashes while `summary` is loading. */
export function EntryFigures({ summary }: { summary?: { entryCount: number; totalMs: number } }) {
  return (
    <HeaderFigures
      figures={[
        {
          label: summary?.entryCount === 1 ? 'Entry' : 'Entries',
          value: summary ? summary.entryCount.toLocaleString() : '–',
        },
        { label: 'Total time', value: summary ? formatDuration(summary.totalMs) : '–' },
      ]}
    />
  );
}
