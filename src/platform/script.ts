export type ScriptLanguage = 'javascript' | 'python';

export interface ScriptRequest {
  language: ScriptLanguage;
  source: string;
  /** A JSON object of the variables by name. */
  variablesJson: string;
  timeoutMs: number;
}

export interface ScriptOutcome {
  status: 'finished' | 'timeout' | 'outOfMemory' | 'tooLarge' | 'crashed';
  /** What the script printed, however it ended. At most 64,000 characters. */
  output: string;
  /** A ScriptResponse, when the status is `finished`. */
  responseJson?: string;
}

/** Written by javascript-runner.js and tapwren_runner.py. */
export type ScriptResponse<Value> =
  | { result: Value; changedVariables: Record<string, Value>; deletedNames: string[] }
  | { error: { message: string; line?: number | null } };

export interface ScriptEngine {
  /** Runs outside the app's process, which a timeout or signal kills. Rejects with CANCELLED. */
  runScript(request: ScriptRequest, signal: AbortSignal): Promise<ScriptOutcome>;
}

export type SqlCell = string | number | null;

export interface BoundStatement {
  /** Exactly one statement. */
  sql: string;
  parameters: SqlCell[];
}

/** An integer that a number cannot hold exactly is text, and a blob is Base64 text. */
export interface SqlResult {
  columnNames: string[];
  rows: SqlCell[][];
}

export interface SqlRequest {
  /** A name of letters, digits, spaces, `_` and `-`. null selects an empty database in memory. */
  databaseName: string | null;
  statements: BoundStatement[];
  timeoutMs: number;
}

export interface UserDatabases {
  /**
   * Runs the statements in one transaction on a new connection, and creates a missing database.
   * Returns the last statement's rows. Rejects with SQL_FAILED, SQL_TIMEOUT, SQL_RESULT_TOO_LARGE or
   * CANCELLED.
   */
  executeStatements(request: SqlRequest, signal: AbortSignal): Promise<SqlResult>;
}

export interface ScriptPlatform {
  scriptEngine: ScriptEngine;
  userDatabases: UserDatabases;
}
