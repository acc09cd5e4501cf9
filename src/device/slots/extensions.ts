import type { ExtensionsDevices } from '../../types/slots/extensions';
import { backgroundTasks } from '../backgroundTasks';
import { extensions } from '../extensions';

export const extensionsDevices: ExtensionsDevices = { backgroundTasks, extensions };
