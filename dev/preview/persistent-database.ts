import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { Database } from '../../src/platform/core';
import { createSqlJsDatabase } from '../stand-ins/core/sql-js-database';

const STORE_NAME = 'databases';

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Opens the SQLite file of profileId, and copies it to IndexedDB after each commit. */
export async function openPersistentDatabase(profileId: string): Promise<Database> {
  const openRequest = indexedDB.open('tapwren-preview');
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const [connection, sqlJs] = await Promise.all([
    waitForRequest(openRequest),
    initSqlJs({ locateFile: () => wasmUrl }),
  ]);
  const openStore = () => connection.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);

  let isWriteQueued = false;
  let lastWrite: Promise<unknown> = Promise.resolve();
  // Commits made during one write share the next.
  function queueWrite(): void {
    if (!isWriteQueued) {
      isWriteQueued = true;
      lastWrite = lastWrite.then(writeFile).catch(reportError);
    }
  }
  function writeFile(): Promise<unknown> {
    isWriteQueued = false;
    const store = openStore();
    const request = store.put(database.exportBytes(), profileId);
    store.transaction.commit();
    return waitForRequest(request);
  }

  const storedBytes: Uint8Array | undefined = await waitForRequest(openStore().get(profileId));
  const database = createSqlJsDatabase(new sqlJs.Database(storedBytes), queueWrite);
  return database;
}
