export const MAX_INVOICE_ENTRIES = 5000;
/** An invoice syncs as one CloudKit record, which holds at most 1 MB. */
export const MAX_INVOICE_BYTES = 900_000;
export const MAX_INVOICE_NUMBER_LENGTH = 30;
export const MAX_PARTY_NAME_LENGTH = 100;
export const MAX_ADDRESS_LENGTH = 400;
export const MAX_PAYMENT_TERMS_LENGTH = 1000;
export const MAX_TAX_LABEL_LENGTH = 30;
export const MAX_TIMESHEET_ENTRIES = 10_000;
export const MAX_TIMESHEET_DAYS = 731;

/** In points. */
export const PAGE_SIZES = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
} as const;

export type PaperFormat = keyof typeof PAGE_SIZES;
