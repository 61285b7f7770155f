import { UserError } from '../i18n/user-error';
import { LIMITS } from '../macro/limits';
import { getMacroNameKey, type Macro, type StepGraph, type Trigger } from '../macro/macro';
import { buildStepTree } from '../macro/step-tree';
import type { Database, SqlStatement } from '../platform/core';
import { ChangeNotifier } from './change-notifier';
import { DocumentCollection } from './document-collection';
import { buildSaveTriggersStatement, type TriggerRepository } from './trigger-repository';

export interface MacroSummary extends Omit<Macro, 'graph'> {
  stepCount: number;
  lastRunAt: string | null;
  lastFailedStepNumber: number | null;
}

type MacroRow = Omit<MacroSummary, 'enabled'> & { enabled: number };

const SELECT_MACROS = `SELECT id, name, enabled, icon, color, step_count AS stepCount,
  created_at AS createdAt, updated_at AS updatedAt, last_run_status AS lastRunStatus,
  last_run_at AS lastRunAt, last_failed_step_number AS lastFailedStepNumber FROM macros`;

// An update leaves `enabled` and the last run alone: they change while an editor holds a copy.
const UPSERT_MACRO = `INSERT INTO macros (id, name, name_key, enabled, icon, color, step_count, created_at, updated_at)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET name = excluded.name, name_key = excluded.name_key, icon = excluded.icon,
    color = excluded.color, step_count = excluded.step_count, updated_at = excluded.updated_at`;

export class MacroRepository extends ChangeNotifier {
  private readonly graphs: DocumentCollection<StepGraph>;

  constructor(
    private readonly database: Database,
    private readonly triggers: TriggerRepository,
  ) {
    super();
    this.graphs = new DocumentCollection(database, 'graphs');
  }

  /** Sorted by name. */
  listSummaries(): Promise<MacroSummary[]> {
    return this.querySummaries('ORDER BY name_key', []);
  }

  /** macroReference is an id or a name. */
  async findSummary(macroReference: string): Promise<MacroSummary | null> {
    const [summary] = await this.querySummaries('WHERE id = ? OR name_key = ?', [
      macroReference,
      getMacroNameKey(macroReference),
    ]);
    return summary ?? null;
  }

  /** macroReference is an id or a name. */
  async findMacro(macroReference: string): Promise<Macro | null> {
    const summary = await this.findSummary(macroReference);
    const graph = summary && (await this.graphs.findDocument(summary.id));
    return graph && attachGraph(summary, graph);
  }

  async listMacros(): Promise<Macro[]> {
    const [summaries, graphs] = await Promise.all([
      this.listSummaries(),
      this.graphs.listDocuments(),
    ]);
    return summaries.flatMap((summary) => {
      const graph = graphs.get(summary.id);
      return graph ? [attachGraph(summary, graph)] : [];
    });
  }

  /** Rejects with a UserError when name is empty, too long or used by another macro. */
  async validateName(name: string, macroId: string): Promise<void> {
    const length = [...name.trim()].length;
    if (length === 0 || length > LIMITS.macroNameLength) {
      throw new UserError('error.macroNameLength', { limit: LIMITS.macroNameLength });
    }
    const clashes = await this.querySummaries('WHERE name_key = ? AND id <> ?', [
      getMacroNameKey(name),
      macroId,
    ]);
    if (clashes.length > 0) {
      throw new UserError('error.macroNameTaken', { name: name.trim() });
    }
  }

  /** Saves everything in one transaction, or nothing. Triggers that are not passed are kept. */
  async saveMacros(
    macros: Macro[],
    triggers: Trigger[] = [],
    otherStatements: SqlStatement[] = [],
  ): Promise<void> {
    for (const macro of macros) {
      buildStepTree(macro.graph);
      await this.validateName(macro.name, macro.id);
    }
    const parameterRows = macros.map(
      ({ id, name, enabled, icon, color, graph, createdAt, updatedAt }) => [
        id,
        name.trim(),
        getMacroNameKey(name),
        Number(enabled),
        icon,
        color,
        graph.steps.length,
        createdAt,
        updatedAt,
      ],
    );
    await this.database.executeTransaction([
      { sql: UPSERT_MACRO, parameterRows },
      ...macros.flatMap(({ id, graph }) =>
        this.graphs.buildSaveStatements(id, graph, { macroId: id }),
      ),
      buildSaveTriggersStatement(triggers),
      ...otherStatements,
    ]);
    this.notifyListeners();
    if (triggers.length > 0) {
      this.triggers.notifyListeners();
    }
  }

  async setEnabled(macroId: string, isEnabled: boolean): Promise<void> {
    await this.database.executeTransaction([
      {
        sql: 'UPDATE macros SET enabled = ? WHERE id = ?',
        parameterRows: [[Number(isEnabled), macroId]],
      },
    ]);
    this.notifyListeners();
  }

  /** Also deletes the macro's triggers, logs and documents. Stop its runs first. */
  async deleteMacro(macroId: string): Promise<void> {
    await this.database.executeTransaction([
      { sql: 'DELETE FROM macros WHERE id = ?', parameterRows: [[macroId]] },
    ]);
    this.notifyListeners();
    this.triggers.notifyListeners();
  }

  private async querySummaries(clause: string, parameters: string[]): Promise<MacroSummary[]> {
    const rows = await this.database.queryRows<MacroRow>(`${SELECT_MACROS} ${clause}`, parameters);
    return rows.map((row) => ({ ...row, enabled: row.enabled === 1 }));
  }
}

function attachGraph(
  { stepCount, lastRunAt, lastFailedStepNumber, ...fields }: MacroSummary,
  graph: StepGraph,
): Macro {
  return { ...fields, graph };
}
