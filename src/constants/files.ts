export const BYTE_ORDER_MARK = '\uFEFF';
/** Decimal, as the Files app shows sizes. */
export const MEGABYTE = 1_000_000;
export const MAX_CSV_BYTES = 100 * MEGABYTE;
/** In UTF-16 code units. Also keeps an imported entry below iCloud's record size limit. */
export const MAX_CSV_ROW_LENGTH = 100_000;
