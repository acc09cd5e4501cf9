import type { BackgroundTasks } from '../../src/types/extensions';

/** Outside iOS, nothing suspends the process. */
export const immediateBackgroundTasks: BackgroundTasks = { runTask: task => task() };
