import type { SyncDevices } from '../../types/slots/sync';

export const syncDevices: SyncDevices = {};
