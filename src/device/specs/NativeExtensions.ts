import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  beginBackgroundTask(name: string): void;
  endBackgroundTask(name: string): void;
  refreshExtensions(): Promise<void>;
  readonly onExternalWrite: CodegenTypes.EventEmitter<void>;
  /** Emitted once `Date` follows the new zone. */
  readonly onTimeZoneChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeExtensions');
