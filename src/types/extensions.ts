export interface BackgroundTasks {
  /** Keeps iOS from suspending the app until `task` settles. Calls `task` synchronously. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result>;
}

/** `externalWrite` is a commit by Swift's connection: the widget, Siri or a region event. */
export type ExtensionsEvent = 'externalWrite' | 'timeZoneChange';

/** The widget, the Live Activity and Siri. */
export interface Extensions {
  /** Makes them show what the database holds. Does nothing where they already do. */
  refresh(): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: ExtensionsEvent) => void): () => void;
}
