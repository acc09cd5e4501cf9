import { createCloudStandIns } from '../standIns/cloud';

export function createSyncStandIns(_clock: { getTime(): number }) {
  return createCloudStandIns();
}
