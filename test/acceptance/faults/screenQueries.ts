import { layOutBars } from '../../../src/rules/insights/charts';
import { buildInsightsReport } from '../../../src/rules/insights/report';
import { computeTimelineLayout } from '../../../src/rules/timelineLayout';
import { buildTrackRows } from '../../../src/rules/trackRows';
import { createCatalogPublisher } from '../../../src/services/extensions/catalogPublisher';
import { loadGoalHistories } from '../../../src/services/goals/history';
import { loadGoalProgress } from '../../../src/services/goals/progress';
import { loadInsights } from '../../../src/services/insights';
import {
  createInvoiceDocument,
  loadInvoices,
  loadUnbilledTotal,
} from '../../../src/services/invoices/queries';
import { replanNotifications } from '../../../src/services/notifications/replan';
import { loadPlaces } from '../../../src/services/places';
import { loadRecentlyDeleted } from '../../../src/services/repair/recentlyDeleted';
import { loadReview } from '../../../src/services/repair/review';
import { searchEntries } from '../../../src/services/repair/search';
import { loadTimelineDay } from '../../../src/services/timeline';
import { createTimesheetDocument } from '../../../src/services/timesheet';
import { loadTrackState } from '../../../src/services/track';
import { exportText } from '../../harness/csv';
import { previewDraft } from '../../harness/invoices';
import { parseInterval } from '../../harness/time';

const TIMESHEET_RANGE = parseInterval('2027-01-06 00:00', '2027-01-08 00:00');

async function loadInsightsChart(services, period) {
  const report = buildInsightsReport(await loadInsights(services, period, 'EUR'));
  return [report.total, report.chartSeries, layOutBars(report, { width: 300, height: 200 })];
}

/** Runs the queries and the layout behind the screens, the documents and the workers. */
export async function runScreenQueries(services) {
  const track = await loadTrackState(services);
  const day = await loadTimelineDay(services, null);
  const invoices = await loadInvoices(services);
  return Promise.all([
    track,
    buildTrackRows(track.catalog, ''),
    computeTimelineLayout(day.entries, day.bounds, day.loadedAt),
    loadInsightsChart(services, { kind: 'month', date: null }),
    loadInsightsChart(services, { kind: 'allTime' }),
    loadGoalProgress(services),
    loadGoalHistories(services),
    loadReview(services),
    loadRecentlyDeleted(services, 50),
    searchEntries(services, 'e', 50),
    loadPlaces(services),
    loadUnbilledTotal(services),
    previewDraft(services),
    ...invoices.map(({ id }) => createInvoiceDocument(services, id)),
    createTimesheetDocument(services, { range: TIMESHEET_RANGE, activityIds: [] }),
    exportText(services),
    replanNotifications(services),
    createCatalogPublisher(services.database)(),
  ]);
}
