import { immediateBackgroundTasks } from '../standIns/backgroundTasks';
import { createExtensionsStandIn } from '../standIns/extensions';

export function createExtensionsStandIns(_clock: { getTime(): number }) {
  return { backgroundTasks: immediateBackgroundTasks, extensions: createExtensionsStandIn() };
}
