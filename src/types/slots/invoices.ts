import type { PdfSharer } from '../pdf';
import type { Interval } from '../time';

export interface InvoicesDevices {
  pdfSharer: PdfSharer;
}

export type InvoicesRoutes = {
  Invoices: undefined;
  InvoiceBuilder: undefined;
  Invoice: { invoiceId: string };
  SenderProfile: undefined;
  Timesheet: { range?: Interval; activityIds?: string[] };
};
