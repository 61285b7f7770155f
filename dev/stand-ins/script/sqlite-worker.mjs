import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parentPort } from 'node:worker_threads';
import initSqlJs from 'sql.js';

/** The size of the phone's cursor window, and of each cell's header in it. */
const MAX_RESULT_BYTES = 32 * 1024 * 1024;
const CELL_BYTES = 12;

const { Database } = await initSqlJs();

function convertCell(cell) {
  if (typeof cell === 'bigint') {
    return Number.isSafeInteger(Number(cell)) ? Number(cell) : String(cell);
  }
  if (typeof cell === 'number') {
    return Number.isFinite(cell) ? cell : null;
  }
  return cell instanceof Uint8Array ? Buffer.from(cell).toString('base64') : cell;
}

function executeStatement(database, { sql, parameters }) {
  const statement = database.prepare(sql, parameters);
  const rows = [];
  let byteCount = 0;
  while (statement.step()) {
    const row = statement.get(null, { useBigInt: true }).map(convertCell);
    byteCount += row.reduce((sum, cell) => sum + CELL_BYTES + (cell?.length ?? 0), 0);
    if (byteCount > MAX_RESULT_BYTES) {
      const error = new Error(`The result exceeds ${MAX_RESULT_BYTES} bytes.`);
      throw Object.assign(error, { code: 'SQL_RESULT_TOO_LARGE' });
    }
    rows.push(row);
  }
  const columnNames = statement.getColumnNames();
  statement.free();
  return { columnNames, rows };
}

function executeStatements({ databasePath, statements }) {
  const isStored = databasePath && existsSync(databasePath);
  const database = new Database(isStored ? readFileSync(databasePath) : undefined);
  try {
    database.run('PRAGMA foreign_keys = ON; BEGIN');
    const result = statements.map((statement) => executeStatement(database, statement)).at(-1);
    database.run('COMMIT');
    if (databasePath) {
      mkdirSync(path.dirname(databasePath), { recursive: true });
      writeFileSync(`${databasePath}.new`, database.export());
      renameSync(`${databasePath}.new`, databasePath);
    }
    return result;
  } catch (error) {
    return { code: error.code ?? 'SQL_FAILED', message: error.message };
  } finally {
    database.close();
  }
}

parentPort.on('message', (job) => parentPort.postMessage({ result: executeStatements(job) }));
parentPort.postMessage('ready');
