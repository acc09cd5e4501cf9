import { BYTE_ORDER_MARK } from '../../constants/files';
import { DAY_MS } from '../../constants/time';
import { getCatalog } from '../../db/repositories/catalog';
import {
  getHistoryRange,
  selectExportColumns,
  summarizeExport,
  type ExportScope,
} from '../../db/repositories/csv';
import { resolveActivitySelection } from '../../rules/activitySelection';
import { toDateKey } from '../../rules/calendar';
import type { Catalog } from '../../rules/catalog';
import { createRowFormatter, HEADER_LINE } from '../../rules/csv/rowWriter';
import type { ExportFilter } from '../../types/csv';
import type { TextFile } from '../../types/files';
import type { Services } from '../context';

/** Short enough for the screen to respond between batches. */
const BATCH_RANGE_MS = 120 * DAY_MS;

function toScope(catalog: Catalog, { range, activityIds }: ExportFilter): ExportScope {
  return {
    range,
    activityIds: activityIds.length > 0 ? resolveActivitySelection(catalog, activityIds) : null,
  };
}

function buildFileName({ range }: ExportFilter, now: number): string {
  const dates = range ? `${toDateKey(range.start)}-to-${toDateKey(range.end - 1)}` : toDateKey(now);
  return `daystripe-${dates}.csv`;
}

export function loadExportSummary({ database }: Services, filter: ExportFilter) {
  return database.read(async session =>
    summarizeExport(session, toScope(await getCatalog(session), filter)),
  );
}

export function buildCsvFile({ database }: Services, filter: ExportFilter): Promise<TextFile> {
  return database.read(async (session, now) => {
    const catalog = await getCatalog(session);
    const { range, activityIds } = toScope(catalog, filter);
    const formatRows = createRowFormatter(catalog);
    const chunks = [BYTE_ORDER_MARK + HEADER_LINE];
    const { start, end } = range ?? (await getHistoryRange(session));
    for (let batchStart = start; batchStart < end; batchStart += BATCH_RANGE_MS) {
      const batchRange = { start: batchStart, end: Math.min(batchStart + BATCH_RANGE_MS, end) };
      const columns = await selectExportColumns(session, { range: batchRange, activityIds });
      chunks.push(formatRows(columns));
    }
    return { name: buildFileName(filter, now), chunks };
  });
}

/** Resolves to false if the user dismisses the share sheet. */
export async function exportCsv(services: Services, filter: ExportFilter): Promise<boolean> {
  return services.devices.fileSharer.shareTextFile(await buildCsvFile(services, filter));
}
