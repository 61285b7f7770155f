import type { RunStore } from '../engine/engine-dependencies';
import type { LogBatch } from '../engine/run-log-writer';
import type { Run, RunLog, RunStatus, VariableChange } from '../macro/run';
import type { ValueObject } from '../macro/values/value';
import { truncateText } from '../macro/values/value-preview';
import type { Database, SqlStatement, SqlValue } from '../platform/core';
import { ChangeNotifier } from './change-notifier';
import { DocumentCollection } from './document-collection';
import { buildLogStatements, queryLogEntries } from './run-log-table';

const MAX_MESSAGE_LENGTH = 8_000;

export interface RunSummary extends Omit<Run, 'triggerData' | 'inputs'> {
  /** Grows with each new run. It is the paging cursor. */
  sequence: number;
  macroName: string;
  omittedCount: number;
}

export interface RunFilter {
  macroId?: string;
  status?: RunStatus;
  beforeSequence?: number;
  limit: number;
}

type RunRow = Omit<RunSummary, 'failure'> & { failure: string | null };

const SELECT_RUNS = `SELECT sequence, runs.id, macro_id AS macroId, macros.name AS macroName, trigger_id AS triggerId,
  cause, cause_detail AS causeDetail, mode, status, refusal, message, failure, started_at AS startedAt,
  ended_at AS endedAt, backend, omitted_count AS omittedCount
  FROM runs CROSS JOIN macros ON macros.id = runs.macro_id`;

const UPSERT_RUN = `INSERT INTO runs (id, macro_id, trigger_id, cause, cause_detail, mode, status, refusal, message,
    failure, started_at, ended_at, backend, omitted_count) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET status = excluded.status, message = excluded.message, failure = excluded.failure,
    started_at = excluded.started_at, ended_at = excluded.ended_at, backend = excluded.backend,
    omitted_count = excluded.omitted_count`;

const IS_UNFINISHED = "status IN ('queued', 'running', 'paused')";

function buildLastRunStatement(run: Run): SqlStatement {
  const isLastRun = run.endedAt !== null && run.mode !== 'dry' && run.refusal === null;
  return {
    sql: 'UPDATE macros SET last_run_status = ?, last_run_at = ?, last_failed_step_number = ? WHERE id = ?',
    parameterRows: isLastRun
      ? [[run.status, run.endedAt, run.failure?.step.stepNumber ?? null, run.macroId]]
      : [],
  };
}

/** Notifies its listeners when a run is added, changes its status or is deleted. */
export class RunRepository extends ChangeNotifier implements RunStore {
  private readonly triggerData: DocumentCollection<ValueObject>;
  private readonly inputs: DocumentCollection<ValueObject>;
  private readonly checkpoints: DocumentCollection<VariableChange[]>;
  private readonly activeStatuses = new Map<string, RunStatus>();

  constructor(private readonly database: Database) {
    super();
    this.triggerData = new DocumentCollection(database, 'runTriggerData');
    this.inputs = new DocumentCollection(database, 'runInputs');
    this.checkpoints = new DocumentCollection(database, 'runCheckpoints');
  }

  async saveRun(run: Run, batch: LogBatch): Promise<void> {
    const storedStatus = this.activeStatuses.get(run.id);
    const owner = { runId: run.id };
    const runRow = [
      run.id,
      run.macroId,
      run.triggerId,
      run.cause,
      truncateText(run.causeDetail, MAX_MESSAGE_LENGTH),
      run.mode,
      run.status,
      run.refusal,
      truncateText(run.message, MAX_MESSAGE_LENGTH),
      run.failure && JSON.stringify(run.failure),
      run.startedAt,
      run.endedAt,
      run.backend,
      batch.omittedCount,
    ];
    const buildFirstSaveStatements = (
      collection: DocumentCollection<ValueObject>,
      fields: ValueObject,
    ): SqlStatement[] =>
      storedStatus === undefined && Object.keys(fields).length > 0
        ? collection.buildSaveStatements(run.id, fields, owner)
        : [];
    const statements = [
      { sql: UPSERT_RUN, parameterRows: [runRow] },
      buildLastRunStatement(run),
      ...buildLogStatements(run.id, batch),
      ...buildFirstSaveStatements(this.triggerData, run.triggerData),
      ...buildFirstSaveStatements(this.inputs, run.inputs),
      ...(batch.omittedCount > 0
        ? this.checkpoints.buildSaveStatements(run.id, batch.checkpoint, owner)
        : []),
    ];
    await this.database.executeTransaction(
      statements.filter(({ parameterRows }) => parameterRows?.length !== 0),
    );
    if (run.endedAt === null) {
      this.activeStatuses.set(run.id, run.status);
    } else {
      this.activeStatuses.delete(run.id);
    }
    if (run.status !== storedStatus) {
      this.notifyListeners();
    }
  }

