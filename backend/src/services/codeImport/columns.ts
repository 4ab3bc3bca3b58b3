import type { Day } from '@fitness/domain/rules/days';
import { CODE_FIELDS, DATE_ORDERS, mask, NO_COLUMN } from '@fitness/domain/rules/giftCodes';
import type { ColumnMapping, ImportOptions, ImportReport } from '@fitness/domain/schemas/giftCodes';

import { readExpiry } from './expiry.ts';
import { isBookkeeping, mapHeadings } from './headings.ts';
import type { Line } from './table.ts';

export interface Layout extends Pick<ImportReport, 'columns' | 'mapping'> {
  /** Why the operator must look at the mapping before anything is imported. */
  doubt: string | undefined;
}

const MAX_COLUMNS = 50;
const NO_CODE = 'Say which column holds the code, or add a heading row such as "code,pin,expiry".';

/** A code without its PIN is worthless, and one without its expiry would be sent too late. */
function overlooked(
  headings: string[],
  firsts: string[],
  mapping: ColumnMapping,
  today: Day,
): string | undefined {
  for (const [column, first] of firsts.entries()) {
    if (Object.values(mapping).includes(column) || (headings[column] && isBookkeeping(headings[column])))
      continue;
    const ask = (what: string): string =>
      `Column ${column + 1} may hold the ${what}. Say whether it does, or head it "${what}".`;
    if (mapping.expiry === NO_COLUMN && DATE_ORDERS.some((order) => (readExpiry(first, order) ?? '') > today))
      return ask('expiry');
    if (mapping.pin === NO_COLUMN && /^\d{3,8}$/.test(first)) return ask('PIN');
  }
  return undefined;
}

/** Which column holds what: as the operator says, or else as the headings do. */
export function layoutOf(headings: string[], lines: Line[], options: ImportOptions, today: Day): Layout {
  const width = lines.reduce((most, { cells }) => Math.max(most, cells.length), headings.length);
  const firsts = Array.from(
    { length: Math.min(MAX_COLUMNS, width) },
    (_, column) => lines.find(({ cells }) => cells[column]?.text)?.cells[column]?.text ?? '',
  );
  // A "Number" that starts at 1 counts the rows.
  const guessed = mapHeadings(
    headings.map((heading, column) => (/^number$/i.test(heading) && firsts[column] === '1' ? '' : heading)),
  );
  if (headings.length === 0) guessed.code = firsts.findIndex(Boolean);
  const mapping = Object.fromEntries(
    CODE_FIELDS.map((field) => [field, options[field] ?? guessed[field]]),
  ) as ColumnMapping;

  function doubt(): string | undefined {
    if (mapping.code === NO_COLUMN && mapping.link === NO_COLUMN) return NO_CODE;
    if (CODE_FIELDS.some((field) => options[field] !== undefined)) return undefined;
    if (headings.length > 0) return overlooked(headings, firsts, mapping, today);
    return firsts.filter(Boolean).length > 1 ? NO_CODE : undefined;
  }

  return {
    columns: firsts.map((first, column) => headings[column]?.slice(0, 40) || (first && mask(first))),
    mapping,
    doubt: doubt(),
  };
}
