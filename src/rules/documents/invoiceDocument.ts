import type { PaperFormat } from '../../constants/invoices';
import { MINUTE_MS } from '../../constants/time';
import type { Invoice } from '../../types/invoices';
import type { PrintableDocument } from '../../types/pdf';
import { formatHoursAndMinutes } from '../format';
import { formatBillingPeriod, formatDateKey } from '../invoices/dates';
import { listTaxRows, sumChargedTime } from '../invoices/totals';
import { formatMoney, formatRate } from '../money';
import { buildDocument, renderDescriptionCell } from './layout';
import { markup, type Markup } from './markup';
import { memoizeFormat } from './memoize';

// In points.
const FIGURE_WIDTH = 6;
const CELL_PADDING = 16;
const MIN_MONEY_COLUMN_WIDTH = 70;

function renderParty(label: string, name: string, details: string): Markup | false {
  return (
    name + details !== '' &&
    markup`<div>
      <h2>${label}</h2>
      <p class="user-text strong">${name}</p>
      <p class="user-text multiline">${details}</p>
    </div>`
  );
}

function renderHeading(invoice: Invoice): Markup {
  return markup`
    <header>
      <div>
        <h1>Invoice${invoice.voidedAt !== null && markup` <span class="void">VOID</span>`}</h1>
        <p class="subtitle user-text">${invoice.number}</p>
      </div>
      <div class="headline">
        <h2>Total</h2>
        <p>${formatMoney(invoice.totalCents, invoice.currency)}</p>
      </div>
    </header>
    <section class="columns">
      ${renderParty('From', invoice.senderName, invoice.senderDetails)}
      ${renderParty('Bill to', invoice.clientName, invoice.clientAddress)}
      <div>
        <h2>Issued</h2><p>${formatDateKey(invoice.issueDate)}</p>
        <h2>Due</h2><p class="strong">${formatDateKey(invoice.dueDate)}</p>
        <h2>Period</h2><p>${formatBillingPeriod(invoice)}</p>
      </div>
    </section>`;
}

function renderLineRows({ lines, currency, lineGrouping }: Invoice): Markup[] {
  const formatLineDate = memoizeFormat(formatDateKey);
  const formatLineRate = memoizeFormat((rateCents: number) => formatRate(rateCents, currency));
  return lines.map(
    line => markup`<tr>
      ${lineGrouping === 'entry' && markup`<td>${line.date !== null && formatLineDate(line.date)}</td>`}
      ${renderDescriptionCell(line.activityName, line.note)}
      <td class="number">${formatHoursAndMinutes(line.durationMs)}</td>
      <td class="number">${formatLineRate(line.rateCents)}</td>
      <td class="number">${formatMoney(line.amountCents, currency)}</td>
    </tr>`,
  );
}

function renderTotalRows(invoice: Invoice): Markup[] {
  const { currency, totalCents, lineGrouping } = invoice;
  const rows = [
    ...listTaxRows(invoice).map(row => ({ ...row, className: 'subtotal' })),
    { label: `Total (${currency})`, amountCents: totalCents, className: 'total' },
  ];
  return rows.map(
    ({ label, amountCents, className }) => markup`<tr class="${className}">
      <td class="number" colspan="${lineGrouping === 'entry' ? 4 : 3}">${label}</td>
      <td class="number">${formatMoney(amountCents, currency)}</td>
    </tr>`,
  );
}

/** Columns have fixed widths, so that they align across pages. */
function renderMoneyHeader(label: string, widestText: string): Markup {
  const width = Math.max(MIN_MONEY_COLUMN_WIDTH, widestText.length * FIGURE_WIDTH + CELL_PADDING);
  return markup`<th class="number" style="width: ${width}pt">${label}</th>`;
}

function renderLineTable(invoice: Invoice): Markup {
  const { lines, currency } = invoice;
  const highestRate = Math.max(0, ...lines.map(line => line.rateCents));
  const rows = renderLineRows(invoice);
  // The totals share a row group with the last line, so they are never alone on a page.
  return markup`<table>
    <thead><tr>
      ${invoice.lineGrouping === 'entry' && markup`<th style="width: 84pt">Date</th>`}
      <th>Description</th>
      <th class="number" style="width: 54pt">Time</th>
      ${renderMoneyHeader('Rate', formatRate(highestRate, currency))}
      ${renderMoneyHeader('Amount', formatMoney(invoice.totalCents, currency))}
    </tr></thead>
    ${rows.slice(0, -1).map(row => markup`<tbody>${row}</tbody>`)}
    <tbody>${rows.slice(-1)}${renderTotalRows(invoice)}</tbody>
  </table>`;
}

function describeChargedTime({ lines, roundingMinutes }: Invoice): string {
  const totalTime = formatHoursAndMinutes(sumChargedTime(lines));
  const summary = `Total time ${totalTime}, in hours and minutes. Rates are per hour.`;
  if (roundingMinutes > 0) {
    return `${summary} Each entry is rounded up to a multiple of ${roundingMinutes} minutes.`;
  }
  const hasSeconds = lines.some(line => line.durationMs % MINUTE_MS !== 0);
  return hasSeconds ? `${summary} Time is charged to the second.` : summary;
}

/** Renders from the invoice alone, so later changes to entries, rates or clients have no effect. */
export function buildInvoiceDocument(
  invoice: Invoice,
  paperFormat: PaperFormat,
): PrintableDocument {
  const title = `Invoice ${invoice.number}`;
  const blocks = markup`
    ${renderHeading(invoice)}
    ${renderLineTable(invoice)}
    <p class="muted">${describeChargedTime(invoice)}</p>
    ${
      invoice.paymentTerms !== '' &&
      markup`<section>
        <h2>Payment terms</h2>
        <p class="user-text multiline">${invoice.paymentTerms}</p>
      </section>`
    }`;
  return buildDocument({ title, fileName: title, blocks }, paperFormat);
}
