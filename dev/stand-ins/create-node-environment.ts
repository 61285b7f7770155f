import initSqlJs, { type SqlJsStatic } from 'sql.js';
import { systemClock } from './core/clocks';
import { createSqlJsDatabase } from './core/sql-js-database';
import { createHostStandIns, type HostOptions } from './create-host-stand-ins';
import {
  createDeviceConditions,
  createMemoryStorage,
  type StandInEnvironment,
} from './environment';

let sqlJs: Promise<SqlJsStatic> | undefined;

/** A fresh install in Node, with its database in memory. */
export async function createNodeEnvironment(
  hostOptions: HostOptions,
  overrides: Partial<StandInEnvironment> = {},
): Promise<StandInEnvironment> {
  const { Database } = await (sqlJs ??= initSqlJs());
  return {
    clock: systemClock,
    database: overrides.database ?? createSqlJsDatabase(new Database()),
    storage: createMemoryStorage(),
    host: createHostStandIns(hostOptions),
    conditions: createDeviceConditions(),
    ...overrides,
  };
}
