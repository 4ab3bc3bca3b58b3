import { PAGE_SIZE, type Page } from '@fitness/domain/schemas/fields';
import type { z } from 'zod';

import { invalid } from './errors.ts';

/** Fetch this many rows: the extra one shows that another page follows. */
export const PAGE_FETCH = PAGE_SIZE + 1;

export function toPage<Row, Item>(
  rows: Row[],
  positionOf: (row: Row) => unknown,
  describe: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map((row) => describe(row)),
    nextCursor: last === undefined ? null : writeCursor(positionOf(last)),
  };
}

export function writeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** The position that a page ended with, or undefined for the first page. */
export function readCursor<Position>(
  cursor: string | undefined,
  shape: z.ZodType<Position>,
): Position | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ field: 'cursor', message: "Pass the previous page's nextCursor" });
  }
}
