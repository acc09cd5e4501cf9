export const SYNC_ROUTINES: string[] = [];
