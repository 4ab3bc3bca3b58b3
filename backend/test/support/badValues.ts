import { z } from 'zod';

type Schema = z.core.JSONSchema.BaseSchema;

const WRONG_ANYWHERE = [null, { nested: true }, [[[]]], 1e300, 'x'.repeat(5000)];
const AWKWARD_TEXT = [
  '',
  ' ',
  '\0',
  '\ud800',
  '"\'(*%_\\',
  '__proto__',
  '💪'.repeat(8),
  'WyJ4Il0',
  'W3t9LHt9XQ',
];
const AWKWARD_TIMES = ['0000-01-01', '2000-01-01', '2027-02-30', '2199-12-31'];

const branchesOf = (schema: Schema): Schema[] =>
  ((schema.anyOf ?? schema.oneOf) as Schema[] | undefined)?.flatMap(branchesOf) ?? [schema];

/** Each limit and one step past it, every listed choice, and text that parsers trip on. */
function edgesOf(schema: Schema): unknown[] {
  return branchesOf(schema).flatMap((branch): unknown[] => {
    const {
      type,
      format,
      minimum = 0,
      maximum = Number.MAX_SAFE_INTEGER,
      maxLength = 200,
      maxItems = 3,
    } = branch;
    if (branch.enum || branch.const !== undefined) return branch.enum ?? [branch.const];
    if (type === 'boolean') return [true, false];
    if (type === 'number' || type === 'integer')
      return [minimum - 1, minimum, minimum + 0.5, 5e-324, maximum, maximum + 1];
    if (format === 'date') return AWKWARD_TIMES;
    if (format === 'date-time') return AWKWARD_TIMES.map((day) => `${day}T23:59:59-23:59`);
    if (type === 'string') return [...AWKWARD_TEXT, 'é'.repeat(maxLength), 'é'.repeat(maxLength + 1)];
    if (type !== 'array') return [];
    const places = (branch.prefixItems ?? Array(Math.min(3, maxItems)).fill(branch.items)) as Schema[];
    const edges = places.map(edgesOf);
    return [[], ...edges[0]!.map((_, turn) => edges.map((values) => values[turn]))];
  });
}

/** For each field of an object's schema, the values to put in its place. `wrong` ones fit no field at all. */
export function badValuesFor(shape: z.ZodType): { field: string; value: unknown; wrong: boolean }[] {
  const schema = z.toJSONSchema(shape, { io: 'input', unrepresentable: 'any' });
  const fields = Object.assign(
    {},
    ...branchesOf(schema)
      .reverse()
      .map(({ properties }) => properties),
  ) as Record<string, Schema>;
  return Object.entries(fields).flatMap(([field, property]) => [
    ...WRONG_ANYWHERE.map((value) => ({ field, value, wrong: value !== null })),
    ...[undefined, ...edgesOf(property)].map((value) => ({ field, value, wrong: false })),
  ]);
}

export const BAD_IDS = ['\0', '"\'(*%_\\', '__proto__', '0', 'é'.repeat(101)];
export const BAD_FILES = [{}, Buffer.alloc(0), Buffer.from('PK\x03\x04'), Buffer.from('ffd8ffe000', 'hex')];
