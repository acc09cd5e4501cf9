import type { PaperFormat } from '../../constants/invoices';
import { DAY_MS } from '../../constants/time';
import type { PrintableDocument } from '../../types/pdf';
import { toDateKey, toWallClock } from '../calendar';
import { splitIntoChunks, sumValues } from '../collections';
import {
  createDateFormatter,
  formatDate,
  formatDateRange,
  formatHoursAndMinutes,
  formatTimeRange,
} from '../format';
import { formatNumber } from '../locale';
import {
  buildBreakdown,
  listTrackedWeeks,
  type Timesheet,
  type TimesheetDay,
  type TimesheetEntry,
} from '../timesheet';
import { buildDocument, renderDescriptionCell } from './layout';
import { markup, type Markup } from './markup';
import { memoizeFormat } from './memoize';

/** A summary table with up to this many rows is never split across pages. */
const ROWS_PER_GROUP = 12;

const formatShortWeekday = createDateFormatter({ weekday: 'short' });
const formatDayOfMonth = createDateFormatter({ day: 'numeric' });

function renderRowGroups(rows: Markup[]): Markup[] {
  return splitIntoChunks(rows, ROWS_PER_GROUP).map(group => markup`<tbody>${group}</tbody>`);
}

function renderDurationCell(durationMs: number): Markup {
  return durationMs === 0
    ? markup`<td class="number muted">–</td>`
    : markup`<td class="number">${formatHoursAndMinutes(durationMs)}</td>`;
}

function renderHeading({ range, days, totalMs, entries, senderName }: Timesheet): Markup {
  const trackedDayCount = days.filter(day => day.durations.size > 0).length;
  const averageMs = totalMs / Math.max(1, trackedDayCount);
  return markup`
    <header>
      <div><h1>Timesheet</h1><p class="subtitle">${formatDateRange(range)}</p></div>
      <div class="headline"><h2>Total time</h2><p>${formatHoursAndMinutes(totalMs)}</p></div>
    </header>
    <section class="columns">
      ${senderName !== '' && markup`<div><h2>Name</h2><p class="user-text">${senderName}</p></div>`}
      <div><h2>Entries</h2><p>${formatNumber(entries.length)}</p></div>
      <div><h2>Days tracked</h2><p>${trackedDayCount}</p></div>
      <div><h2>Per day tracked</h2><p>${formatHoursAndMinutes(averageMs)}</p></div>
    </section>`;
}

function renderBreakdown({ breakdown, totalMs }: Timesheet): Markup {
  const longestMs = breakdown[0]?.durationMs ?? 0;
  const rows = breakdown.map(
    ({ activity, durationMs, percentage }) => markup`<tr>
      <td class="user-text">${activity.path}</td>
      <td><div class="bar" style="width: ${((100 * durationMs) / longestMs).toFixed(1)}%; background: ${activity.color}"></div></td>
      <td class="number">${percentage}%</td>
      ${renderDurationCell(durationMs)}
    </tr>`,
  );
  const totalRow = markup`<tr class="total">
    <td colspan="2">Total</td><td class="number">100%</td>${renderDurationCell(totalMs)}
  </tr>`;
  return markup`<table>
    <caption>Breakdown</caption>
    <thead><tr>
      <th>Activity</th>
      <th style="width: 190pt"></th>
      <th class="number" style="width: 50pt">Share</th>
      <th class="number" style="width: 60pt">Time</th>
    </tr></thead>
    ${renderRowGroups([...rows, totalRow])}
  </table>`;
}

function renderGridCells(label: string, durations: number[]): Markup {
  return markup`
    <td class="user-text">${label}</td>
    ${durations.map(renderDurationCell)}
    <td class="number strong">${formatHoursAndMinutes(sumValues(durations))}</td>`;
}

function renderWeekGrid(days: TimesheetDay[]): Markup {
  const range = {
    start: Math.min(...days.map(day => day.start)),
    end: Math.max(...days.map(day => day.end)),
  };
  const dayHeaders = days.map(
    ({ start }) =>
      markup`<th class="number" style="width: 42pt">${formatShortWeekday(start)}<br>${formatDayOfMonth(start)}</th>`,
  );
  const rows = buildBreakdown(days).map(({ activity }) => {
    const durations = days.map(day => day.durations.get(activity) ?? 0);
    return markup`<tr>${renderGridCells(activity.path, durations)}</tr>`;
  });
  const dayTotals = days.map(day => sumValues(day.durations.values()));
  const totalRow = markup`<tr class="total">${renderGridCells('Total', dayTotals)}</tr>`;
  return markup`<table class="grid">
    <caption>${formatDateRange(range)}</caption>
    <thead><tr>
      <th>Activity</th>${dayHeaders}<th class="number" style="width: 50pt">Total</th>
    </tr></thead>
    ${renderRowGroups([...rows, totalRow])}
  </table>`;
}

/** Each row is its own group, so a page can end after any of them. */
function renderEntryRows(entries: TimesheetEntry[]): Markup[] {
  const formatEntryDate = memoizeFormat(formatDate, instant =>
    Math.floor(toWallClock(instant) / DAY_MS),
  );
  return entries.map(
    entry => markup`<tbody><tr>
      <td>${formatEntryDate(entry.start)}</td>
      <td>${formatTimeRange(entry)}</td>
      ${renderDescriptionCell(entry.activityName, entry.note)}
      ${renderDurationCell(entry.durationMs)}
    </tr></tbody>`,
  );
}

function renderEntryTable({ entries }: Timesheet): Markup {
  return markup`<table>
    <caption>Entries</caption>
    <thead><tr>
      <th style="width: 84pt">Date</th>
      <th style="width: 140pt">Start and end</th>
      <th>Activity and note</th>
      <th class="number" style="width: 54pt">Time</th>
    </tr></thead>
    ${renderEntryRows(entries)}
  </table>`;
}

export function buildTimesheetDocument(
  timesheet: Timesheet,
  paperFormat: PaperFormat,
): PrintableDocument {
  const { range } = timesheet;
  const blocks = markup`
    ${renderHeading(timesheet)}
    ${renderBreakdown(timesheet)}
    <p class="muted">Times are hours and minutes, without pauses. Totals are summed to the second.</p>
    ${listTrackedWeeks(timesheet).map(renderWeekGrid)}
    ${renderEntryTable(timesheet)}`;
  return buildDocument(
    {
      title: `Timesheet, ${formatDateRange(range)}`,
      fileName: `Timesheet ${toDateKey(range.start)} to ${toDateKey(range.end - 1)}`,
      blocks,
    },
    paperFormat,
  );
}
