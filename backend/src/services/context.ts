import type { Instant } from '@fitness/domain/rules/days';
import type { Role } from '@fitness/domain/schemas/accounts';

import type { Settings } from '../core/settings.ts';
import type { Vault } from '../core/vault.ts';
import type { Db } from '../db/connection.ts';

/** What a service works with. Time is passed in, and stands still for the whole command. */
export interface Context {
  db: Db;
  now: Instant;
  settings: Settings;
  vault: Vault;
}

export interface Caller {
  userId: string;
  role: Role;
  deviceId: string;
}

export type MemberContext = Context & Caller;

/** For work that waits on something between its steps. Each step is synchronous, and each write is all or nothing. */
export interface Store<Ctx = Context> {
  read<Result>(query: (ctx: Ctx) => Result): Result;
  /** Like `read`, but together with the others that arrive, which is faster under load. */
  readSoon<Result>(query: (ctx: Ctx) => Result): Promise<Result>;
  write<Result>(command: (ctx: Ctx) => Result): Promise<Result>;
}

export function actingAs(store: Store, caller: Caller): Store<MemberContext> {
  return {
    read: (query) => store.read((ctx) => query(Object.assign(ctx, caller))),
    readSoon: (query) => store.readSoon((ctx) => query(Object.assign(ctx, caller))),
    write: (command) => store.write((ctx) => command(Object.assign(ctx, caller))),
  };
}
