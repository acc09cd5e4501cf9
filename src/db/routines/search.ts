export const SEARCH_ROUTINES: string[] = [];
