import Database from 'better-sqlite3';

import { unavailable } from '../core/errors.ts';

export type Enqueue = <Result>(command: () => Result) => Promise<Result>;

interface Job {
  /** Runs the command and returns the step that answers its caller. */
  run: () => () => void;
  reject: (error: unknown) => void;
}

const MAX_BATCH = 256;
const STORAGE_FAILURE = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|READONLY|CANTOPEN|NOMEM)/;

/**
 * Commands that arrive in one turn of the event loop share a commit, each under its own savepoint.
 * Nobody is answered before that commit is on disk.
 */
export function createWriteQueue(sqlite: Database.Database): Enqueue {
  const waiting: Job[] = [];
  const underSavepoint = sqlite.transaction((job: Job) => job.run());

  const runBatch = sqlite.transaction((batch: Job[]) =>
    batch.map((job) => {
      try {
        return underSavepoint(job);
      } catch (error) {
        const storageFailed = error instanceof Database.SqliteError && STORAGE_FAILURE.test(error.code);
        if (storageFailed || !sqlite.inTransaction) throw error;
        return () => job.reject(error);
      }
    }),
  );

  function flush(): void {
    const batch = waiting.splice(0, MAX_BATCH);
    if (waiting.length > 0) setImmediate(flush);
    try {
      for (const answer of runBatch.immediate(batch)) answer();
    } catch (error) {
      for (const job of batch) job.reject(unavailable(error));
    }
  }

  return (command) =>
    new Promise((resolve, reject) => {
      const run = (): (() => void) => {
        const result = command();
        return () => resolve(result);
      };
      if (waiting.push({ run, reject }) === 1) setImmediate(flush);
    });
}
