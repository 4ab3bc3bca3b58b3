import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { isWebLink, MAX_IMPORT_ROWS } from '@fitness/domain/rules/giftCodes';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';

import { isHeadingRow } from './headings.ts';
import { Problem } from '../../core/errors.ts';

export interface Cell {
  text: string;
  /** The spreadsheet stored it as a number, so it may have lost digits. */
  numeric: boolean;
}

export interface Line {
  /** As a spreadsheet numbers it. */
  line: number;
  cells: Cell[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_UNPACKED_BYTES = 60 * 1024 * 1024;
// Room for a title and a heading above a full file.
const SPARE_ROWS = 20;

const unreadable = (message: string): Problem => new Problem(400, 'unreadable_file', message);
export const tooManyRows = (): Problem =>
  new Problem(413, 'too_large', `A file can hold ${MAX_IMPORT_ROWS.toLocaleString('en')} rows. Split it.`);

const textCell = (text: string): Cell => ({
  text: text.replace(/\p{Default_Ignorable_Code_Point}/gu, '').trim(),
  numeric: false,
});

function numberLines(rows: Cell[][]): Line[] {
  const lines = rows
    .map((cells, index) => ({ line: index + 1, cells }))
    .filter(({ cells }) => cells.some(({ text }) => text));
  if (lines.length > MAX_IMPORT_ROWS + SPARE_ROWS) throw tooManyRows();
  return lines;
}

function readText(bytes: Uint8Array): Line[] {
  const text = legacyHookDecode(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0'))
    throw unreadable('This is not a CSV, TSV, text or xlsx file. Save it as one of those.');

  const head = (delimiter?: string): Papa.ParseResult<string[]> =>
    Papa.parse<string[]>(text, {
      delimiter,
      delimitersToGuess: DELIMITERS,
      preview: SPARE_ROWS,
      skipEmptyLines: 'greedy',
    });
  // A title row misleads a guess by field counts, so the delimiter that splits a heading row comes first.
  const delimiter =
    DELIMITERS.find((mark) => head(mark).data.some((row) => row.length > 1 && isHeadingRow(row))) ??
    (head('\0').data.every(([first = '']) => isWebLink(first.trim()) || isHeadingRow([first]))
      ? '\0'
      : head().meta.delimiter);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });

  const broken = errors.find(({ type }) => type === 'Quotes');
  if (broken) throw unreadable(`Line ${(broken.row ?? 0) + 1} has a quotation mark that is not closed.`);
  return numberLines(data.map((row) => row.map(textCell)));
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) return textCell(value.toISOString());
  return typeof value === 'object' && value !== null ? (value as Cell) : textCell(String(value ?? ''));
}

async function readSpreadsheet(bytes: Uint8Array): Promise<Line[]> {
  let unpacked = 0;
  const sheets = await Promise.resolve()
    .then(() => {
      unzipSync(bytes, { filter: ({ originalSize }) => (unpacked += originalSize) < 0 });
      if (unpacked > MAX_UNPACKED_BYTES) throw tooManyRows();
      return readWorkbook(Buffer.from(bytes), { parseNumber: (text): Cell => ({ text, numeric: true }) });
    })
    .catch((error: unknown) => {
      throw error instanceof Problem
        ? error
        : unreadable('This xlsx file is damaged. Save it again, or as CSV.');
    });

  const filled = sheets
    .map(({ data }) => numberLines(data.map((row) => row.map(toCell))))
    .filter((lines) => lines.length > 0);
  const headed = filled.filter((lines) => findHeading(lines));
  const candidates = headed.length > 0 ? headed : filled;
  if (candidates.length > 1)
    throw unreadable('This workbook has several sheets of codes. Save each as its own file.');
  return candidates[0] ?? [];
}

export function findHeading(lines: Line[]): Line | undefined {
  return lines.slice(0, SPARE_ROWS).find(({ cells }) => isHeadingRow(cells.map(({ text }) => text)));
}

/** The lines of a file that hold anything. */
export async function readTable(bytes: Uint8Array): Promise<Line[]> {
  const isZip = Buffer.from('PK\x03\x04', 'latin1').equals(bytes.subarray(0, 4));
  const lines = isZip ? await readSpreadsheet(bytes) : readText(bytes);
  if (lines.length === 0) throw unreadable('The file is empty.');
  return lines;
}