  /** Newest first. */
  listRuns({ macroId, status, beforeSequence, limit }: RunFilter): Promise<RunSummary[]> {
    const filters = Object.entries({
      'macro_id = ?': macroId,
      'status = ?': status,
      'sequence < ?': beforeSequence,
    }).filter((filter): filter is [string, string | number] => filter[1] !== undefined);
    const where =
      filters.length === 0 ? '' : `WHERE ${filters.map(([condition]) => condition).join(' AND ')}`;
    return this.queryRuns(`${where} ORDER BY sequence DESC LIMIT ?`, [
      ...filters.map(([, value]) => value),
      limit,
    ]);
  }

  async findRun(runId: string): Promise<(RunSummary & Run) | null> {
    const [[run], triggerData, inputs] = await Promise.all([
      this.queryRuns('WHERE runs.id = ?', [runId]),
      this.triggerData.findDocument(runId),
      this.inputs.findDocument(runId),
    ]);
    return run ? { ...run, triggerData: triggerData ?? {}, inputs: inputs ?? {} } : null;
  }

  /** Finds the latest run that executed for real and has ended. */
  async findLastRun(macroId: string): Promise<RunSummary | null> {
    const [run] = await this.queryRuns(
      "WHERE macro_id = ? AND ended_at IS NOT NULL AND mode <> 'dry' AND refusal IS NULL ORDER BY sequence DESC LIMIT 1",
      [macroId],
    );
    return run ?? null;
  }

  async loadLog(runId: string): Promise<RunLog> {
    const [[run], entries, checkpoint] = await Promise.all([
      this.queryRuns('WHERE runs.id = ?', [runId]),
      queryLogEntries(this.database, runId),
      this.checkpoints.findDocument(runId),
    ]);
    return { entries, omittedCount: run?.omittedCount ?? 0, checkpoint: checkpoint ?? [] };
  }

  /** At startup: fails the runs that the previous process left unfinished. They are not repeated. */
  failUnfinishedRuns(message: string, endedAt: string): Promise<void> {
    return this.database.executeTransaction([
      {
        sql: `UPDATE macros SET last_run_status = 'failed', last_run_at = ?, last_failed_step_number = NULL
          WHERE id IN (SELECT macro_id FROM runs WHERE ${IS_UNFINISHED} AND mode <> 'dry')`,
        parameterRows: [[endedAt]],
      },
      {
        sql: `UPDATE run_step_logs SET result = 'fail' WHERE result = 'running' AND run_id IN (SELECT id FROM runs WHERE ${IS_UNFINISHED})`,
      },
      {
        sql: `UPDATE runs SET status = 'failed', message = ?, ended_at = ? WHERE ${IS_UNFINISHED}`,
        parameterRows: [[message, endedAt]],
      },
    ]);
  }

  /** Deletes the ended runs that started before the ISO time. */
  async deleteRunsBefore(startedBefore: string): Promise<void> {
    await this.database.executeTransaction([
      {
        sql: 'DELETE FROM runs WHERE started_at < ? AND ended_at IS NOT NULL',
        parameterRows: [[startedBefore]],
      },
    ]);
    this.notifyListeners();
  }

  private async queryRuns(clause: string, parameters: SqlValue[]): Promise<RunSummary[]> {
    const rows = await this.database.queryRows<RunRow>(`${SELECT_RUNS} ${clause}`, parameters);
    return rows.map((row) => ({
      ...row,
      failure: row.failure === null ? null : JSON.parse(row.failure),
    }));
  }
}
