import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { DialogAction, DialogRequest } from '../../hooks/useDialog';
import { getActivity, type Catalog } from '../../rules/catalog';
import { formatDuration, formatTimeRange } from '../../rules/format';
import type { OverlapPreview, OverlapResolution } from '../../services/entries';
import type { EntryTiming } from '../../types/records';

const MAX_LISTED_ENTRIES = 6;

function describeTrimResult(trimmed: EntryTiming | null, reference: number): string {
  if (!trimmed) {
    return 'is deleted';
  }
  const pauseText = trimmed.pausedMs > 0 ? `, paused for ${formatDuration(trimmed.pausedMs)}` : '';
  return `becomes ${formatTimeRange(trimmed, reference)}${pauseText}`;
}

function joinLines(lines: string[]): string {
  const omittedCount = lines.length - MAX_LISTED_ENTRIES;
  return [
    ...lines.slice(0, MAX_LISTED_ENTRIES),
    ...(omittedCount > 0 ? [`and ${omittedCount} more`] : []),
  ].join('\n');
}

/** Builds the dialog that names the overlapping entries and states what each trim would change. */
export function buildOverlapDialog(
  { overlaps, trimmed }: OverlapPreview,
  catalog: Catalog,
  reference: number,
): DialogRequest<OverlapResolution> {
  const getName = (activityId: string) => getActivity(catalog, activityId).path;
  const trims: (DialogAction<OverlapResolution> & { effect: string })[] = [];
  if (overlaps.every(({ entry }) => entry.invoiceId === null)) {
    trims.push({
      label: overlaps.length === 1 ? 'Trim the other entry' : 'Trim the other entries',
      value: 'trimOthers',
      effect: joinLines(
        overlaps.map(
          overlap =>
            `${getName(overlap.entry.activityId)} ${describeTrimResult(overlap.trimmed, reference)}`,
        ),
      ),
    });
  }
  if (trimmed) {
    trims.push({
      label: 'Trim this entry',
      value: 'trimThis',
      variant: 'secondary',
      effect: `It ${describeTrimResult(trimmed, reference)}`,
    });
  }

  return {
    title: 'This overlaps other time',
    message: joinLines(
      overlaps.map(
        ({ entry, overlapMs }) =>
          `${getName(entry.activityId)}, ${formatTimeRange(entry, reference)}, by ${formatDuration(overlapMs)}`,
      ),
    ),
    content: trims.map(({ label, effect }) => (
      <View key={label}>
        <AppText variant="captionStrong">If you {label.toLowerCase()}</AppText>
        <AppText variant="caption" color="muted">
          {effect}
        </AppText>
      </View>
    )),
    actions: [...trims, { label: 'Allow overlap', value: 'allow', variant: 'secondary' }],
  };
}
