import type { DatabaseFiles } from '../../src/types/sql';
import type { WorkerHandlers } from './databaseWorker';

/** SQLite files in the browser's origin-private file system, accessed through a worker. */
export function createBrowserDatabaseFiles() {
  const worker = new Worker(new URL('./databaseWorker.ts', import.meta.url), { type: 'module' });
  const pendingRequests = new Map<
    number,
    { resolve(result: never): void; reject(error: Error): void }
  >();
  let lastRequestId = 0;

  worker.onmessage = ({ data: { requestId, result, errorMessage } }) => {
    const request = pendingRequests.get(requestId);
    pendingRequests.delete(requestId);
    if (errorMessage === undefined) {
      request?.resolve(result as never);
    } else {
      request?.reject(new Error(errorMessage));
    }
  };

  function callWorker<Method extends keyof WorkerHandlers>(
    method: Method,
    ...args: Parameters<WorkerHandlers[Method]>
  ) {
    return new Promise<Awaited<ReturnType<WorkerHandlers[Method]>>>((resolve, reject) => {
      pendingRequests.set(++lastRequestId, { resolve, reject });
      worker.postMessage({ requestId: lastRequestId, method, args });
    });
  }

  const databaseFiles: DatabaseFiles = {
    async open(fileName) {
      const isFirstConnection = await callWorker('open', fileName);
      if (!isFirstConnection) {
        // The storage allows one connection per file, so a second one shares the first.
        return {
          query: (sql, params) => callWorker('queryCommitted', fileName, sql, params),
          close: async () => undefined,
        };
      }
      let isClosed = false;
      return {
        async query(sql, params) {
          // The worker identifies a connection by file name, so a late query would reach the next one.
          if (isClosed) {
            throw new Error(`The connection to "${fileName}" is closed`);
          }
          return callWorker('query', fileName, sql, params);
        },
        close() {
          isClosed = true;
          return callWorker('close', fileName);
        },
      };
    },
    getPath: fileName => `/${fileName}`,
    listFiles: () => callWorker('listFiles'),
    copyFile: (sourceName, targetName) => callWorker('copyFile', sourceName, targetName),
    async moveFile(sourceName, targetName) {
      await callWorker('copyFile', sourceName, targetName);
      await callWorker('deleteFile', sourceName);
    },
    deleteFile: fileName => callWorker('deleteFile', fileName),
  };
  return databaseFiles;
}
