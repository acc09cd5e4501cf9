import { HeaderFigures } from '../../components/Header';
import { HOUR_MS } from '../../constants/time';
import { formatDuration } from '../../rules/format';
import { formatNumber } from '../../rules/locale';

/** From 1,000 hours the minutes are omitted, so that the figure fits one line. */
function formatTotal(totalMs: number): string {
  const hours = Math.floor(totalMs / HOUR_MS);
  return hours < 1000 ? formatDuration(totalMs) : `${formatNumber(hours)}h`;
}

/** The header panel of a set of entries. Shows dashes while `summary` is loading. */
export function EntryFigures({ summary }: { summary?: { entryCount: number; totalMs: number } }) {
  return (
    <HeaderFigures
      figures={[
        {
          label: summary?.entryCount === 1 ? 'Entry' : 'Entries',
          value: summary ? formatNumber(summary.entryCount) : '–',
        },
        { label: 'Total time', value: summary ? formatTotal(summary.totalMs) : '–' },
      ]}
    />
  );
}
