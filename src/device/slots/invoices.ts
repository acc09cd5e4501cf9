import type { InvoicesDevices } from '../../types/slots/invoices';

export const invoicesDevices: InvoicesDevices = {};
