import type { Database as SqlJsDatabase, Statement } from 'sql.js';
import type { Database, SqlValue } from '../../../src/platform/core';

/** sql.js accepts these; the SQLite 3.28 of Android 11 does not. */
const UNSUPPORTED_SQL =
  /\b(RETURNING|DROP COLUMN|json_\w+\s*\(|fts\d|IIF\s*\(|NULLS (FIRST|LAST)|(RIGHT|FULL) (OUTER )?JOIN)|->>?/i;
const MAX_ROW_LENGTH = 1024 * 1024;

export interface SqlJsStandIn extends Database {
  exportBytes(): Uint8Array;
}

/** handleCommit is called after each transaction, so that the preview can persist the file. */
export function createSqlJsDatabase(
  connection: SqlJsDatabase,
  handleCommit?: () => void,
): SqlJsStandIn {
  const enableForeignKeys = (): unknown => connection.run('PRAGMA foreign_keys = ON');

  function withStatement<Result>(sql: string, execute: (statement: Statement) => Result): Result {
    if (UNSUPPORTED_SQL.test(sql)) {
      throw new Error(`SQLite 3.28 does not support this statement: ${sql}`);
    }
    const statement = connection.prepare(sql);
    try {
      return execute(statement);
    } finally {
      statement.free();
    }
  }

  function assertRowLength(parameters: SqlValue[]): void {
    if (parameters.some((value) => typeof value === 'string' && value.length > MAX_ROW_LENGTH)) {
      throw new Error(
        `A bound value exceeds the cursor row limit of ${MAX_ROW_LENGTH} characters.`,
      );
    }
  }

  enableForeignKeys();
  return {
    queryRows: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      withStatement(sql, (statement) => {
        const rows: Row[] = [];
        statement.bind(parameters);
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      }),
    async executeTransaction(statements) {
      connection.run('BEGIN');
      try {
        for (const { sql, parameterRows = [[]] } of statements) {
          parameterRows.forEach(assertRowLength);
          withStatement(sql, (statement) =>
            parameterRows.forEach((parameters) => statement.run(parameters)),
          );
        }
        connection.run('COMMIT');
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
      handleCommit?.();
    },
    exportBytes() {
      const bytes = connection.export();
      // Exporting reopens the connection, which resets its pragmas.
      enableForeignKeys();
      return bytes;
    },
  };
}
