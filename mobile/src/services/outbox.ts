import type { PendingChange } from '@fitness/domain/rules/projection';
import type { Route, Sent } from '@fitness/domain/schemas/api';
import { createStore, type StoreApi } from 'zustand';

import { backoffMs } from './backoff';
import { isRefusal } from './failure';

export type QueuedWrite = { [R in Route]: { route: R; sent: Sent<R> } }[Route] & {
  /** Names it in the waiting list, and in the toast if it is refused. */
  label: string;
  /** How Today looks once the server has it. */
  change?: PendingChange;
};
export type StoredWrite = QueuedWrite & { key: string };

export interface OutboxParts {
  prefix: string;
  storage: {
    getAllKeys(): Promise<readonly string[]>;
    multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
  };
  deliver(write: QueuedWrite): Promise<void>;
  onRefused(write: QueuedWrite, reason: string): void;
  exclusively(name: string, task: () => Promise<void>): Promise<void>;
}

const LONGEST_RETRY_MS = 60_000;

/** One account's unsent writes. Each has its own storage key, so two browser tabs can't overwrite each other's. */
export class Outbox {
  readonly state: StoreApi<{ writes: StoredWrite[]; stalled: boolean }> = createStore(() => ({
    writes: [] as StoredWrite[],
    stalled: false,
  }));
  private running = false;
  private failures = 0;
  private lastOrder = 0;
  private retry?: ReturnType<typeof setTimeout>;
  private work: Promise<void> = Promise.resolve();

  constructor(private readonly parts: OutboxParts) {}

  start(): Promise<void> {
    this.running = true;
    return this.flush();
  }

  stop(): void {
    this.running = false;
    clearTimeout(this.retry);
  }

  /** Resolves once the write is stored, and rejects if it can't be. */
  async push(write: QueuedWrite): Promise<void> {
    const { prefix, storage } = this.parts;
    const lastStored = Number(
      this.state.getState().writes.at(-1)?.key.slice(prefix.length).split(':')[0] ?? 0,
    );
    this.lastOrder = Math.max(Date.now(), this.lastOrder + 1, lastStored + 1);
    await storage.setItem(
      `${prefix}${this.lastOrder}:${Math.random().toString(36).slice(2)}`,
      JSON.stringify(write),
    );
    await this.reload();
    void this.flush();
  }

  /** Sends what is waiting, one at a time and in order. */
  flush(): Promise<void> {
    this.work = this.work
      .then(() => this.reload())
      .then(() => this.parts.exclusively(this.parts.prefix, () => this.drain()))
      .catch(() => this.retryLater());
    return this.work;
  }

  private async reload(): Promise<StoredWrite[]> {
    const { prefix, storage } = this.parts;
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
    const shown = this.state.getState().writes;
    // A key's write never changes, and a new list would draw every screen again.
    if (keys.join() === shown.map(({ key }) => key).join()) return shown;
    const writes = (await storage.multiGet(keys)).flatMap(([key, json]) =>
      json ? [{ ...(JSON.parse(json) as QueuedWrite), key }] : [],
    );
    this.state.setState({ writes });
    return writes;
  }

  private async drain(): Promise<void> {
    clearTimeout(this.retry);
    for (let [write] = await this.reload(); write && this.running; [write] = await this.reload()) {
      try {
        await this.parts.deliver(write);
      } catch (error) {
        if (!isRefusal(error)) throw error;
        this.parts.onRefused(write, error.message);
      }
      await this.parts.storage.removeItem(write.key);
    }
    this.failures = 0;
    this.state.setState({ stalled: false });
  }

  private retryLater(): void {
    this.state.setState({ stalled: true });
    if (this.running)
      this.retry = setTimeout(() => void this.flush(), backoffMs(this.failures++, LONGEST_RETRY_MS));
  }
}
