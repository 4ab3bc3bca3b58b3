import type { RunResult } from 'better-sqlite3';
import { Column, is, SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteSelectBuilder } from 'drizzle-orm/sqlite-core';

import type { Db } from './connection.ts';
import { prepared } from './prepared.ts';

/** An expression's value comes as SQLite gives it. */
type Selection = Record<string, SQLiteColumn | SQL | Record<string, SQLiteColumn>>;
type Values = Record<string, unknown>;
type Reader = (cells: unknown[]) => unknown;

type Build<Fields extends Selection, Row> = (select: SQLiteSelectBuilder<Fields, 'sync', RunResult>) => {
  prepare(): { all(): Row[]; values(values?: Values): unknown[][] };
};

interface QuickSelect<Row> {
  all(values?: Values): Row[];
  /** For a query that matches one row at most. */
  get(values?: Values): Row | undefined;
}

function readerOf(selection: Selection, position = { next: 0 }): Reader {
  const readers = Object.entries(selection).map(([name, field]): [string, Reader] => {
    const first = position.next;
    if (is(field, Column) || is(field, SQL)) {
      const column = is(field, Column) ? field : undefined;
      position.next++;
      return [
        name,
        ({ [first]: cell }) => (column && cell !== null ? column.mapFromDriverValue(cell) : cell),
      ];
    }
    return [name, readerOf(field, position)];
  });
  // Copies of one object share a shape, which V8 fills fastest. Add no key to a row: each would get a shape of its own.
  const blank = Object.fromEntries(readers.map(([name]): [string, unknown] => [name, null]));

  return (cells) => {
    const row = { ...blank };
    for (const [name, read] of readers) row[name] = read(cells);
    return row;
  };
}

/**
 * Drizzle works out a row's shape again for every row, which costs more than the query. This does it once, for the
 * busiest queries. Select a left-joined table's columns singly: a group is never null here.
 */
export function quickSelect<Fields extends Selection, Row>(
  fields: Fields,
  build: Build<Fields, Row>,
): (db: Db) => QuickSelect<Row> {
  const read = readerOf(fields) as (cells: unknown[]) => Row;
  return prepared((db) => {
    const statement = build(db.select(fields)).prepare();
    const all = (values?: Values): Row[] => statement.values(values).map(read);
    return { all, get: (values) => all(values)[0] };
  });
}
