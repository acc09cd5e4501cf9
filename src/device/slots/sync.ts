import type { SyncDevices } from '../../types/slots/sync';
import { cloud } from '../cloud';
import { connectivity } from '../connectivity';

export const syncDevices: SyncDevices = { cloud, connectivity };
