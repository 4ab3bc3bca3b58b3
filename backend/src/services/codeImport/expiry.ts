import type { Day } from '@fitness/domain/rules/days';
import { DATE_ORDERS, type DateOrder } from '@fitness/domain/rules/giftCodes';
import { formatISO, isValid, parse } from 'date-fns';

const NO_EXPIRY = /^(|never|no expir(y|ation))$/i;
const TIME_OF_DAY = /[T, ]+\d{1,2}:\d\d.*$/;
const DAY_AND_MONTH = /^(\d{1,2})-(\d{1,2})-(?:\d\d|\d{4})$/;

const ORDERED: Record<DateOrder, string[]> = { dmy: ['d-M-yy', 'd-M-yyyy'], mdy: ['M-d-yy', 'M-d-yyyy'] };
const UNAMBIGUOUS = [
  'yyyy-M-d',
  'yyyyMMdd',
  'd-MMMM-yy',
  'd-MMMM-yyyy',
  'do-MMMM-yyyy',
  'MMMM-d-yyyy',
  'MMMM-do-yyyy',
];
// Two-digit years fall within 50 years of this.
const MID_CENTURY = new Date(2050, 0);

const datePart = (text: string): string =>
  text
    .replace(TIME_OF_DAY, '')
    .replace(/[\s.,/-]+/g, '-')
    .replace(/-$/, '');

/** The orders in which a date can be read. One where day and month are alike, or named, fits both. */
function evidenceOf(text: string): DateOrder | 'ambiguous' | undefined {
  const [, first, second] = DAY_AND_MONTH.exec(datePart(text))?.map(Number) ?? [];
  if (first === undefined || second === undefined || first === second) return undefined;
  return first > 12 ? 'dmy' : second > 12 ? 'mdy' : 'ambiguous';
}

/** The order that a column's own dates prove, or undefined where the operator must say. */
export function dateOrderOf(texts: string[]): DateOrder | undefined {
  const evidence = new Set([...new Set(texts)].map(evidenceOf));
  const proven = DATE_ORDERS.filter((order) => evidence.has(order));
  return proven.length === 1 || !evidence.has('ambiguous') ? (proven[0] ?? 'dmy') : undefined;
}

/** A code's last valid day: null for none, and undefined for text that is not a date. */
export function readExpiry(text: string, order: DateOrder): Day | null | undefined {
  if (NO_EXPIRY.test(text)) return null;
  for (const format of [...ORDERED[order], ...UNAMBIGUOUS]) {
    const date = parse(datePart(text), format, MID_CENTURY);
    if (isValid(date) && date.getFullYear() >= 1900) return formatISO(date, { representation: 'date' });
  }
  return undefined;
}
