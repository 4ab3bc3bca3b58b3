import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type {
  SQLiteColumn,
  SQLiteInsertValue,
  SQLiteTable,
  SQLiteUpdateSetSource,
} from 'drizzle-orm/sqlite-core';

import type { Db } from './connection.ts';

/** Builds a statement on first use, once for each database. */
export function prepared<Statement extends object>(build: (db: Db) => Statement): (db: Db) => Statement {
  const statements = new WeakMap<Db, Statement>();
  return (db) => {
    let statement = statements.get(db);
    if (!statement) statements.set(db, (statement = build(db)));
    return statement;
  };
}

/** A named parameter of a prepared statement. It takes strings, numbers and null. */
export function param(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

/** A prepared insert of whole rows. With a `key`, it overwrites the row that has that key. */
export function rowWriter<Table extends SQLiteTable>(
  table: Table,
  key?: SQLiteColumn[],
): (db: Db, row: Table['$inferSelect']) => void {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  const values = Object.fromEntries(
    columns.map(([name]) => [name, sql.placeholder(name)]),
  ) as SQLiteInsertValue<Table>;
  const overwrite = Object.fromEntries(
    columns
      .filter(([, column]) => !key?.includes(column))
      .map(([name]) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]),
  ) as SQLiteUpdateSetSource<Table>;
  const statement = prepared((db) => {
    const insert = db.insert(table).values(values);
    return key ? insert.onConflictDoUpdate({ target: key, set: overwrite }).prepare() : insert.prepare();
  });
  return (db, row) => void statement(db).run(row);
}
