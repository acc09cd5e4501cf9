import type { InvoicesDevices } from '../../types/slots/invoices';
import { pdfSharer } from '../pdfSharer';

export const invoicesDevices: InvoicesDevices = { pdfSharer };
