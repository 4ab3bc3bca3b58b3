import { CODE_FIELDS, isWebLink, mask, MAX_IMPORT_ROWS, NO_COLUMN } from '@fitness/domain/rules/giftCodes';
import type { ColumnMapping, ImportOptions, ImportReport } from '@fitness/domain/schemas/giftCodes';
import type { RevealedCode } from '@fitness/domain/schemas/rewards';

import { dateOrderOf, readExpiry } from './expiry.ts';
import { mapHeadings } from './headings.ts';
import { readLine, type LineRules, type ReadLine } from './lines.ts';
import { findHeading, readTable, tooManyRows, type Line } from './table.ts';

export interface ParseJob extends Pick<LineRules, 'today' | 'reward'> {
  bytes: Uint8Array;
  options: ImportOptions;
}

export interface ParsedFile extends Pick<ImportReport, 'question' | 'columns' | 'mapping' | 'refused'> {
  accepted: Extract<ReadLine, { secret: RevealedCode }>[];
}

const MAX_COLUMNS = 50;
const AMBIGUOUS_DATE = 'Say whether the day or the month comes first.';

const textsOf = ({ cells }: Line): string[] => cells.map(({ text }) => text);

function usualLengthOf(lines: Line[], column: number): number {
  const lengths = lines
    .map(({ cells }) => cells[column]?.text.length ?? 0)
    .filter(Boolean)
    .sort((a, b) => a - b);
  return lengths[Math.floor(lengths.length / 2)] ?? 0;
}

/** Titles, totals and headings that no template has: words without a digit, among codes that have digits. */
function isProse(line: Line, column: number, codesHaveDigits: boolean): boolean {
  const text = line.cells[column]?.text ?? '';
  return (
    codesHaveDigits &&
    /\p{Ll}/u.test(text) &&
    (!/\d/.test(text) || /\p{Ll}{3,}.*\s/u.test(text)) &&
    !isWebLink(text)
  );
}

export async function parseCodeFile({ bytes, options, today, reward }: ParseJob): Promise<ParsedFile> {
  const table = await readTable(bytes);
  const heading = findHeading(table);
  const headings = heading ? textsOf(heading) : [];
  const lines = table.filter(
    (line) => line.line > (heading?.line ?? 0) && textsOf(line).join() !== headings.join(),
  );
  if (lines.length > MAX_IMPORT_ROWS) throw tooManyRows();

  const width = Math.min(
    MAX_COLUMNS,
    lines.reduce((most, { cells }) => Math.max(most, cells.length), headings.length),
  );
  const firsts = Array.from(
    { length: width },
    (_, column) => lines.find(({ cells }) => cells[column]?.text)?.cells[column]?.text ?? '',
  );
  const columns = firsts.map((first, column) => headings[column]?.slice(0, 40) || (first && mask(first)));

  const guessed = { ...mapHeadings(headings), ...(!heading && { code: firsts.findIndex(Boolean) }) };
  const mapping = Object.fromEntries(
    CODE_FIELDS.map((field) => [field, options[field] ?? guessed[field]]),
  ) as ColumnMapping;
  const unread = { columns, mapping, accepted: [] };

  // Without headings, a second column may be a PIN, and a code without its PIN is worthless.
  const unnamed =
    !heading &&
    firsts.filter(Boolean).length > 1 &&
    CODE_FIELDS.every((field) => options[field] === undefined);
  if (unnamed || (mapping.code === NO_COLUMN && mapping.link === NO_COLUMN)) {
    const reason = 'Say which column holds the code, or add a heading row such as "code,pin,expiry".';
    return { ...unread, question: 'columns', refused: [{ line: table[0]?.line ?? 1, reason }] };
  }

  const dates = lines.map(({ cells }) => cells[mapping.expiry]?.text ?? '');
  const dateOrder = options.dateOrder ?? dateOrderOf(dates);
  if (!dateOrder) {
    const refused = lines
      .filter((_, index) => !dateOrderOf([dates[index] ?? '']))
      .map(({ line }) => ({ line, reason: AMBIGUOUS_DATE }));
    return { ...unread, question: 'dateOrder', refused };
  }

  const expiries = new Map([...new Set(dates)].map((text) => [text, readExpiry(text, dateOrder)]));
  const rules: LineRules = {
    mapping,
    today,
    reward,
    expiryOf: (text) => expiries.get(text),
    usualLength: { code: usualLengthOf(lines, mapping.code), pin: usualLengthOf(lines, mapping.pin) },
  };
  const withDigits = lines.filter(({ cells }) => /\d/.test(cells[mapping.code]?.text ?? '')).length;
  const isEdge = (index: number): boolean => (!heading && index < 3) || index >= lines.length - 2;
  const read = lines.map((line, index): ReadLine =>
    isEdge(index) && isProse(line, mapping.code, withDigits * 2 >= lines.length)
      ? { line: line.line, reason: 'This reads as a title or a note, not as a code.' }
      : readLine(line, rules),
  );
  return {
    ...unread,
    question: null,
    accepted: read.filter((line) => 'secret' in line),
    refused: read.filter((line) => 'reason' in line),
  };
}
