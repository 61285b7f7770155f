import type { GlobalVariableRepository } from '../engine/variables/global-variables';
import { getValueType } from '../macro/values/conversion';
import { createTable, getDeclaredColumnNames, type Table } from '../macro/values/table';
import type { Value, ValueType } from '../macro/values/value';
import type { Clock, Database } from '../platform/core';
import { DocumentCollection } from './document-collection';

/** A global variable as the database and backups hold it. */
export interface GlobalVariableRecord {
  type: ValueType;
  value: Value;
  /** The column order of a table. */
  columnNames?: string[];
  updatedAt: string;
}

export function createGlobalRecord(value: Value, updatedAt: string): GlobalVariableRecord {
  return {
    type: getValueType(value),
    value,
    columnNames: Array.isArray(value) ? getDeclaredColumnNames(value) : undefined,
    updatedAt,
  };
}

export function readGlobalRecord({
  value,
  columnNames,
}: Pick<GlobalVariableRecord, 'value' | 'columnNames'>): Value {
  return columnNames && Array.isArray(value) ? createTable(columnNames, value as Table) : value;
}

export function createGlobalVariableRepository(
  database: Database,
  clock: Clock,
): GlobalVariableRepository {
  const records = new DocumentCollection<GlobalVariableRecord>(database, 'globals');
  return {
    async loadGlobals() {
      return new Map(
        [...(await records.listDocuments())].map(([name, record]) => [
          name,
          readGlobalRecord(record),
        ]),
      );
    },
    saveGlobals(changes) {
      const updatedAt = new Date(clock.getEpochMs()).toISOString();
      const statements = [...changes].flatMap(([name, value]) =>
        value === undefined
          ? [records.buildDeleteStatement(name)]
          : records.buildSaveStatements(name, createGlobalRecord(value, updatedAt)),
      );
      return database.executeTransaction(statements);
    },
  };
}
