export type RepairRoutes = {
  Search: undefined;
  Review: undefined;
  RecentlyDeleted: undefined;
};
