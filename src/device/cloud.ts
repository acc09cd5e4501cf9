import * as v from 'valibot';
import { CloudError } from '../rules/sync/failures';
import { CLOUD_ERROR_CODES, type CloudSaveResult, type CloudTransport } from '../types/cloud';
import NativeCloudSync from './specs/NativeCloudSync';

const nativeErrorSchema = v.object({
  userInfo: v.object({ code: v.picklist(CLOUD_ERROR_CODES), retryAfterMs: v.number() }),
});

function throwCloudError(nativeError: unknown): never {
  throw v.is(nativeErrorSchema, nativeError)
    ? new CloudError(nativeError.userInfo.code, nativeError.userInfo.retryAfterMs)
    : new CloudError('unavailable');
}

export const cloud: CloudTransport = {
  getAccountId: () => NativeCloudSync.getAccountId().catch(throwCloudError),
  createZone: () => NativeCloudSync.createZone().catch(throwCloudError),
  deleteZone: () => NativeCloudSync.deleteZone().catch(throwCloudError),
  fetchChanges: (token, limit) => NativeCloudSync.fetchChanges(token, limit).catch(throwCloudError),
  saveRecords: uploads =>
    NativeCloudSync.saveRecords(uploads).catch(throwCloudError) as Promise<CloudSaveResult[]>,
};
