import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

// Codegen reads only the types in this file. `src/types/cloud.ts` documents their fields.
export type NativeCloudRecord = { key: string; tag: string; payload: string };

export type NativeCloudUpload = { key: string; expectedTag: string | null; payload: string };

export type NativeCloudChanges = { records: NativeCloudRecord[]; token: string; hasMore: boolean };

/** A rejection carries `{ code, retryAfterMs }` in the error's `userInfo`. */
export interface Spec extends TurboModule {
  getAccountId(): Promise<string>;
  createZone(): Promise<void>;
  deleteZone(): Promise<void>;
  fetchChanges(token: string | null, limit: CodegenTypes.Int32): Promise<NativeCloudChanges>;
  /** Resolves to `CloudSaveResult` values, a union that codegen cannot express. */
  saveRecords(uploads: NativeCloudUpload[]): Promise<CodegenTypes.UnsafeObject[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeCloudSync');
