import { Column, getTableName, is, SQL, type DriverValueDecoder } from 'drizzle-orm';

type Field = Column | SQL | SQL.Aliased;
type Decoder = DriverValueDecoder<unknown, unknown>;
type Reader = (cells: unknown[]) => unknown;

interface Selected {
  path: string[];
  field: Field;
  index: number;
}

/** What drizzle's prepared statement holds, and keeps out of its types. */
interface Statement {
  fields?: Omit<Selected, 'index'>[];
  joinsNotNullableMap?: Record<string, boolean>;
  customResultMapper?: (rows: unknown[][]) => unknown;
  get(values?: object): unknown;
}

function cellReader({ field, index }: Selected): Reader {
  const decoder = is(field, Column)
    ? field
    : ((is(field, SQL) ? field : field.sql) as unknown as { decoder: Decoder }).decoder;
  return (cells) => (cells[index] === null ? null : decoder.mapFromDriverValue(cells[index]));
}

function objectReader(selected: Selected[], alwaysJoined: Record<string, boolean>, depth = 0): Reader {
  const names = [...new Set(selected.map(({ path }) => path[depth] ?? ''))];
  const readers = names.map((name) => {
    const parts = selected.filter(({ path }) => path[depth] === name);
    const cell = parts.find(({ path }) => path.length === depth + 1);
    return { name, read: cell ? cellReader(cell) : objectReader(parts, alwaysJoined, depth + 1) };
  });
  const blank = Object.fromEntries(names.map((name): [string, unknown] => [name, null]));
  const isOptional =
    depth > 0 &&
    selected.every(({ field }) => is(field, Column) && alwaysJoined[getTableName(field.table)] === false);

  return (cells) => {
    if (isOptional && selected.every(({ index }) => cells[index] === null)) return null;
    const row = { ...blank };
    for (const { name, read } of readers) row[name] = read(cells);
    return row;
  };
}

/** Drizzle works out a row's shape again for every row, which costs more than the query. This does it once. */
export function withRowMapper<Prepared extends object>(prepared: Prepared): Prepared {
  const statement = prepared as Statement;
  if (!statement.fields) return prepared;
  const read = objectReader(
    statement.fields.map((field, index) => ({ ...field, index })),
    statement.joinsNotNullableMap ?? {},
  );
  const get = statement.get.bind(statement);
  statement.customResultMapper = (rows) => rows.map(read);
  statement.get = (values) => (get(values) as unknown[] | undefined)?.[0];
  return prepared;
}
