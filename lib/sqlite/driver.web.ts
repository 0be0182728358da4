import { wrap } from 'comlink';
import { createObservable, type Observable } from '@/lib/observable';
import { createSqlDatabase } from './sql-database';
import type { OpenedDatabase, SqliteDriver } from './types';
import type { SqliteWorkerApi } from './worker.web';

/** Built by `scripts/build-sqlite-worker.ts`, because Metro cannot bundle SQLite's module. */
const WORKER_URL = '/sqlite/worker.js';

/** Returns a revision that counts the commits of every tab. */
function shareRevision(localRevision: Observable<number>): Observable<number> {
  const channel = new BroadcastChannel('descant-database-commits');
  const revision = createObservable(0);
  const incrementRevision = () => revision.setValue(revision.getSnapshot() + 1);
  channel.onmessage = incrementRevision;
  localRevision.subscribe(() => {
    incrementRevision();
    channel.postMessage(null);
  });
  return revision;
}

async function connectToWorker(worker: Worker): Promise<OpenedDatabase> {
  const workerApi = wrap<SqliteWorkerApi>(worker);
  const reportVisibility = () => workerApi.setTabHidden(document.hidden);
  document.addEventListener('visibilitychange', reportVisibility);
  const [backend, isPersistent] = await Promise.all([
    workerApi.getBackend(),
    workerApi.isPersistent(),
    reportVisibility(),
  ]);
  const database = createSqlDatabase(backend);
  if (!isPersistent) return { database, isPersistent };

  // Not awaited: Firefox asks the user. If refused, the browser may evict the data when space is low.
  void navigator.storage.persist();
  return { database: { ...database, revision: shareRevision(database.revision) }, isPersistent };
}

export const sqliteDriver: SqliteDriver = {
  openDatabase: () =>
    new Promise((resolve, reject) => {
      const worker = new Worker(WORKER_URL, { type: 'module' });
      worker.onerror = () => reject(new Error(`The worker at ${WORKER_URL} failed to start.`));
      connectToWorker(worker).then(resolve, reject);
    }),
};
