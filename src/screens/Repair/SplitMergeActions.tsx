import Merge from 'lucide-react-native/icons/merge';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState } from 'react';
import { ListRow, ListSection } from '../../components/ListSection';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { getDuration } from '../../rules/entryTiming';
import { formatDuration, formatTimeRange } from '../../rules/format';
import { planSplit, suggestSplitTime } from '../../rules/splitMerge';
import {
  loadMergeOptions,
  mergeEntries,
  splitEntry,
  type MergeOption,
} from '../../services/repair/splitMerge';
import type { Entry } from '../../types/records';
import { InstantSheet, type InstantPreview } from './InstantSheet';

interface SplitMergeActionsProps {
  entry: Entry;
  /** True while the editor has unsaved changes, since these actions apply to the stored entry. */
  isDisabled: boolean;
  /** Called after a split or a merge. A merge may have deleted `entry`. */
  onDone(): void;
}

function previewSplit(entry: Entry, instant: number, now: number): InstantPreview {
  const plan = planSplit(entry, instant, now);
  if ('error' in plan) {
    return plan;
  }
  const lines = [plan.first, plan.second].map(
    part => `${formatTimeRange(part, entry.start)} · ${formatDuration(getDuration(part, now))}`,
  );
  return { effect: lines.join('\n') };
}

export function SplitMergeActions({ entry, isDisabled, onDone }: SplitMergeActionsProps) {
  const runAction = useAction();
  const now = useNow(null);
  const { data: mergeOptions = [] } = useQuery(loadMergeOptions, entry.id);
  const [isSplitOpen, setIsSplitOpen] = useState(false);
  if (entry.invoiceId !== null) {
    return null;
  }

  async function runSplit(instant: number) {
    if (await runAction(services => splitEntry(services, entry.id, instant), 'Entry split')) {
      onDone();
    }
  }

  async function runMerge({ first, second }: MergeOption) {
    if (
      await runAction(services => mergeEntries(services, first.id, second.id), 'Entries merged')
    ) {
      onDone();
    }
  }

  return (
    <>
      <ListSection
        footnote={isDisabled ? 'Save your changes before you split or merge.' : undefined}
      >
        <ListRow
          title="Split in two"
          icon={Scissors}
          onPress={isDisabled ? undefined : () => setIsSplitOpen(true)}
        />
        {mergeOptions.map(option => {
          const isNext = option.first.id === entry.id;
          const neighbor = isNext ? option.second : option.first;
          const error = 'error' in option.plan ? option.plan.error : undefined;
          return (
            <ListRow
              key={neighbor.id}
              title={isNext ? 'Merge with next' : 'Merge with previous'}
              subtitle={error ?? formatTimeRange(neighbor, entry.start)}
              icon={Merge}
              onPress={isDisabled || error ? undefined : () => runMerge(option)}
            />
          );
        })}
      </ListSection>
      {isSplitOpen && (
        <InstantSheet
          title="Split in two"
          fieldLabel="Split at"
          confirmLabel="Split"
          initialInstant={suggestSplitTime(entry, now)}
          previewInstant={(instant, currentTime) => previewSplit(entry, instant, currentTime)}
          onConfirm={runSplit}
          onClose={() => setIsSplitOpen(false)}
        />
      )}
    </>
  );
}
