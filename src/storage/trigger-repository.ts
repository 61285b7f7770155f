import type { Trigger } from '../macro/macro';
import type { Database, SqlStatement } from '../platform/core';
import { ChangeNotifier } from './change-notifier';

type TriggerRow = Omit<Trigger, 'config' | 'enabled'> & { config: string; enabled: number };

export function buildSaveTriggersStatement(triggers: Trigger[]): SqlStatement {
  return {
    sql: `INSERT INTO triggers (id, macro_id, type, config, enabled, last_fired_at) VALUES (?, ?, ?, ?, ?, ?)
      ON CONFLICT (id) DO UPDATE SET type = excluded.type, config = excluded.config, enabled = excluded.enabled`,
    parameterRows: triggers.map(({ id, macroId, type, config, enabled, lastFiredAt }) => [
      id,
      macroId,
      type,
      JSON.stringify(config),
      Number(enabled),
      lastFiredAt,
    ]),
  };
}

export class TriggerRepository extends ChangeNotifier {
  constructor(private readonly database: Database) {
    super();
  }

  /** Lists the triggers of one macro or of all, in the order they were added. */
  async listTriggers(macroId?: string): Promise<Trigger[]> {
    const rows = await this.database.queryRows<TriggerRow>(
      `SELECT id, macro_id AS macroId, type, config, enabled, last_fired_at AS lastFiredAt
      FROM triggers ${macroId === undefined ? '' : 'WHERE macro_id = ?'} ORDER BY rowid`,
      macroId === undefined ? [] : [macroId],
    );
    return rows.map((row) => ({
      ...row,
      config: JSON.parse(row.config),
      enabled: row.enabled === 1,
    }));
  }

  async saveTrigger(trigger: Trigger): Promise<void> {
    await this.database.executeTransaction([buildSaveTriggersStatement([trigger])]);
    this.notifyListeners();
  }

  async deleteTrigger(triggerId: string): Promise<void> {
    await this.database.executeTransaction([
      { sql: 'DELETE FROM triggers WHERE id = ?', parameterRows: [[triggerId]] },
    ]);
    this.notifyListeners();
  }

  /** Notifies no listener, because the trigger's configuration is unchanged. */
  recordFiring(triggerId: string, firedAt: string): Promise<void> {
    return this.database.executeTransaction([
      {
        sql: 'UPDATE triggers SET last_fired_at = ? WHERE id = ?',
        parameterRows: [[firedAt, triggerId]],
      },
    ]);
  }
}
