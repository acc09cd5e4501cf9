import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

// Codegen does not resolve imported types, so that of src/types/devices.ts is repeated here.
type LocalePreferences = { locale: string; languages: string[]; uses24HourClock: boolean };

export interface Spec extends TurboModule {
  getLocalePreferences(): LocalePreferences;
  beginBackgroundTask(name: string): void;
  endBackgroundTask(name: string): void;
  refreshExtensions(): Promise<void>;
  readonly onExternalWrite: CodegenTypes.EventEmitter<void>;
  /** Emitted once `Date` follows the new zone. */
  readonly onTimeZoneChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeExtensions');
