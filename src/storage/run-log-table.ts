import type { LogBatch } from '../engine/run-log-writer';
import { LIMITS } from '../macro/limits';
import type { RunStepLog, StepSummary } from '../macro/run';
import type { Database, SqlStatement } from '../platform/core';

/** With previews of 1 KB, this many changes keep an entry's row under 1 MB. */
const MAX_CHANGE_COUNT = 100;

type EntryRow = Omit<RunStepLog, 'step' | 'changes'> & { stepId: string; changes: string };

export function buildLogStatements(
  runId: string,
  { entries, omittedCount }: LogBatch,
): SqlStatement[] {
  const summaries = [...new Set(entries.map((entry) => entry.step))];
  return [
    {
      sql: 'INSERT OR IGNORE INTO run_steps (run_id, step_id, summary) VALUES (?, ?, ?)',
      parameterRows: summaries.map((summary) => [runId, summary.stepId, JSON.stringify(summary)]),
    },
    {
      sql: 'DELETE FROM run_step_logs WHERE run_id = ? AND entry_index >= ? AND entry_index < ?',
      parameterRows:
        omittedCount === 0
          ? []
          : [[runId, LIMITS.firstLogEntryCount, LIMITS.firstLogEntryCount + omittedCount]],
    },
    {
      sql: `INSERT OR REPLACE INTO run_step_logs (run_id, entry_index, step_id, depth, iteration_index,
        started_at_ms, duration_ms, result, message, changes) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      parameterRows: entries.map((entry) => [
        runId,
        entry.entryIndex,
        entry.step.stepId,
        entry.depth,
        entry.iterationIndex,
        Math.round(entry.startedAtMs),
        entry.durationMs,
        entry.result,
        entry.message,
        JSON.stringify(entry.changes.slice(0, MAX_CHANGE_COUNT)),
      ]),
    },
  ];
}

export async function queryLogEntries(database: Database, runId: string): Promise<RunStepLog[]> {
  // The entries are read first: a step's summary is stored no later than its first entry.
  const entryRows = await database.queryRows<EntryRow>(
    `SELECT entry_index AS entryIndex, step_id AS stepId, depth, iteration_index AS iterationIndex,
      started_at_ms AS startedAtMs, duration_ms AS durationMs, result, message, changes
    FROM run_step_logs WHERE run_id = ? ORDER BY entry_index`,
    [runId],
  );
  const summaryRows = await database.queryRows<{ stepId: string; summary: string }>(
    'SELECT step_id AS stepId, summary FROM run_steps WHERE run_id = ?',
    [runId],
  );
  const summaries = new Map(
    summaryRows.map((row) => [row.stepId, JSON.parse(row.summary) as StepSummary]),
  );
  return entryRows.flatMap(({ stepId, changes, ...fields }) => {
    const step = summaries.get(stepId);
    return step ? [{ ...fields, step, changes: JSON.parse(changes) }] : [];
  });
}
