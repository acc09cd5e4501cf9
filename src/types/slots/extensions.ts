import type { BackgroundTasks, Extensions } from '../extensions';

export interface ExtensionsDevices {
  backgroundTasks: BackgroundTasks;
  extensions: Extensions;
}

export type ExtensionsRoutes = { Widget: undefined };
