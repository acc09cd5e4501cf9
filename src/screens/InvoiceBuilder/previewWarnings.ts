import { getActivity, type Catalog } from '../../rules/catalog';
import { formatDate, formatDuration, formatTime } from '../../rules/format';
import { formatCount } from '../../rules/text';
import type { InvoicePreview } from '../../services/invoices/builder';

export interface PreviewWarning {
  message: string;
  /** The entry to open in order to correct it. */
  entryId?: string;
}

export function listPreviewWarnings(
  { overlappingEntries, unratedCount, alreadyBilledMs }: InvoicePreview,
  catalog: Catalog,
): PreviewWarning[] {
  const warnings: PreviewWarning[] = [];
  const [first] = overlappingEntries;
  if (first) {
    const subject = formatCount(overlappingEntries.length, 'entry overlaps', 'entries overlap');
    const { path } = getActivity(catalog, first.activityId);
    warnings.push({
      message: `${subject} other time that you charge for, starting with ${path} on ${formatDate(first.start)} at ${formatTime(first.start)}.`,
      entryId: first.id,
    });
  }
  if (unratedCount > 0) {
    const subject = formatCount(unratedCount, 'entry with no rate is', 'entries with no rate are');
    warnings.push({
      message: `${subject} left out. To bill that time, edit the activity and apply its rate to unbilled entries.`,
    });
  }
  if (alreadyBilledMs > 0) {
    warnings.push({
      message: `${formatDuration(alreadyBilledMs)} is left out, because another invoice already charges for that time.`,
    });
  }
  return warnings;
}
