import type { Day } from '@fitness/domain/rules/days';
import { isWebLink, type CodeField } from '@fitness/domain/rules/giftCodes';
import type { ColumnMapping } from '@fitness/domain/schemas/giftCodes';
import type { RevealedCode } from '@fitness/domain/schemas/rewards';

import type { Cell, Line } from './table.ts';

export interface LineRules {
  mapping: ColumnMapping;
  today: Day;
  valueFault(value: string, cells: Cell[]): string | undefined;
  expiryOf(text: string): Day | null | undefined;
  /** The usual length of a column's cells, where most are as long as each other. */
  usualLength: Record<'code' | 'pin', number>;
}

export type ReadLine = { line: number } & (
  { reason: string } | { secret: RevealedCode; expiresOn: Day | null }
);

const MAX_EXACT_DIGITS = 15;
const MAX_LENGTHS = { code: 200, pin: 50 };
const NAMES = { code: 'code', pin: 'PIN' };
// `12E45` is a code; a spreadsheet writes a sign or a fraction.
const SCIENTIFIC = /^\d([.,]\d+)?e[+-]\d+$|^\d[.,]\d+e\d+$/i;

const NOTHING = /^(\p{Pd}+|n\/?a|none|null|no pin|not required)$/iu;

const EMPTY: Cell = { text: '', numeric: false };

/** Exports keep leading zeros by writing `="0042"` or `'0042`. */
const unguarded = (text: string): string => text.replace(/^="(.*)"$|^'(\d+)$/, '$1$2');

function faultOf(field: 'code' | 'pin', { text, numeric }: Cell, usualLength: number): string | undefined {
  const name = NAMES[field];
  const lostDigits =
    numeric && (!/^\d+$/.test(text) || text.length > MAX_EXACT_DIGITS || text.length < usualLength);
  if (lostDigits || SCIENTIFIC.test(text) || /^\d+\.0+$/.test(text) || text.startsWith('#'))
    return `A spreadsheet has damaged the ${name}. Format the column as text, and fill it again from the supplier's file.`;
  if (text && (/[^\p{L}\p{N}\p{Zs}\p{Pd}!-~]|[;|<>]|\*\*/u.test(text) || !/[\p{L}\p{N}]/u.test(text)))
    return `The ${name} has a character that no ${name} has. Check it, or save the file as CSV UTF-8.`;
  return text.length > MAX_LENGTHS[field]
    ? `The ${name} is over ${MAX_LENGTHS[field]} characters long.`
    : undefined;
}

/** A reason never quotes a cell: with a wrong mapping, any of them may be a code. */
export function readLine({ line, cells }: Line, rules: LineRules): ReadLine {
  const cell = (field: CodeField): Cell => {
    const { text, numeric } = cells[rules.mapping[field]] ?? EMPTY;
    return NOTHING.test(text) ? EMPTY : { text: unguarded(text), numeric };
  };
  const linkAsCode = /^https?:/i.test(cell('code').text) && !cell('link').text;
  const [code, link] = linkAsCode ? [EMPTY, cell('code').text] : [cell('code'), cell('link').text];
  const expiresOn = rules.expiryOf(cell('expiry').text);

  if (!code.text && !link) return { line, reason: 'The line has no code or link.' };
  if (link && !(isWebLink(link) && link.length <= 2000))
    return { line, reason: 'The link is not a web link.' };
  if (expiresOn === undefined) return { line, reason: 'The expiry is not a date. Write it as YYYY-MM-DD.' };
  const reason =
    faultOf('code', code, rules.usualLength.code) ??
    faultOf('pin', cell('pin'), rules.usualLength.pin) ??
    rules.valueFault(cell('value').text, cells) ??
    (expiresOn && expiresOn < rules.today ? `The code expired on ${expiresOn}.` : undefined);
  if (reason) return { line, reason };
  return {
    line,
    expiresOn,
    secret: { code: code.text || null, pin: cell('pin').text || null, link: link || null },
  };
}
