import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  getElapsedMs(): number;
  getEpochMs(): number;
  getTimeZone(): string;
  /** Resolves after durationMs, device sleep included. Rejects with CANCELLED. */
  sleep(requestId: number, durationMs: number): Promise<void>;
  cancelSleep(requestId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenClock');
