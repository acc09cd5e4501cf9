import { SECOND_MS } from '../constants/time';
import { useNow } from '../hooks/useNow';
import { getDuration, isTicking } from '../rules/entryTiming';
import { formatDuration } from '../rules/format';
import { calculateEarnings, formatMoney } from '../rules/money';
import type { EntryTiming } from '../types/records';

interface EntryDurationProps {
  timing: EntryTiming;
  format?(durationMs: number): string;
}

/** Renders an entry's duration as bare text, for use inside AppText. It ticks while the entry does. */
export function EntryDuration({ timing, format = formatDuration }: EntryDurationProps) {
  return format(getDuration(timing, useNow(isTicking(timing) ? SECOND_MS : null)));
}

interface EntryEarningsProps {
  timing: EntryTiming;
  rateCents: number;
  currency: string;
}

export function EntryEarnings({ timing, rateCents, currency }: EntryEarningsProps) {
  return (
    <EntryDuration
      timing={timing}
      format={durationMs =>
        formatMoney(calculateEarnings(durationMs, rateCents, currency), currency)
      }
    />
  );
}
