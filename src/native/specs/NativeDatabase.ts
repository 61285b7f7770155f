import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/**
 * Calls execute in FIFO order. Each `sql` holds one statement: Android ignores any further ones.
 * Rejects with DATABASE_CORRUPT or DISK_FULL; a corrupt file stays where it is.
 */
export interface Spec extends TurboModule {
  /** Resolves with the JSON of a list of row objects. */
  queryRows(sql: string, parametersJson: string): Promise<string>;
  executeTransaction(statementsJson: string): Promise<void>;
  /** Moves the database to a recovery directory. The next call opens an empty database. */
  archiveDatabase(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenDatabase');
