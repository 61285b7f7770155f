import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves to a SqlResult as JSON. */
  executeStatements(
    requestId: number,
    databaseName: string | null,
    statementsJson: string,
    timeoutMs: number,
  ): Promise<string>;
  cancelStatements(requestId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenUserDatabases');
