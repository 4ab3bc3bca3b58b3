import { isWebLink, MAX_IMPORT_ROWS } from '@fitness/domain/rules/giftCodes';
import type { ImportOptions, ImportReport } from '@fitness/domain/schemas/giftCodes';
import type { RevealedCode } from '@fitness/domain/schemas/rewards';

import { layoutOf } from './columns.ts';
import { dateOrderOf, readExpiry } from './expiry.ts';
import { valueCheckFor, type FaceValue } from './faceValue.ts';
import { isCurrencyHeading, unitIn } from './headings.ts';
import { readLine, type LineRules, type ReadLine } from './lines.ts';
import { findHeading, readTable, tooManyRows, type Line } from './table.ts';

export interface ParseJob extends Pick<LineRules, 'today'> {
  reward: FaceValue;
  bytes: Uint8Array;
  options: ImportOptions;
}

export interface ParsedFile extends Pick<ImportReport, 'question' | 'columns' | 'mapping' | 'refused'> {
  accepted: Extract<ReadLine, { secret: RevealedCode }>[];
}

const TABLE_WORD = /^((sub|grand )?totals?|sum|count|serial|notes?|end of \w+|gift cards?)(?![\w-])/i;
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
  if (TABLE_WORD.test(text)) return true;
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

  const { columns, mapping, doubt } = layoutOf(headings, lines, options, today);
  const unread = { columns, mapping, accepted: [] };
  if (doubt)
    return { ...unread, question: 'columns', refused: [{ line: table[0]?.line ?? 1, reason: doubt }] };

  const dates = lines.map(({ cells }) => cells[mapping.expiry]?.text ?? '');
  const dateOrder = options.dateOrder ?? dateOrderOf(dates);
  if (!dateOrder) {
    const refused = lines
      .filter((_, index) => !dateOrderOf([dates[index] ?? '']))
      .map(({ line }) => ({ line, reason: AMBIGUOUS_DATE }));
    return { ...unread, question: 'dateOrder', refused };
  }

  const expiries = new Map([...new Set(['', ...dates])].map((text) => [text, readExpiry(text, dateOrder)]));
  const checkValue = valueCheckFor(reward);
  const [unit, currencyColumn] = [
    unitIn(headings[mapping.value] ?? ''),
    headings.findIndex(isCurrencyHeading),
  ];
  const rules: LineRules = {
    mapping,
    today,
    valueFault: (value, cells) => checkValue(value, `${unit} ${cells[currencyColumn]?.text ?? ''}`),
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
