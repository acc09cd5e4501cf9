export const INVOICES_ROUTINES: string[] = [];
