import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Requests and results are the JSON of their types in src/platform/media.ts. */
export interface Spec extends TurboModule {
  listSessions(): Promise<string>;
  controlSession(packageName: string, command: string, positionMs: number): Promise<void>;
  sendMediaKey(command: string): Promise<void>;
  isMusicActive(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenMediaSessions');
