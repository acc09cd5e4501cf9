import type { ExtensionsDevices } from '../../types/slots/extensions';

export const extensionsDevices: ExtensionsDevices = {
  backgroundTasks: { runTask: <Result>(task: () => Promise<Result>) => task() },
};
