import Database from 'better-sqlite3';

import { unavailable } from '../core/errors.ts';

export type Enqueue = <Result>(work: () => Result) => Promise<Result>;

interface Job {
  /** Does the work and returns the step that answers its caller. */
  run: () => () => void;
  reject: (error: unknown) => void;
}

const MAX_BATCH = 256;
const STORAGE_FAILURE = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|READONLY|CANTOPEN|NOMEM)/;

/** Work that arrives in one turn of the event loop shares a transaction, and is answered after it. */
function createQueue(sqlite: Database.Database, locking: 'deferred' | 'immediate'): Enqueue {
  const waiting: Job[] = [];

  const runBatch = sqlite.transaction((batch: Job[]) =>
    batch.map((job) => {
      try {
        return job.run();
      } catch (error) {
        const storageFailed = error instanceof Database.SqliteError && STORAGE_FAILURE.test(error.code);
        if (storageFailed || !sqlite.inTransaction) throw error;
        return () => job.reject(error);
      }
    }),
  )[locking];

  function flush(): void {
    const batch = waiting.splice(0, MAX_BATCH);
    if (waiting.length > 0) setImmediate(flush);
    try {
      for (const answer of runBatch(batch)) answer();
    } catch (error) {
      for (const job of batch) job.reject(unavailable(error));
    }
  }

  return (work) =>
    new Promise((resolve, reject) => {
      const run = (): (() => void) => {
        const result = work();
        return () => resolve(result);
      };
      if (waiting.push({ run, reject }) === 1) setImmediate(flush);
    });
}

/** Queries share a snapshot. Run back to back under one lock, they are much faster than between socket calls. */
export function createReadQueue(sqlite: Database.Database): Enqueue {
  return createQueue(sqlite, 'deferred');
}

/** Commands share a commit, each under its own savepoint. Nobody is answered before that commit is on disk. */
export function createWriteQueue(sqlite: Database.Database): Enqueue {
  const enqueue = createQueue(sqlite, 'immediate');
  const underSavepoint = sqlite.transaction((command: () => unknown) => command());
  return (command) => enqueue(() => underSavepoint(command) as ReturnType<typeof command>);
}
