import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

// Codegen does not resolve imported types, so those of src/types/places.ts are repeated here.
type Region = { id: string; lat: number; lng: number; radiusM: number };
type MonitoringStatus = {
  permission: 'undetermined' | 'denied' | 'whenInUse' | 'always';
  isPrecise: boolean;
  isAvailable: boolean;
  failedPlaceIds: string[];
};

export interface Spec extends TurboModule {
  getStatus(): Promise<MonitoringStatus>;
  requestPermission(): void;
  start(places: Region[]): void;
  stop(): void;
  /** The value of `onEnter` and `onExit` is the place's id. */
  readonly onEnter: CodegenTypes.EventEmitter<string>;
  readonly onExit: CodegenTypes.EventEmitter<string>;
  readonly onStatusChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeRegionMonitor');
