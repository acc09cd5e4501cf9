export const DATABASE_FILE_NAME = 'daystripe.sqlite';
/** Owns the entries kept from deleted activities. It has no row, so it is equal on every phone. */
export const DELETED_ACTIVITY_ID = 'deleted-activity';
