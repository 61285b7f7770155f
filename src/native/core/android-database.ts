import type { Database, SqlValue } from '../../platform/core';
import NativeDatabase from '../specs/NativeDatabase';

// One JSON string crosses the boundary much faster than nested arrays do.
export const androidDatabase: Database = {
  async queryRows<Row>(sql: string, parameters: SqlValue[] = []) {
    return JSON.parse(await NativeDatabase.queryRows(sql, JSON.stringify(parameters))) as Row[];
  },
  executeTransaction: (statements) => NativeDatabase.executeTransaction(JSON.stringify(statements)),
};

/** Sets a corrupt database aside for recovery, so that the app can start with an empty one. */
export function archiveDatabase(): Promise<void> {
  return NativeDatabase.archiveDatabase();
}
