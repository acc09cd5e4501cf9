export interface BackgroundTasks {
  /** Keeps iOS from suspending the app until `task` settles. Calls `task` synchronously. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result>;
}

export interface ExtensionsDevices {
  backgroundTasks: BackgroundTasks;
}

export type ExtensionsRoutes = {};
