export const TOTALS_ROUTINES: string[] = [];
