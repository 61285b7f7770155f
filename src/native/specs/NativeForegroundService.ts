import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Starts or updates the service. Rejects with SERVICE_START_REFUSED. */
  startService(
    title: string,
    text: string,
    stopLabel: string | null,
    isWakeLockHeld: boolean,
  ): Promise<void>;
  stopService(): Promise<void>;
  /** Resolves as soon as the service is not running. */
  waitForStop(): Promise<void>;
  readonly onStopRequested: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenForegroundService');
