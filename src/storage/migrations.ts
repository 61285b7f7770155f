import { UserError } from '../i18n/user-error';
import type { Database } from '../platform/core';

/**
 * Migration n upgrades schema version n to n + 1. Never edit a released one: append another.
 * Android 11 has SQLite 3.28, which lacks RETURNING, DROP COLUMN, JSON1 and FTS.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE macros (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      name_key TEXT NOT NULL UNIQUE,
      enabled INTEGER NOT NULL,
      icon TEXT NOT NULL,
      color TEXT NOT NULL,
      step_count INTEGER NOT NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      last_run_status TEXT NOT NULL DEFAULT 'none',
      last_run_at TEXT,
      last_failed_step_number INTEGER
    )`,
    `CREATE TABLE triggers (
      id TEXT PRIMARY KEY,
      macro_id TEXT NOT NULL REFERENCES macros (id) ON DELETE CASCADE,
      type TEXT NOT NULL,
      config TEXT NOT NULL,
      enabled INTEGER NOT NULL,
      last_fired_at TEXT
    )`,
    'CREATE INDEX triggers_by_macro ON triggers (macro_id)',
    `CREATE TABLE runs (
      sequence INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      macro_id TEXT NOT NULL REFERENCES macros (id) ON DELETE CASCADE,
      trigger_id TEXT,
      cause TEXT NOT NULL,
      cause_detail TEXT NOT NULL,
      mode TEXT NOT NULL,
      status TEXT NOT NULL,
      refusal TEXT,
      message TEXT NOT NULL,
      failure TEXT,
      started_at TEXT NOT NULL,
      ended_at TEXT,
      backend TEXT NOT NULL,
      omitted_count INTEGER NOT NULL
    )`,
    'CREATE INDEX runs_by_macro ON runs (macro_id, sequence)',
    'CREATE INDEX runs_by_status ON runs (status, sequence)',
    'CREATE INDEX runs_by_start ON runs (started_at)',
    `CREATE TABLE run_steps (
      run_id TEXT NOT NULL REFERENCES runs (id) ON DELETE CASCADE,
      step_id TEXT NOT NULL,
      summary TEXT NOT NULL,
      PRIMARY KEY (run_id, step_id)
    ) WITHOUT ROWID`,
    `CREATE TABLE run_step_logs (
      run_id TEXT NOT NULL REFERENCES runs (id) ON DELETE CASCADE,
      entry_index INTEGER NOT NULL,
      step_id TEXT NOT NULL,
      depth INTEGER NOT NULL,
      iteration_index INTEGER NOT NULL,
      started_at_ms INTEGER NOT NULL,
      duration_ms INTEGER NOT NULL,
      result TEXT NOT NULL,
      message TEXT NOT NULL,
      changes TEXT NOT NULL,
      PRIMARY KEY (run_id, entry_index)
    ) WITHOUT ROWID`,
    `CREATE TABLE documents (
      collection TEXT NOT NULL,
      key TEXT NOT NULL,
      chunk_index INTEGER NOT NULL,
      content TEXT NOT NULL,
      macro_id TEXT REFERENCES macros (id) ON DELETE CASCADE,
      run_id TEXT REFERENCES runs (id) ON DELETE CASCADE,
      PRIMARY KEY (collection, key, chunk_index)
    )`,
    'CREATE INDEX documents_by_macro ON documents (macro_id)',
    'CREATE INDEX documents_by_run ON documents (run_id)',
  ],
];

/** Applies each missing migration in a transaction of its own, together with its version number. */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const [row] = await database.queryRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new UserError('error.newerDatabase');
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    const statements = [...migrations[version]!, `PRAGMA user_version = ${version + 1}`];
    await database.executeTransaction(statements.map((sql) => ({ sql })));
  }
}
